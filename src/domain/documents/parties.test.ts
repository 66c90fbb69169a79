import { PROPERTY_INPUT } from '../../../test/support/propertyFixture';
import { buildValues } from '../entities/validation';
import { buildRecipient, listAddressLines } from './parties';

const property = buildValues('property', PROPERTY_INPUT);
const buildContact = (values: object) =>
  buildValues('contact', {
    propertyId: crypto.randomUUID(),
    role: 'operator',
    name: 'Erika Müller',
    ...values,
  });

test('a contact without a street is addressed at the property', () => {
  expect(listAddressLines(buildRecipient(buildContact({}), property))).toEqual([
    'Erika Müller',
    'Lindenstraße 2',
    '22359 Hamburg',
  ]);
});

test('an address abroad has its c/o line and its country', () => {
  const contact = buildContact({
    careOf: 'Huber',
    street: 'Ring',
    houseNo: '1',
    postcode: '1010',
    city: 'Wien',
    country: 'Österreich',
  });
  expect(listAddressLines(buildRecipient(contact, property))).toEqual([
    'Erika Müller',
    'c/o Huber',
    'Ring 1',
    '1010 Wien',
    'Österreich',
  ]);
});
