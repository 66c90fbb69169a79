import { toLocalDate } from '../dates/calendarDate';
import { deriveRecordId } from '../entities/recordId';
import type { EntityRecord, EntityValues } from '../entities/registry';
import { deriveVoidId, listEffectiveRecords } from '../entities/voids';
import { negateAmount, sumAmounts } from '../invoices/invoiceTotals';

export type Payment = EntityValues<'payment'> & { id: string };

export type PaidInvoice = Pick<
  EntityRecord<'invoice'>,
  | 'id'
  | 'propertyId'
  | 'number'
  | 'userId'
  | 'total'
  | 'paidCash'
  | 'paidOn'
  | 'issuedOn'
  | 'createdAt'
  | 'updatedAt'
>;

export function sumPayments(payments: readonly Pick<Payment, 'amount'>[]): string {
  return sumAmounts(payments.map(({ amount }) => amount));
}

/** Its id derives from `payment`, so it counts once however many devices write it. */
export function buildVoid(payment: Payment, createdAt: string | null): Payment {
  const { id, propertyId, invoiceId, invoiceNumber, amount, date, method, userId } = payment;
  return {
    id: deriveVoidId(id),
    propertyId,
    invoiceId,
    invoiceNumber,
    amount: negateAmount(amount),
    date,
    method,
    userId,
    bankBookingId: payment.bankBookingId,
    voidsId: id,
    createdAt,
  };
}

/**
 * The payment that an invoice itself attests: its cash, or the `paidOn` that version 1.0 stored.
 * Its id derives from the invoice, so the server and every device write the same record.
 */
export function buildAttestedPayment(invoice: PaidInvoice): Payment {
  return {
    id: deriveRecordId(invoice.id, 'payment'),
    propertyId: invoice.propertyId,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number ?? '',
    amount: sumAmounts([invoice.total]),
    date: invoice.paidOn ?? invoice.issuedOn ?? toLocalDate(invoice.updatedAt),
    method: invoice.paidCash ? 'cash' : 'transfer',
    userId: invoice.paidCash ? invoice.userId : null,
    bankBookingId: null,
    voidsId: null,
    createdAt: invoice.createdAt,
  };
}

export type PaymentEntry = Payment & { isVoided: boolean };

/** For display: a void is no entry of its own, and marks the payment that it takes back. */
export function listPaymentEntries(payments: readonly Payment[]): PaymentEntry[] {
  const effectivePayments = new Set(listEffectiveRecords(payments));
  return payments
    .filter(({ voidsId }) => voidsId === null)
    .map((payment) => ({ ...payment, isVoided: !effectivePayments.has(payment) }));
}
