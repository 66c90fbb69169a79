import { getEntity, type EntityName } from '../../../src/domain/entities/registry';
import type { UserRole } from '../../../src/domain/entities/user';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import { EVERYONE, MASTERS } from '../access';
import type { Audience } from '../tables';
import { isDeleted, type RecordState } from './recordState';
import type { UnitOfWork } from './unitOfWork';

/** Who receives a record with `values`, besides the masters. */
export async function getAudience(
  unit: UnitOfWork,
  { entity, recordId }: RecordReference,
  values: UntypedValues,
): Promise<Audience> {
  const { scope, staysWithUser, isHiddenFromEmployees } = getEntity(entity);
  if (scope === 'master') return [MASTERS];
  if (scope === 'user') return [values.userId as string];
  if (entity === 'property') {
    const stored = await unit.cache.findState(entity, recordId);
    const borrowerIds = stored ? listBorrowerIds(stored) : [];
    return [...new Set([values.assignedUserId as string, ...borrowerIds])];
  }
  if (typeof values.propertyId !== 'string') {
    return [isHiddenFromEmployees?.(values) ? MASTERS : EVERYONE];
  }
  const { audience } = await unit.cache.getState('property', values.propertyId);
  if (!staysWithUser || typeof values.userId !== 'string') return audience;
  return [...new Set([...audience, values.userId])];
}

export function isSameAudience(left: Audience, right: Audience): boolean {
  return left.length === right.length && left.every((userId) => right.includes(userId));
}

export function listBorrowerIds(property: RecordState): string[] {
  return property.audience.filter((userId) => userId !== property.values.assignedUserId);
}

/** Whether the record is a planned appointment whose user cannot open its property. */
export async function needsLoan(
  unit: UnitOfWork,
  entity: EntityName,
  { status, userId, propertyId }: UntypedValues,
): Promise<boolean> {
  if (entity !== 'appointment' || status !== 'planned') return false;
  const property = await unit.cache.getState('property', propertyId as string);
  if (property.audience.includes(userId as string)) return false;
  return (await findRole(unit, userId as string)) !== 'master';
}

async function findRole(unit: UnitOfWork, userId: string): Promise<UserRole | undefined> {
  return (await unit.cache.findState('user', userId))?.values.role as UserRole | undefined;
}

/** An employee cannot lend a property, and an account that a restore has lost cannot borrow one. */
export async function canLendProperty(unit: UnitOfWork, borrowerId: string): Promise<boolean> {
  const authorId = unit.author.userId;
  if (authorId && (await findRole(unit, authorId)) === 'employee') return false;
  return (await findRole(unit, borrowerId)) !== undefined;
}

/** Returns the values of an appointment with the assignee of its property as the user. */
export async function applyPropertyAssignee(
  unit: UnitOfWork,
  values: UntypedValues,
): Promise<UntypedValues> {
  const property = await unit.cache.getState('property', values.propertyId as string);
  return { ...values, userId: property.values.assignedUserId };
}

/** Hands the planned appointments of an employee who had the property to its new assignee. */
export async function transferAppointments(
  unit: UnitOfWork,
  property: RecordState,
  formerAssigneeId: string,
): Promise<void> {
  if ((await findRole(unit, formerAssigneeId)) === 'master') return;
  const userId = property.values.assignedUserId as string;
  for (const state of await unit.cache.listPropertyStates(property.recordId, ['appointment'])) {
    const { values } = state;
    const isPlanned = values.status === 'planned' && !isDeleted(state);
    if (isPlanned && values.userId === formerAssigneeId) {
      unit.addVersion(state, { ...state, values: { ...values, userId }, audience: [userId] });
    }
  }
}
