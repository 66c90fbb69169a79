import { sql, type RawBuilder } from 'kysely';
import type { Street } from '../../domain/addresses/street';
import { filterStreets } from '../../domain/addresses/streetSearch';
import { getPeriodSpan } from '../../domain/calendar/timeSpan';
import { addDays } from '../../domain/dates/calendarDate';
import type { Period } from '../../domain/dates/period';
import { EARLY_WORK_DAYS } from '../../domain/dueWork/dueInstallations';
import {
  countStreetWork,
  indexByRowId,
  listDueWork,
  type DueWork,
  type StreetWork,
} from '../../domain/planning/dueWork';
import type { HouseWork, StreetHouse } from '../../domain/planning/houseWork';
import { AFTER_ALL_DATES } from '../../domain/planning/occurrences';
import type { UserCalendar } from '../../domain/planning/planDays';
import type { PlanInputs } from '../../domain/planning/streetPlan';
import { getLastYearPeriod } from '../../domain/planning/walkingOrder';
import type { Database } from '../schema';
import { listStreets, matchStreet, STREET_KEY } from './streets';
import { listStreetHouses, loadWorkGroups } from './workGroups';
import { listUserSchedules } from './workSchedules';

type HouseRow = Omit<
  StreetHouse,
  'isSurveyUndated' | 'unplannedWork' | 'plannedWork' | 'appointments'
> & {
  houseRowId: number;
  datedFireplaceCount: number;
};

/**
 * The first `limit` streets that match `searchText`, with the numbers of their houses that are due
 * and planned around `period`.
 */
export async function listStreetWork(
  db: Database,
  { searchText, limit }: { searchText: string; limit: number },
  period: Period,
  today: string,
): Promise<StreetWork[]> {
  const streets = filterStreets(await listStreets(db), searchText).slice(0, limit);
  const [streetHouses, groups] = await Promise.all([
    listStreetHouses(db, streets),
    loadWorkGroups(db, {
      streetKeys: streets.map(({ key }) => key),
      today,
      inUseOn: period.firstDate,
      lastDueDate: addDays(period.lastDate, EARLY_WORK_DAYS),
    }),
  ]);
  return countStreetWork(streetHouses, groups, period, today);
}

/** The streets that were visited in the same weeks a year before `period`, in that order. */
export function listLastYearStreets(db: Database, period: Period): Promise<Street[]> {
  return db
    .selectFrom('visit')
    .innerJoin('property', 'property.id', 'visit.propertyId')
    .select([STREET_KEY.as('key'), 'property.street as name', 'property.city'])
    .where(matchLastYearVisits(period))
    .groupBy('key')
    .orderBy(({ fn }) => fn.min('visit.finishedAt'))
    .execute();
}

export async function loadPlanInputs(
  db: Database,
  streetKeys: string[],
  period: Period,
  today: string,
): Promise<PlanInputs> {
  if (streetKeys.length === 0) return { houses: [], calendars: [] };
  const [houses, calendars] = await Promise.all([
    loadHouses(db, streetKeys, period, today),
    loadCalendars(db, period),
  ]);
  return { houses, calendars };
}

function matchLastYearVisits(period: Period): RawBuilder<boolean> {
  const { start, end } = getPeriodSpan(getLastYearPeriod(period));
  return sql`visit.finishedAt >= ${start} and visit.finishedAt < ${end} and visit.outcome != 'noAccess'`;
}

async function loadCalendars(db: Database, period: Period): Promise<UserCalendar[]> {
  const { start, end } = getPeriodSpan(period);
  const appointmentQuery = db
    .selectFrom('appointment')
    .select(['userId', 'start', 'end'])
    .where('status', '=', 'planned')
    .where('start', '<', end)
    .where('end', '>', start);
  const [appointments, userSchedules] = await Promise.all([
    appointmentQuery.execute(),
    listUserSchedules(db),
  ]);
  return userSchedules.map(({ user, schedule }) => ({
    user,
    schedule,
    busySpans: appointments.filter(({ userId }) => userId === user.id),
  }));
}

async function loadHouses(
  db: Database,
  streetKeys: string[],
  period: Period,
  today: string,
): Promise<StreetHouse[]> {
  const [rows, groups] = await Promise.all([
    listHouseRows(db, streetKeys, period),
    loadWorkGroups(db, {
      streetKeys,
      today,
      inUseOn: period.firstDate,
      lastDueDate: AFTER_ALL_DATES,
    }),
  ]);
  const dueWork = listDueWork(groups, today, period.lastDate);
  const unplannedWork = indexByRowId(dueWork, ({ unplannedRowIds }) => unplannedRowIds);
  const plannedWork = indexByRowId(dueWork, ({ plannedRowIds }) => plannedRowIds);
  const appointments = indexByRowId(groups.appointmentGroups, ({ rowIds }) => rowIds);

  return rows.map(({ houseRowId, datedFireplaceCount, ...house }) => ({
    ...house,
    isSurveyUndated: house.fireplaceCount > 0 && datedFireplaceCount === 0,
    unplannedWork: unplannedWork.get(houseRowId)?.map(toHouseWork) ?? [],
    plannedWork: plannedWork.get(houseRowId)?.map(toHouseWork) ?? [],
    appointments: (appointments.get(houseRowId) ?? [])
      .map(({ date, tasks }) => ({ date, tasks }))
      .sort((first, second) => Date.parse(first.date) - Date.parse(second.date)),
  }));
}

function toHouseWork({ plannedRowIds, unplannedRowIds, ...work }: DueWork): HouseWork {
  return work;
}

/** Street by street, in the order of `streetKeys`. */
async function listHouseRows(
  db: Database,
  streetKeys: string[],
  period: Period,
): Promise<HouseRow[]> {
  const fireplaces = sql`
    from ${sql.table('installation')} where propertyId = property.id and kind = 'fireplace'`;
  const { rows } = await sql<HouseRow>`
    select property.rowid as houseRowId, property.id, street, houseNo, assignedUserId,
      preferredWindow, outsideFirm, selectedStreet.value as streetKey,
      (select count(*) ${fireplaces}) as fireplaceCount,
      (select count(ifnull(surveyDoneOn, commissionedOn)) ${fireplaces}) as datedFireplaceCount,
      (select min(finishedAt) from ${sql.table('visit')}
        where propertyId = property.id and ${matchLastYearVisits(period)}) as lastYearVisitAt
    from json_each(${JSON.stringify(streetKeys)}) as selectedStreet
    cross join ${sql.table('property')} on ${matchStreet({ key: sql`selectedStreet.value` })}
    order by selectedStreet.key`.execute(db);
  return rows;
}
