import { getEntity } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { isFinalRecord } from '../../../src/domain/sync/finality';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import type { RecordState } from '../write/recordState';
import type { PushContext } from './pushContext';
import { getFlagId } from './reviewFlags';

// Late work reaches the server after its property was reassigned or deleted.

/** The queue that created a late record may go on to edit or delete it. */
export async function isOwnLateRecord(
  { unit, principal }: PushContext,
  reference: RecordReference,
): Promise<boolean> {
  const flag = await unit.cache.findState('reviewFlag', getFlagId(reference, 'reassigned'));
  if (!flag) return false;
  const { userId, reviewedAt } = flag.values;
  return userId === principal.userId && reviewedAt === null;
}

/** Whether `payload` only adds the PDF to a document that the same user issued. */
export async function isOwnDocumentFile(
  { unit, principal }: PushContext,
  state: RecordState,
  payload: UntypedValues,
): Promise<boolean> {
  const writeOnceFields = getEntity(state.entity).writeOnceFields ?? [];
  if (!isFinalRecord(state.entity, state.values)) return false;
  if (Object.keys(payload).some((name) => !writeOnceFields.includes(name))) return false;
  const creation = await unit.db
    .selectFrom('history')
    .select('version')
    .where('entity', '=', state.entity)
    .where('recordId', '=', state.recordId)
    .where('action', '=', 'create')
    .where('userId', '=', principal.userId)
    .executeTakeFirst();
  return creation !== undefined;
}
