import type { EntityName } from '../../domain/entities/registry';
import type { ComparisonRequest } from '../../domain/sync/protocol';
import { listFileKeys } from '../../domain/sync/recordValues';
import type { Database } from '../schema';
import { filterLocalFiles } from './fileQueries';
import { enqueueOperation } from './operationQueue';
import { getServerCopy } from './pendingEdits';
import { buildValueList, getValues } from './recordRows';
import type { WriterDependencies } from './recordWriter';

/** The versions of acknowledged records, in the order of their ids. */
export async function listRecordVersions(
  db: Database,
  entity: EntityName,
  afterId: string,
  limit: number,
): Promise<ComparisonRequest['records']> {
  const rows = await db
    .selectFrom(entity)
    .select(['id', 'version'])
    .where('id', '>', afterId)
    .where('version', '>', 0)
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ id, version }) => [id, version]);
}

/** Queues the records as the server last sent them, with those of their files that are here. */
export async function enqueueRecoveries(
  db: Database,
  { clock, cryptography }: WriterDependencies,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  const queuedIds = db
    .selectFrom('syncOp')
    .select('recordId')
    .where('entity', '=', entity)
    .where('op', '=', 'recover')
    .where('state', '=', 'waiting');
  const rows = await db
    .selectFrom(entity)
    .selectAll()
    .where('id', 'in', buildValueList(ids))
    .where('id', 'not in', queuedIds)
    .execute();
  for (const row of rows) {
    const payload = getValues(await getServerCopy(db, entity, row));
    await enqueueOperation(
      db,
      {
        id: cryptography.createUuid(),
        entity,
        recordId: row.id,
        op: 'recover',
        isCreate: false,
        baseVersion: row.version,
        payload,
        earlierValues: {},
        createdAt: clock.getNow().toISOString(),
      },
      payload,
      await filterLocalFiles(db, listFileKeys(entity, payload)),
    );
  }
}
