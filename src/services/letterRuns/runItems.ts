import { findRecord } from '../../database/queries/records';
import { updateRunItem } from '../../database/queries/runItems';
import type { Database } from '../../database/schema';
import type { DocumentReference } from '../../domain/entities/email';
import type { RunItem } from '../../domain/letterRuns/runItem';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { checkDocuments, type CheckedDocument } from '../mail/attachmentChecks';
import { voidReminder } from '../reminders/reminders';

/** A tap waits for at most this many. */
export const ITEMS_PER_TRANSACTION = 10;

export function skipRunItem(db: Database, item: RunItem, errorCode: string): Promise<void> {
  return updateRunItem(db, item, { state: 'skipped', errorCode, requestJson: null, emailId: null });
}

/**
 * The documents to send for `item`. There are none if its letter has been e-mailed by hand, or is
 * no longer true. The item is then settled, and a reminder that nobody has received is voided.
 */
export async function listDocumentsToSend(
  transaction: DocumentTransaction,
  item: RunItem,
): Promise<CheckedDocument[]> {
  const { db } = transaction.writer;
  const documents = await checkDocuments(
    db,
    item.propertyId,
    await omitDeletedDocuments(db, item.documents),
  );
  const letter = documents.find(({ recordId }) => recordId === item.documents[0]?.recordId);
  const [email] = letter?.emails ?? [];
  if (email) {
    await updateRunItem(db, item, { state: 'mailed', emailId: email.id });
    return [];
  }
  if (letter && !letter.staleReason) return documents;
  if (letter?.staleReason === 'reminderObsolete') await dropReminderItem(transaction, item);
  else await skipRunItem(db, item, 'letterObsolete');
  return [];
}

/** Skips the item, and voids the reminder of its letter. */
export async function dropReminderItem(
  transaction: DocumentTransaction,
  item: RunItem,
): Promise<void> {
  const { db } = transaction.writer;
  const letter = await findRecord(db, 'document', item.documents[0]?.recordId);
  if (letter?.sourceId) await voidReminder(transaction, letter.sourceId);
  await skipRunItem(db, item, 'reminderObsolete');
}

async function omitDeletedDocuments(
  db: Database,
  documents: DocumentReference[],
): Promise<DocumentReference[]> {
  const records = await Promise.all(
    documents.map(({ entity, recordId }) => findRecord(db, entity, recordId)),
  );
  return documents.filter((_, index) => records[index] !== null);
}
