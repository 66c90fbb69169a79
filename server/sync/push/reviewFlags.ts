import { deriveRecordId } from '../../../src/domain/entities/recordId';
import type { EntityValues } from '../../../src/domain/entities/registry';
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
): Promise<void> {
  const values = buildValues('reviewFlag', {
    propertyId,
    userId: principal.userId,
    entity,
    recordId,
    reason,
    createdAt: unit.now.toISOString(),
  });
  await saveValues(
    unit,
    { entity: 'reviewFlag', recordId: getFlagId({ entity, recordId }, reason) },
    values,
  );
}

export function getFlagId({ entity, recordId }: RecordReference, reason: ReviewReason): string {
  return deriveRecordId(recordId, `${entity}/reviewFlag/${reason}`);
}
