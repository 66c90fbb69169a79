import * as yup from 'yup';
import { RECURRING_TASKS } from '../dueWork/dueWorkFields';
import { tasksField, unitIdsField, type AppointmentStatus } from './appointment';
import { describeEntity } from './description';
import { field, optional } from './fields';
import { dateSchema, uuidSchema } from './schemas';

const VISIT_OUTCOMES = ['done', 'partial', 'noAccess'] as const;
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number];

/** The status in which a visit leaves its appointment. */
export function getClosingStatus(outcome: VisitOutcome): AppointmentStatus {
  return outcome === 'noAccess' ? 'cancelled' : 'done';
}

const NO_ACCESS_REASONS = ['nobodyHome', 'refused', 'unsafe', 'other'] as const;

const replacedDateSchema = yup.object({
  installationId: uuidSchema,
  task: yup.string().oneOf(RECURRING_TASKS).defined(),
  doneOn: dateSchema.nullable(),
});

/** What happened at the door. A record of its own, because the server wins for appointments. */
export const visit = describeEntity(
  {
    propertyId: field.propertyId(),
    appointmentId: optional(field.reference('appointment', 'keep')),
    /** The appointment's start and tasks as the sweep saw them. */
    plannedStart: optional(field.timestamp()),
    plannedTasks: tasksField,
    /** The appointment that was planned for what the visit left open. */
    followUpId: optional(field.uuid()),
    userId: field.userId(),
    finishedAt: field.timestamp(),
    outcome: field.choice(VISIT_OUTCOMES),
    /** The tasks and the flats in which anything was done. Its work entries say what. */
    tasks: tasksField,
    unitIds: unitIdsField,
    /** The work entries of the readings and detector tests that were saved during the visit. */
    evidenceIds: field.list(uuidSchema, 10_000),
    noAccessReason: optional(field.choice(NO_ACCESS_REASONS)),
    notes: optional(field.longText()),
    /** The last dates that a visit of version 1.0 overwrote. Empty in every later visit. */
    replacedDates: field.list(replacedDateSchema, 4000),
    signatureId: optional(field.reference('signature', 'keep')),
  },
  {
    scope: 'property',
    authorField: 'userId',
    finality: { isFinal: (values) => values.signatureId !== null },
  },
);
