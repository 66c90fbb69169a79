import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';

const WORK_SOURCES = [
  'visit',
  'measurement',
  'detectorLog',
  'statutoryCheck',
  'proof',
  'import',
  'typed',
] as const;

/** One task that was done: on an installation, else in a flat, else in the house as a whole. */
export const workEntry = describeEntity(
  {
    propertyId: field.propertyId(),
    installationId: optional(field.reference('installation', 'cascade')),
    unitId: optional(field.reference('unit', 'keep')),
    /** One of `TASK_TYPES`, or an appointment's free text. */
    task: field.requiredText(),
    date: field.date(),
    /** The number of detectors that were tested. 1 for every other task. */
    quantity: withDefault(field.integer(1, 10_000), 1),
    /** Who did the work, if that is known. In a void: who voided the entry. */
    userId: optional(field.userId()),
    /** The outside firm that did the work. */
    firmName: optional(field.text()),
    source: field.choice(WORK_SOURCES),
    visitId: optional(field.reference('visit', 'keep')),
    measurementId: optional(field.reference('measurement', 'cascade')),
    /** Makes this entry a void, which repeats the values of the entry that it takes back. */
    voidsId: optional(field.reference('workEntry', 'keep')),
    createdAt: optional(field.timestamp()),
  },
  { scope: 'property', appendOnly: true },
);
