import {
  createDocumentFixture,
  SIGNATURE,
  type DocumentFixture,
} from '../../../test/support/documentFixture';
import { deletePendingHtml, listPendingPdfs } from '../../database/queries/pendingPdfs';
import { getRecord } from '../../database/queries/records';
import { updateFirm } from '../firm/firmSettings';
import { renderPendingPdfs } from './pdfRendering';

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

test.each([
  ['the pending HTML', false],
  ['the record alone', true],
])('a PDF rendered late from %s shows the data as signed', async (_source, isHtmlLost) => {
  const { id } = await issueWithFailingPrinter();
  if (isHtmlLost)
    await deletePendingHtml(fixture.session.store.db, { entity: 'invoice', recordId: id });
  await renameFirmAndStreet();
  renderPdf.mockRestore();
  const page = String(await fixture.readPdfBytes('invoice', id));
  expect(page).toContain(SIGNATURE.svgPath);
  expect(page).not.toContain('Renamed');
});
