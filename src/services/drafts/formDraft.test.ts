import { openEmptyStore } from '../../../test/support/propertyFixture';
import type { Store } from '../../database/store';
import { openFormDraft } from './formDraft';

const BASE_VALUES = { name: 'Müller', phone: '040 1' };

let store: Store;
beforeEach(async () => {
  store = await openEmptyStore();
  const draft = await openFormDraft(store.db, 'contact', BASE_VALUES);
  await draft.save({ ...BASE_VALUES, name: 'Möller' });
});
afterEach(() => store.close());

it("restores an edit over a colleague's change of another field", async () => {
  const draft = await openFormDraft(store.db, 'contact', { ...BASE_VALUES, phone: '040 2' });

  expect(draft).toMatchObject({
    isRestored: true,
    initialValues: { name: 'Möller', phone: '040 2' },
  });
});

it('restores linked fields together, although only one was edited', async () => {
  const linkedFields = ['startTime', 'endTime'];
  const morning = { startTime: '08:00', endTime: '08:30' };
  const afternoon = { startTime: '14:00', endTime: '14:30' };
  const draft = await openFormDraft(store.db, 'appointment', morning, null, { linkedFields });
  await draft.save({ ...morning, endTime: '09:00' });

  const restored = await openFormDraft(store.db, 'appointment', afternoon, null, { linkedFields });

  expect(restored.initialValues).toEqual({ startTime: '08:00', endTime: '09:00' });
});

it('moves a draft from its former key, once', async () => {
  const openDraft = (key: string) =>
    openFormDraft(store.db, key, BASE_VALUES, null, { formerKey: 'contact' });

  expect((await openDraft('first')).initialValues.name).toBe('Möller');
  expect((await openDraft('second')).isRestored).toBe(false);
});

it('deletes the draft when the edit is undone', async () => {
  await (await openFormDraft(store.db, 'contact', BASE_VALUES)).save(BASE_VALUES);

  expect(await openFormDraft(store.db, 'contact', BASE_VALUES)).toMatchObject({
    isRestored: false,
  });
});

it('restores nothing under another key', async () => {
  expect(await openFormDraft(store.db, 'other', BASE_VALUES)).toMatchObject({
    initialValues: BASE_VALUES,
  });
});

it('deletes the draft with the transaction that discards it', async () => {
  const draft = await openFormDraft(store.db, 'contact', BASE_VALUES);

  await store.write(({ db }) => draft.discard(db));

  expect(await openFormDraft(store.db, 'contact', BASE_VALUES)).toMatchObject({
    isRestored: false,
  });
});

it('keeps the draft if the transaction that discards it rolls back', async () => {
  const draft = await openFormDraft(store.db, 'contact', BASE_VALUES);

  const write = store.write(async ({ db }) => {
    await draft.discard(db);
    throw new Error('failure');
  });

  await expect(write).rejects.toThrow('failure');
  expect(await openFormDraft(store.db, 'contact', BASE_VALUES)).toMatchObject({ isRestored: true });
});
