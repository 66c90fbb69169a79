import type { EntityValues } from '../../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../../src/domain/entities/validation';
import { assessRecord, type Verdict } from '../../../../src/domain/measurement/assess';
import { expandMergeGroups, listChangedFields } from '../../../../src/domain/sync/recordValues';
import { updateValues } from '../../write/mutations';
import type { RecordState } from '../../write/recordState';
import { resolveServerLimits } from '../../write/serverValues';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';

const STRICTNESS: Record<Verdict, number> = { pass: 0, incomplete: 1, fail: 2 };
const ASSESSED_FIELDS = expandMergeGroups('measurement', ['values', 'type', 'installationId']);

/** Replaces the limits that a device stored if those of the server give a stricter verdict. */
export async function enforceLimits(
  push: PushContext,
  earlierValues: UntypedValues | null,
  state: RecordState,
): Promise<void> {
  const changedFields = listChangedFields(earlierValues ?? {}, state.values);
  if (!changedFields.some((name) => ASSESSED_FIELDS.includes(name))) return;
  const measurement = state.values as EntityValues<'measurement'>;
  const limits = await resolveServerLimits(push.unit, measurement.installationId);
  const { verdict } = assessRecord({ ...measurement, limits });
  if (STRICTNESS[verdict] <= STRICTNESS[measurement.verdict]) return;
  await updateValues(push.unit, state, { limits });
  // The device may have issued a certificate with its own verdict.
  await flagForReview(push, state, measurement.propertyId, 'verdictChanged');
}
