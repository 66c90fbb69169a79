import { deriveRecordId } from '../../../src/domain/entities/recordId';
import { getEntity } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import { isFinalRecord } from '../../../src/domain/sync/finality';
import { mergeEdit } from '../../../src/domain/sync/merge';
import { listChangedFields } from '../../../src/domain/sync/recordValues';
import {
  canReadRecord,
  checkActionPermitted,
  checkMasterFields,
  createNotAssignedError,
} from '../access';
import { findBaseValues, isOwnEntry } from '../history';
import { updateValues } from '../write/mutations';
import { getStatePropertyId, type RecordState } from '../write/recordState';
import { getReferencedProperty } from '../write/referenceChecks';
import { applyCreate } from './applyCreate';
import { isOwnDocumentFile, isOwnLateRecord } from './lateWork';
import { listLaterEntries, type Operation, type Outcome, type PushContext } from './pushContext';

/** Applies an upsert to a record that exists. */
export async function applyEdit(
  push: PushContext,
  operation: Operation,
  state: RecordState,
): Promise<Outcome> {
  const { unit, principal } = push;
  const { entity, payload } = operation;
  await checkEditAccess(push, operation, state);
  const entries = listLaterEntries(push, operation);
  if (entries.every((entry) => isOwnEntry(entry, principal.deviceId))) {
    return { status: 'applied', version: (await updateValues(unit, state, payload)).version };
  }
  if (listChangedFields(state.values, payload).length === 0) {
    return { status: 'merged', version: state.version };
  }
  if (getEntity(entity).serverWinsConflicts)
    return { status: 'superseded', version: state.version };

  const baseValues = findBaseValues(state, entries, principal.deviceId);
  const signedValues = findSignedValues(state, baseValues, payload);
  if (signedValues && isFinalRecord(entity, state.values)) {
    return saveSecondDocument(push, state, signedValues);
  }
  const { changes, overwritten } = signedValues
    ? { changes: signedValues, overwritten: {} }
    : mergeEdit(entity, state.values, baseValues, payload);
  const hasConflict = Object.keys(overwritten).length > 0;
  // A former assignee may neither overwrite nor learn what the new assignee wrote.
  if (hasConflict && !canReadRecord(principal, state)) throw createNotAssignedError();
  const { version } = await updateValues(unit, state, changes);
  return { status: 'merged', version, ...(hasConflict && { overwritten }) };
}

/** Of the edits of a deleted record, only the signing of a draft stands. */
export async function applyEditToDeleted(
  push: PushContext,
  operation: Operation,
  tombstone: RecordState,
): Promise<Outcome> {
  const { principal } = push;
  const entries = listLaterEntries(push, operation);
  const baseValues = findBaseValues(tombstone, entries, principal.deviceId);
  const signedValues = findSignedValues(tombstone, baseValues, operation.payload);
  if (signedValues) {
    const { version } = await applyCreate(push, tombstone, signedValues);
    return { status: 'merged', version };
  }
  const isPropertyDeleted = tombstone.deletedWithId === getStatePropertyId(tombstone);
  if (!canReadRecord(principal, tombstone) || (isPropertyDeleted && principal.role !== 'master')) {
    throw createNotAssignedError();
  }
  throw new AppError('recordDeleted', `${tombstone.entity} ${tombstone.recordId} was deleted`);
}

export async function checkEditAccess(
  push: PushContext,
  { entity, baseVersion, payload }: Operation,
  state: RecordState,
): Promise<void> {
  const { unit, principal } = push;
  const hasAccess =
    canReadRecord(principal, state) ||
    (await isOwnLateRecord(push, state)) ||
    (await isOwnDocumentFile(push, state, payload));
  if (!hasAccess) throw createNotAssignedError();
  const isRepeatedCreate =
    baseVersion === 0 && listChangedFields(state.values, payload).length === 0;
  checkActionPermitted(principal, entity, isRepeatedCreate ? 'create' : 'update', state.values);
  checkMasterFields(principal, entity, state.values, payload);
  if (typeof payload.propertyId === 'string' && payload.propertyId !== state.values.propertyId) {
    const property = await getReferencedProperty(unit, payload.propertyId);
    if (!canReadRecord(principal, property)) throw createNotAssignedError();
  }
}

/** If `payload` signs or issues a draft: the whole document as the customer saw it. */
function findSignedValues(
  { entity, values }: RecordState,
  baseValues: UntypedValues,
  payload: UntypedValues,
): UntypedValues | null {
  const draftValues = { ...values, ...baseValues };
  const signedValues = { ...draftValues, ...payload };
  const isSigning = !isFinalRecord(entity, draftValues) && isFinalRecord(entity, signedValues);
  return isSigning ? signedValues : null;
}

/** Another device signed the same draft first, so this device's document gets an id of its own. */
async function saveSecondDocument(
  push: PushContext,
  { entity, recordId: draftId }: RecordState,
  values: UntypedValues,
): Promise<Outcome> {
  const recordId = deriveRecordId(draftId, push.principal.deviceId);
  const existing = await push.unit.cache.findState(entity, recordId);
  if (existing && !canReadRecord(push.principal, existing)) throw createNotAssignedError();
  const { version } = existing
    ? await updateValues(push.unit, existing, values)
    : await applyCreate(push, { entity, recordId }, values);
  return { status: 'merged', version, recordId };
}
