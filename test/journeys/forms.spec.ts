import type { Page } from '@playwright/test';
import { DAY_MS } from '../../src/domain/dates/durations';
import { getEnergyLawCheckId } from '../../src/services/energyLaw/energyLawChecks';
import { expect, getToday, syncNow, test } from './support';
import { setDeviceClockError } from './support/clock';
import { getButton, getField, getRow, pickDateOrTime, pressButton } from './support/controls';
import type { JourneyDistrict } from './support/district';
import { pressKeys } from './support/measurementSteps';
import { openNextStop } from './support/visitSteps';

const getPropertyId = (district: JourneyDistrict) => district.batch.property![0].id;

async function findFirstAppointmentId(district: JourneyDistrict): Promise<string> {
  const filter = { propertyId: getPropertyId(district), status: 'planned' };
  return (await district.readRows<{ id: string }>('appointment', filter))[0].id;
}

async function typeAppointmentNotes(page: Page, notes: string): Promise<void> {
  await page.getByRole('button', { name: 'Edit appointment' }).first().click();
  await getField(page, 'Notes').fill(notes);
}

test('a change that arrives while an editor is open is shown as a conflict', async ({
  signIn,
  district,
}) => {
  const { id } = district.batch.contact![0];
  const page = await signIn('employee');
  await openNextStop(page);
  await page
    .getByRole('button', { name: /Müller Operator/ })
    .first()
    .click();
  await getField(page, 'Phone').fill('040 111');
  await district.write((writer) => writer.updateRecord('contact', id, { phone: '040 222' }));
  await syncNow(page);

  await pressButton(page, 'Save');
  await page.getByText('Saved', { exact: true }).waitFor();
  await pressButton(page, 'Back');

  await page.getByRole('button', { name: /^1 conflict to check/ }).click();
  await expect(page.getByText('040 222')).toBeVisible();
});

test("the appointment editor does not undo the master's change", async ({ signIn, district }) => {
  const id = await findFirstAppointmentId(district);
  const page = await signIn('employee');
  await typeAppointmentNotes(page, 'Ring twice');
  await district.write((writer) => writer.updateRecord('appointment', id, { notes: 'Key' }));
  await syncNow(page);

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^1 conflict to check/ })).toBeVisible();
  expect(await district.readRows('appointment', { id })).toMatchObject([{ notes: 'Key' }]);
});

test('cancelling an appointment saves the typed note', async ({ signIn, district }) => {
  const id = await findFirstAppointmentId(district);
  const page = await signIn('employee');
  await typeAppointmentNotes(page, 'Customer is ill');

  await pressButton(page, 'Cancel appointment');

  await expect
    .poll(() => district.readRows('appointment', { id }))
    .toMatchObject([{ status: 'cancelled', notes: 'Customer is ill' }]);
});

test('planning an appointment again saves the chosen date', async ({ signIn, district }) => {
  const id = await findFirstAppointmentId(district);
  await district.write((writer) => writer.updateRecord('appointment', id, { status: 'cancelled' }));
  const page = await signIn('employee');
  await page.getByRole('button', { name: 'Edit appointment' }).first().click();
  await pickDateOrTime(page, 'Date', '2027-03-17');

  await pressButton(page, 'Plan again');

  await expect
    .poll(async () =>
      JSON.stringify(await district.readRows('appointment', { id, status: 'planned' })),
    )
    .toContain('"start":"2027-03-17');
});

test("editing an energy-law check's deadline keeps its date", async ({ signIn, district }) => {
  const propertyId = getPropertyId(district);
  const item = 'pipeInsulation';
  const check = { id: getEnergyLawCheckId(propertyId, item), checkedOn: '2027-01-15' };
  await district.write((writer) =>
    writer.createRecord('energyLawCheck', {
      ...check,
      propertyId,
      item,
      status: 'notMet',
      deadline: '2027-04-01',
    }),
  );
  const page = await signIn('employee');
  await openNextStop(page);
  await page.getByRole('tab', { name: /Energy.law/ }).click();
  await getRow(page, 'Pipe insulation').click();

  await pickDateOrTime(page, 'Deadline', '2027-06-01');
  await pressButton(page, 'Save');

  await expect
    .poll(() => district.readRows('energyLawCheck', { ...check, deadline: '2027-06-01' }))
    .toHaveLength(1);
});

test('the Measure button and the tab share one draft in a house with two boilers', async ({
  signIn,
  district,
}) => {
  const boiler = {
    kind: 'fireplace',
    fuel: 'naturalGas',
    nominalKw: 11,
    maker: 'Zweitkessel',
  } as const;
  await district.write((writer) =>
    writer.createRecord('installation', { ...boiler, propertyId: getPropertyId(district) }),
  );
  const page = await signIn('employee');
  await openNextStop(page);
  await pressButton(page, 'Measure');
  await page.getByRole('button', { name: /^Fireplace:/ }).click();
  await page.getByRole('radio', { name: /Zweitkessel/ }).click();
  await page.getByRole('textbox', { name: /^O₂/ }).click();
  await pressKeys(page, '5.1');
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Measurement' }).click();
  await getButton(page, /Zweitkessel/).click();
  await expect(page.getByText('Your unsaved entries were restored.')).toBeVisible();
  await pressButton(page, 'Save');
  await pressButton(page, 'Measure');

  await expect(page.getByRole('textbox', { name: /^O₂/ })).toHaveValue('');
});

test("a device whose clock is a year ahead says so, and uses the server's date", async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');
  await setDeviceClockError(page, 365 * DAY_MS);
  await expect(page.getByText(/It is off by a year/)).toBeVisible();

  await openNextStop(page);
  await pressButton(page, 'Invoice');
  await page.getByRole('button', { name: /^Issue without signature/ }).click();
  await getButton(page, 'Issue invoice').click();

  const filter = { propertyId: getPropertyId(district), issuedOn: getToday() };
  await expect.poll(() => district.readRows('invoice', filter)).toHaveLength(1);
});
