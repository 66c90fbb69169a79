import { describeEntity } from './description';
import { field } from './fields';

/** Ends a direct-debit mandate. Its id derives from the mandate, so that it counts once. */
export const mandateRevocation = describeEntity(
  {
    propertyId: field.propertyId(),
    mandateId: field.reference('formDoc', 'keep'),
    date: field.date(),
    userId: field.userId(),
  },
  { scope: 'property', authorField: 'userId', appendOnly: true },
);
