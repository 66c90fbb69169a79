import type { EmailFailureReason } from '../../src/domain/entities/email';

export interface SmtpError {
  command?: string;
  responseCode?: number;
  response?: string;
}

// RFC 3463: a bad destination address, or a problem of the mailbox.
const RECIPIENT_STATUS_PATTERN = /^\d{3}[ -]5\.(1\.(1|2|3|6|10)|2\.[12])\b/;
// RFC 4954: authentication is missing, invalid or too weak.
const AUTHENTICATION_CODES = [530, 534, 535, 538];
// RFC 3463: a refusal by policy, or a bad sender address.
const SENDER_STATUS_PATTERN = /^\d{3}[ -]5\.(7\.\d+|1\.[78])\b/;
// For a reply whose status code does not say whom it refuses.
const SENDER_TEXT_PATTERN = /\b(sender|relay|authenticat|helo\b|client host)/i;
const ADDRESS_PATTERN = /\S+@\S+/g;

/**
 * Why nodemailer's `error` is final, or null if a retry can succeed. A refused login or sender is
 * the operator's to fix, so it counts as temporary. Postfix reports both only at `RCPT TO`.
 */
export function findPermanentFailure(error: unknown): EmailFailureReason | null {
  const { command, responseCode = 0, response = '' } = error as SmtpError;
  if (responseCode < 500 || (command !== 'RCPT TO' && command !== 'DATA')) return null;
  if (RECIPIENT_STATUS_PATTERN.test(response)) return 'recipientRejected';
  if (AUTHENTICATION_CODES.includes(responseCode)) return null;
  if (SENDER_TEXT_PATTERN.test(response.replace(ADDRESS_PATTERN, ''))) return null;
  // At this stage a refusal by policy concerns the content.
  if (command === 'DATA') return 'messageRejected';
  return SENDER_STATUS_PATTERN.test(response) ? null : 'recipientRejected';
}
