import { useNavigation } from '@react-navigation/native';
import Calculator from 'iconsax-react-nativejs/dist/cjs/Calculator';
import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  EmptyState,
  MenuRow,
  MenuSection,
  PeriodPicker,
  Screen,
  Section,
  Stack,
  Text,
  useBusyAction,
} from '../../components';
import { formatPeriod, getPresetPeriod } from '../../domain/dates/period';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { shareDatevArchive } from '../../services/banking/datevExport';
import { JOURNAL_PRESETS } from '../office/ExportsScreen';
import { OfflineBanner } from './OfflineBanner';
import { useConfirmSynced } from './useConfirmSynced';

export function DatevExportScreen(): ReactElement {
  const { t } = useTranslation('banking', { keyPrefix: 'datev' });
  const { formatDate } = useFormat();
  const { navigate } = useNavigation();
  const session = useSession();
  const today = useToday();
  const confirmSynced = useConfirmSynced();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const district = useRecord('district', session.user.districtId);
  const [period, setPeriod] = useState(() => getPresetPeriod(JOURNAL_PRESETS[0], today));
  const [exportPeriod, isBusy] = useBusyAction(async () => {
    if (await confirmSynced()) await shareDatevArchive(session, period, t('title'));
  });
  const openSettings = (): void => navigate('DatevSettings');

  const settings = district?.datevSettings;
  if (!settings) {
    return (
      <Screen title={t('title')} subtitle={t('subtitle')} isLoading={!district}>
        <EmptyState
          icon={Calculator}
          title={t('setupTitle')}
          message={t('setupMessage')}
          action={{ label: t('setupAction'), onPress: openSettings }}
        />
      </Screen>
    );
  }

  const { adviserNo, clientNo, chart } = settings;
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <Button
          label={t('export')}
          icon={Export}
          isBusy={isBusy}
          isDisabled={!isOnline}
          onPress={exportPeriod}
        />
      }
    >
      <OfflineBanner />
      <Section hint={t('hint')}>
        <PeriodPicker presets={JOURNAL_PRESETS} period={period} onChange={setPeriod} />
        <Card>
          <Stack gap="xs">
            <Text variant="label">{formatPeriod(period, formatDate)}</Text>
            <Text variant="detail" color="secondaryText">
              {t('contents')}
            </Text>
          </Stack>
        </Card>
      </Section>
      <MenuSection>
        <MenuRow
          icon={Calculator}
          label={t('settingsTitle')}
          detail={t('settingsSummary', { adviserNo, clientNo, chart: t(`charts.${chart}`) })}
          onPress={openSettings}
        />
      </MenuSection>
    </Screen>
  );
}
