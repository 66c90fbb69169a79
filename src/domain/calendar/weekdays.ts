export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** `date` is `YYYY-MM-DD`. */
export function getWeekday(date: string): Weekday {
  // `getUTCDay` gives 0 for Sunday.
  return WEEKDAYS[new Date(date).getUTCDay() - 1] ?? 'Sun';
}

export function isWeekend(date: string): boolean {
  return ['Sat', 'Sun'].includes(getWeekday(date));
}
