import { createTestPlatform } from '../../../test/support/testPlatform';
import { buildTestHouse, buildTestPath, type HouseEntity } from '../../../test/support/testRecords';
import { LIMITS } from '../../domain/limits';
import { openStore } from '../openStore';
import { findRecord } from '../queries/records';
import type { RecordWriter, Store } from '../store';
import { getSyncCounts, listOperations } from './statusQueries';

const house = buildTestHouse('U1');
let store: Store;

const listQueue = () => listOperations(store.db, ['waiting'], 100);
const updateRecord: RecordWriter['updateRecord'] = (...args) =>
  store.write((writer) => writer.updateRecord(...args));
const deleteRecord: RecordWriter['deleteRecord'] = (...args) =>
  store.write((writer) => writer.deleteRecord(...args));

function createRecords(...entities: HouseEntity[]): Promise<void> {
  return store.write(async (writer) => {
    for (const entity of entities) await writer.createRecord(entity, house[entity]);
  });
}

beforeEach(async () => {
  const platform = createTestPlatform();
  store = await openStore(await platform.sqlite.openDatabase('test.db'), platform);
  await createRecords('property');
});
afterEach(() => store.close());

test('a new record is queued with its address', async () => {
  await createRecords('contact');
  expect((await listQueue())[1]).toMatchObject({
    entity: 'contact',
    op: 'upsert',
    baseVersion: 0,
    payload: { name: 'Anna Albers' },
    address: 'Lindenstraße 2',
  });
});

test('a record is not stored if its operation cannot be', async () => {
  await store.db.schema.dropTable('syncOp').execute();
  await expect(createRecords('contact')).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await findRecord(store.db, 'contact', house.contact.id)).toBeNull();
});

test('more records than one statement can bind are queued in order', async () => {
  const inputs = Array.from({ length: 3100 }, () => ({ ...house.unit, id: undefined }));
  const units = await store.write((writer) => writer.createRecords('unit', inputs));
  const [, ...operations] = await listOperations(store.db, ['waiting'], 4000);
  expect(operations.map(({ recordId }) => recordId)).toEqual(units.map(({ id }) => id));
});

test('an edit queues only the changed fields', async () => {
  await updateRecord('property', house.property.id, { city: 'Dresden', houseNo: '4' });
  expect((await listQueue())[1].payload).toEqual({ houseNo: '4' });
});

test('an edit that changes nothing queues nothing', async () => {
  await updateRecord('property', house.property.id, { city: 'Dresden' });
  expect(await listQueue()).toHaveLength(1);
});

test('a bulk edit queues an operation for each record that it changes', async () => {
  const ids = await store.write(async (writer) => {
    const inputs = ['1', '2', '3'].map((floor) => ({ ...house.unit, id: undefined, floor }));
    const unitIds = (await writer.createRecords('unit', inputs)).map(({ id }) => id);
    await writer.updateRecords('unit', unitIds, { floor: '1' });
    return unitIds;
  });
  const edits = (await listQueue()).filter(({ isCreate }) => !isCreate);
  expect(new Set(edits.map(({ recordId }) => recordId))).toEqual(new Set(ids.slice(1)));
});

test('an edit behind a waiting one shares its base version', async () => {
  await store.db.updateTable('property').set({ version: 2 }).execute();
  await updateRecord('property', house.property.id, { houseNo: '4' });
  expect((await listQueue()).map(({ baseVersion }) => baseVersion)).toEqual([0, 0]);
});

test('an edit sends the whole merge group', async () => {
  await createRecords('appointment');
  const end = '2026-03-02T10:00:00.000Z';
  await updateRecord('appointment', house.appointment.id, { end });
  expect((await listQueue())[2].payload).toEqual({ start: house.appointment.start, end });
});

test('issuing a draft sends the whole document', async () => {
  await createRecords('invoice');
  await updateRecord('invoice', house.invoice.id, { status: 'issued', number: 'U1-1-00001' });
  expect((await listQueue())[2].payload).toMatchObject({ items: house.invoice.items });
});

test('saving a sketch keeps the strokes that arrived while it was open', async () => {
  await createRecords('roofSketch');
  await updateRecord('roofSketch', house.roofSketch.id, { paths: [buildTestPath('a')] });
  const { paths } = await updateRecord('roofSketch', house.roofSketch.id, {
    paths: [buildTestPath('b')],
  });
  expect(paths.map(({ id }) => id)).toEqual(['a', 'b']);
});

test('a signature cannot be changed', async () => {
  await createRecords('signature');
  await expect(
    updateRecord('signature', house.signature.id, { signerName: 'X' }),
  ).rejects.toMatchObject({ code: 'recordFinal' });
});

test('a record that no request could carry is refused at once', async () => {
  await createRecords('formDoc');
  const fields = { unknownField: 'x'.repeat(LIMITS.recordBytes) };
  await expect(updateRecord('formDoc', house.formDoc.id, { fields })).rejects.toMatchObject({
    code: 'recordTooLarge',
  });
});

test('deleting a property removes everything under it with one operation', async () => {
  await createRecords('installation', 'measurement');
  await deleteRecord('property', house.property.id);
  expect(await findRecord(store.db, 'measurement', house.measurement.id)).toBeNull();
  expect((await listQueue()).filter(({ op }) => op === 'delete')).toHaveLength(1);
});

test('deleting a flat clears the references to it', async () => {
  await createRecords('unit', 'contact');
  await updateRecord('contact', house.contact.id, { unitId: house.unit.id });
  await deleteRecord('unit', house.unit.id);
  expect(await findRecord(store.db, 'contact', house.contact.id)).toMatchObject({ unitId: null });
});

test('a property with a signed document cannot be deleted', async () => {
  await createRecords('contact', 'signature');
  await expect(deleteRecord('property', house.property.id)).rejects.toMatchObject({
    code: 'propertyHasSignedDocuments',
  });
  expect(await findRecord(store.db, 'contact', house.contact.id)).not.toBeNull();
});

test('records, files and e-mails are counted apart', async () => {
  await createRecords('installation', 'photo', 'email');
  await updateRecord('property', house.property.id, { houseNo: '4' });
  expect(await getSyncCounts(store.db)).toEqual({
    unsentRecords: 3,
    unsentFiles: 1,
    unsentEmails: 1,
    errors: 0,
    conflicts: 0,
  });
});
