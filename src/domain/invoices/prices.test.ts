import fc from 'fast-check';
import { buildValues } from '../entities/validation';
import { deriveNetPrices } from './grossPrices';
import { buildItemsForWork } from './invoiceDraft';
import {
  calculateLabourShare,
  calculateLineAmounts,
  calculateTotals,
  sumAmounts,
  TAX_RATES,
} from './invoiceTotals';
import { measureWork } from './workQuantities';

describe('gross prices', () => {
  const buildItem = (qty: string, grossPrice: string) => ({
    text: 'Work',
    qty,
    grossPrice,
    unitPrice: '0',
  });
  const amounts = fc.integer({ min: 1, max: 40_000 }).map((cents) => (cents / 100).toFixed(2));
  const itemLists = fc.array(
    fc.tuple(amounts, amounts).map((pair) => buildItem(...pair)),
    { maxLength: 8 },
  );
  const taxRates = fc.constantFrom(...TAX_RATES);

  test('400.00 totals 400.00', () => {
    const items = deriveNetPrices([buildItem('1', '400.00')], '0.19');
    expect(calculateTotals(items, '0.19')).toEqual({
      net: '336.13',
      tax: '63.87',
      total: '400.00',
    });
  });

  test('the total is the sum of the gross amounts, at any tax rate', () => {
    fc.assert(
      fc.property(itemLists, taxRates, (items, taxRate) => {
        const grossItems = items.map(({ qty, grossPrice }) => ({ qty, unitPrice: grossPrice }));
        expect(calculateTotals(deriveNetPrices(items, taxRate), taxRate).total).toBe(
          calculateTotals(grossItems, '0').total,
        );
      }),
      { seed: 7, numRuns: 1000 },
    );
  });

  test('the printed line amounts add up to the net', () => {
    fc.assert(
      fc.property(itemLists, taxRates, (grossItems, taxRate) => {
        const items = deriveNetPrices(grossItems, taxRate);
        expect(sumAmounts(calculateLineAmounts(items))).toBe(calculateTotals(items, taxRate).net);
      }),
      { seed: 7 },
    );
  });
});

describe('the labour share', () => {
  const labour = { text: 'Kehren', qty: '1', unitPrice: '100.00' };
  const material = { text: 'Haube', qty: '1', unitPrice: '50.00', isMaterial: true };

  test.each([
    ['includes VAT and no material', [labour, material], '119.00'],
    ['is at most the total', [labour, { ...material, unitPrice: '-50.00' }], '59.50'],
    ['is at least zero', [{ ...labour, unitPrice: '-10.00' }, material], '0.00'],
  ])('%s', (_title, items, share) => {
    expect(calculateLabourShare(items, '0.19')).toBe(share);
  });
});

describe('the quantity of a price', () => {
  const base = { unitId: null, chimneyId: null, length_m: null, decommissionedOn: null };
  const chimney = { ...base, id: 'chimney', kind: 'chimney', length_m: 12 } as const;
  const stoves = ['A', 'A', 'B', 'C'].map(
    (unitId, index) =>
      ({ ...base, id: `stove${index}`, kind: 'fireplace', unitId, chimneyId: 'chimney' }) as const,
  );

  function getQuantity(
    billingUnit: string | null,
    sweptStoves: typeof stoves,
    chimneys: object[] = [chimney],
  ) {
    const work = sweptStoves.map(({ id, unitId }) => ({
      task: 'sweep',
      installationId: id,
      unitId,
      quantity: 1,
    }));
    const price = buildValues('priceItem', {
      text: 'Kehren',
      unitPrice: '1',
      task: 'sweep',
      billingUnit,
    });
    return buildItemsForWork(measureWork(work, [...chimneys, ...stoves]), [price])[0].qty;
  }

  test.each([
    [null, '4'],
    ['fireplace', '4'],
    ['flat', '3'],
    ['metre', '12'],
    ['visit', '1'],
  ])('per %s is %s for four stoves in three flats', (billingUnit, quantity) => {
    expect(getQuantity(billingUnit, stoves)).toBe(quantity);
  });

  test('per metre divides a shared chimney between two visits', () => {
    expect(
      [stoves.slice(0, 2), stoves.slice(2)].map((swept) => getQuantity('metre', swept)),
    ).toEqual(['4', '8']);
  });

  test('per metre is 0 without the length', () => {
    expect(getQuantity('metre', stoves, [{ ...chimney, length_m: null }])).toBe('0');
  });

  test('counts detectors and their flats apart', () => {
    const work = ['A', 'B'].map((unitId) => ({
      task: 'detectors',
      installationId: null,
      unitId,
      quantity: 3,
    }));
    expect(measureWork(work, [])[0].unitCounts).toMatchObject({ detector: 6, flat: 2 });
  });
});
