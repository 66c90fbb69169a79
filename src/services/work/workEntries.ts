import { listWorkEntries } from '../../database/queries/workEntries';
import type { RecordWriter } from '../../database/store';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { RecurringTask } from '../../domain/dueWork/dueWorkFields';
import type { EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { buildVoid, DATE_ONLY_SOURCES, type WorkEntry } from '../../domain/work/workEntries';
import type { RecordSession } from '../session/session';

export interface WorkTransaction extends Pick<RecordSession, 'user'> {
  writer: RecordWriter;
  timestamp: string;
}

export function writeWork<Session extends RecordSession, Result>(
  { store, user, platform }: Session,
  work: (transaction: WorkTransaction & { user: Session['user'] }) => Promise<Result>,
): Promise<Result> {
  const timestamp = platform.clock.getNow().toISOString();
  return store.write((writer) => work({ writer, user, timestamp }));
}

export async function voidEntries(
  { writer, user, timestamp }: WorkTransaction,
  entries: readonly WorkEntry[],
): Promise<void> {
  const voids = entries.map((entry) => buildVoid(entry, user.id, timestamp));
  await writer.createRecords('workEntry', voids);
}

/** Takes back one entry, unless that has already been done. */
export function takeBackEntry(
  session: RecordSession,
  { id, propertyId }: WorkEntry,
): Promise<void> {
  return writeWork(session, async (transaction) => {
    const entries = await listWorkEntries(transaction.writer.db, propertyId);
    await voidEntries(
      transaction,
      entries.filter((entry) => entry.id === id),
    );
  });
}

/** Records the date of the last work. It replaces any later date that was typed or imported. */
export function addTypedEntry(
  session: RecordSession,
  { id: installationId, propertyId, unitId }: EntityRecord<'installation'>,
  task: RecurringTask,
  date: string,
): Promise<void> {
  return writeWork(session, async (transaction) => {
    const { writer, timestamp } = transaction;
    const today = toLocalDate(timestamp);
    if (date > today) throw new AppError('workDateInFuture', `date ${date} is after ${today}`);
    const entries = (await listWorkEntries(writer.db, propertyId)).filter(
      (entry) => entry.installationId === installationId && entry.task === task,
    );
    await voidEntries(
      transaction,
      entries.filter((entry) => entry.date > date && DATE_ONLY_SOURCES.includes(entry.source)),
    );
    if (entries.some((entry) => entry.date === date)) return;
    await writer.createRecord('workEntry', {
      propertyId,
      installationId,
      unitId,
      task,
      date,
      source: 'typed',
      createdAt: timestamp,
    });
  });
}
