import Decimal from 'decimal.js';
import { groupItems } from '../collections/groupItems';
import { indexById } from '../collections/indexById';
import type { EntityRecord } from '../entities/registry';
import { listEffectiveRecords } from '../entities/voids';
import { subtractAmount, sumAmounts } from '../invoices/invoiceTotals';
import { sumPayments, type Payment } from './payments';

type Invoice = EntityRecord<'invoice'>;

/** An invoice with its cancellations and replacements, and the payments of them all. */
export interface InvoiceAccount {
  /**
   * Those that are neither cancelled nor a cancellation, oldest first. There are several only if
   * offline devices each issued a replacement.
   */
  invoicesInForce: Invoice[];
  /** Oldest first, with voids. */
  payments: Payment[];
}

/** The issued invoices that are neither cancelled nor a cancellation, oldest first. */
export function listInvoicesInForce(invoices: readonly Invoice[]): Invoice[] {
  const cancelledIds = new Set(invoices.map(({ cancelsInvoiceId }) => cancelsInvoiceId));
  const invoicesInForce = invoices.filter(
    ({ id, status, cancelsInvoiceId }) =>
      status !== 'draft' && cancelsInvoiceId === null && !cancelledIds.has(id),
  );
  return sortByKey(invoicesInForce, ({ createdAt, id }) => `${createdAt ?? ''}/${id}`);
}

/** Each original invoice with the cancellations and replacements that descend from it. */
export function groupRelatedInvoices(invoices: readonly Invoice[]): Invoice[][] {
  const invoicesById = indexById(invoices);
  return [...groupItems(invoices, ({ id }) => findOriginalId(id, invoicesById)).values()];
}

/** The account of each of `invoices`, by the invoice's id. */
export function buildAccounts(
  invoices: readonly Invoice[],
  payments: readonly Payment[],
): Map<string, InvoiceAccount> {
  const paymentsByInvoiceId = groupItems(payments, ({ invoiceId }) => invoiceId);
  const accounts = new Map<string, InvoiceAccount>();
  for (const group of groupRelatedInvoices(invoices)) {
    const account = {
      invoicesInForce: listInvoicesInForce(group),
      payments: sortByKey(
        group.flatMap(({ id }) => paymentsByInvoiceId.get(id) ?? []),
        ({ date, createdAt, id }) => `${date}/${createdAt ?? ''}/${id}`,
      ),
    };
    for (const { id } of group) accounts.set(id, account);
  }
  return accounts;
}

/** The payments of the cancelled invoices and their cancellations. */
export function listCarriedPayments({ invoicesInForce, payments }: InvoiceAccount): Payment[] {
  return payments.filter(({ invoiceId }) => !invoicesInForce.some(({ id }) => id === invoiceId));
}

/** An invoice's own payments. The oldest invoice in force gets the carried payments too. */
export function listCountedPayments(account: InvoiceAccount, invoiceId: string): Payment[] {
  const carried = account.invoicesInForce[0]?.id === invoiceId ? listCarriedPayments(account) : [];
  return account.payments.filter(
    (payment) => payment.invoiceId === invoiceId || carried.includes(payment),
  );
}

/** The counted payments of each of `invoices`, by the invoice's id. */
export function groupPaymentsByInvoice(
  payments: readonly Payment[],
  invoices: readonly Invoice[],
): Map<string, Payment[]> {
  const accounts = [...buildAccounts(invoices, payments)];
  return new Map(accounts.map(([id, account]) => [id, listCountedPayments(account, id)]));
}

/** What the customer owes. Negative if money is due back. */
export function calculateBalance({ invoicesInForce, payments }: InvoiceAccount): string {
  return subtractAmount(
    sumAmounts(invoicesInForce.map(({ total }) => total)),
    sumPayments(payments),
  );
}

/** What is still owed on `invoices` together. */
export function sumOpenAmounts(invoices: readonly Invoice[]): string {
  return sumAmounts(invoices.map(({ total, paidAmount }) => subtractAmount(total, paidAmount)));
}

/** An invoice's rollup. `paidOn` is the date since which `payments`, oldest first, cover its total. */
export function summarizePayments(
  payments: readonly Payment[],
  { total }: Pick<Invoice, 'total'>,
): Pick<Invoice, 'paidOn' | 'paidAmount'> {
  let paidAmount = '0.00';
  let paidOn: string | null = null;
  for (const { amount, date } of listEffectiveRecords(payments)) {
    paidAmount = sumAmounts([paidAmount, amount]);
    paidOn = coversTotal(paidAmount, total) ? (paidOn ?? date) : null;
  }
  return { paidOn, paidAmount };
}

/** A cancellation's negative total is covered by refunds. */
function coversTotal(paidAmount: string, total: string): boolean {
  const paid = new Decimal(paidAmount);
  return new Decimal(total).lt(0) ? paid.lte(total) : paid.gte(total);
}

function findOriginalId(invoiceId: string, invoicesById: ReadonlyMap<string, Invoice>): string {
  // A client other than the app can make drafts name each other.
  const visitedIds = new Set<string>();
  let id = invoiceId;
  while (!visitedIds.has(id)) {
    visitedIds.add(id);
    const invoice = invoicesById.get(id);
    id = invoice?.cancelsInvoiceId ?? invoice?.replacesInvoiceId ?? id;
  }
  return id;
}

/** By code units, so that the order is the same on every device and on the server. */
function sortByKey<Item>(items: Item[], getUniqueKey: (item: Item) => string): Item[] {
  return items.sort((left, right) => (getUniqueKey(left) < getUniqueKey(right) ? -1 : 1));
}
