import type { JobContext } from './jobWorker';

export type PeriodicTaskContext = Pick<JobContext, 'log' | 'onClose'>;

interface PeriodicTask {
  name: string;
  firstDelayMs: number;
  /** From the end of one run to the start of the next. */
  intervalMs: number;
  runTask(): Promise<void>;
}

/** Every server process runs the task on its own, so running it twice must do no harm. */
export function startPeriodicTask(
  { log, onClose }: PeriodicTaskContext,
  { name, firstDelayMs, intervalMs, runTask }: PeriodicTask,
): void {
  let lastRun = Promise.resolve();
  let timer = setTimeout(startRun, firstDelayMs);

  function startRun(): void {
    lastRun = runTask()
      .catch((error: unknown) => log.warn({ err: error }, `${name} failed`))
      .finally(() => {
        timer = setTimeout(startRun, intervalMs);
      });
  }

  onClose(async () => {
    await lastRun;
    clearTimeout(timer);
  });
}
