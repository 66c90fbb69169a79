import { sql, type Updateable } from 'kysely';
import { ENTITY_NAMES } from '../../domain/entities/registry';
import { listFileFields } from '../../domain/sync/recordValues';
import type { Database } from '../schema';
import { buildValueList, splitIntoStatements } from './recordRows';
import { MAX_ATTEMPTS } from './statusQueries';
import type { QueuedUpload, SyncTables } from './syncTables';

const FILE_COLUMNS = ENTITY_NAMES.flatMap((entity) =>
  listFileFields(entity).map((name) => ({ entity, column: sql.ref<string>(name) })),
);

export async function addLocalFiles(db: Database, files: SyncTables['localFile'][]): Promise<void> {
  for (const rows of splitIntoStatements(files)) {
    await db.insertInto('localFile').orIgnore().values(rows).execute();
  }
}

export async function updateLocalFiles(
  db: Database,
  fileKeys: string[],
  changes: Updateable<SyncTables['localFile']>,
): Promise<void> {
  if (fileKeys.length === 0) return;
  const query = db.updateTable('localFile').set(changes);
  await query.where('fileKey', 'in', buildValueList(fileKeys)).execute();
}

export async function listUnmeasuredFiles(db: Database): Promise<string[]> {
  const query = db.selectFrom('localFile').select('fileKey').where('byteCount', 'is', null);
  return (await query.execute()).map(({ fileKey }) => fileKey);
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

/**
 * The most urgent upload whose record the server has. An e-mail may wait for a PDF, and colleagues
 * see a photo before its original has arrived. A file that keeps failing blocks none of its kind.
 */
export function findNextUpload(
  db: Database,
  skippedIds: number[],
): Promise<QueuedUpload | undefined> {
  return db
    .selectFrom('fileUpload')
    .selectAll()
    .where('state', '=', 'waiting')
    .where('operationSequence', 'not in', db.selectFrom('syncOp').select('sequence'))
    .where('id', 'not in', buildValueList(skippedIds))
    .orderBy(sql`fileKey like '%.pdf'`, 'desc')
    .orderBy(sql`fileKey in (select originalUri from photo where photo.id = recordId)`)
    .orderBy(sql`attempts >= ${MAX_ATTEMPTS}`)
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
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
