import { createDocumentFixture } from '../../../test/support/documentFixture';
import { getReferenceNames } from './referenceNames';

test("names an appointment's property, user and flats", async () => {
  const { session, propertyId, addRecord } = await createDocumentFixture();
  const unit = await addRecord('unit', { label: 'EG links' });
  const values = { propertyId, userId: session.user.id, unitIds: [unit.id], notes: 'Hund' };

  expect(await getReferenceNames(session.store.db, 'appointment', [values], 'en')).toEqual({
    [propertyId]: 'Lindenstraße 2',
    [session.user.id]: 'Jonas Albers',
    [unit.id]: 'EG links',
  });
});
