import type { EntityName, EntityRecord } from '../../domain/entities/registry';
import {
  applyEntityRules,
  buildValues,
  validateFields,
  type UntypedValues,
} from '../../domain/entities/validation';
import { AppError } from '../../domain/errors/appError';
import { checkFinality, isFinalRecord } from '../../domain/sync/finality';
import { applyFieldMergers } from '../../domain/sync/merge';
import { expandMergeGroups, listChangedFields } from '../../domain/sync/recordValues';
import type { Platform } from '../../ports/platform';
import { findRecord, getRecord } from '../queries/records';
import type { Database } from '../schema';
import type { RecordWriter } from '../store';
import { deleteWithDependants } from './cascade';
import { dropOperations, enqueueOperations } from './operationQueue';
import { listRefusedCreation } from './parkedOperations';
import { buildValueList, getValues, type UntypedRecord } from './recordRows';
import { describeCreation, saveUpserts } from './upserts';
import { refreshParentRollups } from './rollups';

export type WriterDependencies = Pick<Platform, 'clock' | 'cryptography'>;

export type WriteContext = WriterDependencies & { db: Database };

export function createRecordWriter(db: Database, dependencies: WriterDependencies): RecordWriter {
  const context = { ...dependencies, db };
  return {
    db,
    createRecord: async <Name extends EntityName>(entity: Name, input: { id?: string }) =>
      (await createRecords(context, entity, [input]))[0] as EntityRecord<Name>,
    createRecords: <Name extends EntityName>(entity: Name, inputs: { id?: string }[]) =>
      createRecords(context, entity, inputs) as Promise<EntityRecord<Name>[]>,
    updateRecord: <Name extends EntityName>(entity: Name, id: string, changes: UntypedValues) =>
      updateRecord(context, entity, id, changes) as Promise<EntityRecord<Name>>,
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
  const ids = records.map(({ id }) => id);
  const existing = await db
    .selectFrom(entity)
    .select('id')
    .where('id', 'in', buildValueList(ids))
    .executeTakeFirst();
  if (existing) throw new AppError('recordExists', `${entity} ${existing.id} already exists`);
  await saveUpserts(context, entity, records.map(describeCreation));
  return records;
}

async function updateRecord(
  context: WriteContext,
  entity: EntityName,
  id: string,
  input: UntypedValues,
): Promise<UntypedRecord> {
  const { db } = context;
  const stored = await getRecord(db, entity, id);
  const storedValues = getValues(stored);
  const changes = applyFieldMergers(entity, storedValues, validateFields(entity, input));
  const changedFields = listChangedFields(storedValues, changes);
  if (changedFields.length === 0) return stored;
  checkFinality(entity, storedValues, changes);
  const values: UntypedValues = applyEntityRules(entity, { ...storedValues, ...changes });
  const record = { ...stored, ...values, updatedAt: context.clock.getNow().toISOString() };

  // The server does not know a record whose creation it refused, so a correction creates it anew.
  const refusedSequences = stored.version === 0 ? await listRefusedCreation(db, entity, id) : [];
  if (refusedSequences.length > 0) {
    await dropOperations(db, refusedSequences);
    await saveUpserts(context, entity, [describeCreation(record)]);
    return record;
  }

  const isSigning = !isFinalRecord(entity, storedValues) && isFinalRecord(entity, values);
  const payloadFields = isSigning ? Object.keys(values) : expandMergeGroups(entity, changedFields);
  await saveUpserts(context, entity, [{ record, storedValues, payloadFields }]);
  if (entity === 'property' && changedFields.includes('assignedUserId')) {
    await movePlannedAppointments(context, id, values.assignedUserId as string);
  }
  return record;
}

/** The server does the same, but the calendar must be right while the master is offline. */
async function movePlannedAppointments(
  context: WriteContext,
  propertyId: string,
  userId: string,
): Promise<void> {
  const appointments = await context.db
    .selectFrom('appointment')
    .innerJoin('user', 'user.id', 'appointment.userId')
    .select('appointment.id')
    .where('propertyId', '=', propertyId)
    .where('status', '=', 'planned')
    .where('user.role', '=', 'employee')
    .execute();
  for (const { id } of appointments) await updateRecord(context, 'appointment', id, { userId });
}

/** One operation is enough, because the server cascades in the same way. */
async function deleteRecord(context: WriteContext, entity: EntityName, id: string): Promise<void> {
  const stored = await findRecord(context.db, entity, id);
  if (!stored) return;
  const deletedIds = await deleteWithDependants(context.db, entity, [stored]);
  const values = getValues(stored);
  await enqueueOperations(context, [
    {
      entity,
      recordId: id,
      op: 'delete',
      isCreate: false,
      baseVersion: stored.version,
      payload: { deletedIds },
      earlierValues: values,
      values,
      fileKeys: [],
    },
  ]);
  await refreshParentRollups(context.db, entity, [stored]);
}
