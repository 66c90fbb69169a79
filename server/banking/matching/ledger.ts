import Decimal from 'decimal.js';
import { getCollectionState, isEnteredAfter } from '../../../src/domain/banking/directDebits';
import type { Collection } from '../../../src/domain/banking/mandates';
import type { StatementLine } from '../../../src/domain/banking/statements';
import { deriveRecordId } from '../../../src/domain/entities/recordId';
import type { RecordBatch } from '../../../src/domain/entities/registry';
import { AppError } from '../../../src/domain/errors/appError';
import { subtractAmount } from '../../../src/domain/invoices/invoiceTotals';
import { sumPayments, type Payment } from '../../../src/domain/payments/payments';
import type { BankingTransaction } from '../bankingTransaction';
import type { Receivables } from './loadReceivables';
import { getExpectedAmount, selectConfirmedPayments, type Receivable } from './receivable';

/** The part of a statement line that belongs to one invoice. */
export interface Allocation {
  receivable: Receivable;
  amount: string;
  /** The direct debit that it credits or returns. */
  collection?: Collection;
}

/** The id of the credit that a return implies, if no statement has shown that credit yet. */
export function deriveImpliedCreditId(returnBookingId: string, collectionId: string): string {
  return deriveRecordId(returnBookingId, `credit/${collectionId}`);
}

/** Gives each invoice what it expects, in their order, and the last one the rest. */
export function allocateAmount(receivables: Receivable[], line: StatementLine): Allocation[] {
  const allocations: Allocation[] = [];
  let rest = Decimal.abs(line.amount);
  for (const receivable of receivables) {
    const isLast = receivable === receivables.at(-1);
    const part = isLast ? rest : Decimal.min(rest, getExpectedAmount(receivable, line));
    rest = rest.minus(part);
    const amount = part.times(Decimal.sign(line.amount)).toFixed(2);
    if (!part.isZero()) allocations.push({ receivable, amount });
  }
  return allocations;
}

/** A debit is credited and returned once, so its typed payment is found whatever its date. */
function selectTypedDebit(
  receivable: Receivable,
  collection: Collection,
  amount: string,
): Payment[] {
  return receivable.unconfirmedPayments
    .filter((payment) => payment.amount === amount && isEnteredAfter(payment, collection))
    .slice(0, 1);
}

/** Collects the records that statement lines add, and keeps the receivables up to date with them. */
export class Ledger {
  private readonly receivablesByInvoiceId: Map<string, Receivable>;
  private readonly bookings: NonNullable<RecordBatch['bankBooking']> = [];
  private readonly payments: Payment[] = [];

  constructor(
    private readonly transaction: BankingTransaction,
    receivables: Receivables,
  ) {
    this.receivablesByInvoiceId = new Map([...receivables].map(([{ id }, item]) => [id, item]));
  }

  getReceivable(invoiceId: string): Receivable {
    const receivable = this.receivablesByInvoiceId.get(invoiceId);
    if (!receivable) throw new AppError('notFound', `The district has no invoice ${invoiceId}`);
    return receivable;
  }

  bookLine(id: string, line: StatementLine, allocations: Allocation[]): void {
    const { date, amount, name, iban, text } = line;
    this.bookings.push({
      id,
      date,
      amount,
      name,
      iban,
      text,
      paymentIds: allocations.flatMap((allocation) => this.bookAllocation(id, date, allocation)),
      collectionIds: allocations.flatMap(({ collection }) => collection?.id ?? []),
      userId: this.transaction.userId,
      createdAt: this.transaction.timestamp,
    });
  }

  /** Writes what was booked since the last call. */
  saveRecords(): Promise<void> {
    return this.transaction.writer.insertRecords({
      bankBooking: this.bookings.splice(0),
      payment: this.payments.splice(0),
    });
  }

  /** Returns the ids of the payments that the allocation confirms or adds. */
  private bookAllocation(bookingId: string, date: string, allocation: Allocation): string[] {
    const { receivable, amount, collection } = allocation;
    if (collection && amount.startsWith('-'))
      this.addImpliedCredit(bookingId, allocation, collection);
    const confirmed = collection
      ? selectTypedDebit(receivable, collection, amount)
      : selectConfirmedPayments(receivable, { date, amount });
    receivable.unconfirmedPayments = receivable.unconfirmedPayments.filter(
      (payment) => !confirmed.includes(payment),
    );
    const confirmedIds = confirmed.map(({ id }) => id);
    const rest = subtractAmount(amount, sumPayments(confirmed));
    if (rest === '0.00') return confirmedIds;
    const id = deriveRecordId(bookingId, collection?.id ?? receivable.invoice.id);
    this.addPayment(allocation, { id, date, amount: rest, bankBookingId: bookingId });
    return [...confirmedIds, id];
  }

  /**
   * A bank credits every debit before it returns it. Without that credit the customer would owe
   * double until its statement is imported, which then confirms the payment.
   */
  private addImpliedCredit(
    bookingId: string,
    allocation: Allocation,
    collection: Collection,
  ): void {
    const { receivable } = allocation;
    if (getCollectionState(collection, receivable.payments) !== 'submitted') return;
    const { date, amount } = collection;
    const id = deriveImpliedCreditId(bookingId, collection.id);
    const credit = this.addPayment(allocation, { id, date, amount, bankBookingId: null });
    receivable.unconfirmedPayments.push(credit);
  }

  private addPayment(
    { receivable, collection }: Allocation,
    values: Pick<Payment, 'id' | 'date' | 'amount' | 'bankBookingId'>,
  ): Payment {
    const { invoice } = receivable;
    const payment: Payment = {
      ...values,
      propertyId: invoice.propertyId,
      invoiceId: collection?.invoiceId ?? invoice.id,
      invoiceNumber: collection?.invoiceNumber ?? invoice.number ?? '',
      method: collection ? 'directDebit' : 'transfer',
      userId: null,
      voidsId: null,
      createdAt: this.transaction.timestamp,
    };
    this.payments.push(payment);
    receivable.payments.push(payment);
    receivable.openAmount = receivable.openAmount.minus(payment.amount);
    return payment;
  }
}
