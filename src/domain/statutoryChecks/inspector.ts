import type { EntityValues } from '../entities/registry';
import type { CheckKind, InspectorPosition } from '../entities/statutoryCheck';

export type Inspector = Pick<EntityValues<'user'>, 'role' | 'isDeputy'>;

export function getInspectorPosition({ role, isDeputy }: Inspector): InspectorPosition {
  return role === 'employee' && isDeputy ? 'deputy' : role;
}

/** A deputy is appointed for the survey alone: SchfHwG § 11b. */
export function canPerformCheck(user: Inspector, kind: CheckKind): boolean {
  return user.role === 'master' || (user.isDeputy && kind === 'survey');
}

/** A deputy voids only their own survey. */
export function canVoidCheck(
  user: Pick<Inspector, 'role'> & { id: string },
  { userId }: EntityValues<'statutoryCheck'>,
): boolean {
  return user.role === 'master' || user.id === userId;
}
