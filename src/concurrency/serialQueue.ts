type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after the other. A failed task does not affect the next. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
