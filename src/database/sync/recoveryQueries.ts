import { sql, type Expression } from 'kysely';
import type { EntityName } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import type { ComparisonRequest, RecordReference } from '../../domain/sync/protocol';
import { getPropertyId, listFileKeys, unpackValues } from '../../domain/sync/recordValues';
import { listReferencesTo } from '../../domain/sync/references';
import { listRecords } from '../queries/records';
import type { Database } from '../schema';
import { filterLocalFiles } from './fileQueries';
import { enqueueOperations, type NewOperation } from './operationQueue';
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
  dependencies: WriterDependencies,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  const rows = await db
    .selectFrom(entity)
    .selectAll()
    .where('id', 'in', buildValueList(ids))
    .where('id', 'not in', selectQueuedRecoveries(db, entity))
    .execute();
  const operations: NewOperation[] = [];
  for (const row of rows) {
    const values = unpackValues(entity, getValues(await getServerCopy(db, entity, row)));
    const fileKeys = await filterLocalFiles(db, listFileKeys(entity, values));
    operations.push(
      buildRecovery({ entity, recordId: row.id, version: row.version }, values, fileKeys),
    );
  }
  await enqueueOperations({ ...dependencies, db }, operations);
}

/** Queues those files of the records that are on this device and not queued yet. */
export async function enqueueLocalFiles(
  db: Database,
  { clock }: WriterDependencies,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  const uploads = await db.selectFrom('fileUpload').select('fileKey').execute();
  const queuedKeys = new Set(uploads.map(({ fileKey }) => fileKey));
  const createdAt = clock.getNow().toISOString();
  for (const record of await listRecords(db, entity, ids)) {
    const fileKeys = listFileKeys(entity, record).filter((fileKey) => !queuedKeys.has(fileKey));
    const subject = {
      entity,
      recordId: record.id,
      propertyId: getPropertyId(entity, record.id, record),
    };
    for (const fileKey of await filterLocalFiles(db, fileKeys)) {
      const upload = { ...subject, fileKey, createdAt, operationSequence: 0 };
      await db.insertInto('fileUpload').values(upload).execute();
    }
  }
}

/** Queues this device's deletions again, unless the record has come back since. */
export async function enqueueDeletionRecoveries(
  db: Database,
  dependencies: WriterDependencies,
  entity: EntityName,
): Promise<void> {
  const deletions = await db
    .selectFrom('syncDeletion')
    .selectAll()
    .where('entity', '=', entity)
    .where('recordId', 'not in', db.selectFrom(entity).select('id'))
    .where('recordId', 'not in', selectQueuedRecoveries(db, entity))
    .execute();
  const operations = deletions.map((deletion) => buildRecovery(deletion, deletion.payload, []));
  await enqueueOperations({ ...dependencies, db }, operations);
}

/** Rewrites records and operations for a user whom a restore removed and who was invited again. */
export async function replaceUserId(db: Database, formerId: string, userId: string): Promise<void> {
  for (const { entity, name } of listReferencesTo('user')) {
    await sql`
      update ${sql.table(entity)} set ${sql.ref(name)} = ${userId}
      where ${sql.ref(name)} = ${formerId}`.execute(db);
    const path = `$.${name}`;
    await db
      .updateTable('syncOp')
      .set({ payload: sql`json_set(payload, ${path}, ${userId})` })
      .where('entity', '=', entity)
      .where(sql`json_extract(payload, ${path})`, '=', formerId)
      .execute();
  }
}

/** A comparison that was interrupted starts again from the first entity. */
function selectQueuedRecoveries(db: Database, entity: EntityName): Expression<string> {
  return db
    .selectFrom('syncOp')
    .select('recordId')
    .where('entity', '=', entity)
    .where('op', '=', 'recover')
    .where('state', '=', 'waiting')
    .$asScalar();
}

function buildRecovery(
  { entity, recordId, version }: RecordReference & { version: number },
  values: UntypedValues,
  fileKeys: string[],
): NewOperation {
  return {
    entity,
    recordId,
    op: 'recover',
    isCreate: false,
    baseVersion: version,
    payload: values,
    earlierValues: {},
    values,
    fileKeys,
  };
}
