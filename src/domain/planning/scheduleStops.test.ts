import fc from 'fast-check';
import type { MinuteRange } from '../calendar/timeSpan';
import { scheduleDays } from './scheduleDays';
import { scheduleStops, subtractRanges } from './scheduleStops';

const MORNING = { start: 480, end: 720 };
const AFTERNOON = { start: 750, end: 990 };
const DATES = ['2027-03-15', '2027-03-16', '2027-03-17'];

function listStartMinutes(allowedRanges: (MinuteRange | null)[], freeRanges = [MORNING]) {
  const stops = allowedRanges.map((allowedRange) => ({ allowedRange, minutes: 30 }));
  const slots = scheduleStops(stops, freeRanges);
  return stops.map((stop) => slots.get(stop)?.start);
}

it('continues after an existing appointment', () => {
  const freeRanges = subtractRanges([MORNING], [{ start: 520, end: 565 }]);
  expect(listStartMinutes([null, null], freeRanges)).toEqual([480, 565]);
});

it('postpones a stop until its range starts', () => {
  expect(listStartMinutes([{ start: 600, end: 700 }, null])).toEqual([600, 480]);
});

it('advances a stop no further than its range requires', () => {
  expect(listStartMinutes([null, null, null, { start: 0, end: 540 }])).toEqual([
    480, 540, 570, 510,
  ]);
});

it('leaves out the stops after the end of the day', () => {
  expect(listStartMinutes([null, null], [{ start: 480, end: 530 }])).toEqual([480, undefined]);
});

it('never yields a slot that overlaps another, or leaves its allowed days or range', () => {
  const range = fc
    .tuple(fc.integer({ min: 400, max: 1000 }), fc.integer({ min: 1, max: 200 }))
    .map(([start, length]) => ({ start, end: start + length }));
  const stop = fc
    .record({
      allowedRange: fc.option(range, { freq: 2 }),
      minutes: fc.constantFrom(20, 20, 45, 300),
      deadline: fc.constantFrom(...DATES),
    })
    .map((values) => ({ ...values, isAllowedOn: (date: string) => date <= values.deadline }));
  const workingRanges = [MORNING, AFTERNOON];

  fc.assert(
    fc.property(
      fc.array(stop, { maxLength: 40, size: 'max' }),
      fc.array(range, { maxLength: 2 }),
      (stops, busyRanges) => {
        const freeRanges = subtractRanges(workingRanges, busyRanges);
        const slots = scheduleDays(
          stops,
          DATES.map((date) => ({ date, workingRanges, freeRanges })),
        );
        return [...slots].every(([{ allowedRange, deadline }, slot]) => {
          const daySlots = [...slots.values()].filter(({ date }) => date === slot.date);
          const overlaps = [...daySlots, ...busyRanges].filter(
            (other) => other.start < slot.end && other.end > slot.start,
          );
          return (
            overlaps.length === 1 &&
            slot.date <= deadline &&
            slot.start >= Math.max(MORNING.start, allowedRange?.start ?? 0) &&
            slot.end <= Math.min(AFTERNOON.end, allowedRange?.end ?? Infinity)
          );
        });
      },
    ),
    { seed: 8, numRuns: 200 },
  );
});
