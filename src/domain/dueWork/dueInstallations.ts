import { addDays } from '../dates/calendarDate';
import { findSchedule } from '../decrees/decreeSchedule';
import type { EntityRecord } from '../entities/registry';
import { findDuePeriod, hasRecurringTask, isUndated } from './dueDates';
import type { RecurringTask } from './dueWorkFields';
import { getIntervalMonths } from './intervals';

type Installation = EntityRecord<'installation'>;

/** A sweep who is in the street also does the work that falls due within this many days. */
export const EARLY_WORK_DAYS = 60;

/**
 * Those for which `task` is due on `date`: from the first day of its period, or without a decree
 * shortly before its interval ends. Work with no known date counts as due.
 */
export function listDueInstallations(
  installations: readonly Installation[],
  task: RecurringTask,
  date: string,
): Installation[] {
  const lastDueDate = addDays(date, EARLY_WORK_DAYS);
  return installations.filter((installation) => {
    if (!hasRecurringTask(installation, task, date)) return false;
    const period = findDuePeriod(installation, task);
    if (period) return period.firstDate <= date;
    const dueOn = installation[`${task}DueOn`];
    return dueOn ? dueOn <= lastDueDate : isUndated(installation, task);
  });
}

/** What a visit with `task` covers: the due fireplaces and all on their flues. A survey covers all. */
export function listCoveredInstallations(
  installations: readonly Installation[],
  task: RecurringTask,
  date: string,
): Installation[] {
  const candidates = installations.filter((installation) =>
    hasRecurringTask(installation, task, date),
  );
  const dueInstallations = listDueInstallations(candidates, task, date);
  if (task === 'survey') return candidates;
  if (task === 'measurement') return dueInstallations;
  return candidates.filter((candidate) =>
    dueInstallations.some((due) => isOnSameFlue(due, candidate)),
  );
}

/** Unless a decree names it, the most frequent work on a fireplace's flue decides: KÜO § 1(4). */
export function findLeadingFireplace(
  installation: Installation,
  installations: readonly Installation[],
  task: RecurringTask,
  date: string,
): Installation | undefined {
  const isFlueTask = task === 'sweep' || task === 'inspection';
  const flueMates =
    isFlueTask && !findSchedule(installation, task)
      ? installations.filter((other) => isOnSameFlue(installation, other))
      : [];
  const getMonths = (fireplace: Installation): number => getIntervalMonths(fireplace, task) ?? 0;
  return [installation, ...flueMates]
    .filter((candidate) => hasRecurringTask(candidate, task, date))
    .sort((first, second) => getMonths(first) - getMonths(second))[0];
}

function isOnSameFlue(first: Installation, second: Installation): boolean {
  return (first.chimneyId ?? first.id) === (second.chimneyId ?? second.id);
}
