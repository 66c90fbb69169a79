import { createTextPdf } from '../../dev/demo/textPdf';
import {
  downloadFile,
  expect,
  goOffline,
  goOnline,
  readPdf,
  readShownPdf,
  test,
  waitForSync,
} from './support';
import { getButton, getField, getVisibleText } from './support/controls';
import { hasSignature, openHouseFile, signAsCustomer } from './support/documentSteps';
import { GAS_CUSTOMER, openMeasurementTab } from './support/measurementSteps';

test('check 10: a mandate signed on the turned pad is queued offline and then mailed', async ({
  signIn,
  smtp,
  district,
}) => {
  const address = `mandate.${district.id}@example.com`;
  await district.write((writer) =>
    writer.updateRecords(
      'contact',
      district.batch.contact!.map(({ id }) => ({ id, email: null })),
    ),
  );
  const page = await signIn('employee');
  await goOffline(page);
  await openHouseFile(page);
  await getButton(page, 'New form').click();
  await getButton(page, 'Direct-debit mandate').click();
  await getField(page, 'IBAN').fill('de02 1203 0000 0000 2020 51');
  await getButton(page, 'Read and sign').click();
  await expect(page.getByText('innerhalb von acht Wochen')).toBeVisible();

  await signAsCustomer(page);
  await getButton(page, 'E-mail').click();
  await getField(page, 'E-mail address').fill(address);
  await getButton(page, 'Send').click();

  await expect(getVisibleText(page, 'It goes out when you are back online')).toBeVisible();
  await goOnline(page);
  const [attachment] = (await smtp.takeMessage(address)).attachments;
  const pdf = await readPdf(attachment.content);
  expect(attachment.filename).toBe('SEPA-Lastschriftmandat.pdf');
  expect(pdf.text).toMatch(/DE98ZZZ09999999999.*Müller.*DE02 1203 0000 0000 2020 51/);
  expect(hasSignature(pdf)).toBe(true);
  expect(await district.readRows('contact', { email: address })).toHaveLength(1);

  await expect(getVisibleText(page, 'E-mail sent')).toBeVisible();
});

test('a refused e-mail is reported in the banner and sent again from there', async ({
  signIn,
  smtp,
  district,
}) => {
  const [refusedAddress, address] = ['typo', 'resent'].map(
    (name) => `${name}.${district.id}@example.com`,
  );
  smtp.refusals.set(refusedAddress, 550);
  const page = await signIn('employee');
  await openHouseFile(page);
  await getButton(page, /^Anlagenverzeichnis/).click();
  await getButton(page, 'E-mail').click();
  await getField(page, 'E-mail address').fill(refusedAddress);
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^1 e-mail not sent/).click();
  await expect(getVisibleText(page, 'The address was refused')).toBeVisible();
  await getButton(page, 'Send again').click();
  await getField(page, 'E-mail address').fill(address);
  await getButton(page, 'Send').click();

  expect((await smtp.takeMessage(address)).attachments).toHaveLength(1);
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});

test("a house file's PDF downloads ahead and opens without a signal", async ({ signIn }) => {
  const page = await signIn('employee');
  await openHouseFile(page);
  const card = getButton(page, /Anlagenverzeichnis.*On this device/);
  await card.waitFor();
  await goOffline(page);

  await card.click();

  expect((await readShownPdf(page)).text).toContain('Kundennummer 10001');
});

test('a PDF attached by an employee opens on the master’s device', async ({ signIn }) => {
  const page = await signIn('employee');
  await openHouseFile(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach PDF').click();
  const buffer = Buffer.from(createTextPdf('Bescheid', ['Zweimal im Jahr kehren']));
  await (await fileChooser).setFiles({ name: 'Bescheid.pdf', mimeType: 'application/pdf', buffer });
  await getButton(page, /Bescheid.*On this device/).waitFor();
  await waitForSync(page);

  const masterPage = await signIn('master');
  await masterPage.getByRole('tab', { name: 'Documents' }).click();
  await getButton(masterPage, /^Bescheid/).click();

  expect((await readShownPdf(masterPage)).text).toContain('Zweimal im Jahr kehren');
});

test('a certificate gets the sweep’s signature and goes to the mail app', async ({
  signIn,
  district,
}) => {
  const measurements = district.batch.measurement!.map(({ id }) => ({
    id,
    userId: district.employee.id,
  }));
  await district.write((writer) => writer.updateRecords('measurement', measurements));
  const page = await signIn('employee');
  await openMeasurementTab(page, GAS_CUSTOMER);
  await getButton(page, /Passed|Failed/)
    .first()
    .click();
  await getButton(page, 'Measurement certificate').click();
  await signAsCustomer(page);

  await getButton(page, 'E-mail').click();
  await getField(page, 'E-mail address').fill('operator@example.com');
  await getButton(page, 'Use mail app').click();

  const mailApp = page.getByRole('dialog', { name: 'Mail app' });
  const pdf = await readPdf(
    await downloadFile(mailApp.getByRole('link', { name: 'Messbescheinigung.pdf' })),
  );
  expect(hasSignature(pdf)).toBe(true);
  await getButton(mailApp, 'Send').click();
  await expect(getVisibleText(page, 'To operator@example.com')).toBeVisible();
});
