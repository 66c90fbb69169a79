import Decimal from 'decimal.js';
import { calculateTotals, type InvoiceItem } from './invoiceTotals';

type Price = Pick<InvoiceItem, 'unitPrice' | 'grossPrice'>;

// The most that `decimalSchema` allows. It keeps a total exact up to a quantity of 4,000.
const NET_DECIMAL_PLACES = 6;

export function calculateNetPrice(
  grossPrice: string,
  taxRate: string,
  rounding: Decimal.Rounding = Decimal.ROUND_CEIL,
): string {
  const netPrice = Decimal.div(grossPrice, Decimal.add(1, taxRate));
  return netPrice.toDecimalPlaces(NET_DECIMAL_PLACES, rounding).toFixed();
}

/** Gives each item with a gross price the net price that yields it at `taxRate`. */
export function deriveNetPrices(items: readonly InvoiceItem[], taxRate: string): InvoiceItem[] {
  const roundNetPrices = (rounding: Decimal.Rounding): InvoiceItem[] =>
    items.map((item) =>
      item.grossPrice === undefined
        ? item
        : { ...item, unitPrice: calculateNetPrice(item.grossPrice, taxRate, rounding) },
    );
  const grossItems = items.map(({ qty, unitPrice, grossPrice }) => ({
    qty,
    unitPrice: grossPrice ?? Decimal.add(1, taxRate).times(unitPrice).toFixed(),
  }));
  // A fractional quantity can put the exact sum so near half a cent that only one direction keeps it.
  const roundedUp = roundNetPrices(Decimal.ROUND_CEIL);
  const isExact =
    calculateTotals(roundedUp, taxRate).total === calculateTotals(grossItems, '0').total;
  return isExact ? roundedUp : roundNetPrices(Decimal.ROUND_FLOOR);
}

/** The field that holds the price as it was typed. */
export function getTypedPriceField({ grossPrice }: Price): keyof Price {
  return grossPrice === undefined ? 'unitPrice' : 'grossPrice';
}

/** Keeps the typed figure, and switches whether it includes VAT. */
export function toggleGrossPrice({ grossPrice, ...item }: InvoiceItem): InvoiceItem {
  return grossPrice === undefined
    ? { ...item, grossPrice: item.unitPrice, unitPrice: '0' }
    : { ...item, unitPrice: grossPrice };
}
