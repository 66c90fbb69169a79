import type { EntityValues } from '../entities/registry';

/** The response of `GET /mail/status`. */
export interface MailServerStatus {
  smtpConfigured: boolean;
}

type Email = EntityValues<'email'>;
type Delivery = Pick<Email, 'channel' | 'status' | 'withdrawalReason'>;

export type DeliveryStatus = Email['status'] | 'handedOver' | 'withdrawing';

export function getDeliveryStatus({ channel, status, withdrawalReason }: Delivery): DeliveryStatus {
  // A mail app does not report whether it sent a message.
  if (channel === 'mailApp') return 'handedOver';
  return status === 'queued' && withdrawalReason ? 'withdrawing' : status;
}

/** Whether the e-mail has gone out, or will unless it is withdrawn. */
export function isSentOrQueued(email: Delivery): boolean {
  return isDelivered(email) || getDeliveryStatus(email) === 'queued';
}

export function isDelivered(email: Delivery): boolean {
  return ['sent', 'handedOver'].includes(getDeliveryStatus(email));
}

export function hasAttachment({ attachments }: Email, recordIds: readonly string[]): boolean {
  return attachments.some(({ recordId }) => recordIds.includes(recordId));
}
