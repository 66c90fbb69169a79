import type { Page } from '@playwright/test';
import { toTimestamp } from '../../src/domain/dates/calendarDate';
import { startServerProcess } from '../support/serverProcess';
import type { JourneyDistrict } from './support';
import { test as base, expect, getToday, goOffline, goOnline, submitSignIn } from './support';

const test = base.extend<{ secondServerUrl: string }>({
  secondServerUrl: async ({ server }, use) => {
    const serverProcess = await startServerProcess(server.options);
    await use(serverProcess.url);
    await serverProcess.stop();
  },
});

function findFirstAppointment({ batch, employee }: JourneyDistrict) {
  const start = toTimestamp(getToday(), '08:00');
  const appointment = batch.appointment!.find(
    (candidate) => candidate.userId === employee.id && candidate.start === start,
  )!;
  const { street, houseNo } = batch.property!.find(({ id }) => id === appointment.propertyId)!;
  return { id: appointment.id, streetLine: `${street} ${houseNo}` };
}

function getNotification(page: Page, title: string) {
  return page
    .getByRole('region', { name: 'Notification banners' })
    .getByRole('button', { name: title });
}

test('check 2: a change made on another server process arrives as a push message', async ({
  district,
  openApp,
  secondServerUrl,
  signIn,
}) => {
  const { streetLine } = findFirstAppointment(district);
  const employeePage = await signIn('employee');
  const masterPage = await openApp();
  await masterPage.getByRole('textbox', { name: 'Server address' }).fill(secondServerUrl);
  await submitSignIn(masterPage, district.master);

  await masterPage.getByText(district.employee.name).click();
  await masterPage
    .getByRole('button', { name: new RegExp(`^Next stop: ${streetLine},`) })
    .waitFor();
  await masterPage.getByRole('button', { name: 'Edit appointment' }).first().click();
  await masterPage.getByRole('button', { name: 'Start: 08:00' }).click();
  await masterPage.getByRole('textbox', { name: 'Start' }).fill('16:15');
  await masterPage.getByRole('button', { name: 'Done', exact: true }).click();
  await masterPage.getByRole('button', { name: 'Save' }).click();

  const notification = getNotification(employeePage, 'Appointment changed');
  await expect(notification).toContainText(new RegExp(`${streetLine} .* 16:15`));
  await notification.click();
  await expect(employeePage.getByRole('heading', { name: streetLine })).toBeVisible();
  await expect(employeePage.getByText('Today, 16:15').first()).toBeVisible();
  await masterPage.close();
});

test('a cancellation made while the device was offline is shown on reconnecting', async ({
  district,
  signIn,
}) => {
  const { id, streetLine } = findFirstAppointment(district);
  const page = await signIn('employee');

  await goOffline(page);
  await district.write((writer) => writer.updateRecord('appointment', id, { status: 'cancelled' }));
  await goOnline(page);

  await expect(getNotification(page, 'Appointment cancelled')).toContainText(streetLine);
});
