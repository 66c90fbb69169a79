import { findRecord, listPropertyRecords } from '../../database/queries/records';
import { listDocuments } from '../../database/queries/reports';
import type { Database } from '../../database/schema';
import type { ReportKind } from '../../documents/documentKind';
import { DOCUMENT_KINDS } from '../../documents/kinds';
import { toLocalDate } from '../../domain/dates/calendarDate';
import {
  findLatestVersion,
  findSuccessor,
  haveFactsChanged,
  listEarlierVersions,
  listLaterVersions,
  type VersionState,
} from '../../domain/documents/versions';
import type { EntityRecord } from '../../domain/entities/registry';
import { hasErrorCode } from '../../domain/errors/appError';
import { hasAttachment, isDelivered, isSentOrQueued } from '../../domain/mail/delivery';

/** Null without a `documentId`, or if the document is not on this device. */
export async function findVersionState(
  db: Database,
  documentId: string | null,
): Promise<VersionState | null> {
  const version = await findRecord(db, 'document', documentId);
  if (!version) return null;
  if (findSuccessor(version, await listDocuments(db, version.propertyId))) return 'replaced';
  return (await isOutdated(db, version)) ? 'outdated' : 'current';
}

/** The latest version of the report about the measurement or visit `sourceId`. */
export async function findSourceReport(
  db: Database,
  propertyId: string,
  sourceId: string,
): Promise<EntityRecord<'document'> | null> {
  const documents = await listDocuments(db, propertyId);
  return findLatestVersion(documents.filter((version) => version.sourceId === sourceId)) ?? null;
}

/** Whether the records that a report describes were corrected or deleted after it was made. */
export async function isOutdated(
  db: Database,
  { reportRequest, shownFacts, createdAt }: EntityRecord<'document'>,
): Promise<boolean> {
  if (!reportRequest || !shownFacts || !createdAt) return false;
  // A newer app may have made a kind of report that this one does not know.
  const kind: ReportKind | undefined = DOCUMENT_KINDS[reportRequest.type];
  if (!kind) return false;
  try {
    const facts = await kind.loadFacts(db, reportRequest, toLocalDate(createdAt));
    return haveFactsChanged(shownFacts, facts);
  } catch (error) {
    if (isMissingSourceError(error)) return true;
    throw error;
  }
}

export function isMissingSourceError(error: unknown): boolean {
  return hasErrorCode(error, 'recordNotFound') || hasErrorCode(error, 'reportEmpty');
}

export interface VersionDetails {
  state: VersionState;
  latestId: string;
  previousId: string | undefined;
  /** Where an earlier version went, as long as this one is neither sent nor queued. */
  uninformedAddress: string | undefined;
}

/** Null if the document is not on this device. */
export async function findVersionDetails(
  db: Database,
  documentId: string,
): Promise<VersionDetails | null> {
  const version = await findRecord(db, 'document', documentId);
  const state = await findVersionState(db, documentId);
  if (!version?.propertyId || !state) return null;

  const documents = await listDocuments(db, version.propertyId);
  const emails = await listPropertyRecords(db, 'email', version.propertyId);
  const [, ...earlierIds] = listEarlierVersions(version, documents).map(({ id }) => id);
  const isSent = emails.some(
    (email) => isSentOrQueued(email) && hasAttachment(email, [documentId]),
  );
  const earlierEmail = emails.find(
    (email) => isDelivered(email) && hasAttachment(email, earlierIds),
  );
  return {
    state,
    latestId: listLaterVersions(version, documents).at(-1)?.id ?? documentId,
    previousId: earlierIds[0],
    uninformedAddress: isSent ? undefined : earlierEmail?.toAddress,
  };
}
