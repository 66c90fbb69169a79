import { listOperations } from '../../src/database/sync/statusQueries';
import { setUpSyncFixture } from '../support/syncFixture';
import { syncDevices } from '../support/testDevice';

const { fixture, openDevice, findOnServer } = setUpSyncFixture();

describe.each(['property', 'contact'] as const)('deleting a %s', (entity) => {
  test("is refused if it would take a colleague's unseen edit", async () => {
    const { contact } = fixture.house;
    const master = await openDevice('master');
    const employee = await openDevice('employee');
    await employee.updateRecord('contact', contact.id, { phone: '111' });
    await master.deleteRecord(entity, fixture.house[entity].id);

    await syncDevices(employee, master);

    expect(await master.findRecord('contact', contact.id)).toMatchObject({ phone: '111' });
    expect(await listOperations(master.store.db, ['refused'], 10)).toMatchObject([
      { errorCode: 'recordHasNewerWork' },
    ]);
  });

  test('succeeds once that edit has been pulled', async () => {
    const { contact } = fixture.house;
    const employee = await openDevice('employee');
    await employee.updateRecord('contact', contact.id, { phone: '111' });
    await syncDevices(employee);
    const master = await openDevice('master');

    await master.deleteRecord(entity, fixture.house[entity].id);
    await syncDevices(master);

    expect(await findOnServer('contact', contact.id)).toBeNull();
  });

  test("succeeds after the device's own edit", async () => {
    const { contact } = fixture.house;
    const master = await openDevice('master');
    await master.updateRecord('contact', contact.id, { phone: '111' });

    await master.deleteRecord(entity, fixture.house[entity].id);
    await syncDevices(master);

    expect(await findOnServer('contact', contact.id)).toBeNull();
  });
});

test('an edit that arrives after the deletion of its contact stays listed with its values', async () => {
  const { contact } = fixture.house;
  const master = await openDevice('master');
  const employee = await openDevice('employee');
  await employee.updateRecord('contact', contact.id, { phone: '111' });
  await master.deleteRecord('contact', contact.id);

  await syncDevices(master, employee);

  expect(await listOperations(employee.store.db, ['refused'], 10)).toMatchObject([
    { errorCode: 'recordDeleted', payload: { phone: '111' } },
  ]);
});
