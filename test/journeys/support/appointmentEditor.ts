import type { Page } from '@playwright/test';

export async function pickProperty(page: Page, customerNo: string): Promise<void> {
  await page.getByRole('button', { name: /^Property:/ }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(customerNo);
  await page.getByRole('radio', { name: customerNo }).click();
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  const dialog = page.getByRole('dialog');
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button', { name: 'Done' }).click();
}
