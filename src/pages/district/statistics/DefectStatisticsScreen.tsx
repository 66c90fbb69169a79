import { useNavigation } from '@react-navigation/native';
import Chart2 from 'iconsax-react-nativejs/dist/cjs/Chart2';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import { useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  LoadingState,
  PeriodPicker,
  Screen,
  Section,
  useBusyAction,
} from '../../../components';
import { listDefectGroups } from '../../../database/queries/defectStatistics';
import { formatPeriod, getPresetPeriod } from '../../../domain/dates/period';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useSession } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../hooks/useTranslation';
import { storeDefectStatistics } from '../../../services/district/defectStatistics';
import { DefectCharts } from './DefectCharts';

const PRESETS = ['twelveMonths', 'thisYear', 'lastYear'] as const;

export function DefectStatisticsScreen(): ReactElement {
  const { t } = useTranslation(['district', 'settings']);
  const navigation = useNavigation();
  const session = useSession();
  const today = useToday();
  const { formatDate } = useFormat();
  const [period, setPeriod] = useState(() => getPresetPeriod(PRESETS[0], today));
  const groups = useLocalQuery(listDefectGroups, period, today);

  const [createPdf, isCreatingPdf] = useBusyAction(async () => {
    const { id } = await storeDefectStatistics(session, period);
    navigation.navigate('DocumentViewer', { entity: 'document', recordId: id });
  });

  function renderStatistics(): ReactElement {
    if (!groups) return <LoadingState />;
    if (groups.length > 0) return <DefectCharts groups={groups} period={period} />;
    return (
      <EmptyState
        icon={Chart2}
        title={t('statistics.emptyTitle')}
        message={t('statistics.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      title={t('settings:defectStatistics')}
      subtitle={formatPeriod(period, formatDate)}
      avoidsKeyboard={false}
      footer={
        <Button
          label={t('statistics.createPdf')}
          icon={DocumentText}
          isBusy={isCreatingPdf}
          onPress={createPdf}
        />
      }
    >
      <PeriodPicker presets={PRESETS} period={period} onChange={setPeriod} />
      {renderStatistics()}
      <Section hint={`${t('statistics.method')} ${t('statistics.pdfHint')}`} />
    </Screen>
  );
}
