import type { ComponentProps, ReactElement } from 'react';
import { ListCard } from '../../components';
import { CHECK_RESULT_TONES } from '../../domain/statutoryChecks/checkResult';
import type { StatutoryCheck } from '../../domain/statutoryChecks/surveyHistory';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { CHECK_ICONS } from './checkIcons';

type CheckCardProps = { check: StatutoryCheck } & Pick<
  ComponentProps<typeof ListCard>,
  'onPress' | 'children'
>;

export function CheckCard({ check, onPress, children }: CheckCardProps): ReactElement {
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const { id, kind, date, result, inspectorName, usedForm, cause, earlyReason } = check;
  return (
    <ListCard
      icon={CHECK_ICONS[kind]}
      title={getValueLabel('statutoryCheckKind', kind)}
      status={{
        label: getValueLabel('statutoryCheckResult', result),
        tone: CHECK_RESULT_TONES[result],
      }}
      detail={joinDetails([formatDate(date), inspectorName, usedForm?.title, cause, earlyReason])}
      maxDetailLines={onPress ? 4 : undefined}
      onPress={onPress}
    >
      {children}
      <RecordSyncMark entity="statutoryCheck" recordId={id} />
    </ListCard>
  );
}
