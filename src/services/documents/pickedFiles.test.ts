import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import { loadLetterhead } from './letterhead';
import { attachPdf, pickLogo } from './pickedFiles';

const renderJpeg = jest.fn();
let fixture: DocumentFixture;
beforeEach(async () => {
  fixture = await createDocumentFixture();
  Object.assign(fixture.session.platform, { imageProcessor: { renderJpeg } });
});

async function offerFile(name: string, content: string, sizeInBytes: number | null = null) {
  const { fileSystem, documentPicker } = fixture.session.platform;
  const uri = await fileSystem.writeCacheFile(name, Buffer.from(content, 'latin1'));
  documentPicker.pickDocument = async () => ({ name, uri, sizeInBytes });
}

test('attaches a PDF under its file name', async () => {
  await offerFile('Bescheid 2026.PDF', '%PDF-1.4 content');
  const attached = await attachPdf(fixture.session, fixture.propertyId);
  expect(attached!.title).toBe('Bescheid 2026');
  expect(String(await fixture.readPdfBytes('document', attached!.id))).toBe('%PDF-1.4 content');
});

test('refuses a file that is a PDF in name only', async () => {
  await offerFile('letter.pdf', '<html>');
  await expect(attachPdf(fixture.session, fixture.propertyId)).rejects.toMatchObject({
    code: 'notAPdf',
  });
});

test('refuses an oversized file by its reported size', async () => {
  await offerFile('scan.pdf', '%PDF-1.4', 10 ** 9);
  await expect(attachPdf(fixture.session, fixture.propertyId)).rejects.toMatchObject({
    code: 'pickedFileTooLarge',
    params: { megabytes: 40 },
  });
});

test('embeds a picked logo in new documents', async () => {
  await offerFile('logo', '\x89PNG\r\n');
  await pickLogo(fixture.session);
  const { id } = await fixture.issueSignedInvoice();
  expect(String(await fixture.readPdfBytes('invoice', id))).toContain(
    'src="data:image/png;base64,iVBORw0K"',
  );
});

test('refuses a logo that cannot be decoded', async () => {
  renderJpeg.mockRejectedValueOnce(new Error('Decoding failed'));
  await offerFile('logo', '\x89PNG\r\n');
  await expect(pickLogo(fixture.session)).rejects.toMatchObject({ code: 'logoUnreadable' });
  expect(await loadLetterhead(fixture.session)).toMatchObject({ logoDataUri: null });
});
