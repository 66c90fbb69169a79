import type { Page } from '@playwright/test';
import { pressButton } from './controls';

/** Opens the findings of the check with `title`, such as `Missing proofs`. */
export async function openAudit(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'Open work' }).click();
  await page.getByRole('button', { name: /^Audit/ }).click();
  await page.getByRole('button', { name: title }).click();
}

/** Records that the letter in the viewer was posted today, and leaves the viewer. */
export async function recordLetterAsPosted(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Record as sent' }).click();
  await pressButton(page, 'Save');
  await page.getByText('Posted on').waitFor();
  await pressButton(page, 'Back');
}
