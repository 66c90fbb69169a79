import type { TimeSpan } from '../../src/domain/calendar/timeSpan';
import { buildWorkSchedule } from '../../src/domain/calendar/workSchedule';
import { addDays, toLocalDate, toTimestamp } from '../../src/domain/dates/calendarDate';
import { intersectPeriods, type Period } from '../../src/domain/dates/period';
import { findAppointmentPeriod } from '../../src/domain/decrees/duePeriods';
import {
  isBeforeMoveDeadline,
  listFreeSlots,
  type LocatedStop,
} from '../../src/domain/notices/freeSlots';
import {
  assessSurveyStart,
  getEarliestSurveyDate,
} from '../../src/domain/statutoryChecks/surveyHistory';
import type { ServerDatabase } from '../database/database';
import { loadSurveyHistory } from '../statutoryChecks/loadSurveyHistory';
import { selectRecords } from '../sync/recordQueries';
import type { PlannedLink } from './linkedAppointment';

export const MAX_MOVES = 3;
const MAX_DAYS_PER_MOVE = 28;

type MoveObstacle = 'flat' | 'closed' | 'limit' | 'noSlots';

export interface MoveOptions {
  /** Empty if there is an obstacle. */
  slots: TimeSpan[];
  obstacle: MoveObstacle | null;
}

/** All times to which the holder of `link` may move the appointment. */
export async function loadMoveOptions(
  db: ServerDatabase,
  link: PlannedLink,
  now: Date,
): Promise<MoveOptions> {
  const obstacle = findObstacle(link, now);
  if (obstacle) return { slots: [], obstacle };

  const { appointment, property, district } = link;
  const workingTime = await selectRecords(db, 'workingTime')
    .where('districtId', '=', district.id)
    .where('userId', '=', appointment.userId)
    .executeTakeFirst();
  const { firstDate, lastDate } = await loadAllowedDates(db, link);
  const slots = listFreeSlots(
    { ...property, start: appointment.start, end: appointment.end },
    await listOtherStops(db, link, { firstDate, lastDate }),
    buildWorkSchedule(workingTime, district.federalState),
    now,
  ).filter(({ start }) => firstDate <= toLocalDate(start) && toLocalDate(start) <= lastDate);
  return { slots, obstacle: slots.length > 0 ? null : 'noSlots' };
}

function findObstacle(
  { notice, appointment, replies }: PlannedLink,
  now: Date,
): MoveObstacle | null {
  if (notice.unitId !== null) return 'flat';
  if (!isBeforeMoveDeadline(appointment, now)) return 'closed';
  return replies.filter(({ kind }) => kind === 'move').length >= MAX_MOVES ? 'limit' : null;
}

async function loadAllowedDates(db: ServerDatabase, { appointment }: PlannedLink): Promise<Period> {
  const date = toLocalDate(appointment.start);
  const installations = await selectRecords(db, 'installation')
    .where('propertyId', '=', appointment.propertyId)
    .execute();
  const nearDates = {
    firstDate: addDays(date, -MAX_DAYS_PER_MOVE),
    lastDate: addDays(date, MAX_DAYS_PER_MOVE),
  };
  const decreedPeriod = findAppointmentPeriod(installations, appointment.tasks, date);
  const allowedDates = intersectPeriods(nearDates, decreedPeriod ?? nearDates);
  if (!appointment.tasks.includes('survey')) return allowedDates;

  const history = await loadSurveyHistory(db, appointment.propertyId);
  const { tooRecentSurveyDate } = assessSurveyStart(history, allowedDates.firstDate);
  const firstDate = tooRecentSurveyDate && getEarliestSurveyDate(tooRecentSurveyDate);
  // A survey that the master has planned early on purpose can still be moved.
  return firstDate && firstDate <= date ? { ...allowedDates, firstDate } : allowedDates;
}

/** None for a deactivated user, whose stops are about to be planned anew. */
async function listOtherStops(
  db: ServerDatabase,
  { appointment }: PlannedLink,
  { firstDate, lastDate }: Period,
): Promise<LocatedStop[]> {
  const stops = await db
    .selectFrom('appointment')
    .innerJoin('property', 'property.id', 'appointment.propertyId')
    .innerJoin('user', 'user.id', 'appointment.userId')
    .select(['start', 'end', 'street', 'city', 'cityDistrict', 'lat', 'lon'])
    .where('appointment.userId', '=', appointment.userId)
    .where('appointment.id', '!=', appointment.id)
    .where('appointment.status', '=', 'planned')
    .where('user.active', '=', true)
    // A stop may run past midnight.
    .where('start', '>=', toTimestamp(addDays(firstDate, -1)))
    .where('start', '<', toTimestamp(addDays(lastDate, 1)))
    .execute();
  return stops.map((stop) => ({
    ...stop,
    start: new Date(stop.start).toISOString(),
    end: new Date(stop.end).toISOString(),
  }));
}
