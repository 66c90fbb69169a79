import type { EntityName } from '../../domain/entities/registry';
import { getPropertyId, listChangedFields } from '../../domain/sync/recordValues';
import { createRollupUpdater, ROLLUPS, type Rollup } from '../../domain/sync/rollups';
import { listPropertyRecords } from '../queries/records';
import type { Database } from '../schema';
import { saveRows, type UntypedRecord } from './recordRows';
import type { ChangeSubject } from './syncTables';

/** Recomputes the rollups that `changes` affect, without queuing an operation. */
export async function refreshRollups(
  db: Database,
  changes: readonly Pick<ChangeSubject, 'entity' | 'propertyId'>[],
): Promise<void> {
  for (const rollup of ROLLUPS) {
    const propertyIds = changes
      .filter(({ entity }) => entity === rollup.child)
      .flatMap(({ propertyId }) => propertyId ?? []);
    for (const propertyId of new Set(propertyIds)) await refreshParents(db, rollup, propertyId);
  }
}

/** Recomputes the rollups that the written or deleted `records` count towards. */
export function refreshParentRollups(
  db: Database,
  entity: EntityName,
  records: readonly UntypedRecord[],
): Promise<void> {
  return refreshRollups(
    db,
    records.map((record) => ({ entity, propertyId: getPropertyId(entity, record.id, record) })),
  );
}

/** The server's copy of a `parentEntity` lacks the children that are still unsent. */
export async function refreshUnsentRollups(db: Database, parentEntity: EntityName): Promise<void> {
  for (const { child } of ROLLUPS.filter(({ parent }) => parent === parentEntity)) {
    const unsentChanges = await db
      .selectFrom('syncOp')
      .select(['entity', 'propertyId'])
      .distinct()
      .where('entity', '=', child)
      .execute();
    await refreshRollups(db, unsentChanges);
  }
}

async function refreshParents(db: Database, rollup: Rollup, propertyId: string): Promise<void> {
  const children = await listPropertyRecords(db, rollup.child, propertyId);
  const updateValues = createRollupUpdater(rollup, children);
  const parents: UntypedRecord[] = await db
    .selectFrom(rollup.parent)
    .selectAll()
    .where(rollup.parent === 'property' ? 'id' : 'propertyId', '=', propertyId)
    .execute();
  const changedRows = parents.flatMap((parent) => {
    const values = updateValues(parent.id, parent);
    return listChangedFields(parent, values).length > 0 ? { ...parent, ...values } : [];
  });
  await saveRows(db, rollup.parent, changedRows);
}
