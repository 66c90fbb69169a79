import { addToDate } from '../dates/calendarDate';
import type { InstallationKind } from '../entities/installation';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import { RECURRING_TASKS, type RecurringTask } from './dueWorkFields';
import { getIntervalMonths, type IntervalFacts } from './intervals';

// 1. BImSchV § 14.
const FIRST_MEASUREMENT_WEEKS = 4;

export type DoneDates = Record<`${RecurringTask}DoneOn`, string | null>;
type DueDates = Record<`${RecurringTask}DueOn`, string | null> & {
  undatedTasks: RecurringTask[];
};

interface DueWorkFacts extends IntervalFacts, DoneDates {
  kind: InstallationKind;
  decommissionedOn: string | null;
}

/** Work is kept per fireplace, and includes its flue. */
export function hasRecurringTask(facts: DueWorkFacts, task: RecurringTask, date: string): boolean {
  return isFireplaceInUse(facts, date) && getIntervalMonths(facts, task) !== null;
}

export function deriveDueDates(facts: DueWorkFacts): DueDates {
  return {
    sweepDueOn: getDueDate(facts, 'sweep'),
    inspectionDueOn: getDueDate(facts, 'inspection'),
    measurementDueOn: getDueDate(facts, 'measurement'),
    surveyDueOn: getDueDate(facts, 'survey'),
    // Few customer lists state the last survey, which would keep every house open for years.
    undatedTasks: RECURRING_TASKS.filter((task) => task !== 'survey' && isUndated(facts, task)),
  };
}

/** The task applies, but there is no date to count from. */
export function isUndated(facts: DueWorkFacts, task: RecurringTask): boolean {
  const startDate = facts[`${task}DoneOn`] ?? facts.commissionedOn;
  return !startDate && facts.kind === 'fireplace' && getIntervalMonths(facts, task) !== null;
}

/** Null if there is no date to count from, or if the task does not apply when it would be due. */
export function getDueDate(facts: DueWorkFacts, task: RecurringTask): string | null {
  const doneOn = facts[`${task}DoneOn`];
  const startDate = doneOn ?? facts.commissionedOn;
  const months = startDate && getIntervalMonths(facts, task);
  if (!startDate || !months) return null;
  const dueOn =
    task === 'measurement' && !doneOn
      ? addToDate(startDate, FIRST_MEASUREMENT_WEEKS, 'weeks')
      : addToDate(startDate, months, 'months');
  return isFireplaceInUse(facts, dueOn) ? dueOn : null;
}
