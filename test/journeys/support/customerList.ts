import type { Page } from '@playwright/test';

/** Presses a button of the Import screen and picks a CSV file with `lines`. */
export async function chooseListFile(page: Page, buttonName: string, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'Kundenliste.csv', mimeType: 'text/csv', buffer });
}
