type KeyedQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks of one key one after the other. A failed task does not affect the next. */
export function createKeyedQueue(): KeyedQueue {
  const runningTasks = new Map<string, Promise<unknown>>();
  return async (key, task) => {
    while (runningTasks.has(key)) await Promise.allSettled([runningTasks.get(key)]);
    const result = task().finally(() => runningTasks.delete(key));
    runningTasks.set(key, result);
    return result;
  };
}
