import Decimal from 'decimal.js';
import type { InvoiceItem } from './invoiceTotals';

type Price = Pick<InvoiceItem, 'unitPrice' | 'grossPrice'>;

// The most that `decimalSchema` allows. It keeps a total exact up to a quantity of 4,000.
const NET_DECIMAL_PLACES = 6;

/** Rounded away from zero, so that a gross amount of half a cent still rounds half-up. */
export function calculateNetPrice(grossPrice: string, taxRate: string): string {
  const netPrice = Decimal.div(grossPrice, Decimal.add(1, taxRate));
  return netPrice.toDecimalPlaces(NET_DECIMAL_PLACES, Decimal.ROUND_UP).toFixed();
}

/** Gives each item with a gross price the net price that yields it at `taxRate`. */
export function deriveNetPrices(items: readonly InvoiceItem[], taxRate: string): InvoiceItem[] {
  return items.map((item) =>
    item.grossPrice === undefined
      ? item
      : { ...item, unitPrice: calculateNetPrice(item.grossPrice, taxRate) },
  );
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
