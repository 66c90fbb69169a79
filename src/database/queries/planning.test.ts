import { addProperty, openEmptyStore } from '../../../test/support/propertyFixture';
import type { Store } from '../store';
import { listStreetHouses } from './planning';
import { listStreets } from './streets';

const SPAN = { start: '2027-01-11T07:00:00.000Z', end: '2027-01-11T07:30:00.000Z' };

let store: Store;
let propertyId: string;
let appointmentId: string;

beforeEach(async () => {
  store = await openEmptyStore();
  ({ propertyId } = await addProperty(store));
  const appointment = await store.write((writer) =>
    writer.createRecord('appointment', { ...SPAN, propertyId, userId: 'U1' }),
  );
  appointmentId = appointment.id;
});
afterEach(() => store.close());

async function findPlannedStart() {
  const [street] = await listStreets(store.db);
  const [house] = await listStreetHouses(store.db, street!);
  return house!.plannedStart;
}

test('a house has the start of its planned appointment', async () => {
  expect(await findPlannedStart()).toBe(SPAN.start);
});

test('a cancelled appointment gives no planned start', async () => {
  await store.write((writer) =>
    writer.updateRecord('appointment', appointmentId, { status: 'cancelled' }),
  );
  expect(await findPlannedStart()).toBeNull();
});

test('an appointment that was planned again after a visit gives its start', async () => {
  await store.write((writer) =>
    writer.createRecord('visit', {
      propertyId,
      appointmentId,
      userId: 'U1',
      outcome: 'noAccess',
      finishedAt: SPAN.end,
    }),
  );
  expect(await findPlannedStart()).toBe(SPAN.start);
});
