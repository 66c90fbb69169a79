import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { EntityValues } from '../../src/domain/entities/registry';
import { EVENTS_PER_BATCH, LONG_POLL_SECONDS } from '../../src/domain/push/appointmentEvent';
import { setUpSyncFixture } from '../../test/support/syncFixture';
import { logInTestAccount } from '../../test/support/testAccounts';
import { revokeDevice } from '../auth/devices';
import { startServer } from '../startServer';
import { writeToDistrict, type DistrictWriter } from '../sync/districtWriter';

const NEW_TIMES = { start: '2026-03-02T13:00:00.000Z', end: '2026-03-02T14:00:00.000Z' };
const { fixture } = setUpSyncFixture();

// On a new device, the creation of the fixture's appointment is not an event.
beforeEach(async () => {
  fixture.employee = await logInTestAccount(fixture.server, fixture.employee.user.email);
});

function writeRecords(
  work: (writer: DistrictWriter) => Promise<unknown>,
  { user } = fixture.master,
) {
  const author = { kind: 'server', userId: user.id } as const;
  return writeToDistrict(fixture.server.context, fixture.districtId, author, work);
}

function updateAppointment(changes: Partial<EntityValues<'appointment'>>, author = fixture.master) {
  const { id } = fixture.house.appointment;
  return writeRecords((writer) => writer.updateRecord('appointment', id, changes), author);
}

async function fetchBatch({ headers } = fixture.employee, after = 0) {
  return (await fixture.server.app.inject({ url: `/push/events?after=${after}`, headers })).json();
}

describe('events', () => {
  test('name the property and the new time', async () => {
    await updateAppointment(NEW_TIMES);
    const appointmentId = fixture.house.appointment.id;
    expect((await fetchBatch()).events).toEqual([
      { kind: 'changed', appointmentId, streetLine: 'Lindenstraße 2', ...NEW_TIMES },
    ]);
  });

  test.each(['cancelled', 'done'] as const)('report an appointment that is %s', async (status) => {
    await updateAppointment({ status });
    expect((await fetchBatch()).events).toMatchObject([{ kind: status }]);
  });

  test('report an appointment that was deleted with its property', async () => {
    await writeRecords((writer) => writer.deleteRecord('property', fixture.house.property.id));
    expect((await fetchBatch()).events).toMatchObject([
      { kind: 'deleted', streetLine: 'Lindenstraße 2' },
    ]);
  });

  test('report a hand-over to both employees', async () => {
    const changes = { assignedUserId: fixture.colleague.user.id };
    await writeRecords((writer) =>
      writer.updateRecord('property', fixture.house.property.id, changes),
    );

    expect((await fetchBatch(fixture.employee)).events).toMatchObject([{ kind: 'handedOver' }]);
    expect((await fetchBatch(fixture.colleague)).events).toMatchObject([{ kind: 'added' }]);
  });

  test("omit the user's own change", async () => {
    await updateAppointment(NEW_TIMES, fixture.employee);
    expect((await fetchBatch()).events).toEqual([]);
  });

  test("omit a colleague's appointment", async () => {
    await updateAppointment(NEW_TIMES);
    expect((await fetchBatch(fixture.colleague)).events).toEqual([]);
  });

  test("omit what happened before the device's first sign-in", async () => {
    await updateAppointment(NEW_TIMES);
    const tablet = await logInTestAccount(fixture.server, fixture.employee.user.email);
    expect((await fetchBatch(tablet)).events).toEqual([]);
  });

  test('are not repeated after their cursor', async () => {
    await updateAppointment(NEW_TIMES);
    const { cursor } = await fetchBatch();
    expect(await fetchBatch(fixture.employee, cursor)).toMatchObject({ events: [], cursor });
  });

  test('of a new and then moved appointment collapse into one', async () => {
    const appointment = { ...fixture.house.appointment, id: randomUUID() };
    await writeRecords((writer) => writer.createRecord('appointment', appointment));
    await writeRecords((writer) => writer.updateRecord('appointment', appointment.id, NEW_TIMES));
    expect((await fetchBatch()).events).toMatchObject([{ kind: 'added', ...NEW_TIMES }]);
  });

  test('of a large change are all counted but not all sent', async () => {
    const appointment = Array.from({ length: EVENTS_PER_BATCH + 1 }, () => ({
      ...fixture.house.appointment,
      id: randomUUID(),
    }));
    await writeRecords((writer) => writer.insertRecords({ appointment }));

    const { events, appointmentCount } = await fetchBatch();
    expect([events.length, appointmentCount]).toEqual([EVENTS_PER_BATCH, EVENTS_PER_BATCH + 1]);
  });
});

describe('an open long poll', () => {
  /** The request times out before the server's wait does, so only a signal can answer it. */
  async function openLongPoll({ url } = { url: fixture.server.url }) {
    const body = fetch(`${url}/push/events?waitSeconds=${LONG_POLL_SECONDS}`, {
      headers: fixture.employee.headers,
      signal: AbortSignal.timeout(9000),
    }).then((response) => response.json());
    expect(await Promise.race([body, delay(200, 'pending')])).toBe('pending');
    return { body };
  }

  test('is answered by a change on another server instance', async () => {
    const otherInstance = await startServer(fixture.server.options);
    const { body } = await openLongPoll(otherInstance);
    await updateAppointment(NEW_TIMES);
    expect(await body.finally(otherInstance.stop)).toMatchObject({ appointmentCount: 1 });
  });

  test('gets a change that was made while the LISTEN connection was down', async () => {
    const { body } = await openLongPoll();
    const { rowCount } = await fixture.server.context.pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
    await updateAppointment(NEW_TIMES);

    expect(rowCount).toBe(1);
    expect(await body).toMatchObject({ appointmentCount: 1 });
  });

  test('fails when its device is revoked', async () => {
    const { body } = await openLongPoll();
    await revokeDevice(fixture.server.context, fixture.districtId, fixture.employee.device.id);
    expect(await body).toMatchObject({ code: 'accessRevoked' });
  });

  test('is answered when the server shuts down', async () => {
    const otherInstance = await startServer(fixture.server.options);
    const { body } = await openLongPoll(otherInstance);
    await otherInstance.stop();
    expect(await body).toMatchObject({ events: [] });
  });
});
