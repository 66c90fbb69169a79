import { saveLocalValue } from '../../src/database/queries/localValues';
import { listOrphanedDrafts } from '../../src/database/sync/orphanedDrafts';
import { listConflicts, listOperations } from '../../src/database/sync/statusQueries';
import { createCorrectionEntry } from '../../src/domain/measurement/measurementEntry';
import { NO_PHOTO_EDITS } from '../../src/domain/photos/photoEdits';
import { pickFields } from '../../src/domain/sync/recordValues';
import { listDraftKeys, openFormDraft } from '../../src/services/drafts/formDraft';
import { saveMeasurement } from '../../src/services/measurement/measurements';
import { savePhotoEdits } from '../../src/services/photos/photos';
import { discardOrphanedDraft, takeTheirValues } from '../../src/services/sync/syncActions';
import { setUpSyncFixture } from '../support/syncFixture';
import { syncDevices, type TestDevice } from '../support/testDevice';

const { fixture, openDevice, findOnServer } = setUpSyncFixture();

const FORM_FIELDS = { contact: ['phone', 'mobile'], appointment: ['start', 'end', 'notes'] };
type FormEntity = keyof typeof FORM_FIELDS;

let master: TestDevice;
let employee: TestDevice;

beforeEach(async () => {
  [master, employee] = await Promise.all([openDevice('master'), openDevice('employee')]);
});

async function openForm(entity: FormEntity) {
  const record = (await employee.findRecord(entity, fixture.house[entity].id))!;
  const baseValues = pickFields(record, FORM_FIELDS[entity]);
  const draft = await openFormDraft(employee.store.db, entity, baseValues, record);
  let values = draft.initialValues;
  return {
    baseValues,
    typeValues(changes: object) {
      values = { ...values, ...changes };
      return draft.save(values);
    },
    async saveAndSync() {
      const { store } = draft.bindSession(employee);
      await store.write((writer) =>
        writer.updateRecord(entity, record.id, draft.getChanges(values)),
      );
      await employee.sync.syncNow();
    },
  };
}

async function receiveChange(entity: FormEntity | 'photo' | 'measurement', changes: object) {
  await master.updateRecord(entity, fixture.house[entity].id, changes);
  await syncDevices(master, employee);
}

const listShownConflicts = () => listConflicts(employee.store.db, 10);
const findStored = (entity: FormEntity) => findOnServer(entity, fixture.house[entity].id);

describe.each([
  ['an open form', false],
  ['a waiting draft', true],
])('saving %s after a change has arrived', (_name, isReopened) => {
  const MOVE = { start: '2026-03-03T10:00:00.000Z', end: '2026-03-03T11:00:00.000Z' };

  async function editConcurrently(entity: FormEntity, mine: object, theirs: object) {
    const form = await openForm(entity);
    await form.typeValues(mine);
    await receiveChange(entity, theirs);
    await (isReopened ? await openForm(entity) : form).saveAndSync();
  }

  test('shows both values of the same field', async () => {
    await editConcurrently('contact', { phone: '222' }, { phone: '111' });
    expect(await listShownConflicts()).toMatchObject([
      { myValues: { phone: '222' }, theirValues: { phone: '111' } },
    ]);
  });

  test('keeps both changes of different fields, without a conflict', async () => {
    await editConcurrently('contact', { phone: '222' }, { mobile: '111' });
    expect(await findStored('contact')).toMatchObject({ phone: '222', mobile: '111' });
    expect(await listShownConflicts()).toEqual([]);
  });

  test("keeps the master's move of an appointment, and shows the entered time", async () => {
    const mine = { start: '2026-03-02T08:30:00.000Z', end: '2026-03-02T09:30:00.000Z' };
    await editConcurrently('appointment', mine, MOVE);
    expect(await findStored('appointment')).toMatchObject(MOVE);
    expect(await listOperations(employee.store.db, ['superseded'], 10)).toMatchObject([
      { payload: mine },
    ]);
  });

  test('adds a note to the moved appointment', async () => {
    await editConcurrently('appointment', { notes: 'Ladder' }, MOVE);
    expect(await findStored('appointment')).toMatchObject({ ...MOVE, notes: 'Ladder' });
  });
});

test('a field that is typed after the change has arrived in an open form conflicts', async () => {
  const form = await openForm('contact');
  await receiveChange('contact', { phone: '111' });
  await form.typeValues({ phone: '222' });
  await form.saveAndSync();
  expect(await listShownConflicts()).toHaveLength(1);
});

describe('a draft that hides a newer value', () => {
  beforeEach(async () => {
    await (await openForm('contact')).typeValues({ phone: '222' });
    await receiveChange('contact', { phone: '111' });
  });

  test('still conflicts after it was edited and left again', async () => {
    await (await openForm('contact')).typeValues({ phone: '333' });
    await (await openForm('contact')).saveAndSync();
    expect(await listShownConflicts()).toMatchObject([{ theirValues: { phone: '111' } }]);
  });

  test('does not conflict once it was discarded and typed anew', async () => {
    const form = await openForm('contact');
    await form.typeValues(form.baseValues);
    await form.typeValues({ phone: '333' });
    await form.saveAndSync();
    expect(await listShownConflicts()).toEqual([]);
  });
});

test('a draft of version 1.0 conflicts with a change that arrives while it is open', async () => {
  await saveLocalValue(employee.store.db, 'draft:contact', { phone: '222' });
  const form = await openForm('contact');
  await receiveChange('contact', { phone: '111' });
  await form.saveAndSync();
  expect(await listShownConflicts()).toMatchObject([{ myValues: { phone: '222' } }]);
});

test('a draft of version 1.0 conflicts with a change that arrived before it is opened', async () => {
  await saveLocalValue(employee.store.db, 'draft:contact', { phone: '222' });
  await receiveChange('contact', { phone: '111' });
  await (await openForm('contact')).saveAndSync();
  expect(await listShownConflicts()).toMatchObject([{ myValues: { phone: '222' } }]);
});

describe('a draft for a contact', () => {
  const getDraftKey = () => `contact:${fixture.house.contact.id}`;

  beforeEach(async () => {
    const draft = await openFormDraft(employee.store.db, getDraftKey(), { phone: '' });
    await draft.save({ phone: '222' });
  });

  async function deleteContact(device: TestDevice): Promise<void> {
    await device.deleteRecord('contact', fixture.house.contact.id);
    await syncDevices(master, employee);
  }

  test('is listed with its values once a colleague has deleted the contact', async () => {
    await deleteContact(master);
    expect(await listOrphanedDrafts(employee.store.db)).toMatchObject([
      { entity: 'contact', typedValues: { phone: '222' } },
    ]);
  });

  test('is listed with its address once the property has been reassigned', async () => {
    const { id, street, houseNo } = fixture.house.property;
    await master.updateRecord('property', id, { assignedUserId: master.user.id });
    await syncDevices(master, employee);
    expect(await listOrphanedDrafts(employee.store.db)).toMatchObject([
      { address: `${street} ${houseNo}` },
    ]);
  });

  async function assignProperty(device: TestDevice): Promise<void> {
    const { id } = fixture.house.property;
    await master.updateRecord('property', id, { assignedUserId: device.user.id });
    await syncDevices(master, employee);
  }

  test('leaves the list, and stays in its form, when the property comes back', async () => {
    await assignProperty(master);
    await assignProperty(employee);
    expect(await listOrphanedDrafts(employee.store.db)).toEqual([]);
    expect(await listDraftKeys(employee.store.db, [getDraftKey()])).toEqual([getDraftKey()]);
  });

  test('stays listed when the property comes back without the contact', async () => {
    await assignProperty(master);
    await deleteContact(master);
    await assignProperty(employee);
    expect(await listOrphanedDrafts(employee.store.db)).toMatchObject([{ entity: 'contact' }]);
  });

  test("is not listed after the user's own deletion", async () => {
    await deleteContact(employee);
    expect(await listOrphanedDrafts(employee.store.db)).toEqual([]);
  });

  test('is deleted when the user discards it from the list', async () => {
    await deleteContact(master);
    const [{ id }] = await listOrphanedDrafts(employee.store.db);
    await discardOrphanedDraft(employee, id);
    expect(await listDraftKeys(employee.store.db, [getDraftKey()])).toEqual([]);
  });
});

test('a conflict of version 1.0 about a last date says that it cannot be applied', async () => {
  const { id } = await employee.store.db
    .insertInto('syncConflict')
    .values({
      entity: 'installation',
      recordId: fixture.house.installation.id,
      createdAt: '2026-03-02T08:00:00.000Z',
      myValues: JSON.stringify({ surveyDoneOn: null }),
      theirValues: JSON.stringify({ surveyDoneOn: '2026-02-01' }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await expect(takeTheirValues(employee, id)).rejects.toMatchObject({ code: 'valueNotEditable' });
});

test("a photo's edits conflict with those that arrived meanwhile", async () => {
  const uri = await employee.platform.fileSystem.writeCacheFile('thumbnail', Uint8Array.of(1));
  Object.assign(employee.platform, { imageProcessor: { renderJpeg: async () => ({ uri }) } });
  const photo = (await employee.findRecord('photo', fixture.house.photo.id))!;
  const draft = await openFormDraft(employee.store.db, 'photo', { edits: NO_PHOTO_EDITS }, photo);
  const theirEdits = { ...NO_PHOTO_EDITS, isMirrored: true };
  await receiveChange('photo', { edits: theirEdits });

  const myEdits = { ...NO_PHOTO_EDITS, quarterTurns: 1 };
  await savePhotoEdits(draft.bindSession(employee), photo.id, myEdits, Uint8Array.of(2));
  await employee.sync.syncNow();

  expect(await listShownConflicts()).toMatchObject([{ theirValues: { edits: theirEdits } }]);
});

test("a measurement's correction conflicts with one that arrived meanwhile", async () => {
  const original = (await employee.findRecord('measurement', fixture.house.measurement.id))!;
  const { id: measurementId, installationId, type } = original;
  const entry = { ...createCorrectionEntry(original), installationId };
  const draft = await openFormDraft(employee.store.db, 'measurement', entry, original);
  await receiveChange('measurement', { values: { o2_pct: 7 } });

  await saveMeasurement(draft.bindSession(employee), {
    measurementId,
    type,
    entry: { ...entry, texts: { o2_pct: '6' } },
  });
  await employee.sync.syncNow();

  expect(await listShownConflicts()).toMatchObject([
    { myValues: { values: { o2_pct: 6 } }, theirValues: { values: { o2_pct: 7 } } },
  ]);
});
