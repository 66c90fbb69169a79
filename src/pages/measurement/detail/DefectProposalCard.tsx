import { useNavigation } from '@react-navigation/native';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import type { ReactElement } from 'react';
import { Button, ListCard, useAction, useBusyAction, useToast } from '../../../components';
import { toLocalDate } from '../../../domain/dates/calendarDate';
import type { EntityRecord } from '../../../domain/entities/registry';
import { assessRecord } from '../../../domain/measurement/assess';
import { proposeDefect, type DefectProposal } from '../../../domain/measurement/proposeDefect';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useFormat } from '../../../hooks/useFormat';
import { usePropertyRecords } from '../../../hooks/useRecord';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../hooks/useTranslation';
import { recordProposedDefect } from '../../../services/measurement/measurements';
import { deleteFromPropertyFile } from '../../../services/property/properties';

/** The defect that was recorded for `measurement`, or else the one that it proposes. */
export function DefectProposalCard({
  measurement,
}: {
  measurement: EntityRecord<'measurement'>;
}): ReactElement | null {
  const { t } = useTranslation(['measurement', 'defects']);
  const { showToast } = useToast();
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const session = useSession();
  const navigation = useNavigation();
  const { id, propertyId, type, takenAt } = measurement;
  const defects = usePropertyRecords('defect', propertyId);
  const [recordDefect, isRecording] = useBusyAction(() => recordProposedDefect(session, id));
  const withdrawDefect = useAction(async (defectId: string) => {
    await deleteFromPropertyFile(session, 'defect', defectId);
    showToast(t('defects:withdrawal.done'));
  });
  if (!defects) return null;

  const describeDefect = ({ area, severity, deadline }: DefectProposal): string =>
    joinDetails([
      getValueLabel('defectArea', area),
      getValueLabel('defectSeverity', severity),
      t('detail.deadline', { date: formatDate(deadline) }),
    ]);

  const defect = defects.find(({ measurementId }) => measurementId === id);
  if (defect) {
    const isUnfounded = measurement.verdict !== 'fail' && !defect.closedOn;
    return (
      <ListCard
        icon={Danger}
        tone="bad"
        title={isUnfounded ? t('defects:withdrawal.title') : t('detail.defectRecorded')}
        footer={
          isUnfounded && (
            <Button
              label={t('defects:withdrawal.action')}
              onPress={() => withdrawDefect(defect.id)}
            />
          )
        }
        detail={describeDefect(defect)}
        onPress={() => navigation.navigate('DefectEditor', { propertyId, defectId: defect.id })}
      />
    );
  }

  const proposal = proposeDefect(assessRecord(measurement), type, toLocalDate(takenAt));
  return (
    proposal && (
      <ListCard
        icon={Danger}
        tone="warning"
        title={t('detail.proposedDefect')}
        detail={describeDefect(proposal)}
        footer={
          <Button label={t('detail.recordDefect')} isBusy={isRecording} onPress={recordDefect} />
        }
      />
    )
  );
}
