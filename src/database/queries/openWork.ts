import { sql, type RawBuilder } from 'kysely';
import { addDays } from '../../domain/dates/calendarDate';
import { RECURRING_TASKS } from '../../domain/dueWork/dueWorkFields';
import type { EntityName, EntityRecord } from '../../domain/entities/registry';
import {
  isClosedStatus,
  URGENT_DAYS,
  type WorkCount,
  type WorkFilter,
  type WorkItem,
  type WorkKind,
  type WorkSubject,
} from '../../domain/openWork/openWork';
import type { Database } from '../schema';
import { buildValueList } from '../sync/recordRows';
import { selectDueTasks } from './openWorkSources';
import { selectWork } from './workSelection';

export interface WorkPage {
  /** The filter that the page answers. */
  filter: WorkFilter;
  items: WorkItem[];
  /** They ignore `filter.kinds` and `filter.isOverdueOnly`, so that those choices show counts. */
  counts: WorkCount[];
}

interface WorkRow extends Pick<
  WorkItem,
  'kind' | 'propertyId' | 'dueAt' | 'street' | 'houseNo' | 'userName'
> {
  /** The property's id for the kinds that are grouped by property. */
  id: string;
  isOverdue: 0 | 1;
  /** Comma-separated. */
  dueTasks: string | null;
}

/** The first `limit` items: open work by urgency and then oldest first, closed work newest first. */
export async function findWorkPage(
  db: Database,
  filter: WorkFilter,
  today: string,
  limit: number,
): Promise<WorkPage> {
  const work = selectWork(filter, today, limit);
  const { rows } = await sql<{ json: string }>`
    with work as materialized (${work.rows})
    ${work.counts} union all ${selectRowsAsJson(filter, today, limit)}`.execute(db);
  const [counts, workRows] = rows.map(({ json }) => JSON.parse(json)) as [WorkCount[], WorkRow[]];
  return { filter, counts, items: await loadItems(db, workRows, today) };
}

/**
 * A rank followed by the date. Deadlines that end in a report to the authority come first, then
 * other statutory and overdue work. Detectors, which may be overdue by years, lead only the rest.
 */
function selectSortValue({ status }: WorkFilter, today: string): RawBuilder<unknown> {
  if (isClosedStatus(status)) return sql`dueAt`;
  return sql`(case
    when kind = 'detector' or dueAt > ${addDays(today, URGENT_DAYS)} then 3
    when kind = 'appointment' then iif(isOverdue, 2, 3)
    when kind in ('defect', 'energyLawCheck') then 1
    else 2 end) || dueAt`;
}

function selectRowsAsJson(filter: WorkFilter, today: string, limit: number): RawBuilder<unknown> {
  const { status, kinds, isOverdueOnly } = filter;
  const direction = sql.raw(isClosedStatus(status) ? 'desc' : 'asc');
  const hasKind = kinds.length > 0 ? sql`kind in (${sql.join(kinds)})` : sql`true`;
  const isListed = isOverdueOnly ? sql`isOverdue and ${hasKind}` : hasKind;
  const sortValue = selectSortValue(filter, today);
  const dueTasks = selectDueTasks(sql`page.propertyId`, filter, today);
  // Only the rows with one of the page's sort values are joined to their properties.
  return sql`
    select json_group_array(json_object(
      'kind', kind, 'id', ifnull(id, propertyId), 'propertyId', propertyId, 'dueAt', dueAt,
      'isOverdue', isOverdue, 'dueTasks', iif(kind = 'dueWork', ${dueTasks}, null), 'street', street, 'houseNo', houseNo,
      'userName', (select name from ${sql.table('user')} where user.id = responsibleUserId)
    ) order by sortValue ${direction}, sortKey, kind, id)
    from (
      select work.*, ${sortValue} as sortValue, street, houseNo, sortKey,
        ifnull(userId, assignedUserId) as responsibleUserId
      from work left join ${sql.table('property')} on property.id = work.propertyId
      where ${isListed} and sortValue in (
        select ${sortValue} from work where ${isListed} order by 1 ${direction} limit ${limit})
      order by sortValue ${direction}, sortKey, kind, work.id limit ${limit}) as page`;
}

async function loadRecords<Name extends WorkKind & EntityName>(
  db: Database,
  entity: Name,
  rows: WorkRow[],
): Promise<EntityRecord<Name>[]> {
  const ids = rows.filter(({ kind }) => kind === entity).map(({ id }) => id);
  if (ids.length === 0) return [];
  const records = await db
    .selectFrom<WorkKind & EntityName>(entity)
    .selectAll()
    .where(entity === 'detector' ? 'propertyId' : 'id', 'in', buildValueList(ids))
    .execute();
  return records as unknown as EntityRecord<Name>[];
}

async function loadItems(db: Database, rows: WorkRow[], today: string): Promise<WorkItem[]> {
  const [appointments, detectors, defects, checks, installations] = await Promise.all([
    loadRecords(db, 'appointment', rows),
    loadRecords(db, 'detector', rows),
    loadRecords(db, 'defect', rows),
    loadRecords(db, 'energyLawCheck', rows),
    loadRecords(db, 'installation', rows),
  ]);

  /** Undefined if a sync has deleted the record since `rows` were read. */
  function findSubject({ kind, id, dueTasks }: WorkRow): WorkSubject | undefined {
    const hasId = (record: { id: string }): boolean => record.id === id;
    switch (kind) {
      case 'dueWork':
        return { kind, tasks: RECURRING_TASKS.filter((task) => dueTasks?.includes(task)) };
      case 'detector':
        return {
          kind,
          detectors: detectors.filter(
            ({ propertyId, dueOn }) => propertyId === id && dueOn <= today,
          ),
        };
      case 'appointment': {
        const appointment = appointments.find(hasId);
        return appointment && { kind, appointment };
      }
      case 'defect': {
        const defect = defects.find(hasId);
        return defect && { kind, defect };
      }
      case 'energyLawCheck': {
        const check = checks.find(hasId);
        return check && { kind, check };
      }
      case 'installation': {
        const oldAppliance = installations.find(hasId);
        return oldAppliance && { kind, oldAppliance };
      }
    }
  }

  return rows.flatMap((row) => {
    const { id, dueTasks, isOverdue, ...columns } = row;
    const subject = findSubject(row);
    if (!subject) return [];
    return { ...columns, ...subject, key: `${row.kind}/${id}`, isOverdue: isOverdue === 1 };
  });
}
