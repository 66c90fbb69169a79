/** The appointment tasks that are done by a `statutoryCheck` of the same kind. */
export const STATUTORY_TASKS = ['survey', 'acceptance'] as const;
export type StatutoryTask = (typeof STATUTORY_TASKS)[number];

/** Such work is never billed with free work. */
export function isStatutoryTask(task: string | null | undefined): task is StatutoryTask {
  return STATUTORY_TASKS.some((statutoryTask) => statutoryTask === task);
}
