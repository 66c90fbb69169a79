import { createSerialQueue } from '../../concurrency/serialQueue';
import {
  deletePendingHtml,
  findPendingHtml,
  listPendingPdfs,
} from '../../database/queries/pendingPdfs';
import { findRecord, getRecord } from '../../database/queries/records';
import { PAGE_MARGINS } from '../../documents/frame/pageStyles';
import { isSelfContained } from '../../documents/kinds';
import type { DocumentReference } from '../../domain/entities/email';
import { AppError } from '../../domain/errors/appError';
import type { Printer } from '../../ports/documents';
import type { DocumentSession } from './documentTransaction';
import { loadLetterhead } from './letterhead';
import { renderRecordHtml } from './letterRecords';

// PDFs are rendered one at a time, so that two callers never render the same one.
const renderSerially = createSerialQueue();

export async function renderPdf(printer: Printer, html: string): Promise<Uint8Array> {
  try {
    return await printer.renderPdf(html, PAGE_MARGINS);
  } catch (error) {
    throw new AppError('pdfFailed', `printer.renderPdf failed: ${String(error)}`);
  }
}

/** Returns the file key of a document's PDF, and renders and stores the PDF first if it has none. */
export async function ensurePdf(
  session: DocumentSession,
  reference: DocumentReference,
): Promise<string> {
  const { pdfUri } = await getRecord(session.store.db, reference.entity, reference.recordId);
  return pdfUri ?? renderSerially(() => storeMissingPdf(session, reference));
}

/** Never rejects: a PDF that fails stays pending, and opening its document shows the error. */
export async function renderPendingPdfs(session: DocumentSession): Promise<void> {
  const references = await listPendingPdfs(session.store.db).catch(() => []);
  // Queued one by one, so that a PDF which the user opens waits for at most one of them.
  for (const reference of references) {
    await renderSerially(async () => {
      // The screen that follows a signature loads first.
      await session.store.waitUntilIdle();
      await storeMissingPdf(session, reference);
    }).catch(() => undefined);
  }
}

async function storeMissingPdf(
  session: DocumentSession,
  reference: DocumentReference,
): Promise<string> {
  const { platform, store, files } = session;
  const { entity, recordId } = reference;
  const record = await getRecord(store.db, entity, recordId);
  const pendingHtml = await findPendingHtml(store.db, reference);
  if (record.pdfUri) {
    if (pendingHtml !== null) await deletePendingHtml(store.db, reference);
    return record.pdfUri;
  }

  const html = pendingHtml || (await rebuildHtml(session, reference));
  const pdfUri = await files.saveFile(await renderPdf(platform.printer, html), 'pdf');
  return store.write(async (writer) => {
    await deletePendingHtml(writer.db, reference);
    const pulledPdfUri = (await findRecord(writer.db, entity, recordId))?.pdfUri;
    if (!pulledPdfUri) await writer.updateRecord(entity, recordId, { pdfUri });
    return pulledPdfUri ?? pdfUri;
  });
}

/** For a record whose HTML was deferred, or whose issuing device never delivered a PDF. */
async function rebuildHtml(
  session: DocumentSession,
  { entity, recordId }: DocumentReference,
): Promise<string> {
  const { db } = session.store;
  if (!isSelfContained(entity)) {
    throw new AppError('pdfNotArrived', `document ${recordId} has no pdfUri`);
  }
  const record = await getRecord(db, entity, recordId);
  if (record.status === 'draft')
    throw new Error(`${entity} ${recordId} is a draft and stores no PDF`);
  return renderRecordHtml(db, await loadLetterhead(session), entity, record);
}
