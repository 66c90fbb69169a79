import {
  createDocumentFixture,
  SIGNATURE,
  type DocumentFixture,
} from '../../../test/support/documentFixture';
import { issueDraft, issueReplacement } from '../../../test/support/invoiceSteps';
import { listPendingPdfs } from '../../database/queries/pendingPdfs';
import { getRecord } from '../../database/queries/records';
import { updateFirm } from '../firm/firmSettings';
import { recordPayment, voidPayment } from '../payments/payments';
import { resolvePdfUri } from './pdfFiles';
import { ensurePdf, renderPendingPdfs } from './pdfRendering';
import { PDF_RETRY_INTERVAL_MS, startPdfRetries } from './pdfRetries';

let fixture: DocumentFixture;
let renderPdf: jest.SpyInstance;
beforeEach(async () => {
  fixture = await createDocumentFixture();
  renderPdf = jest.spyOn(fixture.session.platform.printer, 'renderPdf');
});

async function issueWithFailingPrinter() {
  renderPdf.mockRejectedValue(new Error('WebView crashed'));
  const invoice = await fixture.issueSignedInvoice();
  await renderPendingPdfs(fixture.session);
  return invoice;
}

async function renameFirmAndStreet() {
  const { session, propertyId } = fixture;
  await updateFirm(session, { firmName: 'Renamed firm' });
  await session.store.write((writer) =>
    writer.updateRecord('property', propertyId, { street: 'Renamed street' }),
  );
}

test('renders a PDF once, however many callers ask for it', async () => {
  const { id } = await fixture.issueSignedInvoice();
  await Promise.all([fixture.readPdfBytes('invoice', id), fixture.readPdfBytes('invoice', id)]);
  await renameFirmAndStreet();
  await fixture.readPdfBytes('invoice', id);
  expect(renderPdf).toHaveBeenCalledTimes(1);
});

test('keeps the signed invoice when the printer fails', async () => {
  const { id } = await issueWithFailingPrinter();
  expect(await getRecord(fixture.session.store.db, 'invoice', id)).toMatchObject({
    status: 'signed',
    pdfUri: null,
  });
});

test('reports the printer failure to whoever opens the document', async () => {
  const { id } = await issueWithFailingPrinter();
  await expect(fixture.readPdfBytes('invoice', id)).rejects.toMatchObject({ code: 'pdfFailed' });
});

test('renders a pending PDF once the printer works again', async () => {
  const { db } = fixture.session.store;
  const { id } = await issueWithFailingPrinter();
  renderPdf.mockRestore();
  await renderPendingPdfs(fixture.session);
  expect((await getRecord(db, 'invoice', id)).pdfUri).toMatch(/\.pdf$/);
  expect(await listPendingPdfs(db)).toEqual([]);
});

test('a PDF that is rendered late shows the data as signed', async () => {
  const { id } = await issueWithFailingPrinter();
  await renameFirmAndStreet();
  renderPdf.mockRestore();
  const page = String(await fixture.readPdfBytes('invoice', id));
  expect(page).toContain(SIGNATURE.svgPath);
  expect(page).not.toContain('Renamed');
});

test("a replacement's PDF that is rendered late shows the payments as they were at its issue", async () => {
  const { session } = fixture;
  const original = await issueDraft(session, await fixture.buildDraft({ paidCash: false }));
  const payment = await recordPayment(session, original.id, {
    amount: original.total,
    date: original.issuedOn!,
    method: 'transfer',
  });
  renderPdf.mockRejectedValue(new Error('WebView crashed'));
  const { id } = await issueReplacement(session, original.id);
  await voidPayment(session, payment.id);
  renderPdf.mockRestore();

  expect(String(await fixture.readPdfBytes('invoice', id))).not.toContain('Bitte überweisen Sie');
});

test('retries a failed PDF while the app stays open', async () => {
  await issueWithFailingPrinter();
  jest.useFakeTimers();
  const stopRetries = startPdfRetries(fixture.session);
  await jest.advanceTimersByTimeAsync(0);
  renderPdf.mockRestore();

  await jest.advanceTimersByTimeAsync(PDF_RETRY_INTERVAL_MS);

  stopRetries();
  jest.useRealTimers();
  expect(await listPendingPdfs(fixture.session.store.db)).toEqual([]);
});

describe('a PDF that is not on the device and cannot be downloaded', () => {
  async function openWithoutFile(entity: 'invoice' | 'formDoc', recordId: string) {
    const { session } = fixture;
    const { fileSystem } = session.platform;
    const fileKey = await ensurePdf(session, { entity, recordId });
    await fileSystem.deleteFile(`files/${fileKey}`);
    const bytes = await fileSystem.readUri(await resolvePdfUri(session, { entity, recordId }));
    return { fileKey, text: Buffer.from(bytes).toString() };
  }

  test('is drawn from its invoice as it was issued, and marked as a copy', async () => {
    const { id, number } = await fixture.issueSignedInvoice();
    await renameFirmAndStreet();
    const { text } = await openWithoutFile('invoice', id);
    expect(text).toContain(`Rechnung ${number} (Kopie)`);
    expect(text).not.toContain('Renamed');
  });

  test('is drawn from its form with the signature', async () => {
    const { id } = await fixture.createSignedForm('privacyReceipt');
    expect((await openWithoutFile('formDoc', id)).text).toContain(SIGNATURE.svgPath);
  });

  test('is not replaced by its copy', async () => {
    const { id } = await fixture.issueSignedInvoice();
    const { fileKey } = await openWithoutFile('invoice', id);
    expect((await getRecord(fixture.session.store.db, 'invoice', id)).pdfUri).toBe(fileKey);
  });
});
