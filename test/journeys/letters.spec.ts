import type { Page } from '@playwright/test';
import { expect, goOffline, goOnline, readPdf, test, waitForSync } from './support';
import { getButton, getField, getVisibleText, pressButton } from './support/controls';
import { openHouseFile } from './support/documentSteps';
import { GAS_CUSTOMER, openMeasurementTab } from './support/measurementSteps';
import { openSetting } from './support/settingsSteps';

async function saveLeakRate(page: Page, leakRate: string): Promise<void> {
  await getField(page, 'Leak rate').fill(leakRate);
  await pressButton(page, 'Save');
}

async function measureFailingLeak(page: Page): Promise<void> {
  await openMeasurementTab(page, GAS_CUSTOMER);
  await pressButton(page, 'Gas inspection');
  await saveLeakRate(page, '2,5');
}

async function sendShownDocument(page: Page, address: string): Promise<void> {
  await pressButton(page, 'E-mail');
  await getField(page, 'E-mail address').fill(address);
  await pressButton(page, 'Send');
}

test('a mailed defect notice is replaced after a correction, and its defect taken back', async ({
  signIn,
  smtp,
  district,
}) => {
  const address = `notice.${district.id}@example.com`;
  const page = await signIn('employee');
  async function openNotice(): Promise<void> {
    await getButton(page, /^Defect recorded/).click();
    await pressButton(page, 'More');
    await pressButton(page, 'Defect notice');
  }
  async function correctFromNotice(leakRate: string): Promise<void> {
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pressButton(page, 'Correct');
    await saveLeakRate(page, leakRate);
  }
  const readMailedText = async () =>
    (await readPdf((await smtp.takeMessage(address)).attachments[0].content)).text;

  await measureFailingLeak(page);
  await pressButton(page, 'Record defect');
  await openNotice();
  await sendShownDocument(page, address);
  expect(await readMailedText()).toContain('2,5');

  await correctFromNotice('6,5');
  await openNotice();
  await expect(getVisibleText(page, `${address} got an earlier version`)).toBeVisible();
  await sendShownDocument(page, address);
  expect(await readMailedText()).toMatch(/Berichtigt.*Unmittelbare Gefahr.*6,5/);

  await correctFromNotice('0');
  await pressButton(page, 'Take back defect');
  await page.getByText('Defect taken back').waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'House file' }).click();
  await expect(getButton(page, /^Mängelmeldung/)).toContainText(['Outdated', 'Replaced']);
});

test('a queued e-mail warns of a second one, and is withdrawn', async ({ signIn, district }) => {
  const address = `withdrawn.${district.id}@example.com`;
  const page = await signIn('employee');
  await openHouseFile(page);
  await getButton(page, /^Anlagenverzeichnis/).click();
  await goOffline(page);
  await sendShownDocument(page, address);

  await pressButton(page, 'E-mail');
  await getField(page, 'E-mail address').fill(address);
  await expect(getVisibleText(page, 'is already queued for this address')).toBeVisible();
  await page.keyboard.press('Escape');
  await pressButton(page, 'Withdraw');
  await goOnline(page);

  await expect(getVisibleText(page, 'E-mail withdrawn')).toBeVisible();
});

test('the master restores a deleted measurement from the archive', async ({ signIn, district }) => {
  const page = await signIn('master');
  await measureFailingLeak(page);
  await pressButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('restore it from the archive');
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await getButton(page, 'Gas inspection').waitFor();
  await waitForSync(page);

  await pressButton(page, 'Back');
  await openSetting(page, 'Archive');
  await pressButton(page, 'Restore');

  await expect(page.getByText('The archive is empty')).toBeVisible();
  expect(await district.readRows('measurement', { values: { leakRate_lh: 2.5 } })).toHaveLength(1);
});
