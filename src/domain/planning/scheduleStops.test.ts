import fc from 'fast-check';
import { scheduleStops, type MinuteRange } from './scheduleStops';

const DAY = { start: 480, end: 720, minutesPerStop: 30, busyRanges: [] };

function listStartMinutes(allowedRanges: (MinuteRange | null)[], day = {}) {
  const stops = allowedRanges.map((allowedRange) => ({ allowedRange }));
  const slots = scheduleStops(stops, { ...DAY, ...day });
  return stops.map((stop) => slots.get(stop)?.start);
}

it('continues after an existing appointment', () => {
  expect(listStartMinutes([null, null], { busyRanges: [{ start: 520, end: 565 }] })).toEqual([
    480, 565,
  ]);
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
  expect(listStartMinutes([null, null], { end: 530 })).toEqual([480, undefined]);
});

it('never yields a slot that overlaps another or leaves its allowed range', () => {
  const range = fc
    .tuple(fc.integer({ min: 400, max: 800 }), fc.integer({ min: 1, max: 200 }))
    .map(([start, length]) => ({ start, end: start + length }));
  const stop = fc.record({ allowedRange: fc.option(range) });

  fc.assert(
    fc.property(fc.array(stop), fc.array(range, { maxLength: 2 }), (stops, busyRanges) => {
      const slots = scheduleStops(stops, { ...DAY, busyRanges });
      for (const [{ allowedRange }, slot] of slots) {
        const overlaps = [...slots.values(), ...busyRanges].filter(
          (other) => other.start < slot.end && other.end > slot.start,
        );
        expect(overlaps).toEqual([slot]);
        expect(slot.start).toBeGreaterThanOrEqual(allowedRange?.start ?? DAY.start);
        expect(slot.end).toBeLessThanOrEqual(allowedRange?.end ?? DAY.end);
      }
    }),
    { seed: 8, numRuns: 200 },
  );
});
