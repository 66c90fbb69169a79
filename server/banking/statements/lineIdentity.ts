import type { StatementLine } from '../../../src/domain/banking/statements';
import { groupItems } from '../../../src/domain/collections/groupItems';
import { iterateInSlices } from '../../scheduling/timeSlices';
import { splitTaggedText } from './statementLine';

export type LineFacts = Pick<StatementLine, 'date' | 'amount' | 'iban' | 'text'>;

interface Identity<Line> {
  line: Line;
  movement: string;
  iban: string;
  digits: string;
}

/**
 * What camt and CSV agree on. A CSV has no bank reference, and the formats spell and wrap a text
 * differently, so only the digits of the payer's text count.
 */
export function buildLineKey(line: LineFacts): string {
  return formatKey(buildIdentity(line));
}

/**
 * Finds for each of `lines` the one of `knownLines` that is the same transaction. A known line
 * serves once, so the second of two identical transfers is new.
 */
export async function pairLines<Line extends LineFacts, Known extends LineFacts>(
  lines: readonly Line[],
  knownLines: readonly Known[],
): Promise<Map<Line, Known>> {
  const dates = new Set(lines.map(({ date }) => date));
  const unpaired = new Set(knownLines.filter(({ date }) => dates.has(date)).map(buildIdentity));
  const pairs = new Map<Line, Known>();
  // Equal keys first, so that a line with less detail takes no other line's match.
  for (const getKey of [formatKey, ({ movement }: Identity<unknown>) => movement]) {
    const candidatesByKey = groupItems([...unpaired], getKey);
    for await (const line of iterateInSlices(lines)) {
      if (unpaired.size === 0 || pairs.has(line)) continue;
      const identity = buildIdentity(line);
      const match = candidatesByKey
        .get(getKey(identity))
        ?.find((candidate) => unpaired.has(candidate) && isCompatible(identity, candidate));
      if (!match) continue;
      unpaired.delete(match);
      pairs.set(line, match.line);
    }
  }
  return pairs;
}

function buildIdentity<Line extends LineFacts>(line: Line): Identity<Line> {
  const digits = splitTaggedText(line.text).purpose.replace(/\D/g, '');
  return { line, movement: `${line.date}/${line.amount}`, iban: line.iban, digits };
}

function formatKey({ movement, iban, digits }: Identity<unknown>): string {
  return `${movement}/${iban}/${digits}`;
}

/** One format may leave out the IBAN, cut the text short or add to it. */
function isCompatible(left: Identity<unknown>, right: Identity<unknown>): boolean {
  if (left.iban === right.iban) {
    return left.digits.includes(right.digits) || right.digits.includes(left.digits);
  }
  return (!left.iban || !right.iban) && left.digits !== '' && left.digits === right.digits;
}
