import { loadNoticeHistories } from '../../database/queries/notices';
import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import { addWorkMarks } from '../../database/queries/visitPlan';
import { listWorkEntries } from '../../database/queries/workEntries';
import type { RecordWriter } from '../../database/store';
import type { EntityRecord } from '../../domain/entities/registry';
import { findClosingVisit } from '../../domain/visits/visitHistory';
import { voidEntries, type WorkTransaction } from '../work/workEntries';

/**
 * Deletes an unsigned visit, voids its entries and plans its appointment again in place of the
 * follow-up. Readings and detector tests stand, and count for the next visit.
 */
export async function revertVisit(transaction: WorkTransaction, visitId: string): Promise<void> {
  const { writer } = transaction;
  const { db } = writer;
  const visit = await getRecord(db, 'visit', visitId);
  const visits = await listPropertyRecords(db, 'visit', visit.propertyId);
  const entries = (await listWorkEntries(db, visit.propertyId)).filter(
    (entry) => entry.visitId === visitId && entry.source === 'visit',
  );
  await writer.deleteRecord('visit', visitId);
  await voidEntries(transaction, entries);
  await withdrawFollowUp(writer, visit);

  const appointment = await findRecord(db, 'appointment', visit.appointmentId);
  if (!appointment || findClosingVisit(appointment, visits)?.id !== visitId) return;
  await writer.updateRecord('appointment', appointment.id, { status: 'planned' });
  // One wrong mark among forty should not cost the other thirty-nine.
  const unitIds = entries.flatMap(({ unitId }) => unitId ?? []);
  await addWorkMarks(db, appointment.id, unitIds, true);
}

/** A follow-up that has been finished or cancelled stays. */
export async function withdrawFollowUp(
  writer: RecordWriter,
  { followUpId }: EntityRecord<'visit'>,
): Promise<void> {
  const followUp = await findRecord(writer.db, 'appointment', followUpId);
  if (followUp?.status !== 'planned') return;
  // The calendar must keep showing an appointment that the customer expects.
  const isAnnounced = (await loadNoticeHistories(writer.db, [followUp.id])).has(followUp.id);
  if (isAnnounced) await writer.updateRecord('appointment', followUp.id, { status: 'cancelled' });
  else await writer.deleteRecord('appointment', followUp.id);
}
