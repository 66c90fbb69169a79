import type { Page } from '@playwright/test';
import {
  expect,
  goOffline,
  goOnline,
  queryDevice,
  readShownPdf,
  test,
  VIEWPORTS,
  waitForSync,
} from './support';
import { pickProperty } from './support/appointmentEditor';
import { getButton, getField, getVisibleText } from './support/controls';
import {
  GAS_CUSTOMER,
  getKeypad,
  OIL_CUSTOMER,
  openMeasurementTab,
  openRoutineForm,
  pressKeys,
  readVisitMeasurements,
} from './support/measurementSteps';

test('check 3: an appointment and a measurement made in airplane mode reach the server', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await goOffline(page);
  await getButton(page, 'New appointment').click();
  await pickProperty(page, '10001');
  await getField(page, 'Notes').fill('Made offline');
  await getButton(page, 'Save').click();

  await openRoutineForm(page, OIL_CUSTOMER);
  await getField(page, 'O₂').fill('4');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Measurement saved')).toBeVisible();
  expect(await queryDevice(page, 'select entity from syncOp order by entity')).toEqual([
    { entity: 'appointment' },
    { entity: 'measurement' },
  ]);

  await goOnline(page);
  await waitForSync(page);
  expect(await district.readRows('appointment', { notes: 'Made offline' })).toHaveLength(1);
  expect(await readVisitMeasurements(district)).toMatchObject([{ values: { o2_pct: 4 } }]);
});

test('check 4: next moves the focus, and the keypad covers less than 35 % of the screen', async ({
  signIn,
}) => {
  const page = await signIn('employee', { settings: { scale: 1.5 } });
  await openRoutineForm(page, GAS_CUSTOMER);

  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await getField(page, 'O₂').click();
    for (const nextField of ['CO measured', 'Flue temperature', 'Air temperature', 'Draught']) {
      await getButton(page, 'Next').click();
      await expect(getField(page, nextField)).toBeFocused();
      await expect(getField(page, nextField)).toBeInViewport({ ratio: 0.95 });
    }
    const keypadBox = await getKeypad(page).boundingBox();
    expect((viewport.height - keypadBox!.y) / viewport.height).toBeLessThan(0.35);
  }
  await expect(getField(page, 'O₂')).toHaveAttribute('inputmode', 'none');
});

test('check 5: an O₂ of 25 marks the field and blocks saving', async ({ signIn, district }) => {
  const page = await signIn('employee');
  await openRoutineForm(page, GAS_CUSTOMER);
  await getField(page, 'O₂').click();
  await pressKeys(page, '25 12');
  await getButton(page, 'Save').click();

  await expect(getField(page, 'O₂')).toHaveAttribute('aria-invalid', 'true');
  await expect(getField(page, 'O₂')).toBeFocused();
  await expect(page.getByText('Allowed: 0 to 21 %')).toBeVisible();
  await waitForSync(page);
  expect(await readVisitMeasurements(district)).toEqual([]);
});

test('readings taken offline survive a reload and reach PostgreSQL and the master', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await goOffline(page);

  await openRoutineForm(page, GAS_CUSTOMER);
  await getField(page, 'O₂').click();
  await pressKeys(page, '4.0 12 190 20');
  await expect(getButton(page, /^Passed.*8\.1\s%/)).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Measurement saved: Passed')).toBeVisible();
  await page.reload();

  await openRoutineForm(page, OIL_CUSTOMER);
  await getField(page, 'O₂').click();
  await pressKeys(page, '9.2 856');
  await expect(getButton(page, /^Failed.*1523\sppm/)).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Measurement saved: Failed')).toBeVisible();
  await page.reload();

  expect(await readVisitMeasurements(district)).toEqual([]);
  await goOnline(page);
  await waitForSync(page);
  expect(await readVisitMeasurements(district)).toMatchObject([
    { passed: true, values: { loss_pct: 8.1 } },
    { passed: false, values: { coUndiluted_ppm: 1523 } },
  ]);

  const masterPage = await signIn('master');
  await masterPage.getByRole('tab', { name: 'Contacts' }).click();
  await masterPage.getByRole('searchbox').fill('Lindenstraße');
  await openMeasurementTab(masterPage, /^Lindenstraße.*Müller/);
  await expect(getButton(masterPage, /Passed.*8\.1\s%/).first()).toBeVisible();
  await getButton(masterPage, 'Back').click();
  await openMeasurementTab(masterPage, /^Lindenstraße.*Petersen/);
  await expect(getButton(masterPage, /Failed.*1523\sppm/)).toBeVisible();
});

test('a draft survives a reload, and is gone once it is saved', async ({ signIn }) => {
  const page = await signIn('employee');
  await openRoutineForm(page, GAS_CUSTOMER);
  await getField(page, 'O₂').fill('4,5');
  await expect
    .poll(() => queryDevice(page, "select key from localValue where key like 'draft:%'"))
    .toHaveLength(1);
  await page.reload();

  await openRoutineForm(page, GAS_CUSTOMER);
  await expect(getField(page, 'O₂')).toHaveValue('4.5');
  await getButton(page, 'Save').click();
  await getButton(page, 'Measure').click();
  await expect(getField(page, 'O₂')).toHaveValue('');
});

async function saveGasLeak(page: Page): Promise<void> {
  await openMeasurementTab(page, GAS_CUSTOMER);
  await getButton(page, 'Gas inspection').click();
  await getField(page, 'Leak rate').fill('2,5');
  await getField(page, 'Meter number').fill('7GMT0042');
  await getButton(page, 'All OK').click();
  await getButton(page, 'Save').click();
}

test('a gas leak gets its defect', async ({ signIn }) => {
  const page = await signIn('employee');
  await saveGasLeak(page);

  await getButton(page, 'Record defect').click();
  await expect(getButton(page, /Defect recorded/)).toBeVisible();
});

test('a gas inspection gets its report', async ({ signIn }) => {
  const page = await signIn('employee');
  await saveGasLeak(page);
  await getButton(page, 'Gas inspection report').click();
  expect((await readShownPdf(page)).text).toContain('7GMT0042');
  await getButton(page, 'Back').click();
});

test('a corrected measurement keeps its earlier values', async ({ signIn }) => {
  const page = await signIn('employee');
  await saveGasLeak(page);
  await getButton(page, 'Correct').click();
  await getField(page, 'Leak rate').fill('0,2');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /Before the correction/)).toBeVisible();
});

test('a measurement is deleted after a confirmation', async ({ signIn, district }) => {
  const page = await signIn('employee');
  await saveGasLeak(page);
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getButton(page, 'Gas inspection')).toBeVisible();
  await waitForSync(page);
  expect(await readVisitMeasurements(district)).toEqual([]);
});

test('a new appliance is added from the form, whose fields then follow its fuel', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await openMeasurementTab(page, GAS_CUSTOMER);
  await getButton(page, 'New installation').click();
  await getField(page, 'O₂').fill('8');
  await getButton(page, 'Add fireplace').click();
  await getButton(page, /^Fuel:/).click();
  await page.getByRole('radio', { name: /pellets/i }).click();
  await getButton(page.getByRole('dialog'), 'Save').click();

  await getField(page, 'Dust').fill('0,015');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Measurement saved: Incomplete')).toBeVisible();
  await waitForSync(page);
  expect(await readVisitMeasurements(district)).toMatchObject([
    {
      type: 'newInstallation',
      limits: { fuel: 'pellets' },
      values: { o2_pct: 8, dust_gm3: 0.015 },
    },
  ]);
});
