import { addToDate } from '../dates/calendarDate';
import { MONTHS_PER_YEAR } from '../dates/durations';
import { findSchedule, type DecreedInstallation } from '../decrees/decreeSchedule';
import { getAverageIntervalMonths } from '../decrees/recurrence';
import { isSolidFuel } from '../measurement/statutoryLimits';
import type { IntervalOverride, RecurringTask } from './dueWorkFields';
import {
  findScheduleRowNumber,
  isMeasured,
  SCHEDULE_ROWS,
  type ScheduleFacts,
} from './scheduleRows';

/** The fields of an installation on which its intervals depend. */
export interface IntervalFacts extends ScheduleFacts, DecreedInstallation {
  commissionedOn: string | null;
  measurementDoneOn: string | null;
  intervalOverrides: IntervalOverride[];
}

// For an appliance that fits no row of KÜO Anlage 1.
const DEFAULT_SCHEDULE = { task: 'inspection', months: MONTHS_PER_YEAR };
// 1. BImSchV § 15.
const MEASUREMENT_YEARS = { withinAgeLimit: 3, aboveAgeLimit: 2, selfCalibrating: 5, solidFuel: 2 };
const AGE_LIMIT_YEARS = 12;
// SchfHwG § 14 allows three to five years.
const SURVEY_MONTHS = 42;

/** The binding interval in months, which for a decreed task is an average. Null for never. */
export function getIntervalMonths(facts: IntervalFacts, task: RecurringTask): number | null {
  const schedule = findSchedule(facts, task);
  return schedule ? getAverageIntervalMonths(schedule) : getPlannedIntervalMonths(facts, task);
}

/** The interval apart from any decree: the master's, or else the suggested one. */
export function getPlannedIntervalMonths(facts: IntervalFacts, task: RecurringTask): number | null {
  const override = facts.intervalOverrides.find((candidate) => candidate.task === task);
  return override ? override.months : suggestIntervalMonths(facts, task);
}

export function suggestIntervalMonths(facts: IntervalFacts, task: RecurringTask): number | null {
  if (task === 'survey') return SURVEY_MONTHS;
  if (task === 'measurement') {
    const isDue = isMeasured(facts) && !facts.readyButUnused;
    return isDue ? getMeasurementYears(facts) * MONTHS_PER_YEAR : null;
  }
  const rowNumber = findScheduleRowNumber(facts);
  const schedule = rowNumber ? SCHEDULE_ROWS[rowNumber] : DEFAULT_SCHEDULE;
  return schedule.task === task ? schedule.months : null;
}

/** The age is that at the last measurement. An unknown age gives the shorter interval. */
function getMeasurementYears(facts: IntervalFacts): number {
  const { commissionedOn, measurementDoneOn } = facts;
  if (isSolidFuel(facts.fuel)) return MEASUREMENT_YEARS.solidFuel;
  if (facts.selfCalibrating) return MEASUREMENT_YEARS.selfCalibrating;
  const isWithinAgeLimit =
    commissionedOn !== null &&
    (measurementDoneOn ?? commissionedOn) <= addToDate(commissionedOn, AGE_LIMIT_YEARS, 'years');
  return isWithinAgeLimit ? MEASUREMENT_YEARS.withinAgeLimit : MEASUREMENT_YEARS.aboveAgeLimit;
}
