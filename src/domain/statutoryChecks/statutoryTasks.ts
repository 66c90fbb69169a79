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
  { status, tasks }: EntityValues<'appointment'>,
  { kind, openInstallationIds }: EntityValues<'statutoryCheck'>,
): boolean {
  const isOnlyTask = tasks.length > 0 && tasks.every((task) => task === kind);
  return status === 'planned' && isOnlyTask && openInstallationIds.length === 0;
}
