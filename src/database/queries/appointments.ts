import type { ExpressionBuilder, SelectQueryBuilder } from 'kysely';
import type { CalendarEntry } from '../../domain/calendar/calendarEntry';
import type { TimeSpan } from '../../domain/calendar/timeSpan';
import type { Database, DeviceSchema } from '../schema';
import { CLOSING_OUTCOME } from './appointmentConditions';
import { DOOR_CONTACT_ORDER } from './contacts';

type EntryQuery = SelectQueryBuilder<DeviceSchema, 'appointment', CalendarEntry>;

function selectEntries(db: Database, userId: string | null): EntryQuery {
  const query = db
    .selectFrom('appointment')
    .leftJoin('property', 'property.id', 'appointment.propertyId')
    .leftJoin('user', 'user.id', 'appointment.userId')
    .select([
      'appointment.id',
      'appointment.propertyId',
      'appointment.userId',
      'appointment.start',
      'appointment.end',
      'appointment.tasks',
      'appointment.unitIds',
      'appointment.status',
      'property.street',
      'property.houseNo',
      'user.name as userName',
    ])
    .select((builder: ExpressionBuilder<DeviceSchema, 'appointment'>) => [
      builder
        .selectFrom('contact')
        .select('contact.name')
        .whereRef('contact.propertyId', '=', 'appointment.propertyId')
        .orderBy(DOOR_CONTACT_ORDER)
        .limit(1)
        .as('contactName'),
      CLOSING_OUTCOME.as('visitOutcome'),
    ])
    .orderBy('appointment.start') as unknown as EntryQuery;
  return userId ? query.where('appointment.userId', '=', userId) : query;
}

/** The appointments that start within `span`. A null `userId` selects everyone's. */
export function listCalendarEntries(
  db: Database,
  userId: string | null,
  span: TimeSpan,
): Promise<CalendarEntry[]> {
  return selectEntries(db, userId)
    .where('appointment.start', '>=', span.start)
    .where('appointment.start', '<', span.end)
    .execute();
}

export function listCalendarEntriesFrom(
  db: Database,
  userId: string | null,
  start: string,
  limit: number,
): Promise<CalendarEntry[]> {
  return selectEntries(db, userId).where('appointment.start', '>=', start).limit(limit).execute();
}

export async function hasAppointments(db: Database, userId: string | null): Promise<boolean> {
  const query = db.selectFrom('appointment').select('id').limit(1);
  const row = await (userId ? query.where('userId', '=', userId) : query).executeTakeFirst();
  return row !== undefined;
}
