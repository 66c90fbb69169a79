import { listDocumentEmails, listServerEmails } from '../../database/queries/emails';
import { findCancellation } from '../../database/queries/invoices';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { listPropertyRecords, listRecords } from '../../database/queries/records';
import { listDocuments, listOutdatedCertificates } from '../../database/queries/reports';
import type { Database } from '../../database/schema';
import { findBackfill } from '../../database/sync/backfill';
import type { ReportRequest } from '../../documents/kinds';
import { addDays, toLocalDate } from '../../domain/dates/calendarDate';
import { listLaterVersions } from '../../domain/documents/versions';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import { hasAttachment, isDelivered } from '../../domain/mail/delivery';
import type { DocumentSession } from '../documents/documentTransaction';
import { createReport } from '../documents/storeReport';
import { isMissingSourceError } from '../documents/versionState';
import { isNoticeStillNeeded } from '../notices/listNotices';
import { findStaleReason } from './attachmentChecks';

type Email = EntityRecord<'email'>;

// A dismissal is not synced, so a new device would otherwise report every failure of the past.
const MAX_AGE_DAYS = 30;

/**
 * The user's recent e-mails that did not bring the customer what they should, unless resent or
 * dismissed: those that failed, that were withdrawn unasked, or whose certificate proved too lenient.
 * Empty until the first sync has brought all e-mails, because a later one can settle a failure.
 */
export async function listFailedEmails(
  db: Database,
  userId: string,
  today: string,
): Promise<Email[]> {
  if (await findBackfill(db)) return [];
  const firstDate = addDays(today, -MAX_AGE_DAYS);
  const unsentEmails = [
    ...(await listServerEmails(db, userId, 'failed')),
    ...(await listServerEmails(db, userId, 'queued')).filter(needsReplacement),
    ...(await listServerEmails(db, userId, 'withdrawn')).filter(needsReplacement),
  ].filter(({ createdAt }) => toLocalDate(createdAt) >= firstDate);

  const openFailures: Email[] = [];
  for (const email of [...unsentEmails, ...(await listTooLenientEmails(db, userId, firstDate))]) {
    if (await isDismissed(db, email)) continue;
    const isOpen = email.noticeId
      ? await isNoticeStillNeeded(db, email.noticeId, today)
      : !(await isResent(db, email));
    if (isOpen) openFailures.push(email);
  }
  return openFailures;
}

export function dismissFailedEmail(db: Database, emailId: string): Promise<void> {
  return saveLocalValue(db, getDismissalKey(emailId), true);
}

/** The current version of each attachment. What was cancelled or deleted has none. */
export async function renewAttachments(
  session: DocumentSession,
  { propertyId, attachments }: Email,
): Promise<DocumentReference[]> {
  const { db } = session.store;
  const documents = await listDocuments(db, propertyId);
  const references: DocumentReference[] = [];
  for (const { entity, recordId } of attachments) {
    const version = documents.find(({ id }) => id === recordId);
    if (!(await findStaleReason(db, { entity, recordId }))) {
      references.push({ entity, recordId });
    } else if (version?.reportRequest) {
      try {
        const { id } = await createReport(session, version.reportRequest as ReportRequest);
        references.push({ entity, recordId: id });
      } catch (error) {
        if (!isMissingSourceError(error)) throw error;
      }
    }
  }
  return references;
}

/** A cancelled invoice alone needs none, but the documents that travelled with it do. */
function needsReplacement({ withdrawalReason, attachments }: Email): boolean {
  if (withdrawalReason === 'invoiceCancelled') return attachments.length > 1;
  return withdrawalReason === 'documentOutdated' || withdrawalReason === 'noticeOutdated';
}

/** Each has only its outdated certificates as `attachments`. */
async function listTooLenientEmails(
  db: Database,
  userId: string,
  firstDate: string,
): Promise<Email[]> {
  const certificates = await listOutdatedCertificates(db, firstDate);
  const certificateIds = certificates.map(({ id }) => id);
  const propertyIds = certificates.map(({ propertyId }) => propertyId);
  return (await listPropertyRecords(db, 'email', ...propertyIds))
    .filter((email) => email.userId === userId && isDelivered(email))
    .map((email) => ({
      ...email,
      attachments: email.attachments.filter(({ recordId }) => certificateIds.includes(recordId)),
    }))
    .filter(({ attachments }) => attachments.length > 0);
}

/** Whether later e-mails carry each attachment that is still to be sent, in any later version. */
async function isResent(db: Database, email: Email): Promise<boolean> {
  const recordIds = email.attachments.map(({ recordId }) => recordId);
  const invoices = await listRecords(db, 'invoice', recordIds);
  const propertyIds = [email, ...invoices].flatMap(({ propertyId }) => propertyId ?? []);
  const laterEmails = (await listDocumentEmails(db, propertyIds, recordIds)).filter(
    ({ createdAt, withdrawalReason }) =>
      createdAt > email.createdAt && withdrawalReason !== 'byUser',
  );
  if (email.attachments.length === 0) {
    return laterEmails.some(({ subject }) => subject === email.subject);
  }

  const documents = await listDocuments(db, email.propertyId);
  for (const { entity, recordId } of email.attachments) {
    if (entity === 'invoice' && (await findCancellation(db, recordId))) continue;
    const version = documents.find(({ id }) => id === recordId);
    // A summary is true only of the e-mail that it was made for.
    if (version?.kind === 'invoiceSummary') continue;
    const ids = version ? listLaterVersions(version, documents).map(({ id }) => id) : [recordId];
    if (!laterEmails.some((later) => hasAttachment(later, ids))) return false;
  }
  return true;
}

async function isDismissed(db: Database, { id }: Email): Promise<boolean> {
  return (await findLocalValue<boolean>(db, getDismissalKey(id))) ?? false;
}

function getDismissalKey(emailId: string): string {
  return `dismissedEmail:${emailId}`;
}
