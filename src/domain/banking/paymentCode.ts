import Decimal from 'decimal.js';
import { transliterateText } from '../text/transliterate';
import { normalizeIdentifier } from './bankIdentifiers';

interface CreditTransfer {
  name: string;
  iban: string;
  /** May be empty. */
  bic: string;
  amount: string;
  reference: string;
}

const AMOUNT_RANGE = { min: '0.01', max: '999999999.99' };
const NAME_LENGTH = 70;
const REFERENCE_LENGTH = 140;

// A line break in a value would shift the elements that follow it, and some banking apps refuse
// a code with umlauts.
function toElement(text: string, maxLength: number): string {
  return [...transliterateText(text).replace(/\s+/g, ' ').trim()].slice(0, maxLength).join('');
}

/**
 * The text of a QR code for a SEPA credit transfer (EPC069-12, version 002, UTF-8), or null if
 * the format cannot carry the transfer.
 */
export function buildPaymentCode(transfer: CreditTransfer): string | null {
  const amount = new Decimal(transfer.amount);
  if (!transfer.iban || amount.lt(AMOUNT_RANGE.min) || amount.gt(AMOUNT_RANGE.max)) return null;
  const purposeCode = '';
  const structuredReference = '';
  return [
    'BCD',
    '002',
    '1',
    'SCT',
    normalizeIdentifier(transfer.bic),
    toElement(transfer.name, NAME_LENGTH),
    normalizeIdentifier(transfer.iban),
    `EUR${amount.toFixed(2)}`,
    purposeCode,
    structuredReference,
    toElement(transfer.reference, REFERENCE_LENGTH),
  ].join('\n');
}
