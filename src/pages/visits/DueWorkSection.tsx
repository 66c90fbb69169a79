import { useState, type ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import { formatPeriod } from '../../domain/dates/period';
import { findDuePeriod } from '../../domain/dueWork/dueDates';
import { findLeadingFireplace } from '../../domain/dueWork/dueInstallations';
import { RECURRING_TASKS, type RecurringTask } from '../../domain/dueWork/dueWorkFields';
import { getIntervalMonths } from '../../domain/dueWork/intervals';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { IntervalSheet } from './IntervalSheet';
import { useIntervalText } from './useIntervalText';

interface DueWorkSectionProps {
  fireplace: EntityRecord<'installation'>;
  /** All of the property's, because fireplaces on one flue share an interval. */
  installations: readonly EntityRecord<'installation'>[];
}

export function DueWorkSection({ fireplace, installations }: DueWorkSectionProps): ReactElement {
  const { t } = useTranslation(['visits', 'decrees']);
  const { formatDate } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const getIntervalText = useIntervalText();
  const today = useToday();
  const [editedTask, setEditedTask] = useState<RecurringTask | null>(null);

  function describeDueDate(dueOn: string | null): string {
    if (!dueOn) return t('dueWork.lastDateUnknown');
    return t(dueOn < today ? 'dueWork.overdueSince' : 'dueWork.dueOn', { date: formatDate(dueOn) });
  }

  function renderRow(task: RecurringTask): ReactElement {
    const row = { label: getTaskLabel(task), onPress: () => setEditedTask(task) };
    const leader = findLeadingFireplace(fireplace, installations, task, today);
    if (!leader) return <MenuRow key={task} {...row} value={t('dueWork.notRequired')} />;

    const dueOn = leader[`${task}DueOn`];
    const isOverdue = dueOn !== null && dueOn < today;
    const period = findDuePeriod(leader, task);
    const isOverridden = leader.intervalOverrides.some((override) => override.task === task);
    const detail = joinDetails([
      period && !isOverdue ? formatPeriod(period, formatDate) : describeDueDate(dueOn),
      leader.id !== fireplace.id && t('dueWork.sharedFlue'),
      period ? t('decrees:asDecreed') : isOverridden && t('dueWork.setByMaster'),
    ]);
    return (
      <MenuRow
        key={task}
        {...row}
        value={getIntervalText(getIntervalMonths(leader, task))}
        detail={detail}
        tone={isOverdue ? 'bad' : undefined}
      />
    );
  }

  return (
    <>
      <MenuSection title={t('dueWork.title')}>{RECURRING_TASKS.map(renderRow)}</MenuSection>
      {editedTask && (
        <IntervalSheet
          fireplace={fireplace}
          task={editedTask}
          onClose={() => setEditedTask(null)}
        />
      )}
    </>
  );
}
