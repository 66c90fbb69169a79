// First, because it installs the native stand-ins and turns off the cleanup after each test.
import { startApp, stopApp, type PhoneApp } from './support/phoneApp';

import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import * as ExpoNotifications from 'expo-notifications';
import { addDays, toLocalDate, toTimestamp } from '../../src/domain/dates/calendarDate';
import { startDistrictServer, type DistrictServer } from './support/districtServer';
import { cutLongPoll } from './support/nativeNetworking';
import { runBackgroundTasks } from './support/nativeTasks';
import { expectContent, WAIT_OPTIONS } from './support/renderedViews';

const { addNotificationResponseReceivedListener, scheduleNotificationAsync } =
  jest.mocked(ExpoNotifications);

let server: DistrictServer;
let app: PhoneApp;
/** The signed-in master's stop at Kastanienallee 1. */
let stop: { propertyId: string; appointmentId: string };

beforeAll(async () => {
  server = await startDistrictServer();
  app = await startApp(server.url);
  const { id: propertyId } = server.batch.property!.find(
    ({ street, houseNo }) => street === 'Kastanienallee' && houseNo === '1',
  )!;
  const appointment = server.batch.appointment!.find((record) => record.propertyId === propertyId)!;
  stop = { propertyId, appointmentId: appointment.id };
  await expectContent('Kastanienallee 1');
}, 180_000);

beforeEach(() => scheduleNotificationAsync.mockClear());
afterAll(() => stopApp(app).finally(server.stop));

function moveAppointment(startTime: string, endTime: string): Promise<void> {
  const tomorrow = addDays(toLocalDate(new Date()), 1);
  return server.updateAppointment({
    id: stop.appointmentId,
    start: toTimestamp(tomorrow, startTime),
    end: toTimestamp(tomorrow, endTime),
  });
}

function listNotificationBodies(): unknown[] {
  return scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.body);
}

function tapLastNotification(): void {
  const [request] = scheduleNotificationAsync.mock.lastCall!;
  const [listener] = addNotificationResponseReceivedListener.mock.lastCall!;
  listener({ notification: { request } } as ExpoNotifications.NotificationResponse);
}

test('a change on the server shows a notification, whose tap opens the new time', async () => {
  app.openRoute('Settings');

  await moveAppointment('16:15', '16:45');
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled(), WAIT_OPTIONS);
  tapLastNotification();

  expect(listNotificationBodies()).toEqual([expect.stringMatching(/^Kastanienallee 1 .*16:15/)]);
  await expectContent('House file');
  await expectContent(/\d{4}, 16:15–16:45/);
});

describe('while the long poll is cut, the background task', () => {
  beforeAll(cutLongPoll);

  test('reports success only after it has notified', async () => {
    await moveAppointment('17:15', '17:45');
    expect(listNotificationBodies()).toEqual([]);

    expect(await runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);

    expect(listNotificationBodies()).toEqual([expect.stringContaining('17:15–17:45')]);
  });

  test('notifies of a change once', async () => {
    await moveAppointment('18:15', '18:45');

    await runBackgroundTasks();
    await runBackgroundTasks();

    expect(listNotificationBodies()).toHaveLength(1);
  });

  test('pulls the change', async () => {
    await moveAppointment('19:15', '19:45');

    await runBackgroundTasks();

    app.openRoute('Property', stop);
    await expectContent('19:15–19:45');
  });
});
