import { deactivateUser, reactivateUser } from '../../server/auth/users';
import { listPropertyRecords } from '../../src/database/queries/records';
import { beginVisit } from '../../src/database/sync/begunVisits';
import { applyFlaggedEdit, discardOperation } from '../../src/services/sync/syncActions';
import { beginWork, leaveProperty } from '../../src/services/visits/visitPresence';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildUpdate, listPulledRecords } from '../support/syncRequests';
import { logInTestAccount } from '../support/testAccounts';
import { syncDevices, type TestDevice } from '../support/testDevice';
import { setUpTestPhones } from '../support/testPhones';
import { waitUntil } from '../support/waitUntil';

const { fixture, openDevice, pushAs, pullAs, findOnServer, assignProperty } = setUpSyncFixture();
const createPhone = setUpTestPhones();

let device: TestDevice;
beforeEach(async () => {
  device = await openDevice('employee');
});

const listQueue = () => device.store.db.selectFrom('syncOp').selectAll().execute();
const listFlags = async () => listPulledRecords(await pullAs('master'), 'reviewFlag');
const findPhone = async () => (await findOnServer('contact', fixture.house.contact.id))!.phone;
const changePhone = (phone: string) =>
  device.updateRecord('contact', fixture.house.contact.id, { phone });

describe('an offline edit on a property that was reassigned', () => {
  beforeEach(() => assignProperty('colleague'));

  test('is applied and flagged with its values', async () => {
    await changePhone('111');
    await device.updateRecord('defect', fixture.house.defect.id, { closedOn: '2027-01-08' });
    await syncDevices(device);

    expect(await findPhone()).toBe('111');
    expect(await listQueue()).toEqual([]);
    expect(await listFlags()).toMatchObject([
      { reason: 'lateEdit', enteredValues: { phone: '111' } },
      { reason: 'lateEdit', enteredValues: { closedOn: '2027-01-08' } },
    ]);
  });

  test("merges with the new assignee's edit of another field", async () => {
    const { id } = fixture.house.contact;
    await pushAs('colleague', buildUpdate('contact', id, { mobile: '222' }));
    await changePhone('111');
    await syncDevices(device);

    expect(await findOnServer('contact', id)).toMatchObject({ phone: '111', mobile: '222' });
  });

  describe('that conflicts', () => {
    beforeEach(async () => {
      await pushAs('colleague', buildUpdate('contact', fixture.house.contact.id, { phone: '222' }));
      await changePhone('111');
      await syncDevices(device);
    });

    test('is refused and given to the master', async () => {
      expect(await findPhone()).toBe('222');
      expect(await listQueue()).toMatchObject([{ errorCode: 'forwardedToMaster' }]);
      expect(await listFlags()).toMatchObject([
        { reason: 'refusedEdit', userId: device.user.id, enteredValues: { phone: '111' } },
      ]);
    });

    test('can be applied by the master', async () => {
      await applyFirstFlag();
      expect(await findPhone()).toBe('111');
      expect(await listFlags()).toMatchObject([{ reviewedAt: expect.any(String) }]);
    });
  });

  test('gives the master the file of a refused edit', async () => {
    const { id } = fixture.house.photo;
    await pushAs('colleague', buildUpdate('photo', id, { editedUri: `${'b'.repeat(64)}.jpg` }));
    const fileKey = await device.files.saveFile(Buffer.from('marked'), 'jpg');
    await device.updateRecord('photo', id, { editedUri: fileKey });
    await syncDevices(device);
    await discardOperation(device, (await listQueue())[0].id);

    const master = await applyFirstFlag();

    const bytes = await master.files.readFile({ entity: 'photo', recordId: id, fileKey });
    expect(Buffer.from(bytes).toString()).toBe('marked');
  });

  test('of an appointment is given to the master', async () => {
    await device.updateRecord('appointment', fixture.house.appointment.id, { notes: 'Ab 14 Uhr' });
    await syncDevices(device);

    expect(await listFlags()).toMatchObject([
      { reason: 'refusedEdit', enteredValues: { notes: 'Ab 14 Uhr' } },
    ]);
  });

  test('that deletes a record is given to the master', async () => {
    await device.deleteRecord('contact', fixture.house.contact.id);
    await syncDevices(device);

    expect(await findOnServer('contact', fixture.house.contact.id)).not.toBeNull();
    expect(await listFlags()).toMatchObject([{ reason: 'refusedDeletion' }]);
  });
});

async function applyFirstFlag(): Promise<TestDevice> {
  const master = await openDevice('master');
  const [flag] = await listPropertyRecords(
    master.store.db,
    'reviewFlag',
    fixture.house.property.id,
  );
  await applyFlaggedEdit(master, flag);
  await syncDevices(master);
  return master;
}

describe('an edit of a reassigned property is refused and given to the master', () => {
  const FORWARDED = { status: 'refused', message: 'Not assigned to you', isForwarded: true };
  const buildEdit = () => buildUpdate('contact', fixture.house.contact.id, { phone: '111' });
  beforeEach(() => assignProperty('colleague'));

  test('once the device has pulled the reassignment', async () => {
    await syncDevices(device);
    expect(await pushAs('employee', buildEdit())).toMatchObject(FORWARDED);
  });

  test('from a device that signed in after the reassignment', async () => {
    const account = await logInTestAccount(fixture.server, device.user.email);
    expect(await pushAs(account, buildEdit())).toMatchObject(FORWARDED);
  });
});

test('an edit from before a deactivation is applied and flagged after the reactivation', async () => {
  const { server, master, employee, house } = fixture;
  const principal = { ...master.user, userId: master.user.id, deviceId: master.device.id };
  const phone = createPhone();
  const { store, sync } = await phone.signIn(server, employee);
  await sync.stop();
  await store.write((writer) => writer.updateRecord('contact', house.contact.id, { phone: '111' }));
  await phone.closeApp();
  await deactivateUser(server.context, principal, employee.user.id);
  await assignProperty('colleague');
  await phone.sessionManager.restoreSession();
  await waitUntil(async () => phone.sessionManager.getState().status === 'signedOut');

  await reactivateUser(server.context, principal, employee.user.id);
  const session = await phone.signIn(server, employee);
  await session.sync.syncRecords();

  expect(await findPhone()).toBe('111');
  expect(await listFlags()).toMatchObject([{ reason: 'lateEdit' }]);
});

test('the edit of someone who never had the property reaches no master', async () => {
  await pushAs('colleague', buildUpdate('contact', fixture.house.contact.id, { phone: '111' }));
  expect(await listFlags()).toEqual([]);
});

describe('a visit that has begun', () => {
  const hasProperty = async () =>
    (await device.findRecord('property', fixture.house.property.id)) !== null;

  async function moveAppointmentToToday(): Promise<void> {
    const start = device.platform.clock.getNow();
    const span = { start: start.toISOString(), end: new Date(+start + 60_000).toISOString() };
    await device.updateRecord('appointment', fixture.house.appointment.id, span);
    await syncDevices(device);
  }

  beforeEach(() => beginWork(device, fixture.house.property.id));

  test('keeps its property, records and appointment through a reassignment', async () => {
    await assignProperty('colleague');
    await syncDevices(device);

    for (const entity of ['property', 'installation', 'appointment'] as const) {
      expect(await device.findRecord(entity, fixture.house[entity].id)).not.toBeNull();
    }
  });

  test('keeps a measurement that is pushed before the reassignment is pulled', async () => {
    await assignProperty('colleague');
    const { id, ...input } = fixture.house.measurement;
    const measurement = await device.createRecord('measurement', input);
    await syncDevices(device);

    expect(await findOnServer('measurement', measurement.id)).not.toBeNull();
    expect(await device.findRecord('measurement', measurement.id)).not.toBeNull();
  });

  test('keeps its appointment when that is handed over', async () => {
    await moveAppointmentToToday();
    const { id } = fixture.house.appointment;
    await pushAs('master', buildUpdate('appointment', id, { userId: fixture.colleague.user.id }));
    await syncDevices(device);

    expect(await device.findRecord('appointment', id)).not.toBeNull();
  });

  test('does not keep a contact that someone deletes', async () => {
    const master = await openDevice('master');
    await master.deleteRecord('contact', fixture.house.contact.id);
    await syncDevices(master, device);

    expect(await device.findRecord('contact', fixture.house.contact.id)).toBeNull();
  });

  test('gives the property up when the user leaves it', async () => {
    await assignProperty('colleague');
    await device.updateRecord('appointment', fixture.house.appointment.id, { status: 'done' });
    await syncDevices(device);

    await leaveProperty(device, fixture.house.property.id);

    for (const entity of ['property', 'contact', 'appointment'] as const) {
      expect(await device.store.db.selectFrom(entity).select('id').execute()).toEqual([]);
    }
  });

  test("outlasts leaving while today's appointment is planned", async () => {
    await moveAppointmentToToday();
    await assignProperty('colleague');
    await syncDevices(device);

    await leaveProperty(device, fixture.house.property.id);

    expect(await hasProperty()).toBe(true);
  });

  test('ends with the first sync of a later day', async () => {
    await assignProperty('colleague');
    await syncDevices(device);
    await beginVisit(device.store.db, fixture.house.property.id, '2020-01-06');

    await syncDevices(device);

    expect(await hasProperty()).toBe(false);
  });

  test('removes nothing if the property has been given back', async () => {
    await device.updateRecord('appointment', fixture.house.appointment.id, { status: 'done' });
    await syncDevices(device);
    await assignProperty('colleague');
    await syncDevices(device);
    await assignProperty('employee');
    await syncDevices(device);

    await leaveProperty(device, fixture.house.property.id);

    expect(await device.findRecord('contact', fixture.house.contact.id)).not.toBeNull();
  });
});
