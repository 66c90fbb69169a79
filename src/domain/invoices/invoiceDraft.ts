import Decimal from 'decimal.js';
import type { EntityValues } from '../entities/registry';
import { decimalSchema } from '../entities/schemas';
import { isStatutoryTask } from '../statutoryChecks/statutoryTasks';
import type { TaskQuantity } from '../work/workEntries';
import type { InvoiceItem } from './invoiceTotals';

/** What a sweep decides about an invoice. `id` is set once the draft is stored. */
export type InvoiceDraft = { id?: string } & Pick<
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
    Pick<EntityValues<'invoice'>, 'issuer' | 'replacesInvoiceId' | 'isStatutoryFee' | 'billedFees'>
  >;

/** The price list's items for the free tasks of `work`, in its order and with its quantities. */
export function buildItemsForWork(
  work: readonly TaskQuantity[],
  priceList: readonly EntityValues<'priceItem'>[],
): InvoiceItem[] {
  const freeWork = work.filter(({ task }) => !isStatutoryTask(task));
  return freeWork.flatMap(({ task, quantity }) =>
    priceList
      .filter((priceItem) => priceItem.task === task)
      .map(({ text, unitPrice }) => ({ text, qty: String(quantity), unitPrice, task })),
  );
}

/** Adds one of `priceItem`, to the quantity of an equal item if there is one. */
export function addPriceItem(
  items: readonly InvoiceItem[],
  { text, unitPrice, task }: EntityValues<'priceItem'>,
): InvoiceItem[] {
  const equalItem = items.find(
    (item) =>
      item.text === text && item.unitPrice === unitPrice && decimalSchema.isValidSync(item.qty),
  );
  if (!equalItem) return [...items, { text, qty: '1', unitPrice, ...(task && { task }) }];
  return items.map((item) =>
    item === equalItem ? { ...item, qty: Decimal.add(item.qty, 1).toFixed() } : item,
  );
}
