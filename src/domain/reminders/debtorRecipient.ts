import { verifyRecipientContact } from '../documents/addressee';
import { buildRecipient, type Recipient } from '../documents/parties';
import type { EntityRecord } from '../entities/registry';

interface AddressRecords {
  property: EntityRecord<'property'>;
  contacts: readonly EntityRecord<'contact'>[];
}

/**
 * The invoice's recipient, who owes it even after a change of owner. If their contact was edited
 * after the invoice was issued, its address is the newer one.
 */
export function buildDebtorRecipient(
  invoice: EntityRecord<'invoice'>,
  { property, contacts }: AddressRecords,
): Recipient | null {
  if (!invoice.recipient) return null;
  const recipient = verifyRecipientContact(contacts, invoice.recipient);
  const contact = contacts.find(({ id }) => id === recipient.contactId);
  if (!contact?.street || contact.updatedAt <= (invoice.createdAt ?? '')) return recipient;
  return { ...recipient, ...buildRecipient(contact, property), name: recipient.name };
}
