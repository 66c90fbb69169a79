import { savePendingHtml } from '../../database/queries/pendingPdfs';
import { listDocuments, listOutdatedCertificates } from '../../database/queries/reports';
import type { ReportContext, ReportFields, ReportKind } from '../../documents/documentKind';
import type { Letterhead } from '../../documents/frame/page';
import { renderLetter, type Letter } from '../../documents/frame/page';
import { DOCUMENT_KINDS, type ReportRequest } from '../../documents/kinds';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { readPhotoDataUri } from '../photos/photoFiles';
import {
  writeDocuments,
  type DocumentSession,
  type DocumentTransaction,
} from './documentTransaction';
import { loadLetterhead } from './letterhead';
import { renderPendingPdfs } from './pdfRendering';

type StoredDocument = EntityRecord<'document'>;
type DocumentInput = ReportFields & Pick<EntityInput<'document'>, 'kind'>;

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
  request: ReportRequest,
): Promise<StoredDocument> {
  const { letter, input } = await loadInTransaction(transaction, request);
  return storeLetter(transaction, letter, input);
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
    const { letter, input } = await loadInTransaction(transaction, {
      type: 'measurementCertificate',
      measurementId,
    });
    const { html, contentHash } = await renderHashedLetter(transaction, letter);
    await writer.updateRecord('document', documentId, {
      contentHash,
      verdict: input.verdict,
      pdfUri: null,
    });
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
  const { letter, input } = await loadReport(await loadLetterhead(session), request, {
    db: session.store.db,
    user: session.user,
    today: toLocalDate(session.platform.clock.getNow()),
    readPhotoDataUri: (photo) => readPhotoDataUri(session, photo),
  });
  return writeDocuments(session, (transaction) => storeLetter(transaction, letter, input));
}

async function renderHashedLetter(
  { letterhead, cryptography }: DocumentTransaction,
  letter: Letter,
): Promise<{ html: string; contentHash: string }> {
  const html = renderLetter(letterhead, letter);
  return { html, contentHash: await cryptography.computeSha256(new TextEncoder().encode(html)) };
}

function loadInTransaction(
  { writer, letterhead, user, today }: DocumentTransaction,
  request: ReportRequest,
): ReturnType<typeof loadReport> {
  return loadReport(letterhead, request, {
    db: writer.db,
    user,
    today,
    readPhotoDataUri() {
      throw new Error(`${request.type} reads photos, so it cannot be stored inside a transaction`);
    },
  });
}

async function loadReport(
  letterhead: Letterhead,
  request: ReportRequest,
  context: ReportContext,
): Promise<{ letter: Letter; input: DocumentInput }> {
  const kind: ReportKind = DOCUMENT_KINDS[request.type];
  const content = await kind.loadContent(context, request);
  return {
    letter: kind.renderContent(letterhead, content),
    input: { kind: 'report', reportType: request.type, ...content.fields },
  };
}
