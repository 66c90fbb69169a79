import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import { buildQuadrantJpeg } from '../../../test/support/testImages';
import { loadLetterhead } from './letterhead';
import { attachPdf, pickLogo } from './pickedFiles';

const JPEG_CONTENT = buildQuadrantJpeg(64, 48).toString('latin1');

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
  await offerFile('logo', '\x89PNG\r\nIEND');
  await pickLogo(fixture.session);
  const { id } = await fixture.issueSignedInvoice();
  expect(String(await fixture.readPdfBytes('invoice', id))).toContain(
    'src="data:image/png;base64,iVBORw0KSUVORA=="',
  );
});

test('refuses a logo that cannot be decoded', async () => {
  renderJpeg.mockRejectedValueOnce(new Error('Decoding failed'));
  await offerFile('logo', '\x89PNG\r\nIEND');
  await expect(pickLogo(fixture.session)).rejects.toMatchObject({ code: 'logoUnreadable' });
  expect(await loadLetterhead(fixture.session)).toMatchObject({ logoDataUri: null });
});

test.each([
  ['PNG', '\x89PNG\r\nIHDR'],
  ['JPEG', JPEG_CONTENT.slice(0, -50)],
])('refuses a truncated %s logo that the decoder accepts', async (_format, content) => {
  await offerFile('logo', content);
  await expect(pickLogo(fixture.session)).rejects.toMatchObject({ code: 'logoUnreadable' });
});

test('accepts a JPEG logo with data after its end', async () => {
  await offerFile('logo', `${JPEG_CONTENT}\xff\xda video`);
  await pickLogo(fixture.session);
  expect((await loadLetterhead(fixture.session)).logoDataUri).toContain('data:image/jpeg');
});
