import { getEntity } from '../../../src/domain/entities/registry';
import { AppError } from '../../../src/domain/errors/appError';
import { canReadRecord, createNotAssignedError } from '../access';
import { applyRecovery } from '../restore/recovery';
import { isDeleted, type RecordState } from '../write/recordState';
import { applyCreate } from './applyCreate';
import { applyDelete } from './applyDelete';
import { applyEdit, applyEditToDeleted } from './applyEdit';
import { forwardIfRefused } from './lateWork';
import { type Operation, type Outcome, type PushContext } from './pushContext';
import { acknowledgeRepeatedFact } from './repeatedFacts';
import { applyRecordRules } from './rules/recordRules';

/** Throws an `AppError` to refuse the operation. */
export async function applyOperation(push: PushContext, operation: Operation): Promise<Outcome> {
  const { entity, recordId, op } = operation;
  const state = await push.unit.cache.findState(entity, recordId);
  if (state && state.districtId !== push.principal.districtId) throw createNotAssignedError();
  if (op === 'recover') return applyRecovery(push, operation, state);
  if (!state || canReadRecord(push.principal, state)) return applyChange(push, operation, state);
  return forwardIfRefused(push, operation, state, () => applyChange(push, operation, state));
}

async function applyChange(
  push: PushContext,
  operation: Operation,
  state: RecordState | null,
): Promise<Outcome> {
  const { entity, recordId, op } = operation;
  if (op === 'delete') return applyDelete(push, operation, state);
  const outcome = await applyUpsert(push, operation, state);
  await applyRecordRules(push, state, await push.unit.cache.getState(entity, recordId));
  return outcome;
}

async function applyUpsert(
  push: PushContext,
  operation: Operation,
  state: RecordState | null,
): Promise<Outcome> {
  const { entity, recordId, baseVersion, payload } = operation;
  if (state && !isDeleted(state)) {
    const isRepeatedFact = getEntity(entity).appendOnly && isWholeNewRecord(operation);
    return isRepeatedFact
      ? acknowledgeRepeatedFact(push, state)
      : applyEdit(push, operation, state);
  }
  if (state && !isWholeNewRecord(operation)) return applyEditToDeleted(push, operation, state);
  if (baseVersion > 0) throw new AppError('recordNotFound', `${entity} ${recordId} does not exist`);
  const { version } = await applyCreate(push, { entity, recordId }, payload);
  return { status: 'applied', version };
}

/** An edit that was queued before its record's creation was acknowledged has base version 0 too. */
function isWholeNewRecord({ entity, baseVersion, payload }: Operation): boolean {
  const hasRequiredFields = Object.entries(getEntity(entity).fields).every(
    ([name, field]) => name in payload || name === 'propertyId' || 'defaultValue' in field,
  );
  return baseVersion === 0 && hasRequiredFields;
}
