import { AppError } from '../../domain/errors/appError';
import { encodeRow } from '../columnCodec';
import type { Database } from '../schema';
import { INITIAL_CURSOR } from './syncState';
import type { Backfill } from './syncTables';

const START_POSITION = { cursor: INITIAL_CURSOR, receivedCount: 0, totalCount: null };

export type LoadedDay = Pick<Backfill, 'loadedDate' | 'loadedPropertyIds'>;

/** Null unless the device holds only a part of its user's records. */
export async function findBackfill(db: Database): Promise<Backfill | null> {
  return (await db.selectFrom('backfill').selectAll().executeTakeFirst()) ?? null;
}

export async function beginBackfill(db: Database, day: LoadedDay): Promise<void> {
  await db
    .insertInto('backfill')
    .values(encodeRow({ ...START_POSITION, ...day }))
    .execute();
}

export async function updateBackfill(db: Database, changes: Partial<Backfill>): Promise<void> {
  await db.updateTable('backfill').set(encodeRow(changes)).execute();
}

/** Does nothing if there is no backfill. */
export function restartBackfill(db: Database): Promise<void> {
  return updateBackfill(db, START_POSITION);
}

export async function endBackfill(db: Database): Promise<void> {
  await db.deleteFrom('backfill').execute();
}

/** Whether `stops`, the user's stored appointments on `date`, are complete and can all be opened. */
export function isDayLoaded(
  { loadedDate, loadedPropertyIds }: LoadedDay,
  date: string,
  stops: readonly { propertyId: string }[],
): boolean {
  return (
    loadedDate === date && stops.every(({ propertyId }) => loadedPropertyIds.includes(propertyId))
  );
}

/** Throws if the device has only a part of the records of one of the properties. */
export async function checkPropertiesLoaded(db: Database, propertyIds: string[]): Promise<void> {
  const backfill = await findBackfill(db);
  const partialId = backfill && propertyIds.find((id) => !backfill.loadedPropertyIds.includes(id));
  if (partialId) {
    throw new AppError(
      'propertyNotLoaded',
      `The first sync has not completed property ${partialId}`,
    );
  }
}
