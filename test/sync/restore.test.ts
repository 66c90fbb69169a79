import { randomUUID } from 'node:crypto';
import { writeToDistrict } from '../../server/sync/districtWriter';
import { markDatabaseRestored } from '../../server/sync/restore/markRestored';
import { listConflicts, listOperations } from '../../src/database/sync/statusQueries';
import { HOUR_MS } from '../../src/domain/dates/durations';
import { resolveLimits } from '../../src/domain/measurement/resolveLimits';
import { createBackup, restoreBackup, type ServerBackup } from '../support/serverBackup';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildCreate, buildUpdate, sendPush } from '../support/syncRequests';
import { logInTestAccount } from '../support/testAccounts';
import { syncDevices, type TestDevice } from '../support/testDevice';

const { fixture, openDevice, findOnServer, pushAs, pullAs } = setUpSyncFixture();

let master: TestDevice;
let employee: TestDevice;
let backup: ServerBackup;

beforeEach(async () => {
  [master, employee] = await Promise.all([openDevice('master'), openDevice('employee')]);
  backup = await createBackup(fixture.server.context);
});

async function restoreServer(): Promise<void> {
  await restoreBackup(fixture.server.context, backup);
  await markDatabaseRestored(fixture.server.context);
  // Replaces signing in again, which restoredAccounts.test.ts covers.
  const accessExpiresAt = new Date(Date.now() + 600_000);
  await fixture.server.context.db.updateTable('tokenPair').set({ accessExpiresAt }).execute();
}

async function syncContactEdit(device: TestDevice, changes: object): Promise<void> {
  await device.updateRecord('contact', fixture.house.contact.id, changes);
  await device.sync.syncNow();
}

const findContact = () => findOnServer('contact', fixture.house.contact.id);

test('a push from before the restore is answered with 409', async () => {
  const { epoch } = await pullAs('employee');
  await restoreServer();
  const response = await sendPush(fixture.server, fixture.employee, { ops: [], epoch });
  expect([response.statusCode, response.json().code]).toEqual([409, 'epochChanged']);
});

test('a device sends again the record and the file that the server lost', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  const fileKey = await employee.files.saveFile(bytes, 'jpg');
  const input = { ...fixture.house.photo, id: undefined, originalUri: fileKey };
  const { id: recordId } = await employee.createRecord('photo', input);
  await employee.sync.syncNow();
  await restoreServer();
  await employee.sync.syncNow();
  expect(await master.files.readFile({ entity: 'photo', recordId, fileKey })).toEqual(bytes);
});

test('a file is sent again once the deletion of its record has been refused', async () => {
  const bytes = Uint8Array.of(7, 8, 9);
  const fileKey = await employee.files.saveFile(bytes, 'jpg');
  const input = { ...fixture.house.photo, id: undefined, originalUri: fileKey };
  const { id: recordId } = await employee.createRecord('photo', input);
  await syncDevices(employee, master);
  await restoreServer();
  await employee.deleteRecord('photo', recordId);
  await master.updateRecord('photo', recordId, { area: 'combustionAir' });

  await syncDevices(master, employee);

  expect(await master.files.readFile({ entity: 'photo', recordId, fileKey })).toEqual(bytes);
});

test.each(['first', 'last'])('the newest copy wins when it arrives %s', async (order) => {
  await syncContactEdit(master, { phone: '111' });
  await employee.sync.syncNow();
  await syncContactEdit(employee, { phone: null });
  await restoreServer();
  for (const device of order === 'first' ? [employee, master] : [master, employee]) {
    await device.sync.syncNow();
  }
  expect(await findContact()).toMatchObject({ phone: null });
});

test('a recovered copy does not overwrite an edit made since the restore', async () => {
  await syncContactEdit(employee, { phone: 'old', mobile: 'old' });
  await restoreServer();
  await syncContactEdit(master, { phone: 'new' });
  await employee.sync.syncNow();
  expect(await findContact()).toMatchObject({ phone: 'new', mobile: 'old' });
});

test('an edit that was pending during the restore still reports its conflict', async () => {
  await syncContactEdit(employee, { mobile: '1' });
  await employee.updateRecord('contact', fixture.house.contact.id, { phone: 'mine' });
  await restoreServer();
  await syncContactEdit(master, { phone: 'theirs' });
  await employee.sync.syncNow();
  expect(await listConflicts(employee.store.db, 10)).toMatchObject([
    { theirValues: { phone: 'theirs' } },
  ]);
});

describe('a deletion that the backup lacks', () => {
  beforeEach(async () => {
    await master.deleteRecord('property', fixture.house.property.id);
    await master.sync.syncNow();
    await restoreServer();
  });

  test('is repeated', async () => {
    await master.sync.syncNow();
    expect(await findContact()).toBeNull();
  });

  test('spares work that was done since the restore', async () => {
    await syncContactEdit(employee, { phone: '111' });
    await master.sync.syncNow();
    expect(await findContact()).toMatchObject({ phone: '111' });
  });
});

describe.each(['first', 'last'])('if a device that missed a deletion syncs %s', (order) => {
  let installationId: string;
  let photoId: string;

  function syncBothDevices(): Promise<void> {
    return order === 'first' ? syncDevices(employee, master) : syncDevices(master, employee);
  }

  function findRecords() {
    return Promise.all([
      findOnServer('installation', installationId),
      findOnServer('photo', photoId),
    ]);
  }

  beforeEach(async () => {
    const { installation, photo } = fixture.house;
    [installationId, photoId] = [randomUUID(), randomUUID()];
    const originalUri = await employee.files.saveFile(Uint8Array.of(4, 5, 6), 'jpg');
    await employee.createRecord('installation', { ...installation, id: installationId });
    await employee.createRecord('photo', { ...photo, id: photoId, installationId, originalUri });
    await syncDevices(employee, master);
    await master.deleteRecord('installation', installationId);
  });

  test('records that were created and deleted after the backup stay deleted', async () => {
    await master.sync.syncNow();
    await restoreServer();
    await syncBothDevices();
    expect(await findRecords()).toEqual([null, null]);
  });

  test('a deletion that was pending during the restore applies', async () => {
    await restoreServer();
    await syncBothDevices();
    expect(await findRecords()).toEqual([null, null]);
  });

  test('its queues end empty', async () => {
    await master.sync.syncNow();
    await restoreServer();
    await syncBothDevices();
    const { db } = employee.store;
    expect(await db.selectFrom('syncOp').selectAll().execute()).toEqual([]);
    expect(await db.selectFrom('fileUpload').selectAll().execute()).toEqual([]);
  });
});

test("a claimed deletion does not keep a colleague's record from being recovered", async () => {
  const { id } = await employee.createRecord('contact', {
    ...fixture.house.contact,
    id: undefined,
  });
  await employee.sync.syncNow();
  await restoreServer();
  await pushAs('colleague', {
    ...buildUpdate('contact', id, { deletedIds: [id] }, 2),
    op: 'recover',
  });
  await employee.sync.syncNow();
  expect(await findOnServer('contact', id)).not.toBeNull();
});

test("a recovered measurement does not pass by limits more lenient than the server's", async () => {
  await restoreServer();
  const id = randomUUID();
  const values = { o2_pct: 5, co_ppm: 20, flueTemp_C: 320, ambientTemp_C: 20 };
  const limits = resolveLimits({ fuel: 'naturalGas', nominalKw: 20, condensing: true });
  const operation = buildCreate('measurement', {
    ...fixture.house.measurement,
    id,
    values,
    limits,
  });
  await pushAs('employee', { ...operation, op: 'recover', baseVersion: 1 });
  expect(await findOnServer('measurement', id)).toMatchObject({ verdict: 'fail' });
});

test('a recovered e-mail keeps its status', async () => {
  const { id } = await writeToDistrict(
    fixture.server.context,
    fixture.districtId,
    { kind: 'server' },
    (writer) =>
      writer.createRecord('email', { ...fixture.house.email, id: undefined, status: 'sent' }),
  );
  await employee.sync.syncNow();
  await restoreServer();
  await employee.sync.syncNow();
  expect(await findOnServer('email', id)).toMatchObject({ status: 'sent' });
});

test('work on a property whose assignment was lost is refused with its values', async () => {
  const assignedUserId = fixture.colleague.user.id;
  await pushAs('master', buildUpdate('property', fixture.house.property.id, { assignedUserId }));
  const colleague = await openDevice('colleague');
  await syncContactEdit(colleague, { phone: '111' });
  await restoreServer();
  await colleague.sync.syncNow();
  const operations = await listOperations(colleague.store.db, ['refused'], 10);
  expect(operations.find(({ entity }) => entity === 'contact')!.payload).toMatchObject({
    phone: '111',
  });
  expect(await findContact()).toMatchObject({ phone: null });
});

test('a recovery cannot claim a version of the present epoch', async () => {
  await restoreServer();
  const operation = buildUpdate('contact', fixture.house.contact.id, { phone: '1' }, 2 ** 31 - 1);
  expect((await pushAs('employee', { ...operation, op: 'recover' })).code).toBe('invalidOperation');
});

test('no device number is handed out twice', async () => {
  const { email } = fixture.employee.user;
  const { device: lostDevice } = await logInTestAccount(fixture.server, email);
  await restoreServer();
  const { device: newDevice } = await logInTestAccount(fixture.server, email);
  expect(newDevice.number).toBeGreaterThan(lostDevice.number);
});

test('no device number is handed out twice if one backup is restored twice', async () => {
  const { server, employee } = fixture;
  await restoreServer();
  const { device: lostDevice } = await logInTestAccount(server, employee.user.email);
  await restoreBackup(server.context, backup);
  await markDatabaseRestored({ ...server.context, getNow: () => new Date(Date.now() + HOUR_MS) });
  const { device: newDevice } = await logInTestAccount(server, employee.user.email);
  expect(newDevice.number).toBeGreaterThan(lostDevice.number);
});
