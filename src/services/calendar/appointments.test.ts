import { addProperty } from '../../../test/support/propertyFixture';
import { createTestDistrict } from '../../../test/support/testAccounts';
import { createTestDevice } from '../../../test/support/testDevice';
import { startTestServer, type TestServer } from '../../../test/support/testServer';
import { createAppointments } from './appointments';

const SPAN = { start: '2027-01-11T07:00:00.000Z', end: '2027-01-11T07:30:00.000Z' };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it.each([
  ['colleague', 'colleague'],
  ['master', 'employee'],
] as const)(
  "an appointment for the %s leaves an employee's property with the %s",
  async (assignee, expectedAssignee) => {
    const district = await createTestDistrict(server);
    const master = await createTestDevice(server, district.master);
    await master.sync.syncNow();
    const { propertyId } = await addProperty(master.store, {
      assignedUserId: district.employee.user.id,
    });

    await master.store.write((writer) =>
      createAppointments(writer, [{ propertyId, userId: district[assignee].user.id, ...SPAN }]),
    );
    await master.sync.syncNow();

    expect(await master.findRecord('property', propertyId)).toMatchObject({
      assignedUserId: district[expectedAssignee].user.id,
    });
    expect(await master.store.db.selectFrom('syncOp').select('id').execute()).toEqual([]);
    await master.close();
  },
);
