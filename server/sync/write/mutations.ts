import { ENTITY_NAMES, getEntity } from '../../../src/domain/entities/registry';
import {
  applyEntityRules,
  buildValues,
  type UntypedValues,
} from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import { checkDeletable, checkFinality, isFinalRecord } from '../../../src/domain/sync/finality';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import { checkRecordLimits } from '../../../src/domain/sync/recordLimits';
import {
  getPropertyId,
  listChangedFields,
  pickFields,
} from '../../../src/domain/sync/recordValues';
import { listDependentFields } from '../../../src/domain/sync/references';
import {
  applyPropertyAssignee,
  canLendProperty,
  getAudience,
  needsLoan,
  transferAppointments,
} from './assignment';
import { getStatePropertyId, isDeleted, type RecordState } from './recordState';
import { checkReferences, listReferenceValues } from './referenceChecks';
import { addServerValues } from './serverValues';
import type { UnitOfWork } from './unitOfWork';

/** Stores complete, validated `values` and enforces the rules that span records. */
export async function saveValues(
  unit: UnitOfWork,
  { entity, recordId }: RecordReference,
  values: UntypedValues,
  minimumVersion?: number,
): Promise<RecordState> {
  const before = await unit.cache.findState(entity, recordId);
  const liveValues = before && !isDeleted(before) ? before.values : null;
  const changes = liveValues ? pickFields(values, listChangedFields(liveValues, values)) : values;
  checkRecordLimits(entity, values);
  await checkReferences(unit, entity, getPropertyId(entity, recordId, values), changes);
  const isLoanRefused =
    (await needsLoan(unit, entity, values)) &&
    !(await canLendProperty(unit, values.userId as string));
  const permittedValues = isLoanRefused ? await applyPropertyAssignee(unit, values) : values;

  const storedValues = await addServerValues(
    unit,
    { entity, recordId, values: permittedValues },
    changes,
  );
  const audience = await getAudience(unit, { entity, recordId }, storedValues);
  const after = unit.addVersion(
    before,
    { entity, recordId, audience, values: storedValues, deletedWithId: null },
    minimumVersion,
  );
  if (entity === 'property' && before && before.values.assignedUserId !== values.assignedUserId) {
    await transferAppointments(unit, after, before.values.assignedUserId as string);
  }
  return after;
}

/** Applies validated `changes`. The version stays if they change nothing. */
export async function updateValues(
  unit: UnitOfWork,
  state: RecordState,
  changes: UntypedValues,
): Promise<RecordState> {
  const { entity } = state;
  const changedFields = listChangedFields(state.values, changes);
  if (changedFields.length === 0) return state;
  checkFinality(entity, state.values, changes);
  checkPropertyUnchanged(state, changes);
  return saveValues(unit, state, applyEntityRules(entity, { ...state.values, ...changes }));
}

export function checkPropertyUnchanged(state: RecordState, changes: UntypedValues): void {
  const isMoved = 'propertyId' in changes && changes.propertyId !== state.values.propertyId;
  if (isMoved && getEntity(state.entity).scope !== 'user') {
    throw new AppError('invalidReference', `${state.entity}.propertyId cannot be changed`);
  }
}

/** Replaces the record with a tombstone and follows each reference's `onDelete` rule. */
export async function deleteWithDependents(
  unit: UnitOfWork,
  state: RecordState,
  root: RecordReference = state,
): Promise<RecordState> {
  checkDeletable(root.entity, state.entity, state.values);
  const tombstone = unit.addVersion(state, { ...state, deletedWithId: root.recordId });
  const propertyId = getStatePropertyId(state);
  // Everything under a property refers to it directly, and keeps its other references.
  const isCoveredByRoot = root.entity === 'property' && state.entity !== 'property';
  if (propertyId === null || isCoveredByRoot) return tombstone;

  for (const { entity, name, onDelete } of listDependentFields(state.entity)) {
    const dependents = (await unit.cache.listPropertyStates(propertyId)).filter(
      (other) =>
        other.entity === entity && other.values[name] === state.recordId && !isDeleted(other),
    );
    for (const dependent of dependents) {
      if (onDelete === 'cascade') await deleteWithDependents(unit, dependent, root);
      else if (!isFinalRecord(entity, dependent.values)) {
        await updateValues(unit, dependent, { [name]: null });
      }
    }
  }
  return tombstone;
}

/**
 * Prepares `values` that were written before records they refer to were deleted: restores their
 * deleted parents and clears the references that the deletion would have cleared.
 */
export async function resolveDeletedReferences(
  unit: UnitOfWork,
  entity: RecordReference['entity'],
  values: UntypedValues,
): Promise<UntypedValues> {
  const resolvedValues = { ...values };
  for (const { field, targetId } of listReferenceValues(entity, values)) {
    const target = await unit.cache.findState(field.target, targetId);
    if (!target || !isDeleted(target) || target.districtId !== unit.districtId) continue;
    if (field.onDelete === 'cascade') await undoDeletion(unit, target);
    if (field.onDelete === 'clear') resolvedValues[field.name] = null;
  }
  return resolvedValues;
}

/** Restores the record with its parents and with everything that was deleted along with it. */
export async function undoDeletion(unit: UnitOfWork, tombstone: RecordState): Promise<void> {
  const propertyId = getStatePropertyId(tombstone) as string;
  const candidates = [
    await unit.cache.getState('property', propertyId),
    ...(await unit.cache.listPropertyStates(propertyId)),
  ];
  const group = candidates
    .filter((state) => state.deletedWithId === tombstone.deletedWithId)
    .sort((left, right) => ENTITY_NAMES.indexOf(left.entity) - ENTITY_NAMES.indexOf(right.entity));
  const groupIds = new Set(group.map(({ recordId }) => recordId));

  for (const state of group) {
    const { entity } = state;
    const outsideFields = listReferenceValues(entity, state.values)
      .filter(({ targetId }) => !groupIds.has(targetId))
      .map(({ field }) => field.name);
    const values = {
      // Adds the defaults of fields that are newer than the tombstone.
      ...buildValues(entity, state.values),
      ...(await resolveDeletedReferences(unit, entity, pickFields(state.values, outsideFields))),
    };
    const audience = await getAudience(unit, state, values);
    unit.addVersion(state, { ...state, values, audience, deletedWithId: null });
  }
}
