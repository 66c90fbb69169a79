import {
  getSyncCounts,
  listConflicts,
  listOperations,
  listUploads,
} from '../../src/database/sync/statusQueries';
import {
  applyOperationAgain,
  keepMyValues,
  retryUpload,
  takeTheirValues,
} from '../../src/services/sync/syncActions';
import { setUpSyncFixture } from '../support/syncFixture';
import { getFileState, getRecordSyncState } from '../support/syncStates';
import { syncDevices, type TestDevice } from '../support/testDevice';
import { createTestPlatform } from '../support/testPlatform';

const { fixture, openDevice, findOnServer } = setUpSyncFixture();

const PHOTO_BYTES = Uint8Array.of(255, 216, 0, 1, 2);
const NOTHING_UNSENT = {
  unsentRecords: 0,
  unsentFiles: 0,
  unsentEmails: 0,
  errors: 0,
  conflicts: 0,
};

let master: TestDevice;
let employee: TestDevice;

beforeEach(async () => {
  [master, employee] = await Promise.all([openDevice('master'), openDevice('employee')]);
});

async function takePhoto(device: TestDevice) {
  const fileKey = await device.files.saveFile(PHOTO_BYTES, 'jpg');
  const input = { ...fixture.house.photo, id: undefined, originalUri: fileKey };
  const { id } = await device.createRecord('photo', input);
  return { entity: 'photo' as const, recordId: id, fileKey };
}

function reassignProperty() {
  const assignedUserId = fixture.colleague.user.id;
  return master.updateRecord('property', fixture.house.property.id, { assignedUserId });
}

test("a record on the device equals the server's in every field", async () => {
  const { id } = fixture.house.measurement;
  const { districtId, audience, ...expected } = (await findOnServer('measurement', id))!;
  expect(await employee.findRecord('measurement', id)).toEqual(expected);
});

describe('when both changed a field', () => {
  const findContact = () => master.findRecord('contact', fixture.house.contact.id);

  beforeEach(async () => {
    await master.updateRecord('contact', fixture.house.contact.id, { phone: '111' });
    await employee.updateRecord('contact', fixture.house.contact.id, { phone: '222' });
    await syncDevices(master, employee);
  });

  test('the later device is shown both values', async () => {
    expect(await listConflicts(employee.store.db, 10)).toMatchObject([
      { address: 'Lindenstraße 2', myValues: { phone: '222' }, theirValues: { phone: '111' } },
    ]);
    expect(await getRecordSyncState(employee.store.db, 'contact', fixture.house.contact.id)).toBe(
      'flagged',
    );
  });

  test.each([
    ['222', keepMyValues],
    ['111', takeTheirValues],
  ])('its user can settle on %s', async (phone, resolveConflict) => {
    const [conflict] = await listConflicts(employee.store.db, 10);
    await resolveConflict(employee, conflict.id);
    await syncDevices(employee, master);
    expect(await findContact()).toMatchObject({ phone });
    expect(await getSyncCounts(employee.store.db)).toEqual(NOTHING_UNSENT);
  });
});

describe('when both changed an appointment', () => {
  const findAppointment = () => employee.findRecord('appointment', fixture.house.appointment.id);

  beforeEach(async () => {
    await master.updateRecord('appointment', fixture.house.appointment.id, { tasks: ['sweep'] });
    await employee.updateRecord('appointment', fixture.house.appointment.id, { notes: 'mine' });
    await syncDevices(master, employee);
  });

  test("the server's copy wins", async () => {
    expect(await findAppointment()).toMatchObject({ tasks: ['sweep'], notes: null });
  });

  test('the user can apply their change again', async () => {
    const [operation] = await listOperations(employee.store.db, ['superseded'], 10);
    await applyOperationAgain(employee, operation.id);
    await employee.sync.syncNow();
    expect(await findAppointment()).toMatchObject({ tasks: ['sweep'], notes: 'mine', version: 3 });
  });
});

describe('a reassignment', () => {
  test("moves the planned appointments on the master's device at once", async () => {
    await reassignProperty();
    const appointment = await master.findRecord('appointment', fixture.house.appointment.id);
    expect(appointment!.userId).toBe(fixture.colleague.user.id);
  });

  test('lets an offline photo reach the new assignee and leave the former one', async () => {
    const file = await takePhoto(employee);
    await reassignProperty();
    await syncDevices(master, employee);
    expect(await (await openDevice('colleague')).files.readFile(file)).toEqual(PHOTO_BYTES);
    expect(await employee.findRecord('photo', file.recordId)).toBeNull();
  });

  test('leaves a refused edit visible after the property has gone', async () => {
    await employee.updateRecord('property', fixture.house.property.id, { notes: 'Hund' });
    await master.updateRecord('property', fixture.house.property.id, { notes: 'Katze' });
    await reassignProperty();
    await syncDevices(master, employee);
    expect(await employee.findRecord('property', fixture.house.property.id)).toBeNull();
    expect(await listOperations(employee.store.db, ['refused'], 10)).toMatchObject([
      {
        address: 'Lindenstraße 2',
        payload: { notes: 'Hund' },
        errorMessage: 'Not assigned to you',
      },
    ]);
  });
});

test('a refused deletion brings back the property with its records', async () => {
  await employee.createRecord('signature', fixture.house.signature);
  await master.deleteRecord('property', fixture.house.property.id);
  await syncDevices(employee, master);
  expect(await master.findRecord('property', fixture.house.property.id)).not.toBeNull();
  expect(await master.findRecord('measurement', fixture.house.measurement.id)).not.toBeNull();
});

test('a deletion does not take a measurement that its user has not seen', async () => {
  const { id } = await employee.createRecord('measurement', {
    ...fixture.house.measurement,
    id: undefined,
  });
  await master.deleteRecord('installation', fixture.house.installation.id);
  await syncDevices(employee, master);
  expect(await master.findRecord('measurement', id)).not.toBeNull();
  expect(await listOperations(master.store.db, ['refused'], 10)).toMatchObject([
    { errorCode: 'recordHasNewerWork' },
  ]);
});

describe('files', () => {
  test('of the district are downloaded ahead', async () => {
    const pdfUri = await master.files.saveFile(PHOTO_BYTES, 'pdf');
    await master.createRecord('document', { title: 'Statistik', kind: 'defectStats', pdfUri });
    await syncDevices(master, employee);
    expect(await getFileState(employee.store.db, pdfUri)).toMatchObject({ isOnDevice: true });
  });

  test('leave the device with their record', async () => {
    const file = await takePhoto(master);
    await syncDevices(master, employee);
    await employee.files.readFile(file);
    await reassignProperty();
    await syncDevices(master, employee);
    await expect(employee.files.readFile(file)).rejects.toMatchObject({ code: 'fileUnavailable' });
  });

  test('that were replaced before their upload leave nothing stuck', async () => {
    const { recordId } = await takePhoto(employee);
    for (const byte of [1, 2]) {
      const thumbnailUri = await employee.files.saveFile(Uint8Array.of(byte), 'jpg');
      await employee.updateRecord('photo', recordId, { thumbnailUri });
    }
    await employee.sync.syncNow();
    expect(await getSyncCounts(employee.store.db)).toEqual(NOTHING_UNSENT);
  });

  test('that the server refused stay queued until the user retries', async () => {
    const { http } = createTestPlatform();
    let isCorrupting = true;
    const adapter: typeof http.adapter = (config) =>
      http.adapter(
        isCorrupting && config.method === 'patch'
          ? { ...config, data: new ArrayBuffer(PHOTO_BYTES.length) }
          : config,
      );
    const device = await openDevice('employee', { http: { ...http, adapter } });
    const file = await takePhoto(device);
    await device.sync.syncNow();
    const [upload] = await listUploads(device.store.db, ['refused'], 10);
    isCorrupting = false;
    await retryUpload(device, upload.id);
    await device.sync.syncNow();
    expect(await master.files.readFile(file)).toEqual(PHOTO_BYTES);
  });

  test('that arrive corrupted are not stored', async () => {
    const file = await takePhoto(master);
    await master.sync.syncNow();
    const { http } = createTestPlatform();
    const adapter: typeof http.adapter = async (config) => {
      const response = await http.adapter(config);
      return config.responseType ? { ...response, data: response.data.reverse() } : response;
    };
    const device = await openDevice('employee', { http: { ...http, adapter } });
    await expect(device.files.readFile(file)).rejects.toThrow('fileCorrupt');
    expect(await getFileState(device.store.db, file.fileKey)).toMatchObject({ isOnDevice: false });
  });
});

describe('erasing a device', () => {
  test('deletes the records and files that the server has', async () => {
    const { fileKey } = await takePhoto(employee);
    await employee.sync.syncNow();
    await employee.sync.eraseSyncedData();
    expect(await employee.findRecord('contact', fixture.house.contact.id)).toBeNull();
    expect(await getFileState(employee.store.db, fileKey)).toMatchObject({ isOnDevice: false });
  });

  test('keeps unsent work for the next sync', async () => {
    const file = await takePhoto(employee);
    await employee.sync.eraseSyncedData();
    await employee.sync.syncNow();
    expect(await master.files.readFile(file)).toEqual(PHOTO_BYTES);
    expect(await employee.findRecord('contact', fixture.house.contact.id)).not.toBeNull();
  });
});
