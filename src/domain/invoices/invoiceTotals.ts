import BaseDecimal from 'decimal.js';

export interface InvoiceItem {
  text: string;
  qty: string;
  /** Net. With a `grossPrice` it follows from that and the invoice's tax rate. */
  unitPrice: string;
  /** Set if the price was typed with VAT. */
  grossPrice?: string;
  /** Goods do not count towards the labour share. */
  isMaterial?: boolean;
  /** The task that the item bills, if it came from the price list. */
  task?: string;
  /** The work that it bills. Every item gets the list when it is issued, but version 1.0 set none. */
  workEntryIds?: string[];
}

type ItemFactors = Pick<InvoiceItem, 'qty' | 'unitPrice'>;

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

/**
 * The items' amounts, which add up to the net. Where rounding each of them would miss it, those that
 * rounding moved the furthest move by one cent the other way, the last first.
 */
export function calculateLineAmounts(items: readonly ItemFactors[]): string[] {
  const lines = items.map(({ qty, unitPrice }, index) => {
    const exactAmount = Decimal.mul(qty, unitPrice);
    const amount = exactAmount.toDecimalPlaces(2);
    return { index, amount, remainder: exactAmount.minus(amount) };
  });
  const shortfall = Decimal.sub(
    calculateTotals(items, '0').net,
    Decimal.sum(0, ...lines.map(({ amount }) => amount)),
  );
  const cent = shortfall.isNegative() ? '-0.01' : '0.01';
  const adjustedLines = [...lines]
    .sort(
      (left, right) =>
        right.remainder.times(cent).comparedTo(left.remainder.times(cent)) ||
        right.index - left.index,
    )
    .slice(0, shortfall.dividedBy(cent).toNumber());
  return lines.map((line) =>
    roundToCents(adjustedLines.includes(line) ? line.amount.plus(cent) : line.amount),
  );
}

/** The total is rounded once, from the exact sum. Tax is total − net, so that the figures add up. */
export function calculateTotals(items: readonly ItemFactors[], taxRate: string): InvoiceTotals {
  const exactNet = Decimal.sum(0, ...items.map((item) => Decimal.mul(item.qty, item.unitPrice)));
  const net = roundToCents(exactNet);
  const total = roundToCents(exactNet.times(Decimal.add(1, taxRate)));
  return { net, tax: roundToCents(Decimal.sub(total, net)), total };
}

/** The part of the total, with its VAT, that is not for material: EStG § 35a(5). */
export function calculateLabourShare(items: readonly InvoiceItem[], taxRate: string): string {
  const labourItems = items.filter(({ isMaterial }) => !isMaterial);
  // A discount of either kind can outweigh the items of its kind.
  const share = Decimal.min(
    calculateTotals(labourItems, taxRate).total,
    calculateTotals(items, taxRate).total,
  );
  return roundToCents(Decimal.max(0, share));
}

export function sumAmounts(amounts: readonly string[]): string {
  return roundToCents(amounts.reduce((sum, amount) => sum.plus(amount), new Decimal(0)));
}

export function subtractAmount(minuend: string, subtrahend: string): string {
  return roundToCents(Decimal.sub(minuend, subtrahend));
}

export function negateAmount(amount: string): string {
  return subtractAmount('0', amount);
}

/** The items of a cancellation copy. */
export function negateItems(items: readonly InvoiceItem[]): InvoiceItem[] {
  return items.map((item) => ({ ...item, qty: new Decimal(item.qty).negated().toFixed() }));
}
