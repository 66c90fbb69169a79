import type { Page } from '@playwright/test';
import { getField, getRow, pressButton } from './controls';

/** Adds a smoke detector to the open property. */
export async function addDetector(page: Page, room: string): Promise<void> {
  await page.getByRole('tab', { name: 'Detectors' }).click();
  await pressButton(page, 'Add detector');
  await getField(page, 'Location').fill(room);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: `Log result for ${room}` }).waitFor();
}

/** Marks an energy-law item of the open property as exempt. */
export async function recordExemption(page: Page, item: string, reason: string): Promise<void> {
  await page.getByRole('tab', { name: /Energy.law/ }).click();
  await getRow(page, item).click();
  await page.getByRole('radio', { name: 'Exempt' }).click();
  await getField(page, 'Reason').fill(reason);
  await pressButton(page, 'Save');
  await getRow(page, item).getByText(reason).waitFor();
}
