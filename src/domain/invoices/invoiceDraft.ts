import Decimal from 'decimal.js';
import type { EntityValues } from '../entities/registry';
import { decimalSchema } from '../entities/schemas';
import { isStatutoryTask } from '../statutoryChecks/statutoryTasks';
import { getTypedPriceField } from './grossPrices';
import type { InvoiceItem } from './invoiceTotals';
import type { MeasuredWork } from './workQuantities';

/** What a sweep decides about an invoice. `id` is set once the draft is stored. */
export type InvoiceDraft = {
  id?: string;
  /** The customer is asked for a transfer even if they have a mandate. */
  avoidsDirectDebit?: boolean;
} & Pick<
  EntityValues<'invoice'>,
  | 'propertyId'
  | 'appointmentId'
  | 'recipient'
  | 'serviceDate'
  | 'items'
  | 'taxRate'
  | 'paidCash'
  | 'notes'
> &
  Partial<
    Pick<
      EntityValues<'invoice'>,
      'issuer' | 'replacesInvoiceId' | 'isFromBillingRun' | 'isStatutoryFee' | 'billedFees'
    >
  >;

/** The price list's items for the free tasks of `work`, in its order and with its quantities. */
export function buildItemsForWork(
  work: readonly MeasuredWork[],
  priceList: readonly EntityValues<'priceItem'>[],
): InvoiceItem[] {
  const freeWork = work.filter(({ task }) => !isStatutoryTask(task));
  return buildPriceListItems(freeWork, priceList);
}

/** The price list's items for statutory `work`. One without a unit is due once. */
export function buildItemsForFees(
  work: readonly MeasuredWork[],
  priceList: readonly EntityValues<'priceItem'>[],
): InvoiceItem[] {
  return buildPriceListItems(
    work.map((item) => ({ ...item, quantity: 1 })),
    priceList,
  );
}

function buildPriceListItems(
  work: readonly MeasuredWork[],
  priceList: readonly EntityValues<'priceItem'>[],
): InvoiceItem[] {
  return work.flatMap(({ task, quantity, unitCounts }) =>
    priceList
      .filter((priceItem) => priceItem.task === task)
      .map((priceItem) => {
        const unitCount = priceItem.billingUnit && unitCounts?.[priceItem.billingUnit];
        return buildPricedItem(priceItem, unitCount ?? quantity);
      }),
  );
}

/** Adds one of `priceItem`, to the quantity of an equal item if there is one. */
export function addPriceItem(
  items: readonly InvoiceItem[],
  priceItem: EntityValues<'priceItem'>,
): InvoiceItem[] {
  const newItem = buildPricedItem(priceItem, 1);
  const priceField = getTypedPriceField(newItem);
  const equalItem = items.find(
    (item) =>
      item.text === newItem.text &&
      item[priceField] === newItem[priceField] &&
      decimalSchema.isValidSync(item.qty),
  );
  if (!equalItem) return [...items, newItem];
  return items.map((item) =>
    item === equalItem ? { ...item, qty: Decimal.add(item.qty, 1).toFixed() } : item,
  );
}

export function buildPricedItem(
  { text, unitPrice, grossPrice, task, isMaterial }: EntityValues<'priceItem'>,
  quantity: number,
): InvoiceItem {
  return {
    text,
    qty: String(quantity),
    unitPrice,
    ...(grossPrice !== null && { grossPrice }),
    ...(task && { task }),
    ...(isMaterial && { isMaterial }),
  };
}
