import { createRollupUpdater, ROLLUPS, type Rollup } from '../../../src/domain/sync/rollups';
import { matchAny, selectRecords } from '../recordQueries';
import { isDeleted, type RecordState, type Transition } from './recordState';
import type { UnitOfWork } from './unitOfWork';

/** Recomputes the rollups that `savedTransitions` affect. The parents keep their versions. */
export async function updateRollups(
  unit: UnitOfWork,
  savedTransitions: Transition[],
): Promise<void> {
  for (const rollup of ROLLUPS) {
    const changedChildren = savedTransitions
      .filter(({ after }) => after.entity === rollup.child)
      .flatMap(({ before, after }) => (before ? [before, after] : [after]));
    if (changedChildren.length > 0) await updateParents(unit, rollup, changedChildren);
  }
}

async function updateParents(
  unit: UnitOfWork,
  rollup: Rollup,
  changedChildren: RecordState[],
): Promise<void> {
  const listIds = (field: string): string[] => [
    ...new Set(changedChildren.map(({ values }) => values[field] as string)),
  ];
  const children = await selectRecords(unit.db, rollup.child)
    .where('propertyId', '=', matchAny(listIds('propertyId')))
    .execute();
  const updateValues = createRollupUpdater(rollup, children);
  const parentIds = listIds(rollup.parentIdField);
  await unit.cache.loadRecords(parentIds.map((recordId) => ({ entity: rollup.parent, recordId })));

  for (const parentId of parentIds) {
    const parent = await unit.cache.findState(rollup.parent, parentId);
    if (!parent || isDeleted(parent)) continue;
    // Always sent after its children, because a device may have computed it from some of them.
    unit.restampRecord(parent, parent.audience, updateValues(parentId, parent.values));
  }
}
