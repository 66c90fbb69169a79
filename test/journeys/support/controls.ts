import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** The list row whose title is exactly `title`. */
export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return getButton(page, name).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
}

export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  const dialog = page.getByRole('dialog').last();
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button', { name: 'Done' }).click();
}
