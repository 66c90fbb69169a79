import BaseDecimal from 'decimal.js';

export interface InvoiceItem {
  text: string;
  qty: string;
  unitPrice: string;
}

/** Amounts in euros as text with two decimal places. */
export interface InvoiceTotals {
  net: string;
  tax: string;
  total: string;
}

/** UStG § 12: the standard and the reduced rate, and none. */
export const TAX_RATES = ['0.19', '0.07', '0'] as const;

// The default precision of 20 digits would round the product of three valid decimals.
const Decimal = BaseDecimal.clone({ precision: 60, rounding: BaseDecimal.ROUND_HALF_UP });

function roundToCents(amount: BaseDecimal): string {
  return amount.toDecimalPlaces(2).toFixed(2);
}

export function calculateLineAmount({ qty, unitPrice }: Omit<InvoiceItem, 'text'>): string {
  return roundToCents(Decimal.mul(qty, unitPrice));
}

/** The total is rounded once, from the exact sum. Tax is total − net, so that the figures add up. */
export function calculateTotals(
  items: readonly Omit<InvoiceItem, 'text'>[],
  taxRate: string,
): InvoiceTotals {
  const exactNet = Decimal.sum(0, ...items.map((item) => Decimal.mul(item.qty, item.unitPrice)));
  const net = roundToCents(exactNet);
  const total = roundToCents(exactNet.times(Decimal.add(1, taxRate)));
  return { net, tax: roundToCents(Decimal.sub(total, net)), total };
}

export function sumAmounts(amounts: readonly string[]): string {
  return roundToCents(amounts.reduce((sum, amount) => sum.plus(amount), new Decimal(0)));
}

/** The items of a cancellation copy. */
export function negateItems(items: readonly InvoiceItem[]): InvoiceItem[] {
  return items.map((item) => ({ ...item, qty: new Decimal(item.qty).negated().toFixed() }));
}
