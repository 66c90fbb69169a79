import { isEmailAddress } from '../../../src/domain/mail/emailAddress';
import { getParsedValue, type ParsedValue } from './parsedValue';

export const EXPONENT_PATTERN = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i;
const FIRST_ADDRESS_PATTERN = /^[^@]*@[^ ,;/]+/;

/** A serial or phone number. It stays text, so it keeps its leading zeros. */
export function parseIdentifier(text: string): ParsedValue<string> {
  const [, firstDigit, decimals = '', exponent] = EXPONENT_PATTERN.exec(text) ?? [];
  if (!exponent) return { value: text.replace(/^(\d+)[.,]0$/, '$1') };
  const hasAllDigits = decimals.length === Number(exponent);
  return hasAllDigits ? { value: firstDigit + decimals } : { remark: 'roundedNumber' };
}

/** Also undoes a spreadsheet's number format: `20.001,00`. Without its digits, customers would merge. */
export function parseCustomerNo(text: string): ParsedValue<string> {
  const plainText = text.replace(/^([1-9]\d{0,2})[., ']?(\d{3})([.,]00)?$/, '$1$2');
  const value = getParsedValue(parseIdentifier(plainText));
  return value ? { value } : { problem: 'convertedBySpreadsheet' };
}

/** Of a list of addresses it takes the first. */
export function parseEmail(text: string): ParsedValue<string> {
  const firstText = FIRST_ADDRESS_PATTERN.exec(text)?.[0] ?? text;
  const value = normalizeEmail(firstText);
  if (!isEmailAddress(value)) return { remark: 'invalidEmail' };
  return /[^ ,;]/.test(text.slice(firstText.length))
    ? { value, remark: 'severalEmails' }
    : { value };
}

function normalizeEmail(text: string): string {
  return (/<(.+)>$/.exec(text)?.[1] ?? text).toLowerCase().replace(/^mailto:/, '');
}
