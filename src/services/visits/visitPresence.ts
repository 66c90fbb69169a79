import type { Database } from '../../database/schema';
import { beginVisit, endVisit } from '../../database/sync/begunVisits';
import { getDaySpan } from '../../domain/calendar/timeSpan';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { Session } from '../session/session';

type Dependencies = Pick<Session, 'store' | 'platform' | 'user'>;

/** From now on, losing the property does not remove it from the device before the visit ends. */
export function beginWork({ store, platform }: Dependencies, propertyId: string): Promise<void> {
  return beginVisit(store.db, propertyId, toLocalDate(platform.clock.getNow()));
}

/** Ends a begun visit, unless the user has yet to finish today's appointment there. */
export function leaveProperty({ store, user }: Dependencies, propertyId: string): Promise<void> {
  return store.write(async ({ db }) => {
    const visit = await db
      .selectFrom('begunVisit')
      .selectAll()
      .where('propertyId', '=', propertyId)
      .executeTakeFirst();
    if (visit && !(await hasPlannedAppointment(db, user.id, visit))) await endVisit(db, propertyId);
  });
}

async function hasPlannedAppointment(
  db: Database,
  userId: string,
  { propertyId, date }: { propertyId: string; date: string },
): Promise<boolean> {
  const day = getDaySpan(date);
  const appointment = await db
    .selectFrom('appointment')
    .select('id')
    .where('propertyId', '=', propertyId)
    .where('userId', '=', userId)
    .where('status', '=', 'planned')
    .where('start', '>=', day.start)
    .where('start', '<', day.end)
    .executeTakeFirst();
  return appointment !== undefined;
}
