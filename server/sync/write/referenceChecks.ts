import { sql } from 'kysely';
import { getEntity, type EntityName } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import { listReferencesFrom, type ReferenceField } from '../../../src/domain/sync/references';
import { createNotAssignedError } from '../access';
import { getStatePropertyId, isDeleted, isRecordId, type RecordState } from './recordState';
import type { UnitOfWork } from './unitOfWork';

interface ReferenceValue {
  field: ReferenceField;
  targetId: string;
}

/** The references that validated `values` hold. */
export function listReferenceValues(entity: EntityName, values: UntypedValues): ReferenceValue[] {
  return listReferencesFrom(entity).flatMap((field) => {
    const targetId = values[field.name];
    return typeof targetId === 'string' ? { field, targetId } : [];
  });
}

/** Reads in a few queries what writing validated `values` to the records would read one by one. */
export async function preloadRecords(
  unit: UnitOfWork,
  writes: (RecordReference & { values: UntypedValues })[],
): Promise<void> {
  const targets = writes.flatMap(({ entity, values }) => listTargets(entity, values));
  const references = [...writes, ...targets];
  await unit.cache.loadRecords(references);

  const properties: RecordReference[] = [];
  for (const { entity, recordId } of references) {
    const state = await unit.cache.findState(entity, recordId);
    const propertyId = state && getStatePropertyId(state);
    if (propertyId) properties.push({ entity: 'property', recordId: propertyId });
  }
  await unit.cache.loadRecords(properties);

  const reassignedIds: string[] = [];
  for (const { entity, recordId, values } of writes) {
    if (entity !== 'property' || !values.assignedUserId) continue;
    const state = await unit.cache.findState(entity, recordId);
    if (state && state.values.assignedUserId !== values.assignedUserId)
      reassignedIds.push(recordId);
  }
  await unit.cache.loadPropertyRecords(reassignedIds, ['appointment']);
}

function listTargets(entity: EntityName, values: UntypedValues): RecordReference[] {
  return listReferenceValues(entity, values).map(({ field, targetId }) => ({
    entity: field.target,
    recordId: targetId,
  }));
}

/** Adds the parent's `propertyId` to the input of a new record that names only its parent. */
export async function addPropertyId(
  unit: UnitOfWork,
  entity: EntityName,
  input: UntypedValues,
): Promise<UntypedValues> {
  if (input.propertyId !== undefined) return input;
  const parent = listReferenceValues(entity, input).find(
    ({ field, targetId }) => field.onDelete === 'cascade' && isRecordId(field.target, targetId),
  );
  if (!parent) return input;
  const parentState = await unit.cache.findState(parent.field.target, parent.targetId);
  if (!parentState) throw createMissingReferenceError(parent);
  return { ...input, propertyId: getStatePropertyId(parentState) };
}

/** The property or its tombstone, of any district. */
export async function getReferencedProperty(
  unit: UnitOfWork,
  propertyId: string,
): Promise<RecordState> {
  const property = await unit.cache.findState('property', propertyId);
  if (!property) throw new AppError('missingReference', `property ${propertyId} does not exist`);
  return property;
}

/** Throws unless every reference in `values` lies in the unit's district and in the property. */
export async function checkReferences(
  unit: UnitOfWork,
  entity: EntityName,
  propertyId: string | null,
  values: UntypedValues,
): Promise<void> {
  for (const reference of listReferenceValues(entity, values)) {
    const { field, targetId } = reference;
    const target = await unit.cache.findState(field.target, targetId);
    if (!target) {
      // After a restore the target may still be on its way from a device, or be a lost account.
      if (unit.recovery && field.onDelete !== 'cascade') continue;
      throw createMissingReferenceError(reference);
    }
    if (target.districtId !== unit.districtId) throw createNotAssignedError();
    if (!(await isInProperty(unit, target, propertyId))) {
      throw new AppError(
        'invalidReference',
        `${entity}.${field.name}: ${field.target} ${targetId} belongs to another property`,
      );
    }
    if (isDeleted(target) && field.onDelete !== 'keep')
      throw createMissingReferenceError(reference);
  }
}

/** An appointment can move to another property. Work that was done for it before stays valid. */
async function isInProperty(
  unit: UnitOfWork,
  target: RecordState,
  propertyId: string | null,
): Promise<boolean> {
  const targetPropertyId = getStatePropertyId(target);
  if (targetPropertyId === null || targetPropertyId === propertyId) return true;
  if (getEntity(target.entity).scope !== 'user') return false;
  const hasUnsavedMove = unit.transitions.some(
    ({ before }) => before?.recordId === target.recordId && before.values.propertyId === propertyId,
  );
  if (unit.recovery || hasUnsavedMove) return true;
  const move = await unit.db
    .selectFrom('history')
    .select('version')
    .where('entity', '=', target.entity)
    .where('recordId', '=', target.recordId)
    .where(sql`"earlierValues" ->> 'propertyId'`, '=', propertyId)
    .executeTakeFirst();
  return move !== undefined;
}

function createMissingReferenceError({ field, targetId }: ReferenceValue): AppError {
  return new AppError(
    'missingReference',
    `${field.entity}.${field.name}: ${field.target} ${targetId} does not exist`,
  );
}
