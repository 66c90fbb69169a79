import { randomUUID } from 'node:crypto';
import { setUpOfficeFixture } from '../../../test/support/officeFixture';
import { listPulledRecords, pullPage } from '../../../test/support/syncRequests';
import { deactivateUser } from '../../auth/users';

const TIMES = { start: '2026-03-04T07:00:00.000Z', end: '2026-03-04T07:30:00.000Z' };
const LATER_TIMES = { start: '2026-03-05T07:00:00.000Z', end: '2026-03-05T07:30:00.000Z' };

const { fixture, callOfficeApi, writeAsMaster, findOnServer, createOtherDistrict } =
  setUpOfficeFixture();
let id: string;

beforeEach(() => {
  id = randomUUID();
});

function planAppointment(values: object = {}) {
  const body = { propertyId: fixture.house.property.id, ...TIMES, ...values };
  return callOfficeApi('PUT', `/appointments/${id}`, body);
}

function changeAppointment(values: object, secret?: string) {
  return callOfficeApi('PATCH', `/appointments/${id}`, values, secret);
}

async function listPushedKinds() {
  const { headers } = fixture.employee;
  const response = await fixture.server.app.inject({ url: '/push/events?after=0', headers });
  const events: { appointmentId: string; kind: string }[] = response.json().events;
  return events.filter(({ appointmentId }) => appointmentId === id).map(({ kind }) => kind);
}

describe('planning', () => {
  test("gives the appointment to the property's assignee", async () => {
    const response = await planAppointment();
    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({ id, userId: fixture.employee.user.id, ...TIMES });
  });

  test('accepts UUIDs in upper case and times in any zone', async () => {
    const response = await callOfficeApi('PUT', `/appointments/${id.toUpperCase()}`, {
      propertyId: fixture.house.property.id.toUpperCase(),
      start: '2026-03-04T08:00+01:00',
      end: '2026-03-04T08:30+01:00',
    });
    expect(response.json()).toMatchObject({ id, ...TIMES });
  });

  test('reaches the sweep by push', async () => {
    await planAppointment();
    expect(await listPushedKinds()).toEqual(['added']);
    await changeAppointment({ status: 'cancelled' });
    expect(await listPushedKinds()).toEqual(['cancelled']);
  });

  test('keeps the fields that a change omits', async () => {
    await planAppointment({ tasks: ['sweep'], notes: 'Hund' });
    const response = await changeAppointment(LATER_TIMES);
    expect(response.json()).toMatchObject({ tasks: ['sweep'], notes: 'Hund', ...LATER_TIMES });
  });
});

describe('a repeated request', () => {
  beforeEach(() => planAppointment({ version: 0 }));

  test('succeeds although its version is stale by now', async () => {
    const response = await planAppointment({ version: 0 });
    expect([response.statusCode, response.json().version]).toEqual([200, 1]);
  });

  test("does not undo the sweep's move", async () => {
    await writeAsMaster((writer) => writer.updateRecord('appointment', id, LATER_TIMES));
    expect((await planAppointment({ version: 0 })).json().code).toBe('versionConflict');
    expect(await findOnServer('appointment', id)).toMatchObject(LATER_TIMES);
  });

  test.each(['done', 'cancelled'] as const)('leaves the appointment %s', async (status) => {
    await writeAsMaster((writer) => writer.updateRecord('appointment', id, { status }));
    expect((await planAppointment()).json()).toMatchObject({ status });
  });

  test('does not restore a deleted appointment', async () => {
    await writeAsMaster((writer) => writer.deleteRecord('appointment', id));
    expect((await planAppointment()).statusCode).toBe(410);
  });
});

describe('refusals', () => {
  test.each([
    ['a time without a zone', { start: '2026-03-04T08:00' }, /start must be an ISO 8601/],
    ['an end before the start', { end: '2026-03-04T06:00Z' }, /must be after start/],
    ['a misspelled field', { userID: 'U1' }, /userID is not one of/],
    ['the status done', { status: 'done' }, /status must be one of/],
    ['an unknown flat', { unitIds: [randomUUID()] }, /has no unit/],
  ])('%s', async (_title, values, expectedMessage) => {
    const response = await planAppointment(values);
    expect(response.statusCode).toBe(400);
    expect(response.json().message).toMatch(expectedMessage);
  });

  test('a deactivated employee', async () => {
    const { server, master, employee } = fixture;
    await deactivateUser(server.context, master.principal, employee.user.id);
    expect((await planAppointment()).json().code).toBe('userDeactivated');
  });

  test('cancelling a finished appointment', async () => {
    await planAppointment();
    await writeAsMaster((writer) => writer.updateRecord('appointment', id, { status: 'done' }));
    expect((await changeAppointment({ status: 'cancelled' })).json().code).toBe('appointmentDone');
  });

  test("another district's property or user", async () => {
    const { house, master } = await createOtherDistrict();
    for (const values of [{ propertyId: house.property.id }, { userId: master.user.id }]) {
      expect((await planAppointment(values)).json().code).toBe('missingReference');
    }
  });

  test("a change with another district's key", async () => {
    await planAppointment();
    const { secret } = await createOtherDistrict();
    expect((await changeAppointment(LATER_TIMES, secret)).statusCode).toBe(404);
  });

  test("the id of another district's appointment", async () => {
    const { house } = await createOtherDistrict();
    ({ id } = house.appointment);
    expect((await planAppointment()).json().code).toBe('recordExists');
    expect(await findOnServer('appointment', id)).toMatchObject(house.appointment);
  });
});

test('appointments are found by period and user', async () => {
  await planAppointment();
  const findForUser = async ({ user } = fixture.employee) => {
    const query = `from=2026-03-04T07:15Z&to=2026-03-05T00:00Z&userId=${user.id}`;
    return (await callOfficeApi('GET', `/appointments?${query}`)).json().appointments;
  };
  expect(await findForUser(fixture.employee)).toMatchObject([{ id }]);
  expect(await findForUser(fixture.colleague)).toEqual([]);
});

test('an appointment for another employee lends them the property', async () => {
  const { server, colleague, employee } = fixture;
  await planAppointment({ userId: colleague.user.id });
  expect(listPulledRecords(await pullPage(server, colleague), 'property')).toMatchObject([
    { assignedUserId: employee.user.id },
  ]);
});
