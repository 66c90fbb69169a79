import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import type { RecordWriter } from '../../database/store';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { listCoveredInstallations } from '../../domain/dueWork/dueInstallations';
import { RECURRING_TASKS } from '../../domain/dueWork/dueWorkFields';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import { buildFollowUp, type FollowUpTime } from '../../domain/visits/followUp';
import { coversUnit } from '../../domain/visits/visitHistory';
import { createAppointments } from '../appointments/appointments';
import type { DocumentTransaction } from '../documents/documentTransaction';

type Visit = EntityRecord<'visit'>;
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
  transaction: Pick<DocumentTransaction, 'writer' | 'user' | 'timestamp'>,
  appointment: EntityRecord<'appointment'>,
  { followUp, ...result }: VisitResult,
): Promise<Visit> {
  const { writer, user, timestamp } = transaction;
  const { propertyId } = appointment;
  const hadAccess = result.outcome !== 'noAccess';
  const date = toLocalDate(timestamp);
  const replacedDates = hadAccess ? await listDatesToReplace(writer, propertyId, result, date) : [];

  const visit = await writer.createRecord('visit', {
    ...result,
    propertyId,
    appointmentId: appointment.id,
    userId: user.id,
    finishedAt: timestamp,
    replacedDates,
  });
  await saveDoneDates(
    writer,
    replacedDates.map((entry) => ({ ...entry, doneOn: date })),
  );
  // The office may have deleted the appointment while the sweep was in the house.
  if (await findRecord(writer.db, 'appointment', appointment.id)) {
    await writer.updateRecord('appointment', appointment.id, {
      status: hadAccess ? 'done' : 'cancelled',
    });
  }
  if (followUp) {
    const unitIds = (await listPropertyRecords(writer.db, 'unit', propertyId)).map(({ id }) => id);
    await createAppointments(writer, [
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

async function listDatesToReplace(
  { db }: RecordWriter,
  propertyId: string,
  result: VisitResult,
  date: string,
): Promise<ReplacedDates> {
  const installations = await listPropertyRecords(db, 'installation', propertyId);
  const visited = installations.filter(({ unitId }) => coversUnit(result, unitId));
  const measurements = (await listPropertyRecords(db, 'measurement', propertyId)).filter(
    ({ type, takenAt }) => type !== 'gasInspection' && toLocalDate(takenAt) === date,
  );
  const measured = installations.filter(({ id }) =>
    measurements.some(
      ({ installationId, verdict }) => installationId === id && verdict !== 'incomplete',
    ),
  );

  return RECURRING_TASKS.flatMap((task) => {
    const planned = result.tasks.includes(task)
      ? listCoveredInstallations(visited, task, date)
      : [];
    // Saved readings say exactly which appliances were measured, planned or not.
    const covered = task === 'measurement' && measurements.length > 0 ? measured : planned;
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
