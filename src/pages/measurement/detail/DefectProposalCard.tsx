import { useNavigation } from '@react-navigation/native';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, useBusyAction } from '../../../components';
import { toLocalDate } from '../../../domain/dates/calendarDate';
import type { EntityRecord } from '../../../domain/entities/registry';
import { assessRecord } from '../../../domain/measurement/assess';
import { proposeDefect, type DefectProposal } from '../../../domain/measurement/proposeDefect';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useFormat } from '../../../hooks/useFormat';
import { usePropertyRecords } from '../../../hooks/useRecord';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useSession } from '../../../hooks/useSession';
import { recordProposedDefect } from '../../../services/measurement/measurements';

/** The defect that was recorded for `measurement`, or else the one that it proposes. */
export function DefectProposalCard({
  measurement,
}: {
  measurement: EntityRecord<'measurement'>;
}): ReactElement | null {
  const { t } = useTranslation('measurement');
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const session = useSession();
  const navigation = useNavigation();
  const { id, propertyId, type, takenAt } = measurement;
  const defects = usePropertyRecords('defect', propertyId);
  const [recordDefect, isRecording] = useBusyAction(() => recordProposedDefect(session, id));
  if (!defects) return null;

  const describeDefect = ({ area, severity, deadline }: DefectProposal): string =>
    joinDetails([
      getValueLabel('defectArea', area),
      getValueLabel('defectSeverity', severity),
      t('detail.deadline', { date: formatDate(deadline) }),
    ]);

  const defect = defects.find(({ measurementId }) => measurementId === id);
  if (defect) {
    return (
      <ListCard
        icon={Danger}
        tone="bad"
        title={t('detail.defectRecorded')}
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
