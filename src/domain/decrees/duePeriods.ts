import type { Period } from '../dates/period';
import { findDuePeriod } from '../dueWork/dueDates';
import type { EntityValues } from '../entities/registry';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import { DECREED_TASKS, findSchedule, listUpcomingPeriods } from './decreeSchedule';

/** Of the periods whose work is still to be done, the one that ends first. */
export function findEarliestDuePeriod(
  installations: readonly EntityValues<'installation'>[],
  today: string,
): Period | undefined {
  return installations
    .filter((installation) => isFireplaceInUse(installation, today))
    .flatMap((fireplace) => DECREED_TASKS.flatMap((task) => findDuePeriod(fireplace, task) ?? []))
    .sort((first, second) => Date.parse(first.lastDate) - Date.parse(second.lastDate))[0];
}

/**
 * The days to which an appointment on `date` can move without leaving a period of one of its
 * `tasks`; null if it lies in none.
 */
export function findAppointmentPeriod(
  installations: readonly EntityValues<'installation'>[],
  tasks: readonly string[],
  date: string,
): Period | null {
  const periods = installations
    .filter((installation) => isFireplaceInUse(installation, date))
    .flatMap((fireplace) => tasks.flatMap((task) => findSchedule(fireplace, task) ?? []))
    .flatMap((schedule) => listUpcomingPeriods(schedule, date))
    .filter(({ firstDate }) => firstDate <= date);
  const firstDate = periods
    .map((period) => period.firstDate)
    .sort()
    .at(-1);
  const [lastDate] = periods.map((period) => period.lastDate).sort();
  return firstDate && lastDate ? { firstDate, lastDate } : null;
}
