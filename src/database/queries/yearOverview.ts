import { sql } from 'kysely';
import { getPeriodSpan } from '../../domain/calendar/timeSpan';
import { MONTHS_PER_YEAR } from '../../domain/dates/durations';
import { getMonthPeriod } from '../../domain/dates/period';
import {
  getWorkloadPeriod,
  summarizeYear,
  type MonthRecords,
  type YearOverview,
} from '../../domain/planning/yearOverview';
import type { Database } from '../schema';
import { listStreets } from './streets';
import { listStreetHouses, loadWorkGroups, selectJsonRows } from './workGroups';
import { listUserSchedules } from './workSchedules';

export async function loadYearOverview(
  db: Database,
  year: number,
  today: string,
): Promise<YearOverview> {
  const allStreets = await listStreets(db);
  const [streets, groups, calendars, bookedMonths, doneMonths] = await Promise.all([
    listStreetHouses(db, allStreets),
    loadWorkGroups(db, { streetKeys: null, today, inUseOn: today, lastDueDate: `${year}-12-31` }),
    listUserSchedules(db),
    listBookedMonths(db, year, today),
    listDoneMonths(db, year),
  ]);
  const months = bookedMonths.map((month, monthIndex) => ({
    ...month,
    doneRowIds: doneMonths.find((done) => done.monthIndex === monthIndex)?.rowIds ?? [],
  }));
  return summarizeYear({ ...groups, streets, calendars, months }, year, today);
}

/** From January to December. */
function listBookedMonths(
  db: Database,
  year: number,
  today: string,
): Promise<Omit<MonthRecords, 'doneRowIds'>[]> {
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
    const { start, end } = getPeriodSpan(getMonthPeriod(year, monthIndex));
    const workloadStart = getPeriodSpan(getWorkloadPeriod(year, monthIndex, today)).start;
    return sql`(${start}, ${workloadStart}, ${end})`;
  });
  return selectJsonRows(
    db,
    sql`
      with month(monthStart, workloadStart, monthEnd) as (values ${sql.join(months)})
      select json_object(
        'plannedRowIds', json((
          select json_group_array(distinct property.rowid)
          from ${sql.table('appointment')} cross join property on property.id = propertyId
          where status = 'planned' and start >= monthStart and start < monthEnd)),
        'bookedMinutes', json((
          select json_group_object(userId, minutes) from (
            select userId, sum(unixepoch("end") - unixepoch(start)) / 60 as minutes from appointment
            where status != 'cancelled' and start >= workloadStart and start < monthEnd
            group by userId)))
      ) as json
      from month`,
  );
}

/** The months in which the firm did any work. A void repeats its entry's date, and so cancels it. */
function listDoneMonths(
  db: Database,
  year: number,
): Promise<{ monthIndex: number; rowIds: number[] }[]> {
  // The unary plus keeps SQLite from reading every year's entries through the index on `propertyId`.
  return selectJsonRows(
    db,
    sql`
      select json_object('monthIndex', monthIndex, 'rowIds', json_group_array(property.rowid)) as json
      from (
        select substr(date, 6, 2) - 1 as monthIndex, propertyId from ${sql.table('workEntry')}
        where date between ${`${year}-01-01`} and ${`${year}-12-31`} and source != 'proof'
        group by monthIndex, +propertyId having count(*) > 2 * count(voidsId))
      cross join property on property.id = propertyId
      group by monthIndex`,
  );
}
