import { getRecord, listPropertyRecords } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { findBillingContact, findOwningContact } from '../../domain/documents/parties';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import { isBlockOfFlats } from '../../domain/visits/visitHistory';
import type { Session } from '../session/session';

/**
 * The contact to whom `documents` are addressed. Null if an invoice or form names somebody else,
 * because a tenant's mandate must not be proposed for the landlord's address.
 */
export async function findAddressee(
  db: Database,
  propertyId: string,
  documents: readonly DocumentReference[],
): Promise<EntityRecord<'contact'> | null> {
  const contacts = await listPropertyRecords(db, 'contact', propertyId);
  const addressee = await selectContact(db, contacts, documents);
  if (!addressee?.unitId || addressee.isInvoiceRecipient) return addressee ?? null;

  // One resident of a block must not be proposed for a report about the neighbours.
  const hasReport = documents.length === 0 || documents.some(({ entity }) => entity === 'document');
  const hasNeighbours =
    contacts.length > 1 || isBlockOfFlats(await listPropertyRecords(db, 'unit', propertyId));
  return hasReport && hasNeighbours ? null : addressee;
}

async function selectContact(
  db: Database,
  contacts: EntityRecord<'contact'>[],
  documents: readonly DocumentReference[],
): Promise<EntityRecord<'contact'> | undefined> {
  let addressee = findBillingContact(contacts);
  for (const { entity, recordId } of documents) {
    if (entity === 'document') {
      const { reportType } = await getRecord(db, entity, recordId);
      if (reportType === 'defectNotice') addressee = findOwningContact(contacts);
      continue;
    }
    const { recipient } = await getRecord(db, entity, recordId);
    if (recipient) {
      return [addressee, ...contacts].find((contact) => contact?.name === recipient.name);
    }
  }
  return addressee;
}

export async function saveContactEmail(
  { store }: Pick<Session, 'store'>,
  contactId: string,
  email: string,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('contact', contactId, { email }));
}
