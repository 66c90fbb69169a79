import moment from 'moment';
import { addDays, getYear } from '../../../src/domain/dates/calendarDate';
import { createKeywordLookup } from './keywords';
import { getParsedValue, type ParsedValue } from './parsedValue';

export type DateOrder = 'dayFirst' | 'monthFirst';

interface DateContext {
  /** How to read `03/04/2020`. Undefined if the column does not determine it. */
  order: DateOrder | undefined;
  /** A two-digit year is the latest one that is not after this date's. */
  today: string;
}

type DateParts = Partial<Record<'year' | 'month' | 'day', string>>;

const MIN_YEAR = 1800;
const MAX_YEAR = 2199;
const SPREADSHEET_EPOCH = '1899-12-30';
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const TIME_PATTERN = /(T|,? )\d\d?:\d\d(:\d\d([.,]\d+)?)? ?([AP]M|Uhr|Z|UTC|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY_PATTERN = /^(Mo|Di|Mi|Do|Fr|Sa|So|Tu|We|Th|Su)[a-z]*\.?,? /i;
const EITHER_ORDER_PATTERN = /^(\d\d?)[/-](\d\d?)[/-](\d{4}|\d\d)$/;
const FIXED_ORDER_PATTERNS = [
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4}|\d\d)$/,
  /^(?<year>\d{4})([-/.](?<month>\d\d?)([-/.](?<day>\d\d?))?)?$/,
  /^(?<year>(19|20)\d\d)(?<month>0\d|1[0-2])(?<day>\d\d)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4})$/,
  /^(?<month>\d\d?|\p{L}+)[-/. ]+(?<year>\d{4})$/u,
  /^(?<day>\d\d?)(st|nd|rd|th)?[-/. ]*(?<month>\p{L}+)[-/., ]*(?<year>\d{4}|\d\d)$/u,
  /^(?<month>\p{L}+)\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})$/u,
];
const BEFORE_PATTERN = /^(vor|älter als|before|<) ?/i;
// "ca. 1980", "1980?", "1980er" and "1978-1980"
const ESTIMATE_PATTERN =
  /^(ca\.?|circa|etwa|um|seit|ab|Bj\.?|Baujahr|approx\.?|about|around|since|~) ?| ?\(?\?\)?$|(?<=\d{4})(er( Jahre)?|s| ?(-|–|\/|bis) ?(\d\d){1,2})$/gi;

const germanDateFormat = new Intl.DateTimeFormat('de-DE', { timeZone: 'Europe/Berlin' });

export const findMonthNumber = createKeywordLookup({
  '1': 'Jan, Januar, January',
  '2': 'Feb, Februar, February',
  '3': 'Mär, Mrz, März, March',
  '4': 'Apr, April',
  '5': 'Mai, May',
  '6': 'Jun, Juni, June',
  '7': 'Jul, Juli, July',
  '8': 'Aug, August',
  '9': 'Sep, Sept, September',
  '10': 'Okt, Oct, Oktober, October',
  '11': 'Nov, November',
  '12': 'Dez, Dec, Dezember, December',
});

/** Returns `YYYY-MM-DD`. A year or a month alone stands for its first day. */
export function parseDate(input: string, { order, today }: DateContext): ParsedValue<string> {
  if (SERIAL_DATE_PATTERN.test(input)) {
    return { value: addDays(SPREADSHEET_EPOCH, Number.parseInt(input, 10)) };
  }
  const text = extractDateText(input);
  const [, first, second, year] = EITHER_ORDER_PATTERN.exec(text) ?? [];
  if (!year) {
    const pattern = FIXED_ORDER_PATTERNS.find((candidate) => candidate.test(text));
    return buildDate(pattern?.exec(text)?.groups ?? {}, today);
  }
  const resolvedOrder = inferDateOrder(text) ?? order;
  if (!resolvedOrder && Number(first) !== Number(second)) return { problem: 'ambiguousDate' };
  return resolvedOrder === 'monthFirst'
    ? buildDate({ year, month: first, day: second }, today)
    : buildDate({ year, month: second, day: first }, today);
}

export function parsePastDate(input: string, context: DateContext): ParsedValue<string> {
  const parsed = parseDate(input, context);
  return (getParsedValue(parsed) ?? '') > context.today ? { remark: 'futureDate' } : parsed;
}

/** Also takes an estimate, which a date of work in the register must not be. */
export function parseCommissioningDate(input: string, context: DateContext): ParsedValue<string> {
  const parsed = parsePastDate(input, context);
  if ('problem' in parsed || parsed.remark !== 'invalidDate') return parsed;
  const exactText = input.replace(BEFORE_PATTERN, '').replace(ESTIMATE_PATTERN, '');
  const date = getParsedValue(parsePastDate(exactText, context));
  if (!date) return parsed;
  const value = BEFORE_PATTERN.test(input) ? addDays(date, -1) : date;
  return { value, remark: 'approximateDate' };
}

/** The order that a date such as `25/03/2020` proves. */
export function inferDateOrder(input: string): DateOrder | undefined {
  const [, first, second] = EITHER_ORDER_PATTERN.exec(extractDateText(input)) ?? [];
  if (Number(first) > 12) return 'dayFirst';
  return Number(second) > 12 ? 'monthFirst' : undefined;
}

function extractDateText(input: string): string {
  // Midnight in Germany is the previous day in UTC.
  const instant = UTC_TIMESTAMP_PATTERN.test(input) ? Date.parse(input) : NaN;
  if (!Number.isNaN(instant)) return germanDateFormat.format(instant);
  return input.replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');
}

function buildDate(parts: DateParts, today: string): ParsedValue<string> {
  const { year = '', month = '1', day = '1' } = parts;
  const fullYear = year.length === 2 ? expandYear(Number(year), today) : Number(year);
  const monthNumber = Number(month) || Number(findMonthNumber(month));
  const date = moment.utc([fullYear, monthNumber - 1, Number(day)]);
  return date.isValid() && fullYear >= MIN_YEAR && fullYear <= MAX_YEAR
    ? { value: date.format('YYYY-MM-DD') }
    : { remark: 'invalidDate' };
}

function expandYear(twoDigitYear: number, today: string): number {
  const currentYear = getYear(today);
  return currentYear - ((currentYear - twoDigitYear) % 100);
}
