import { findRecord, listPropertyRecords } from '../../database/queries/records';
import { deleteWorkMarks, loadVisitPlan } from '../../database/queries/visitPlan';
import { listDayMeasurements } from '../../database/queries/visits';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { getClosingStatus, type VisitOutcome } from '../../domain/entities/visit';
import { AppError } from '../../domain/errors/appError';
import { buildFollowUp, type FollowUpTime } from '../../domain/visits/followUp';
import {
  listDoneTasks,
  resolveVisitWork,
  type VisitWork,
  type WorkClaim,
} from '../../domain/visits/visitWork';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { createProposedDefect } from '../measurement/measurements';
import { withdrawFollowUp } from './revertVisit';

type Appointment = EntityRecord<'appointment'>;
type Visit = EntityRecord<'visit'>;
type VisitTransaction = Pick<DocumentTransaction, 'writer' | 'user' | 'timestamp'>;

export type VisitResult = WorkClaim &
  Pick<EntityInput<'visit'>, 'noAccessReason' | 'notes' | 'signatureId'> & {
    followUp?: FollowUpTime;
  };

/** Records the visit with its work entries, closes the appointment and plans any follow-up. */
export async function finishVisit(
  transaction: VisitTransaction,
  appointment: Appointment,
  result: VisitResult,
): Promise<Visit> {
  const { writer, user, timestamp } = transaction;
  const { id: appointmentId, propertyId } = appointment;
  const date = toLocalDate(timestamp);
  const earlierVisits = (await listPropertyRecords(writer.db, 'visit', propertyId)).filter(
    (visit) => visit.appointmentId === appointmentId,
  );
  await checkNotRepeated(transaction, appointmentId, earlierVisits, result.outcome);
  // Loaded in this transaction, so that it holds a mark that no screen has shown yet.
  const plan = await loadVisitPlan(writer.db, appointment, date);
  const work = resolveVisitWork(plan, result);

  for (const earlierVisit of earlierVisits) await withdrawFollowUp(writer, earlierVisit);
  // Queued before the visit, whose arrival lets the server cancel a redundant follow-up.
  const followUp =
    result.followUp && work.outcome !== 'done'
      ? await writer.createRecord('appointment', buildFollowUp(appointment, work, result.followUp))
      : null;
  const visit = await writer.createRecord('visit', {
    propertyId,
    appointmentId,
    plannedStart: appointment.start,
    plannedTasks: appointment.tasks,
    followUpId: followUp?.id,
    userId: user.id,
    finishedAt: timestamp,
    outcome: work.outcome,
    tasks: listDoneTasks(work),
    unitIds: [...new Set(work.doneWork.flatMap(({ unitId }) => unitId ?? []))],
    evidenceIds: work.evidence.map(({ id }) => id),
    noAccessReason: result.noAccessReason,
    notes: result.notes,
    signatureId: result.signatureId,
  });
  await writer.createRecords('workEntry', buildVisitEntries(visit, work));
  await deleteWorkMarks(writer.db, appointmentId);
  if (await findRecord(writer.db, 'appointment', appointmentId)) {
    const status = getClosingStatus(visit.outcome);
    await writer.updateRecord('appointment', appointmentId, { status });
  }
  if (visit.outcome !== 'noAccess') await recordMissingDefects(transaction, propertyId, date);
  return visit;
}

function buildVisitEntries(
  { id: visitId, propertyId, userId, finishedAt }: Visit,
  { options }: VisitWork,
): EntityInput<'workEntry'>[] {
  return options
    .filter(({ isSelected }) => isSelected)
    .map(({ task, unitId, installationId }) => ({
      propertyId,
      installationId,
      unitId,
      task,
      date: toLocalDate(finishedAt),
      userId,
      source: 'visit',
      visitId,
      createdAt: finishedAt,
    }));
}

/** A second submission of the same form would issue its invoice and follow-up again. */
async function checkNotRepeated(
  { writer: { db }, user, timestamp }: VisitTransaction,
  appointmentId: string,
  earlierVisits: readonly Visit[],
  outcome: VisitOutcome,
): Promise<void> {
  if ((await findRecord(db, 'appointment', appointmentId))?.status === 'planned') return;
  const isRepeated = earlierVisits.some(
    (visit) =>
      visit.userId === user.id &&
      getClosingStatus(visit.outcome) === getClosingStatus(outcome) &&
      toLocalDate(visit.finishedAt) === toLocalDate(timestamp),
  );
  if (isRepeated) {
    throw new AppError('visitAlreadyFinished', `appointment ${appointmentId} has this visit`);
  }
}

/** Only a defect puts the repeat check of a failed measurement into the open work. */
async function recordMissingDefects(
  { writer, user }: VisitTransaction,
  propertyId: string,
  date: string,
): Promise<void> {
  const defects = await listPropertyRecords(writer.db, 'defect', propertyId);
  for (const measurement of await listDayMeasurements(writer.db, propertyId, date)) {
    const hasDefect = defects.some(({ measurementId }) => measurementId === measurement.id);
    if (measurement.verdict === 'fail' && !hasDefect) {
      await createProposedDefect(writer, user, measurement);
    }
  }
}
