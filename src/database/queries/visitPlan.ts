import { findWorkAppointment } from '../../domain/calendar/doorAppointment';
import { getEarlierDate, toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import type { VisitPlan, WorkMarks } from '../../domain/visits/visitWork';
import { findCurrentRound } from '../../domain/work/rounds';
import { isEntryOfVisit, type WorkEntry } from '../../domain/work/workEntries';
import { listFlats } from '../../domain/work/workTargets';
import type { Database } from '../schema';
import { deleteLocalValue, findLocalValue, saveLocalValue } from './localValues';
import { listPropertyRecords } from './records';
import { listWorkEntries, loadInventory } from './workEntries';

type Appointment = EntityRecord<'appointment'>;

export async function loadVisitPlan(
  db: Database,
  appointment: Appointment,
  date: string,
): Promise<VisitPlan> {
  const { id, propertyId } = appointment;
  const [inventory, entries, marks, visits, measurements] = await Promise.all([
    loadInventory(db, propertyId),
    listWorkEntries(db, propertyId),
    findLocalValue<WorkMarks>(db, getMarksKey(id)),
    listPropertyRecords(db, 'visit', propertyId),
    db
      .selectFrom('measurement')
      .select('id')
      .where('propertyId', '=', propertyId)
      .where('appointmentId', '=', id)
      .execute(),
  ]);
  const measurementIds = measurements.map((measurement) => measurement.id);
  const evidence = listEvidence(appointment, date, entries, measurementIds).filter(
    (entry) => !visits.some((visit) => isEntryOfVisit(entry, visit)),
  );
  const earlierEntries = entries.filter((entry) => !evidence.includes(entry));
  return {
    appointment,
    date,
    flats: listFlats(inventory),
    rounds: [...new Set(appointment.tasks)].map((task) =>
      findCurrentRound(inventory, task, date, earlierEntries),
    ),
    evidence,
    marks: marks ?? {},
  };
}

/** The plan of the appointment that work at the property is booked on; null unless that is open. */
export async function findOpenVisitPlan(
  db: Database,
  propertyId: string,
  openedAppointmentId: string | undefined,
  today: string,
): Promise<VisitPlan | null> {
  const appointments = await listPropertyRecords(db, 'appointment', propertyId);
  const appointment = findWorkAppointment(appointments, openedAppointmentId, today);
  return appointment?.status === 'planned' ? loadVisitPlan(db, appointment, today) : null;
}

/** The marks stay on this device until the visit is finished. `db` must be a transaction. */
export async function addWorkMarks(
  db: Database,
  appointmentId: string,
  keys: readonly string[],
  isDone: boolean,
): Promise<void> {
  const marksKey = getMarksKey(appointmentId);
  const storedMarks = await findLocalValue<WorkMarks>(db, marksKey);
  const newMarks = Object.fromEntries(keys.map((key) => [key, isDone]));
  await saveLocalValue(db, marksKey, { ...storedMarks, ...newMarks });
}

export function deleteWorkMarks(db: Database, appointmentId: string): Promise<void> {
  return deleteLocalValue(db, getMarksKey(appointmentId));
}

function getMarksKey(appointmentId: string): string {
  return `flatMarks:${appointmentId}`;
}

/**
 * The readings, tests and planned statutory checks that were saved since the appointment's day, or
 * as one of its `measurementIds`.
 */
function listEvidence(
  { start, tasks }: Appointment,
  date: string,
  entries: readonly WorkEntry[],
  measurementIds: readonly (string | null)[],
): WorkEntry[] {
  const plannedDate = toLocalDate(start);
  const firstDate = getEarlierDate(plannedDate, date);
  return entries
    .filter(({ source, task }) =>
      source === 'statutoryCheck'
        ? tasks.includes(task)
        : source === 'measurement' || source === 'detectorLog',
    )
    .filter((entry) => entry.date >= firstDate || measurementIds.includes(entry.measurementId));
}
