import Decimal from 'decimal.js';
import { assertFirmDetails, listInvoiceFirmDetails } from '../documents/firmDetails';
import { assertRecipientComplete, type Issuer } from '../documents/parties';
import type { EntityValues } from '../entities/registry';
import { decimalSchema } from '../entities/schemas';
import { AppError } from '../errors/appError';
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
>;

/** The price list's items for `tasks`, in the order of the tasks. */
export function buildItemsForTasks(
  tasks: readonly string[],
  priceList: readonly EntityValues<'priceItem'>[],
): InvoiceItem[] {
  return tasks
    .flatMap((task) => priceList.filter((priceItem) => priceItem.task === task))
    .map(({ text, unitPrice }) => ({ text, qty: '1', unitPrice }));
}

/** Adds one of `priceItem`, to the quantity of an equal item if there is one. */
export function addPriceItem(
  items: readonly InvoiceItem[],
  { text, unitPrice }: EntityValues<'priceItem'>,
): InvoiceItem[] {
  const equalItem = items.find(
    (item) =>
      item.text === text && item.unitPrice === unitPrice && decimalSchema.isValidSync(item.qty),
  );
  if (!equalItem) return [...items, { text, qty: '1', unitPrice }];
  return items.map((item) =>
    item === equalItem ? { ...item, qty: Decimal.add(item.qty, 1).toFixed() } : item,
  );
}

/** A small business (UStG § 19) shows no VAT, whatever rate its draft had. */
export function getEffectiveTaxRate(
  issuer: Pick<Issuer, 'smallBusiness'>,
  taxRate: string,
): string {
  return issuer.smallBusiness ? '0' : new Decimal(taxRate).toFixed();
}

/** Throws unless the draft has all that UStG § 14(4) requires. */
export function assertIssuable(draft: InvoiceDraft, issuer: Issuer): void {
  assertFirmDetails(issuer, listInvoiceFirmDetails(draft.paidCash));
  assertRecipientComplete(draft.recipient);
  if (draft.items.length === 0 || draft.items.some((item) => item.text.trim() === '')) {
    throw new AppError('invoiceItemsMissing', 'items must not be empty and each needs a text');
  }
}
