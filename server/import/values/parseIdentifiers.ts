import * as yup from 'yup';
import type { ParsedValue } from './parsedValue';

const emailSchema = yup.string().email();

/** A customer, serial or phone number. It stays text, so it keeps its leading zeros. */
export function parseIdentifier(text: string): ParsedValue<string> {
  const hasLostDigits = /^\d([.,]\d+)?E\+\d+$/i.test(text);
  return hasLostDigits
    ? { problem: 'convertedBySpreadsheet' }
    : { value: text.replace(/^(\d+)[.,]0$/, '$1') };
}

export function parseEmail(text: string): ParsedValue<string> {
  const value = (/<(.+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '').toLowerCase();
  // The schema accepts only ASCII, but a domain may contain umlauts.
  return emailSchema.isValidSync(value.replace(/[äöüß](?=[^@]*$)/g, 'x'))
    ? { value }
    : { problem: 'invalidEmail' };
}
