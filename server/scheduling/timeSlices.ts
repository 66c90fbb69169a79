import { setTimeout as delay, setImmediate } from 'node:timers/promises';

const SLICE_MS = 2;
/** A longer turn of the event loop has served someone else. */
const IDLE_TURN_MS = 0.1;
const MAX_PAUSE_MS = 100;

/** Iterates over `items`, and lets the event loop serve other requests between slices of work. */
export async function* iterateInSlices<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let sliceStart = performance.now();
  for (const item of items) {
    const elapsedMs = performance.now() - sliceStart;
    if (elapsedMs >= SLICE_MS) {
      await yieldEventLoop(elapsedMs);
      sliceStart = performance.now();
    }
    yield item;
  }
}

/** `items.map`, for work that may take long. It awaits each result before the next call. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const item of iterateInSlices(items)) results.push(await mapItem(item));
  return results;
}

/**
 * A request needs a turn of the event loop for each of its queries. So that it does not wait for a
 * slice with every one, it gets as much time as the slice took.
 */
async function yieldEventLoop(sliceMs: number): Promise<void> {
  const turnStart = performance.now();
  await setImmediate();
  const isContended = performance.now() - turnStart > IDLE_TURN_MS;
  if (isContended) await delay(Math.min(sliceMs, MAX_PAUSE_MS));
}
