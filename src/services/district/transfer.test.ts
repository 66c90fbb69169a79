import { PROPERTY_INPUT } from '../../../test/support/propertyFixture';
import { createTestDistrict, type TestDistrict } from '../../../test/support/testAccounts';
import { createTestDevice, type TestDevice } from '../../../test/support/testDevice';
import { startTestServer, type TestServer } from '../../../test/support/testServer';
import { listAssignedStreets, listWorkloads } from '../../database/queries/assignment';
import { previewTransfer } from '../../database/queries/transfers';
import type { TransferScope } from '../../domain/district/transfer';
import type { AppointmentStatus } from '../../domain/entities/appointment';
import { transferWork } from './transfer';

type UserKey = 'master' | 'employee' | 'colleague';

const SPAN = { start: '2027-01-11T07:00:00.000Z', end: '2027-01-11T07:30:00.000Z' };

let server: TestServer;
let district: TestDistrict;
let device: TestDevice;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  district = await createTestDistrict(server);
  device = await createTestDevice(server, district.master);
  await device.sync.syncNow();
});
afterEach(() => device.close());
afterAll(() => server.stop());

function getUserId(key: UserKey): string {
  return district[key].user.id;
}

async function addProperty(assignee: UserKey, address = {}): Promise<string> {
  const input = { ...PROPERTY_INPUT, ...address, assignedUserId: getUserId(assignee) };
  return (await device.createRecord('property', input)).id;
}

async function addAppointment(user: UserKey, propertyId: string, status?: AppointmentStatus) {
  const input = { ...SPAN, propertyId, status, userId: getUserId(user) };
  return (await device.createRecord('appointment', input)).id;
}

async function buildFirstStreetScope(assigneeId: string | null = null): Promise<TransferScope> {
  const [street] = await listAssignedStreets(device.store.db);
  return { kind: 'streets', streetKeys: [street.key], assigneeId };
}

/** Transfers records that the server already has, and expects it to accept every change. */
async function transferAndSyncWork(scope: TransferScope, recipient: UserKey): Promise<void> {
  await device.sync.syncNow();
  await transferWork(device, scope, getUserId(recipient));
  await device.sync.syncNow();
  expect(await device.store.db.selectFrom('syncOp').selectAll().execute()).toEqual([]);
}

/** The ids that a new device of `user` receives. */
async function pullIds(user: UserKey, entity: 'property' | 'appointment'): Promise<Set<string>> {
  const userDevice = await createTestDevice(server, district[user]);
  await userDevice.sync.syncNow();
  const rows = await userDevice.store.db.selectFrom(entity).select('id').execute();
  await userDevice.close();
  return new Set(rows.map(({ id }) => id));
}

describe('assigning a street', () => {
  it('lists the assignees of each street', async () => {
    await addProperty('colleague');
    await addProperty('employee', { houseNo: '4' });
    await addProperty('employee', { houseNo: '6', street: 'Lindenstr.' });

    expect(await listAssignedStreets(device.store.db)).toMatchObject([
      {
        name: 'Lindenstraße',
        assignees: [
          { name: 'Emil Esser', propertyCount: 2 },
          { name: 'Clara Conrad', propertyCount: 1 },
        ],
      },
    ]);
  });

  it('leaves out the street of the same name in another city', async () => {
    const propertyId = await addProperty('master');
    await addProperty('master', { city: 'Wedel' });

    await transferAndSyncWork(await buildFirstStreetScope(), 'employee');

    expect(await pullIds('employee', 'property')).toEqual(new Set([propertyId]));
  });

  it("takes only the given assignee's properties", async () => {
    const propertyId = await addProperty('employee');
    await addProperty('master', { houseNo: '4' });

    await transferAndSyncWork(await buildFirstStreetScope(getUserId('employee')), 'colleague');

    expect(await pullIds('colleague', 'property')).toEqual(new Set([propertyId]));
  });

  it("moves only an employee's planned appointments, as the preview says", async () => {
    const propertyId = await addProperty('employee');
    const plannedId = await addAppointment('employee', propertyId);
    await addAppointment('employee', propertyId, 'done');
    await addAppointment('master', propertyId);
    const scope = await buildFirstStreetScope();

    expect(await previewTransfer(device.store.db, scope, getUserId('colleague'))).toEqual({
      propertyCount: 1,
      appointmentCount: 0,
      followingAppointmentCount: 1,
      remainingAppointmentCount: 1,
      lentPropertyCount: 0,
    });
    await transferAndSyncWork(scope, 'colleague');
    expect(await pullIds('colleague', 'appointment')).toEqual(new Set([plannedId]));
  });

  it("leaves a borrower's appointment with the borrower", async () => {
    const appointmentId = await addAppointment('colleague', await addProperty('employee'));

    await transferAndSyncWork(await buildFirstStreetScope(), 'master');

    expect(await pullIds('colleague', 'appointment')).toEqual(new Set([appointmentId]));
  });
});

describe('handing over appointments', () => {
  it('leaves the assignee the property and their other appointments, as the preview says', async () => {
    const propertyId = await addProperty('employee');
    const appointmentIds = [await addAppointment('employee', propertyId)];
    const otherId = await addAppointment('employee', propertyId);
    const scope = { kind: 'appointments', appointmentIds } as const;

    expect(await previewTransfer(device.store.db, scope, getUserId('colleague'))).toMatchObject({
      propertyCount: 0,
      followingAppointmentCount: 0,
      lentPropertyCount: 1,
    });
    await transferAndSyncWork(scope, 'colleague');
    expect(await pullIds('employee', 'property')).toEqual(new Set([propertyId]));
    expect(await pullIds('employee', 'appointment')).toEqual(new Set([otherId]));
  });

  it.each(['employee', 'master'] as const)(
    'lets the recipient open the property of an appointment from the %s',
    async (sender) => {
      const propertyId = await addProperty('employee');
      const appointmentIds = [await addAppointment(sender, propertyId)];

      await transferAndSyncWork({ kind: 'appointments', appointmentIds }, 'colleague');

      expect(await pullIds('colleague', 'appointment')).toEqual(new Set(appointmentIds));
      expect(await pullIds('colleague', 'property')).toEqual(new Set([propertyId]));
    },
  );

  it('leaves the property with its assignee if a master takes over', async () => {
    const propertyId = await addProperty('employee');
    const appointmentIds = [await addAppointment('employee', propertyId)];

    await transferAndSyncWork({ kind: 'appointments', appointmentIds }, 'master');

    expect(await pullIds('employee', 'appointment')).toEqual(new Set());
    expect(await pullIds('employee', 'property')).toEqual(new Set([propertyId]));
  });

  it("moves a whole workload, and only lends another user's property for an appointment", async () => {
    await addAppointment('master', await addProperty('master'));
    await addAppointment('master', await addProperty('employee', { houseNo: '4' }));
    await addProperty('employee', { houseNo: '6' });

    await transferAndSyncWork({ kind: 'workload', userId: getUserId('master') }, 'colleague');

    expect(await listWorkloads(device.store.db)).toMatchObject([
      { name: 'Clara Conrad', propertyCount: 1, appointmentCount: 2 },
      { name: 'Emil Esser', propertyCount: 2, appointmentCount: 0 },
      { name: 'Martha Meister', propertyCount: 0, appointmentCount: 0 },
    ]);
  });
});
