import createLimit, { type Limit } from 'p-limit';

export interface ConcurrencyLimits {
  perKey: number;
  total?: number;
}

export type KeyedLimiter = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Starts the work of one key in order. A key's backlog takes no slot from the other keys. */
export function createKeyedLimiter({ perKey, total = Infinity }: ConcurrencyLimits): KeyedLimiter {
  const limitTotal = createLimit(total);
  const queuesByKey = new Map<string, { limitKey: Limit; length: number }>();
  return async (key, work) => {
    const queue = queuesByKey.get(key) ?? { limitKey: createLimit(perKey), length: 0 };
    queuesByKey.set(key, queue);
    queue.length += 1;
    try {
      return await queue.limitKey(() => limitTotal(work));
    } finally {
      queue.length -= 1;
      if (queue.length === 0) queuesByKey.delete(key);
    }
  };
}
