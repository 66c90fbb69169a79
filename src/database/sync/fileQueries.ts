import { sql, type Updateable } from 'kysely';
import { ENTITY_NAMES } from '../../domain/entities/registry';
import type { FileReference } from '../../domain/sync/protocol';
import { listFileFields } from '../../domain/sync/recordValues';
import { PROPERTY_CHILD_ENTITIES } from '../../domain/sync/references';
import type { Database } from '../schema';
import { buildValueList, splitIntoStatements } from './recordRows';
import type { QueuedUpload, SyncTables } from './syncTables';

const FILE_COLUMNS = ENTITY_NAMES.flatMap((entity) =>
  listFileFields(entity).map((name) => ({ entity, column: sql.ref<string>(name) })),
);

export async function addLocalFiles(db: Database, fileKeys: string[]): Promise<void> {
  for (const rows of splitIntoStatements(fileKeys.map((fileKey) => ({ fileKey })))) {
    await db.replaceInto('localFile').values(rows).execute();
  }
}

export async function removeLocalFiles(db: Database, fileKeys: string[]): Promise<void> {
  if (fileKeys.length === 0) return;
  await db.deleteFrom('localFile').where('fileKey', 'in', buildValueList(fileKeys)).execute();
}

export async function filterLocalFiles(db: Database, fileKeys: string[]): Promise<string[]> {
  if (fileKeys.length === 0) return [];
  const query = db.selectFrom('localFile').select('fileKey').where('fileKey', 'in', fileKeys);
  return (await query.execute()).map(({ fileKey }) => fileKey);
}

/** The files on the device that neither a record nor an upload refers to. */
export async function listUnusedFiles(db: Database): Promise<string[]> {
  const usedKeyQueries = FILE_COLUMNS.map(
    ({ entity, column }) => sql`except select ${column} from ${sql.table(entity)}`,
  );
  const { rows } = await sql<{ fileKey: string }>`
    select fileKey from localFile
    except select fileKey from fileUpload
    ${sql.join(usedKeyQueries, sql` `)}`.execute(db);
  return rows.map(({ fileKey }) => fileKey);
}

/** The missing files of the district and of properties with an appointment in the period. */
export async function listFilesToDownload(
  db: Database,
  start: string,
  end: string,
): Promise<FileReference[]> {
  const fileQueries = FILE_COLUMNS.map(({ entity, column }) => {
    const isNeededSoon = PROPERTY_CHILD_ENTITIES.includes(entity)
      ? sql`propertyId is null or propertyId in visitedProperty`
      : sql`true`;
    return sql`
      select ${entity} as entity, id as recordId, ${column} as fileKey
      from ${sql.table(entity)} where ${isNeededSoon}`;
  });
  const { rows } = await sql<FileReference>`
    with visitedProperty as (
      select propertyId from appointment
      where start >= ${start} and start < ${end} and status = 'planned'
    )
    select * from (${sql.join(fileQueries, sql` union all `)})
    where fileKey is not null and fileKey not in localFile`.execute(db);
  return rows;
}

/** The uploads whose records the server has. Those that failed come last, and so block no other. */
export function listReadyUploads(db: Database): Promise<QueuedUpload[]> {
  return db
    .selectFrom('fileUpload')
    .selectAll()
    .where('state', '=', 'waiting')
    .where('operationSequence', 'not in', db.selectFrom('syncOp').select('sequence'))
    .orderBy('attempts')
    .orderBy('id')
    .execute();
}

export async function listUnsentFileKeys(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('fileUpload').select('fileKey').execute();
  return rows.map(({ fileKey }) => fileKey);
}

export async function updateUpload(
  db: Database,
  id: number,
  changes: Updateable<SyncTables['fileUpload']>,
): Promise<void> {
  await db.updateTable('fileUpload').set(changes).where('id', '=', id).execute();
}

export async function deleteUpload(db: Database, id: number): Promise<void> {
  await db.deleteFrom('fileUpload').where('id', '=', id).execute();
}
