import { parsePreferredWindow } from '../../domain/calendar/preferredWindow';
import { WEEKDAYS, type Weekday } from '../../domain/calendar/weekdays';
import { addDays } from '../../domain/dates/calendarDate';
import { useFormat } from '../../hooks/useFormat';

const REFERENCE_MONDAY = '2024-01-01';

export function useWeekdayLabel(): (weekday: Weekday) => string {
  const { formatWeekday } = useFormat();
  return (weekday) => formatWeekday(addDays(REFERENCE_MONDAY, WEEKDAYS.indexOf(weekday)));
}

/** Formats a stored preferred window in the user's language. Free text is returned as it is. */
export function usePreferredWindowText(): (text: string | null) => string {
  const getWeekdayLabel = useWeekdayLabel();
  return (text) => {
    const preferred = parsePreferredWindow(text);
    if (!preferred) return text ?? '';
    const { weekdays, timeRange } = preferred;
    const range = timeRange ? `${timeRange.from}–${timeRange.to}` : '';
    return `${weekdays.map(getWeekdayLabel).join(', ')} ${range}`.trim();
  };
}
