import { sql } from 'kysely';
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
export async function advanceNumbering(db: ServerDatabase): Promise<void> {
  await sql`select setval('"userNumber"', nextval('"userNumber"') + ${USER_NUMBER_GAP})`.execute(
    db,
  );
  await db
    .updateTable('credential')
    .set((builder) => ({ lastDeviceNumber: builder('lastDeviceNumber', '+', DEVICE_NUMBER_GAP) }))
    .execute();
}
