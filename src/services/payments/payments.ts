import Decimal from 'decimal.js';
import { isPaymentConfirmed } from '../../database/queries/bankBookings';
import { findRecord, getRecord } from '../../database/queries/records';
import type { RecordWriter } from '../../database/store';
import type { AccountUser } from '../../domain/account/account';
import type { EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { assertCashAccepted } from '../../domain/invoices/invoiceTerms';
import { sumAmounts } from '../../domain/invoices/invoiceTotals';
import { buildVoid, type Payment } from '../../domain/payments/payments';
import type { Session } from '../session/session';

type PaymentSession = Pick<Session, 'platform' | 'store' | 'user'>;

export interface PaymentInput extends Pick<Payment, 'amount' | 'date' | 'method'> {
  /** Who handled the cash. Defaults to the signed-in user. */
  userId?: string;
}

interface PaymentTransaction extends Pick<Session, 'user'> {
  writer: RecordWriter;
  timestamp: string;
}

/** A colleague's cash is changed only by a master. */
export function canHandlePayment(
  user: Pick<AccountUser, 'id' | 'role'>,
  { userId }: Pick<Payment, 'userId'>,
): boolean {
  return user.role === 'master' || userId === null || userId === user.id;
}

/** A payment from a bank statement is taken back only by undoing its booking. */
export function canVoidPayment(user: Pick<AccountUser, 'id' | 'role'>, payment: Payment): boolean {
  return payment.bankBookingId === null && canHandlePayment(user, payment);
}

/** Records money received for an invoice, or with a negative amount, money paid back. */
export function recordPayment(
  { platform, store, user }: PaymentSession,
  invoiceId: string,
  input: PaymentInput,
): Promise<EntityRecord<'payment'>> {
  const timestamp = platform.clock.getNow().toISOString();
  return store.write(async (writer) =>
    createPayment(
      { writer, user, timestamp },
      await getRecord(writer.db, 'invoice', invoiceId),
      input,
    ),
  );
}

export async function createPayment(
  { writer, user, timestamp }: PaymentTransaction,
  invoice: EntityRecord<'invoice'>,
  { amount, date, method, userId = user.id }: PaymentInput,
): Promise<EntityRecord<'payment'>> {
  if (new Decimal(amount).isZero())
    throw new AppError('invalidRecord', 'payment.amount must not be 0');
  if (method === 'cash')
    assertCashAccepted(await getRecord(writer.db, 'district', user.districtId));
  const payment = {
    propertyId: invoice.propertyId,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number ?? '',
    amount: sumAmounts([amount]),
    date,
    method,
    userId: method === 'cash' ? userId : null,
    createdAt: timestamp,
  };
  assertCanHandle(user, payment);
  return writer.createRecord('payment', payment);
}

/** Takes back an entry that was a mistake. Money that was paid back is a payment of its own. */
export function voidPayment(
  { platform, store, user }: PaymentSession,
  paymentId: string,
): Promise<void> {
  return store.write(async (writer) => {
    const payment = await getRecord(writer.db, 'payment', paymentId);
    if (payment.voidsId)
      throw new AppError('invalidRecord', `payment ${paymentId} is itself a void`);
    if (payment.bankBookingId || (await isPaymentConfirmed(writer.db, paymentId))) {
      throw new AppError('paymentConfirmed', `payment ${paymentId} belongs to a bankBooking`);
    }
    assertCanHandle(user, payment);
    const paymentVoid = buildVoid(payment, platform.clock.getNow().toISOString());
    if (await findRecord(writer.db, 'payment', paymentVoid.id)) return;
    await writer.createRecord('payment', paymentVoid);
  });
}

function assertCanHandle(user: Session['user'], payment: Pick<Payment, 'userId'>): void {
  if (!canHandlePayment(user, payment)) {
    throw new AppError(
      'forbidden',
      `payment.userId ${payment.userId} is not the employee ${user.id}`,
    );
  }
}
