import { MAX_BATCH_COLLECTIONS } from '../banking/bankingLimits';
import { describeEntity } from './description';
import { field, optional } from './fields';
import { uuidSchema } from './schemas';

/** A line of a bank statement that was matched to invoices. No other line is stored. */
export const bankBooking = describeEntity(
  {
    date: field.date(),
    /** As the bank booked it, so a return includes its charges. */
    amount: field.decimal(),
    name: field.text(),
    iban: field.text(),
    text: field.text(),
    /** The payments that the line has added or confirmed. */
    paymentIds: field.list(uuidSchema, MAX_BATCH_COLLECTIONS),
    /** The direct debits that the line credits or returns. */
    collectionIds: field.list(uuidSchema, MAX_BATCH_COLLECTIONS),
    /** Makes this a void: that match was wrong. */
    voidsId: optional(field.reference('bankBooking', 'keep')),
    userId: field.userId(),
    createdAt: field.timestamp(),
  },
  { scope: 'master', appendOnly: true },
);
