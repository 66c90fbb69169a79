import { createHash } from 'node:crypto';
import { selectRecords } from '../../server/sync/recordQueries';
import { findLocalValue } from '../../src/database/queries/localValues';
import { listPendingPdfs } from '../../src/database/queries/pendingPdfs';
import { listOperations } from '../../src/database/sync/statusQueries';
import type { EntityName } from '../../src/domain/entities/registry';
import { getFileHash } from '../../src/domain/files/fileKey';
import type { FileReference } from '../../src/domain/sync/protocol';
import { listFileKeys } from '../../src/domain/sync/recordValues';
import { renderPendingPdfs } from '../../src/services/documents/pdfRendering';
import { openFormDraft } from '../../src/services/drafts/formDraft';
import { loadSettings } from '../../src/services/settings/settingsStorage';
import { readRecordFile } from '../support/serverFiles';
import { logInTestAccount } from '../support/testAccounts';
import {
  RELEASED_DEVICE,
  RELEASED_SERVER,
  setUpReleasedPair,
  type ReleasedPair,
} from './releasedFixtures';

const RELEASED_ENTITIES = Object.keys(RELEASED_SERVER.records) as EntityName[];

const listServerRecords = (pair: ReleasedPair, entity: EntityName) =>
  selectRecords(pair.server.context.db, entity).orderBy('id').execute();
const listDeviceRows = (pair: ReleasedPair, table: string, order = 'id') =>
  pair.device.store.db.selectFrom(table).selectAll().orderBy(order).execute();
const computeHash = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

function listFileReferences(entity: EntityName, records: { id: string }[]): FileReference[] {
  return records.flatMap((record) =>
    listFileKeys(entity, record).map((fileKey) => ({ entity, recordId: record.id, fileKey })),
  );
}

async function expectServerFiles(pair: ReleasedPair, references: FileReference[]) {
  expect(references.length).toBeGreaterThan(0);
  for (const reference of references) {
    const bytes = await readRecordFile(pair.server.context, reference);
    expect(computeHash(bytes!)).toBe(getFileHash(reference.fileKey));
  }
}

describe('a server database of version 1.0', () => {
  const pair = setUpReleasedPair();

  test.each(RELEASED_ENTITIES)('keeps every value of each %s', async (entity) => {
    const expected = RELEASED_SERVER.records[entity].map((record) => ({
      ...record,
      audience: [record.audience],
    }));
    expect(await listServerRecords(pair, entity)).toMatchObject(expected);
  });

  test('keeps the files that were uploaded', async () => {
    const unsentKeys = RELEASED_DEVICE.uploads.map(({ fileKey }) => fileKey);
    await expectServerFiles(
      pair,
      RELEASED_ENTITIES.flatMap((entity) =>
        listFileReferences(entity, RELEASED_SERVER.records[entity]),
      ).filter(({ fileKey }) => !unsentKeys.includes(fileKey)),
    );
  });

  test('accepts a stored password', async () => {
    const { user } = await logInTestAccount(pair.server, 'martha@example.com');
    expect(user).toMatchObject({ name: 'Martha Meister', role: 'master' });
  });

  test('accepts a stored office key', async () => {
    const response = await pair.server.app.inject({
      url: '/office/v1/properties',
      headers: { authorization: `Bearer ${RELEASED_SERVER.officeKey}` },
    });
    expect(response.statusCode).toBe(200);
  });
});

describe('a device database of version 1.0, opened offline,', () => {
  const pair = setUpReleasedPair();

  test.each(RELEASED_ENTITIES)('keeps every value of each %s', async (entity) => {
    expect(await listDeviceRows(pair, entity)).toMatchObject(RELEASED_DEVICE.records[entity]);
  });

  test('keeps the waiting, refused and superseded operations', async () => {
    const operations = await listDeviceRows(pair, 'syncOp', 'sequence');
    // The conversions append operations on new entities, which their own tests check.
    const keptOperations = operations.filter(({ entity }) => RELEASED_ENTITIES.includes(entity));
    expect(keptOperations).toMatchObject(RELEASED_DEVICE.operations);
  });

  test('keeps the conflict', async () => {
    expect(await listDeviceRows(pair, 'syncConflict')).toMatchObject(RELEASED_DEVICE.conflicts);
  });

  test('keeps the unsent files', async () => {
    expect(await listDeviceRows(pair, 'fileUpload')).toMatchObject(RELEASED_DEVICE.uploads);
    for (const upload of RELEASED_DEVICE.uploads) {
      expect(computeHash(await pair.device.files.readFile(upload))).toBe(
        getFileHash(upload.fileKey),
      );
    }
  });

  const localValues = Object.entries<object>(RELEASED_DEVICE.localValues);
  const isDraft = ([key]: [string, object]) => key.startsWith('draft:');

  test.each(localValues.filter(isDraft))('restores %s', async (key, changes) => {
    const draft = await openFormDraft(pair.device.store.db, key.replace('draft:', ''), {});
    expect(draft.initialValues).toEqual(changes);
  });

  test.each(localValues.filter((entry) => !isDraft(entry)))('keeps %s', async (key, value) => {
    expect(await findLocalValue(pair.device.store.db, key)).toEqual(value);
  });

  test('keeps the settings', async () => {
    expect(await loadSettings(pair.device.platform.secureStorage)).toMatchObject({
      analyzerModel: 'a',
      qrInterface: true,
      scale: 1.2,
      language: 'de',
    });
  });
});

describe('syncing the two databases of version 1.0', () => {
  const pair = setUpReleasedPair();
  beforeAll(async () => {
    await renderPendingPdfs(pair.device);
    await pair.device.sync.syncNow();
    await pair.device.sync.syncNow();
  });

  test('renders the pending PDFs', async () => {
    expect(await listPendingPdfs(pair.device.store.db)).toEqual([]);
  });

  test('leaves only the operations that the user must decide on', async () => {
    const statuses = ['waiting', 'failed', 'refused', 'superseded'] as const;
    const operations = await listOperations(pair.device.store.db, [...statuses], 100);
    const expected = RELEASED_DEVICE.operations.filter(({ state }) => state !== 'waiting');
    expect(operations.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
  });

  test('stores the values of every waiting operation on the server', async () => {
    const operations = RELEASED_DEVICE.operations.filter(({ state }) => state === 'waiting');
    for (const { entity, recordId, payload } of operations) {
      // A PDF and the delivery state are set after the operation that creates the record.
      const { pdfUri, uploaded, status, failureReason, ...values } = payload;
      const record = (await listServerRecords(pair, entity)).find(({ id }) => id === recordId);
      expect(record).toMatchObject(values);
    }
  });

  test('counts a visit whose response was lost once', async () => {
    const visits = [...RELEASED_SERVER.records.visit, ...RELEASED_DEVICE.records.visit];
    expect(await listServerRecords(pair, 'visit')).toHaveLength(
      new Set(visits.map(({ id }) => id)).size,
    );
  });

  test.each(['photo', 'invoice', 'document'] as const)('uploads each %s file', async (entity) => {
    await expectServerFiles(
      pair,
      listFileReferences(entity, await listServerRecords(pair, entity)),
    );
  });

  // The server's delivery attempt can change an e-mail after the last pull.
  const convergedEntities = RELEASED_ENTITIES.filter((entity) => entity !== 'email');
  test.each(convergedEntities)("gives the device the server's copy of each %s", async (entity) => {
    const deviceRecords = await listDeviceRows(pair, entity);
    const serverRecords = await listServerRecords(pair, entity);
    expect(deviceRecords).toHaveLength(RELEASED_DEVICE.records[entity].length);
    expect(serverRecords).toEqual(
      expect.arrayContaining(deviceRecords.map((record) => expect.objectContaining(record))),
    );
  });
});
