import type { Page } from '@playwright/test';
import { addDays, toTimestamp } from '../../src/domain/dates/calendarDate';
import { DAY_MS } from '../../src/domain/dates/durations';
import {
  advanceClock,
  expect,
  getToday,
  goOffline,
  goOnline,
  test,
  VIEWPORTS,
  waitForSync,
} from './support';
import { pickProperty } from './support/appointmentEditor';
import { fillFields, pickDateOrTime, pressButton } from './support/controls';
import { openNextStop } from './support/visitSteps';

const FIRST_APPOINTMENT = /^08:00–\d\d:\d\d Lindenstraße 1 /;

async function openFirstAppointmentEditor(page: Page) {
  await page.getByRole('button', { name: 'Edit appointment' }).first().click();
}

test("check 1: signing in syncs and shows the user's appointments", async ({ signIn }) => {
  const page = await signIn('employee');

  await expect(page.getByRole('button', { name: /^All synced · Last sync/ })).toBeVisible();
  await expect(page.getByRole('button', { name: FIRST_APPOINTMENT })).toBeVisible();
  await expect(page.getByText('Amselweg')).toHaveCount(0);
});

test('the empty state leads to a first appointment at a new property', async ({
  signIn,
  district,
}) => {
  await district.write(async (writer) => {
    for (const { id } of district.batch.appointment!) await writer.deleteRecord('appointment', id);
  });
  const page = await signIn('employee');

  await expect(page.getByText('No appointments yet')).toBeVisible();
  await page.getByRole('button', { name: 'Create appointment' }).click();
  await page.getByRole('button', { name: /^Property:/ }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Köhlerweg');
  await page.getByRole('button', { name: 'New property' }).click();
  await fillFields(page, {
    Street: 'Köhlerweg',
    'House number': '7',
    Postcode: '01067',
    City: 'Dresden',
  });
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Property: Köhlerweg 7, 01067 Dresden' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^08:00–08:30 Köhlerweg\s7/ })).toBeVisible();
});

test.describe('a day of five stops', () => {
  test.use({ districtSize: 12 });

  test('a small phone shows four appointments above the tab bar', async ({ signIn, district }) => {
    const page = await signIn('master', { viewport: VIEWPORTS.phone });
    await page.getByRole('button', { name: /^All synced/ }).waitFor();
    await page.getByRole('checkbox', { name: district.employee.name }).click();
    await page.getByRole('button', { name: FIRST_APPOINTMENT }).waitFor();

    const row = page.getByRole('button', { name: /^\d\d:\d\d–/ }).nth(3);
    const tab = (await page.getByRole('tab', { name: 'Calendar' }).boundingBox())!;
    const readRowBottom = () => row.evaluate((element) => element.getBoundingClientRect().bottom);

    // The master's own rows stay until the employee's have loaded.
    await expect.poll(readRowBottom).toBeLessThanOrEqual(tab.y);
  });

  test('a follow-up warns of an overlap', async ({ signIn }) => {
    const page = await signIn('employee');
    await openNextStop(page);
    await pressButton(page, 'No access');

    await pickDateOrTime(page, 'Date', getToday());
    await pickDateOrTime(page, 'Time', '09:10');

    await expect(page.getByText(/^Overlaps with Lindenstraße 2a,\s09:00/)).toBeVisible();
  });
});

test("a tablet shows the next stop beside the day, and the week's days side by side", async ({
  signIn,
}) => {
  const page = await signIn('employee', { viewport: VIEWPORTS.tablet });
  const addressHeading = page.getByRole('heading', { name: 'Lindenstraße 1' });
  await expect(addressHeading).toBeVisible();

  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  // The banner above the days can change its height between the two measurements.
  await expect(async () => {
    const monday = (await page.getByRole('button', { name: /^Monday/ }).boundingBox())!;
    const sunday = (await page.getByRole('button', { name: /^Sunday/ }).boundingBox())!;
    expect(sunday.y).toBe(monday.y);
    expect(sunday.x + sunday.width).toBeLessThan(VIEWPORTS.tablet.width);
  }).toPass();

  await expect(addressHeading).toBeHidden();
  await page.getByRole('button', { name: '08:00, Lindenstraße 1, Planned' }).click();
  await expect(addressHeading).toBeVisible();
});

test('the editor warns of an overlap and of a time outside the preferred window', async ({
  signIn,
  district,
}) => {
  const [property] = await district.readRows<{ id: string }>('property', { customerNo: '10001' });
  await district.write((writer) =>
    writer.updateRecord('property', property.id, { preferredWindow: '12:00-17:00' }),
  );
  const page = await signIn('employee');

  await page.getByRole('button', { name: 'New appointment' }).click();
  await pickProperty(page, '10001');
  await pickDateOrTime(page, 'Start', '08:10');

  await expect(page.getByText(/^Overlaps with Lindenstraße 1,\s08:00/)).toBeVisible();
  await expect(page.getByText('Outside the customer’s preferred time: 12:00–17:00.')).toBeVisible();
});

test("a new appointment's proposed time follows its date until a time is set", async ({
  signIn,
}) => {
  const page = await signIn('employee');
  await page.getByRole('button', { name: 'New appointment' }).click();

  await pickDateOrTime(page, 'Date', '2021-03-01');
  await expect(page.getByRole('button', { name: 'Start: 08:00' })).toBeVisible();

  await pickDateOrTime(page, 'Start', '10:00');
  await pickDateOrTime(page, 'Date', '2021-03-02');
  await page.getByRole('button', { name: 'Date: 02/03/2021' }).waitFor();
  await expect(page.getByRole('button', { name: 'Start: 10:00' })).toBeVisible();
});

test('an appointment keeps its local time when it moves into daylight-saving time', async ({
  signIn,
  district,
}) => {
  const page = await signIn('employee');

  await openFirstAppointmentEditor(page);
  await pickDateOrTime(page, 'Date', '2021-03-28');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Moved');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Appointment saved')).toBeVisible();
  await waitForSync(page);

  const [appointment] = await district.readRows('appointment', { notes: 'Moved' });
  expect(new Date(appointment.start as string).toISOString()).toBe('2021-03-28T06:00:00.000Z');
});

test('an appointment cancelled offline is marked until it is sent', async ({ signIn }) => {
  const page = await signIn('employee');
  await goOffline(page);

  await openFirstAppointmentEditor(page);
  await page.getByRole('button', { name: 'Cancel appointment' }).click();
  const card = page.getByRole('button', { name: /Lindenstraße 1 Cancelled / });
  await expect(card).toContainText('Not synced yet');

  await goOnline(page);
  await expect(card).not.toContainText('Not synced yet');
});

test('an appointment is deleted after a confirmation', async ({ signIn }) => {
  const page = await signIn('employee');

  await openFirstAppointmentEditor(page);
  await page.getByRole('button', { name: 'Delete appointment' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
  await expect(page.getByRole('button', { name: FIRST_APPOINTMENT })).toHaveCount(0);
});

test('an app that is opened a week later shows that day', async ({ signIn, district }) => {
  const date = addDays(getToday(), 7);
  await district.write((writer) =>
    writer.createRecord('appointment', {
      propertyId: district.batch.property![0].id,
      userId: district.employee.id,
      start: toTimestamp(date, '06:00'),
      end: toTimestamp(date, '06:30'),
    }),
  );
  const page = await signIn('employee');
  await advanceClock(7 * DAY_MS, page);
  await expect(page.getByRole('button', { name: /^06:00–06:30 Lindenstraße 1 / })).toBeVisible();
});
