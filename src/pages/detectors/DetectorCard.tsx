import { useNavigation } from '@react-navigation/native';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Repeat from 'iconsax-react-nativejs/dist/cjs/Repeat';
import TaskSquare from 'iconsax-react-nativejs/dist/cjs/TaskSquare';
import type { ReactElement } from 'react';
import {
  CheckIcon,
  DetectorIcon,
  IconButton,
  ListCard,
  Text,
  useAction,
  useActionSheet,
  useToast,
} from '../../components';
import { getServiceStart, isAtEndOfLife } from '../../domain/detectors/dueDates';
import type { ListedDetector } from '../../domain/detectors/inspection';
import {
  DETECTOR_CHECKS,
  type DetectorCheck,
  type DetectorResult,
} from '../../domain/entities/detectorLog';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { logDetectors } from '../../services/detectors/detectors';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { useInspectionStatus } from './useInspectionStatus';
import { useLogAllFine } from './useLogAllFine';

interface DetectorCardProps {
  detector: ListedDetector;
  today: string;
  /** Inside a flat's card, which leaves no room for the icon. */
  isNested?: boolean;
}

export function DetectorCard({ detector, today, isNested }: DetectorCardProps): ReactElement {
  const { t } = useTranslation('detectors');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const status = useInspectionStatus([detector], today);
  const { id: detectorId, propertyId } = detector;
  const detailLines = [
    getValueLabel('detectorType', detector.type),
    t('installed', { date: formatDate(getServiceStart(detector)) }),
    t('nextDue', { date: formatDate(detector.nextDue) }),
  ];

  return (
    <ListCard
      icon={isNested ? undefined : DetectorIcon}
      tone={status?.tone}
      title={detector.room}
      detail={detailLines.join('\n')}
      status={status}
      onPress={() => navigation.navigate('DetectorEditor', { propertyId, detectorId })}
      trailing={<QuickLogButton detector={detector} />}
    >
      {isAtEndOfLife(detector, today) && (
        <Text variant="detail" color="warning">
          {t('replaceNow')}
        </Text>
      )}
      <RecordSyncMark entity="detector" recordId={detectorId} />
    </ListCard>
  );
}

/** Logs the usual results with one more tap, and opens the log's editor for the others. */
function QuickLogButton({ detector }: Pick<DetectorCardProps, 'detector'>): ReactElement {
  const { t } = useTranslation('detectors');
  const session = useSession();
  const navigation = useNavigation();
  const chooseAction = useActionSheet();
  const { showToast } = useToast();
  const { getValueLabel } = useRecordLabels();
  const [logAllFine] = useLogAllFine();
  const logDefect = useAction(async (check: DetectorCheck) => {
    await logDetectors(session, [detector], { result: 'defect', failedChecks: [check] });
    showToast(t('log.defectLogged'));
  });
  const { id: detectorId, propertyId, room } = detector;

  function openLogEditor(result: DetectorResult): void {
    navigation.navigate('DetectorLogEditor', { propertyId, detectorId, result });
  }

  function openMenu(): unknown {
    return chooseAction({
      title: room,
      actions: [
        {
          icon: CheckIcon,
          label: getValueLabel('detectorResult', 'ok'),
          onPress: () => logAllFine([detector]),
        },
        ...DETECTOR_CHECKS.map((check) => ({
          icon: Danger,
          label: t(`faults.${check}`),
          isDestructive: true,
          onPress: () => logDefect(check),
        })),
        { icon: Edit2, label: t('faults.other'), onPress: () => openLogEditor('defect') },
        { icon: Repeat, label: t('replace'), onPress: () => openLogEditor('replaced') },
      ],
    });
  }

  return <IconButton icon={TaskSquare} label={t('log.quick', { room })} onPress={openMenu} />;
}
