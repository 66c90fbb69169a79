import { findRecipientContact, verifyRecipientContact } from '../documents/addressee';
import type { Recipient } from '../documents/parties';
import type { EntityRecord } from '../entities/registry';
import { AppError } from '../errors/appError';

/** The fees are a charge on the property (SchfHwG § 20(2)), so a tenant or operator owes none. */
export function assertFeeRecipient(
  recipient: Recipient | null,
  contacts: readonly EntityRecord<'contact'>[],
): void {
  const contact =
    recipient && findRecipientContact(contacts, verifyRecipientContact(contacts, recipient));
  if (contact?.role !== 'tenant' && contact?.role !== 'operator') return;
  throw new AppError(
    'feeRecipientNotOwner',
    `recipient ${contact.id} has the role ${contact.role}`,
  );
}
