import { sql, type RawBuilder } from 'kysely';
import { ENTITY_NAMES, type EntityName } from '../../domain/entities/registry';
import type { EntityColumns, ReceivedRecords, RecordChanges } from '../../domain/sync/protocol';
import { listColumnNames } from '../../domain/sync/recordValues';
import type { Database } from '../schema';
import { cancelRemovals, deferRemovals, listBegunVisits } from './deferredRemovals';
import { releaseOrphanedDrafts, saveOrphanedDrafts } from './orphanedDrafts';
import { saveWithPendingEdits } from './pendingEdits';
import { selectReceivedRows, toColumns } from './receivedRows';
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
    const records = toColumns(received);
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

async function replaceRows(
  db: Database,
  entity: EntityName,
  records: EntityColumns,
): Promise<number> {
  const names = listColumnNames(entity);
  await db
    .replaceInto(entity)
    .columns(names as never[])
    .expression(selectReceivedRows(entity, records, names))
    .execute();
  const { rowCount } = await db
    .selectNoFrom(sql<number>`changes()`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

function selectRowIds(entity: EntityName, records: EntityColumns): RawBuilder<string> {
  return sql`(${selectReceivedRows(entity, records, ['id'])})`;
}

async function reapplyPendingEdits(
  db: Database,
  entity: EntityName,
  records: EntityColumns,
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
