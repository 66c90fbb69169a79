import { addToDate } from './calendarDate';

/** Two dates, both inclusive. */
export interface Period {
  firstDate: string;
  lastDate: string;
}

export const PERIOD_PRESETS = ['twelveMonths', 'thisYear', 'lastYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** `twelveMonths` is the current month and the eleven before it. */
export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  const monthStart = `${today.slice(0, 'YYYY-MM'.length)}-01`;
  const yearStart = `${today.slice(0, 'YYYY'.length)}-01-01`;
  switch (preset) {
    case 'twelveMonths':
      return { firstDate: addToDate(monthStart, -11, 'months'), lastDate: today };
    case 'thisYear':
      return { firstDate: yearStart, lastDate: today };
    case 'lastYear':
      return {
        firstDate: addToDate(yearStart, -1, 'years'),
        lastDate: addToDate(yearStart, -1, 'days'),
      };
  }
}

export function formatPeriod(period: Period, formatDate: (date: string) => string): string {
  return `${formatDate(period.firstDate)} – ${formatDate(period.lastDate)}`;
}
