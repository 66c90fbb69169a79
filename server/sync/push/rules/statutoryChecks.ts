import type { EntityValues } from '../../../../src/domain/entities/registry';
import { listEffectiveRecords } from '../../../../src/domain/entities/voids';
import { canPerformCheck } from '../../../../src/domain/statutoryChecks/inspector';
import {
  findTooRecentSurveyDate,
  getFirstPartId,
  type StatutoryCheck,
} from '../../../../src/domain/statutoryChecks/surveyHistory';
import { toRecord, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';
import { listCurrentRecords } from './currentRecords';

/** A check always stands, because the owner may hold its certificate. Its breaches are flagged. */
export async function flagCheckBreaches(push: PushContext, state: RecordState): Promise<void> {
  const check = toRecord(state) as StatutoryCheck;
  const inspector = await push.unit.cache.getState('user', check.userId);
  if (!canPerformCheck(inspector.values as EntityValues<'user'>, check.kind)) {
    await flagForReview(push, state, check.propertyId, 'checkNotPermitted');
  }
  if (await isSurveyTooEarly(push, check)) {
    await flagForReview(push, state, check.propertyId, 'surveyTooEarly');
  }
}

async function isSurveyTooEarly(
  { unit, operations }: PushContext,
  { id, propertyId, kind, date, continuesId, voidsId }: StatutoryCheck,
): Promise<boolean> {
  const isVoided = operations.some(({ payload }) => payload.voidsId === id);
  if (kind !== 'survey' || continuesId || voidsId || isVoided) return false;
  const checks = listEffectiveRecords(await listCurrentRecords(unit, 'statutoryCheck', propertyId));
  const entries = listEffectiveRecords(await listCurrentRecords(unit, 'workEntry', propertyId));
  const otherChecks = checks.filter((other) => getFirstPartId(other) !== id);
  return findTooRecentSurveyDate({ checks: otherChecks, entries }, date) !== null;
}
