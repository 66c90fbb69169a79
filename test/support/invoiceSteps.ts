import { listCashDays } from '../../src/database/queries/payments';
import { toTimestamp } from '../../src/domain/dates/calendarDate';
import type { InvoiceDraft } from '../../src/domain/invoices/invoiceDraft';
import {
  writeDocuments,
  type DocumentSession,
  type DocumentTransaction,
} from '../../src/services/documents/documentTransaction';
import { renderPendingPdfs } from '../../src/services/documents/pdfRendering';
import { correctInvoice } from '../../src/services/invoices/cancelInvoice';
import { issueInvoice } from '../../src/services/invoices/issueInvoice';
import { createDocumentFixture } from './documentFixture';

export const buildItems = (unitPrice: string) => [{ text: 'Kaminhaube', qty: '1', unitPrice }];

/** Also waits for the PDFs, so that no write follows. */
export async function writeAndRender<Result>(
  session: DocumentSession,
  work: (transaction: DocumentTransaction) => Promise<Result>,
): Promise<Result> {
  const result = await writeDocuments(session, work);
  await renderPendingPdfs(session);
  return result;
}

export function issueDraft(session: DocumentSession, draft: InvoiceDraft) {
  return writeAndRender(session, (transaction) => issueInvoice(transaction, draft, null));
}

export async function issueReplacement(
  session: DocumentSession,
  invoiceId: string,
  changes: Partial<InvoiceDraft> = {},
) {
  const draft = await writeAndRender(session, (transaction) =>
    correctInvoice(transaction, invoiceId),
  );
  return issueDraft(session, { ...draft, ...changes });
}

/** The cash that the session's user sees, newest first. */
export async function listShownCash({ store, user }: DocumentSession) {
  const days = await listCashDays(store.db, user, { dayCount: 100 });
  return days.flatMap(({ date, takings }) =>
    takings.map(({ userId, total }) => ({ date, userId, total })),
  );
}

export type InvoiceFixture = Awaited<ReturnType<typeof createInvoiceFixture>>;

/** A document fixture whose day is 4 January 2027 until `setToday` changes it. */
export async function createInvoiceFixture() {
  let nowMs = 0;
  const setToday = (date: string) => void (nowMs = Date.parse(toTimestamp(date, '09:00')));
  setToday('2027-01-04');
  const fixture = await createDocumentFixture({
    clock: { getNow: () => new Date((nowMs += 1000)) },
  });
  return {
    ...fixture,
    setToday,
    /** The invoice's HTML, with ordinary spaces. */
    readPage: async (id: string) =>
      String(await fixture.readPdfBytes('invoice', id)).replaceAll('\u00a0', ' '),
  };
}
