import type { Locator, Page } from '@playwright/test';

export async function searchContacts(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('searchbox', { name: 'Search contacts' }).fill(text);
}

/** The list row whose title is exactly `title`. */
export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** Opens a property through Contacts. `streetLine` is like `Lindenstraße 1`. */
export async function openProperty(page: Page, streetLine: string, tab?: string): Promise<void> {
  await searchContacts(page, streetLine);
  await getRow(page, streetLine).click();
  if (tab) await page.getByRole('tab', { name: tab }).click();
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
}

export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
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
