import { SECRET_FIELDS } from '../../../src/domain/entities/notice';
import type { EntityValues } from '../../../src/domain/entities/registry';
import { getEntity } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import { isFinalRecord } from '../../../src/domain/sync/finality';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import { omitFields } from '../../../src/domain/sync/recordValues';
import { isFormerAssignee } from '../access';
import type { RecordState } from '../write/recordState';
import { getStatePropertyId, isDeleted } from '../write/recordState';
import type { Operation, Outcome, PushContext } from './pushContext';
import { flagForReview, getFlagId } from './reviewFlags';

// Late work reaches the server after its property was reassigned or deleted.
type LateReason = 'reassigned' | 'deleted';

/** The queue that created a late record may go on to edit or delete it. */
export function isOwnLateRecord(push: PushContext, reference: RecordReference): Promise<boolean> {
  return hasOwnOpenFlag(push, reference, 'reassigned');
}

/** The flag of a work entry's source covers the entry, since one source may have dozens. */
export async function hasFlaggedSource(
  push: PushContext,
  state: RecordState,
  reason: LateReason,
): Promise<boolean> {
  if (state.entity !== 'workEntry') return false;
  const { source, visitId, measurementId } = state.values as EntityValues<'workEntry'>;
  const hasUnnamedSource = source === 'detectorLog' || source === 'statutoryCheck';
  if (hasUnnamedSource && push.operations.some(({ entity }) => entity === source)) return true;
  if (visitId) return hasOwnOpenFlag(push, { entity: 'visit', recordId: visitId }, reason);
  if (!measurementId) return false;
  return hasOwnOpenFlag(push, { entity: 'measurement', recordId: measurementId }, reason);
}

async function hasOwnOpenFlag(
  { unit, principal }: PushContext,
  reference: RecordReference,
  reason: LateReason,
): Promise<boolean> {
  const flag = await unit.cache.findState('reviewFlag', getFlagId(reference, reason));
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

/** Whether the user once received the record, or the property that it follows. */
export async function isFormerRecipient(
  { unit, principal }: PushContext,
  state: RecordState,
): Promise<boolean> {
  if (state.entity === 'appointment') {
    return isFormerAssignee(unit.db, principal.userId, state.recordId, 'appointment');
  }
  const propertyId = getStatePropertyId(state);
  if (propertyId === null || getEntity(state.entity).scope !== 'property') return false;
  return isFormerAssignee(unit.db, principal.userId, propertyId);
}

/** Whether no pull has yet told the device that its user has lost the record. */
export async function isEvictionPending(
  { unit, principal }: PushContext,
  { entity, recordId }: RecordReference,
): Promise<boolean> {
  const eviction = await unit.db
    .selectFrom('eviction')
    .innerJoin('device', 'device.userId', 'eviction.userId')
    .select('eviction.stamp')
    .where('entity', '=', entity)
    .where('recordId', '=', recordId)
    .where('device.id', '=', principal.deviceId)
    .whereRef('eviction.stamp', '>', 'device.pulledStamp')
    .executeTakeFirst();
  return eviction !== undefined;
}

/** Runs `apply`. If that refuses a former recipient of the record, the master gets the operation. */
export async function forwardIfRefused(
  push: PushContext,
  { op, payload }: Operation,
  state: RecordState,
  apply: () => Promise<Outcome>,
): Promise<Outcome> {
  try {
    return await push.unit.runAtomically(apply);
  } catch (error) {
    if (!(error instanceof AppError) || error.code !== 'notAssigned') throw error;
    const isKnown = (await isFormerRecipient(push, state)) || (await isOwnLateRecord(push, state));
    if (!isKnown) throw error;
    const propertyId = getStatePropertyId(state) as string;
    if (isDeleted(await push.unit.cache.getState('property', propertyId))) throw error;

    if (op === 'delete') await flagForReview(push, state, propertyId, 'refusedDeletion');
    else
      await flagForReview(
        push,
        state,
        propertyId,
        'refusedEdit',
        omitFields(payload, SECRET_FIELDS),
      );
    const { code, message } = error;
    return { status: 'refused', version: 0, code, message, isForwarded: true };
  }
}
