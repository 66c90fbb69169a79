import { getRecord } from '../../database/queries/records';
import { buildPdfFileName } from '../../documents/documentTitle';
import { getDocumentTitle, isSelfContained, type SelfContainedEntity } from '../../documents/kinds';
import type { DocumentReference } from '../../domain/entities/email';
import { hasErrorCode } from '../../domain/errors/appError';
import { MEDIA_TYPES } from '../../domain/files/fileKey';
import type { Platform } from '../../ports/platform';
import type { DocumentSession } from './documentTransaction';
import { loadLetterhead } from './letterhead';
import { renderRecordHtml } from './letterRecords';
import { ensurePdf, renderPdf } from './pdfRendering';
import { assertSigned } from './unsignedDocuments';

/** An invoice or form whose PDF cannot be downloaded is drawn from its record, as a copy. */
export async function resolvePdfUri(
  session: DocumentSession,
  reference: DocumentReference,
): Promise<string> {
  const { entity, recordId } = reference;
  const fileKey = await ensurePdf(session, reference);
  try {
    return await session.files.resolveUri({ entity, recordId, fileKey });
  } catch (error) {
    if (!hasErrorCode(error, 'fileUnavailable') || !isSelfContained(entity)) throw error;
    return renderCopy(session, entity, recordId);
  }
}

async function renderCopy(
  session: DocumentSession,
  entity: SelfContainedEntity,
  recordId: string,
): Promise<string> {
  const { platform, store } = session;
  const record = await getRecord(store.db, entity, recordId);
  const letterhead = await loadLetterhead(session);
  const html = await renderRecordHtml(store.db, letterhead, entity, record, { isCopy: true });
  const fileName = buildPdfFileName(await getDocumentTitle(store.db, { entity, recordId }));
  return platform.fileSystem.writeCacheFile(fileName, await renderPdf(platform.printer, html));
}

/** Copies the PDF to the cache under a readable name, and returns the copy's URI. */
export async function exportPdf(
  session: DocumentSession,
  reference: DocumentReference,
  fileName: string,
): Promise<string> {
  const { fileSystem } = session.platform;
  const bytes = await fileSystem.readUri(await resolvePdfUri(session, reference));
  return fileSystem.writeCacheFile(fileName, bytes);
}

export async function printDocument(
  session: DocumentSession,
  reference: DocumentReference,
): Promise<void> {
  await session.platform.printer.printPdf(await resolvePdfUri(session, reference));
}

export async function shareDocument(
  session: DocumentSession,
  reference: DocumentReference,
): Promise<void> {
  await assertSigned(session.store.db, [reference]);
  const title = await getDocumentTitle(session.store.db, reference);
  const uri = await exportPdf(session, reference, buildPdfFileName(title));
  await session.platform.sharing.shareFile({ uri, mediaType: MEDIA_TYPES.pdf, title });
}

/** Prints a page that is not stored, such as a draft. */
export async function printHtml(
  { printer, fileSystem }: Pick<Platform, 'printer' | 'fileSystem'>,
  title: string,
  html: string,
): Promise<void> {
  const bytes = await renderPdf(printer, html);
  await printer.printPdf(await fileSystem.writeCacheFile(buildPdfFileName(title), bytes));
}
