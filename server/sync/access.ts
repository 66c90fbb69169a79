import { getEntity, type EntityName } from '../../src/domain/entities/registry';
import type { UntypedValues } from '../../src/domain/entities/validation';
import { AppError } from '../../src/domain/errors/appError';
import { listChangedFields } from '../../src/domain/sync/recordValues';
import type { Principal } from '../auth/principal';
import type { ServerDatabase } from '../database/database';
import type { Audience, WriteAction } from './tables';

export const EVERYONE = 'everyone';
export const MASTERS = 'masters';

export type Viewer = Pick<Principal, 'userId' | 'districtId' | 'role'>;

export function canReadRecord(
  viewer: Viewer,
  record: { districtId: string; audience: Audience },
): boolean {
  if (record.districtId !== viewer.districtId) return false;
  if (viewer.role === 'master') return true;
  return record.audience.includes(viewer.userId) || record.audience.includes(EVERYONE);
}

export function createNotAssignedError(): AppError {
  return new AppError('notAssigned', 'Not assigned to you');
}

/** An employee writes only under a property. `values` may be incomplete. */
export function isActionPermitted(
  viewer: Viewer,
  entity: EntityName,
  action: WriteAction,
  values: UntypedValues,
): boolean {
  const { scope, serverOnlyActions, masterOnly } = getEntity(entity);
  if (serverOnlyActions?.includes(action)) return false;
  if (viewer.role === 'master') return true;
  if (masterOnly) return false;
  return (scope === 'property' || scope === 'user') && values.propertyId !== null;
}

export function checkActionPermitted(
  viewer: Viewer,
  entity: EntityName,
  action: WriteAction,
  values: UntypedValues,
): void {
  if (!isActionPermitted(viewer, entity, action, values)) {
    throw new AppError('forbidden', `The role ${viewer.role} may not ${action} this ${entity}`);
  }
}

/** The values that the master's fields have in a record that an employee creates. */
export function getInitialMasterValues(viewer: Viewer, entity: EntityName): UntypedValues {
  const { fields, masterFields = [] } = getEntity(entity);
  const entries = masterFields.map((name) => {
    const field = fields[name];
    return [name, field && 'defaultValue' in field ? field.defaultValue : viewer.userId];
  });
  return Object.fromEntries(entries);
}

/** Throws if an employee's `changes` differ from `values` in a field that only a master sets. */
export function checkMasterFields(
  viewer: Viewer,
  entity: EntityName,
  values: UntypedValues,
  changes: UntypedValues,
): void {
  if (viewer.role === 'master') return;
  const { masterFields = [] } = getEntity(entity);
  const name = listChangedFields(values, changes).find((name) => masterFields.includes(name));
  if (name) throw new AppError('forbidden', `Only a master may set ${entity}.${name}`);
}

/** Throws if an employee's `values` say that someone else did the work. */
export function checkAuthorField(viewer: Viewer, entity: EntityName, values: UntypedValues): void {
  const { authorField } = getEntity(entity);
  const authorId = authorField && values[authorField];
  if (viewer.role === 'master' || !authorId || authorId === viewer.userId) return;
  throw new AppError(
    'forbidden',
    `${entity}.${authorField}: employee ${viewer.userId} may not name ${authorId}`,
  );
}

export async function isFormerAssignee(
  db: ServerDatabase,
  userId: string,
  recordId: string,
  entity: 'property' | 'appointment' = 'property',
): Promise<boolean> {
  const eviction = await db
    .selectFrom('eviction')
    .select('stamp')
    .where('entity', '=', entity)
    .where('recordId', '=', recordId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return eviction !== undefined;
}
