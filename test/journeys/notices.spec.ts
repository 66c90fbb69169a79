import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { toTimestamp } from '../../src/domain/dates/calendarDate';
import { listAccessibilityFaults } from '../screenshots/support/accessibilityFaults';
import { waitUntil } from '../support/waitUntil';
import {
  test as base,
  expect,
  goOffline,
  goOnline,
  readShownPdf,
  waitForSync,
  type JourneyDistrict,
} from './support';
import { getButton } from './support/controls';

const TODAY = '2027-03-10';
const FRIDAY = '2027-03-12';

const test = base.extend<{
  openCustomerPage(url: string, options?: BrowserContextOptions): Promise<Page>;
}>({
  /** A browser of its own, on a small phone and without scripts. */
  openCustomerPage: async ({ browser }, use) => {
    const pages: Page[] = [];
    await use(async (url, options) => {
      const viewport = { width: 360, height: 740 };
      const page = await browser.newPage({ javaScriptEnabled: false, viewport, ...options });
      pages.push(page);
      await page.goto(url);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

/** A house of the employee in Ahornweg, with half an hour from `hour` o'clock. */
function addStop(
  district: JourneyDistrict,
  houseNo: string,
  date: string,
  hour: string,
  email?: string,
) {
  const userId = district.employee.id;
  return district.write(async (writer) => {
    const address = { street: 'Ahornweg', houseNo, postcode: '22359', city: 'Hamburg' };
    const { id: propertyId } = await writer.createRecord('property', {
      ...address,
      assignedUserId: userId,
    });
    await writer.createRecord('contact', {
      propertyId,
      role: 'operator',
      name: 'Erika Voß',
      email,
    });
    const span = { start: toTimestamp(date, `${hour}:00`), end: toTimestamp(date, `${hour}:30`) };
    await writer.createRecord('appointment', { ...span, propertyId, userId, tasks: ['sweep'] });
  });
}

/** Ends on Friday's calendar. */
async function mailFridaysNotice(page: Page) {
  await page.getByRole('radio', { name: /^Friday, 12 March/ }).click();
  await getButton(page, 'Edit appointment').first().click();
  await getButton(page, 'Notices and replies').click();
  await getButton(page, 'Send 1 e-mail').click();
  await expect(page.getByText('E-mailed')).toBeVisible();
  await getButton(page, 'Back').click();
}

test('a customer moves an appointment from the e-mail, and the sweep sees it', async ({
  district,
  signIn,
  smtp,
  openCustomerPage,
}) => {
  const email = `customer.${district.id}@example.org`;
  await addStop(district, '1', FRIDAY, '08', email);
  await addStop(district, '3', FRIDAY, '14');
  const page = await signIn('employee');
  await mailFridaysNotice(page);
  const [link] = (await smtp.takeMessage(email)).text!.match(/http\S+/)!;

  for (const colorScheme of ['light', 'dark'] as const) {
    const options = { colorScheme, javaScriptEnabled: true, bypassCSP: true };
    expect(await listAccessibilityFaults(await openCustomerPage(link, options))).toEqual([]);
  }
  const customerPage = await openCustomerPage(link);
  await customerPage.getByRole('radio', { name: 'Freitag, 12. März 14:30–15:00 Uhr' }).check();
  await getButton(customerPage, 'Termin verschieben').click();
  await expect(customerPage.getByRole('status')).toHaveText('Ihr Termin wurde verschoben.');

  const notifications = page.getByRole('region', { name: 'Notification banners' });
  await expect(notifications).toContainText(/Appointment changed.*Ahornweg 1 .* 14:30/);
  await expect(
    page.getByRole('button', { name: /14:30–15:00 Ahornweg 1 Confirmed/ }),
  ).toBeVisible();
  expect((await smtp.takeMessage(email)).subject).toMatch(/^Terminänderung: .* 14:30–15:00/);

  await customerPage
    .getByRole('textbox', { name: 'Ihre Nachricht' })
    .fill('Bitte <b>hinten</b> klingeln');
  await getButton(customerPage, 'Nachricht senden').click();
  await notifications.getByRole('button', { name: 'Note from a customer' }).click();
  await expect(page.getByText('Bitte <b>hinten</b> klingeln')).toBeVisible();
});

test('moving and deleting an announced appointment offer to tell the customer', async ({
  district,
  signIn,
  smtp,
}) => {
  const email = `customer.${district.id}@example.org`;
  await addStop(district, '1', FRIDAY, '08', email);
  const page = await signIn('employee');
  await mailFridaysNotice(page);
  await smtp.takeMessage(email);

  await getButton(page, 'Edit appointment').click();
  await page.getByRole('button', { name: 'Start: 08:00' }).click();
  await page.getByRole('textbox', { name: 'Start' }).fill('10:15');
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await getButton(page, 'Save and tell the customer').click();
  expect((await smtp.takeMessage(email)).subject).toMatch(/^Terminänderung: .* 10:15–10:45/);

  await getButton(page, 'Edit appointment').click();
  await getButton(page, 'Delete appointment').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel and tell the customer' })
    .click();
  expect((await smtp.takeMessage(email)).subject).toMatch(/^Absage: .* 10:15–10:45/);
});

test('the QR code of a card that was left offline after no access works after the next sync', async ({
  district,
  signIn,
  openCustomerPage,
}) => {
  await addStop(district, '1', TODAY, '07');
  const page = await signIn('employee');
  await waitForSync(page);
  await goOffline(page);

  await page.getByRole('button', { name: /07:00–07:30 Ahornweg 1/ }).click();
  await getButton(page, 'No access').click();
  await page.getByRole('switch', { name: 'Tell the customer the new date' }).click();
  await getButton(page, 'Save').click();

  const printDialog = page.getByRole('dialog', { name: 'Print dialog' });
  const [cardText] = (await readShownPdf(printDialog)).pageTexts;
  expect(cardText).toMatch(/Mi 17\.03\.2027, 07:00[^]*keinen Zutritt/);
  const customerPage = await openCustomerPage(
    await scanQrCode(printDialog.locator('canvas').first()),
  );
  await expect(customerPage.getByRole('heading', { level: 1 })).toHaveText(
    'Dieser Link ist nicht verfügbar',
  );

  await printDialog.getByRole('button', { name: 'Close' }).click();
  await goOnline(page);
  await waitForSync(page);
  await customerPage.reload();
  await getButton(customerPage, 'Termin bestätigen').click();
  await expect(customerPage.getByText('Sie haben diesen Termin bestätigt.')).toBeVisible();
});

/** Polls, because the viewer draws a page after it has shown its canvas. */
function scanQrCode(canvas: Locator) {
  return waitUntil(async () => {
    const dataUrl = await canvas.evaluate((element: HTMLCanvasElement) => element.toDataURL());
    const { data, width, height } = PNG.sync.read(Buffer.from(dataUrl.split(',')[1], 'base64'));
    return jsQR(new Uint8ClampedArray(data), width, height)?.data;
  });
}
