import { getEntity, type EntityName, type EntityRecord } from '../../domain/entities/registry';
import {
  applyEntityRules,
  buildValues,
  validateFields,
  type UntypedValues,
} from '../../domain/entities/validation';
import { AppError } from '../../domain/errors/appError';
import { checkFinality, isFinalRecord } from '../../domain/sync/finality';
import { applyFieldMergers } from '../../domain/sync/merge';
import { checkRecordLimits } from '../../domain/sync/recordLimits';
import {
  expandMergeGroups,
  listChangedFields,
  listFileKeys,
  omitFields,
  pickFields,
} from '../../domain/sync/recordValues';
import type { Platform } from '../../ports/platform';
import { findRecord, getRecord } from '../queries/records';
import type { Database } from '../schema';
import type { RecordWriter } from '../store';
import { deleteWithDependants } from './cascade';
import { addLocalFiles } from './fileQueries';
import { dropOperations, enqueueOperation, findLocation } from './operationQueue';
import { listRefusedCreation } from './parkedOperations';
import { getValues, saveRow, type UntypedRecord } from './recordRows';

export type WriterDependencies = Pick<Platform, 'clock' | 'cryptography'>;

type WriteContext = WriterDependencies & { db: Database };

export function createRecordWriter(db: Database, dependencies: WriterDependencies): RecordWriter {
  const context = { ...dependencies, db };
  return {
    db,
    createRecord: <Name extends EntityName>(entity: Name, input: { id?: string }) =>
      createRecord(context, entity, input) as Promise<EntityRecord<Name>>,
    updateRecord: <Name extends EntityName>(entity: Name, id: string, changes: UntypedValues) =>
      updateRecord(context, entity, id, changes) as Promise<EntityRecord<Name>>,
    deleteRecord: (entity, id) => deleteRecord(context, entity, id),
  };
}

async function createRecord(
  context: WriteContext,
  entity: EntityName,
  { id, ...input }: { id?: string },
): Promise<UntypedRecord> {
  if (await findRecord(context.db, entity, id)) {
    throw new AppError('recordExists', `${entity} ${id} already exists`);
  }
  const values: UntypedValues = buildValues(entity, input);
  const record = { id: id ?? context.cryptography.createUuid(), version: 0 };
  return saveUpsert(context, entity, record, null, values, Object.keys(values));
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

  // The server does not know a record whose creation it refused, so a correction creates it anew.
  const refusedSequences = stored.version === 0 ? await listRefusedCreation(db, entity, id) : [];
  if (refusedSequences.length > 0) {
    await dropOperations(db, refusedSequences);
    return saveUpsert(context, entity, stored, null, values, Object.keys(values));
  }

  const isSigning = !isFinalRecord(entity, storedValues) && isFinalRecord(entity, values);
  const payloadFields = isSigning ? Object.keys(values) : expandMergeGroups(entity, changedFields);
  const record = await saveUpsert(context, entity, stored, storedValues, values, payloadFields);
  if (entity === 'property' && changedFields.includes('assignedUserId')) {
    await movePlannedAppointments(context, id, values.assignedUserId as string);
  }
  return record;
}

/** `storedValues` is null for a new record. */
async function saveUpsert(
  { db, clock, cryptography }: WriteContext,
  entity: EntityName,
  { id, version }: Pick<UntypedRecord, 'id' | 'version'>,
  storedValues: UntypedValues | null,
  values: UntypedValues,
  payloadFields: string[],
): Promise<UntypedRecord> {
  checkRecordLimits(entity, values);
  const record = { id, version, updatedAt: clock.getNow().toISOString(), ...values };
  await saveRow(db, entity, record);

  const { serverFields = [] } = getEntity(entity);
  const payload = omitFields(pickFields(values, payloadFields), serverFields);
  const storedFileKeys = listFileKeys(entity, storedValues ?? {});
  const newFileKeys = listFileKeys(entity, values).filter((key) => !storedFileKeys.includes(key));
  await addLocalFiles(db, newFileKeys);
  await enqueueOperation(
    db,
    {
      id: cryptography.createUuid(),
      entity,
      recordId: id,
      op: 'upsert',
      isCreate: storedValues === null,
      baseVersion: version,
      payload,
      earlierValues: pickFields(storedValues ?? {}, Object.keys(payload)),
      createdAt: record.updatedAt,
      ...(await findLocation(db, entity, id, values)),
    },
    newFileKeys,
  );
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
async function deleteRecord(
  { db, clock, cryptography }: WriteContext,
  entity: EntityName,
  id: string,
): Promise<void> {
  const stored = await findRecord(db, entity, id);
  if (!stored) return;
  const location = await findLocation(db, entity, id, stored);
  const deletedIds = await deleteWithDependants(db, entity, [stored]);
  await enqueueOperation(
    db,
    {
      id: cryptography.createUuid(),
      entity,
      recordId: id,
      op: 'delete',
      isCreate: false,
      baseVersion: stored.version,
      payload: { deletedIds },
      earlierValues: getValues(stored),
      createdAt: clock.getNow().toISOString(),
      ...location,
    },
    [],
  );
}
