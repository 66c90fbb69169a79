import { sql } from 'kysely';
import { MINUTE_MS } from '../../src/domain/dates/durations';
import type { ServerDatabase } from '../database/database';

// More than are ever allocated between a backup and its restore.
const USER_NUMBER_GAP = 1000;
const DEVICE_NUMBER_GAP = 100;

export async function allocateUserId(db: ServerDatabase): Promise<string> {
  const { userNumber } = await db
    .selectNoFrom(sql<string>`nextval('"userNumber"')`.as('userNumber'))
    .executeTakeFirstOrThrow();
  return `U${userNumber}`;
}

export async function allocateDeviceNumber(db: ServerDatabase, userId: string): Promise<number> {
  const { lastDeviceNumber } = await db
    .updateTable('credential')
    .set((builder) => ({ lastDeviceNumber: builder('lastDeviceNumber', '+', 1) }))
    .where('userId', '=', userId)
    .returning('lastDeviceNumber')
    .executeTakeFirstOrThrow();
  return lastDeviceNumber;
}

/** After a restore, skips the user ids and device numbers that invoices may already carry. */
export async function advanceNumbering(db: ServerDatabase, now: Date): Promise<void> {
  // The backup may have been restored before, and only the time tells the two restores apart.
  const ageMinutes = await getServerAgeMinutes(db, now);
  await sql`select setval('"userNumber"', nextval('"userNumber"') + ${USER_NUMBER_GAP + ageMinutes})`.execute(
    db,
  );
  await db
    .updateTable('credential')
    .set((builder) => ({
      lastDeviceNumber: builder('lastDeviceNumber', '+', DEVICE_NUMBER_GAP + ageMinutes),
    }))
    .execute();
}

async function getServerAgeMinutes(db: ServerDatabase, now: Date): Promise<number> {
  const firstDevice = await db
    .selectFrom('device')
    .select('createdAt')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!firstDevice) return 0;
  return Math.max(0, Math.floor((now.getTime() - firstDevice.createdAt.getTime()) / MINUTE_MS));
}
