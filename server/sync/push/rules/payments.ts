import Decimal from 'decimal.js';
import type { EntityRecord } from '../../../../src/domain/entities/registry';
import { listEffectiveRecords } from '../../../../src/domain/entities/voids';
import { AppError } from '../../../../src/domain/errors/appError';
import { buildAccounts, calculateBalance } from '../../../../src/domain/payments/invoiceAccount';
import { buildVoid } from '../../../../src/domain/payments/payments';
import { listChangedFields } from '../../../../src/domain/sync/recordValues';
import { loadConfirmedIds } from '../../../banking/bankingQueries';
import { toRecord, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';
import { listCurrentRecords } from './currentRecords';

type Payment = EntityRecord<'payment'>;

/** Refuses a new payment that contradicts what it refers to, and flags a likely duplicate. */
export async function applyPaymentRules(push: PushContext, state: RecordState): Promise<void> {
  // After a restore, its invoice and the payment that it voids may still be on another device.
  if (push.unit.recovery) return;
  const payment = toRecord(state) as Payment;
  if (payment.bankBookingId) {
    throw new AppError('forbidden', 'Only the server adds or voids a payment with a bankBookingId');
  }
  await checkInvoice(push, payment);
  if (payment.voidsId) await checkVoid(push, payment, payment.voidsId);
  else if (await isLikelyDuplicate(push, payment)) {
    await flagForReview(push, state, payment.propertyId, 'paidTwice');
  }
}

async function checkInvoice(
  { unit }: PushContext,
  { invoiceId, invoiceNumber }: Payment,
): Promise<void> {
  const { status, number } = (await unit.cache.getState('invoice', invoiceId)).values;
  if (status === 'draft' || number !== invoiceNumber) {
    throw new AppError(
      'invalidRecord',
      `payment.invoiceId ${invoiceId} is no issued invoice with the number ${invoiceNumber}`,
    );
  }
}

async function checkVoid({ unit }: PushContext, payment: Payment, voidsId: string): Promise<void> {
  const target = toRecord(await unit.cache.getState('payment', voidsId)) as Payment;
  if (target.voidsId)
    throw new AppError('invalidRecord', `payment.voidsId ${voidsId} is itself a void`);
  if ((await loadConfirmedIds(unit, [target])).has(voidsId))
    throw new AppError('paymentConfirmed', `A bankBooking confirms payment ${voidsId}`);
  const differingFields = listChangedFields(payment, buildVoid(target, payment.createdAt));
  if (differingFields.length > 0) {
    throw new AppError(
      'invalidRecord',
      `payment differs from the void of ${voidsId} in ${differingFields.join(', ')}`,
    );
  }
}

/** The account has another payment of the same amount, and with both it has moved too much. */
async function isLikelyDuplicate({ unit }: PushContext, payment: Payment): Promise<boolean> {
  const account = buildAccounts(
    await listCurrentRecords(unit, 'invoice', payment.propertyId),
    await listCurrentRecords(unit, 'payment', payment.propertyId),
  ).get(payment.invoiceId);
  if (!account) return false;
  const amount = new Decimal(payment.amount);
  const balance = new Decimal(calculateBalance(account));
  const isExcessive = amount.gt(0) ? balance.lt(0) : balance.gt(0);
  return (
    isExcessive &&
    listEffectiveRecords(account.payments).some(
      (other) => other.id !== payment.id && amount.eq(other.amount),
    )
  );
}
