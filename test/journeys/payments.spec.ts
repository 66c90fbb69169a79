import type { Page } from '@playwright/test';
import { expect, getToday, test, waitForSync } from './support';
import { getButton } from './support/controls';
import { openNewInvoice, signAsCustomer } from './support/documentSteps';

async function chooseMenuAction(page: Page, label: string): Promise<void> {
  await getButton(page, 'More').click();
  await getButton(page, label).click();
}

async function issueInvoice(page: Page, method: 'Cash' | 'Bank transfer'): Promise<void> {
  await openNewInvoice(page);
  await page.getByRole('radio', { name: method }).click();
  await signAsCustomer(page);
  await getButton(page, 'Print PDF').waitFor();
}

test('a part payment is recorded with a decimal comma and taken back', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await issueInvoice(page, 'Bank transfer');

  await chooseMenuAction(page, 'Mark as paid');
  await page.getByRole('textbox', { name: 'Amount' }).fill('20,5');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Partly paid').filter({ visible: true })).toBeVisible();
  await chooseMenuAction(page, 'Payments');
  await getButton(page, 'Take back the entry of €20.50').click();
  await getButton(page, 'Take back').click();

  await expect(page.getByRole('group', { name: 'Paid: €0.00' })).toBeVisible();
  await waitForSync(page);
  const payments = await district.readRows('payment', {
    invoiceNumber: `${district.employee.id}-1-00001`,
  });
  expect(payments.map(({ amount }) => amount).sort()).toEqual(['-20.50', '20.50']);
});

test("cash that is handed back with a cancellation appears among the day's entries", async ({
  signIn,
}) => {
  const page = await signIn('employee');
  await issueInvoice(page, 'Cash');

  await chooseMenuAction(page, 'Cancel invoice');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await getButton(page, 'Cancel invoice').click();
  await getButton(page, 'Print PDF').waitFor();
  await page.reload();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await getButton(page, /Cash taken today/).click();
  await getButton(page, /entries/)
    .first()
    .click();

  await expect(getButton(page, /-1-00001\s*€/)).toBeVisible();
  await expect(getButton(page, /-1-00002\s*-€10\.00/)).toBeVisible();
});

test('the master ends cash payments and becomes a small business from today', async ({
  signIn,
  district,
}) => {
  const page = await signIn('master');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Firm details/).click();

  await page.getByRole('switch', { name: /^Small business/ }).click();
  await page.getByRole('switch', { name: 'Accept cash' }).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => district.readRows('district'))
    .toMatchObject([
      {
        acceptsCash: false,
        smallBusiness: true,
        earlierTaxStatuses: [{ changedOn: getToday(), smallBusiness: false }],
      },
    ]);
});
