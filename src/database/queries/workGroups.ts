import { sql } from 'kysely';
import type { Street } from '../../domain/addresses/street';
import { addDays } from '../../domain/dates/calendarDate';
import { DECREED_TASKS, type DecreedTask } from '../../domain/decrees/decreeSchedule';
import { MAINTENANCE_INTERVAL_MONTHS } from '../../domain/detectors/dueDates';
import { EARLY_WORK_DAYS } from '../../domain/dueWork/dueInstallations';
import type {
  AppointmentGroup,
  SeriesGroup,
  StreetHouses,
  WorkGroups,
} from '../../domain/planning/dueWork';
import { AVERAGE_MONTH_DAYS } from '../../domain/planning/occurrences';
import { MIN_YEARS_BETWEEN_SURVEYS } from '../../domain/statutoryChecks/surveyHistory';
import type { Database, Sql } from '../schema';
import { matchStreet } from './streets';
import { matchFireplacesInUse, OUTSIDE_FIRM_PROPERTIES, selectDueDate } from './workConditions';

interface WorkScope {
  /** Null for the whole district. */
  streetKeys: string[] | null;
  today: string;
  /** Fireplaces that are decommissioned by this date have no work. */
  inUseOn: string;
  /** Work that is first due after this date is left out. */
  lastDueDate: string;
}

/** Runs a query whose rows have one column, `json`, and parses them all in one step. */
export async function selectJsonRows<Row>(db: Database, query: Sql): Promise<Row[]> {
  const { rows } = await sql<{ json: string }>`
    select '[' || ifnull(group_concat(json), '') || ']' as json from (${query})`.execute(db);
  return rows.flatMap(({ json }) => JSON.parse(json) as Row[]);
}

/** The houses, grouped by equal due work and by equal appointments. */
export async function loadWorkGroups(db: Database, scope: WorkScope): Promise<WorkGroups> {
  const isInScope = scope.streetKeys ? matchStreetProperties(scope.streetKeys) : sql`true`;
  const [seriesGroups, appointmentGroups] = await Promise.all([
    selectJsonRows<SeriesGroup>(db, selectSeriesGroups(scope, isInScope)),
    selectJsonRows<AppointmentGroup>(db, selectAppointmentGroups(isInScope)),
  ]);
  return { seriesGroups, appointmentGroups };
}

/** A condition on the column `propertyId`. */
function matchStreetProperties(streetKeys: string[]): Sql {
  return sql`propertyId in (
    select property.id from json_each(${JSON.stringify(streetKeys)}) as streetKey
    cross join property on ${matchStreet({ key: sql`streetKey.value` })})`;
}

/** In the order of `streets`. */
export function listStreetHouses(db: Database, streets: Street[]): Promise<StreetHouses[]> {
  return selectJsonRows<StreetHouses>(
    db,
    sql`
      select (
        select json_set(street.value,
          '$.rowIds', json_group_array(property.rowid),
          '$.assignedUserIds', json_group_array(assignedUserId))
        from property where ${matchStreet({ key: sql`(street.value ->> 'key')` })}) as json
      from json_each(${JSON.stringify(streets)}) as street`,
  );
}

/** The date is that in UTC, which is precise enough to tell which work an appointment is for. */
function selectAppointmentGroups(isInScope: Sql): Sql {
  return sql`
    select json_object(
      'date', substr(start, 1, 10), 'tasks', json(tasks), 'rowIds', json_group_array(property.rowid)
    ) as json
    from ${sql.table('appointment')} cross join property on property.id = propertyId
    where status = 'planned' and ${isInScope}
    group by substr(start, 1, 10), tasks`;
}

function selectSeriesGroups({ today, inUseOn, lastDueDate }: WorkScope, isInScope: Sql): Sql {
  const fireplaceSeries = [
    ...DECREED_TASKS.map((task) => selectDecreedSeries(task, today)),
    selectSurveySeries(),
  ];
  // All overdue work is planned alike, so one date for it makes fewer groups.
  const groupDueOn = sql`max(dueOn, ${addDays(today, -1)})`;
  return sql`
    with fireplace as materialized (
      select propertyId, unitId, commissionedOn, undatedTasks, decreeSchedules,
        sweepDoneOn, sweepDueFrom, sweepDueOn, inspectionDoneOn, inspectionDueFrom, inspectionDueOn,
        measurementDoneOn, measurementDueFrom, measurementDueOn, surveyDoneOn, surveyDueOn
      from ${sql.table('installation')} where ${matchFireplacesInUse(inUseOn)} and ${isInScope}),
    block as materialized (
      select propertyId, count(distinct unitId) as flatCount from fireplace
      where unitId is not null group by propertyId having flatCount > 1),
    series(propertyId, task, flatCount, dueFrom, dueOn, intervalMonths, recurrence) as (
      ${sql.join(fireplaceSeries, sql` union all `)}
      union all
      select propertyId, 'detectors', max(1, count(distinct unitId)), null, min(dueOn),
        ${MAINTENANCE_INTERVAL_MONTHS}, null
      from ${sql.table('detector')} where ${isInScope} group by propertyId
      union all
      select propertyId, 'defectCheck', 1, null, min(deadline), null, null
      from ${sql.table('defect')} where closedOn is null and ${isInScope} group by propertyId)
    select json_object(
      'task', task, 'flatCount', flatCount, 'dueFrom', dueFrom, 'dueOn', groupDueOn,
      'intervalMonths', intervalMonths, 'recurrence', json(recurrence),
      'rowIds', json_group_array(houseRowId)
    ) as json
    from (
      select series.*, ${groupDueOn} as groupDueOn, property.rowid as houseRowId
      from series cross join ${sql.table('property')} on property.id = propertyId
      where ifnull(dueFrom, dueOn) <= ${lastDueDate})
    group by groupDueOn, task, flatCount, dueFrom, intervalMonths, recurrence`;
}

/** Selects the columns of `series`. Another firm's work is left out. */
function selectDecreedSeries(task: DecreedTask, today: string): Sql {
  const doneOn = sql.ref(`${task}DoneOn`);
  const dueFrom = sql.ref(`${task}DueFrom`);
  // The interval is read from the due date that it gave. A first measurement's says nothing of it.
  const intervalStart = task === 'measurement' ? doneOn : sql`ifnull(${doneOn}, commissionedOn)`;
  const intervalDays = sql`julianday(${sql.ref(`${task}DueOn`)}) - julianday(${intervalStart})`;
  const recurrence = sql`(
    select json_remove(value, '$.startsOn', '$.recordedOn') from json_each(decreeSchedules)
    where value ->> 'task' = ${task})`;
  return sql`
    select propertyId, ${task}, ifnull(flatCount, 1), ${dueFrom}, ${selectDueDate(task, today)},
      iif(${dueFrom} is null, round((${intervalDays}) / ${AVERAGE_MONTH_DAYS}), null),
      iif(${dueFrom} is null, null, ${recurrence})
    from fireplace left join block using (propertyId)
    where propertyId not in ${OUTSIDE_FIRM_PROPERTIES}`;
}

/** Even if it is planned early, a survey keeps the statutory distance from the house's last one. */
function selectSurveySeries(): Sql {
  const earliestDueOn = sql`date(
    max(surveyDoneOn), ${`+${MIN_YEARS_BETWEEN_SURVEYS} years`}, ${`+${EARLY_WORK_DAYS} days`})`;
  return sql`
    select propertyId, 'survey', max(1, count(distinct unitId)), null,
      max(min(surveyDueOn), ifnull(${earliestDueOn}, '')), null, null
    from fireplace group by propertyId`;
}
