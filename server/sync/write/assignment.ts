import { getEntity, type EntityName } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { EVERYONE, MASTERS } from '../access';
import type { Audience } from '../tables';
import { isDeleted, type RecordState } from './recordState';
import type { UnitOfWork } from './unitOfWork';

/** Who receives a record with `values`, besides the masters. */
export async function getAudience(
  unit: UnitOfWork,
  entity: EntityName,
  values: UntypedValues,
): Promise<Audience> {
  const { scope, staysWithUser } = getEntity(entity);
  if (scope === 'master') return [MASTERS];
  if (scope === 'user') return [values.userId as string];
  if (entity === 'property') return [values.assignedUserId as string];
  if (typeof values.propertyId !== 'string') return [EVERYONE];
  const { audience } = await unit.cache.getState('property', values.propertyId);
  if (!staysWithUser || typeof values.userId !== 'string') return audience;
  return [...new Set([...audience, values.userId])];
}

export function isSameAudience(left: Audience, right: Audience): boolean {
  return left.length === right.length && left.every((userId) => right.includes(userId));
}

async function getAssigneeId(unit: UnitOfWork, propertyId: string): Promise<string> {
  return (await unit.cache.getState('property', propertyId)).values.assignedUserId as string;
}

/** Whether the record is an employee's planned appointment on someone else's property. */
export async function isMisassignedAppointment(
  unit: UnitOfWork,
  entity: EntityName,
  { status, userId, propertyId }: UntypedValues,
): Promise<boolean> {
  if (entity !== 'appointment' || status !== 'planned') return false;
  if (userId === (await getAssigneeId(unit, propertyId as string))) return false;
  const user = await unit.cache.findState('user', userId as string);
  return user?.values.role !== 'master';
}

/** Returns `values`, in which a misassigned appointment is given to the property's assignee. */
export async function applyPropertyAssignee(
  unit: UnitOfWork,
  entity: EntityName,
  values: UntypedValues,
): Promise<UntypedValues> {
  if (!(await isMisassignedAppointment(unit, entity, values))) return values;
  return { ...values, userId: await getAssigneeId(unit, values.propertyId as string) };
}

/** Hands everything under a reassigned property to its new assignee. */
export async function transferPropertyRecords(
  unit: UnitOfWork,
  property: RecordState,
): Promise<void> {
  const assigneeId = property.values.assignedUserId as string;
  for (const state of await unit.cache.listPropertyStates(property.recordId)) {
    if (isDeleted(state)) continue;
    if (getEntity(state.entity).scope === 'property') {
      unit.restampRecord(state, await getAudience(unit, state.entity, state.values));
    } else if (await isMisassignedAppointment(unit, state.entity, state.values)) {
      const values = { ...state.values, userId: assigneeId };
      unit.addVersion(state, { ...state, values, audience: [assigneeId] });
    }
  }
}
