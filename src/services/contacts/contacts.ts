import { getRecord, listPropertyRecords } from '../../database/queries/records';
import type { RecordWriter } from '../../database/store';
import { buildDisplayName, getNameParts } from '../../domain/addresses/contactName';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import type { Session } from '../session/session';

type Dependencies = Pick<Session, 'store'>;

export function createContact(
  { store }: Dependencies,
  input: Omit<EntityInput<'contact'>, 'name'>,
): Promise<EntityRecord<'contact'>> {
  return store.write(async (writer) => {
    const contact = await writer.createRecord('contact', {
      ...input,
      name: buildDisplayName(input),
    });
    if (contact.isInvoiceRecipient) await unsetOtherRecipients(writer, contact);
    return contact;
  });
}

/** Rebuilds the display name only if one of its parts changes. */
export function updateContact(
  { store }: Dependencies,
  contactId: string,
  changes: Partial<Omit<EntityValues<'contact'>, 'name'>>,
): Promise<EntityRecord<'contact'>> {
  return store.write(async (writer) => {
    const nameParts = getNameParts(await getRecord(writer.db, 'contact', contactId));
    const isRenamed = Object.keys(nameParts).some((part) => part in changes);
    const changesWithParts = { ...nameParts, ...changes };
    const contact = await writer.updateRecord(
      'contact',
      contactId,
      isRenamed ? { ...changesWithParts, name: buildDisplayName(changesWithParts) } : changes,
    );
    if (changes.isInvoiceRecipient) await unsetOtherRecipients(writer, contact);
    return contact;
  });
}

async function unsetOtherRecipients(
  writer: RecordWriter,
  recipient: EntityRecord<'contact'>,
): Promise<void> {
  for (const contact of await listPropertyRecords(writer.db, 'contact', recipient.propertyId)) {
    if (contact.isInvoiceRecipient && contact.id !== recipient.id) {
      await writer.updateRecord('contact', contact.id, { isInvoiceRecipient: false });
    }
  }
}
