import { domainToASCII } from 'node:url';
import isAscii from 'validator/lib/isAscii';

/** The account's key for a validated `email`: its domain is in ASCII (IDNA), however it was typed. */
export function toCredentialEmail(email: string): string {
  const [localPart, domain = ''] = email.split('@');
  // Version 1.0 accepted ASCII domains that `domainToASCII` rejects.
  return isAscii(domain) ? email : `${localPart}@${domainToASCII(domain)}`;
}
