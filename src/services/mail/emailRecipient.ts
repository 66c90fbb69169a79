import { getRecord, listPropertyRecords } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import type { DocumentKind } from '../../documents/documentKind';
import { DOCUMENT_KINDS, isSelfContained } from '../../documents/kinds';
import { findBillingContact } from '../../domain/documents/parties';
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
  const hasReport =
    documents.length === 0 || documents.some(({ entity }) => !isSelfContained(entity));
  const hasNeighbours =
    contacts.length > 1 || isBlockOfFlats(await listPropertyRecords(db, 'unit', propertyId));
  return hasReport && hasNeighbours ? null : addressee;
}

async function selectContact(
  db: Database,
  contacts: EntityRecord<'contact'>[],
  documents: readonly DocumentReference[],
): Promise<EntityRecord<'contact'> | undefined> {
  const decisive = documents.find(({ entity }) => isSelfContained(entity)) ?? documents[0];
  if (!decisive) return findBillingContact(contacts);
  const kind: DocumentKind = DOCUMENT_KINDS[decisive.entity];
  return kind.findAddressee(contacts, await getRecord(db, decisive.entity, decisive.recordId));
}

export async function saveContactEmail(
  { store }: Pick<Session, 'store'>,
  contactId: string,
  email: string,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('contact', contactId, { email }));
}
