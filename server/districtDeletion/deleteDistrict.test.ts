import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { ENTITY_NAMES } from '../../src/domain/entities/registry';
import type { Session } from '../../src/services/session/session';
import { openUserStore } from '../../src/services/session/userStore';
import { setUpOfficeFixture } from '../../test/support/officeFixture';
import { createBackup, restoreTables } from '../../test/support/serverBackup';
import { buildDelete, insertTestHouse, pushOperation } from '../../test/support/syncRequests';
import { createTestDistrict, type TestDistrict } from '../../test/support/testAccounts';
import { setUpTestPhones, type TestPhone } from '../../test/support/testPhones';
import { TEST_FILE_BYTES } from '../../test/support/testRecords';
import { waitUntil } from '../../test/support/waitUntil';
import { findStoredFile, listTemporaryFiles, saveFile } from '../files/fileStorage';
import { saveChunk } from '../files/partialUploads';
import { writeToDistrict } from '../sync/districtWriter';
import { markDatabaseRestored } from '../sync/restore/markRestored';
import { deleteDistrict } from './deleteDistrict';

const { fixture, uploadPdf, writeAsMaster } = setUpOfficeFixture();
const createPhone = setUpTestPhones();

const deleteOwnDistrict = () => deleteDistrict(fixture.server.context, fixture.districtId);

/** Each table's rows, apart from those of the tables that say that a district was deleted. */
async function readTables() {
  const { deletedDistrict, revocation, rateLimit, ...tables } = (
    await createBackup(fixture.server.context)
  ).rowsByTable;
  return Object.entries(tables).map(([name, json]) => [name, new Set(JSON.parse(json))]);
}

/** A district with records, a file, a deletion, an office key, a feed and an archive link. */
async function createUsedDistrict(): Promise<TestDistrict> {
  const { server } = fixture;
  const district = await createTestDistrict(server);
  const { document, defect } = await insertTestHouse(server, district.employee);
  const fileKey = await saveFile(server.context, TEST_FILE_BYTES, 'pdf');
  await writeToDistrict(server.context, district.districtId, { kind: 'server' }, (writer) =>
    writer.confirmFiles([{ entity: 'document', recordId: document.id, fileKey }]),
  );
  await server.context.db
    .insertInto('importedRecord')
    .values({ recordId: defect.id, values: '{}' })
    .execute();
  await pushOperation(server, district.master, buildDelete('defect', defect.id));
  for (const url of ['/office-keys', '/calendar-feed', '/exports/archive-links']) {
    const { headers } = district.master;
    const response = await server.app.inject({
      method: 'POST',
      url,
      headers,
      payload: { name: 'Büro' },
    });
    expect(response.statusCode).toBeLessThan(300);
  }
  return district;
}

async function countDeviceRows(phone: TestPhone, session: Session): Promise<number> {
  await phone.closeApp();
  const { db, close } = await openUserStore(phone.platform, session);
  let rowCount = 0;
  for (const table of [...ENTITY_NAMES, 'syncOp', 'localValue'] as const) {
    rowCount += (await db.selectFrom(table).selectAll().execute()).length;
  }
  await close();
  return rowCount;
}

async function signInWithUnsentWork(phone: TestPhone): Promise<Session> {
  const session = await phone.signIn(fixture.server, fixture.employee);
  await session.sync.stop();
  const contact = { propertyId: fixture.house.property.id, role: 'tenant', name: 'Ulla' } as const;
  await session.store.write((writer) => writer.createRecord('contact', contact));
  return session;
}

test('every table is as it was before the district existed', async () => {
  const tablesBefore = await readTables();
  const { districtId } = await createUsedDistrict();

  await deleteDistrict(fixture.server.context, districtId);

  expect(await readTables()).toEqual(tablesBefore);
});

test('a table without a known owner column stops the deletion', async () => {
  const { pool } = fixture.server.context;
  await pool.query('create table customer (name text)');
  await expect(deleteOwnDistrict()).rejects.toThrow('The table customer');
  await pool.query('drop table customer');
});

test('its jobs are deleted, and those of other districts stay', async () => {
  const { jobs, pool } = fixture.server.context;
  const otherEmail = (await createTestDistrict(fixture.server)).master.user.email;
  const options = { startAfter: 3600 };
  await jobs.send('send-email', { emailId: fixture.house.email.id }, options);
  await jobs.send('reset-code', { email: fixture.master.user.email }, options);
  await jobs.send('reset-code', { email: otherEmail }, options);

  await deleteOwnDistrict();

  const { rows } = await pool.query(
    "select data from pgboss.job where start_after > now() + '50 min'",
  );
  expect(rows).toEqual([{ data: { email: otherEmail } }]);
});

test('its files and partial uploads are deleted', async () => {
  const { context } = fixture.server;
  const fileKey = await saveFile(context, randomBytes(8), 'pdf');
  const recordId = fixture.house.document.id;
  await writeAsMaster((writer) => writer.confirmFiles([{ entity: 'document', recordId, fileKey }]));
  const chunk = { offset: 0, size: 8, body: Readable.from([randomBytes(4)]) };
  await saveChunk(context, { fileKey, deviceId: fixture.employee.device.id }, chunk);

  await deleteOwnDistrict();

  expect([await findStoredFile(context, fileKey), await listTemporaryFiles(context)]).toEqual([
    null,
    [],
  ]);
});

test('a file that another district has too stays', async () => {
  const fileKey = await uploadPdf('document', fixture.house.document.id);
  await createUsedDistrict();

  await deleteOwnDistrict();

  expect(await findStoredFile(fixture.server.context, fileKey)).not.toBeNull();
});

test('a later write is refused', async () => {
  await deleteOwnDistrict();
  const write = writeAsMaster((writer) =>
    writer.createRecord('priceItem', { text: 'Kehren', unitPrice: '10' }),
  );
  await expect(write).rejects.toMatchObject({ code: 'accessRevoked' });
});

test('a signed-in device erases all its data', async () => {
  const phone = createPhone();
  const session = await signInWithUnsentWork(phone);

  await deleteOwnDistrict();

  await waitUntil(() => phone.sessionManager.getState().status === 'signedOut');
  expect(await countDeviceRows(phone, session)).toBe(0);
});

test('a signed-out device erases all its data', async () => {
  const phone = createPhone();
  const session = await signInWithUnsentWork(phone);
  await phone.sessionManager.signOut();

  await deleteOwnDistrict();

  await phone.sessionManager.eraseRevokedData();
  expect(await countDeviceRows(phone, session)).toBe(0);
});

test('a restored backup does not bring the district back', async () => {
  const { context } = fixture.server;
  const backup = await createBackup(context);
  await deleteOwnDistrict();

  await restoreTables(context, backup);
  await markDatabaseRestored(context);

  const query = context.db.selectFrom('property').select('id');
  expect(await query.where('districtId', '=', fixture.districtId).execute()).toEqual([]);
});
