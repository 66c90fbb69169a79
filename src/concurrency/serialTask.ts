import { createSerialQueue } from './serialQueue';

/**
 * Returns a function that resolves with a run of `work` which starts after the call. Runs never
 * overlap, and all calls during one run share the next.
 */
export function createSerialTask<Result>(work: () => Promise<Result>): () => Promise<Result> {
  const enqueueTask = createSerialQueue();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return work();
    });
    return queuedRun;
  };
}
