import type { EntityValues } from '../entities/registry';

/** The response of `GET /mail/status`. */
export interface MailServerStatus {
  smtpConfigured: boolean;
}

type DeliveryStatus = EntityValues<'email'>['status'] | 'handedOver';

/** A mail app does not report whether it sent a message. */
export function getDeliveryStatus(
  email: Pick<EntityValues<'email'>, 'channel' | 'status'>,
): DeliveryStatus {
  return email.channel === 'mailApp' ? 'handedOver' : email.status;
}
