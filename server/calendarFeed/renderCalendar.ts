import { ICalCalendar } from 'ical-generator';
import moment from 'moment';
import { formatAddress } from '../../src/domain/addresses/addressFormat';
import { buildEventTitle } from '../../src/domain/office/calendarFeed';
import type { DatabaseContext } from '../database/database';
import type { CalendarFeedRow } from './migration';

const PAST_DAY_COUNT = 30;
const MAX_EVENT_COUNT = 5000;
const REFRESH_INTERVAL_SECONDS = 15 * 60;

/** The user's planned and done appointments as iCalendar text (RFC 5545). */
export async function renderCalendar(
  { db, getNow }: DatabaseContext,
  { userId, language }: CalendarFeedRow,
): Promise<string> {
  const appointments = await db
    .selectFrom('appointment')
    .innerJoin('property', 'property.id', 'appointment.propertyId')
    .select(['appointment.id', 'appointment.version', 'appointment.updatedAt'])
    .select(['start', 'end', 'tasks', 'street', 'houseNo', 'postcode', 'city'])
    .where('userId', '=', userId)
    .where('status', '!=', 'cancelled')
    .where('start', '>=', moment(getNow()).subtract(PAST_DAY_COUNT, 'days').toISOString())
    .orderBy('start')
    .limit(MAX_EVENT_COUNT)
    .execute();

  return new ICalCalendar({
    name: 'Kehrtag',
    prodId: { company: 'Kehrtag', product: 'Kehrtag', language },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: appointments.map((appointment) => ({
      id: appointment.id,
      sequence: appointment.version,
      stamp: appointment.updatedAt,
      start: appointment.start,
      end: appointment.end,
      summary: buildEventTitle(appointment, language),
      location: formatAddress(appointment),
    })),
  }).toString();
}
