import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

// The library's own search of a text appends the hours to `0341 123456 8-12 Uhr`, and takes the
// area code after a comma for an extension. So it gets one number at a time.
const HOUR = String.raw`(?:[01]?\d|2[0-4])(?:[.:]\d\d)?`;
const HOURS_PATTERN = new RegExp(
  String.raw`(?<![\d./–-])${HOUR}(?: ?(?:-|–|bis) ?${HOUR})? ?(?:uhr|h)\b|\b\d\d?:\d\d\b`,
  'gi',
);
const DATE_PATTERN = /(?<![\d.])\d\d?\.\d\d?\.(?:\d{4}|\d\d)(?!\.?\d)/g;
const DIGIT_RUN_PATTERN = /(?:\+ ?)?(?:(?:\(\+?[\d ]+\)|\d)[\s./–-]{0,3})*\d/g;
/** A separator, before the trunk prefix of what may be the next number. */
const BOUNDARY_PATTERN = /[\s./–-]+(?=\(?0)/g;
const PREFIXED_NUMBER_PATTERN = /^\(?[+0]/;

/** With its area code, and without the zeros before it. */
const MIN_COMPLETE_DIGITS = 7;
/** Fewer are an extension, a flat or a year. */
const MIN_LOCAL_DIGITS = 5;

/** Each number in `text` as it was typed, without the notes around it. */
export function listPhoneNumbers(text: string | null | undefined): string[] {
  const digitRuns = text
    ?.replace(DATE_PATTERN, ',')
    .replace(HOURS_PATTERN, ',')
    .match(DIGIT_RUN_PATTERN);
  return (digitRuns ?? [])
    .flatMap(splitDigitRun)
    .filter((number) => countDigits(number) >= MIN_LOCAL_DIGITS);
}

/** E.164, which also works on a foreign network. A number without an area code keeps its digits. */
export function toDialString(number: string): string {
  const parsedNumber = PREFIXED_NUMBER_PATTERN.test(number)
    ? parsePhoneNumberFromString(number, 'DE')
    : undefined;
  return parsedNumber?.number ?? number.replace(/[^\d+]/g, '');
}

function splitDigitRun(digitRun: string): string[] {
  for (const { 0: separator, index } of digitRun.matchAll(BOUNDARY_PATTERN)) {
    const head = digitRun.slice(0, index);
    const tail = digitRun.slice(index + separator.length);
    if (countDigits(head) >= MIN_COMPLETE_DIGITS && countDigits(tail) >= MIN_COMPLETE_DIGITS) {
      return [head, ...splitDigitRun(tail)];
    }
  }
  return [digitRun];
}

function countDigits(number: string): number {
  return number.replace(/\D/g, '').replace(/^0+/, '').length;
}
