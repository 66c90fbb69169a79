import { toLocalTime } from '../dates/calendarDate';
import type { CalendarEntry } from './calendarEntry';
import { addMinutesToTime, toMinuteOfDay } from './timeSpan';

const FIRST_START_TIME = '08:00';
const DEFAULT_DURATION_MINUTES = 30;

/** Two local times in the format `HH:mm`. */
export interface TimeSlot {
  startTime: string;
  endTime: string;
}

function buildTimeSlot(startTime: string, durationMinutes = DEFAULT_DURATION_MINUTES): TimeSlot {
  return { startTime, endTime: addMinutesToTime(startTime, durationMinutes) };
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
  const durationMinutes = toMinuteOfDay(slot.endTime) - toMinuteOfDay(slot.startTime);
  if (durationMinutes > 0) return buildTimeSlot(startTime, durationMinutes);
  return slot.endTime > startTime ? { startTime, endTime: slot.endTime } : buildTimeSlot(startTime);
}
