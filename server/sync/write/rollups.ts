import { sql } from 'kysely';
import type { EntityName } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import {
  createRollupUpdater,
  isPropertyWide,
  ROLLUPS,
  type Rollup,
} from '../../../src/domain/sync/rollups';
import { matchAny, selectRecords } from '../recordQueries';
import { getWriteAction, isDeleted, type RecordState, type Transition } from './recordState';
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
    const changedParents = savedTransitions
      .filter(
        (transition) =>
          isPropertyWide(rollup) &&
          transition.after.entity === rollup.parent &&
          getWriteAction(transition),
      )
      .map(({ after }) => after);
    if (changedChildren.length > 0 || changedParents.length > 0) {
      await updateParents(unit, rollup, changedChildren, changedParents);
    }
  }
}

async function updateParents(
  unit: UnitOfWork,
  rollup: Rollup,
  changedChildren: RecordState[],
  changedParents: RecordState[],
): Promise<void> {
  const propertyIds = listIds([...changedChildren, ...changedParents], 'propertyId');
  const children = await listRecords(unit, rollup.child, propertyIds);
  const parents = isPropertyWide(rollup) ? await listRecords(unit, rollup.parent, propertyIds) : [];
  const updateValues = createRollupUpdater(rollup, children, parents);

  const directIds = listParentIds(rollup, changedChildren, parents);
  const touchedIds = new Set([...directIds, ...changedParents.map(({ recordId }) => recordId)]);
  const relatedParents = (rollup.sharing?.groupParents(parents as never[]) ?? [])
    .filter((group) => group.length > 1 && group.some(({ id }) => touchedIds.has(id)))
    .flat();
  const staleParents = parents.filter((parent) => updateValues(parent.id, parent) !== parent);
  const parentIds = [
    ...new Set([...directIds, ...[...relatedParents, ...staleParents].map(({ id }) => id)]),
  ];
  await unit.cache.loadRecords(parentIds.map((recordId) => ({ entity: rollup.parent, recordId })));

  for (const parentId of parentIds) {
    const parent = await unit.cache.findState(rollup.parent, parentId);
    if (!parent || isDeleted(parent)) continue;
    // Always sent after its children, because a device may have computed it from some of them.
    unit.restampRecord(parent, parent.audience, updateValues(parentId, parent.values));
  }
}

function listParentIds(
  { parentIdField }: Rollup,
  children: RecordState[],
  parents: (UntypedValues & { id: string })[],
): string[] {
  if (parentIdField) return listIds(children, parentIdField);
  const propertyIds = new Set<unknown>(listIds(children, 'propertyId'));
  return parents.filter(({ propertyId }) => propertyIds.has(propertyId)).map(({ id }) => id);
}

function listIds(states: RecordState[], field: string): string[] {
  return [...new Set(states.map(({ values }) => values[field]))].filter(
    (id) => typeof id === 'string',
  );
}

function listRecords(
  { db }: UnitOfWork,
  entity: EntityName,
  propertyIds: string[],
): Promise<(UntypedValues & { id: string })[]> {
  return selectRecords(db, entity)
    .where(sql.ref('propertyId'), '=', matchAny(propertyIds))
    .execute();
}
