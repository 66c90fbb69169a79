import { PDFDocument } from 'pdf-lib';

/**
 * A blank page follows each PDF with an odd number of pages but the last, or a duplex printer would
 * put the next letter on its back.
 */
export async function mergePdfs(
  pdfCount: number,
  readPdf: (index: number) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const job = await PDFDocument.create({ updateMetadata: false });
  for (let index = 0; index < pdfCount; index++) {
    if (job.getPageCount() % 2 === 1) job.addPage();
    const source = await PDFDocument.load(await readPdf(index), { updateMetadata: false });
    for (const page of await job.copyPages(source, source.getPageIndices())) job.addPage(page);
  }
  return job.save();
}
