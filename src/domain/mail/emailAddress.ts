import isEmail from 'validator/lib/isEmail';
import * as yup from 'yup';

// `isEmail` alone accepts a quoted name with line breaks, a name that needs SMTPUTF8, and
// punctuation or invisible characters in a domain. This allows Latin, Greek and Cyrillic domains.
const CHARACTER_PATTERN = /^[!#-~]+@[a-z\d.\u00c0-\u04ff-]+$/i;

const legacyAddressSchema = yup
  .string()
  .required()
  .email()
  .matches(/@.+\.[^.]{2,}$/);

/** Whether `text` is exactly one address, without a display name or line break. */
export function isEmailAddress(text: string): boolean {
  return CHARACTER_PATTERN.test(text) && isEmail(text);
}

/** Also accepts what version 1.0 could queue, such as `a..b@example.com`, so that it still syncs. */
export function isStorableEmailAddress(text: string): boolean {
  return isEmailAddress(text) || legacyAddressSchema.isValidSync(text);
}

export function isSameEmailAddress(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}
