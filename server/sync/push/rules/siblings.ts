import type { EntityName } from '../../../../src/domain/entities/registry';
import { isDeleted, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';

/** The other records of `entity` under the property of `state`. */
export async function listSiblings(
  { unit }: PushContext,
  state: RecordState,
  entity: EntityName,
): Promise<RecordState[]> {
  const states = await unit.cache.listPropertyStates(state.values.propertyId as string);
  return states.filter(
    (other) => other.entity === entity && other.recordId !== state.recordId && !isDeleted(other),
  );
}
