import type { StatementLine } from '../../../src/domain/banking/statements';
import { buildInvoiceNumber } from '../../../src/domain/invoices/invoiceNumber';

/** One way to read the digits after a `U`. */
export interface NumberReading {
  /** It lacks the hyphens if the payer's separators do not show where they belong. */
  number: string;
  /** False if the payer left out leading zeros, so that the text may also be cut short. */
  isSpelledOut: boolean;
  /** The groups of digits that follow, as in `U12-2-00017, 00018 und 19`. */
  followingGroups: string[];
}

const BARE_NUMBER_PATTERN = /(?<![\w-])(?=\d{1,12}-\d{1,12}-\d{5})/g;
const NUMBER_START_PATTERN = /U[\s.:_-]{0,3}(?=\d)/;
// The first letter that is not part of "und" ends a list of numbers.
const LIST_END_PATTERN = /[A-Z]/;
const FULL_SEQUENCE_LENGTH = 5;
const MIN_DIGIT_COUNT = FULL_SEQUENCE_LENGTH + 2;
/** A number's three parts, one of which the bank may have wrapped. */
const GROUP_COUNTS = [1, 2, 3, 4];

/** For each invoice number that a line may name, its readings, the most literal first. */
export function listNumberMentions({
  text,
  endToEndId,
}: Pick<StatementLine, 'text' | 'endToEndId'>): NumberReading[][] {
  return [text, endToEndId]
    .flatMap((part) =>
      part
        .toUpperCase()
        .replace(/\bUND\b/g, ',')
        .replace(BARE_NUMBER_PATTERN, 'U')
        .split(NUMBER_START_PATTERN)
        .slice(1),
    )
    .map((mention) => listReadings(mention.split(LIST_END_PATTERN, 1)[0]?.match(/\d+/g) ?? []));
}

/** Every number that `line` may name, without hyphens. */
export function listCompactNumbers(line: StatementLine): string[] {
  return listNumberMentions(line)
    .flat()
    .map(({ number }) => compactNumber(number));
}

export function compactNumber(number: string): string {
  return number.replaceAll('-', '');
}

/** The number with `sequence` in the series of `number`. */
export function replaceSequence(number: string, sequence: string): string {
  return buildInvoiceNumber(number.replace(/\d+$/, ''), Number(sequence));
}

function listReadings(groups: string[]): NumberReading[] {
  const joinedReadings = GROUP_COUNTS.slice(0, groups.length).flatMap((count) => {
    const digits = groups.slice(0, count).join('');
    if (digits.length < MIN_DIGIT_COUNT) return [];
    return { number: `U${digits}`, isSpelledOut: true, followingGroups: groups.slice(count) };
  });
  const [user, device, sequence, ...followingGroups] = groups;
  if (sequence === undefined) return joinedReadings;
  const isSpelledOut = sequence.length >= FULL_SEQUENCE_LENGTH;
  const number = buildInvoiceNumber(`U${user}-${device}-`, Number(sequence));
  const reading = { number, isSpelledOut, followingGroups };
  return isSpelledOut ? [reading, ...joinedReadings] : [...joinedReadings, reading];
}
