import { sql, type RawBuilder } from 'kysely';
import { ENTITY_NAMES, getEntity, type EntityName } from '../../domain/entities/registry';
import { toJsonRows, type JsonRows } from '../../domain/sync/pageText';
import type { ReceivedRecords, RecordChanges } from '../../domain/sync/protocol';
import { listColumnNames } from '../../domain/sync/recordValues';
import { encodeRow } from '../columnCodec';
import type { Database } from '../schema';
import { cancelRemovals, deferRemovals, listBegunVisits } from './deferredRemovals';
import { releaseOrphanedDrafts, saveOrphanedDrafts } from './orphanedDrafts';
import { saveWithPendingEdits } from './pendingEdits';
import { buildValueList } from './recordRows';
import { refreshUnsentRollups } from './rollups';

/** Children first, so that each can still be named by its property's address. */
export const REMOVAL_ORDER = [...ENTITY_NAMES].reverse();

/**
 * Stores what the server sent, and returns the number of rows. Entities and fields that this app
 * does not know are skipped.
 */
export async function saveServerChanges(
  db: Database,
  { changes, removed }: RecordChanges<ReceivedRecords>,
  lostPropertyIds: string[] = [],
): Promise<number> {
  let rowCount = 0;
  const queuedEntities = await db.selectFrom('syncOp').select('entity').distinct().execute();
  const visits = await listBegunVisits(db, [...lostPropertyIds, ...(removed.property ?? [])]);
  const lostProperties = [...new Set(lostPropertyIds)].map(
    (propertyId) => ({ propertyId, isPropertyLost: true }) as const,
  );
  for (const entity of REMOVAL_ORDER) {
    const removedIds = removed[entity];
    if (!removedIds) continue;
    const deferredIds = await deferRemovals(db, [...visits, ...lostProperties], entity, removedIds);
    await removeRecords(
      db,
      entity,
      removedIds.filter((id) => !deferredIds.has(id)),
    );
  }
  // One page can remove a record and send it again.
  const anyRemoval = await db
    .selectFrom('deferredRemoval')
    .select('recordId')
    .limit(1)
    .executeTakeFirst();
  for (const entity of ENTITY_NAMES) {
    const received = changes[entity];
    if (!received) continue;
    const records = toJsonRows(received);
    rowCount += await replaceRows(db, entity, records);
    if (anyRemoval) await cancelRemovals(db, entity, selectRowIds(entity, records));
    if (queuedEntities.some((queued) => queued.entity === entity)) {
      await reapplyPendingEdits(db, entity, records);
    }
    if (queuedEntities.length > 0) await refreshUnsentRollups(db, entity);
  }
  if (rowCount > 0) await releaseOrphanedDrafts(db);
  return rowCount;
}

/** False for a record with waiting operations, and for a new one that the server has refused. */
export function buildIsSyncedCondition(entity: EntityName): RawBuilder<boolean> {
  return sql`not exists (
    select 1 from syncOp
    where syncOp.entity = ${entity} and syncOp.recordId = ${sql.table(entity)}.id
      and (syncOp.state = 'waiting' or (syncOp.isCreate and ${sql.table(entity)}.version = 0))
  )`;
}

/** Skips a record with unsent operations. Their push response names it again if it must go. */
export async function removeRecords(
  db: Database,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  await saveOrphanedDrafts(db, entity, ids);
  const idList = buildValueList(ids);
  await db
    .deleteFrom(entity)
    .where('id', 'in', idList)
    .where(buildIsSyncedCondition(entity))
    .execute();
  await db
    .deleteFrom('syncConflict')
    .where('entity', '=', entity)
    .where('recordId', 'in', idList)
    .execute();
}

/** One statement for all rows, so that JavaScript touches none of them. */
async function replaceRows(db: Database, entity: EntityName, records: JsonRows): Promise<number> {
  const columns = listColumnNames(entity);
  const values = columns.map((name) => buildColumnValue(entity, name, records));
  await db
    .replaceInto(entity)
    .columns(columns as never[])
    // Without the offset, SQLite would flatten the subquery and convert a row for each column.
    .expression(
      sql`
        select ${sql.join(values)}
        from (select jsonb(value) as value from json_each(${records.rows}) limit -1 offset 0)`,
    )
    .execute();
  const { rowCount } = await db
    .selectNoFrom(sql<number>`changes()`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

function buildColumnValue(
  entity: EntityName,
  name: string,
  { fields, sharedValues }: JsonRows,
): RawBuilder<unknown> {
  const index = fields.indexOf(name);
  if (index >= 0) return sql.raw(`value ->> '$[${index}]'`);
  if (sharedValues.has(name)) return sql`${sharedValues.get(name)} ->> '$'`;
  // An older server does not send the field.
  const field = getEntity(entity).fields[name];
  const defaultValue = field && 'defaultValue' in field ? field.defaultValue : null;
  return sql.val(encodeRow({ [name]: defaultValue })[name]);
}

function selectRowIds(entity: EntityName, records: JsonRows): RawBuilder<string> {
  const id = buildColumnValue(entity, 'id', records);
  return sql`(select ${id} from json_each(${records.rows}))`;
}

async function reapplyPendingEdits(
  db: Database,
  entity: EntityName,
  records: JsonRows,
): Promise<void> {
  const pendingIds = db
    .selectFrom('syncOp')
    .select('recordId')
    .where('entity', '=', entity)
    .where('state', '=', 'waiting')
    .where('recordId', 'in', selectRowIds(entity, records));
  const serverCopies = await db
    .selectFrom(entity)
    .selectAll()
    .where('id', 'in', pendingIds)
    .execute();
  for (const serverCopy of serverCopies) await saveWithPendingEdits(db, entity, serverCopy);
}
