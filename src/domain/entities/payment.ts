import Decimal from 'decimal.js';
import { describeEntity } from './description';
import { field, optional } from './fields';

const PAYMENT_METHODS = ['cash', 'transfer', 'directDebit'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** One movement of money. */
export const payment = describeEntity(
  {
    propertyId: field.propertyId(),
    invoiceId: field.reference('invoice', 'keep'),
    /** For the user who took the cash and no longer receives the invoice. */
    invoiceNumber: field.requiredText(),
    /** In euros. Negative for a refund or a returned direct debit. */
    amount: field.decimal(),
    date: field.date(),
    method: field.choice(PAYMENT_METHODS),
    /** Who took the cash or handed it back. Null for any other method. */
    userId: optional(field.userId()),
    /** The statement line that added it. Null if it was typed, also once a line confirms it. */
    bankBookingId: optional(field.reference('bankBooking', 'keep')),
    /** Makes this a void: a copy of that payment with the amount negated, so that sums net it out. */
    voidsId: optional(field.reference('payment', 'keep')),
    createdAt: optional(field.timestamp()),
  },
  {
    scope: 'property',
    authorField: 'userId',
    staysWithUser: true,
    appendOnly: true,
    findViolation({ amount, method, userId }) {
      if (new Decimal(amount).decimalPlaces() > 2) {
        return { field: 'amount', message: `amount ${amount} must be whole cents` };
      }
      if (method !== 'cash' && userId !== null) {
        return { field: 'userId', message: `must be null for the method ${method}` };
      }
      return null;
    },
  },
);
