import { randomUUID } from 'node:crypto';
import type { DocumentLanguage } from '../../src/domain/entities/district';
import type { CreatedCalendarFeed } from '../../src/domain/office/calendarFeed';
import type { Principal } from '../auth/principal';
import { generateToken, hashSecret } from '../auth/secrets';
import type { DatabaseContext, ServerDatabase } from '../database/database';
import type { RecordChange, WriteEvent } from '../sync/listeners';
import type { CalendarFeedRow } from './migration';

export function buildFeedPath(secret: string): string {
  return `/calendars/${secret}/kehrtag.ics`;
}

/** Replaces the user's earlier feed, whose address stops working. */
export async function createCalendarFeed(
  { db, getNow }: DatabaseContext,
  { userId, deviceId }: Principal,
  language: DocumentLanguage,
): Promise<CreatedCalendarFeed> {
  const secret = generateToken();
  const feedId = randomUUID();
  const feed = { feedId, secretHash: hashSecret(secret), language, deviceId, createdAt: getNow() };
  await db
    .insertInto('calendarFeed')
    .values({ userId, ...feed })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
    .execute();
  return { feedId, path: buildFeedPath(secret) };
}

export async function deleteCalendarFeed(db: ServerDatabase, userId: string): Promise<void> {
  await db.deleteFrom('calendarFeed').where('userId', '=', userId).execute();
}

/** Keeps a feed from working again when its user is reactivated. */
export async function deleteFeedsOfInactiveUsers(
  { db }: WriteEvent,
  changes: RecordChange<'user'>[],
): Promise<void> {
  for (const { before, after } of changes) {
    if (before && before.active !== after?.active) await deleteCalendarFeed(db, before.id);
  }
}

/** A feed ends when a device of its user is revoked, because that device may hold the address. */
export function findActiveFeed(
  db: ServerDatabase,
  column: 'userId' | 'secretHash',
  value: string,
): Promise<CalendarFeedRow | undefined> {
  return db
    .selectFrom('calendarFeed')
    .innerJoin('user', 'user.id', 'calendarFeed.userId')
    .innerJoin('device as creator', 'creator.id', 'calendarFeed.deviceId')
    .selectAll('calendarFeed')
    .where(`calendarFeed.${column}`, '=', value)
    .where('user.active', '=', true)
    .where('creator.revokedAt', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('device')
            .select('device.id')
            .whereRef('device.userId', '=', 'calendarFeed.userId')
            .whereRef('device.revokedAt', '>=', 'calendarFeed.createdAt'),
        ),
      ),
    )
    .executeTakeFirst();
}
