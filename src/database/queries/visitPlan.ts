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
  const [inventory, entries, marks] = await Promise.all([
    loadInventory(db, appointment.propertyId),
    listWorkEntries(db, appointment.propertyId),
    findLocalValue<WorkMarks>(db, getMarksKey(appointment.id)),
  ]);
  const evidence = await listEvidence(db, appointment, date, entries);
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
 * The readings, tests and planned statutory checks that were saved for the appointment or since its
 * day, in no visit yet.
 */
async function listEvidence(
  db: Database,
  { id, propertyId, start, tasks }: Appointment,
  date: string,
  entries: readonly WorkEntry[],
): Promise<WorkEntry[]> {
  const [visits, measurements] = await Promise.all([
    listPropertyRecords(db, 'visit', propertyId),
    db
      .selectFrom('measurement')
      .select('id')
      .where('propertyId', '=', propertyId)
      .where('appointmentId', '=', id)
      .execute(),
  ]);
  const plannedDate = toLocalDate(start);
  const firstDate = getEarlierDate(plannedDate, date);
  return entries
    .filter(({ source, task }) =>
      source === 'statutoryCheck'
        ? tasks.includes(task)
        : source === 'measurement' || source === 'detectorLog',
    )
    .filter(
      (entry) =>
        entry.date >= firstDate ||
        measurements.some((measurement) => measurement.id === entry.measurementId),
    )
    .filter((entry) => !visits.some((visit) => isEntryOfVisit(entry, visit)));
}
