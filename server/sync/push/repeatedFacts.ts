import { canReadRecord, createNotAssignedError, isFormerAssignee } from '../access';
import { getStatePropertyId, type RecordState } from '../write/recordState';
import type { Outcome, PushContext } from './pushContext';

/**
 * Answers the creation of an append-only record that exists. Its id is derived, so another device
 * or a migration can have written it first, and that copy stands.
 */
export async function acknowledgeRepeatedFact(
  { unit, principal }: PushContext,
  state: RecordState,
): Promise<Outcome> {
  const propertyId = getStatePropertyId(state);
  const hasAccess =
    canReadRecord(principal, state) ||
    (propertyId !== null && (await isFormerAssignee(unit.db, principal.userId, propertyId)));
  if (!hasAccess) throw createNotAssignedError();
  return { status: 'merged', version: state.version };
}
