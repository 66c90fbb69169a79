import { expect, type Locator, type Page } from '@playwright/test';
import { pressButton } from './controls';
import { openProperty } from './propertySteps';

export async function openFireplace(page: Page, streetLine: string): Promise<void> {
  await openProperty(page, streetLine, 'Installations');
  await page.getByRole('button', { name: /\d kW/ }).first().click();
}

export function getPhotoGroup(page: Page, area: string): Locator {
  return page.getByRole('group', { name: area, exact: true });
}

export function getThumbnail(page: Page, area: string): Locator {
  return getPhotoGroup(page, area).getByRole('button', { name: /^Photo of/ });
}

async function openCamera(page: Page, area: string): Promise<void> {
  await getPhotoGroup(page, area).getByRole('button', { name: 'Add photo' }).click();
  await pressButton(page, 'Camera');
}

/** Leaves the camera open. */
export async function takePhoto(page: Page, area: string): Promise<void> {
  await openCamera(page, area);
  // In the browser the camera reports that it is ready before its first frame.
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await pressButton(page, 'Take photo');
  await page.getByText('1 photo saved').waitFor();
}

export async function pickPhoto(page: Page, area: string, buffer: Buffer): Promise<void> {
  await getPhotoGroup(page, area).getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Selects a tool, a colour, a width or a stamp. */
