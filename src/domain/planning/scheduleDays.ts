import type { MinuteRange } from '../calendar/timeSpan';
import { scheduleStops, subtractRanges, type Stop } from './scheduleStops';

export interface DatedStop extends Stop {
  isAllowedOn(date: string): boolean;
  /** The last day on which all of its work can be done. */
  deadline: string;
}

export interface PlanDay {
  date: string;
  workingRanges: readonly MinuteRange[];
  /** `workingRanges` without the time that is taken or has passed. */
  freeRanges: readonly MinuteRange[];
}

export interface DatedSlot extends MinuteRange {
  date: string;
}

/** Fills one user's days with the stops in their order, unless that makes one miss its deadline. */
export function scheduleDays<S extends DatedStop>(
  stops: readonly S[],
  days: readonly PlanDay[],
): Map<S, DatedSlot> {
  const slotsByStop = fillDays(stops, days);
  const lastDate = days.at(-1)?.date ?? '';
  const urgentStops = stops
    .filter(({ deadline }) => deadline <= lastDate)
    .sort((first, second) => Date.parse(first.deadline) - Date.parse(second.deadline));
  const countMissed = (slots: Map<S, DatedSlot>): number =>
    urgentStops.filter((stop) => !slots.has(stop)).length;
  if (countMissed(slotsByStop) === 0) return slotsByStop;

  const slotsByDeadline = fillDays([...new Set([...urgentStops, ...stops])], days);
  return countMissed(slotsByDeadline) < countMissed(slotsByStop) ? slotsByDeadline : slotsByStop;
}

/** The longest time that `slots` leave free on any of the days. */
export function getLongestGapMinutes(
  days: readonly PlanDay[],
  slots: readonly DatedSlot[],
): number {
  const gaps = days.flatMap(({ date, freeRanges }) =>
    subtractRanges(
      freeRanges,
      slots.filter((slot) => slot.date === date),
    ),
  );
  return getLongestMinutes(gaps);
}

function fillDays<S extends DatedStop>(
  stops: readonly S[],
  days: readonly PlanDay[],
): Map<S, DatedSlot> {
  const slotsByStop = new Map<S, DatedSlot>();
  for (const day of days) {
    const { date } = day;
    const allowedStops = stops.filter((stop) => !slotsByStop.has(stop) && stop.isAllowedOn(date));
    for (const [stop, slot] of fillDay(allowedStops, day)) slotsByStop.set(stop, { ...slot, date });
  }
  return slotsByStop;
}

/** Takes no more stops at once than fit, so that a later street's preferred times displace none. */
function fillDay<S extends Stop>(stops: readonly S[], day: PlanDay): Map<S, MinuteRange> {
  const slotsByStop = placeLongStop(takeStops(stops, day.freeRanges), day);
  const waitingStops = stops.filter((stop) => !slotsByStop.has(stop));
  let freeRanges = subtractRanges(day.freeRanges, [...slotsByStop.values()]);
  let queue = dropLongerStops(waitingStops, freeRanges);
  while (queue.length > 0) {
    const batch = takeStops(queue, freeRanges);
    const batchSlots = scheduleStops(batch, freeRanges);
    for (const [stop, slot] of batchSlots) slotsByStop.set(stop, slot);
    freeRanges = subtractRanges(freeRanges, [...batchSlots.values()]);
    queue = dropLongerStops(queue.slice(batch.length), freeRanges);
  }
  return slotsByStop;
}

/** A block that takes more than half a day begins a free day, and goes on after the break. */
function placeLongStop<S extends Stop>(
  stops: readonly S[],
  { workingRanges, freeRanges }: PlanDay,
): Map<S, MinuteRange> {
  const halfDayMinutes = getLongestMinutes(workingRanges);
  const longStop = stops.find(
    ({ minutes, allowedRange }) => minutes > halfDayMinutes && !allowedRange,
  );
  const workingMinutes = sumMinutes(workingRanges);
  if (!longStop || sumMinutes(freeRanges) < workingMinutes) return new Map();
  const start = Math.min(...workingRanges.map((range) => range.start));
  const dayEnd = Math.max(...workingRanges.map((range) => range.end));
  const spareMinutes = Math.max(0, workingMinutes - longStop.minutes);
  return new Map([[longStop, { start, end: dayEnd - spareMinutes }]]);
}

/** The first of `stops`, until they fill `ranges`. */
function takeStops<S extends Stop>(stops: readonly S[], ranges: readonly MinuteRange[]): S[] {
  const takenStops: S[] = [];
  let freeMinutes = sumMinutes(ranges);
  for (const stop of stops) {
    if (freeMinutes <= 0) break;
    takenStops.push(stop);
    freeMinutes -= stop.minutes;
  }
  return takenStops;
}

function dropLongerStops<S extends Stop>(stops: readonly S[], ranges: readonly MinuteRange[]): S[] {
  const longestMinutes = getLongestMinutes(ranges);
  return stops.filter(({ minutes }) => minutes <= longestMinutes);
}

function getLongestMinutes(ranges: readonly MinuteRange[]): number {
  return Math.max(0, ...ranges.map(({ start, end }) => end - start));
}

export function sumMinutes(ranges: readonly MinuteRange[]): number {
  return ranges.reduce((sum, { start, end }) => sum + end - start, 0);
}
