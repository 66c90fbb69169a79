import { openEmptyStore } from '../../../test/support/propertyFixture';
import { saveLocalValue } from '../../database/queries/localValues';
import type { Store } from '../../database/store';
import { resumeMeasurementDraft, switchMeasurementDraft } from './measurementDrafts';

const HOUSE = { type: 'routine', propertyId: 'house' } as const;
const texts = { o2_pct: '5.1' };

let store: Store;
beforeEach(async () => {
  store = await openEmptyStore();
});
afterEach(() => store.close());

const openFromTab = (installationId: string | null) =>
  resumeMeasurementDraft(store.db, { ...HOUSE, installationId }, ['gas', 'oil']);
const openFromButton = () => openFromTab(null);

type Draft = Awaited<ReturnType<typeof openFromTab>>;

const chooseAppliance = (draft: Draft, installationId: string, entry = draft.initialValues) =>
  switchMeasurementDraft(store.db, { ...HOUSE, installationId }, draft, entry);

async function typeValues(draft: Draft) {
  const entry = { ...draft.initialValues, texts };
  await draft.save(entry);
  return entry;
}

test('the tab resumes what was begun from the button', async () => {
  await typeValues(await chooseAppliance(await openFromButton(), 'oil'));
  expect((await openFromTab('oil')).initialValues).toMatchObject({ texts });
});

test('the button resumes what was begun from the tab', async () => {
  await typeValues(await openFromTab('oil'));
  expect((await openFromButton()).initialValues).toMatchObject({ installationId: 'oil', texts });
});

test("another appliance's form stays empty", async () => {
  await typeValues(await chooseAppliance(await openFromButton(), 'oil'));
  expect((await openFromTab('gas')).initialValues.texts).toEqual({});
});

test('values typed before the appliance is chosen move to it', async () => {
  const draft = await openFromButton();
  await chooseAppliance(draft, 'oil', await typeValues(draft));
  expect((await openFromButton()).initialValues).toMatchObject({ installationId: 'oil', texts });
});

test('a restored draft stays with its appliance when another is chosen', async () => {
  await typeValues(await openFromTab('oil'));
  await chooseAppliance(await openFromButton(), 'gas');
  expect((await openFromTab('oil')).initialValues).toMatchObject({ texts });
});

test('no draft returns after saving from the tab what was begun from the button', async () => {
  await typeValues(await openFromButton());
  const draft = await openFromTab('oil');

  await draft.bindSession({ store }).store.write(async () => undefined);

  expect(await openFromButton()).toMatchObject({ isRestored: false });
});

describe('a draft that version 1.0 kept for the property', () => {
  beforeEach(() =>
    saveLocalValue(store.db, 'draft:measurement:routine:house', { installationId: 'oil', texts }),
  );

  test('opens for its appliance', async () => {
    expect(await openFromTab('oil')).toMatchObject({ isRestored: true, initialValues: { texts } });
  });

  test('does not open for another', async () => {
    expect(await openFromTab('gas')).toMatchObject({ isRestored: false });
  });
});
