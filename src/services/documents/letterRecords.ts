import { listContacts } from '../../database/queries/contacts';
import { savePendingHtml } from '../../database/queries/pendingPdfs';
import { findRecord, getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import type { RecordWriter } from '../../database/store';
import type { SelfContainedKind } from '../../documents/documentKind';
import type { HeadedLetter } from '../../documents/frame/letterBatch';
import { renderLetter, type Letterhead } from '../../documents/frame/page';
import { DOCUMENT_KINDS, type SelfContainedEntity } from '../../documents/kinds';
import { formatAddress } from '../../domain/addresses/addressFormat';
import { findRecipientContact, verifyRecipientContact } from '../../domain/documents/addressee';
import { buildGreeting } from '../../domain/documents/greeting';
import type { LetterValues } from '../../domain/documents/letterFields';
import type { Recipient } from '../../domain/documents/parties';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import type { DocumentTransaction } from './documentTransaction';

/** The current firm, recipient and property, as an invoice or form keeps them. */
export async function captureLetterValues(
  db: Database,
  { letterhead, today }: Pick<DocumentTransaction, 'letterhead' | 'today'>,
  { propertyId, recipient }: { propertyId: string; recipient: Recipient | null },
): Promise<LetterValues> {
  const contacts = await listContacts(db, propertyId);
  const property = await getRecord(db, 'property', propertyId);
  return {
    language: letterhead.language,
    issuer: letterhead.issuer,
    recipient: recipient && {
      ...verifyRecipientContact(contacts, recipient),
      greeting: buildGreeting(recipient.name, findRecipientContact(contacts, recipient)),
    },
    propertyAddress: formatAddress(property),
    customerNo: property.customerNo,
    issuedOn: today,
  };
}

/** An invoice or form with the issuer and language that it keeps. */
export async function buildRecordLetter(
  db: Database,
  currentLetterhead: Letterhead,
  entity: SelfContainedEntity,
  record: EntityValues<SelfContainedEntity>,
): Promise<HeadedLetter> {
  const { issuer, language } = record;
  const letterhead = issuer ? { ...currentLetterhead, issuer, language } : currentLetterhead;
  const kind: SelfContainedKind = DOCUMENT_KINDS[entity];
  return { letterhead, letter: kind.renderContent(letterhead, await kind.loadContent(db, record)) };
}

export async function renderRecordHtml(
  db: Database,
  currentLetterhead: Letterhead,
  entity: SelfContainedEntity,
  record: EntityValues<SelfContainedEntity>,
  { isCopy = false } = {},
): Promise<string> {
  const { letterhead, letter } = await buildRecordLetter(db, currentLetterhead, entity, record);
  return renderLetter(letterhead, { ...letter, isCopy });
}

/** Keeps the HTML of a newly issued record, from which its PDF is rendered after the commit. */
export async function saveRecordHtml(
  { writer: { db }, letterhead }: DocumentTransaction,
  entity: SelfContainedEntity,
  record: { id: string } & EntityValues<SelfContainedEntity>,
): Promise<void> {
  const html = await renderRecordHtml(db, letterhead, entity, record);
  await savePendingHtml(db, { entity, recordId: record.id }, html);
}

/** Creates a new record if the draft was never stored, or was deleted on another device. */
export async function saveDraftRecord<Name extends SelfContainedEntity>(
  { writer, user, timestamp }: DocumentTransaction,
  entity: Name,
  draftId: string | undefined,
  input: EntityInput<Name> & Partial<EntityValues<Name>>,
): Promise<EntityRecord<Name>> {
  const storedDraft = await findRecord(writer.db, entity, draftId);
  return storedDraft
    ? writer.updateRecord(entity, storedDraft.id, input)
    : writer.createRecord(entity, { ...input, userId: user.id, createdAt: timestamp });
}

/** Another device may have issued or deleted the draft meanwhile. */
export async function deleteDraftIfStored(
  writer: RecordWriter,
  entity: SelfContainedEntity,
  draftId: string | undefined,
): Promise<void> {
  const draft = await findRecord(writer.db, entity, draftId);
  if (draft) await writer.deleteRecord(entity, draft.id);
}
