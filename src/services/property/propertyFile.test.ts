import { addProperty, openEmptyStore, PROPERTY_INPUT } from '../../../test/support/propertyFixture';
import { findPropertyFile, type PropertyFile } from '../../database/queries/propertyFile';
import type { Store } from '../../database/store';
import { createContact, updateContact } from '../contacts/contacts';
import {
  createInstallation,
  NEW_CHIMNEY,
  updateInstallation,
} from '../installations/installations';
import { checkPropertyDeletable, createProperty } from './properties';
import { createUnits } from './units';

let store: Store;

beforeEach(async () => {
  store = await openEmptyStore();
});
afterEach(() => store.close());

async function getFile(propertyId: string): Promise<PropertyFile> {
  return (await findPropertyFile(store.db, propertyId))!;
}

describe('createProperty', () => {
  test('makes the operator the invoice recipient', async () => {
    const operator = { givenName: 'Anna', familyName: 'Müller' };
    const { id } = await createProperty({ store }, PROPERTY_INPUT, operator);
    expect((await getFile(id)).contacts).toMatchObject([
      { name: 'Anna Müller', role: 'operator', isInvoiceRecipient: true },
    ]);
  });

  test('creates no contact without a name', async () => {
    const { id } = await createProperty({ store }, PROPERTY_INPUT, { familyName: null });
    expect((await getFile(id)).contacts).toEqual([]);
  });
});

describe('checkPropertyDeletable', () => {
  const invoice = { taxRate: '0.19', total: '0.00' };

  test('accepts a property with a draft invoice', async () => {
    const { propertyId } = await addProperty(store);
    await store.write((writer) => writer.createRecord('invoice', { ...invoice, propertyId }));
    await expect(checkPropertyDeletable({ store }, propertyId)).resolves.toBeUndefined();
  });

  test('refuses a property with a signature', async () => {
    const { propertyId } = await addProperty(store);
    const signature = {
      signerName: 'Müller',
      svgPath: 'M0 0L9 9',
      signedAt: '2027-01-08T08:00:00Z',
    };
    await store.write((writer) => writer.createRecord('signature', { ...signature, propertyId }));
    await expect(checkPropertyDeletable({ store }, propertyId)).rejects.toMatchObject({
      code: 'propertyHasSignedDocuments',
    });
  });
});

describe('contacts', () => {
  test('keeps one invoice recipient per property', async () => {
    const { propertyId } = await addProperty(store, {}, [{ isInvoiceRecipient: true }]);
    await createContact(
      { store },
      { propertyId, role: 'manager', organisation: 'Wohnen eG', isInvoiceRecipient: true },
    );
    const { contacts } = await getFile(propertyId);
    expect(contacts.filter((contact) => contact.isInvoiceRecipient)).toMatchObject([
      { name: 'Wohnen eG' },
    ]);
  });

  test('rebuilds the display name when one of its parts changes', async () => {
    const { contactIds } = await addProperty(store, {}, [
      { name: 'Anna Müller', givenName: 'Anna', familyName: 'Müller' },
    ]);
    const contact = await updateContact({ store }, contactIds[0], { title: 'Dr.' });
    expect(contact.name).toBe('Dr. Anna Müller');
  });

  test('keeps the display name when another field changes', async () => {
    const { contactIds } = await addProperty(store, {}, [
      { name: 'Eheleute Müller', familyName: 'Müller' },
    ]);
    const contact = await updateContact({ store }, contactIds[0], { phone: '040 66969100' });
    expect(contact.name).toBe('Eheleute Müller');
  });

  test('treats a name without parts as the family name', async () => {
    const { contactIds } = await addProperty(store, {}, [{ name: 'Müller' }]);
    const contact = await updateContact({ store }, contactIds[0], { givenName: 'Anna' });
    expect(contact).toMatchObject({ name: 'Anna Müller', familyName: 'Müller' });
  });
});

describe('createUnits', () => {
  test.each([
    ['Wohnung 9', 3, ['Wohnung 9', 'Wohnung 10', 'Wohnung 11']],
    ['2.01 links', 2, ['2.01 links', '2.02 links']],
    ['Laden', 2, ['Laden 1', 'Laden 2']],
    ['Laden', 1, ['Laden']],
  ])('numbers on from %j for %i flats', async (label, count, expected) => {
    const { propertyId } = await addProperty(store);
    await createUnits({ store }, { propertyId, label }, count);
    expect((await getFile(propertyId)).units.map((unit) => unit.label)).toEqual(expected);
  });
});

describe('installations', () => {
  test('creates a chimney together with its fireplace', async () => {
    const { propertyId } = await addProperty(store);
    const fireplace = await createInstallation(
      { store },
      { propertyId, kind: 'fireplace', chimneyId: NEW_CHIMNEY },
    );
    const { installations } = await getFile(propertyId);
    expect(installations.find(({ id }) => id === fireplace.chimneyId)?.kind).toBe('chimney');
  });

  test('clears the features of an oil burner when the fuel changes to gas', async () => {
    const { propertyId } = await addProperty(store);
    const oilBoiler = await createInstallation(
      { store },
      {
        propertyId,
        kind: 'fireplace',
        fuel: 'oil',
        burnerType: 'atomising',
        lowSulphurOil: true,
        condensing: true,
      },
    );
    expect(await updateInstallation({ store }, oilBoiler, { fuel: 'naturalGas' })).toMatchObject({
      burnerType: null,
      lowSulphurOil: false,
      condensing: true,
    });
  });
});
