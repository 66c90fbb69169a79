import { openEmptyStore, PROPERTY_INPUT } from '../../../test/support/propertyFixture';
import { getRecord } from '../../database/queries/records';
import type { Store } from '../../database/store';
import { saveAppointment } from './appointmentActions';

const SPAN = { start: '2027-03-17T08:00:00.000Z', end: '2027-03-17T08:30:00.000Z' };

let store: Store;
beforeAll(async () => {
  store = await openEmptyStore();
});

/** A follow-up for one flat of a property that prefers Mondays, and a second property. */
function addFollowUp() {
  return store.write(async (writer) => {
    const property = { ...PROPERTY_INPUT, preferredWindow: 'Mon' };
    const { id: propertyId } = await writer.createRecord('property', property);
    const { id: otherPropertyId } = await writer.createRecord('property', property);
    const unit = await writer.createRecord('unit', { propertyId, label: 'WE 1' });
    const input = { ...SPAN, propertyId, userId: 'U1', preferredWindow: 'Mon' };
    const { id } = await writer.createRecord('appointment', { ...input, unitIds: [unit.id] });
    const edit = (changes: object) =>
      saveAppointment({ store }, { id, input: { ...input, ...changes }, changes });
    return { id, input, propertyId, otherPropertyId, edit };
  });
}

async function getPreferredWindow(propertyId: string) {
  return (await getRecord(store.db, 'property', propertyId)).preferredWindow;
}

test("clearing an appointment's preferred time clears the property's", async () => {
  const { propertyId, edit } = await addFollowUp();
  await edit({ preferredWindow: null });
  expect(await getPreferredWindow(propertyId)).toBeNull();
});

test('clearing the preferred time that a new appointment took from its property clears it', async () => {
  const { propertyId, input } = await addFollowUp();
  await saveAppointment(
    { store },
    { id: undefined, input: { ...input, preferredWindow: null }, changes: { propertyId } },
  );
  expect(await getPreferredWindow(propertyId)).toBeNull();
});

test("editing the notes does not bring back a property's cleared preferred time", async () => {
  const { propertyId, edit } = await addFollowUp();
  await store.write((writer) =>
    writer.updateRecord('property', propertyId, { preferredWindow: null }),
  );
  await edit({ notes: 'Ring twice' });
  expect(await getPreferredWindow(propertyId)).toBeNull();
});

test("changing a follow-up's property drops its flats", async () => {
  const { id, otherPropertyId, edit } = await addFollowUp();
  await edit({ propertyId: otherPropertyId });
  expect((await getRecord(store.db, 'appointment', id)).unitIds).toEqual([]);
});

test("changing a follow-up's notes keeps its flats", async () => {
  const { id, edit } = await addFollowUp();
  await edit({ notes: 'Ring twice' });
  expect((await getRecord(store.db, 'appointment', id)).unitIds).toHaveLength(1);
});
