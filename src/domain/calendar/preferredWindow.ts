import { toDatedTimeSlot } from './timeSlot';
import type { TimeSpan } from './timeSpan';
import { getWeekday, WEEKDAYS, type Weekday } from './weekdays';

/** When a customer prefers to be visited, in local time. */
export interface PreferredWindow {
  /** Empty for any day. */
  weekdays: Weekday[];
  /** Times as `HH:mm`; null for any time. */
  timeRange: { from: string; to: string } | null;
}

const TIME_RANGE_PATTERN =
  /\b([01]?\d|2[0-3])(?:[:.]([0-5]\d))?\s*[-–]\s*([01]?\d|2[0-3])(?:[:.]([0-5]\d))?(?:\s*uhr)?\s*$/i;

/** Reads `Mon,Tue 08:00-12:00` or either half of it. Returns null for free text. */
export function parsePreferredWindow(text: string | null): PreferredWindow | null {
  if (!text?.trim()) return null;
  const rangeMatch = TIME_RANGE_PATTERN.exec(text);
  const dayNames = text
    .slice(0, rangeMatch?.index)
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  const weekdays = WEEKDAYS.filter((weekday) => dayNames.includes(weekday.toLowerCase()));
  if (weekdays.length !== dayNames.length) return null;
  if (!rangeMatch) return { weekdays, timeRange: null };

  const from = toTime(rangeMatch[1], rangeMatch[2]);
  const to = toTime(rangeMatch[3], rangeMatch[4]);
  return from < to ? { weekdays, timeRange: { from, to } } : null;
}

/** Returns null for a window without any restriction. */
export function serializePreferredWindow({ weekdays, timeRange }: PreferredWindow): string | null {
  const days = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).join(',');
  const range = timeRange ? `${timeRange.from}-${timeRange.to}` : '';
  return `${days} ${range}`.trim() || null;
}

export function includesWeekday({ weekdays }: PreferredWindow, date: string): boolean {
  return weekdays.length === 0 || weekdays.includes(getWeekday(date));
}

export function isWithinPreferredWindow(preferred: PreferredWindow, span: TimeSpan): boolean {
  const { timeRange } = preferred;
  const { date, startTime, endTime } = toDatedTimeSlot(span);
  const isWithinTimeRange =
    !timeRange || (timeRange.from <= startTime && startTime < endTime && endTime <= timeRange.to);
  return isWithinTimeRange && includesWeekday(preferred, date);
}

function toTime(hours = '0', minutes = '00'): string {
  return `${hours.padStart(2, '0')}:${minutes}`;
}
