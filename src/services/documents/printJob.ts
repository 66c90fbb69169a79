import { PDFDocument } from 'pdf-lib';
import { buildPdfFileName } from '../../documents/documentTitle';
import type { DocumentReference } from '../../domain/entities/email';
import type { DocumentSession } from './documentTransaction';
import { resolvePdfUri } from './pdfFiles';

/**
 * Prints the stored PDFs as one job. A blank page follows each with an odd number of pages but the
 * last, or a duplex printer would put the next letter on its back.
 */
export async function printDocuments(
  session: DocumentSession,
  title: string,
  references: readonly DocumentReference[],
): Promise<void> {
  const { fileSystem, printer } = session.platform;
  const job = await PDFDocument.create({ updateMetadata: false });
  for (const reference of references) {
    if (job.getPageCount() % 2 === 1) job.addPage();
    const bytes = await fileSystem.readUri(await resolvePdfUri(session, reference));
    const source = await PDFDocument.load(bytes, { updateMetadata: false });
    for (const page of await job.copyPages(source, source.getPageIndices())) job.addPage(page);
  }
  // Object streams would be deflated in JavaScript, which is slow without a JIT.
  const jobBytes = await job.save({ useObjectStreams: false });
  await printer.printPdf(await fileSystem.writeCacheFile(buildPdfFileName(title), jobBytes));
}
