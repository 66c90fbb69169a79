import { sql } from 'kysely';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityName } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import type { SyncOperation } from '../../domain/sync/protocol';
import { getPropertyId } from '../../domain/sync/recordValues';
import { encodeRow } from '../columnCodec';
import { findRecord } from '../queries/records';
import type { Database } from '../schema';
import { buildValueList } from './recordRows';
import type { ChangeSubject, QueuedOperation } from './syncTables';

type Location = Pick<ChangeSubject, 'propertyId' | 'address'>;
type NewOperation = SyncOperation & Location & Pick<QueuedOperation, 'isCreate' | 'earlierValues'>;

export async function findLocation(
  db: Database,
  entity: EntityName,
  recordId: string,
  values: UntypedValues,
): Promise<Location> {
  const propertyId = getPropertyId(entity, recordId, values);
  const property = await findRecord(db, 'property', propertyId);
  return { propertyId, address: property && formatStreetLine(property) };
}

/** Queues the operation, and the uploads of `fileKeys` behind it. */
export async function enqueueOperation(
  db: Database,
  operation: NewOperation,
  fileKeys: string[],
): Promise<void> {
  const { entity, recordId, propertyId, address, createdAt } = operation;
  const subject: ChangeSubject = { entity, recordId, propertyId, address, createdAt };
  const { sequence } = await db
    .insertInto('syncOp')
    .values(encodeRow({ ...operation }))
    .returning('sequence')
    .executeTakeFirstOrThrow();
  if (fileKeys.length === 0) return;
  await db
    .insertInto('fileUpload')
    .values(fileKeys.map((fileKey) => ({ ...subject, fileKey, operationSequence: sequence })))
    .execute();
}

/** The next operations to push: at least one, and otherwise within both limits. */
export async function listNextOperations(
  db: Database,
  maxCount: number,
  maxBytes: number,
): Promise<QueuedOperation[]> {
  // Waiting edits build on the versions that a restored server must first get back.
  const queue = db
    .selectFrom('syncOp')
    .where('state', '=', 'waiting')
    .orderBy(sql`op = 'recover'`, 'desc')
    .orderBy('sequence');
  const candidates = await queue
    .select(['sequence', sql<number>`octet_length(payload)`.as('byteCount')])
    .limit(maxCount)
    .execute();
  const sequences: number[] = [];
  let totalBytes = 0;
  for (const { sequence, byteCount } of candidates) {
    totalBytes += byteCount;
    if (totalBytes > maxBytes && sequences.length > 0) break;
    sequences.push(sequence);
  }
  if (sequences.length === 0) return [];
  return queue.selectAll().where('sequence', 'in', buildValueList(sequences)).execute();
}

export async function hasUntriedOperations(db: Database): Promise<boolean> {
  const row = await db
    .selectFrom('syncOp')
    .select('sequence')
    .where('state', '=', 'waiting')
    .where('attempts', '=', 0)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Counts a failed round against everything that it should have sent. */
export async function countFailedAttempt(db: Database, errorCode: string): Promise<void> {
  for (const table of ['syncOp', 'fileUpload'] as const) {
    await db
      .updateTable(table)
      .set({ attempts: sql`attempts + 1`, errorCode })
      .where('state', '=', 'waiting')
      .execute();
  }
}

/** Deletes operations that will never be sent, with the uploads that waited for them. */
export async function dropOperations(db: Database, sequences: number[]): Promise<void> {
  const sequenceList = buildValueList(sequences);
  await db.deleteFrom('fileUpload').where('operationSequence', 'in', sequenceList).execute();
  await db.deleteFrom('syncOp').where('sequence', 'in', sequenceList).execute();
}
