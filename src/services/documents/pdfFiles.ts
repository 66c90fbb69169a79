import { buildPdfFileName } from '../../documents/documentTitle';
import { getDocumentTitle } from '../../documents/kinds';
import type { DocumentReference } from '../../domain/entities/email';
import { MEDIA_TYPES } from '../../domain/files/fileKey';
import type { Platform } from '../../ports/platform';
import type { DocumentSession } from './documentTransaction';
import { ensurePdf, renderPdf } from './pdfRendering';
import { assertSigned } from './unsignedDocuments';

/** A URI for the viewer and the print dialog. */
export async function resolvePdfUri(
  session: DocumentSession,
  reference: DocumentReference,
): Promise<string> {
  return session.files.resolveUri({ ...reference, fileKey: await ensurePdf(session, reference) });
}

/** Copies the PDF to the cache under a readable name, and returns the copy's URI. */
export async function exportPdf(
  session: DocumentSession,
  reference: DocumentReference,
  fileName: string,
): Promise<string> {
  const bytes = await session.files.readFile({
    ...reference,
    fileKey: await ensurePdf(session, reference),
  });
  return session.platform.fileSystem.writeCacheFile(fileName, bytes);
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
