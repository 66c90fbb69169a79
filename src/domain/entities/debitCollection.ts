import { describeEntity } from './description';
import { field, optional } from './fields';

/** One direct debit of a batch. It moves no money: the payment follows from the bank statement. */
export const debitCollection = describeEntity(
  {
    propertyId: field.propertyId(),
    batchId: field.reference('debitBatch', 'keep'),
    invoiceId: field.reference('invoice', 'keep'),
    invoiceNumber: field.requiredText(),
    mandateId: field.reference('formDoc', 'keep'),
    mandateReference: field.requiredText(),
    amount: field.decimal(),
    /** The requested collection date. */
    date: field.date(),
    sequenceType: field.choice(['FRST', 'RCUR', 'OOFF']),
    /** Makes this a void: that collection was never handed to the bank. */
    voidsId: optional(field.reference('debitCollection', 'keep')),
    createdAt: field.timestamp(),
  },
  // A sweep's device needs the last collection to tell whether a mandate has lapsed.
  { scope: 'property', masterOnly: true, appendOnly: true },
);
