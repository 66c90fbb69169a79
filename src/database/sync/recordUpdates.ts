import type { EntityName } from '../../domain/entities/registry';
import {
  applyEntityRules,
  validateFields,
  type UntypedValues,
} from '../../domain/entities/validation';
import { AppError } from '../../domain/errors/appError';
import { checkFinality, isFinalRecord } from '../../domain/sync/finality';
import { applyFieldMergers } from '../../domain/sync/merge';
import { expandMergeGroups, listChangedFields, pickFields } from '../../domain/sync/recordValues';
import { listRecords } from '../queries/records';
import { listAssigneeAppointmentIds } from '../queries/transfers';
import type { EditOrigin } from '../store';
import { dropOperations } from './operationQueue';
import { getValues, type UntypedRecord } from './recordRows';
import type { WriteContext } from './recordWriter';
import { listRefusedCreation } from './refusedOperations';
import { describeCreation, saveUpserts, type Upsert } from './upserts';

/** Applies the same changes to each record, and returns the records in no particular order. */
export async function updateRecords(
  context: WriteContext,
  entity: EntityName,
  ids: string[],
  input: UntypedValues,
): Promise<UntypedRecord[]> {
  const changes = validateFields(entity, input);
  const storedRecords = await listRecords(context.db, entity, ids);
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  const missingId = ids.find((id) => !storedIds.has(id));
  if (missingId !== undefined) {
    throw new AppError('recordNotFound', `${entity} ${missingId} is not on this device`);
  }

  const upserts: Upsert[] = [];
  const records: UntypedRecord[] = [];
  for (const stored of storedRecords) {
    const upsert = await prepareUpdate(context, entity, stored, changes);
    if (upsert) upserts.push(upsert);
    records.push(upsert?.record ?? stored);
  }
  if (upserts.length === 0) return records;
  const isReassignment = entity === 'property' && 'assignedUserId' in changes;
  const appointmentIds = isReassignment ? await listAssigneeAppointmentIds(context.db, ids) : [];
  await saveUpserts(context, entity, upserts);
  // The server does the same, but the calendar must be right while the master is offline.
  if (appointmentIds.length > 0) {
    await updateRecords(context, 'appointment', appointmentIds, { userId: changes.assignedUserId });
  }
  return records;
}

/** Null if `validatedChanges` change nothing. */
async function prepareUpdate(
  { db, clock, editOrigin }: WriteContext,
  entity: EntityName,
  stored: UntypedRecord,
  validatedChanges: UntypedValues,
): Promise<Upsert | null> {
  const storedValues = getValues(stored);
  const changes = applyFieldMergers(entity, storedValues, validatedChanges);
  const changedFields = listChangedFields(storedValues, changes);
  if (changedFields.length === 0) return null;
  checkFinality(entity, storedValues, changes);
  const values: UntypedValues = applyEntityRules(entity, { ...storedValues, ...changes });
  const record = { ...stored, ...values, updatedAt: clock.getNow().toISOString() };

  // The server does not know a record whose creation it refused, so a correction creates it anew.
  const refusedSequences =
    stored.version === 0 ? await listRefusedCreation(db, entity, stored.id) : [];
  if (refusedSequences.length > 0) {
    await dropOperations(db, refusedSequences);
    return describeCreation(record);
  }

  const isSigning = !isFinalRecord(entity, storedValues) && isFinalRecord(entity, values);
  const payloadFields = isSigning ? Object.keys(values) : expandMergeGroups(entity, changedFields);
  const baseVersion = getBaseVersion(stored, payloadFields, editOrigin);
  return { record, storedValues, payloadFields, baseVersion };
}

/** The older version makes the server apply its conflict rules to values that a form never showed. */
function getBaseVersion(
  stored: UntypedRecord,
  payloadFields: string[],
  editOrigin: EditOrigin | undefined,
): number {
  if (editOrigin?.recordId !== stored.id) return stored.version;
  const unseenFields = listChangedFields(editOrigin.seenValues, pickFields(stored, payloadFields));
  return unseenFields.length > 0 ? editOrigin.version : stored.version;
}
