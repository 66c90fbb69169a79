import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Repeat from 'iconsax-react-nativejs/dist/cjs/Repeat';
import type { ReactElement } from 'react';
import {
  ListCard,
  MenuRow,
  MenuSection,
  Section,
  StatusPill,
  useExpandableList,
} from '../../components';
import { listDetectorLogs } from '../../database/queries/findings';
import { getUserNames } from '../../database/queries/users';
import { getDetectorState, getEndOfLife } from '../../domain/detectors/dueDates';
import type { DetectorResult, DeviceValues } from '../../domain/entities/detectorLog';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { Tone } from '../../theme';
import { useCreateReport } from '../documents/useCreateReport';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { useDetectorStatus } from './useDetectorStatus';

const RESULT_TONES: Record<DetectorResult, Tone> = {
  ok: 'good',
  replaced: 'accent',
  defect: 'bad',
};

interface DetectorProps {
  detector: EntityRecord<'detector'>;
}

export function DetectorStatusSection({ detector }: DetectorProps): ReactElement {
  const { t } = useTranslation('detectors');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getFieldLabel } = useRecordLabels();
  const [createReport] = useCreateReport();
  const getStatus = useDetectorStatus();
  const state = getDetectorState(detector, useToday());
  const endOfLife = getEndOfLife(detector);
  const { id: detectorId, propertyId, unitId } = detector;
  return (
    <MenuSection>
      <MenuRow
        label={getFieldLabel('detector', 'nextDue')}
        value={formatDate(detector.nextDue)}
        trailing={state !== 'fine' && <StatusPill {...getStatus(state)} />}
      />
      <MenuRow
        icon={Repeat}
        label={t('replace')}
        detail={endOfLife && t('endOfLife', { date: formatDate(endOfLife) })}
        onPress={() =>
          navigation.navigate('DetectorLogEditor', { propertyId, detectorId, result: 'replaced' })
        }
      />
      <MenuRow
        icon={DocumentText}
        label={t('report')}
        onPress={() =>
          createReport({ type: 'detectorReport', propertyId, unitId: unitId ?? undefined })
        }
      />
    </MenuSection>
  );
}

export function LogSection({
  detector: { id: detectorId, propertyId },
}: DetectorProps): ReactElement {
  const { t } = useTranslation('detectors');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const logs = useLocalQuery(listDetectorLogs, propertyId, detectorId);
  const userNames = useLocalQuery(getUserNames);
  const { visibleItems, showAllButton } = useExpandableList(logs ?? [], 2);

  function describeDevice(device: DeviceValues | null): string | null {
    const name = [device?.maker, device?.serialNo].filter(Boolean).join(' ');
    return name ? t('log.replacedDevice', { name }) : null;
  }

  function openLog(logId?: string): void {
    navigation.navigate('DetectorLogEditor', { propertyId, detectorId, logId });
  }

  return (
    <Section
      title={t('log.title')}
      action={{ icon: Add, label: t('log.add'), onPress: () => openLog() }}
      hint={logs?.length === 0 ? t('log.empty') : undefined}
    >
      {visibleItems.map(({ id, date, result, failedChecks, notes, userId, replacedDevice }) => (
        <ListCard
          key={id}
          title={formatDate(date)}
          detail={joinDetails([
            ...failedChecks.map((check) => t(`faults.${check}`)),
            notes,
            describeDevice(replacedDevice),
            userId && userNames?.[userId],
          ])}
          status={{ label: getValueLabel('detectorResult', result), tone: RESULT_TONES[result] }}
          onPress={() => openLog(id)}
        >
          <RecordSyncMark entity="detectorLog" recordId={id} />
        </ListCard>
      ))}
      {showAllButton}
    </Section>
  );
}
