import { createCipheriv, createHash } from 'node:crypto';

const BUFFER_BYTES = 64 * 1024;

export interface Random {
  getBytes(count: number): Buffer;
  /** An integer from `min` to `max`, both inclusive. */
  getInteger(min: number, max: number): number;
  /** A number from `min` to `max` with one decimal place. */
  getDecimal(min: number, max: number): number;
  /** True with the given `probability`. */
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  pickWeighted<Key extends string>(weights: Record<Key, number>): Key;
}

/** A reproducible source of random values: the AES-CTR key stream of `seed`. */
export function createRandom(seed: string): Random {
  const key = createHash('sha256').update(seed).digest();
  const cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  let buffer = Buffer.alloc(0);
  let offset = 0;

  function reserveBytes(count: number): number {
    if (offset + count > buffer.length) {
      buffer = cipher.update(Buffer.alloc(Math.max(count, BUFFER_BYTES)));
      offset = 0;
    }
    offset += count;
    return offset - count;
  }

  function getFraction(): number {
    const start = reserveBytes(4);
    return buffer.readUInt32LE(start) / 2 ** 32;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getBytes(count) {
      const start = reserveBytes(count);
      return buffer.subarray(start, start + count);
    },
    getDecimal: (min, max) => getInteger(Math.round(min * 10), Math.round(max * 10)) / 10,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => getCyclicItem(items, getInteger(0, items.length - 1)),
    pickWeighted<Key extends string>(weights: Record<Key, number>) {
      const entries = Object.entries(weights) as [Key, number][];
      let remainder = getFraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      const index = entries.findIndex(([, weight]) => (remainder -= weight) < 0);
      return getCyclicItem(entries, index)[0];
    },
  };
}

/** The item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  if (items.length === 0) throw new RangeError('items must not be empty');
  return items.at(index % items.length) as Item;
}
