import Decimal from 'decimal.js';
import { normalizeIdentifier } from '../../../src/domain/banking/bankIdentifiers';
import type { StatementLine } from '../../../src/domain/banking/statements';
import { LIMITS } from '../../../src/domain/limits';
import { normalizeCellText } from '../../import/table/table';
import { parseAmount } from './parseAmount';

type LineInput = Pick<StatementLine, 'date' | 'amount'> & Partial<StatementLine>;

// Some banks append a transaction's other fields to its text, as `EREF: …` or `EREF+…`.
const TAG_PATTERN =
  /(EREF|MREF|KREF|CRED|DEBT|SVWZ|ABWA|ABWE|OAMT|COAM|ENTG|ORG\.BETR\.|\bIBAN|\bBIC|\bTAN)[:+]/;
const RETURN_PATTERN = /r(ü|ue?)ck(lastschr|belast|gabe)|retoure|return\/refund/i;
const IBAN_PATTERN = /^[A-Z]{2}[A-Z0-9]{2,32}$/;

/** A line's text, split into what the payer typed and the bank's tagged fields. */
export function splitTaggedText(text: string): { purpose: string; tags: Map<string, string> } {
  const [head = '', ...parts] = text.split(TAG_PATTERN);
  const tags = new Map<string, string>();
  for (let index = 0; index < parts.length; index += 2) {
    tags.set(parts[index] ?? '', parts[index + 1]?.trim() ?? '');
  }
  return { purpose: `${head} ${tags.get('SVWZ') ?? ''}`.trim(), tags };
}

/** Completes a line from the tags in its text. `kind` is the bank's name for the transaction. */
export function buildStatementLine(input: LineInput, kind = ''): StatementLine {
  const { date, amount } = input;
  const fullText = normalizeCellText(input.text ?? '');
  const { tags } = splitTaggedText(fullText);
  const iban = normalizeIdentifier(input.iban ?? '');
  const [taggedAmount = ''] = (tags.get('OAMT') ?? tags.get('ORG.BETR.') ?? '').split(' ');
  const originalAmount = input.originalAmount ?? parseAmount(taggedAmount, ',');
  const isReturn =
    amount.startsWith('-') && (input.isReturn || RETURN_PATTERN.test(`${kind} ${fullText}`));
  return {
    date,
    amount,
    name: limitText(input.name),
    iban: IBAN_PATTERN.test(iban) ? iban : '',
    text: limitText(fullText),
    endToEndId: readReference(input.endToEndId || tags.get('EREF')),
    mandateReference: readReference(input.mandateReference || tags.get('MREF')),
    batchReference: readReference(input.batchReference || tags.get('KREF')),
    isReturn,
    originalAmount: isReturn && originalAmount ? Decimal.abs(originalAmount).toFixed(2) : null,
  };
}

function limitText(text = ''): string {
  const limitedText = normalizeCellText(text).slice(0, LIMITS.shortTextLength);
  // PostgreSQL cannot store half of a surrogate pair.
  return limitedText.replace(/\p{Surrogate}/gu, '');
}

/** Banks wrap long texts with spaces, and may change the letter case. */
function readReference(text = ''): string {
  return limitText(text.toUpperCase()).replaceAll(' ', '');
}
