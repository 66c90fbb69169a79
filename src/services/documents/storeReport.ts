import isEqual from 'fast-deep-equal';
import { savePendingHtml } from '../../database/queries/pendingPdfs';
import { getRecord } from '../../database/queries/records';
import { listDocuments } from '../../database/queries/reports';
import type { Database } from '../../database/schema';
import type { ReportContent, ReportContext, ReportKind } from '../../documents/documentKind';
import { getLocale } from '../../documents/frame/locale';
import type { Letterhead } from '../../documents/frame/page';
import { renderLetter, type Letter } from '../../documents/frame/page';
import { DOCUMENT_KINDS, type ReportRequest } from '../../documents/kinds';
import { toLocalDate } from '../../domain/dates/calendarDate';
import {
  findLatestVersion,
  getCreatedAt,
  haveFactsChanged,
  listEarlierVersions,
} from '../../domain/documents/versions';
import type { ReportFacts } from '../../domain/entities/document';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { readPhotoDataUri } from '../photos/photoFiles';
import {
  writeDocuments,
  type DocumentSession,
  type DocumentTransaction,
} from './documentTransaction';
import { isOutdated } from './versionState';

type StoredDocument = EntityRecord<'document'>;

interface LoadedReport {
  request: ReportRequest;
  content: ReportContent;
  facts: ReportFacts;
}

/** Stores a letter that has no versions, such as statistics. An unchanged one is stored once. */
export async function storeLetter(
  transaction: DocumentTransaction,
  letter: Letter,
  input: Pick<EntityInput<'document'>, 'kind' | 'propertyId'>,
): Promise<StoredDocument> {
  const html = renderLetter(transaction.letterhead, letter);
  const contentHash = await hashHtml(transaction, html);
  const siblings = await listDocuments(transaction.writer.db, input.propertyId ?? null);
  const duplicate = siblings.find((sibling) => sibling.contentHash === contentHash);
  return (
    duplicate ?? createDocument(transaction, html, { ...input, title: letter.title, contentHash })
  );
}

/** Returns the current version of a report. It stores one first if none states today's facts. */
export async function createReport(
  session: DocumentSession,
  request: ReportRequest,
): Promise<StoredDocument> {
  const report = await loadWithPhotos(session, request);
  return writeDocuments(session, (transaction) => storeVersion(transaction, report));
}

/** Like `createReport`, as part of a larger transaction, whose own writes it sees. */
export async function storeReport(
  transaction: DocumentTransaction,
  request: ReportRequest,
): Promise<StoredDocument> {
  return storeVersion(transaction, await loadInTransaction(transaction, request));
}

/** Lays a stored report out again, from the records as they are now. */
export async function buildReportLetter(
  transaction: DocumentTransaction,
  documentId: string,
): Promise<Letter> {
  const request = await getReportRequest(transaction.writer.db, documentId);
  return renderReport(transaction.letterhead, await loadInTransaction(transaction, request));
}

async function getReportRequest(db: Database, documentId: string): Promise<ReportRequest> {
  const { reportRequest } = await getRecord(db, 'document', documentId);
  if (!reportRequest) throw new Error(`document ${documentId} has no reportRequest`);
  return reportRequest as ReportRequest;
}

function loadInTransaction(
  { writer, user, today }: DocumentTransaction,
  request: ReportRequest,
): Promise<LoadedReport> {
  return loadReport(request, {
    db: writer.db,
    user,
    today,
    readPhotoDataUri() {
      throw new Error(`${request.type} reads photos, so it cannot be stored inside a transaction`);
    },
  });
}

/** Makes a stored report again, with today's addressee, letterhead and signature. */
export async function renewReport(
  session: DocumentSession,
  documentId: string,
): Promise<StoredDocument> {
  const report = await loadWithPhotos(
    session,
    await getReportRequest(session.store.db, documentId),
  );
  return writeDocuments(session, (transaction) =>
    storeVersion(transaction, report, { isRenewal: true }),
  );
}

async function storeVersion(
  transaction: DocumentTransaction,
  report: LoadedReport,
  { isRenewal = false } = {},
): Promise<StoredDocument> {
  const { writer, letterhead, user, today } = transaction;
  const letter = renderReport(letterhead, report);
  const html = renderLetter(letterhead, letter);
  const contentHash = await hashHtml(transaction, html);
  const rendered = { ...report, letter, html, contentHash };
  const documents = await listDocuments(writer.db, report.content.subject.property.id);
  const latest = findLatestVersion(
    documents.filter(({ reportRequest }) => isEqual(reportRequest, report.request)),
  );
  if (!latest) return createVersion(transaction, rendered, []);

  const replaceLatest = (): Promise<StoredDocument> =>
    createVersion(transaction, rendered, listEarlierVersions(latest, documents));
  if (await isOutdated(writer.db, latest)) return replaceLatest();
  // What has happened since is told in a new letter, and the earlier one stays true.
  if (haveFactsChanged(latest.shownFacts ?? {}, report.facts)) {
    return createVersion(transaction, rendered, []);
  }

  // Merely opening an old or a colleague's report must not replace it.
  const isBeingWritten = latest.userId === user.id && toLocalDate(getCreatedAt(latest)) === today;
  const isReplaceable = (isRenewal || isBeingWritten) && !latest.signatureId;
  return isReplaceable && latest.contentHash !== contentHash ? replaceLatest() : latest;
}

/** `earlierVersions` are those that it replaces, newest first. */
function createVersion(
  transaction: DocumentTransaction,
  report: LoadedReport & { letter: Letter; html: string; contentHash: string },
  earlierVersions: StoredDocument[],
): Promise<StoredDocument> {
  const { request, facts, content, contentHash } = report;
  const corrected = earlierVersions.find(({ shownFacts }) =>
    haveFactsChanged(shownFacts ?? {}, facts),
  );
  const { letterhead } = transaction;
  const letter = corrected ? renderReport(letterhead, report, corrected) : report.letter;
  const html = corrected ? renderLetter(letterhead, letter) : report.html;
  const { property, unit, recipient } = content.subject;
  return createDocument(transaction, html, {
    kind: 'report',
    reportType: request.type,
    ...content.fields,
    ...(corrected && { signatureId: null }),
    title: unit ? `${letter.title} ${unit.label}` : letter.title,
    propertyId: property.id,
    unitId: unit?.id,
    recipient,
    reportRequest: request,
    shownFacts: facts,
    replacesDocumentId: earlierVersions[0]?.id,
    contentHash,
  });
}

function renderReport(
  letterhead: Letterhead,
  { request, content }: LoadedReport,
  corrected?: StoredDocument,
): Letter {
  const kind: ReportKind = DOCUMENT_KINDS[request.type];
  const letter = kind.renderContent(letterhead, content, { isCorrection: Boolean(corrected) });
  if (!corrected) return letter;
  const { t, formatDateTime } = getLocale(letterhead.language);
  const note = t('frame.versionOf', { time: formatDateTime(getCreatedAt(corrected)) });
  return { ...letter, references: [...letter.references, [t('frame.corrects'), note]] };
}

async function createDocument(
  { writer, user, timestamp }: DocumentTransaction,
  html: string,
  input: EntityInput<'document'>,
): Promise<StoredDocument> {
  const record = await writer.createRecord('document', {
    ...input,
    userId: user.id,
    createdAt: timestamp,
  });
  const reference = { entity: 'document', recordId: record.id } as const;
  await savePendingHtml(writer.db, reference, html);
  return record;
}

function hashHtml({ cryptography }: DocumentTransaction, html: string): Promise<string> {
  return cryptography.computeSha256(new TextEncoder().encode(html));
}

function loadWithPhotos(session: DocumentSession, request: ReportRequest): Promise<LoadedReport> {
  return loadReport(request, {
    db: session.store.db,
    user: session.user,
    today: toLocalDate(session.platform.clock.getNow()),
    readPhotoDataUri: (photo) => readPhotoDataUri(session, photo),
  });
}

async function loadReport(request: ReportRequest, context: ReportContext): Promise<LoadedReport> {
  const kind: ReportKind = DOCUMENT_KINDS[request.type];
  // As it is stored and compared: without undefined parameters.
  const storedRequest = JSON.parse(JSON.stringify(request)) as ReportRequest;
  if (kind.extractFacts) {
    const content = await kind.loadContent(context, request);
    return { request: storedRequest, facts: kind.extractFacts(content), content };
  }
  // Read first, so that a change that arrives in between leaves the version outdated.
  const facts = await kind.loadFacts(context.db, request, context.today);
  return { request: storedRequest, facts, content: await kind.loadContent(context, request) };
}
