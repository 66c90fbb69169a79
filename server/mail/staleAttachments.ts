import { haveFactsChanged } from '../../src/domain/documents/versions';
import type { StaleReason } from '../../src/domain/entities/email';
import { isObsoleteReminderLetter } from '../../src/domain/reminders/reminderRecords';
import type { ServerDatabase } from '../database/database';
import type { StoredRecord } from '../sync/recordQueries';
import { createRecordReader } from '../sync/recordReader';

type Email = StoredRecord<'email'>;

/** Finds what another device did to an attachment, which the sender may not have seen. */
export async function findStaleReason(
  db: ServerDatabase,
  email: Email,
): Promise<StaleReason | null> {
  const readRecords = createRecordReader(db, email.districtId);
  for (const { entity, recordId, isKnownStale } of email.attachments) {
    if (isKnownStale) continue;
    const record = await db
      .selectFrom(entity)
      .select('propertyId')
      .where('id', '=', recordId)
      .where('districtId', '=', email.districtId)
      .executeTakeFirst();
    const propertyId = email.propertyId ?? record?.propertyId;
    if (!propertyId) continue;
    if (entity === 'invoice' && (await isCancelled(db, propertyId, recordId))) {
      return 'invoiceCancelled';
    }
    if (entity !== 'document') continue;
    if (await isObsoleteReminderLetter(readRecords, recordId)) return 'reminderObsolete';
    if (await isOutdated(db, propertyId, recordId)) return 'documentOutdated';
  }
  return null;
}

async function isCancelled(
  db: ServerDatabase,
  propertyId: string,
  invoiceId: string,
): Promise<boolean> {
  const cancellation = await db
    .selectFrom('invoice')
    .select('id')
    .where('propertyId', '=', propertyId)
    .where('cancelsInvoiceId', '=', invoiceId)
    .executeTakeFirst();
  return cancellation !== undefined;
}

/** Whether the document was replaced, or is a certificate whose measurement has changed. */
async function isOutdated(
  db: ServerDatabase,
  propertyId: string,
  documentId: string,
): Promise<boolean> {
  const versions = await db
    .selectFrom('document')
    .select(['id', 'duplicateOfId', 'sourceId', 'shownFacts'])
    .where('propertyId', '=', propertyId)
    .where((builder) => builder('id', '=', documentId).or('replacesDocumentId', '=', documentId))
    .execute();
  if (versions.some(({ id, duplicateOfId }) => id !== documentId || duplicateOfId)) return true;

  const [version] = versions;
  if (!version?.sourceId || !version.shownFacts) return false;
  const measurement = await db
    .selectFrom('measurement')
    .select(['verdict', 'revisions'])
    .where('propertyId', '=', propertyId)
    .where('id', '=', version.sourceId)
    .executeTakeFirst();
  if (!measurement) return false;
  const { verdict, revisions } = measurement;
  return haveFactsChanged(version.shownFacts, { verdict, correctionCount: revisions.length });
}
