import { sql } from 'kysely';
import { formatStreetLine } from '../../src/domain/addresses/addressFormat';
import {
  listAppointmentEffects,
  type AppointmentEffect,
  type AppointmentEvent,
} from '../../src/domain/push/appointmentEvent';
import { REFRESH_TOKEN_LIFETIME_MS } from '../auth/tokens';
import type { ServerDatabase } from '../database/database';
import type { RecordChange, WriteEvent } from '../sync/listeners';
import { matchAny, selectRecords } from '../sync/recordQueries';
import { signalUser } from './userSignals';

// As long as a device can stay offline without being signed out.
const RETENTION_MS = REFRESH_TOKEN_LIFETIME_MS;

/**
 * Stores what `changes` mean to each user but their author. The write's district lock makes each
 * user's cursors rise in commit order.
 */
export async function recordAppointmentEvents(
  event: WriteEvent,
  changes: RecordChange<'appointment'>[],
): Promise<void> {
  const effects = changes
    .flatMap(({ before, after }) => listAppointmentEffects(before, after))
    .filter(({ appointment }) => appointment.userId !== event.author.userId);
  await recordEffects(event, effects);
}

/** A move is a change of the appointment, and the flats of a block confirm too often to report each. */
export async function recordReplyEvents(
  event: WriteEvent,
  changes: RecordChange<'noticeReply'>[],
): Promise<void> {
  // Restoring a deleted property writes its replies again.
  if (event.author.kind !== 'customer') return;
  for (const reply of changes.flatMap(({ after }) => after ?? [])) {
    const isHouseConfirmation = reply.kind === 'confirmation' && reply.unitId === null;
    if (!isHouseConfirmation && reply.kind !== 'note') continue;
    const appointment = await selectRecords(event.db, 'appointment')
      .where('id', '=', reply.appointmentId)
      .executeTakeFirstOrThrow();
    await recordEffects(event, [
      { kind: isHouseConfirmation ? 'confirmed' : 'noted', appointment },
    ]);
  }
}

async function recordEffects({ db, now }: WriteEvent, effects: AppointmentEffect[]): Promise<void> {
  if (effects.length === 0) return;

  const propertyIds = effects.map(({ appointment }) => appointment.propertyId);
  const streetLines = await findStreetLines(db, propertyIds);
  for (const userId of new Set(effects.map(({ appointment }) => appointment.userId))) {
    const events = effects
      .filter(({ appointment }) => appointment.userId === userId)
      .map(({ kind, appointment: { id: appointmentId, propertyId, start, end } }) => {
        return { kind, appointmentId, streetLine: streetLines.get(propertyId) ?? '', start, end };
      });
    await appendEvents(db, now, userId, events);
  }
}

async function findStreetLines(
  db: ServerDatabase,
  propertyIds: string[],
): Promise<Map<string, string>> {
  const deletedProperties = db
    .selectFrom('tombstone')
    .select([
      sql<string>`"recordId"::uuid`.as('id'),
      sql<string>`"values" ->> 'street'`.as('street'),
      sql<string>`"values" ->> 'houseNo'`.as('houseNo'),
    ])
    .where('entity', '=', 'property')
    .where('recordId', '=', matchAny(propertyIds));
  const properties = await db
    .selectFrom('property')
    .select(['id', 'street', 'houseNo'])
    .where('id', '=', matchAny(propertyIds))
    .unionAll(deletedProperties)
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
