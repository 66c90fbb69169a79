import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { requiredTextSchema, uuidSchema } from './schemas';

/** The tasks that the app offers. An office system may add free text to `tasks`. */
export const TASK_TYPES = [
  'sweep',
  'inspection',
  'measurement',
  'survey',
  'acceptance',
  'gasInspection',
  'detectors',
  'defectCheck',
  'energyLaw',
] as const;
export type TaskType = (typeof TASK_TYPES)[number];

const APPOINTMENT_STATUSES = ['planned', 'done', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const tasksField = field.list(requiredTextSchema, 50);
export const unitIdsField = field.list(uuidSchema, 2000);

export const appointment = describeEntity(
  {
    propertyId: field.propertyId(),
    userId: field.userId(),
    start: field.timestamp(),
    end: field.timestamp(),
    tasks: tasksField,
    /** The flats that a follow-up covers; empty for the whole property. */
    unitIds: unitIdsField,
    /** Weekdays, a time range or both, such as `Mon,Tue 08:00-12:00`, or free text. */
    preferredWindow: optional(field.text()),
    status: withDefault(field.choice(APPOINTMENT_STATUSES), 'planned'),
    notes: optional(field.longText()),
  },
  {
    scope: 'user',
    masterFields: ['userId'],
    serverWinsConflicts: true,
    mergeGroups: [['start', 'end']],
    findViolation: ({ start, end }) =>
      end > start ? null : { field: 'end', message: `end ${end} must be after start ${start}` },
  },
);
