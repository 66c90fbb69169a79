import { setImmediate, setTimeout } from 'node:timers/promises';
import { mapInSlices } from './timeSlices';

jest.mock('node:timers/promises', () => ({ setImmediate: jest.fn(), setTimeout: jest.fn() }));

let nowMs = 0;

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});
afterEach(() => jest.restoreAllMocks());

/** Maps items that each take as many milliseconds as their value. */
function runWork(durationsMs: number[], { turnMs }: { turnMs: number }) {
  jest.mocked(setImmediate).mockImplementation(async () => void (nowMs += turnMs));
  return mapInSlices(durationsMs, (durationMs) => void (nowMs += durationMs));
}

test('work yields after each slice, and not after each item', async () => {
  await runWork([1, 1, 1, 1, 1], { turnMs: 0 });
  expect(setImmediate).toHaveBeenCalledTimes(2);
});

test('work does not pause while the event loop has nothing else to do', async () => {
  await runWork([30, 30], { turnMs: 0 });
  expect(setTimeout).not.toHaveBeenCalled();
});

test('work beside another request pauses for as long as its slice took, up to a limit', async () => {
  await runWork([3, 500, 1], { turnMs: 1 });
  expect(jest.mocked(setTimeout).mock.calls).toEqual([[3], [100]]);
});
