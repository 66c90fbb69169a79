/**
 * Returns a function that resolves with a run of `work` which starts after the call. Runs never
 * overlap, and all calls during one run share the next.
 */
export function createSerialTask<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    if (!queuedRun) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return work();
      });
      lastRun = queuedRun.catch(() => undefined);
    }
    return queuedRun;
  };
}
