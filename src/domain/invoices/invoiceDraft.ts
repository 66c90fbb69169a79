import Decimal from 'decimal.js';
import { assertFirmDetails, listInvoiceFirmDetails } from '../documents/firmDetails';
import { assertRecipientComplete, type Issuer } from '../documents/parties';
import type { EntityValues } from '../entities/registry';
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
