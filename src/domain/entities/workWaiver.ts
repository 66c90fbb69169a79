import { describeEntity } from './description';
import { field, optional } from './fields';
import { uuidSchema } from './schemas';

/** The master's decision that some work is not to be billed. */
export const workWaiver = describeEntity(
  {
    propertyId: field.propertyId(),
    workEntryIds: field.list(uuidSchema, 10_000),
    userId: field.userId(),
    /** Makes this a void, which repeats the values of the waiver that it takes back. */
    voidsId: optional(field.reference('workWaiver', 'keep')),
    createdAt: field.timestamp(),
  },
  { scope: 'property', masterOnly: true, appendOnly: true },
);
