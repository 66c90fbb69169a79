import { sql, type SelectQueryBuilder } from 'kysely';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityValues } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import type { SyncOperation } from '../../domain/sync/protocol';
import { getPropertyId } from '../../domain/sync/recordValues';
import { encodeRow } from '../columnCodec';
import type { Database, DeviceSchema } from '../schema';
import { checkPropertiesLoaded } from './backfill';
import { buildValueList, splitIntoStatements } from './recordRows';
import type { WriteContext } from './recordWriter';
import type { QueuedOperation } from './syncTables';

// What an operation's ids, names and time add to its payload in a request.
const ENVELOPE_BYTES = 200;

export interface NewOperation
  extends
    Omit<SyncOperation, 'id' | 'createdAt'>,
    Pick<QueuedOperation, 'isCreate' | 'earlierValues'> {
  /** All values of the record, which say where it belongs. */
  values: UntypedValues;
  /** The files to upload once the operation is acknowledged. */
  fileKeys: string[];
}

export async function enqueueOperations(
  { db, clock, cryptography }: WriteContext,
  operations: NewOperation[],
): Promise<void> {
  if (operations.length === 0) return;
  await checkPropertiesLoaded(db, listEditedPropertyIds(operations));
  const createdAt = clock.getNow().toISOString();
  const addressesById = await findAddresses(db, operations);
  const waitingVersionsById = await findWaitingBaseVersions(db, operations);
  const fileKeysById = new Map<string, string[]>();
  const rows = operations.map(({ values, fileKeys, ...operation }) => {
    const id = cryptography.createUuid();
    if (fileKeys.length > 0) fileKeysById.set(id, fileKeys);
    const propertyId = getPropertyId(operation.entity, operation.recordId, values);
    const address = addressesById.get(propertyId) ?? null;
    const waitingVersion = waitingVersionsById.get(operation.recordId) ?? Infinity;
    const baseVersion = Math.min(waitingVersion, operation.baseVersion);
    return encodeRow({ ...operation, id, baseVersion, propertyId, address, createdAt });
  });
  for (const chunk of splitIntoStatements(rows)) {
    await db.insertInto('syncOp').values(chunk).execute();
  }
  if (fileKeysById.size > 0) await enqueueUploads(db, fileKeysById);
}

async function enqueueUploads(
  db: Database,
  fileKeysByOperationId: Map<string, string[]>,
): Promise<void> {
  const operations = await db
    .selectFrom('syncOp')
    .select([
      'id',
      'sequence as operationSequence',
      'entity',
      'recordId',
      'propertyId',
      'address',
      'createdAt',
    ])
    .where('id', 'in', buildValueList([...fileKeysByOperationId.keys()]))
    .orderBy('sequence')
    .execute();
  const uploads = operations.flatMap(({ id, ...subject }) =>
    (fileKeysByOperationId.get(id) ?? []).map((fileKey) => ({ ...subject, fileKey })),
  );
  for (const chunk of splitIntoStatements(uploads)) {
    await db.insertInto('fileUpload').values(chunk).execute();
  }
}

function listEditedPropertyIds(operations: NewOperation[]): string[] {
  return operations
    .filter(({ op }) => op !== 'recover')
    .flatMap(({ entity, recordId, values }) => getPropertyId(entity, recordId, values) ?? []);
}

/** A waiting edit can hide newer values from the user, so a further edit shares its base version. */
async function findWaitingBaseVersions(
  db: Database,
  operations: NewOperation[],
): Promise<Map<string, number>> {
  const edits = operations.filter(({ op, isCreate }) => op !== 'recover' && !isCreate);
  if (edits.length === 0) return new Map();
  const recordIds = edits.map(({ recordId }) => recordId);
  const rows = await selectWaitingBaseVersions(db, recordIds)
    .where('entity', 'in', [...new Set(edits.map(({ entity }) => entity))])
    .execute();
  return new Map(rows.map(({ recordId, baseVersion }) => [recordId, baseVersion]));
}

/** The oldest base version among the record's waiting edits, or null without any. */
export async function findWaitingBaseVersion(
  db: Database,
  recordId: string,
): Promise<number | null> {
  const row = await selectWaitingBaseVersions(db, [recordId]).executeTakeFirst();
  return row?.baseVersion ?? null;
}

function selectWaitingBaseVersions(
  db: Database,
  recordIds: string[],
): SelectQueryBuilder<DeviceSchema, 'syncOp', { recordId: string; baseVersion: number }> {
  return db
    .selectFrom('syncOp')
    .select(['recordId', sql<number>`min(baseVersion)`.as('baseVersion')])
    .where('recordId', 'in', buildValueList(recordIds))
    .where('state', '=', 'waiting')
    .where('op', '=', 'upsert')
    .groupBy('recordId');
}

async function findAddresses(
  db: Database,
  operations: NewOperation[],
): Promise<Map<string | null, string>> {
  const propertyIds = operations
    .map(({ values }) => values.propertyId)
    .filter((id) => typeof id === 'string');
  const storedProperties =
    propertyIds.length === 0
      ? []
      : await db
          .selectFrom('property')
          .select(['id', 'street', 'houseNo'])
          .where('id', 'in', buildValueList(propertyIds))
          .execute();
  // A deleted property is no longer stored.
  const writtenProperties = operations
    .filter(({ entity, values }) => entity === 'property' && 'street' in values)
    .map(({ recordId, values }) => ({ ...(values as EntityValues<'property'>), id: recordId }));
  return new Map(
    [...storedProperties, ...writtenProperties].map((property) => [
      property.id,
      formatStreetLine(property),
    ]),
  );
}

/** The next operations to push: at least one, and otherwise within both limits. */
export async function findNextBatch(
  db: Database,
  maxCount: number,
  maxBytes: number,
): Promise<{ operations: QueuedOperation[]; byteCount: number }> {
  // Waiting edits build on the versions that a restored server must first get back.
  const queue = db
    .selectFrom('syncOp')
    .where('state', '=', 'waiting')
    .orderBy(sql`op = 'recover'`, 'desc')
    .orderBy('sequence');
  const candidates = await queue
    .select(['sequence', sql<number>`octet_length(payload) + ${ENVELOPE_BYTES}`.as('byteCount')])
    .limit(maxCount)
    .execute();
  const sequences: number[] = [];
  let totalBytes = 0;
  for (const { sequence, byteCount } of candidates) {
    if (totalBytes + byteCount > maxBytes && sequences.length > 0) break;
    totalBytes += byteCount;
    sequences.push(sequence);
  }
  if (sequences.length === 0) return { operations: [], byteCount: 0 };
  const batch = queue.selectAll().where('sequence', 'in', buildValueList(sequences));
  return { operations: await batch.execute(), byteCount: totalBytes };
}

/** Refused operations count, because the user can send them again. */
export async function getOldestSequence(db: Database): Promise<number> {
  const { sequence } = await db
    .selectFrom('syncOp')
    .select(sql<number>`coalesce(min(sequence), 0)`.as('sequence'))
    .executeTakeFirstOrThrow();
  return sequence;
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
