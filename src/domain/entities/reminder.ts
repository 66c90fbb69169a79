import { describeEntity } from './description';
import { field, optional } from './fields';

/** The first three are for free work, and the last two for statutory fees. */
export const REMINDER_STAGES = ['courtesy', 'formal', 'final', 'statutory', 'authority'] as const;
export type ReminderStage = (typeof REMINDER_STAGES)[number];

/** One demand for an overdue invoice. Its letter is the `document` with this `sourceId`. */
export const reminder = describeEntity(
  {
    propertyId: field.propertyId(),
    invoiceId: field.reference('invoice', 'keep'),
    stage: field.choice(REMINDER_STAGES),
    date: field.date(),
    /** The new deadline. The application to the authority sets none. */
    dueOn: optional(field.date()),
    /** What was open on the invoice and the fee invoice together. */
    amount: field.decimal(),
    /** The invoice that charges the statutory reminder fee. */
    feeInvoiceId: optional(field.reference('invoice', 'keep')),
    userId: field.userId(),
    /** Makes this a void, which repeats the values of the reminder that it takes back. */
    voidsId: optional(field.reference('reminder', 'keep')),
    createdAt: field.timestamp(),
  },
  { scope: 'property', masterOnly: true, appendOnly: true },
);
