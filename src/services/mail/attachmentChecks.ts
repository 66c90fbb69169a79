import { listDocumentEmails } from '../../database/queries/emails';
import { findCancellation } from '../../database/queries/invoices';
import { createRecordReader } from '../../database/queries/recordReader';
import type { Database } from '../../database/schema';
import { getDocumentTitle } from '../../documents/kinds';
import type { DocumentReference, StaleReason } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import { getDeliveryStatus, hasAttachment, isSentOrQueued } from '../../domain/mail/delivery';
import { isObsoleteReminderLetter } from '../../domain/reminders/reminderRecords';
import { isSameEmailAddress } from '../../domain/mail/emailAddress';
import { findVersionState } from '../documents/versionState';

/** A document that is about to be sent. */
export interface CheckedDocument extends DocumentReference {
  title: string;
  staleReason: StaleReason | null;
  /** Those that carry this very version, and have gone out or will. */
  emails: EntityRecord<'email'>[];
}

type SendWarning = StaleReason | 'alreadyQueued' | 'alreadySent';

export async function findStaleReason(
  db: Database,
  { entity, recordId }: DocumentReference,
): Promise<StaleReason | null> {
  switch (entity) {
    case 'invoice':
      return (await findCancellation(db, recordId)) ? 'invoiceCancelled' : null;
    case 'document':
      if (await isObsoleteReminderLetter(createRecordReader(db), recordId))
        return 'reminderObsolete';
      return (await findVersionState(db, recordId)) === 'current' ? null : 'documentOutdated';
    case 'formDoc':
      return null;
  }
}

export async function checkDocuments(
  db: Database,
  propertyId: string,
  documents: readonly DocumentReference[],
): Promise<CheckedDocument[]> {
  const recordIds = documents.map(({ recordId }) => recordId);
  const emails = (await listDocumentEmails(db, [propertyId], recordIds)).filter(isSentOrQueued);
  const checkedDocuments: CheckedDocument[] = [];
  for (const { entity, recordId } of documents) {
    checkedDocuments.push({
      entity,
      recordId,
      title: await getDocumentTitle(db, { entity, recordId }),
      staleReason: await findStaleReason(db, { entity, recordId }),
      emails: emails.filter((email) => hasAttachment(email, [recordId])),
    });
  }
  return checkedDocuments;
}

/** Why the user must confirm that the document goes to `toAddress`; null if they need not. */
export function findSendWarning(
  { staleReason, emails }: CheckedDocument,
  toAddress: string,
): SendWarning | null {
  if (staleReason) return staleReason;
  const statuses = emails
    .filter((email) => isSameEmailAddress(email.toAddress, toAddress))
    .map(getDeliveryStatus);
  if (statuses.length === 0) return null;
  return statuses.includes('queued') ? 'alreadyQueued' : 'alreadySent';
}
