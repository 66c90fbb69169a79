import { domainToASCII } from 'node:url';
import { isEmailAddress } from '../../../src/domain/mail/emailAddress';
import type { ParsedValue } from './parsedValue';

export const EXPONENT_PATTERN = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i;

/** A serial or phone number. It stays text, so it keeps its leading zeros. */
export function parseIdentifier(text: string): ParsedValue<string> {
  const [, firstDigit, decimals = '', exponent] = EXPONENT_PATTERN.exec(text) ?? [];
  if (!exponent) return { value: text.replace(/^(\d+)[.,]0$/, '$1') };
  const hasAllDigits = decimals.length === Number(exponent);
  return hasAllDigits ? { value: firstDigit + decimals } : { problem: 'convertedBySpreadsheet' };
}

/** Also undoes a spreadsheet's number format: `20.001,00`. */
export function parseCustomerNo(text: string): ParsedValue<string> {
  return parseIdentifier(text.replace(/^([1-9]\d{0,2})[., ']?(\d{3})([.,]00)?$/, '$1$2'));
}

/** A domain with umlauts is stored in the ASCII form that mail servers take. */
export function parseEmail(text: string): ParsedValue<string> {
  const value = (/<(.+)>$/.exec(text)?.[1] ?? text)
    .toLowerCase()
    .replace(/^mailto:/, '')
    .replace(/(?<=@).*[äöüß].*/, (domain) => domainToASCII(domain));
  return isEmailAddress(value) ? { value } : { problem: 'invalidEmail' };
}
