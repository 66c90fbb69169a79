import { setTimeout as sleep } from 'node:timers/promises';

const POLLING_INTERVAL_MS = 25;

/** Polls `getResult` and returns its first truthy result. */
export async function waitUntil<Result>(getResult: () => Promise<Result>, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLLING_INTERVAL_MS);
  }
  throw new Error(`getResult returned no truthy value within ${timeoutMs} ms`);
}
