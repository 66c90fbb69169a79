import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { generateSignatureStrokes } from '../../dev/demo/handwriting';
import { createRandom } from '../../dev/demo/random';
import { markDatabaseRestored } from '../../server/sync/restore/markRestored';
import { getInvoiceCounter } from '../../src/database/queries/invoiceCounters';
import { renderSignature } from '../../src/documents/frame/blocks';
import { DAY_MS } from '../../src/domain/dates/durations';
import { buildStrokePath } from '../../src/domain/drawing/strokePath';
import { buildInvoiceNumber, buildSeriesPrefix } from '../../src/domain/invoices/invoiceNumber';
import { createBackup, restoreBackup } from '../support/serverBackup';
import { setUpSyncFixture, type Role } from '../support/syncFixture';
import {
  buildDelete,
  buildUpdate,
  insertServerRecords,
  insertTestHouse,
  listPulledRecords,
} from '../support/syncRequests';
import { getFileState } from '../support/syncStates';
import type { TestDevice } from '../support/testDevice';
import { createTestPlatform } from '../support/testPlatform';
import type { HouseEntity, TestHouse } from '../support/testRecords';
import { waitUntil } from '../support/waitUntil';

const { fixture, pushAs, pullAs, assignProperty, findOnServer, openDevice } = setUpSyncFixture();

const PAGE_ROWS = 8;
const TOMORROW = { start: '2026-03-03T08:00:00.000Z', end: '2026-03-03T09:00:00.000Z' };

/** Has its appointment tomorrow. That of `fixture.house` is today. */
let laterHouse: TestHouse;
let nowMs: number;
/** Runs when the server has answered a request of the backfill, and before the device sees that. */
let beforePage: (config: InternalAxiosRequestConfig) => unknown;

function dropConnection(): never {
  throw new AxiosError('Network Error');
}

/** A device that has received the day's stops, and no page of the backfill. */
function openLoadingDevice(role: Role = 'employee'): Promise<TestDevice> {
  const { http } = createTestPlatform();
  async function adapter(config: InternalAxiosRequestConfig) {
    if (config.params?.removals !== false) return http.adapter(config);
    const response = await http.adapter({
      ...config,
      params: { ...config.params, limit: PAGE_ROWS },
    });
    await beforePage(config);
    return response;
  }
  return openDevice(role, { http: { ...http, adapter }, clock: { getNow: () => new Date(nowMs) } });
}

function completeBackfill(device: TestDevice, onPage: typeof beforePage = () => {}): Promise<void> {
  beforePage = onPage;
  return device.sync.syncNow();
}

function pullTwoPages(device: TestDevice): Promise<void> {
  let pageCount = 0;
  return completeBackfill(device, () => ++pageCount > 2 && dropConnection());
}

/** Raises the version of every later record above 1, so the tests that call it come last. */
async function restoreServer(backup: Awaited<ReturnType<typeof createBackup>>): Promise<void> {
  const { context } = fixture.server;
  await restoreBackup(context, backup);
  await markDatabaseRestored(context);
  // Replaces signing in again.
  await context.db
    .updateTable('tokenPair')
    .set({ accessExpiresAt: new Date(Date.now() + DAY_MS) })
    .execute();
}

/** The entities of which the device lacks the house's record. */
async function listMissingEntities(device: TestDevice, { signature, ...records }: TestHouse) {
  const entities = Object.keys(records) as HouseEntity[];
  const copies = await Promise.all(
    entities.map((name) => device.findRecord(name, records[name].id)),
  );
  return entities.filter((_, index) => copies[index] === null);
}

beforeEach(async () => {
  nowMs = Date.parse(fixture.house.appointment.start);
  beforePage = dropConnection;
  laterHouse = await insertTestHouse(fixture.server, fixture.employee);
  await pushAs('master', buildUpdate('appointment', laterHouse.appointment.id, TOMORROW));
});

describe('the first request', () => {
  test("brings the firm and every record of today's stop, and opens the app", async () => {
    const device = await openLoadingDevice();
    expect(await listMissingEntities(device, fixture.house)).toEqual([]);
    expect(await device.findRecord('district', fixture.districtId)).not.toBeNull();
    expect(device.sync.getStatus()).toMatchObject({
      lastSyncedAt: expect.any(String),
      backfill: { progress: 0, loadedPropertyIds: [fixture.house.property.id] },
    });
  });

  test('brings no other property', async () => {
    const device = await openLoadingDevice();
    expect(await device.findRecord('property', laterHouse.property.id)).toBeNull();
  });

  test('brings only the appointment of a stop whose property the user has lost', async () => {
    const { appointment, contact } = fixture.house;
    await pushAs('employee', buildUpdate('appointment', appointment.id, { status: 'done' }));
    await assignProperty('colleague');
    const device = await openLoadingDevice();
    expect(await device.findRecord('appointment', appointment.id)).not.toBeNull();
    expect(await device.findRecord('contact', contact.id)).toBeNull();
  });

  test("brings a master the collective e-mail that carries a stop's document", async () => {
    const { appointment, document, email } = fixture.house;
    const attachments = [{ entity: 'document', recordId: document.id, fileName: 'Plan.pdf' }];
    const collective = { ...email, id: randomUUID(), propertyId: null, attachments };
    await insertServerRecords(fixture.server, fixture.districtId, { email: [collective] });
    await pushAs(
      'master',
      buildUpdate('appointment', appointment.id, { userId: fixture.master.user.id }),
    );
    const device = await openLoadingDevice('master');
    expect(await device.findRecord('email', collective.id)).not.toBeNull();
  });

  test("reserves the numbers that the device's series has on other properties", async () => {
    const prefix = buildSeriesPrefix(fixture.employee.user.id, fixture.employee.device.number);
    const number = buildInvoiceNumber(prefix, 41);
    const invoice = { ...laterHouse.invoice, id: randomUUID(), status: 'issued', number } as const;
    await insertServerRecords(fixture.server, fixture.districtId, { invoice: [invoice] });
    const device = await openLoadingDevice();
    expect(await getInvoiceCounter(device.store.db, prefix)).toBe(41);
  });
});

describe('the backfill', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await openLoadingDevice();
  });

  test('brings the other records, with rising progress', async () => {
    const shares: number[] = [];
    device.sync.subscribe(({ backfill }) => backfill && shares.push(backfill.progress));
    await completeBackfill(device);
    expect(await listMissingEntities(device, laterHouse)).toEqual([]);
    expect(shares).toEqual([...shares].sort());
    expect(shares.at(-1)).toBeGreaterThan(0.7);
    expect(device.sync.getStatus()).toMatchObject({ backfill: null, errorCode: null });
  });

  test('resumes with the page that failed', async () => {
    const cursors: string[] = [];
    await completeBackfill(
      device,
      ({ params }) => cursors.push(params.since) === 3 && dropConnection(),
    );
    await device.sync.syncNow();
    expect(cursors[3]).toBe(cursors[2]);
    expect(new Set(cursors).size).toBe(cursors.length - 1);
  });

  test('begins again with the day after a revocation has erased the device', async () => {
    await pullTwoPages(device);
    await device.sync.eraseSyncedData();
    await device.sync.syncNow();
    expect(await listMissingEntities(device, fixture.house)).toEqual([]);
    expect(device.sync.getStatus().backfill).toMatchObject({ progress: 0 });
  });

  test('refuses a write to a property that it has not completed', async () => {
    const unit = { ...laterHouse.unit, id: undefined };
    await expect(device.createRecord('unit', unit)).rejects.toMatchObject({
      code: 'propertyNotLoaded',
    });
  });

  test('is overtaken by a stop that is added to today', async () => {
    const { start, end } = fixture.house.appointment;
    await pushAs(
      'master',
      buildUpdate('appointment', laterHouse.appointment.id, { start, end }, 2),
    );
    await device.sync.syncNow();
    expect(await listMissingEntities(device, laterHouse)).toEqual([]);
  });

  test("is overtaken by the next day's stops", async () => {
    nowMs += DAY_MS;
    await device.sync.syncNow();
    expect(await listMissingEntities(device, laterHouse)).toEqual([]);
  });

  test('is overtaken by a deletion and a reassignment', async () => {
    const { contact, property } = fixture.house;
    await pushAs('master', buildDelete('contact', contact.id));
    await assignProperty('colleague');
    await device.sync.syncNow();
    expect(await device.findRecord('contact', contact.id)).toBeNull();
    expect(await device.findRecord('property', property.id)).toBeNull();
  });

  test('lets a new record and its file reach the server after one page', async () => {
    const document = { ...fixture.house.document, id: randomUUID() };
    const steps = [
      async () => {
        document.pdfUri = await device.files.saveFile(Buffer.from('report'), 'pdf');
        await device.createRecord('document', document);
        void device.sync.syncNow();
        await setImmediate();
      },
      () =>
        waitUntil(async () => (await getFileState(device.store.db, document.pdfUri!)).isUploaded),
    ];
    await completeBackfill(device, () => (steps.shift() ?? dropConnection)());
    expect(await findOnServer('document', document.id)).not.toBeNull();
    expect(await getFileState(device.store.db, document.pdfUri!)).toMatchObject({
      isUploaded: true,
    });
    expect(device.sync.getStatus().backfill).not.toBeNull();
  });

  test('does not undo an edit or a deletion with a page that was read before it', async () => {
    const { property, contact } = fixture.house;
    const steps = [
      async () => {
        await device.updateRecord('property', property.id, { notes: 'Hund' });
        await device.deleteRecord('contact', contact.id);
        void device.sync.syncNow();
      },
    ];
    await completeBackfill(device, () => steps.shift()?.());
    expect(await device.findRecord('property', property.id)).toMatchObject({ notes: 'Hund' });
    expect(await device.findRecord('contact', contact.id)).toBeNull();
  });
});

test('a stop that the user once lost stays complete throughout the backfill', async () => {
  await assignProperty('colleague');
  await assignProperty('employee');
  const device = await openLoadingDevice();
  const missingEntities: string[] = [];
  await completeBackfill(device, async () => {
    missingEntities.push(...(await listMissingEntities(device, fixture.house)));
  });
  expect(missingEntities).toEqual([]);
});

test('a backfill completes after the server was restored in its middle', async () => {
  const device = await openLoadingDevice();
  await pullTwoPages(device);
  await restoreServer(await createBackup(fixture.server.context));
  await completeBackfill(device);
  expect(await listMissingEntities(device, laterHouse)).toEqual([]);
  expect(device.sync.getStatus()).toMatchObject({ backfill: null, errorCode: null });
});

describe('a pulled signature', () => {
  const svgPath = generateSignatureStrokes(createRandom('firstSync')).map(buildStrokePath).join('');

  function insertSignature(): Promise<void> {
    const signature = [{ ...fixture.house.signature, svgPath }];
    return insertServerRecords(fixture.server, fixture.districtId, { signature });
  }

  test('is stored packed and printed as it was signed', async () => {
    await insertSignature();
    const device = await openDevice('employee');
    const stored = await device.findRecord('signature', fixture.house.signature.id);
    expect(stored!.svgPath.length).toBeLessThan(svgPath.length / 3);
    expect(renderSignature(stored!.svgPath, [])).toEqual(renderSignature(svgPath, []));
  });

  test('is not packed in the format of version 1.0', async () => {
    await insertSignature();
    expect(listPulledRecords(await pullAs('employee'), 'signature')).toMatchObject([{ svgPath }]);
  });

  test('returns to a restored server as it was signed', async () => {
    const backup = await createBackup(fixture.server.context);
    await insertSignature();
    const device = await openDevice('employee');
    await restoreServer(backup);
    await device.sync.syncNow();
    expect(await findOnServer('signature', fixture.house.signature.id)).toMatchObject({ svgPath });
  });
});
