import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readCustomerList } from '../../server/import/list/readCustomerList';
import type { CustomerList } from '../../src/domain/import/customerList';

let list: CustomerList;

beforeAll(async () => {
  const bytes = await readFile(join(__dirname, 'customers.xlsx'));
  list = await readCustomerList(bytes, { today: '2027-01-08' });
});

test('skips the title and the sum without a finding', () => {
  expect(list).toMatchObject({
    properties: [{ street: 'Färberstraße' }, { street: 'Am Schloß' }, { street: 'Uferweg' }],
    problems: [],
    remarks: [],
  });
});

test('keeps the leading zeros that the sheet shows', () => {
  expect(list.properties).toMatchObject([
    { customerNo: '0071', postcode: '04105', contacts: [{ phone: '0171 3920001' }] },
    { customerNo: '0072', postcode: '01067' },
    { customerNo: '0073', postcode: '04105' },
  ]);
});

test('reads typed and calculated dates', () => {
  const fireplaces = list.properties.map(({ installations }) => installations[0]);
  expect(
    fireplaces.map(({ commissionedOn, sweepDoneOn }) => [commissionedOn, sweepDoneOn]),
  ).toEqual([
    ['2012-04-23', '2026-04-23'],
    ['1999-01-02', '2026-10-25'],
    ['1968-12-31', undefined],
  ]);
});

test("reads a formula's result", () => {
  expect(list.properties.slice(1)).toMatchObject([
    { installations: [{ nominalKw: 24.3 }] },
    { city: 'Leipzig', contacts: [{ name: 'Jan Lang' }] },
  ]);
});
