import { useNavigation } from '@react-navigation/native';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CheckIcon,
  IconButton,
  ListCard,
  Text,
  useAction,
  useConfirm,
  useToast,
} from '../../components';
import { isDueAtOnce } from '../../domain/defects/deadline';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { closeDefect } from '../../services/defects/defects';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { useDefectStatus } from './useDefectStatus';

export function DefectCard({ defect }: { defect: EntityRecord<'defect'> }): ReactElement {
  const { t } = useTranslation('defects');
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const getStatus = useDefectStatus(useToday());
  const { id: defectId, propertyId, area, severity, text, deadline, closedOn } = defect;
  const installation = useRecord('installation', defect.installationId);
  const unit = useRecord('unit', installation?.unitId);
  const status = getStatus(defect);

  const markFixed = useAction(async () => {
    const confirmation = {
      title: t('close.title'),
      message: text,
      confirmLabel: t('close.confirm'),
    };
    if (!(await confirm(confirmation))) return;
    await closeDefect(session, defectId);
    showToast(t('close.done'));
  });

  function describeDeadline(): string {
    if (closedOn) return t('fixedOn', { date: formatDate(closedOn) });
    return isDueAtOnce(severity) ? t('dueAtOnce') : t('dueBy', { date: formatDate(deadline) });
  }

  return (
    <ListCard
      icon={closedOn ? CheckIcon : Danger}
      tone={status.tone}
      title={getValueLabel('defectArea', area)}
      status={status}
      onPress={() => navigation.navigate('DefectEditor', { propertyId, defectId })}
      trailing={
        !closedOn && (
          <IconButton
            icon={CheckIcon}
            variant="neutral"
            label={t('close.action')}
            onPress={markFixed}
          />
        )
      }
    >
      <Text variant="detail" numberOfLines={4}>
        {text}
      </Text>
      <Text variant="detail" color="secondaryText">
        {joinDetails([unit?.label, getValueLabel('defectSeverity', severity), describeDeadline()])}
      </Text>
      <RecordSyncMark entity="defect" recordId={defectId} />
    </ListCard>
  );
}
