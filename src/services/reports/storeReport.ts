import { savePendingHtml } from '../../database/queries/pendingPdfs';
import { listDocuments, listOutdatedCertificates } from '../../database/queries/reports';
import { getLocale } from '../../documents/frame/locale';
import { renderLetter, type Letter } from '../../documents/frame/page';
import type { FlatProgress } from '../../documents/reports/visitReport';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import {
  writeDocuments,
  type DocumentSession,
  type DocumentTransaction,
} from '../documents/documentTransaction';
import { loadLetterhead } from '../documents/letterhead';
import { renderPendingPdfs } from '../documents/pdfRendering';
import {
  loadCertificate,
  loadDefectNotice,
  loadDetectorReport,
  loadVisitReport,
  type Report,
} from './reportContent';

/** Reports made from records alone. A gas inspection's `certificate` is the gas inspection report. */
export type RecordReportRequest =
  | { type: 'detectorReport'; propertyId: string; unitId?: string }
  | { type: 'certificate'; measurementId: string }
  | { type: 'visitReport'; visitId: string; flats?: readonly FlatProgress[] };

export type ReportRequest =
  RecordReportRequest | { type: 'defectNotice'; propertyId: string; defectIds?: readonly string[] };

type StoredDocument = EntityRecord<'document'>;
type DocumentInput = Pick<
  EntityInput<'document'>,
  'kind' | 'propertyId' | 'reportType' | 'sourceId' | 'verdict' | 'signatureId'
>;

/** Stores `letter` as a document. A signed or unchanged report is stored only once. */
export async function storeLetter(
  transaction: DocumentTransaction,
  letter: Letter,
  input: DocumentInput,
): Promise<StoredDocument> {
  const { writer, user, timestamp } = transaction;
  const { html, contentHash } = await renderHashedLetter(transaction, letter);

  const siblings = await listDocuments(writer.db, input.propertyId ?? null);
  const duplicate = siblings.find((sibling) =>
    sibling.signatureId
      ? sibling.signatureId === input.signatureId && sibling.sourceId === input.sourceId
      : sibling.contentHash === contentHash,
  );
  if (duplicate) return duplicate;

  const record = await writer.createRecord('document', {
    ...input,
    userId: user.id,
    title: letter.title,
    contentHash,
    createdAt: timestamp,
  });
  await savePendingHtml(writer.db, { entity: 'document', recordId: record.id }, html);
  return record;
}

/** Stores a report as part of a larger transaction, whose own writes it sees. */
export async function storeReport(
  transaction: DocumentTransaction,
  request: RecordReportRequest,
): Promise<StoredDocument> {
  return storeLoadedReport(transaction, await loadReport(transaction, request));
}

/** Replaces a stored certificate's content, as after the sweep has stored a signature. */
export async function refreshCertificate(
  session: DocumentSession,
  documentId: string,
  measurementId: string,
): Promise<void> {
  // A rendering of the old content that is still running would overwrite the new one.
  await renderPendingPdfs(session);
  await writeDocuments(session, async (transaction) => {
    const { writer } = transaction;
    const { letter, verdict } = await loadReport(transaction, {
      type: 'certificate',
      measurementId,
    });
    const { html, contentHash } = await renderHashedLetter(transaction, letter);
    await writer.updateRecord('document', documentId, { contentHash, verdict, pdfUri: null });
    await savePendingHtml(writer.db, { entity: 'document', recordId: documentId }, html);
  });
}

/** Replaces the certificates whose measurements have since got a stricter verdict. */
export async function refreshOutdatedCertificates(session: DocumentSession): Promise<void> {
  const certificates = await listOutdatedCertificates(session.store.db, session.user.id);
  for (const { id, measurementId } of certificates) {
    await refreshCertificate(session, id, measurementId);
  }
}

export async function createReport(
  session: DocumentSession,
  request: ReportRequest,
): Promise<StoredDocument> {
  if (request.type !== 'defectNotice') {
    return writeDocuments(session, (transaction) => storeReport(transaction, request));
  }
  const { platform, store, user } = session;
  const { language } = await loadLetterhead(session);
  const context = {
    db: store.db,
    locale: getLocale(language),
    user,
    today: toLocalDate(platform.clock.getNow()),
  };
  const report = await loadDefectNotice(context, session, request.propertyId, request.defectIds);
  return writeDocuments(session, (transaction) => storeLoadedReport(transaction, report));
}

function storeLoadedReport(
  transaction: DocumentTransaction,
  { letter, ...input }: Report,
): Promise<StoredDocument> {
  return storeLetter(transaction, letter, { ...input, kind: 'report' });
}

async function renderHashedLetter(
  { letterhead, cryptography }: DocumentTransaction,
  letter: Letter,
): Promise<{ html: string; contentHash: string }> {
  const html = renderLetter(letterhead, letter);
  return { html, contentHash: await cryptography.computeSha256(new TextEncoder().encode(html)) };
}

function loadReport(
  { writer, letterhead, user, today }: DocumentTransaction,
  request: RecordReportRequest,
): Promise<Report> {
  const context = { db: writer.db, locale: getLocale(letterhead.language), user, today };
  switch (request.type) {
    case 'detectorReport':
      return loadDetectorReport(context, request.propertyId, request.unitId);
    case 'certificate':
      return loadCertificate(context, request.measurementId);
    case 'visitReport':
      return loadVisitReport(context, request.visitId, request.flats);
  }
}
