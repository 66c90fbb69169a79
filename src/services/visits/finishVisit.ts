import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import { listDayMeasurements } from '../../database/queries/visits';
import type { RecordWriter } from '../../database/store';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { listCoveredInstallations } from '../../domain/dueWork/dueInstallations';
import { RECURRING_TASKS } from '../../domain/dueWork/dueWorkFields';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { closeVisit } from '../../domain/visits/closeVisit';
import { buildFollowUp, type FollowUpTime } from '../../domain/visits/followUp';
import { coversUnit } from '../../domain/visits/visitHistory';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { createProposedDefect } from '../measurement/measurements';

type Visit = EntityRecord<'visit'>;
type VisitTransaction = Pick<DocumentTransaction, 'writer' | 'user' | 'timestamp'>;
type ReplacedDates = Visit['replacedDates'];

export interface VisitResult
  extends
    Pick<EntityValues<'visit'>, 'outcome' | 'tasks' | 'unitIds'>,
    Pick<EntityInput<'visit'>, 'noAccessReason' | 'notes' | 'signatureId'> {
  followUp?: FollowUpTime;
}

export function getPlannedResult({ tasks, unitIds }: EntityValues<'appointment'>): VisitResult {
  return { outcome: 'done', tasks, unitIds };
}

/** Records the visit, moves the due dates on, closes the appointment and plans any follow-up. */
export async function finishVisit(
  transaction: VisitTransaction,
  appointment: EntityRecord<'appointment'>,
  { followUp, ...result }: VisitResult,
): Promise<Visit> {
  const { writer, user, timestamp } = transaction;
  const { propertyId } = appointment;
  await checkNotRepeated(transaction, appointment, result);
  const hadAccess = result.outcome !== 'noAccess';
  const date = toLocalDate(timestamp);
  const replacedDates = hadAccess
    ? await listDatesToReplace(transaction, appointment, result, date)
    : [];

  const visit = await writer.createRecord('visit', {
    ...result,
    propertyId,
    appointmentId: appointment.id,
    plannedStart: appointment.start,
    userId: user.id,
    finishedAt: timestamp,
    replacedDates,
  });
  await closeVisit(visit, {
    findValues: (entity, id) => findRecord(writer.db, entity, id),
    updateRecord: writer.updateRecord,
  });
  if (hadAccess) await recordMissingDefects(transaction, propertyId, date);
  if (followUp) {
    const unitIds = (await listPropertyRecords(writer.db, 'unit', propertyId)).map(({ id }) => id);
    await writer.createRecords('appointment', [
      buildFollowUp(appointment, hadAccess ? result : null, unitIds, followUp),
    ]);
  }
  return visit;
}

/** Deletes an unsigned visit, restores the dates that it set and plans its appointment again. */
export async function revertVisit(writer: RecordWriter, visitId: string): Promise<void> {
  const { propertyId, appointmentId, finishedAt, replacedDates } = await getRecord(
    writer.db,
    'visit',
    visitId,
  );
  await writer.deleteRecord('visit', visitId);

  const installations = await listPropertyRecords(writer.db, 'installation', propertyId);
  const unchangedDates = replacedDates.filter(({ installationId, task }) =>
    installations.some(
      (installation) =>
        installation.id === installationId &&
        installation[`${task}DoneOn`] === toLocalDate(finishedAt),
    ),
  );
  await saveDoneDates(writer, unchangedDates);

  const appointment = await findRecord(writer.db, 'appointment', appointmentId);
  if (appointment) await writer.updateRecord('appointment', appointment.id, { status: 'planned' });
}

/** A second submission of the same form would issue its invoice and follow-up again. */
async function checkNotRepeated(
  { writer: { db }, user, timestamp }: VisitTransaction,
  { id, propertyId }: EntityRecord<'appointment'>,
  { outcome }: VisitResult,
): Promise<void> {
  if ((await findRecord(db, 'appointment', id))?.status === 'planned') return;
  const isRepeated = (await listPropertyRecords(db, 'visit', propertyId)).some(
    (visit) =>
      visit.appointmentId === id &&
      visit.userId === user.id &&
      visit.outcome === outcome &&
      toLocalDate(visit.finishedAt) === toLocalDate(timestamp),
  );
  if (isRepeated) throw new AppError('visitAlreadyFinished', `appointment ${id} has this visit`);
}

/** Only a defect puts the repeat check of a failed measurement into the open work. */
async function recordMissingDefects(
  { writer, user }: VisitTransaction,
  propertyId: string,
  date: string,
): Promise<void> {
  const defects = await listPropertyRecords(writer.db, 'defect', propertyId);
  for (const measurement of await listDayMeasurements(writer.db, propertyId, date)) {
    const hasDefect = defects.some(({ measurementId, installationId, foundOn }) =>
      measurementId
        ? measurementId === measurement.id
        : installationId === measurement.installationId && foundOn === date,
    );
    if (measurement.verdict === 'fail' && !hasDefect) {
      await createProposedDefect(writer, user, measurement);
    }
  }
}

async function listDatesToReplace(
  { writer: { db }, user }: VisitTransaction,
  appointment: EntityRecord<'appointment'>,
  result: VisitResult,
  date: string,
): Promise<ReplacedDates> {
  const { propertyId } = appointment;
  const installations = await listPropertyRecords(db, 'installation', propertyId);
  const visited = installations.filter(({ unitId }) => coversUnit(result, unitId));
  const measurements = (await listPropertyRecords(db, 'measurement', propertyId)).filter(
    ({ type, takenAt, appointmentId }) =>
      type !== 'gasInspection' &&
      (appointmentId === appointment.id || toLocalDate(takenAt) === date),
  );
  const measured = installations.filter(({ id }) =>
    measurements.some(
      ({ installationId, verdict }) => installationId === id && verdict !== 'incomplete',
    ),
  );

  return RECURRING_TASKS.flatMap((task) => {
    // An employee can be handed an appointment with a survey, which only a master may do.
    if (task === 'survey' && user.role !== 'master') return [];
    const planned = result.tasks.includes(task)
      ? listCoveredInstallations(visited, task, date)
      : [];
    // Only saved readings say which appliances were measured, planned or not.
    const covered = task === 'measurement' ? measured : planned;
    return covered
      .map((installation) => ({
        installationId: installation.id,
        task,
        doneOn: installation[`${task}DoneOn`],
      }))
      .filter(({ doneOn }) => doneOn === null || doneOn < date);
  });
}

async function saveDoneDates(writer: RecordWriter, dates: ReplacedDates): Promise<void> {
  for (const id of new Set(dates.map(({ installationId }) => installationId))) {
    const changes = dates
      .filter(({ installationId }) => installationId === id)
      .map(({ task, doneOn }) => [`${task}DoneOn`, doneOn]);
    await writer.updateRecord('installation', id, Object.fromEntries(changes));
  }
}
