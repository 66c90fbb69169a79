import type { Page } from '@playwright/test';
import { expect, goOffline, goOnline, test } from './support';
import { chooseListFile } from './support/customerList';

const HEADER = 'Kd-Nr;Anschrift;PLZ;Ort;Betreiber;Medium;kW';
const BOILER_ROW = '0071;Färberstraße 8;4105;Leipzig;Krüger, Hélène;Heizöl;19,5';
const STOVE_ROW = '0071;Färberstraße 8;4105;Leipzig;Krüger, Hélène;Holz;6';

async function openImportScreen(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Import/ }).click();
}

test('a list with a problem is imported only once it is corrected', async ({ signIn }) => {
  const page = await signIn('master');
  await openImportScreen(page);

  await chooseListFile(page, 'Choose file', [
    HEADER,
    BOILER_ROW,
    STOVE_ROW.replace('0071', '7,1E+11'),
  ]);
  await expect(page.getByText('Row 3 · Kd-Nr')).toBeVisible();
  await expect(page.getByText('A spreadsheet turned this into “7,1E+11”.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import now' })).toBeHidden();

  await chooseListFile(page, 'Choose corrected file', [HEADER, BOILER_ROW, STOVE_ROW]);
  await expect(page.getByRole('button', { name: 'Import now' })).toBeVisible();
});

test('a master maps a column and imports the list', async ({ signIn }) => {
  const page = await signIn('master');
  await openImportScreen(page);
  await chooseListFile(page, 'Choose file', [HEADER, BOILER_ROW, STOVE_ROW]);
  await page.getByRole('radio', { name: 'Columns' }).click();
  await page.getByRole('button', { name: 'Medium: Do not import' }).click();
  await page.getByRole('radio', { name: 'Fireplace', exact: true }).click();
  await page.getByRole('radio', { name: 'Fuel' }).click();
  await expect(page.getByRole('button', { name: 'Medium: Fuel' })).toBeVisible();

  await page.getByRole('radio', { name: 'Preview' }).click();
  await expect(page.getByText(/oil\s· 19\.5 kW/i)).toBeVisible();
  await page.getByRole('button', { name: 'Import now' }).click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await expect(page.getByText('2 new')).toBeVisible();

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('searchbox').fill('Färber');
  await expect(page.getByText('Färberstraße 8')).toBeVisible();
});

test('an import waits for a connection and keeps the chosen list', async ({ signIn }) => {
  const page = await signIn('master');
  await openImportScreen(page);
  await chooseListFile(page, 'Choose file', [HEADER, BOILER_ROW]);
  await expect(page.getByText('Ready to import')).toBeVisible();

  await goOffline(page);
  await expect(page.getByText('Importing needs a connection to the server.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import now' })).toBeDisabled();

  await goOnline(page);
  await page.getByRole('button', { name: 'Import now' }).click();
  await expect(page.getByText('Import complete')).toBeVisible();
});

test('the preview of a later list shows its changes and the cells to review', async ({
  signIn,
}) => {
  const page = await signIn('master');
  await openImportScreen(page);
  await chooseListFile(page, 'Choose file', [HEADER, BOILER_ROW]);
  await page.getByRole('button', { name: 'Import now' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await openImportScreen(page);
  await chooseListFile(page, 'Choose file', [HEADER, BOILER_ROW.replace('19,5', '4,8-24')]);

  await expect(page.getByText('from “19.5” to “24”')).toBeVisible();
  await expect(page.getByText('“4,8-24” is read as 24.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import now' })).toBeEnabled();
});
