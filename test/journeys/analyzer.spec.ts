import type { Page } from '@playwright/test';
import { buildTestoJson, SAMPLE_CHANNELS } from '../../dev/standIns/analyzer/sampleReadings';
import { SIMULATED_DEVICE } from '../../dev/standIns/analyzer/simulatedRadio';
import { expect, test, waitForSync } from './support';
import { getButton, getField } from './support/controls';
import {
  GAS_CUSTOMER,
  openMeasurementTab,
  openRoutineForm,
  readVisitMeasurements,
} from './support/measurementSteps';

async function setAnalyzerFault(page: Page, fault: string): Promise<void> {
  await getButton(page, 'Simulator').click();
  await page.getByLabel('Analyzer fault').selectOption(fault);
  await getButton(page, 'Simulator').click();
}

test('check 6: scanning an analyzer code fills the values, with the source "qr"', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /QR interface/ }).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await openRoutineForm(page, GAS_CUSTOMER);

  await getButton(page, 'Scan QR code').click();
  await getButton(page, 'testo 300 code').click();
  await getButton(page, /1\. BImSchV/).click();
  await expect(getField(page, 'CO measured')).toHaveValue('12');

  await getButton(page, 'Save').click();
  await expect(page.getByText('Measurement saved: Passed')).toBeVisible();
  await waitForSync(page);
  expect(await readVisitMeasurements(district)).toMatchObject([
    { source: 'qr', values: { o2_pct: 4, co_ppm: 12, flueTemp_C: 190, draught_Pa: -8.5 } },
  ]);
});

test('once an analyzer is paired, one tap imports and one more saves', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /Analyzer model/).click();
  await page.getByRole('radio', { name: 'testo 300' }).click();
  await getButton(page, /Paired device/).click();
  await getButton(page, SIMULATED_DEVICE.name).click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await openMeasurementTab(page, GAS_CUSTOMER);

  await getButton(page, 'Import from analyzer').click();
  await expect(getField(page, 'Flue-gas loss')).toHaveValue('8.1');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Measurement saved: Passed')).toBeVisible();
  await waitForSync(page);
  expect(await readVisitMeasurements(district)).toMatchObject([
    { source: 'device', analyzerId: 'TT 3661004711 HH1 2027-01' },
  ]);
});

test('each Bluetooth fault has its own message and keeps what was typed', async ({ signIn }) => {
  const page = await signIn('employee', { settings: { analyzerModel: 'a' } });
  await openRoutineForm(page, GAS_CUSTOMER);
  await getField(page, 'O₂').fill('7.7');
  const sheetAlert = page.getByRole('dialog').getByRole('alert');

  async function expectManualEntry(message: string): Promise<void> {
    await expect(sheetAlert).toContainText(message);
    await getButton(page, 'Enter manually').click();
    await expect(getField(page, 'O₂')).toHaveValue('7.7');
  }

  await setAnalyzerFault(page, 'Link lost');
  await getButton(page, 'Import from analyzer').click();
  await expect(sheetAlert).toContainText('No analyzer is paired');
  await getButton(page, 'Pair analyzer').click();
  await getButton(page, SIMULATED_DEVICE.name).click();
  await expectManualEntry('The connection to the analyzer was lost');

  for (const [fault, message] of [
    ['Bluetooth off', 'Bluetooth is off'],
    ['Permission denied', 'no permission to use Bluetooth'],
  ]) {
    await setAnalyzerFault(page, fault);
    await getButton(page, 'Import from analyzer').click();
    await expectManualEntry(message);
  }

  await setAnalyzerFault(page, 'No answer');
  await page.clock.install();
  await getButton(page, 'Import from analyzer').click();
  await expect(page.getByText('Reading from testo 300')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expectManualEntry('did not answer within 20 seconds');
});

test("the maker's app fills the form", async ({ signIn }) => {
  const page = await signIn('employee', { settings: { analyzerModel: 'c' } });
  await openRoutineForm(page, GAS_CUSTOMER);
  await getButton(page, 'Import from analyzer').click();
  await expect(getField(page, 'O₂')).toHaveValue('4');
  await expect(getButton(page, 'Scan QR code')).toBeHidden();
});

test("the maker's file fills the form, and a value out of range is marked", async ({ signIn }) => {
  const page = await signIn('employee', { settings: { analyzerModel: 'c' } });
  await openRoutineForm(page, GAS_CUSTOMER);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import a file').click();
  const buffer = Buffer.from(buildTestoJson('Abgas', SAMPLE_CHANNELS['Values out of range']));
  await (await fileChooser).setFiles({ name: 'Abgas.tjf', mimeType: 'text/plain', buffer });
  await expect(getField(page, 'O₂')).toHaveValue('48.3');
  await expect(getField(page, 'O₂')).toHaveAttribute('aria-invalid', 'true');
});

test('after an unknown code, the next scan fills the values', async ({ signIn }) => {
  const page = await signIn('employee', { settings: { qrInterface: true } });
  await openRoutineForm(page, GAS_CUSTOMER);
  await getButton(page, 'Scan QR code').click();
  await getButton(page, 'Unknown code').click();
  await expect(getButton(page, 'Share the code as text')).toBeVisible();

  await getButton(page, 'Try again').click();
  await getButton(page, 'Text code, oil').click();
  await expect(getField(page, 'CO measured')).toHaveValue('856');
});
