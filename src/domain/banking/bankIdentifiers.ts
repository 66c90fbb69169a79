import { friendlyFormatIBAN, isSEPACountry, isValidBIC, isValidIBAN } from 'ibantools';

const CREDITOR_ID_PATTERN = /^([A-Z]{2})(\d{2})[A-Z0-9]{3}([A-Z0-9]{1,28})$/;
const GERMAN_CREDITOR_ID_LENGTH = 18;
const MANDATE_REFERENCE_LENGTH = 35;
// A slash may stand only between two other characters.
const MANDATE_REFERENCE_PATTERN = /^[A-Za-z0-9+?\-:().,']+(\/[A-Za-z0-9+?\-:().,']+)*$/;

/** The electronic form of an IBAN, BIC, creditor id or VAT id as people type or paste it. */
export function normalizeIdentifier(input: string): string {
  return input
    .toUpperCase()
    .replace(/[\s.:-]/g, '')
    .replace(/^IBAN/, '');
}

export function isSepaIban(input: string): boolean {
  const iban = normalizeIdentifier(input);
  return isValidIBAN(iban) && isSEPACountry(iban.slice(0, 2));
}

/** `DE89 3704 0044 0532 0130 00`. */
export function formatIban(input: string): string {
  return friendlyFormatIBAN(normalizeIdentifier(input)) ?? '';
}

/** `DE89 **** **** **** **30 00`. */
export function maskIban(input: string): string {
  const iban = normalizeIdentifier(input);
  const maskedIban = iban.slice(0, 4).padEnd(iban.length - 4, '*') + iban.slice(-4);
  return maskedIban.replace(/.{4}(?!$)/g, '$& ');
}

export function isBic(input: string): boolean {
  return isValidBIC(normalizeIdentifier(input));
}

/** The check digits are ISO 7064 MOD 97-10 over the national id and country, without the business code. */
export function isCreditorId(input: string): boolean {
  const creditorId = normalizeIdentifier(input);
  const [, country, checkDigits, nationalId] = CREDITOR_ID_PATTERN.exec(creditorId) ?? [];
  if (!country) return false;
  if (country === 'DE' && creditorId.length !== GERMAN_CREDITOR_ID_LENGTH) return false;
  const digits = `${nationalId}${country}${checkDigits}`.replace(/[A-Z]/g, (letter) =>
    String(parseInt(letter, 36)),
  );
  return BigInt(digits) % 97n === 1n;
}

export function isMandateReference(reference: string): boolean {
  return reference.length <= MANDATE_REFERENCE_LENGTH && MANDATE_REFERENCE_PATTERN.test(reference);
}

/** `K-1042-20270108-3F9A`. The part of `uuid` separates two mandates of one house and day. */
export function buildMandateReference(customerNo: string, date: string, uuid: string): string {
  const suffix = `${date.replaceAll('-', '')}-${uuid.slice(-4).toUpperCase()}`;
  const prefix = customerNo
    .replace(/[^A-Za-z0-9-]/g, '')
    .slice(0, MANDATE_REFERENCE_LENGTH - suffix.length - 1);
  return `${prefix || 'M'}-${suffix}`;
}
