import { findAddressee, getCommonUnitId } from './addressee';

const UNITS = [{ id: '1' }, { id: '2' }];

/** `owner@2*` is flat 2's owner, marked as the invoice recipient. */
function parseContact(id: string) {
  const [, role, unitId = null, mark] = /^([a-z]+)(?:@(\d))?(\*)?$/.exec(id)!;
  return { id, role, unitId, isInvoiceRecipient: Boolean(mark) };
}

function findAddresseeId(purpose, unitId, contactIds: string, units = UNITS) {
  const addressBook = { contacts: contactIds.split(' ').map(parseContact), units };
  return findAddressee(purpose, addressBook, unitId)?.id ?? null;
}

test.each([
  ['statutory', '2', 'manager* owner@1 tenant@2 owner@2', 'owner@2'],
  ['statutory', '2', 'owner manager owner@1 tenant@2', 'manager'],
  ['statutory', '2', 'owner@1 operator owner', 'owner'],
  ['statutory', '2', 'owner@1* tenant@2', null],
  ['statutory', null, 'owner@1 owner@2', null],
  ['statutory', null, 'tenant* owner', 'owner'],
  ['statutory', null, 'tenant', null],
  ['billing', null, 'owner tenant*', 'tenant*'],
  ['billing', null, 'manager owner@1*', 'owner@1*'],
  ['billing', null, 'owner@1 owner@2', null],
  ['billing', '2', 'manager* owner@2', 'manager*'],
  ['billing', '2', 'owner@1* tenant@2', 'tenant@2'],
  ['appointment', '2', 'manager tenant@1 owner@2 tenant@2', 'tenant@2'],
  ['appointment', null, 'owner manager tenant@1', 'manager'],
])('a %s letter about flat %s among "%s" goes to %s', (purpose, unitId, contactIds, expected) => {
  expect(findAddresseeId(purpose, unitId, contactIds)).toBe(expected);
});

test('the contact of the only flat is a contact of the house', () => {
  expect(findAddresseeId('statutory', null, 'owner@1', [UNITS[0]])).toBe('owner@1');
});

test.each([
  [['2', '2'], '2'],
  [['1', '2'], null],
  [['2', null], null],
  [[], null],
])('the common flat of %j is %s', (unitIds, expected) => {
  expect(getCommonUnitId(unitIds.map((unitId) => ({ unitId })))).toBe(expected);
});
