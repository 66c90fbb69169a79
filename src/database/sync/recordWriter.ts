import type { EntityName, EntityRecord } from '../../domain/entities/registry';
import { buildValues, type UntypedValues } from '../../domain/entities/validation';
import { AppError } from '../../domain/errors/appError';
import { getPropertyId } from '../../domain/sync/recordValues';
import { listDependentFields } from '../../domain/sync/references';
import type { Platform } from '../../ports/platform';
import { findRecord } from '../queries/records';
import type { Database } from '../schema';
import type { EditOrigin, RecordWriter } from '../store';
import { deleteWithDependents } from './cascade';
import { enqueueOperations } from './operationQueue';
import { buildValueList, getValues, type UntypedRecord } from './recordRows';
import { updateRecords } from './recordUpdates';
import { refreshRollups } from './rollups';
import { describeCreation, saveUpserts } from './upserts';

export type WriterDependencies = Pick<Platform, 'clock' | 'cryptography'>;

export type WriteContext = WriterDependencies & { db: Database; editOrigin?: EditOrigin };

export function createRecordWriter(
  db: Database,
  dependencies: WriterDependencies,
  editOrigin?: EditOrigin,
): RecordWriter {
  const context = { ...dependencies, db, editOrigin };
  return {
    db,
    createRecord: async <Name extends EntityName>(entity: Name, input: { id?: string }) =>
      (await createRecords(context, entity, [input]))[0] as EntityRecord<Name>,
    createRecords: <Name extends EntityName>(entity: Name, inputs: { id?: string }[]) =>
      createRecords(context, entity, inputs) as Promise<EntityRecord<Name>[]>,
    updateRecord: async <Name extends EntityName>(
      entity: Name,
      id: string,
      changes: UntypedValues,
    ) => (await updateRecords(context, entity, [id], changes))[0] as EntityRecord<Name>,
    async updateRecords(entity, ids, changes) {
      await updateRecords(context, entity, ids, changes);
    },
    deleteRecord: (entity, id) => deleteRecord(context, entity, id),
  };
}

async function createRecords(
  context: WriteContext,
  entity: EntityName,
  inputs: { id?: string }[],
): Promise<UntypedRecord[]> {
  const { db, clock, cryptography } = context;
  const updatedAt = clock.getNow().toISOString();
  const records = inputs.map(({ id = cryptography.createUuid(), ...input }) => ({
    id,
    version: 0,
    updatedAt,
    ...buildValues(entity, input),
  }));
  await checkIdsUnused(
    db,
    entity,
    inputs.flatMap(({ id }) => id ?? []),
  );
  await saveUpserts(context, entity, records.map(describeCreation));
  return records;
}

async function checkIdsUnused(db: Database, entity: EntityName, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const existing = await db
    .selectFrom(entity)
    .select('id')
    .where('id', 'in', buildValueList(ids))
    .executeTakeFirst();
  if (existing) throw new AppError('recordExists', `${entity} ${existing.id} already exists`);
}

/** One operation is enough, because the server cascades in the same way. */
async function deleteRecord(context: WriteContext, entity: EntityName, id: string): Promise<void> {
  const stored = await findRecord(context.db, entity, id);
  if (!stored) return;
  const deletedRecords = await deleteWithDependents(context.db, entity, [stored]);
  const values = getValues(stored);
  await enqueueOperations(context, [
    {
      entity,
      recordId: id,
      op: 'delete',
      isCreate: false,
      baseVersion: stored.version,
      payload: {
        deletedIds: deletedRecords.map((record) => record.id),
        deletedVersions: deletedRecords.map((record) => record.version),
      },
      earlierValues: values,
      values,
      fileKeys: [],
    },
  ]);
  // A measurement takes its work entry along, which counts towards its installation.
  const propertyId = getPropertyId(entity, id, stored);
  const entities = [entity, ...listDependentFields(entity).map((field) => field.entity)];
  await refreshRollups(
    context.db,
    entities.map((name) => ({ entity: name, propertyId })),
  );
}
