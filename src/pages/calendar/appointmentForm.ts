import * as yup from 'yup';
import { pickSchema } from '../../components';
import { listCalendarEntries } from '../../database/queries/appointments';
import { findRecord, getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { proposeTimeSlot, type TimeSlot } from '../../domain/calendar/timeSlot';
import { getDaySpan, type TimeSpan } from '../../domain/calendar/timeSpan';
import { toLocalDate, toLocalTime, toTimestamp } from '../../domain/dates/calendarDate';
import { proposeAppointmentUserId } from '../../domain/district/loan';
import { appointment } from '../../domain/entities/appointment';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import { i18n } from '../../i18n/i18n';

export const appointmentFormSchema = pickSchema(appointment.fields, [
  'propertyId',
  'userId',
  'tasks',
  'preferredWindow',
  'notes',
]).shape({
  date: yup.string().required(),
  startTime: yup.string().required(),
  endTime: yup
    .string()
    .required()
    .test(
      'afterStart',
      () => i18n.t('calendar:endBeforeStart'),
      (_endTime, { parent }) => {
        const { start, end } = toTimeSpan(parent as LocalTimes);
        return end > start;
      },
    ),
});

export type ValidAppointmentForm = yup.InferType<typeof appointmentFormSchema>;
export type AppointmentFormValues = Omit<ValidAppointmentForm, 'propertyId'> & {
  propertyId: string | null;
};

interface LocalTimes extends TimeSlot {
  date: string;
}

export function toTimeSpan({ date, startTime, endTime }: LocalTimes): TimeSpan {
  return { start: toTimestamp(date, startTime), end: toTimestamp(date, endTime) };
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
  const { propertyId, userId, tasks, preferredWindow, notes, start, end } = record;
  return {
    propertyId,
    userId,
    tasks,
    preferredWindow,
    notes,
    date: toLocalDate(start),
    startTime: toLocalTime(start),
    endTime: toLocalTime(end),
  };
}

interface NewAppointmentOptions {
  date: string;
  propertyId: string | undefined;
  /** Without one, the appointment goes to whoever has the property. */
  userId: string | undefined;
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
    tasks: [],
    preferredWindow: property?.preferredWindow ?? null,
    notes: null,
    date: options.date,
    ...(await loadProposedSlot(db, userId, options.date)),
  };
}
