import type { Page } from '@playwright/test';
import { pressButton } from './controls';
import { drawSignature } from './signature';

export async function openSetting(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, label);
}

/** Stores the signature for the user's certificates, and returns to the calendar. */
export async function storeSweepSignature(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'My signature' }).click();
  await drawSignature(page);
  await pressButton(page, 'Accept');
  await page.getByText('Stored on this device').waitFor();
  await page.getByRole('tab', { name: 'Calendar' }).click();
}
