import { deriveRecordId } from '../../../src/domain/entities/recordId';
import { getEntity } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import { isFinalRecord } from '../../../src/domain/sync/finality';
import { mergeEdit } from '../../../src/domain/sync/merge';
import { listChangedFields, pickFields } from '../../../src/domain/sync/recordValues';
import {
  canReadRecord,
  checkActionPermitted,
  checkAuthorField,
  checkMasterFields,
  createNotAssignedError,
} from '../access';
import { findBaseValues, isOwnEntry } from '../history';
import { undoDeletion, updateValues } from '../write/mutations';
import { getStatePropertyId, type RecordState } from '../write/recordState';
import { getReferencedProperty } from '../write/referenceChecks';
import { applyCreate } from './applyCreate';
import {
  isEvictionPending,
  isFormerRecipient,
  isOwnDocumentFile,
  isOwnLateRecord,
} from './lateWork';
import { listLaterEntries, type Operation, type Outcome, type PushContext } from './pushContext';
import { flagForReview } from './reviewFlags';

/** Applies an upsert to a record that exists. */
export async function applyEdit(
  push: PushContext,
  operation: Operation,
  state: RecordState,
): Promise<Outcome> {
  if (!(await hasEditAccess(push, operation, state))) return applyLateEdit(push, operation, state);
  await checkEditPermitted(push, operation, state);
  return mergeOperation(push, operation, state);
}

/** An edit stands if it was made before the device knew that its user had lost the record. */
async function applyLateEdit(
  push: PushContext,
  operation: Operation,
  state: RecordState,
): Promise<Outcome> {
  const { payload } = operation;
  if (!(await isFormerRecipient(push, state))) throw createNotAssignedError();
  await checkEditPermitted(push, operation, state);
  // The server makes some edits itself, such as closing the appointment of a late visit.
  if (listChangedFields(state.values, payload).length === 0) {
    return { status: 'merged', version: state.version };
  }
  // What a customer has signed is accepted like a new record.
  const isSigning = findSignedValues(state, {}, payload) !== null;
  if (!isSigning && !(await isEvictionPending(push, state))) throw createNotAssignedError();

  const outcome = await mergeOperation(push, operation, state);
  const propertyId = getStatePropertyId(state) as string;
  if (isSigning) await flagForReview(push, state, propertyId, 'reassigned');
  else await flagForReview(push, state, propertyId, 'lateEdit', payload);
  return outcome;
}

async function mergeOperation(
  push: PushContext,
  operation: Operation,
  state: RecordState,
): Promise<Outcome> {
  const { unit, principal } = push;
  const { entity, payload } = operation;
  const entries = listLaterEntries(push, operation);
  if (entries.every((entry) => isOwnEntry(entry, principal.deviceId))) {
    return { status: 'applied', version: (await updateValues(unit, state, payload)).version };
  }
  if (listChangedFields(state.values, payload).length === 0) {
    return { status: 'merged', version: state.version };
  }
  if (getEntity(entity).serverWinsConflicts) {
    if (!canReadRecord(principal, state)) throw createNotAssignedError();
    return { status: 'superseded', version: state.version };
  }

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

/** The signing of a deleted draft stands, and an edit brings a deleted property back. */
export async function applyEditToDeleted(
  push: PushContext,
  operation: Operation,
  tombstone: RecordState,
): Promise<Outcome> {
  const { unit, principal } = push;
  const { entity, recordId, payload } = operation;
  const entries = listLaterEntries(push, operation);
  const baseValues = findBaseValues(tombstone, entries, principal.deviceId);
  const signedValues = findSignedValues(tombstone, baseValues, payload);
  if (signedValues) {
    const { version } = await applyCreate(push, tombstone, signedValues);
    return { status: 'merged', version };
  }
  if (!canReadRecord(principal, tombstone)) throw createNotAssignedError();
  const propertyId = getStatePropertyId(tombstone);
  const restoresProperty =
    propertyId !== null &&
    tombstone.deletedWithId === propertyId &&
    !getEntity(entity).serverWinsConflicts &&
    entries.some((entry) => entry.action === 'delete' && !isOwnEntry(entry, principal.deviceId));
  if (!restoresProperty) throw new AppError('recordDeleted', `${entity} ${recordId} was deleted`);

  await undoDeletion(unit, tombstone);
  const outcome = await applyEdit(push, operation, await unit.cache.getState(entity, recordId));
  await flagForReview(push, tombstone, propertyId, 'deleted', payload);
  return outcome;
}

export async function hasEditAccess(
  push: PushContext,
  { payload }: Operation,
  state: RecordState,
): Promise<boolean> {
  return (
    canReadRecord(push.principal, state) ||
    (await isOwnLateRecord(push, state)) ||
    isOwnDocumentFile(push, state, payload)
  );
}

export async function checkEditPermitted(
  { unit, principal }: PushContext,
  { entity, baseVersion, payload }: Operation,
  state: RecordState,
): Promise<void> {
  const isRepeatedCreate =
    baseVersion === 0 && listChangedFields(state.values, payload).length === 0;
  checkActionPermitted(principal, entity, isRepeatedCreate ? 'create' : 'update', state.values);
  checkMasterFields(principal, entity, state.values, payload);
  if (!unit.recovery) {
    const changes = pickFields(payload, listChangedFields(state.values, payload));
    checkAuthorField(principal, entity, findSignedValues(state, {}, payload) ?? changes);
  }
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
