import { sql } from 'kysely';
import { addDays, toTimestamp } from '../../domain/dates/calendarDate';
import {
  isClosedStatus,
  WORK_KINDS,
  type WorkFilter,
  type WorkKind,
} from '../../domain/openWork/openWork';
import type { Sql } from '../schema';
import { listWorkSources, selectAppointments, type WorkSource } from './openWorkSources';

/** The work that matches a filter, apart from its `kinds` and `isOverdueOnly`. */
interface WorkSelection {
  /** Selects `kind, isOverdue` and the columns of a source, for at least a page of each kind. */
  rows: Sql;
  /** Selects a JSON array of `WorkCount`s. It may read `rows` under the name `work`. */
  counts: Sql;
}

export function selectWork(filter: WorkFilter, today: string, pageSize: number): WorkSelection {
  const sources = listWorkSources(filter, today).map((source) =>
    filterSource(source, filter, today),
  );
  return isClosedStatus(filter.status)
    ? selectClosedWork(sources, filter, pageSize)
    : selectOpenWork(sources, filter);
}

/** Open work is costly to find, so the counts and the page share one pass over all of it. */
function selectOpenWork(sources: WorkSource[], filter: WorkFilter): WorkSelection {
  const union = sql`
    with matchingAppointment as (${selectAppointments(filter, 'planned')})
    ${buildUnion(sources.map(({ query }) => query))}`;
  // Materialised, so that the employee's properties are collected once and not once per source.
  const employeeWork = sql`
    with districtWork as materialized (${union})
    select * from districtWork where ${matchEmployee(filter)}`;
  const counts = WORK_KINDS.map((kind) =>
    buildCount(
      kind,
      sql`count(*) filter (where kind = ${kind})`,
      sql`count(*) filter (where isOverdue and kind = ${kind})`,
    ),
  );
  return {
    rows: filter.userId === null ? union : employeeWork,
    counts: sql`select json_array(${sql.join(counts)}) as json from work`,
  };
}

/** Closed work grows with every year, so it is counted and paged straight from its indexes. */
function selectClosedWork(
  sources: WorkSource[],
  filter: WorkFilter,
  pageSize: number,
): WorkSelection {
  const fromSource = ({ query }: WorkSource): Sql =>
    sql`from (${query}) where ${matchEmployee(filter)}`;
  // By date and not by count, because the addresses order the rows of one date.
  const newestRows = sources.map(
    (source) => sql`
      select * ${fromSource(source)} and dueAt >= (
        select min(dueAt)
        from (select dueAt ${fromSource(source)} order by dueAt desc limit ${pageSize}))`,
  );
  const counts = sources.map((source) =>
    buildCount(source.kind, sql`(select count(*) ${fromSource(source)})`, sql`0`),
  );
  return {
    rows: buildUnion(newestRows),
    counts: sql`select json_array(${sql.join(counts)}) as json`,
  };
}

function filterSource({ kind, query }: WorkSource, filter: WorkFilter, today: string): WorkSource {
  const { status, fromDate, toDate } = filter;
  const getDayStart = (date: string): string => (kind === 'appointment' ? toTimestamp(date) : date);
  const conditions = [sql`true`];
  if (fromDate) conditions.push(sql`dueAt >= ${getDayStart(fromDate)}`);
  if (toDate) conditions.push(sql`dueAt < ${getDayStart(addDays(toDate, 1))}`);
  const isOverdue = isClosedStatus(status) ? sql`false` : sql`dueAt < ${getDayStart(today)}`;
  return {
    kind,
    query: sql`
      select ${sql.lit(kind)} as kind, ${isOverdue} as isOverdue, * from (${query})
      where ${sql.join(conditions, sql` and `)}`,
  };
}

function matchEmployee({ userId }: WorkFilter): Sql {
  if (userId === null) return sql`true`;
  const isAssigned = sql`propertyId in (select id from property where assignedUserId = ${userId})`;
  return sql`iif(userId is null, ${isAssigned}, userId = ${userId})`;
}

function buildCount(kind: WorkKind, totalCount: Sql, overdueCount: Sql): Sql {
  return sql`json_object('kind', ${kind}, 'totalCount', ${totalCount}, 'overdueCount', ${overdueCount})`;
}

function buildUnion(queries: Sql[]): Sql {
  return sql`${sql.join(queries, sql` union all `)}`;
}
