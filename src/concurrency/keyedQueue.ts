type KeyedQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks of one key one after the other. A failed task does not affect the next. */
export function createKeyedQueue(): KeyedQueue {
  const tails = new Map<string, Promise<void>>();
  return (key, task) => {
    const result = tails.get(key)?.then(task) ?? task();
    const releaseKey = (): void => {
      if (tails.get(key) === tail) tails.delete(key);
    };
    const tail = result.then(releaseKey, releaseKey);
    tails.set(key, tail);
    return result;
  };
}
