import { addToDate } from '../dates/calendarDate';
import type { Period } from '../dates/period';
import {
  findNextPeriod,
  findSchedule,
  isDecreedTask,
  type DecreedTask,
  type DecreeSchedule,
} from '../decrees/decreeSchedule';
import type { InstallationKind } from '../entities/installation';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import { RECURRING_TASKS, type RecurringTask } from './dueWorkFields';
import { getIntervalMonths, type IntervalFacts } from './intervals';

// 1. BImSchV § 14.
const FIRST_MEASUREMENT_WEEKS = 4;

export type DoneDates = Record<`${RecurringTask}DoneOn`, string | null>;
type DueDates = Record<`${RecurringTask}DueOn` | `${DecreedTask}DueFrom`, string | null> & {
  undatedTasks: RecurringTask[];
};

interface DueRange {
  dueOn: string | null;
  /** Only with a decree: the first day of the period, and the first whose work counts for it. */
  dueFrom: string | null;
  creditStart: string | null;
}

const NEVER_DUE: DueRange = { dueOn: null, dueFrom: null, creditStart: null };

interface DueWorkFacts extends IntervalFacts, DoneDates {
  kind: InstallationKind;
  decommissionedOn: string | null;
}

/** Work is kept per fireplace, and includes its flue. */
export function hasRecurringTask(facts: DueWorkFacts, task: RecurringTask, date: string): boolean {
  return isFireplaceInUse(facts, date) && getIntervalMonths(facts, task) !== null;
}

export function deriveDueDates(facts: DueWorkFacts): DueDates {
  const sweep = findDueRange(facts, 'sweep');
  const inspection = findDueRange(facts, 'inspection');
  const measurement = findDueRange(facts, 'measurement');
  return {
    sweepDueFrom: sweep.dueFrom,
    sweepDueOn: sweep.dueOn,
    inspectionDueFrom: inspection.dueFrom,
    inspectionDueOn: inspection.dueOn,
    measurementDueFrom: measurement.dueFrom,
    measurementDueOn: measurement.dueOn,
    surveyDueOn: findDueRange(facts, 'survey').dueOn,
    // Few customer lists state the last survey, which would keep every house open for years.
    undatedTasks: RECURRING_TASKS.filter((task) => task !== 'survey' && isUndated(facts, task)),
  };
}

/** The decree's period in which `task` is next due; null if it is due by its interval or never. */
export function findDuePeriod(installation: DueDates, task: RecurringTask): Period | null {
  if (!isDecreedTask(task)) return null;
  const firstDate = installation[`${task}DueFrom`];
  const lastDate = installation[`${task}DueOn`];
  return firstDate && lastDate ? { firstDate, lastDate } : null;
}

/** The task applies, but there is neither a period nor a date to count from. */
export function isUndated(facts: DueWorkFacts, task: RecurringTask): boolean {
  const startDate = facts[`${task}DoneOn`] ?? facts.commissionedOn;
  if (startDate || findSchedule(facts, task)) return false;
  return facts.kind === 'fireplace' && getIntervalMonths(facts, task) !== null;
}

/** Empty if there is no date to count from, or if the task does not apply when it would be due. */
export function findDueRange(facts: DueWorkFacts, task: RecurringTask): DueRange {
  const schedule = findSchedule(facts, task);
  const period =
    schedule && !awaitsFirstMeasurement(facts, schedule)
      ? findNextPeriod(schedule, facts[`${task}DoneOn`])
      : undefined;
  const dueOn = period?.lastDate ?? getIntervalEnd(facts, task);
  if (!dueOn || !isFireplaceInUse(facts, dueOn)) return NEVER_DUE;
  return { dueOn, dueFrom: period?.firstDate ?? null, creditStart: period?.creditStart ?? null };
}

/** A decree sets only the recurring measurements, so a new appliance keeps its first deadline. */
function awaitsFirstMeasurement(facts: DueWorkFacts, schedule: DecreeSchedule): boolean {
  const { commissionedOn, measurementDoneOn } = facts;
  if (schedule.task !== 'measurement' || measurementDoneOn || !commissionedOn) return false;
  return commissionedOn > addToDate(schedule.recordedOn, -1, 'years');
}

function getIntervalEnd(facts: DueWorkFacts, task: RecurringTask): string | null {
  const doneOn = facts[`${task}DoneOn`];
  const startDate = doneOn ?? facts.commissionedOn;
  const months = startDate && getIntervalMonths(facts, task);
  if (!startDate || !months) return null;
  return task === 'measurement' && !doneOn
    ? addToDate(startDate, FIRST_MEASUREMENT_WEEKS, 'weeks')
    : addToDate(startDate, months, 'months');
}
