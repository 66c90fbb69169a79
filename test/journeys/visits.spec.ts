import { SIMULATED_DEVICE } from '../../dev/standIns/analyzer/simulatedRadio';
import {
  expect,
  goOffline,
  goOnline,
  readPdf,
  readShownPdf,
  test,
  VIEWPORTS,
  waitForSync,
} from './support';
import { getButton, getVisibleText } from './support/controls';
import { recordGestures } from './support/gestures';
import { storeSweepSignature } from './support/settingsSteps';
import { drawSignature } from './support/signature';
import { openNextStop, slideToFinish } from './support/visitSteps';

test('taps: a plain sweep is finished with 2 and leads to the next stop', async ({
  signIn,
  district,
}) => {
  const [first, second] = district.batch.property!;
  const { id } = district.batch.appointment!.find(({ propertyId }) => propertyId === first.id)!;
  await district.write((writer) =>
    writer.updateRecord('appointment', id, { tasks: ['inspection'] }),
  );
  const page = await signIn('employee');
  const listGestures = await recordGestures(page);

  await openNextStop(page);
  await slideToFinish(page);

  await expect(
    page.getByRole('heading', { name: `${second.street} ${second.houseNo}` }),
  ).toBeVisible();
  expect(await listGestures()).toHaveLength(2);
  await waitForSync(page);
  expect(await district.readRows('visit', { propertyId: first.id })).toMatchObject([
    { outcome: 'done' },
  ]);
});

test('taps: no access is recorded, with its reason and a new date, within 4', async ({
  signIn,
  district,
}) => {
  const propertyId = district.batch.property![0].id;
  const page = await signIn('employee');
  const listGestures = await recordGestures(page);

  await openNextStop(page);
  await getButton(page, 'No access').click();
  await page.getByRole('radio', { name: 'Access refused' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Lindenstraße 1: No access')).toBeVisible();
  expect((await listGestures()).length).toBeLessThanOrEqual(4);
  await waitForSync(page);
  expect(await district.readRows('visit', { propertyId })).toMatchObject([
    { noAccessReason: 'refused' },
  ]);
  expect(
    await district.readRows('appointment', { propertyId, status: 'planned', version: 1 }),
  ).toHaveLength(1);
});

test('taps: a visit with analyzer import, cash invoice, signature and e-mail within 15', async ({
  signIn,
  district,
  smtp,
}) => {
  const email = `customer.${district.id}@example.org`;
  await district.write((writer) =>
    writer.updateRecord('contact', district.batch.contact![0].id, { email }),
  );
  const page = await signIn('employee', {
    settings: { analyzerModel: 'a', pairedAnalyzer: SIMULATED_DEVICE },
  });
  await storeSweepSignature(page);
  const listGestures = await recordGestures(page);

  await openNextStop(page);
  await getButton(page, 'Measure').click();
  await getButton(page, 'Import from analyzer').click();
  await expect(page.getByRole('textbox', { name: 'CO measured' })).not.toHaveValue('');
  await getButton(page, 'Save').click();
  await getButton(page, 'Sign off').click();
  await page.getByRole('switch', { name: 'Invoice' }).click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await getButton(page, 'Sign').click();
  await expect(page.getByRole('dialog')).toContainText(/Visit report.*Invoice/s);
  await drawSignature(page);
  await getButton(page, 'Accept').click();

  await expect
    .poll(() => district.readRows('email', { status: 'sent' }), { timeout: 60_000 })
    .toHaveLength(1);
  const { attachments } = await smtp.takeMessage(email);
  expect((await listGestures()).length).toBeLessThanOrEqual(15);
  const pdfs = await Promise.all(attachments.map(({ content }) => readPdf(content)));
  expect(pdfs.map(({ text }) => text)).toEqual([
    expect.stringMatching(/Arbeitsnachweis/),
    expect.stringMatching(/Rechnung U\d+-1-00001/),
    expect.stringMatching(/Abgasverlust/),
  ]);
  const [{ signatureId }] = await district.readRows('visit', {
    propertyId: district.batch.property![0].id,
  });
  expect(await district.readRows('invoice', { signatureId })).toMatchObject([{ paidCash: true }]);
});

test('the slider’s thumb returns after its question is dismissed', async ({ signIn, district }) => {
  const { id } = district.batch.appointment!.find(({ userId }) => userId === district.employee.id)!;
  await district.write((writer) =>
    writer.updateRecord('appointment', id, { tasks: ['measurement'] }),
  );
  const page = await signIn('employee');
  await openNextStop(page);
  // The label fades out as the thumb moves over it.
  const label = getVisibleText(page, 'Slide to finish').locator('..');
  await slideToFinish(page);
  await expect(label).toHaveCSS('opacity', '0');

  await getButton(page.getByRole('dialog'), 'Close').click();

  await expect(label).toHaveCSS('opacity', '1');
});

test('a partly done visit bills only the work done', async ({ signIn }) => {
  const page = await signIn('employee');
  await openNextStop(page);
  await getButton(page, 'Partly done').click();
  await page.getByRole('switch', { name: 'Invoice' }).click();

  await page.getByRole('checkbox', { name: 'Inspection' }).click();

  await expect(getVisibleText(page, 'Abgaswegeüberprüfung')).toBeVisible();
  await expect(getVisibleText(page, 'Immissionsschutzmessung')).toBeHidden();
});

test('an abandoned visit leaves no trace in the next invoice', async ({ signIn }) => {
  const page = await signIn('employee');
  await openNextStop(page);
  await getButton(page, 'Partly done').click();
  await page.getByRole('switch', { name: 'Invoice' }).click();
  await page.getByRole('checkbox', { name: 'Inspection' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Invoice').click();
  await expect(getVisibleText(page, 'Immissionsschutzmessung')).toBeVisible();
});

test('a visit finished offline counts as done although the office moved its appointment', async ({
  signIn,
  district,
}) => {
  const { id, start } = district.batch.appointment!.find(
    ({ userId }) => userId === district.employee.id,
  )!;
  await district.write((writer) =>
    writer.updateRecord('appointment', id, { tasks: ['inspection'] }),
  );
  const page = await signIn('employee', { viewport: VIEWPORTS.tabletLandscape });
  await goOffline(page);
  await openNextStop(page);
  await slideToFinish(page);
  await expect(page.getByText('Lindenstraße 1: Done')).toBeVisible();

  const earlierStart = new Date(Date.parse(start) - 3_600_000).toISOString();
  await district.write((writer) => writer.updateRecord('appointment', id, { start: earlierStart }));
  await goOnline(page);

  await expect(getButton(page, /^07:00–.* Lindenstraße 1 /)).toContainText('Done');
  expect(await district.readRows('visit', { appointmentId: id })).toHaveLength(1);
});

test.describe('a block of 40 flats', () => {
  test.use({ districtSize: 12 });

  test('gets a follow-up for the 7 flats left, and one report', async ({ signIn, district }) => {
    const { id } = district.batch.appointment!.find(({ tasks }) => tasks!.includes('detectors'))!;
    await district.write((writer) => writer.updateRecord('appointment', id, { tasks: ['sweep'] }));
    const page = await signIn('employee', { viewport: VIEWPORTS.tablet });
    await getButton(page, /Am Stadtpark 12/).click();
    await getButton(page, /^Flats 0 of 40 done/).click();

    await getButton(page, 'Mark all as done').click();
    await expect(getVisibleText(page, '40 of 40 done')).toBeVisible();
    for (let index = 0; index < 7; index++)
      await page
        .getByRole('checkbox', { name: /^Wohnung/ })
        .nth(index)
        .click();
    await expect(getVisibleText(page, '33 of 40 done')).toBeVisible();
    await getButton(page, 'Finish visit').click();
    await getButton(page, 'Finish without signature').click();
    await getButton(page, /Am Stadtpark 12/)
      .filter({ hasText: 'Partly done' })
      .click();
    await getButton(page, /^\d\d\/.* Partly done/).click();
    await getButton(page, 'Open report').click();

    expect((await readShownPdf(page)).text).toContain('33 von 40');
    await waitForSync(page);
    const appointments = await district.readRows<{ unitIds: string[] }>('appointment', {
      propertyId: district.batch.property!.at(-1)!.id,
      status: 'planned',
    });
    expect(appointments.map(({ unitIds }) => unitIds.length)).toEqual([7]);
  });
});
