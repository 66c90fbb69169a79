import { sql } from 'kysely';
import type { RecordReference } from '../../domain/sync/protocol';
import type { Database } from '../schema';
import { getCurrentConflict, type CurrentConflict } from './conflicts';
import type { QueuedOperation, QueuedUpload } from './syncTables';

/** After this many failed attempts a waiting change is shown as an error. It is still sent. */
export const MAX_ATTEMPTS = 5;

/** `failed` goes out by itself when the server is back. The last two wait for the user. */
export type QueueStatus = 'waiting' | 'failed' | 'refused' | 'superseded';

type RecordSyncState = 'synced' | 'pending' | 'failed' | 'flagged';

/** Read it with `pickSyncState`. */
export type RecordSyncStates = Partial<Record<string, RecordSyncState>>;

export interface SyncCounts {
  /** Records, other than e-mails, with a change that the server has not accepted. */
  unsentRecords: number;
  unsentFiles: number;
  unsentEmails: number;
  /** Operations and uploads that are `failed` or `refused`. */
  errors: number;
  /** Overwritten fields and superseded appointment changes. */
  conflicts: number;
}

const QUEUE_STATUS = sql<QueueStatus>`
  case when state = 'waiting' and attempts >= ${MAX_ATTEMPTS} then 'failed' else state end`;

export function getSyncCounts(db: Database): Promise<SyncCounts> {
  const operations = sql.table('syncOp');
  const uploads = sql.table('fileUpload');
  const countUnsent = sql`
    select count(distinct recordId) from ${operations} where state != 'superseded'`;
  const isError = sql`${QUEUE_STATUS} in ('failed', 'refused')`;
  return db
    .selectNoFrom([
      sql<number>`(${countUnsent} and entity != 'email')`.as('unsentRecords'),
      sql<number>`(${countUnsent} and entity = 'email')`.as('unsentEmails'),
      sql<number>`(select count(distinct fileKey) from ${uploads})`.as('unsentFiles'),
      sql<number>`
        (select count(*) from ${operations} where ${isError}) +
        (select count(*) from ${uploads} where ${isError})`.as('errors'),
      sql<number>`
        (select count(*) from ${operations} where state = 'superseded') +
        (select count(*) from ${sql.table('orphanedDraft')}) +
        (select count(*) from ${sql.table('syncConflict')})`.as('conflicts'),
    ])
    .executeTakeFirstOrThrow();
}

/** Oldest first. */
export function listOperations(
  db: Database,
  statuses: readonly QueueStatus[],
  limit: number,
): Promise<(QueuedOperation & { status: QueueStatus })[]> {
  return db
    .selectFrom('syncOp')
    .selectAll()
    .select(QUEUE_STATUS.as('status'))
    .where(QUEUE_STATUS, 'in', statuses)
    .orderBy('sequence')
    .limit(limit)
    .execute();
}

/** Oldest first. */
export function listUploads(
  db: Database,
  statuses: readonly QueueStatus[],
  limit: number,
): Promise<(QueuedUpload & { status: QueueStatus })[]> {
  return db
    .selectFrom('fileUpload')
    .selectAll()
    .select(QUEUE_STATUS.as('status'))
    .where(QUEUE_STATUS, 'in', statuses)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Newest first. */
export async function listConflicts(db: Database, limit: number): Promise<CurrentConflict[]> {
  const query = db.selectFrom('syncConflict').selectAll().orderBy('id', 'desc').limit(limit);
  return Promise.all((await query.execute()).map((conflict) => getCurrentConflict(db, conflict)));
}

/** The state of each record that is not `synced`. One query serves all lists. */
export async function listRecordSyncStates(db: Database): Promise<RecordSyncStates> {
  const { rows } = await sql<{ json: string }>`
    select json_group_object(entity || '/' || recordId, syncState) as json from (
      select entity, recordId, case
        when max(status in ('failed', 'refused')) then 'failed'
        when max(status in ('superseded', 'conflict')) then 'flagged'
        else 'pending'
      end as syncState
      from (
        select entity, recordId, ${QUEUE_STATUS} as status from ${sql.table('syncOp')}
        union all select entity, recordId, ${QUEUE_STATUS} from ${sql.table('fileUpload')}
        union all select entity, recordId, 'conflict' from ${sql.table('syncConflict')}
      )
      group by entity, recordId
    )`.execute(db);
  return JSON.parse(rows[0]?.json ?? '{}') as RecordSyncStates;
}

export function pickSyncState(
  states: RecordSyncStates,
  { entity, recordId }: RecordReference,
): RecordSyncState {
  return states[`${entity}/${recordId}`] ?? 'synced';
}

/** Returns the deleted conflict, or null if it was already resolved. */
export async function deleteConflict(db: Database, id: number): Promise<CurrentConflict | null> {
  const query = db.deleteFrom('syncConflict').where('id', '=', id).returningAll();
  const conflict = await query.executeTakeFirst();
  return conflict ? getCurrentConflict(db, conflict) : null;
}
