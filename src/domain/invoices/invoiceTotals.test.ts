import Decimal from 'decimal.js';
import fc from 'fast-check';
import { buildValues } from '../entities/validation';
import {
  calculateLineAmounts,
  calculateTotals,
  negateItems,
  sumAmounts,
  TAX_RATES,
} from './invoiceTotals';

const buildItem = (qty: string, unitPrice: string) => ({ text: 'Work', qty, unitPrice });
const amounts = fc.integer({ min: -99_999, max: 99_999 }).map((cents) => (cents / 100).toFixed(2));
const itemLists = fc.array(fc.tuple(amounts, amounts).map(([qty, price]) => buildItem(qty, price)));
const taxRates = fc.constantFrom(...TAX_RATES);

test('2 × 10.50 and 1 × 3.00 at 19 % total 28.56', () => {
  expect(calculateTotals([buildItem('2', '10.50'), buildItem('1', '3.00')], '0.19')).toEqual({
    net: '24.00',
    tax: '4.56',
    total: '28.56',
  });
});

test('rounds half a cent up, where floating point rounds down', () => {
  expect(calculateTotals([buildItem('1', '1.50')], '0.19').total).toBe('1.79');
});

test('rounds the sum once, not each line', () => {
  expect(calculateTotals([buildItem('0.5', '0.01'), buildItem('0.5', '0.01')], '0').total).toBe(
    '0.01',
  );
});

test('never yields a negative zero', () => {
  expect(calculateTotals([buildItem('-0.1', '0.01')], '0').total).toBe('0.00');
});

test('net and tax add up to the total', () => {
  fc.assert(
    fc.property(itemLists, taxRates, (items, taxRate) => {
      const { net, tax, total } = calculateTotals(items, taxRate);
      expect(sumAmounts([net, tax])).toBe(total);
    }),
    { seed: 7 },
  );
});

test('the line amounts add up to the net', () => {
  fc.assert(
    fc.property(itemLists, (items) => {
      expect(sumAmounts(calculateLineAmounts(items))).toBe(calculateTotals(items, '0').net);
    }),
    { seed: 7 },
  );
});

test('a line amount is less than a cent from its product', () => {
  fc.assert(
    fc.property(itemLists, (items) => {
      const deviations = calculateLineAmounts(items).map((amount, index) =>
        Decimal.mul(items[index].qty, items[index].unitPrice).minus(amount).abs().toNumber(),
      );
      expect(Math.max(0, ...deviations)).toBeLessThan(0.01);
    }),
    { seed: 7 },
  );
});

test('a cancellation reverses the total to the cent', () => {
  fc.assert(
    fc.property(itemLists, taxRates, (items, taxRate) => {
      const totals = [items, negateItems(items)].map(
        (list) => calculateTotals(list, taxRate).total,
      );
      expect(sumAmounts(totals)).toBe('0.00');
    }),
    { seed: 7 },
  );
});

test.each([
  ['total', { total: '11.91' }],
  ['taxRate', { taxRate: '19', total: '200.00' }],
  ['number', { status: 'issued' }],
  ['number', { status: 'issued', number: 'U1/1' }],
])('the invoice entity refuses the %s of %j', (field, changes) => {
  const input = {
    propertyId: crypto.randomUUID(),
    items: [buildItem('1', '10')],
    taxRate: '0.19',
    total: '11.9',
  };
  expect(() => buildValues('invoice', { ...input, ...changes })).toThrow(`invoice.${field}`);
});
