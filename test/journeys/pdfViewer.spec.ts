import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { expect, test } from './support';
import { getButton, getVisibleText } from './support/controls';
import { openHouseFile } from './support/documentSteps';

async function openAttachment(page: Page, bytes: Uint8Array): Promise<void> {
  await openHouseFile(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach PDF').click();
  const file = { name: 'Gutachten.pdf', mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
  await getButton(page, /Gutachten.*On this device/).click();
}

test('a long PDF has canvases only for the pages near the viewport', async ({ signIn }) => {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < 50; index++) pdf.addPage();
  const page = await signIn('employee');
  await openAttachment(page, await pdf.save());
  const frames = page.getByRole('document', { name: /Gutachten/ }).locator('div');
  await expect(frames.first().locator('canvas')).toBeVisible();
  await expect(frames.last().locator('canvas')).toHaveCount(0);

  await frames.last().scrollIntoViewIfNeeded();

  await expect(frames.last().locator('canvas')).toBeVisible();
  await expect(frames.first().locator('canvas')).toHaveCount(0);
});

test('a damaged PDF shows an error in place of its pages', async ({ signIn }) => {
  const page = await signIn('employee');

  await openAttachment(page, Buffer.from('%PDF-1.7 truncated'));

  await expect(getVisibleText(page, /The file is damaged/)).toBeVisible();
});
