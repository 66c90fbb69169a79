import { randomUUID } from 'node:crypto';
import { writeToDistrict, type DistrictWriter } from '../../../server/sync/districtWriter';
import {
  createLocalPushChannel,
  createManualPushChannel,
} from '../../../test/support/pushChannels';
import { setUpSyncFixture } from '../../../test/support/syncFixture';
import { setUpTestPhones, type TestPhone } from '../../../test/support/testPhones';
import { waitUntil } from '../../../test/support/waitUntil';
import { getRecord } from '../../database/queries/records';
import { toTimestamp } from '../../domain/dates/calendarDate';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { saveSettings } from '../settings/settingsStorage';
import { registerBackgroundSync } from './backgroundSync';
import { pullAppointment } from './pullAppointment';
import type { PushChannelFactory } from './pushService';

const DATE = '2026-03-02';
const NEW_TIMES = { start: toTimestamp(DATE, '14:00'), end: toTimestamp(DATE, '14:30') };
const { fixture } = setUpSyncFixture();
const createPhone = setUpTestPhones();

async function signInPhone(createPushChannel?: PushChannelFactory) {
  const phone = createPhone(createPushChannel);
  await phone.signIn(fixture.server, fixture.employee);
  return phone;
}

function writeFromOffice(work: (writer: DistrictWriter) => Promise<unknown>) {
  return writeToDistrict(fixture.server.context, fixture.districtId, { kind: 'office' }, work);
}

function moveAppointment() {
  const { id } = fixture.house.appointment;
  return writeFromOffice((writer) => writer.updateRecord('appointment', id, NEW_TIMES));
}

async function waitForNotifications(phone: TestPhone) {
  await waitUntil(() => phone.notifications.length > 0);
  return phone.notifications;
}

function getLocalAppointment(phone: TestPhone) {
  return getRecord(phone.getSession().store.db, 'appointment', fixture.house.appointment.id);
}

describe("over the server's channel", () => {
  test('the notification names the property and the new time', async () => {
    const phone = await signInPhone();
    await moveAppointment();

    expect(await waitForNotifications(phone)).toMatchObject([
      {
        title: 'Appointment changed',
        body: 'Lindenstraße 2 · Mon 2 Mar, 14:00–14:30',
        data: { appointmentId: fixture.house.appointment.id },
      },
    ]);
  });

  test('a deleted appointment leads to its day in the calendar', async () => {
    const phone = await signInPhone();
    const { id } = fixture.house.appointment;
    await writeFromOffice((writer) => writer.deleteRecord('appointment', id));

    const [{ data }] = await waitForNotifications(phone);
    expect(Object.keys(data)).toEqual(['date']);
  });

  test('a bulk change is one notification', async () => {
    const phone = await signInPhone();
    const appointment = [1, 2, 3, 4, 5].map(() => ({
      ...fixture.house.appointment,
      id: randomUUID(),
    }));
    await writeFromOffice((writer) => writer.insertRecords({ appointment }));
    await waitForNotifications(phone);
    await phone.getSession().push.notifyOfChanges();

    expect(phone.notifications).toMatchObject([
      { title: '5 appointments changed', body: expect.stringContaining('and 2 more') },
    ]);
  });

  test('a change made while the app was closed is shown at its launch', async () => {
    const phone = await signInPhone();
    await phone.closeApp();
    await moveAppointment();
    await phone.sessionManager.restoreSession();

    expect(await waitForNotifications(phone)).toHaveLength(1);
  });

  test('a notification is not repeated after a restart', async () => {
    const phone = await signInPhone();
    await moveAppointment();
    await waitForNotifications(phone);
    await phone.closeApp();
    await phone.sessionManager.restoreSession();
    await phone.getSession().push.notifyOfChanges();

    expect(phone.notifications).toHaveLength(1);
  });

  test('the channel reconnects after a server restart', async () => {
    const phone = await signInPhone();
    await fixture.server.restart();
    await moveAppointment();

    expect(await waitForNotifications(phone)).toHaveLength(1);
  });
});

test('over the local channel, a sync that finds a change shows the notification', async () => {
  const phone = await signInPhone(createLocalPushChannel);
  await phone.getSession().push.notifyOfChanges();
  await moveAppointment();
  await phone.getSession().sync.syncNow();

  expect(await waitForNotifications(phone)).toMatchObject([{ title: 'Appointment changed' }]);
});

test("a channel's event starts a pull", async () => {
  const channel = createManualPushChannel();
  const phone = await signInPhone(() => channel);
  await moveAppointment();

  channel.emitChange(fixture.house.appointment.id);
  await waitUntil(async () => (await getLocalAppointment(phone)).version > 1);

  expect(await getLocalAppointment(phone)).toMatchObject(NEW_TIMES);
});

test('opening a notification pulls the new time', async () => {
  const phone = await signInPhone(createManualPushChannel);
  await moveAppointment();

  const appointment = await pullAppointment(phone.getSession(), fixture.house.appointment.id);
  expect(appointment).toMatchObject(NEW_TIMES);
});

test('a notification that failed is shown after the next sync', async () => {
  const phone = await signInPhone(createManualPushChannel);
  jest.spyOn(phone.platform.notifications, 'showNotification').mockRejectedValueOnce(new Error());
  await moveAppointment();
  await phone.getSession().push.notifyOfChanges();
  await phone.getSession().sync.syncNow();

  expect(await waitForNotifications(phone)).toHaveLength(1);
});

describe('the background task of a closed app', () => {
  async function runBackgroundTask(phone: TestPhone) {
    await phone.closeApp();
    const setHandler = jest.spyOn(phone.platform.backgroundTask, 'setHandler');
    registerBackgroundSync(phone.platform, phone.sessionManager);
    const [[handler]] = setHandler.mock.calls;
    await handler();
  }

  test('pulls the change', async () => {
    const phone = await signInPhone(createManualPushChannel);
    await moveAppointment();
    await runBackgroundTask(phone);

    expect(await getLocalAppointment(phone)).toMatchObject(NEW_TIMES);
  });

  test('notifies in the language of the settings', async () => {
    const phone = await signInPhone(createManualPushChannel);
    await saveSettings(phone.platform.secureStorage, { ...DEFAULT_SETTINGS, language: 'de' });
    await moveAppointment();
    await runBackgroundTask(phone);

    expect(phone.notifications).toMatchObject([{ title: 'Termin geändert' }]);
  });
});
