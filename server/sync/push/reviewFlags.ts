import { deriveRecordId } from '../../../src/domain/entities/recordId';
import type { EntityValues } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { buildValues } from '../../../src/domain/entities/validation';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import { saveValues } from '../write/mutations';
import type { PushContext } from './pushContext';

type ReviewReason = EntityValues<'reviewFlag'>['reason'];

export async function flagForReview(
  { unit, principal }: PushContext,
  { entity, recordId }: RecordReference,
  propertyId: string,
  reason: ReviewReason,
  enteredValues: UntypedValues | null = null,
): Promise<void> {
  const values = buildValues('reviewFlag', {
    propertyId,
    userId: principal.userId,
    entity,
    recordId,
    reason,
    enteredValues,
    createdAt: unit.now.toISOString(),
  });
  const recordFlagId = getFlagId({ entity, recordId }, reason);
  // Each edit gets a flag of its own, so that closing one hides no later edit.
  const id = enteredValues
    ? deriveRecordId(recordFlagId, `${principal.userId}/${JSON.stringify(enteredValues)}`)
    : recordFlagId;
  await saveValues(unit, { entity: 'reviewFlag', recordId: id }, values);
}

export function getFlagId({ entity, recordId }: RecordReference, reason: ReviewReason): string {
  return deriveRecordId(recordId, `${entity}/reviewFlag/${reason}`);
}
