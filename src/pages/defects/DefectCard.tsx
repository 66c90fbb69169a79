import { useNavigation } from '@react-navigation/native';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import type { ReactElement } from 'react';
import { CheckIcon, IconButton, ListCard, Text } from '../../components';
import { isDueAtOnce } from '../../domain/defects/deadline';
import { findDueStage } from '../../domain/enforcement/matter';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { LetterButton } from '../enforcement/LetterButton';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { DefectStageText } from './DefectStage';
import { useCloseDefect } from './useCloseDefect';
import { useDefectMatter } from './useDefectMatter';
import { useDefectStatus } from './useDefectStatus';

export function DefectCard({ defect }: { defect: EntityRecord<'defect'> }): ReactElement {
  const { t } = useTranslation('defects');
  const navigation = useNavigation();
  const closeDefect = useCloseDefect();
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const today = useToday();
  const getStatus = useDefectStatus(today);
  const { id: defectId, propertyId, area, severity, text, deadline, closedOn } = defect;
  const installation = useRecord('installation', defect.installationId);
  const unit = useRecord('unit', installation?.unitId);
  const status = getStatus(defect);
  const matter = useDefectMatter(defect);
  const isUnreportedDanger = matter?.isDanger && findDueStage(matter, today) === 'reported';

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
      footer={isUnreportedDanger && <LetterButton matter={matter} stage="reported" />}
      trailing={
        !closedOn && (
          <IconButton
            icon={CheckIcon}
            variant="neutral"
            label={t('close.action')}
            onPress={() => closeDefect(defect)}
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
      {matter && !closedOn && <DefectStageText matter={matter} />}
      <RecordSyncMark entity="defect" recordId={defectId} />
    </ListCard>
  );
}
