import { randomUUID } from 'node:crypto';
import { saveWorkingTime } from '../../../../src/services/planning/workingTime';
import { setUpSyncFixture } from '../../../../test/support/syncFixture';
import {
  buildCreate,
  buildUpdate,
  listPulledRecords,
  pushOperations,
} from '../../../../test/support/syncRequests';

const { fixture, pushAs, pullAs, openDevice } = setUpSyncFixture();

function buildSweep(date = '2027-03-15', changes = {}) {
  return buildCreate('appointment', {
    id: randomUUID(),
    propertyId: fixture.house.property.id,
    userId: fixture.employee.user.id,
    start: `${date}T08:00:00.000Z`,
    end: `${date}T08:20:00.000Z`,
    tasks: ['sweep'],
    ...changes,
  });
}

async function listFlags() {
  return listPulledRecords(await pullAs('master'), 'reviewFlag');
}

test("a second device's appointment for the same work is accepted and flagged", async () => {
  const second = buildSweep('2027-04-20');
  await pushAs('master', buildSweep());
  expect((await pushAs('employee', second)).status).toBe('applied');
  expect(await listFlags()).toMatchObject([{ recordId: second.recordId, reason: 'plannedTwice' }]);
});

test.each([
  ['the next sweep', '2027-06-15', {}],
  ['another task', '2027-03-16', { tasks: ['detectors'] }],
])('an appointment for %s is not flagged', async (_name, date, changes) => {
  await pushAs('master', buildSweep());
  await pushAs('employee', buildSweep(date, changes));
  expect(await listFlags()).toEqual([]);
});

test('two appointments from one device are not flagged', async () => {
  await pushAs('employee', buildSweep());
  await pushAs('employee', buildSweep('2027-03-16'));
  expect(await listFlags()).toEqual([]);
});

test('a follow-up is not flagged if the same push closes the first appointment', async () => {
  const first = buildSweep();
  await pushAs('master', first);
  await pushOperations(fixture.server, fixture.employee, [
    buildSweep('2027-03-22'),
    buildUpdate('appointment', first.recordId, { status: 'cancelled' }),
  ]);
  expect(await listFlags()).toEqual([]);
});

test("two offline devices that set a user's working time write one record", async () => {
  const devices = [await openDevice('master'), await openDevice('master')];
  for (const device of devices) {
    await saveWorkingTime(device, fixture.employee.user.id, { breakMinutes: 60 });
  }
  for (const device of devices) await device.sync.syncNow();
  expect(listPulledRecords(await pullAs('employee'), 'workingTime')).toMatchObject([
    { breakMinutes: 60 },
  ]);
});
