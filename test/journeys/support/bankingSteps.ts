import type { Page } from '@playwright/test';

/** Picks `buffer` in the file dialog that `openDialog` opens. */
export async function chooseStatementFile(
  page: Page,
  openDialog: () => Promise<unknown>,
  buffer: Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await openDialog();
  await (await fileChooser).setFiles({ name: 'Auszug.xml', mimeType: 'text/xml', buffer });
}
