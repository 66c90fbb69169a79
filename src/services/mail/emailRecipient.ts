import { loadAddressBook } from '../../database/queries/contacts';
import { getDistrict } from '../../database/queries/district';
import { getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import {
  findAddressee,
  findRecipientContact,
  type AddressBook,
} from '../../domain/documents/addressee';
import type { Recipient } from '../../domain/documents/parties';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Session } from '../session/session';

/** A contact, or the authority under its district's id. */
export interface MailAddressee extends Pick<EntityRecord<'contact'>, 'id' | 'name' | 'email'> {
  isAuthority?: boolean;
}

/** Documents that may travel in one e-mail. */
export interface AddressedDocuments {
  /** Null if they name nobody who is on file. */
  addressee: MailAddressee | null;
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
    const addressee = await findMailAddressee(db, addressBook, record.recipient);
    const key = addressee?.id ?? ('unitId' in record ? record.unitId : null);
    const group = groupsByKey.get(key) ?? { addressee, documents: [] };
    group.documents.push({ entity, recordId });
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

async function findMailAddressee(
  db: Database,
  addressBook: AddressBook,
  recipient: Recipient | null,
): Promise<MailAddressee | null> {
  // An attached PDF or a report of version 1.0 names nobody, and may be about any flat.
  if (!recipient) return findAddressee('statutory', addressBook, null);
  if (!recipient.isAuthority) return findRecipientContact(addressBook.contacts, recipient);
  const { id, authorityEmail } = await getDistrict(db);
  return { id, name: recipient.name, email: authorityEmail, isAuthority: true };
}

export async function saveContactEmail(
  { store }: Pick<Session, 'store'>,
  contactId: string,
  email: string,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('contact', contactId, { email }));
}
