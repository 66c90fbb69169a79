import { sql } from 'kysely';
import { formatStreetLine } from '../../src/domain/addresses/addressFormat';
import type { EntityTables, EntityValues } from '../../src/domain/entities/registry';
import {
  listAppointmentEffects,
  type AppointmentEvent,
} from '../../src/domain/push/appointmentEvent';
import { REFRESH_TOKEN_LIFETIME_MS } from '../auth/tokens';
import type { ServerDatabase } from '../database/database';
import { signalUser } from './userSignals';

export interface AppointmentWrite {
  id: string;
  before: EntityValues<'appointment'> | null;
  after: EntityValues<'appointment'> | null;
}

// As long as a device can stay offline without being signed out.
const RETENTION_MS = REFRESH_TOKEN_LIFETIME_MS;

/**
 * Stores what `writes` mean to each user but their author. `db` is the writing transaction: its
 * district lock makes each user's cursors rise in commit order.
 */
export async function recordAppointmentEvents(
  db: ServerDatabase,
  now: Date,
  authorUserId: string | null,
  writes: AppointmentWrite[],
): Promise<void> {
  const effects = writes
    .flatMap(({ id, before, after }) =>
      listAppointmentEffects(before, after).map((effect) => ({ ...effect, appointmentId: id })),
    )
    .filter(({ appointment }) => appointment.userId !== authorUserId);
  if (effects.length === 0) return;

  const propertyIds = effects.map(({ appointment }) => appointment.propertyId);
  const streetLines = await findStreetLines(db, propertyIds);
  for (const userId of new Set(effects.map(({ appointment }) => appointment.userId))) {
    const events = effects
      .filter(({ appointment }) => appointment.userId === userId)
      .map(({ kind, appointmentId, appointment: { propertyId, start, end } }) => {
        return { kind, appointmentId, streetLine: streetLines.get(propertyId) ?? '', start, end };
      });
    await appendEvents(db, now, userId, events);
  }
}

async function findStreetLines(
  db: ServerDatabase,
  propertyIds: string[],
): Promise<Map<string, string>> {
  const properties = await db
    .withTables<Pick<EntityTables, 'property'>>()
    .selectFrom('property')
    .select(['id', 'street', 'houseNo'])
    .where('id', '=', sql<string>`any(${propertyIds})`)
    .execute();
  return new Map(properties.map((property) => [property.id, formatStreetLine(property)]));
}

async function appendEvents(
  db: ServerDatabase,
  now: Date,
  userId: string,
  events: AppointmentEvent[],
): Promise<void> {
  // It follows the wall clock, so it is still ahead of the devices' cursors after a restore.
  const cursor = sql<number>`(
    select greatest(max(cursor) + 1, ${now.getTime()}) from "appointmentEvent"
    where "userId" = ${userId}
  )`;
  await db
    .insertInto('appointmentEvent')
    .values({ userId, cursor, events: JSON.stringify(events), createdAt: now })
    .execute();
  await db
    .deleteFrom('appointmentEvent')
    .where('userId', '=', userId)
    .where('cursor', '<', String(now.getTime() - RETENTION_MS))
    .execute();
  await signalUser(db, userId);
}
