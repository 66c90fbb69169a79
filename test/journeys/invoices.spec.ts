import {
  expect,
  goOffline,
  queryDevice,
  readPdf,
  readShownPdf,
  test,
  VIEWPORTS,
  waitForSync,
} from './support';
import { getButton, getField } from './support/controls';
import { addItem, hasSignature, openNewInvoice, signAsCustomer } from './support/documentSteps';

test('check 8: 2 × 10.50 and 1 × 3.00 at 19 % total 28.56', async ({ signIn, district }) => {
  await district.write(async (writer) => {
    for (const { id } of district.batch.priceItem!) await writer.deleteRecord('priceItem', id);
  });
  const page = await signIn('employee');
  await openNewInvoice(page);

  await addItem(page, 'Travel', '2', '10,50');
  await addItem(page, 'Gasket', '1', '3.00');

  await expect(page.getByRole('radio', { name: '19%' })).toBeChecked();
  await expect(page.getByRole('group', { name: 'Total: €28.56' })).toBeVisible();
});

test('check 9: Print PDF shows the signed invoice with its signature', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await goOffline(page);
  await openNewInvoice(page);
  await signAsCustomer(page);

  await getButton(page, 'Print PDF').click();

  const pdf = await readShownPdf(page.getByRole('dialog', { name: 'Print dialog' }));
  expect(pdf.text).toContain(`Rechnung ${district.employee.id}-1-00001`);
  expect(hasSignature(pdf)).toBe(true);
});

test('signing an invoice discards its unsaved input', async ({ signIn }) => {
  const page = await signIn('employee');
  const listDrafts = () => queryDevice(page, "select key from localValue where key like 'draft:%'");
  await openNewInvoice(page);
  await page.getByRole('radio', { name: '7%' }).click();
  await expect.poll(listDrafts).toHaveLength(1);

  await signAsCustomer(page);

  await getButton(page, 'Print PDF').waitFor();
  expect(await listDrafts()).toEqual([]);
});

test('a draft survives a reload and prints without a number or signature', async ({ signIn }) => {
  const page = await signIn('employee');
  await openNewInvoice(page);
  await addItem(page, 'Soot door <b>', '1', '19');
  const storedPriceSql = `select key from localValue where json like '%"unitPrice":"19"%'`;
  await expect.poll(() => queryDevice(page, storedPriceSql)).toHaveLength(1);
  await getButton(page, 'Back').click();
  await page.reload();
  await openNewInvoice(page);

  await getButton(page, /^Print PDF/).click();

  const pdf = await readShownPdf(page.getByRole('dialog', { name: 'Print dialog' }));
  expect(pdf.text).toMatch(/Rechnungsentwurf.*Soot door <b>/);
  expect(pdf.text).not.toContain('00001');
  expect(hasSignature(pdf)).toBe(false);
});

test('an invoice that nobody signs is e-mailed with its payment details', async ({
  signIn,
  smtp,
  district,
}) => {
  const address = `absent.${district.id}@example.com`;
  const page = await signIn('employee');
  await openNewInvoice(page);
  await page.getByRole('radio', { name: 'Bank transfer' }).click();

  await getButton(page, /^E-mail.*Issues the invoice/).click();
  await getButton(page, 'Issue invoice').click();
  await getField(page, 'E-mail address').fill(address);
  await getButton(page, 'Send').click();

  const { text } = await readPdf((await smtp.takeMessage(address)).attachments[0].content);
  expect(text).toContain(`Verwendungszweck: ${district.employee.id}-1-00001`);
});

test('correcting a paid invoice cancels it and opens a draft that is paid', async ({
  signIn,
  district,
}) => {
  const [original] = district.batch.invoice!;
  const page = await signIn('master', { viewport: VIEWPORTS.tabletLandscape });
  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByLabel('Search documents', { exact: true }).fill(original.number!);
  await getButton(page, new RegExp(original.number!)).click();

  await getButton(page, 'More').click();
  await getButton(page, 'Correct invoice').click();
  await expect(page.getByRole('radio', { name: 'No' })).toBeChecked();
  await getButton(page, 'Correct invoice').click();

  await expect(page.getByRole('group', { name: `Total: €${original.total}` })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Still to pay: €0.00' })).toBeVisible();
  await waitForSync(page);
  expect(await district.readRows('invoice', { cancelsInvoiceId: original.id })).toMatchObject([
    { total: `-${original.total}` },
  ]);
});

test("the master is asked for the firm's details until they are entered", async ({
  signIn,
  district,
}) => {
  await district.write((writer) =>
    writer.updateRecord('district', district.id, { taxNumber: null, vatId: null }),
  );
  const page = await signIn('master');

  const prompt = getButton(page, /^Enter firm details/);
  await prompt.click();
  await getField(page, 'VAT ID').fill('de 123 456 788');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
  await expect(prompt).toHaveCount(0);
  await waitForSync(page);
  expect(await district.readRows('district')).toMatchObject([{ vatId: 'DE123456788' }]);
});

test('the master changes a price in the price list', async ({ signIn }) => {
  const page = await signIn('master');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Price list/).click();
  await getButton(page, /^Anfahrt/).click();

  await expect(getField(page, 'Unit price, net')).toHaveValue('10.50');
  await getField(page, 'Unit price, net').fill('12');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Anfahrt/)).toContainText('€12.00 net');
});
