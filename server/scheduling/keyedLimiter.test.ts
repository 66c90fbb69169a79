import { setImmediate } from 'node:timers/promises';
import { createKeyedLimiter, type ConcurrencyLimits } from './keyedLimiter';

/** Queues work that never ends under each key, and returns the keys of the work that started. */
async function listStartedKeys(limits: ConcurrencyLimits, keys: string[]) {
  const runLimited = createKeyedLimiter(limits);
  const startedKeys: string[] = [];
  for (const key of keys) void runLimited(key, () => new Promise(() => startedKeys.push(key)));
  await setImmediate();
  return startedKeys;
}

test("a key's backlog leaves the remaining slots to other keys", async () => {
  expect(await listStartedKeys({ perKey: 1, total: 2 }, ['a', 'a', 'a', 'b'])).toEqual(['a', 'b']);
});

test('starts no more than the total', async () => {
  expect(await listStartedKeys({ perKey: 1, total: 2 }, ['a', 'b', 'c'])).toEqual(['a', 'b']);
});

test('a rejection frees its slot', async () => {
  const runLimited = createKeyedLimiter({ perKey: 1 });
  const results = await Promise.allSettled([
    runLimited('a', () => Promise.reject(new Error('Failed'))),
    runLimited('a', async () => 'done'),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
