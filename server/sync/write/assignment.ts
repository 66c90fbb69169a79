import { getEntity, type EntityName } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { EVERYONE, MASTERS } from '../access';
import { isDeleted, type RecordState } from './recordState';
import type { UnitOfWork } from './unitOfWork';

/** Who receives a record with `values`, besides the masters. */
export async function getAudience(
  unit: UnitOfWork,
  entity: EntityName,
  values: UntypedValues,
): Promise<string> {
  const { scope } = getEntity(entity);
  if (scope === 'master') return MASTERS;
  if (scope === 'user') return values.userId as string;
  if (entity === 'property') return values.assignedUserId as string;
  return typeof values.propertyId === 'string' ? getHolderId(unit, values.propertyId) : EVERYONE;
}

async function getHolderId(unit: UnitOfWork, propertyId: string): Promise<string> {
  return (await unit.cache.getState('property', propertyId)).audience;
}

/** Whether the record is an employee's planned appointment on someone else's property. */
export async function isMisassignedAppointment(
  unit: UnitOfWork,
  entity: EntityName,
  { status, userId, propertyId }: UntypedValues,
): Promise<boolean> {
  if (entity !== 'appointment' || status !== 'planned') return false;
  if (userId === (await getHolderId(unit, propertyId as string))) return false;
  const user = await unit.cache.findState('user', userId as string);
  return user?.values.role !== 'master';
}

/** Returns `values`, in which a misassigned appointment is given to the property's holder. */
export async function assignToHolder(
  unit: UnitOfWork,
  entity: EntityName,
  values: UntypedValues,
): Promise<UntypedValues> {
  if (!(await isMisassignedAppointment(unit, entity, values))) return values;
  return { ...values, userId: await getHolderId(unit, values.propertyId as string) };
}

/** Hands everything under a reassigned property to its new holder. */
export async function transferPropertyRecords(
  unit: UnitOfWork,
  property: RecordState,
): Promise<void> {
  const holderId = property.audience;
  for (const state of await unit.cache.listPropertyStates(property.recordId)) {
    if (isDeleted(state)) continue;
    if (getEntity(state.entity).scope === 'property') {
      unit.restampRecord(state, holderId);
    } else if (await isMisassignedAppointment(unit, state.entity, state.values)) {
      const values = { ...state.values, userId: holderId };
      unit.addVersion(state, { ...state, values, audience: holderId });
    }
  }
}
