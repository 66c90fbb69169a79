import { loadAddressBook } from '../../database/queries/contacts';
import { getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { findAddressee, findRecipientContact } from '../../domain/documents/addressee';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Session } from '../session/session';

/** Documents that may travel in one e-mail. */
export interface AddressedDocuments {
  /** Null if they name nobody who is on file. */
  addressee: EntityRecord<'contact'> | null;
  documents: DocumentReference[];
}

/** Groups a property's `documents` by the contact whom each names, or else by its flat. */
export async function groupByAddressee(
  db: Database,
  propertyId: string,
  documents: readonly DocumentReference[],
): Promise<AddressedDocuments[]> {
  const addressBook = await loadAddressBook(db, propertyId);
  const groupsByKey = new Map<string | null, AddressedDocuments>();
  for (const { entity, recordId } of documents) {
    const record = await getRecord(db, entity, recordId);
    // An attached PDF or a report of version 1.0 names nobody, and may be about any flat.
    const addressee = record.recipient
      ? findRecipientContact(addressBook.contacts, record.recipient)
      : findAddressee('statutory', addressBook, null);
    const key = addressee?.id ?? ('unitId' in record ? record.unitId : null);
    const group = groupsByKey.get(key) ?? { addressee, documents: [] };
    group.documents.push({ entity, recordId });
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

export async function saveContactEmail(
  { store }: Pick<Session, 'store'>,
  contactId: string,
  email: string,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('contact', contactId, { email }));
}
