import { getDaySpan } from '../../domain/calendar/timeSpan';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import {
  coversUnit,
  isBlockOfFlats,
  listFlatStates,
  type FlatState,
} from '../../domain/visits/visitHistory';
import type { Database } from '../schema';
import { findLocalValue, saveLocalValue } from './localValues';
import { findRecord, listPropertyRecords } from './records';
import { listUnits } from './units';

export interface FlatWork extends FlatState {
  /** False for a flat that a follow-up leaves out. */
  isPlanned: boolean;
  isDone: boolean;
}

type FlatMarks = Partial<Record<string, boolean>>;

/** The latest measurement of each appliance and type on `date`. */
export async function listDayMeasurements(
  db: Database,
  propertyId: string,
  date: string,
): Promise<EntityRecord<'measurement'>[]> {
  const { start, end } = getDaySpan(date);
  const measurements = await db
    .selectFrom('measurement')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('takenAt', '>=', start)
    .where('takenAt', '<', end)
    .orderBy('takenAt')
    .execute();
  const latestByKey = new Map(
    measurements.map((record) => [record.installationId + record.type, record]),
  );
  return [...latestByKey.values()];
}

/**
 * The flats of a block during an appointment; empty for a house. A flat is done if the sweep
 * marked it, or else if a measurement or a detector test was saved in it during the visit.
 */
export async function listFlatWork(
  db: Database,
  appointmentId: string,
  today: string,
): Promise<FlatWork[]> {
  const appointment = await findRecord(db, 'appointment', appointmentId);
  const units = appointment ? await listUnits(db, appointment.propertyId) : [];
  if (!appointment || !isBlockOfFlats(units)) return [];

  const visits = await listPropertyRecords(db, 'visit', appointment.propertyId);
  const marks = await findLocalValue<FlatMarks>(db, getMarksKey(appointmentId));
  const firstDate = [today, toLocalDate(appointment.start)].sort()[0] ?? today;
  const workedUnitIds = await listWorkedUnitIds(db, appointment.propertyId, firstDate);
  return listFlatStates(units, visits, getDaySpan(today).end).map(({ unit, doneOn }) => {
    const isPlanned = coversUnit(appointment, unit.id);
    const isDone = isPlanned
      ? (marks?.[unit.id] ?? workedUnitIds.includes(unit.id))
      : doneOn !== null;
    return { unit, doneOn, isPlanned, isDone };
  });
}

/** The marks stay on this device until the visit is finished. `db` must be a transaction. */
export async function markFlats(
  db: Database,
  appointmentId: string,
  unitIds: string[],
  isDone: boolean,
): Promise<void> {
  const key = getMarksKey(appointmentId);
  const newMarks = Object.fromEntries(unitIds.map((unitId) => [unitId, isDone]));
  await saveLocalValue(db, key, { ...(await findLocalValue<FlatMarks>(db, key)), ...newMarks });
}

function getMarksKey(appointmentId: string): string {
  return `flatMarks:${appointmentId}`;
}

async function listWorkedUnitIds(
  db: Database,
  propertyId: string,
  firstDate: string,
): Promise<(string | null)[]> {
  const measuredUnits = db
    .selectFrom('measurement')
    .innerJoin('installation', 'installation.id', 'measurement.installationId')
    .select('installation.unitId')
    .where('measurement.propertyId', '=', propertyId)
    .where('measurement.takenAt', '>=', getDaySpan(firstDate).start);
  const rows = await db
    .selectFrom('detectorLog')
    .innerJoin('detector', 'detector.id', 'detectorLog.detectorId')
    .select('detector.unitId')
    .where('detectorLog.propertyId', '=', propertyId)
    .where('detectorLog.date', '>=', firstDate)
    .union(measuredUnits)
    .execute();
  return rows.map(({ unitId }) => unitId);
}
