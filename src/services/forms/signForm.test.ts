import {
  createDocumentFixture,
  FIRM,
  SIGNATURE,
  type DocumentFixture,
} from '../../../test/support/documentFixture';
import { updateFirm } from '../firm/firmSettings';

const TYPED_IBAN = 'de02 1203 0000 0000 2020 51';

let fixture: DocumentFixture;
beforeEach(async () => {
  fixture = await createDocumentFixture();
});

const readPage = async (id: string) => String(await fixture.readPdfBytes('formDoc', id));

test('a mandate keeps the IBAN in its electronic form', async () => {
  const { fields } = await fixture.createSignedForm('sepaMandate', { iban: TYPED_IBAN });
  expect(fields.iban).toBe('DE02120300000000202051');
});

test('a mandate shows every part that a bank requires', async () => {
  const { id, fields } = await fixture.createSignedForm('sepaMandate', { iban: TYPED_IBAN });
  const page = await readPage(id);
  const expectedTexts = [
    FIRM.creditorId,
    fields.mandateReference!,
    'Wiederkehrend',
    `Ich ermächtige ${FIRM.firmName}`,
    'acht Wochen',
    'Erika Müller, Lindenstraße 2',
    'DE02 1203 0000 0000 2020 51',
    SIGNATURE.svgPath,
  ];
  expect(expectedTexts.filter((text) => !page.includes(text))).toEqual([]);
});

test.each(['', 'DE02120300000000202052'])(
  'a mandate with the IBAN %j cannot be signed',
  async (iban) => {
    await expect(fixture.createSignedForm('sepaMandate', { iban })).rejects.toMatchObject({
      code: 'formIncomplete',
    });
  },
);

test("a mandate needs the firm's creditor id", async () => {
  await updateFirm(fixture.session, { creditorId: null });
  await expect(fixture.createSignedForm('sepaMandate', { iban: TYPED_IBAN })).rejects.toMatchObject(
    { code: 'firmDetailsMissing' },
  );
});

test('a data-protection receipt says that it is no consent', async () => {
  const { id } = await fixture.createSignedForm('privacyReceipt');
  expect(await readPage(id)).toContain('Sie ist keine Einwilligung.');
});

test('markup and translation syntax in typed text stay text', async () => {
  const text = '<i>$t(frame.page) {{contact}}</i>';
  await updateFirm(fixture.session, { firmName: text });
  const page = await readPage((await fixture.createSignedForm('workOrder', { work: text })).id);
  expect(page).not.toContain('<i>');
  expect(page).toContain('Ich beauftrage &#60;i&#62;$t(frame.page) {{contact}}&#60;/i&#62;,');
});
