import { toLocalDate } from '../dates/calendarDate';
import type { EntityValues } from '../entities/registry';

/** The appointment tasks that are done by a `statutoryCheck` of the same kind. */
export const STATUTORY_TASKS = ['survey', 'acceptance'] as const;
export type StatutoryTask = (typeof STATUTORY_TASKS)[number];

/** Such work is never billed with free work. */
export function isStatutoryTask(task: string | null | undefined): task is StatutoryTask {
  return STATUTORY_TASKS.some((statutoryTask) => statutoryTask === task);
}

/** Whether the check is complete, and is all that the open appointment is for. */
export function isFinishedByCheck(
  { status, tasks, start }: EntityValues<'appointment'>,
  { kind, date, openInstallationIds }: EntityValues<'statutoryCheck'>,
  today: string,
): boolean {
  const isBackdated = date < today && date < toLocalDate(start);
  const isOnlyTask = tasks.length > 0 && tasks.every((task) => task === kind);
  return status === 'planned' && !isBackdated && isOnlyTask && openInstallationIds.length === 0;
}
