import * as yup from 'yup';
import { nearDateTest } from '../../components/forms/dateTests';
import { pickSchema } from '../../components/forms/formSchema';
import { listCalendarEntries } from '../../database/queries/appointments';
import { findRecord, getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import {
  getSlotMinutes,
  isSkippedTime,
  proposeTimeSlot,
  toDatedTimeSlot,
  toTimeSpan,
  type DatedTimeSlot,
  type TimeSlot,
} from '../../domain/calendar/timeSlot';
import { getDaySpan, type TimeSpan } from '../../domain/calendar/timeSpan';
import { proposeAppointmentUserId } from '../../domain/district/loan';
import { appointment } from '../../domain/entities/appointment';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import { i18n } from '../../i18n/i18n';

export const TIME_FIELDS = ['date', 'startTime', 'endTime'] as const;

const appointmentFormSchema = pickSchema(appointment.fields, [
  'propertyId',
  'userId',
  'tasks',
  'preferredWindow',
  'notes',
]).shape({
  date: yup.string().required().test(nearDateTest),
  startTime: yup.string().required(),
  endTime: yup.string().required(),
});

export type ValidAppointmentForm = yup.InferType<typeof appointmentFormSchema>;
export type AppointmentFormValues = Omit<ValidAppointmentForm, 'propertyId'> & {
  propertyId: string | null;
};

/** The `stored` times pass as they are: an office system can set some that the form cannot express. */
export function buildAppointmentFormSchema(
  stored: TimeSpan | null | undefined,
): yup.Schema<ValidAppointmentForm> {
  const storedSlot = stored && toDatedTimeSlot(stored);
  return appointmentFormSchema.test('times', (values, { createError }) => {
    if (TIME_FIELDS.every((name) => values[name] === storedSlot?.[name])) return true;
    const error = findTimeError(values);
    return error ? createError(error) : true;
  });
}

function findTimeError(slot: DatedTimeSlot): { path: string; message: string } | null {
  for (const path of ['startTime', 'endTime'] as const) {
    if (isSkippedTime(slot.date, slot[path])) {
      return { path, message: i18n.t('calendar:skippedTime', { time: slot[path] }) };
    }
  }
  if (getSlotMinutes(slot) !== null) return null;
  return { path: 'endTime', message: i18n.t('calendar:endBeforeStart') };
}

interface EditorTarget {
  appointmentId?: string;
  propertyId?: string;
  date?: string;
  userId?: string;
}

/** An abandoned new appointment returns only where it was begun: its property, or a user's day. */
export function getAppointmentDraftKey({
  appointmentId,
  propertyId,
  date,
  userId,
}: EditorTarget): string {
  return `appointment:${appointmentId ?? propertyId ?? [date, userId].join(':')}`;
}

export function toAppointmentInput({
  date,
  startTime,
  endTime,
  ...fields
}: ValidAppointmentForm): EntityInput<'appointment'> {
  return { ...fields, ...toTimeSpan({ date, startTime, endTime }) };
}

/** A change of the date or of either time yields both `start` and `end`. */
export function toAppointmentChanges(
  values: ValidAppointmentForm,
  changes: Partial<ValidAppointmentForm>,
): Partial<EntityValues<'appointment'>> {
  const { date, startTime, endTime, ...fields } = changes;
  return date || startTime || endTime ? { ...fields, ...toTimeSpan(values) } : fields;
}

export function toFormValues(record: EntityRecord<'appointment'>): AppointmentFormValues {
  const { propertyId, userId, tasks, preferredWindow, notes } = record;
  return { propertyId, userId, tasks, preferredWindow, notes, ...toDatedTimeSlot(record) };
}

interface NewAppointmentOptions {
  date: string;
  propertyId: string | undefined;
  /** Without one, the appointment goes to whoever has the property. */
  userId: string | undefined;
  tasks?: string[];
  signedInUserId: string;
}

export async function loadProposedSlot(
  db: Database,
  userId: string,
  date: string,
): Promise<TimeSlot> {
  return proposeTimeSlot(await listCalendarEntries(db, userId, getDaySpan(date)));
}

export async function proposeFormValues(
  db: Database,
  options: NewAppointmentOptions,
): Promise<AppointmentFormValues> {
  const property = await findRecord(db, 'property', options.propertyId);
  const planner = await getRecord(db, 'user', options.signedInUserId);
  const userId = options.userId ?? proposeAppointmentUserId(planner, property);
  return {
    propertyId: property?.id ?? null,
    userId,
    tasks: options.tasks ?? [],
    preferredWindow: property?.preferredWindow ?? null,
    notes: null,
    date: options.date,
    ...(await loadProposedSlot(db, userId, options.date)),
  };
}
