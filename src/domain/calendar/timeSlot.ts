import { addDays, toLocalDate, toLocalTime, toTimestamp } from '../dates/calendarDate';
import type { CalendarEntry } from './calendarEntry';
import { formatMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay, type TimeSpan } from './timeSpan';

const FIRST_START_TIME = '08:00';
const DEFAULT_DURATION_MINUTES = 30;
/** A longer slot across midnight is more likely a mistyped end. */
const MAX_OVERNIGHT_MINUTES = 8 * 60;

/** Two local times in the format `HH:mm`. An `endTime` before `startTime` is on the next day. */
export interface TimeSlot {
  startTime: string;
  endTime: string;
}

export interface DatedTimeSlot extends TimeSlot {
  date: string;
}

function buildTimeSlot(startTime: string, durationMinutes = DEFAULT_DURATION_MINUTES): TimeSlot {
  const endMinute = (toMinuteOfDay(startTime) + durationMinutes) % MINUTES_PER_DAY;
  return { startTime, endTime: formatMinuteOfDay(endMinute) };
}

/** Null if the end is neither later on the same day nor in the same night. */
export function getSlotMinutes({ startTime, endTime }: TimeSlot): number | null {
  const sameDayMinutes = toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
  if (sameDayMinutes > 0) return sameDayMinutes;
  const overnightMinutes = sameDayMinutes + MINUTES_PER_DAY;
  return overnightMinutes <= MAX_OVERNIGHT_MINUTES ? overnightMinutes : null;
}

export function toTimeSpan({ date, startTime, endTime }: DatedTimeSlot): TimeSpan {
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  return { start: toTimestamp(date, startTime), end: toTimestamp(endDate, endTime) };
}

export function toDatedTimeSlot({ start, end }: TimeSpan): DatedTimeSlot {
  return { date: toLocalDate(start), startTime: toLocalTime(start), endTime: toLocalTime(end) };
}

/** True within the hour that is skipped when daylight-saving time begins. */
export function isSkippedTime(date: string, time: string): boolean {
  return toLocalTime(toTimestamp(date, time)) !== time;
}

/** The slot after the last of `dayEntries`, which are sorted by start. */
export function proposeTimeSlot(
  dayEntries: readonly Pick<CalendarEntry, 'end' | 'status'>[],
): TimeSlot {
  const lastEntry = dayEntries.findLast(({ status }) => status !== 'cancelled');
  return buildTimeSlot(lastEntry ? toLocalTime(lastEntry.end) : FIRST_START_TIME);
}

/** Keeps the duration. An end before the old start was entered first, so it is kept if it fits. */
export function moveTimeSlot(slot: TimeSlot, startTime: string): TimeSlot {
  const durationMinutes = getSlotMinutes(slot) ?? getSlotMinutes({ ...slot, startTime });
  return buildTimeSlot(startTime, durationMinutes ?? DEFAULT_DURATION_MINUTES);
}
