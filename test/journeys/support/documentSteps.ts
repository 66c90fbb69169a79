import type { Page } from '@playwright/test';
import { getButton, getField } from './controls';
import { GAS_CUSTOMER } from './measurementSteps';
import type { PdfContent } from './pdf';
import { drawSignature } from './signature';

// Longer than any rule or box that the page frame draws.
const MIN_SIGNATURE_PATH_LENGTH = 20;

export async function openHouseFile(page: Page): Promise<void> {
  await getButton(page, GAS_CUSTOMER).first().click();
}

export async function openNewInvoice(page: Page): Promise<void> {
  await openHouseFile(page);
  await getButton(page, 'New invoice').click();
}

export async function addItem(
  page: Page,
  text: string,
  quantity: string,
  unitPrice: string,
): Promise<void> {
  await getButton(page, 'Add item').click();
  await page.getByRole('textbox', { name: /^Item \d+$/ }).fill(text);
  await getField(page, 'Quantity').fill(quantity);
  await page.getByRole('textbox', { name: 'Unit price' }).fill(unitPrice);
}

export async function signAsCustomer(page: Page): Promise<void> {
  await getButton(page, 'Sign').click();
  await getButton(page, 'Turn to signer').click();
  await drawSignature(page);
  await getButton(page, 'Accept').click();
}

export function hasSignature({ paths }: PdfContent): boolean {
  return paths.some(
    ({ paint, length }) => paint === 'stroke' && length > MIN_SIGNATURE_PATH_LENGTH,
  );
}
