import Decimal from 'decimal.js';
import type { EntityRecord } from '../entities/registry';
import { negateAmount } from '../invoices/invoiceTotals';
import { buildAccounts, calculateBalance, type InvoiceAccount } from './invoiceAccount';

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
  return [...latestInvoices].flatMap(([account, latestInvoice]) => {
    // Version 1.0 issued negative totals, which nobody has paid.
    if (!account?.payments.length) return [];
    const amount = negateAmount(calculateBalance(account));
    if (new Decimal(amount).lte(0)) return [];
    const [invoiceInForce] = account.invoicesInForce;
    return { invoice: invoiceInForce ?? latestInvoice, isCancelled: !invoiceInForce, amount };
  });
}

function getIssueTime({ createdAt, updatedAt }: Invoice): number {
  return Date.parse(createdAt ?? updatedAt);
}
