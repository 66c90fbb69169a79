import type { Page } from '@playwright/test';
import { chooseOption, fillFields, getField, getRow, pressButton } from './controls';

export async function searchContacts(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('searchbox', { name: 'Search contacts' }).fill(text);
}

/** Opens a property through Contacts. `streetLine` is like `Lindenstraße 1`. */
export async function openProperty(page: Page, streetLine: string, tab?: string): Promise<void> {
  await searchContacts(page, streetLine);
  await getRow(page, streetLine).click();
  if (tab) await page.getByRole('tab', { name: tab }).click();
}

/** Creates Köhlerweg 7 with its operator, a gas boiler and a chimney, and leaves it open. */
export async function buildProperty(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await pressButton(page, 'New property');
  await fillFields(page, {
    Street: 'Köhlerweg',
    'House number': '7',
    Postcode: '01067',
    City: 'Dresden',
    'Given name': 'Greta',
    'Family name': 'Übelacker',
  });
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Installations' }).click();
  await pressButton(page, 'Add installation');
  await pressButton(page, 'Fireplace');
  await chooseOption(page, 'Fuel', 'Natural gas');
  await chooseOption(page, 'Chimney', 'New chimney');
  await fillFields(page, { 'Nominal output': '19,5', Maker: 'Wolf' });
  await pressButton(page, 'Save');
  await getRow(page, 'Wolf').waitFor();
}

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
