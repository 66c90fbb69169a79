import { listPropertyRecords } from '../../src/database/queries/records';
import { listOperations } from '../../src/database/sync/statusQueries';
import { addDays, toLocalDate, toTimestamp } from '../../src/domain/dates/calendarDate';
import { finishVisit, type VisitResult } from '../../src/services/visits/finishVisit';
import { undoVisit } from '../../src/services/visits/visitActions';
import { writeWork } from '../../src/services/work/workEntries';
import { setUpSyncFixture } from '../support/syncFixture';
import { syncDevices, type TestDevice } from '../support/testDevice';

const { fixture, openDevice, findOnServer } = setUpSyncFixture();

const getDate = (dayOffset: number) => addDays(toLocalDate(new Date()), dayOffset);
const getSpan = (dayOffset: number) => ({
  start: toTimestamp(getDate(dayOffset), '10:00'),
  end: toTimestamp(getDate(dayOffset), '11:00'),
});
const NO_ACCESS = { outcome: 'noAccess', followUp: { date: getDate(7), time: '10:00' } } as const;

let master: TestDevice;
let employee: TestDevice;
let appointmentId: string;

beforeEach(async () => {
  appointmentId = fixture.house.appointment.id;
  master = await openDevice('master');
  // The sweep is ahead of the plan.
  await master.updateRecord('appointment', appointmentId, { ...getSpan(1), tasks: ['inspection'] });
  await syncDevices(master);
  employee = await openDevice('employee');
});

async function finishOn(device: TestDevice, result: VisitResult) {
  const appointment = await device.findRecord('appointment', appointmentId);
  return writeWork(device, (transaction) => finishVisit(transaction, appointment!, result));
}

async function listPlannedIds(device: TestDevice) {
  const appointments = await listPropertyRecords(
    device.store.db,
    'appointment',
    fixture.house.property.id,
  );
  return appointments.filter(({ status }) => status === 'planned').map(({ id }) => id);
}

describe('no access offline', () => {
  test.each([
    ['adds a note', { notes: 'Hund im Garten' }],
    ['moves the stop to an earlier time', getSpan(-1)],
  ])('leaves only the follow-up open while the master %s', async (_action, changes) => {
    const { followUpId } = await finishOn(employee, NO_ACCESS);
    await master.updateRecord('appointment', appointmentId, changes);

    await syncDevices(master, employee, master);

    expect(await listPlannedIds(master)).toEqual([followUpId]);
  });

  test('leaves only the stop open that the master has postponed', async () => {
    await finishOn(employee, NO_ACCESS);
    await master.updateRecord('appointment', appointmentId, getSpan(3));

    await syncDevices(master, employee);

    expect(await listPlannedIds(employee)).toEqual([appointmentId]);
  });

  test('leaves one follow-up if two devices record it', async () => {
    const { followUpId } = await finishOn(master, NO_ACCESS);
    await finishOn(employee, NO_ACCESS);

    await syncDevices(master, employee, master);

    expect(await listPlannedIds(master)).toEqual([followUpId]);
  });
});

describe('a visit that arrives after its property was reassigned', () => {
  let visit: { finishedAt: string };

  beforeEach(async () => {
    visit = await finishOn(employee, { outcome: 'done' });
    const assignedUserId = fixture.colleague.user.id;
    await master.updateRecord('property', fixture.house.property.id, { assignedUserId });
    await syncDevices(master, employee);
  });

  test('counts for who made it', async () => {
    expect(await findOnServer('appointment', appointmentId)).toMatchObject({
      status: 'done',
      userId: employee.user.id,
    });
  });

  test('moves the last date', async () => {
    expect(await findOnServer('installation', fixture.house.installation.id)).toMatchObject({
      inspectionDoneOn: toLocalDate(visit.finishedAt),
    });
  });
});

test('two devices that undo one visit write one void', async () => {
  const visit = await finishOn(employee, { outcome: 'done' });
  await syncDevices(employee, master);
  await undoVisit(employee, visit.id);
  await undoVisit(master, visit.id);

  await syncDevices(employee, master);

  const entries = await listPropertyRecords(master.store.db, 'workEntry', visit.propertyId);
  expect(entries.filter(({ voidsId }) => voidsId)).toHaveLength(1);
  expect(await listOperations(master.store.db, ['refused', 'superseded'], 10)).toEqual([]);
  expect(await findOnServer('installation', fixture.house.installation.id)).toMatchObject({
    inspectionDoneOn: null,
  });
});

test('an undo that arrives after a reassignment removes the visit with its work', async () => {
  const { id, propertyId } = await finishOn(employee, { outcome: 'done' });
  await syncDevices(employee, master);
  await undoVisit(employee, id);
  await master.updateRecord('property', propertyId, { assignedUserId: fixture.colleague.user.id });

  await syncDevices(master, employee);

  expect(await findOnServer('visit', id)).toBeFalsy();
  expect(await findOnServer('installation', fixture.house.installation.id)).toMatchObject({
    inspectionDoneOn: null,
  });
});
