import Decimal from 'decimal.js';
import type { EntityRecord } from '../entities/registry';
import { negateAmount } from '../invoices/invoiceTotals';
import { buildAccounts, calculateBalance, type InvoiceAccount } from './invoiceAccount';
import { buildAttestedPayment } from './payments';

type Invoice = EntityRecord<'invoice'>;

/** Money that is due back to a customer. */
export interface Credit {
  /** The account's invoice in force, or else the last one that was cancelled. */
  invoice: Invoice;
  isCancelled: boolean;
  /** Positive. */
  amount: string;
}

/** One credit for each account that has received more than it is owed, oldest first. */
export function listAccountCredits(
  invoices: readonly Invoice[],
  payments: readonly EntityRecord<'payment'>[],
): Credit[] {
  const accounts = buildAccounts(invoices, payments);
  const issuedInvoices = invoices
    .filter(({ status, cancelsInvoiceId }) => status !== 'draft' && cancelsInvoiceId === null)
    .sort((first, second) => getIssueTime(first) - getIssueTime(second));
  const latestInvoices = new Map<InvoiceAccount | undefined, Invoice>(
    issuedInvoices.map((invoice) => [accounts.get(invoice.id), invoice]),
  );
  const settledPaymentIds = listSettledLegacyPaymentIds(invoices);
  return [...latestInvoices].flatMap(([account, latestInvoice]) => {
    // Version 1.0 also issued negative totals, which have no payments.
    if (!account || account.payments.every(({ id }) => settledPaymentIds.has(id))) return [];
    const amount = negateAmount(calculateBalance(account));
    if (new Decimal(amount).lte(0)) return [];
    const [invoiceInForce] = account.invoicesInForce;
    return { invoice: invoiceInForce ?? latestInvoice, isCancelled: !invoiceInForce, amount };
  });
}

/**
 * The migrated payments of the invoices that version 1.0 cancelled. That version recorded neither a
 * transfer back nor the link to a replacement, so these are no evidence of a credit.
 */
function listSettledLegacyPaymentIds(invoices: readonly Invoice[]): Set<string> {
  const legacyInvoices = invoices.filter(({ recipient }) => recipient?.contactId === undefined);
  const cancelledIds = new Set(legacyInvoices.map(({ cancelsInvoiceId }) => cancelsInvoiceId));
  const cancelledInvoices = invoices.filter(({ id }) => cancelledIds.has(id));
  return new Set(cancelledInvoices.map((invoice) => buildAttestedPayment(invoice).id));
}

function getIssueTime({ createdAt, updatedAt }: Invoice): number {
  return Date.parse(createdAt ?? updatedAt);
}
