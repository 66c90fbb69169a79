import type { EntityValues } from '../../../../src/domain/entities/registry';
import { saveValues } from '../../write/mutations';
import type { RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';
import { listSiblings } from './siblings';

/** Of two successors of one version, the first to reach the server is current. */
export async function flagSecondSuccessor(push: PushContext, state: RecordState): Promise<void> {
  const { propertyId, replacesDocumentId, duplicateOfId } =
    state.values as EntityValues<'document'>;
  if (!propertyId || !replacesDocumentId || duplicateOfId) return;
  const firstSuccessor = (await listSiblings(push, state, 'document')).find(
    ({ values }) => values.replacesDocumentId === replacesDocumentId && !values.duplicateOfId,
  );
  if (!firstSuccessor) return;
  await saveValues(push.unit, state, { ...state.values, duplicateOfId: firstSuccessor.recordId });
  await flagForReview(push, state, propertyId, 'replacedTwice');
}
