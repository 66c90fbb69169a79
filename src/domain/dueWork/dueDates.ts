import { addToDate } from '../dates/calendarDate';
import type { InstallationKind } from '../entities/installation';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import type { RecurringTask } from './dueWorkFields';
import { getIntervalMonths, type IntervalFacts } from './intervals';

// 1. BImSchV § 14.
const FIRST_MEASUREMENT_WEEKS = 4;

type DoneDates = Record<`${RecurringTask}DoneOn`, string | null>;
type DueDates = Record<`${RecurringTask}DueOn`, string | null>;

interface DueWorkFacts extends IntervalFacts, DoneDates {
  kind: InstallationKind;
  decommissionedOn: string | null;
}

/** Work is kept per fireplace, and includes its flue. */
export function hasRecurringTask(facts: DueWorkFacts, task: RecurringTask): boolean {
  return isFireplaceInUse(facts) && getIntervalMonths(facts, task) !== null;
}

export function deriveDueDates(facts: DueWorkFacts): DueDates {
  return {
    sweepDueOn: getDueDate(facts, 'sweep'),
    inspectionDueOn: getDueDate(facts, 'inspection'),
    measurementDueOn: getDueDate(facts, 'measurement'),
    surveyDueOn: getDueDate(facts, 'survey'),
  };
}

/** Null if the task does not apply, or if there is no date to count from. */
function getDueDate(facts: DueWorkFacts, task: RecurringTask): string | null {
  const doneOn = facts[`${task}DoneOn`];
  const startDate = doneOn ?? facts.commissionedOn;
  if (!startDate || !hasRecurringTask(facts, task)) return null;
  return task === 'measurement' && !doneOn
    ? addToDate(startDate, FIRST_MEASUREMENT_WEEKS, 'weeks')
    : addToDate(startDate, getIntervalMonths(facts, task) ?? 0, 'months');
}
