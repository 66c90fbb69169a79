import type { EntityName } from '../../domain/entities/registry';
import { getPropertyId } from '../../domain/sync/recordValues';
import {
  createRollupUpdater,
  listRollupSources,
  ROLLUPS,
  type Rollup,
} from '../../domain/sync/rollups';
import { findRecord, listPropertyRecords, type PropertyChildName } from '../queries/records';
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
      .filter(({ entity }) => listRollupSources(rollup).includes(entity))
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

/** The server's rollups lack what is still unsent. Call it when `receivedEntity` has arrived. */
export async function refreshUnsentRollups(
  db: Database,
  receivedEntity: EntityName,
): Promise<void> {
  const rollups = ROLLUPS.filter(({ parent, child }) => [parent, child].includes(receivedEntity));
  for (const rollup of rollups) {
    const unsentChanges = await db
      .selectFrom('syncOp')
      .select(['entity', 'propertyId'])
      .distinct()
      .where('entity', 'in', listRollupSources(rollup))
      .execute();
    await refreshRollups(db, unsentChanges);
  }
}

async function refreshParents(db: Database, rollup: Rollup, propertyId: string): Promise<void> {
  const parents = await listRowsOfProperty(db, rollup.parent, propertyId);
  const children = await listRowsOfProperty(db, rollup.child, propertyId);
  const updateValues = createRollupUpdater(rollup, children, parents);
  const changedRows = parents.flatMap((parent) => {
    const values = updateValues(parent.id, parent);
    return values === parent ? [] : { ...parent, ...values };
  });
  await saveRows(db, rollup.parent, changedRows);
}

async function listRowsOfProperty(
  db: Database,
  entity: EntityName,
  propertyId: string,
): Promise<UntypedRecord[]> {
  if (entity !== 'property')
    return listPropertyRecords(db, entity as PropertyChildName, propertyId);
  const property = await findRecord(db, entity, propertyId);
  return property ? [property] : [];
}
