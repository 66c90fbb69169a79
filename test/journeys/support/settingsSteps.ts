import type { Page } from '@playwright/test';
import { pressButton } from './controls';

export async function openSetting(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, label);
}
