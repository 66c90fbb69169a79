import type { Page } from '@playwright/test';
import { expect, goOffline, queryDevice, readShownPdf, test, waitForSync } from './support';
import { getButton } from './support/controls';
import { addItem, hasSignature, openNewInvoice, signAsCustomer } from './support/documentSteps';

interface IssuedInvoice {
  number: string;
  pdfUri: string;
}

async function issueInvoice(page: Page): Promise<IssuedInvoice> {
  await openNewInvoice(page);
  await addItem(page, 'Dohlennest entfernen', '1', '40');
  await signAsCustomer(page);
  await readShownPdf(page);
  await waitForSync(page);
  const sql = `select number, pdfUri from invoice where items like '%Dohlennest%'`;
  return (await queryDevice<IssuedInvoice>(page, sql))[0];
}

async function openOffline(page: Page, { number }: IssuedInvoice) {
  await goOffline(page);
  await page.getByRole('tab', { name: 'Documents' }).click();
  await getButton(page, new RegExp(number)).click();
  return readShownPdf(page);
}

test("a colleague's invoice that was never downloaded opens offline as a copy", async ({
  signIn,
}) => {
  const invoice = await issueInvoice(await signIn('employee'));

  const pdf = await openOffline(await signIn('master'), invoice);

  expect(pdf.text).toContain(`${invoice.number} (Kopie)`);
  expect(hasSignature(pdf)).toBe(true);
});

test("after a time on Wi-Fi, a colleague's invoice opens offline as the original", async ({
  signIn,
}) => {
  const invoice = await issueInvoice(await signIn('employee'));
  const page = await signIn('master');
  await page.getByRole('button', { name: 'Simulator' }).click();
  await page.getByRole('checkbox', { name: 'Wi-Fi' }).check();
  await page.getByRole('button', { name: 'Simulator' }).click();
  await expect
    .poll(() => queryDevice(page, 'select 1 from localFile where fileKey = ?', [invoice.pdfUri]))
    .toHaveLength(1);

  expect((await openOffline(page, invoice)).text).not.toContain('Kopie');
});
