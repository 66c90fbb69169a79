import type { EntityRecord } from '../entities/registry';

/** Whether a planned appointment of `user` lends them the property. A master can open all. */
export function requiresLoan(
  property: Pick<EntityRecord<'property'>, 'assignedUserId'>,
  user: Pick<EntityRecord<'user'>, 'id' | 'role'>,
): boolean {
  return user.role === 'employee' && property.assignedUserId !== user.id;
}

/** A master plans for the assignee. An employee plans for themselves, on a borrowed property too. */
export function proposeAppointmentUserId(
  planner: Pick<EntityRecord<'user'>, 'id' | 'role'>,
  property: Pick<EntityRecord<'property'>, 'assignedUserId'> | null | undefined,
): string {
  return planner.role === 'master' && property ? property.assignedUserId : planner.id;
}
