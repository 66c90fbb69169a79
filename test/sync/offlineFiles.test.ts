import { randomBytes } from 'node:crypto';
import { getStorageUsage, saveStorageBudget } from '../../src/database/queries/storageUsage';
import { countMissingUpcomingFiles } from '../../src/database/sync/offlineFiles';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { DAY_MS } from '../../src/domain/dates/durations';
import type { EntityInput } from '../../src/domain/entities/registry';
import { UNUSED_FILE_DAYS } from '../../src/domain/files/storagePolicy';
import type { SyncedFileStore } from '../../src/services/files/fileStore';
import { createFileCache } from '../../src/services/sync/fileCache';
import { prefetchOfflinePdfs } from '../../src/services/sync/prefetchFiles';
import type { SyncContext } from '../../src/services/sync/syncContext';
import { setUpSyncFixture } from '../support/syncFixture';
import { getFileState } from '../support/syncStates';
import { syncDevices, type TestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const { fixture, openDevice } = setUpSyncFixture();

const FILE_BYTES = 1000;

let master: TestDevice;
let employee: TestDevice;

beforeEach(async () => {
  [master, employee] = await Promise.all([openDevice('master'), openDevice('employee')]);
});

const getTimeIn = (days: number) => new Date(Date.now() + days * DAY_MS);
const saveFile = (device: TestDevice, extension: 'pdf' | 'jpg') =>
  device.files.saveFile(randomBytes(FILE_BYTES), extension);

async function isOnDevice(fileKey: string): Promise<boolean> {
  return (await getFileState(employee.store.db, fileKey)).isOnDevice;
}

async function addPdf(ageInDays: number, values: Partial<EntityInput<'document'>> = {}) {
  const pdfUri = await saveFile(master, 'pdf');
  await master.createRecord('document', {
    propertyId: fixture.house.property.id,
    title: 'Bericht',
    kind: 'report',
    createdAt: getTimeIn(-ageInDays).toISOString(),
    pdfUri,
    ...values,
  });
  return pdfUri;
}

async function addPhoto(device: TestDevice) {
  const fileKeys = {
    originalUri: await saveFile(device, 'jpg'),
    editedUri: await saveFile(device, 'jpg'),
    thumbnailUri: await saveFile(device, 'jpg'),
  };
  const { id } = await device.createRecord('photo', {
    ...fixture.house.photo,
    id: undefined,
    ...fileKeys,
  });
  return { id, ...fileKeys };
}

async function planStop(daysAhead: number): Promise<void> {
  const [start, end] = [0, 0.01].map((days) => getTimeIn(daysAhead + days).toISOString());
  await master.updateRecord('appointment', fixture.house.appointment.id, { start, end });
}

function buildContext(daysLater = 0): SyncContext {
  const { platform, store, api, files, user } = employee;
  return {
    platform: { ...platform, clock: { getNow: () => getTimeIn(daysLater) } },
    store,
    api,
    files: files as SyncedFileStore,
    userId: user.id,
    signal: new AbortController().signal,
    waitForRecords: async () => {},
  };
}

const freeStorageLater = (days: number) => createFileCache().freeStorage(buildContext(days));

describe('on mobile data', () => {
  test('an upcoming stop gets its PDFs and reduced photos, but no original', async () => {
    const pdfUri = await addPdf(1);
    const { originalUri, editedUri, thumbnailUri } = await addPhoto(master);
    await planStop(1);
    await syncDevices(master, employee);
    expect(
      await Promise.all([pdfUri, thumbnailUri, editedUri, originalUri].map(isOnDevice)),
    ).toEqual([true, true, true, false]);
  });

  test("the master fetches nothing for an employee's stop", async () => {
    const { thumbnailUri } = await addPhoto(employee);
    await planStop(1);
    await syncDevices(employee, master);
    expect(await getFileState(master.store.db, thumbnailUri)).toMatchObject({ isOnDevice: false });
  });

  test('no other PDF is fetched', async () => {
    const pdfUri = await addPdf(1);
    await syncDevices(master, employee);
    await prefetchOfflinePdfs(buildContext());
    expect(await isOnDevice(pdfUri)).toBe(false);
  });

  test("a stop's PDF counts as missing until it is on the device", async () => {
    await master.deleteRecord('document', fixture.house.document.id);
    const countMissing = () =>
      countMissingUpcomingFiles(employee.store.db, employee.user.id, toLocalDate(getTimeIn(9)));
    await addPdf(1);
    await planStop(10);
    await syncDevices(master, employee);
    expect(await countMissing()).toBe(1);

    employee.setOnWifi(true);
    await prefetchOfflinePdfs(buildContext());
    expect(await countMissing()).toBe(0);
  });
});

describe('on Wi-Fi', () => {
  async function prefetchOnWifi(): Promise<void> {
    await syncDevices(master, employee);
    await employee.sync.stop();
    employee.setOnWifi(true);
    await prefetchOfflinePdfs(buildContext());
  }

  test('a sync fetches the PDFs of a house without an appointment', async () => {
    const pdfUri = await addPdf(1);
    employee.setOnWifi(true);
    await syncDevices(master, employee);
    expect(await waitUntil(() => isOnDevice(pdfUri))).toBe(true);
  });

  test.each([
    ['a report of last year', 700, 'report', true],
    ['a report that is older than two years', 740, 'report', false],
    ['an attachment of any age', 3000, 'other', true],
  ] as const)('%s', async (_, ageInDays, kind, isExpected) => {
    const pdfUri = await addPdf(ageInDays, { kind });
    await prefetchOnWifi();
    expect(await isOnDevice(pdfUri)).toBe(isExpected);
  });

  test('the newest PDFs are fetched until the budget is used', async () => {
    const pdfUris = [await addPdf(3), await addPdf(1), await addPdf(2)];
    await saveStorageBudget(employee.store.db, 2 * FILE_BYTES);
    await prefetchOnWifi();
    expect(await Promise.all(pdfUris.map(isOnDevice))).toEqual([false, true, true]);
  });

  test('a recent PDF stays although nobody opens it', async () => {
    const pdfUri = await addPdf(1);
    await prefetchOnWifi();
    await freeStorageLater(365);
    expect(await isOnDevice(pdfUri)).toBe(true);
  });

  test('a lower budget frees photos first, and then the oldest PDFs', async () => {
    const pdfUris = [await addPdf(1), await addPdf(2)];
    await addPhoto(employee);
    await prefetchOnWifi();
    await saveStorageBudget(employee.store.db, FILE_BYTES);
    await freeStorageLater(2);
    expect(await Promise.all(pdfUris.map(isOnDevice))).toEqual([true, false]);
    expect(await getStorageUsage(employee.store.db)).toMatchObject({ usedBytes: FILE_BYTES });
  });
});

describe('a photo that was taken on the device', () => {
  test.each([
    [UNUSED_FILE_DAYS - 2, true],
    [UNUSED_FILE_DAYS + 2, false],
  ])('%i days after its upload is still there: %s', async (days, isExpected) => {
    const { originalUri } = await addPhoto(employee);
    await employee.sync.syncNow();
    await freeStorageLater(days);
    expect(await isOnDevice(originalUri)).toBe(isExpected);
  });

  test('opens again after it was freed', async () => {
    const { id, originalUri } = await addPhoto(employee);
    await employee.sync.syncNow();
    await freeStorageLater(365);
    const reference = { entity: 'photo', recordId: id, fileKey: originalUri } as const;
    expect(await employee.files.readFile(reference)).toHaveLength(FILE_BYTES);
  });

  test('is never freed before its upload', async () => {
    const { originalUri } = await addPhoto(employee);
    await saveStorageBudget(employee.store.db, 0);
    await freeStorageLater(365);
    expect(await isOnDevice(originalUri)).toBe(true);
  });

  test('keeps its reduced files for an upcoming stop, whatever the budget', async () => {
    const { editedUri } = await addPhoto(employee);
    await planStop(366);
    await syncDevices(master, employee);
    await saveStorageBudget(employee.store.db, 0);
    await freeStorageLater(365);
    expect(await isOnDevice(editedUri)).toBe(true);
  });
});
