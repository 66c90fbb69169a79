import { sql, type SqlBool } from 'kysely';
import type { AccountUser } from '../../domain/account/account';
import { groupItems } from '../../domain/collections/groupItems';
import type { EntityRecord } from '../../domain/entities/registry';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { subtractAmount } from '../../domain/invoices/invoiceTotals';
import {
  buildAccounts,
  listCarriedPayments,
  listCountedPayments,
  type InvoiceAccount,
} from '../../domain/payments/invoiceAccount';
import { sumPayments, type Payment } from '../../domain/payments/payments';
import type { Database } from '../schema';
import { findRecord, listPropertyRecords } from './records';

export interface InvoiceBalance {
  /** The invoice that takes payments: the one asked for, or the replacement of a cancelled one. */
  invoice: EntityRecord<'invoice'>;
  /** 0 if the invoice was cancelled and not replaced. */
  total: string;
  /** Oldest first, with voids. */
  payments: Payment[];
  /** What the customer owes. Negative if money is due back. */
  balance: string;
}

export interface CashDay {
  date: string;
  total: string;
  takings: { userId: string | null; userName: string | null; total: string; payments: Payment[] }[];
}

// The literal matches the condition of the index `payment_cash`.
export const IS_CASH = sql<SqlBool>`"payment"."method" = 'cash'`;

/** The accounts of a property's invoices, by the invoice's id. */
export async function loadAccounts(
  db: Database,
  propertyId: string,
): Promise<Map<string, InvoiceAccount>> {
  return buildAccounts(
    await listPropertyRecords(db, 'invoice', propertyId),
    await listPropertyRecords(db, 'payment', propertyId),
  );
}

/** What the customer has paid, and not got back, on the invoice that this one replaces. */
export async function loadCarriedPayments(
  db: Database,
  { propertyId, replacesInvoiceId }: { propertyId: string; replacesInvoiceId?: string | null },
): Promise<Payment[]> {
  if (!replacesInvoiceId) return [];
  const account = (await loadAccounts(db, propertyId)).get(replacesInvoiceId);
  const payments = account ? listEffectiveRecords(listCarriedPayments(account)) : [];
  return sumPayments(payments) === '0.00' ? [] : payments;
}

export async function findInvoiceBalance(
  db: Database,
  invoiceId: string,
): Promise<InvoiceBalance | null> {
  const requested = await findRecord(db, 'invoice', invoiceId);
  const account = requested && (await loadAccounts(db, requested.propertyId)).get(invoiceId);
  if (!account) return null;
  const { invoicesInForce } = account;
  const invoice = invoicesInForce.find(({ id }) => id === invoiceId) ?? invoicesInForce[0];
  const total = invoice?.total ?? '0.00';
  const payments = invoice ? listCountedPayments(account, invoice.id) : account.payments;
  return {
    invoice: invoice ?? requested,
    total,
    payments,
    balance: subtractAmount(total, sumPayments(payments)),
  };
}

/**
 * Cash by day and by who took it or handed it back, newest first. An employee gets only their own,
 * because their device lacks most of their colleagues'.
 */
export async function listCashDays(
  db: Database,
  viewer: Pick<AccountUser, 'id' | 'role'>,
  range: { date: string } | { dayCount: number },
): Promise<CashDay[]> {
  const cashPayments = db
    .selectFrom('payment')
    .where(IS_CASH)
    .$if(viewer.role !== 'master', (query) => query.where('payment.userId', '=', viewer.id));
  const dates =
    'date' in range
      ? [range.date]
      : cashPayments.select('date').distinct().orderBy('date', 'desc').limit(range.dayCount);
  const rows = await cashPayments
    .leftJoin('user', 'user.id', 'payment.userId')
    .selectAll('payment')
    .select('user.name as userName')
    .where('date', 'in', dates)
    .orderBy('date', 'desc')
    .orderBy('user.name')
    .orderBy('payment.createdAt')
    .execute();

  return [...groupItems(rows, ({ date }) => date)].map(([date, dayRows]) => ({
    date,
    total: sumPayments(dayRows),
    takings: [...groupItems(dayRows, ({ userId }) => userId ?? '').values()].map((payments) => ({
      userId: payments[0]?.userId ?? null,
      userName: payments[0]?.userName ?? null,
      total: sumPayments(payments),
      payments,
    })),
  }));
}
