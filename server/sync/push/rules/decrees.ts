import { isTranscribed, listEffectiveDecrees } from '../../../../src/domain/decrees/decreeHistory';
import type { EntityValues } from '../../../../src/domain/entities/registry';
import type { RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';
import { listCurrentRecords } from './currentRecords';

/** Both successors of one decree stand, and the owner may have received either. */
export async function flagConcurrentDecree(push: PushContext, state: RecordState): Promise<void> {
  const decree = state.values as EntityValues<'decree'>;
  if (decree.voidsId || push.unit.recovery) return;
  const decrees = await listCurrentRecords(push.unit, 'decree', decree.propertyId);
  const isConcurrent = listEffectiveDecrees(decrees)
    .filter(({ id, unitId }) => id !== state.recordId && unitId === decree.unitId)
    .filter(({ replacesDecreeId }) => replacesDecreeId === decree.replacesDecreeId)
    // An older decree that is entered afterwards only completes the history.
    .some(({ issuedOn }) => !isTranscribed(decree) || issuedOn <= decree.issuedOn);
  if (isConcurrent) await flagForReview(push, state, decree.propertyId, 'decreedTwice');
}
