import type { Page } from '@playwright/test';

export async function pickProperty(page: Page, customerNo: string): Promise<void> {
  await page.getByRole('button', { name: /^Property:/ }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(customerNo);
  await page.getByRole('radio', { name: customerNo }).click();
}
