import type { Page } from '@playwright/test';
import {
  expect,
  queryDevice,
  readPdf,
  readShownPdf,
  syncNow,
  test,
  waitForSync,
  type JourneyDistrict,
} from './support';
import { getButton, getField, getVisibleText, pressButton } from './support/controls';
import { recordGestures } from './support/gestures';
import { openProperty } from './support/propertySteps';
import { openSetting, storeSweepSignature } from './support/settingsSteps';
import { drawSignature } from './support/signature';
import { openNextStop } from './support/visitSteps';

/** Makes the user's next stop the survey of an owner's house with one boiler and 9 m of flue. */
async function planSurvey({ id, batch, write }: JourneyDistrict, userId: string) {
  const appointment = batch.appointment!.find((record) => record.userId === userId)!;
  const { propertyId } = appointment;
  const contact = batch.contact!.find((record) => record.propertyId === propertyId)!;
  const chimney = batch.installation!.find(
    (record) => record.propertyId === propertyId && record.kind === 'chimney',
  )!;
  const email = `owner.${id}@example.org`;
  await write(async (writer) => {
    await writer.updateRecord('appointment', appointment.id, { tasks: ['survey'] });
    await writer.updateRecord('contact', contact.id, { role: 'owner', email });
    await writer.updateRecord('installation', chimney.id, { length_m: 9 });
  });
  return { propertyId, email };
}

async function signCertificates(page: Page) {
  await drawSignature(page);
  await pressButton(page, 'Accept');
}

test('taps: survey of a sound house with all three documents mailed, within 10', async ({
  signIn,
  district,
  smtp,
}) => {
  const { propertyId, email } = await planSurvey(district, district.master.id);
  const page = await signIn('master');
  await storeSweepSignature(page);
  const listGestures = await recordGestures(page);

  await openNextStop(page);
  await pressButton(page, 'Begin survey');
  await pressButton(page, 'All fine');
  await pressButton(page, 'Finish');
  await page.getByRole('checkbox', { name: /was heard/ }).click();
  await pressButton(page, 'Issue and e-mail');

  await expect
    .poll(() => district.readRows('email', { propertyId, status: 'sent' }), { timeout: 60_000 })
    .toHaveLength(1);
  expect((await listGestures()).length).toBeLessThanOrEqual(10);
  const { attachments } = await smtp.takeMessage(email);
  const pdfs = await Promise.all(attachments.map(({ content }) => readPdf(content)));
  expect(pdfs.map(({ text }) => text)).toEqual([
    expect.stringMatching(/Bescheinigung der Feuerstättenschau/),
    expect.stringMatching(/Feuerstättenbescheid/),
    expect.stringMatching(/Gebührenrechnung.*51,38/),
  ]);
  expect(await district.readRows('visit', { propertyId })).toMatchObject([{ outcome: 'done' }]);
});

test('a deputy’s early survey survives a restart, and the master adds its decree', async ({
  signIn,
  district,
}) => {
  const { propertyId } = await planSurvey(district, district.employee.id);
  const masterPage = await signIn('master');
  await openSetting(masterPage, 'Team');
  await masterPage.getByRole('button', { name: district.employee.name }).click();
  const deputySwitch = masterPage.getByRole('switch', { name: /^Deputy/ });
  await deputySwitch.click();
  await expect(deputySwitch).toBeChecked();

  const page = await signIn('employee');
  await openNextStop(page);
  await pressButton(page, 'Begin survey');
  await pressButton(page, 'All fine');
  await expect
    .poll(() => queryDevice(page, "select key from localValue where key like 'draft:%'"))
    .toHaveLength(1);
  await page.reload();
  await openNextStop(page);
  await pressButton(page, 'Begin survey');
  await expect(getVisibleText(page, 'allows the next only after three years')).toBeVisible();
  await getField(page, 'Reason for the early survey').fill('Eigentümerwechsel');
  await pressButton(page, 'Finish');
  await expect(getVisibleText(page, 'The district master issues it.')).toBeVisible();
  await pressButton(page, 'Issue and e-mail');
  await signCertificates(page);
  await expect(page.getByRole('heading', { name: /^Lindenstraße (?!1$)/ })).toBeVisible();
  await waitForSync(page);

  await masterPage.reload();
  await openProperty(masterPage, 'Lindenstraße 1', 'House file');
  await syncNow(masterPage);
  await getButton(masterPage, /Decree outstanding/)
    .first()
    .click();
  await pressButton(masterPage, 'Issue and e-mail');

  await expect
    .poll(() => district.readRows('decree', { propertyId }))
    .toMatchObject([{ origin: 'survey', userId: district.master.id }]);
});

test('an acceptance asks for the owner, and prints its three documents as one job', async ({
  signIn,
}) => {
  const page = await signIn('master');
  await openProperty(page, 'Lindenstraße 1', 'House file');
  await pressButton(page, 'New check');
  await pressButton(page, 'Acceptance');
  await page.getByRole('checkbox', { name: /^Vaillant/ }).click();
  await pressButton(page, 'Notes for the certificate');
  await getField(page, 'Notes').fill('Neue Brennwerttherme');
  await pressButton(page, 'Done');
  await pressButton(page, 'Finish');

  await pressButton(page, 'Enter owner');
  await pressButton(page, 'Jan Müller');
  await expect(getVisibleText(page, 'For Jan Müller')).toBeVisible();
  await pressButton(page, 'Issue and print');
  await signCertificates(page);

  const { text } = await readShownPdf(page.getByRole('dialog', { name: 'Print dialog' }));
  expect(text).toMatch(
    /Sichere Benutzbarkeit.*Neue Brennwerttherme.*Feuerstättenbescheid.*Gebührenrechnung.*109,00/,
  );
});
