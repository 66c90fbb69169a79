import moment from 'moment';
import 'moment/locale/de';
import { i18n } from './i18n';
import { LOCALES, type Language } from './language';

// Loading a locale also makes it moment's default.
moment.locale('en');

/** A `Date`, a timestamp or `YYYY-MM-DD`. */
type DateInput = Date | string;

export interface Format {
  language: Language;
  locale: string;
  decimalSeparator: string;
  /** 07.01.2027 */
  formatDate(date: DateInput): string;
  /** Do., 7. Jan. */
  formatShortDate(date: DateInput): string;
  /** Donnerstag, 7. Januar */
  formatLongDate(date: DateInput): string;
  /** Do */
  formatWeekday(date: DateInput): string;
  /** Januar 2027 */
  formatMonth(date: DateInput): string;
  formatTime(instant: DateInput): string;
  formatTimeRange(start: DateInput, end: DateInput): string;
  formatDateTime(instant: DateInput): string;
  /** vor 5 Minuten */
  formatRelativeTime(instant: DateInput, now: DateInput): string;
  /** Without `fractionDigits`, as many as `value` has, up to 6. */
  formatNumber(value: number | string, fractionDigits?: number): string;
  formatMoney(amount: number | string): string;
  /** With up to four decimals, as a net price has that follows from a gross one. */
  formatUnitPrice(price: string): string;
  /** 19 % for a `ratio` of 0.19. */
  formatPercent(ratio: number | string): string;
}

const DATE_PATTERNS = {
  de: { date: 'DD.MM.YYYY', short: 'ddd, D. MMM', long: 'dddd, D. MMMM', weekday: 'dd' },
  en: { date: 'DD/MM/YYYY', short: 'ddd D MMM', long: 'dddd, D MMMM', weekday: 'ddd' },
};

// Constructing an Intl.NumberFormat is slow under Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function createFormat(language: Language): Format {
  const locale = LOCALES[language];
  const patterns = DATE_PATTERNS[language];

  function createDateFormatter(pattern: string): (date: DateInput) => string {
    return (date) => moment(date).locale(language).format(pattern);
  }

  function formatNumeric(value: number | string, options: Intl.NumberFormatOptions): string {
    const cacheKey = locale + JSON.stringify(options);
    const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat.format(Number(value));
  }

  // `Date` parses a timestamp several times faster than moment.
  const formatTime = (instant: DateInput): string => moment(new Date(instant)).format('HH:mm');
  return {
    language,
    locale,
    decimalSeparator: language === 'de' ? ',' : '.',
    formatDate: createDateFormatter(patterns.date),
    formatShortDate: createDateFormatter(patterns.short),
    formatLongDate: createDateFormatter(patterns.long),
    formatWeekday: createDateFormatter(patterns.weekday),
    formatMonth: createDateFormatter('MMMM YYYY'),
    formatTime,
    formatTimeRange: (start, end) => `${formatTime(start)}–${formatTime(end)}`,
    formatDateTime: createDateFormatter(`${patterns.date}, HH:mm`),
    formatRelativeTime: (instant, now) =>
      moment(instant).diff(now, 'minutes') === 0
        ? i18n.t('justNow', { lng: language })
        : moment(instant).locale(language).from(now),
    formatNumber: (value, fractionDigits) =>
      formatNumeric(value, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits: fractionDigits ?? 6,
      }),
    formatMoney: (amount) => formatNumeric(amount, { style: 'currency', currency: 'EUR' }),
    formatUnitPrice: (price) =>
      formatNumeric(price, { style: 'currency', currency: 'EUR', maximumFractionDigits: 4 }),
    formatPercent: (ratio) => formatNumeric(ratio, { style: 'percent', maximumFractionDigits: 2 }),
  };
}
