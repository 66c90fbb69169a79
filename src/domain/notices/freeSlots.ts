import { isOverlapping, toMinuteOfDay, type TimeSpan } from '../calendar/timeSpan';
import { listWorkingRanges, type WorkSchedule } from '../calendar/workSchedule';
import { groupItems } from '../collections/groupItems';
import { addDays, toLocalDate, toLocalTime, toTimestamp } from '../dates/calendarDate';
import { HOUR_MS, MINUTE_MS } from '../dates/durations';
import type { EntityValues } from '../entities/registry';
import { buildSearchText } from '../text/searchText';

const MOVE_DEADLINE_TIME = '18:00';
const NEARBY_METRES = 500;
const NEARBY_MS = HOUR_MS;
const METRES_PER_DEGREE = 111_200;
const OFFERED_SLOT_COUNT = 6;
const OFFERED_SLOTS_PER_DAY = 2;

type Location = Pick<EntityValues<'property'>, 'street' | 'city' | 'cityDistrict' | 'lat' | 'lon'>;

/** An appointment with the place of its property. */
export type LocatedStop = TimeSpan & Location;

/** The evening before, since the sweep may be offline from the morning on. */
export function getMoveDeadline({ start }: TimeSpan): string {
  return toTimestamp(addDays(toLocalDate(start), -1), MOVE_DEADLINE_TIME);
}

export function isBeforeMoveDeadline(span: TimeSpan, now: Date): boolean {
  return now.toISOString() < getMoveDeadline(span);
}

/**
 * The times to which `stop` can move, given the user's `otherStops`. Each adjoins a stop, so that
 * it leaves no idle gap, and lies within an hour of a stop nearby.
 */
export function listFreeSlots(
  stop: LocatedStop,
  otherStops: readonly LocatedStop[],
  schedule: WorkSchedule,
  now: Date,
): TimeSpan[] {
  const durationMs = Date.parse(stop.end) - Date.parse(stop.start);
  const nearbySpans = otherStops
    .filter((other) => isNearby(stop, other))
    .map(({ start, end }) => ({ start: addMs(start, -NEARBY_MS), end: addMs(end, NEARBY_MS) }));
  const busySpans = [stop, ...otherStops];
  const starts = new Set(otherStops.flatMap(({ start, end }) => [addMs(start, -durationMs), end]));
  return [...starts]
    .sort()
    .map((start) => ({ start, end: addMs(start, durationMs) }))
    .filter(
      (slot) =>
        overlapsAny(slot, nearbySpans) &&
        !overlapsAny(slot, busySpans) &&
        isBeforeMoveDeadline(slot, now) &&
        isInWorkingTime(slot, schedule),
    );
}

/** A few of `slots`, those closest to the present time of `stop`, in their order. */
export function selectOfferedSlots(slots: readonly TimeSpan[], stop: TimeSpan): TimeSpan[] {
  const getDistance = ({ start }: TimeSpan): number =>
    Math.abs(Date.parse(start) - Date.parse(stop.start));
  const closestFirst = [...slots].sort((first, second) => getDistance(first) - getDistance(second));
  const offeredSlots = [...groupItems(closestFirst, ({ start }) => toLocalDate(start)).values()]
    .flatMap((daySlots) => daySlots.slice(0, OFFERED_SLOTS_PER_DAY))
    .slice(0, OFFERED_SLOT_COUNT);
  return slots.filter((slot) => offeredSlots.includes(slot));
}

/** In the same street, or within walking distance. Without coordinates the city district decides. */
function isNearby(first: Location, second: Location): boolean {
  const hasSameName = (name: 'street' | 'cityDistrict'): boolean =>
    Boolean(first[name]) &&
    buildSearchText([first[name], first.city]) === buildSearchText([second[name], second.city]);
  if (hasSameName('street')) return true;
  const distance = findDistanceInMetres(first, second);
  return distance === null ? hasSameName('cityDistrict') : distance <= NEARBY_METRES;
}

function findDistanceInMetres(first: Location, second: Location): number | null {
  if (first.lat === null || first.lon === null || second.lat === null || second.lon === null) {
    return null;
  }
  const eastDegrees = (first.lon - second.lon) * Math.cos((first.lat * Math.PI) / 180);
  return Math.hypot(first.lat - second.lat, eastDegrees) * METRES_PER_DEGREE;
}

function isInWorkingTime({ start, end }: TimeSpan, schedule: WorkSchedule): boolean {
  const startMinute = toMinuteOfDay(toLocalTime(start));
  const endMinute = startMinute + (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
  return listWorkingRanges(schedule, toLocalDate(start)).some(
    (range) => range.start <= startMinute && endMinute <= range.end,
  );
}

function overlapsAny(slot: TimeSpan, spans: readonly TimeSpan[]): boolean {
  return spans.some((span) => isOverlapping(span, slot));
}

function addMs(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}
