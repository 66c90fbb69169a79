import type { Status } from '../../components';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { findMostUrgentState, isAtEndOfLife } from '../../domain/detectors/dueDates';
import type { EntityRecord } from '../../domain/entities/registry';
import { isClosedStatus, type WorkItem, type WorkStatus } from '../../domain/openWork/openWork';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { useDefectStatus } from '../defects/useDefectStatus';
import { useDetectorStatus } from '../detectors/useDetectorStatus';
import { useInstallationText } from '../installations/useInstallationText';

interface WorkText {
  getDateText(item: WorkItem): string;
  getDescription(item: WorkItem): string;
  getStatus(item: WorkItem, listStatus: WorkStatus): Status;
}

export function useWorkText(today: string): WorkText {
  const { t } = useTranslation(['openWork', 'common', 'detectors', 'installations']);
  const { formatDate, formatTime } = useFormat();
  const { getEntityLabel, getTaskLabel, getValueLabel } = useRecordLabels();
  const { getName } = useInstallationText();
  const getDetectorStatus = useDetectorStatus();
  const getDefectStatus = useDefectStatus(today);

  function describeDetectors(detectors: EntityRecord<'detector'>[]): string {
    const [first, second] = detectors;
    const rooms = [...new Set(detectors.map(({ room }) => room))].sort();
    const expiredCount = detectors.filter((detector) => isAtEndOfLife(detector, today)).length;
    return joinDetails([
      first && !second
        ? getValueLabel('detectorType', first.type)
        : t('detectors:detectorCount', { count: detectors.length }),
      rooms.join(', '),
      expiredCount > 0 && t('detectors:toReplace', { amount: expiredCount }),
    ]);
  }

  return {
    getDateText({ kind, dueAt }) {
      const date = toLocalDate(dueAt);
      const dateText = date === today ? t('common:today') : formatDate(date);
      return joinDetails([dateText, kind === 'appointment' && formatTime(dueAt)]);
    },
    getDescription(item) {
      switch (item.kind) {
        case 'appointment':
          return item.appointment.tasks.map(getTaskLabel).join(', ') || getEntityLabel(item.kind);
        case 'dueWork':
          return item.tasks.map(getTaskLabel).join(', ');
        case 'detector':
          return describeDetectors(item.detectors);
        case 'defect':
          return joinDetails([getEntityLabel(item.kind), item.defect.text]);
        case 'installation': {
          const { retrofitDueOn } = item.oldAppliance;
          return joinDetails([
            getName(item.oldAppliance),
            retrofitDueOn && t('retrofitDeadline', { date: formatDate(retrofitDueOn) }),
          ]);
        }
        case 'energyLawCheck':
          return joinDetails([
            getTaskLabel('energyLaw'),
            getValueLabel('energyLawItem', item.check.item),
          ]);
      }
    },
    getStatus(item, listStatus) {
      if (item.kind === 'defect') return getDefectStatus(item.defect);
      if (item.kind === 'installation') {
        return { label: t('installations:oldAppliance.proofMissing'), tone: 'bad' };
      }
      if (item.kind === 'detector') {
        return getDetectorStatus(findMostUrgentState(item.detectors, today));
      }
      if (isClosedStatus(listStatus)) {
        return {
          label: t(`statuses.${listStatus}`),
          tone: listStatus === 'done' ? 'good' : 'neutral',
        };
      }
      if (item.kind === 'appointment' && item.appointment.status === 'cancelled') {
        return { label: getValueLabel('visitOutcome', 'noAccess'), tone: 'bad' };
      }
      if (item.isOverdue) return { label: t('common:overdue'), tone: 'bad' };
      if (item.kind === 'appointment') return { label: t('statuses.planned'), tone: 'accent' };
      return { label: t('statuses.due'), tone: 'warning' };
    },
  };
}
