import { getEntity } from '../../../src/domain/entities/registry';
import { buildValues, type UntypedValues } from '../../../src/domain/entities/validation';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import { getPropertyId } from '../../../src/domain/sync/recordValues';
import {
  canReadRecord,
  checkActionPermitted,
  checkAuthorField,
  checkMasterFields,
  createNotAssignedError,
  getInitialMasterValues,
  isFormerAssignee,
} from '../access';
import { checkPropertyUnchanged, resolveDeletedReferences, saveValues } from '../write/mutations';
import { isDeleted, type RecordState } from '../write/recordState';
import { addPropertyId, getReferencedProperty } from '../write/referenceChecks';
import { hasFlaggedSource } from './lateWork';
import type { PushContext } from './pushContext';
import { flagForReview } from './reviewFlags';

/** Creates a record that has no row, though it may have a tombstone. */
export async function applyCreate(
  push: PushContext,
  reference: RecordReference,
  input: UntypedValues,
  minimumVersion?: number,
): Promise<RecordState> {
  const { unit, principal } = push;
  const { entity, recordId } = reference;
  checkActionPermitted(principal, entity, 'create', input);
  const values: UntypedValues = buildValues(entity, await addPropertyId(unit, entity, input));
  // Only the defaults reveal a document that belongs to no property.
  checkActionPermitted(principal, entity, 'create', values);
  await checkTombstoneAccess(push, reference, values);
  const propertyId = entity === 'property' ? null : getPropertyId(entity, recordId, values);
  const property = propertyId === null ? null : await getWritableProperty(push, propertyId);
  checkMasterFields(principal, entity, getInitialMasterValues(principal, entity), values);
  // A device's copies include the work of colleagues.
  if (!unit.recovery) checkAuthorField(principal, entity, values);
  return property
    ? createUnderProperty(push, reference, values, property, minimumVersion)
    : saveValues(unit, reference, values, minimumVersion);
}

async function createUnderProperty(
  push: PushContext,
  reference: RecordReference,
  input: UntypedValues,
  property: RecordState,
  minimumVersion?: number,
): Promise<RecordState> {
  const { unit, principal, restoredPropertyIds } = push;
  if (isDeleted(property)) restoredPropertyIds.add(property.recordId);
  const transitionCount = unit.transitions.length;
  const values = await resolveDeletedReferences(unit, reference.entity, input);
  const wasDeleted =
    unit.transitions.length > transitionCount || restoredPropertyIds.has(property.recordId);
  const wasReassigned = !canReadRecord(principal, property);

  const state = await saveValues(unit, reference, values, minimumVersion);
  const reason = wasReassigned ? 'reassigned' : 'deleted';
  if ((wasReassigned || wasDeleted) && !(await hasFlaggedSource(push, state, reason))) {
    await flagForReview(push, state, property.recordId, reason);
  }
  return state;
}

/** A former assignee may have worked offline, so they can still add records. */
async function getWritableProperty(
  { unit, principal }: PushContext,
  propertyId: string,
): Promise<RecordState> {
  const property = await getReferencedProperty(unit, propertyId);
  if (canReadRecord(principal, property)) return property;
  if (await isFormerAssignee(unit.db, principal.userId, propertyId)) return property;
  throw createNotAssignedError();
}

/** The id of a deleted record stays with the property or the user that it belonged to. */
async function checkTombstoneAccess(
  { unit, principal }: PushContext,
  { entity, recordId }: RecordReference,
  values: UntypedValues,
): Promise<void> {
  const tombstone = await unit.cache.findState(entity, recordId);
  if (!tombstone) return;
  const followsProperty = entity !== 'property' && getEntity(entity).scope === 'property';
  const isSameProperty = followsProperty && tombstone.values.propertyId === values.propertyId;
  const isSameDistrict = tombstone.districtId === unit.districtId;
  if (!canReadRecord(principal, tombstone) && !(isSameProperty && isSameDistrict)) {
    throw createNotAssignedError();
  }
  checkPropertyUnchanged(tombstone, values);
}
