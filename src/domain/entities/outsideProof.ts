import { describeEntity } from './description';
import { field, optional } from './fields';
import { uuidSchema } from './schemas';

/** A Formblatt (SchfHwG § 4) by which another firm proves its work in this district. */
export const outsideProof = describeEntity(
  {
    propertyId: field.propertyId(),
    firmName: field.requiredText(),
    /** The day of the work. */
    date: field.date(),
    receivedOn: field.date(),
    /** The work entries and defects that were taken from it. */
    workEntryIds: field.list(uuidSchema, 10_000),
    defectIds: field.list(uuidSchema, 1000),
    photoUri: optional(field.file()),
    notes: optional(field.longText()),
    userId: optional(field.userId()),
    /** Makes this a void, which takes back a mistaken proof. */
    voidsId: optional(field.reference('outsideProof', 'keep')),
    createdAt: field.timestamp(),
  },
  { scope: 'property', masterOnly: true, appendOnly: true },
);
