import type { Page } from '@playwright/test';
import { DAY_MS } from '../../src/domain/dates/durations';
import { buildMonthOfVisits } from '../support/monthOfVisits';
import {
  advanceClock,
  expect,
  getToday,
  readPdf,
  readShownPdf,
  test,
  type JourneyDistrict,
} from './support';
import { getButton, getField } from './support/controls';
import { recordGestures } from './support/gestures';

test.use({ districtSize: 0 });

function addVisits(
  district: JourneyDistrict,
  visitCount: number,
  describeCustomer: (houseNumber: number) => object,
) {
  const month = buildMonthOfVisits({
    visitCount,
    describeCustomer,
    userId: district.employee.id,
    today: getToday(),
  });
  return district.write((writer) => writer.insertRecords(month));
}

async function openBillingList(page: Page) {
  await page.getByRole('tab', { name: 'Documents' }).click();
  await getButton(page, 'Month’s end').click();
  await getButton(page, /^Billing run/).click();
}

const getProgress = (page: Page, name: string) => page.getByRole('group', { name });

test('taps: month bills 400 visits in 6 gestures', async ({ signIn, district }) => {
  test.setTimeout(300_000);
  await addVisits(district, 400, (number) => ({
    email: number % 100 === 0 ? null : `kunde${number}@example.com`,
  }));
  const page = await signIn('master');
  // The 400 single PDFs would take minutes, so the printer answers only the print job.
  await page.route('**/pdf', (route) => {
    if (route.request().postData()?.includes('blank-page')) return route.fallback();
  });
  const listGestures = await recordGestures(page);

  await openBillingList(page);
  await getButton(page, 'Issue 400 invoices').click();
  await getButton(page, 'Issue and send').click();
  await getButton(page, 'Print 4 letters').click({ timeout: 240_000 });

  expect(await listGestures()).toHaveLength(6);
  const { pageTexts } = await readShownPdf(page.getByRole('dialog', { name: 'Print dialog' }));
  expect(pageTexts.map((text) => /Kunde \d+/.exec(text)?.[0] ?? text.trim()).join('|')).toBe(
    'Kunde 100||Kunde 200||Kunde 300||Kunde 400',
  );
  await expect(page.getByText('At most 200 e-mails an hour')).toBeAttached();
  await expect
    .poll(async () => (await district.readRows('email')).length, { timeout: 60_000 })
    .toBe(396);
  const invoices = await district.readRows('invoice', { total: '33.92', paidCash: false });
  expect(invoices).toHaveLength(400);
  expect(new Set(invoices.map(({ propertyId }) => propertyId)).size).toBe(400);
});

test('a manager gets the edited invoices in one e-mail, and later a reminder', async ({
  signIn,
  district,
  smtp,
}) => {
  test.slow();
  const email = `verwaltung.${district.id}@example.com`;
  await addVisits(district, 3, () => ({ role: 'manager', name: 'Hausverwaltung Nord', email }));
  const page = await signIn('master');
  await openBillingList(page);

  await page.getByRole('checkbox', { name: /Monatsweg 3/ }).click();
  await getButton(page, 'More for Monatsweg 1').click();
  await getButton(page, 'Edit invoice').click();
  await getButton(page, /^Schornstein kehren/).click();
  await page.getByRole('checkbox', { name: 'Includes VAT' }).click();
  await getField(page, 'Unit price, gross').fill('400');
  await getButton(page, 'Save for the billing run').click();
  await expect(page.getByRole('checkbox', { name: /€400\.00/ })).toBeChecked();
  await getButton(page, 'Issue 2 invoices').click();
  await getButton(page, 'Issue and send').click();

  const { attachments } = await smtp.takeMessage(email);
  const [summary, invoice] = await Promise.all(attachments.map(({ content }) => readPdf(content)));
  expect(attachments).toHaveLength(3);
  expect(summary.text).toMatch(/Monatsweg 1.*400,00 €.*Monatsweg 2.*Offener Betrag 433,92 €/);
  expect(invoice.pageTexts).toEqual([expect.stringMatching(/Gesamtbetrag 400,00 €.*§ 35a EStG/)]);

  await expect(getProgress(page, 'Sent by e-mail: 2 of 2')).toBeVisible();
  await getButton(page, 'Done').click();
  await advanceClock(15 * DAY_MS, page);
  await getButton(page, /^Reminders.*2 due/).click();
  await page.getByRole('checkbox', { name: /€33\.92/ }).click();
  await getButton(page, 'Send 1 reminder').click();
  await getButton(page, 'Write and send').click();

  const reminder = await readPdf((await smtp.takeMessage(email)).attachments[0].content);
  expect(reminder.pageTexts).toEqual([
    expect.stringMatching(/Zahlungserinnerung.*überweisen Sie 400,00 €/),
  ]);
});
