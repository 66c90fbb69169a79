import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { toTimestamp } from '../../src/domain/dates/calendarDate';
import type { JourneyDistrict } from './support';
import { downloadFile, expect, getToday, goOffline, goOnline, test } from './support';
import { fillFields, pressButton } from './support/controls';
import { openProperty } from './support/propertySteps';
import { openSetting } from './support/settingsSteps';

async function createOfficeKey(page: Page): Promise<string> {
  await openSetting(page, 'Office software');
  await pressButton(page, 'New key');
  await fillFields(page, { Name: 'Büro-PC' });
  await pressButton(page, 'Create key');
  const secret = await page.getByText(/^kehrtag_/).innerText();
  await pressButton(page, 'Done');
  await expect(page.getByText(secret)).toBeHidden();
  return secret;
}

function planAppointment(server: { url: string }, district: JourneyDistrict, secret: string) {
  return fetch(`${server.url}/office/v1/appointments/${randomUUID()}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
    body: JSON.stringify({
      propertyId: district.batch.property![0].id,
      userId: district.master.id,
      start: toTimestamp(getToday(), '06:00'),
      end: toTimestamp(getToday(), '06:30'),
      tasks: ['Dohlennest'],
    }),
  });
}

test('an office program plans with a key, and the sweep is notified', async ({
  signIn,
  district,
  server,
}) => {
  const page = await signIn('master');
  const secret = await createOfficeKey(page);

  expect((await planAppointment(server, district, secret)).status).toBe(201);
  await expect(page.getByRole('region', { name: 'Notification banners' })).toContainText(
    'Lindenstraße 1',
  );
});

test('a revoked office key is refused', async ({ signIn, district, server }) => {
  const page = await signIn('master');
  const secret = await createOfficeKey(page);
  await pressButton(page, 'Revoke Büro-PC');
  await pressButton(page, 'Revoke');
  await expect(page.getByText('No program connected')).toBeVisible();
  expect((await planAppointment(server, district, secret)).status).toBe(401);
});

test("the calendar feed serves the user's appointments until it is switched off", async ({
  signIn,
}) => {
  const page = await signIn('employee');
  await openSetting(page, 'Calendar feed');
  const feedSwitch = page.getByRole('switch', { name: 'Calendar feed' });
  await feedSwitch.click();
  await pressButton(page, 'Share address');
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const feedUrl = /http\S+\.ics/.exec(await shareSheet.innerText())![0];
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  expect(await (await fetch(feedUrl)).text()).toMatch(/SUMMARY:Lindenstraße 1\s· Inspection/);

  await feedSwitch.click();
  await pressButton(page, 'Switch off');
  await expect(feedSwitch).not.toBeChecked();
  expect((await fetch(feedUrl)).status).toBe(404);
});

test('a master exports the invoice journal', async ({ signIn, district }) => {
  const [{ id: propertyId }] = district.batch.property!;
  await district.write(async (writer) => {
    await writer.createRecord('invoice', {
      propertyId,
      status: 'issued',
      number: 'U1-9-00042',
      issuedOn: getToday(),
      taxRate: '0.19',
      total: '11.90',
      items: [{ text: 'Kehren', qty: '1', unitPrice: '10.00' }],
    });
  });
  const page = await signIn('master');

  await openSetting(page, 'Exports');
  await page.getByRole('checkbox', { name: 'This month' }).click();
  await pressButton(page, 'Export as CSV');
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const csv = await downloadFile(shareSheet.getByRole('link', { name: /^Rechnungsjournal_/ }));
  expect(Buffer.from(csv).toString()).toMatch(/^\ufeff"Rechnungsnummer".*"U1-9-00042".*"11,90"/s);
  await shareSheet.getByRole('button', { name: 'Close' }).click();
});

test('a master downloads the district archive', async ({ signIn }) => {
  const page = await signIn('master');
  await openSetting(page, 'Exports');
  await pressButton(page, 'Download archive');
  const openedLink = page.getByRole('dialog', { name: 'Opened link' });
  const response = await fetch(/http\S+\/[\w-]{43}/.exec(await openedLink.innerText())![0]);
  const entries = unzipSync(new Uint8Array(await response.arrayBuffer()));
  expect(Buffer.from(entries['records/property.jsonl']).toString()).toContain('10001');
});

test("a record's history loads once the master is online", async ({ signIn, district }) => {
  const [{ id, customerNo }] = district.batch.property!;
  await district.write((writer) => writer.updateRecord('property', id, { customerNo: 'K-77' }));
  const page = await signIn('master');
  await openProperty(page, 'Lindenstraße 1');
  await goOffline(page);
  await pressButton(page, 'More');
  await pressButton(page, 'History');
  await expect(page.getByText('This page needs a connection.')).toBeVisible();
  await goOnline(page);
  await expect(page.getByText(`Before${customerNo}AfterK-77`)).toBeVisible();
  await expect(page.getByText(`Changed${district.master.name}`)).toBeVisible();
});
