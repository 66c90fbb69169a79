import moment from 'moment';
import { addDays, toLocalDate, toTimestamp } from '../dates/calendarDate';
import type { Period } from '../dates/period';
import { clampNumber } from '../numbers/clampNumber';

/** Two timestamps; `end` is exclusive. */
export interface TimeSpan {
  start: string;
  end: string;
}

/** Minutes since local midnight; `end` is exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

export const MINUTES_PER_DAY = 24 * 60;

/** From local midnight to local midnight, so a day can have 23 or 25 hours. */
export function getDaySpan(firstDate: string, dayCount = 1): TimeSpan {
  return {
    start: toTimestamp(firstDate),
    end: toTimestamp(addDays(firstDate, dayCount)),
  };
}

export function getPeriodSpan({ firstDate, lastDate }: Period): TimeSpan {
  return { start: toTimestamp(firstDate), end: getDaySpan(lastDate).end };
}

export function isSameSpan(first: TimeSpan, second: TimeSpan): boolean {
  return first.start === second.start && first.end === second.end;
}

export function isOverlapping(first: TimeSpan, second: TimeSpan): boolean {
  return first.start < second.end && first.end > second.start;
}

export function hasStarted({ start }: TimeSpan, now: Date): boolean {
  return start <= now.toISOString();
}

/** The dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = getMonday(date);
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

export function getMonday(date: string): string {
  return toLocalDate(moment(date).startOf('isoWeek').toDate());
}

/** Minutes since midnight of a time in the format `HH:mm`. */
export function toMinuteOfDay(time: string): number {
  return moment.duration(time).asMinutes();
}

/** The inverse of `toMinuteOfDay`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Adds to a time in the format `HH:mm`, without leaving the day. */
export function addMinutesToTime(time: string, minutes: number): string {
  return formatMinuteOfDay(clampNumber(toMinuteOfDay(time) + minutes, 0, MINUTES_PER_DAY - 1));
}
