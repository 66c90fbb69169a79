import type { OpenLine } from '../../../src/domain/banking/statements';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { deriveVoidId, hasVoid, listEffectiveRecords } from '../../../src/domain/entities/voids';
import { AppError } from '../../../src/domain/errors/appError';
import { negateAmount } from '../../../src/domain/invoices/invoiceTotals';
import { buildVoid, type Payment } from '../../../src/domain/payments/payments';
import type { WriteContext } from '../../sync/listeners';
import { loadBookingDates, loadConfirmedIds } from '../bankingQueries';
import {
  getRecord,
  runBankingTransaction,
  type BankingTransaction,
  type Master,
} from '../bankingTransaction';
import { buildStatementLine } from '../statements/statementLine';
import { createOccurrenceCounter } from './bookingIds';
import { deriveImpliedCreditId } from './ledger';

type Booking = EntityRecord<'bankBooking'>;

/** Voids a booking and the payments that it added, and returns its line for another match. */
export function undoBooking(
  context: WriteContext,
  master: Master,
  bookingId: string,
): Promise<OpenLine> {
  return runBankingTransaction(context, master, async (transaction) => {
    const { writer, readRecords, districtId, userId, timestamp } = transaction;
    const booking = await getRecord(readRecords, 'bankBooking', bookingId);
    const { date, amount } = booking;
    const bookingsOfDay = await readRecords('bankBooking', { date: [date] });
    if (booking.voidsId || hasVoid(bookingsOfDay, bookingId)) {
      throw new AppError('bookingUndone', `bankBooking ${bookingId} is a void or voided`);
    }
    const collections = await readRecords('debitCollection', { id: booking.collectionIds });
    const isCredit = !amount.startsWith('-');
    if (isCredit && (await loadBookingDates(transaction, collections)).return.size > 0) {
      throw new AppError('bookingHasReturn', `A debit of bankBooking ${bookingId} was returned`);
    }

    const payments = await listAddedPayments(transaction, booking);
    const bookingVoid = {
      id: deriveVoidId(bookingId),
      voidsId: bookingId,
      date,
      amount: negateAmount(amount),
      name: '',
      iban: '',
      text: '',
      userId,
      createdAt: timestamp,
    };
    await writer.insertRecords({
      bankBooking: [bookingVoid],
      payment: payments.map((payment) => buildVoid(payment, timestamp)),
    });

    const line = buildStatementLine({
      ...booking,
      mandateReference: collections[0]?.mandateReference,
      isReturn: collections.length > 0,
    });
    const occurrence = createOccurrenceCounter(districtId, bookingsOfDay)(line);
    return { line, occurrence, doubt: null, invoices: [] };
  });
}

/** A payment that the line only confirmed stays, as does a credit that another line has confirmed. */
async function listAddedPayments(
  transaction: BankingTransaction,
  booking: Booking,
): Promise<Payment[]> {
  const { readRecords } = transaction;
  const ownPayments = await readRecords('payment', {
    id: booking.paymentIds,
    bankBookingId: [booking.id],
  });
  const creditIds = booking.collectionIds.map((id) => deriveImpliedCreditId(booking.id, id));
  const voidIds = creditIds.map((id) => deriveVoidId(id));
  const credits = listEffectiveRecords(
    await readRecords('payment', { id: [...creditIds, ...voidIds] }),
  );
  const confirmedIds = await loadConfirmedIds(transaction, credits);
  return [...ownPayments, ...credits.filter(({ id }) => !confirmedIds.has(id))];
}
