import { buildPdfFileName } from '../../documents/documentTitle';
import type { DocumentReference } from '../../domain/entities/email';
import { AppError } from '../../domain/errors/appError';
import type { DocumentSession } from './documentTransaction';
import { resolvePdfUri } from './pdfFiles';

/** Prints the stored PDFs as one job. */
export async function printDocuments(
  session: DocumentSession,
  title: string,
  references: readonly DocumentReference[],
): Promise<void> {
  const { fileSystem, pdfMerger, printer } = session.platform;
  const pdfs: Uint8Array[] = [];
  for (const reference of references) {
    pdfs.push(await fileSystem.readUri(await resolvePdfUri(session, reference)));
  }
  const job = await pdfMerger.mergePdfs(pdfs).catch((error: unknown) => {
    throw new AppError('pdfFailed', `pdfMerger.mergePdfs failed: ${String(error)}`);
  });
  await printer.printPdf(await fileSystem.writeCacheFile(buildPdfFileName(title), job));
}
