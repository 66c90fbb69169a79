import { createResultBatcher } from './resultBatcher';

const MAX_DELAY_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts one piece of work for each duration, and returns when each outcome was delivered. */
async function listDeliveryTimes(durationsMs: number[], isFirstFailing = false): Promise<number[]> {
  const runInBatch = createResultBatcher(MAX_DELAY_MS);
  const startMs = Date.now();
  const getElapsedMs = () => Date.now() - startMs;
  const deliveries = durationsMs.map((durationMs, index) =>
    runInBatch(
      () =>
        new Promise((resolve, reject) =>
          setTimeout(isFirstFailing && index === 0 ? reject : resolve, durationMs),
        ),
    ).then(getElapsedMs, getElapsedMs),
  );
  await jest.runAllTimersAsync();
  return Promise.all(deliveries);
}

test('delivers the only result at once', async () => {
  expect(await listDeliveryTimes([10])).toEqual([10]);
});

test('holds a result until the other work has ended', async () => {
  expect(await listDeliveryTimes([10, 40])).toEqual([40, 40]);
});

test('holds a result for at most the maximum delay', async () => {
  expect(await listDeliveryTimes([10, 500])).toEqual([10 + MAX_DELAY_MS, 500]);
});

test('counts failed work as ended', async () => {
  expect(await listDeliveryTimes([40, 10], true)).toEqual([40, 40]);
});

test('rejects with the error of the work', async () => {
  const runInBatch = createResultBatcher(MAX_DELAY_MS);
  await expect(runInBatch(() => Promise.reject(new Error('failure')))).rejects.toThrow('failure');
});
