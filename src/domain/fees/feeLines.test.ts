import { buildFeeItems } from './feeLines';
import { buildFeeTable } from './feeTable';

const TABLE = buildFeeTable([], '2027-01-08', 'de');

describe('the minutes of a check after building work', () => {
  test.each([
    ['are billed in full below the limit', { '3.13': 30 }, '24'],
    ['cost at most 45 AW on site', { '3.13': 70 }, '45'],
    ['cost at most 35 AW from the files', { '3.13': 70, '3.13.1': 1 }, '35'],
    ['have the limits of all dwellings', { '3.13': 200, '3.13.1': 1, '3.13.2': 2 }, '125'],
  ])('%s', (_description, quantities, qty) => {
    expect(buildFeeItems(quantities, TABLE)).toMatchObject([{ qty }]);
  });

  test('name their limit on the invoice', () => {
    const [{ text }] = buildFeeItems({ '3.13': 70 }, TABLE);
    expect(text.replaceAll('\u00a0', ' ')).toContain('Nr. 3.13: 70 × 0,8 AW, höchstens 45 AW');
  });

  test("have the master's rate as their limit", () => {
    const rate = { rowNo: '3.13.2', rate: '50', validFrom: '2027-01-01', text: null };
    const table = buildFeeTable([rate], '2027-01-08', 'de');
    expect(buildFeeItems({ '3.13': 70 }, table)).toMatchObject([{ qty: '50' }]);
  });
});

test('a limit alone is no fee', () => {
  expect(buildFeeItems({ '3.13.2': 1 }, TABLE)).toEqual([]);
});
