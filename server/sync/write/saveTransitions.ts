import { sql, type Selectable } from 'kysely';
import type { EntityName } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { listChangedFields, pickFields } from '../../../src/domain/sync/recordValues';
import { mapInSlices } from '../../scheduling/timeSlices';
import { matchAny } from '../recordQueries';
import type { HistoryRow, WriteAction } from '../tables';
import { insertInBatches } from './insertInBatches';
import { updateLoans } from './loans';
import {
  getStatePropertyId,
  getWriteAction,
  isDeleted,
  toTableRow,
  type RecordState,
  type Transition,
} from './recordState';
import { listPropertiesWithNewAudience, redeliverPropertyRecords } from './redelivery';
import { updateRollups } from './rollups';
import type { UnitOfWork } from './unitOfWork';

export type HistoryEntry = Selectable<HistoryRow>;

/** Writes the unit's pending transitions, each record with a stamp of its own, and returns them. */
export async function saveTransitions(unit: UnitOfWork): Promise<Transition[]> {
  const requestedTransitions = [...unit.transitions];
  const propertyIds = new Set<string>();
  // Rollups and loans add transitions of their own.
  while (unit.transitions.length > 0) {
    const transitions = unit.transitions.splice(0);
    await writeTransitions(unit, transitions);
    for (const id of listPropertiesWithNewAudience(transitions)) propertyIds.add(id);
  }
  await redeliverPropertyRecords(unit, [...propertyIds]);
  return requestedTransitions;
}

async function writeTransitions(unit: UnitOfWork, transitions: Transition[]): Promise<void> {
  // Stamped first, so that a record which returns to a user arrives after its eviction.
  await insertInBatches(unit.db, 'eviction', buildEvictions(unit, transitions));
  for (const entity of new Set(transitions.map(({ after }) => after.entity))) {
    const entityTransitions = transitions.filter(({ after }) => after.entity === entity);
    await saveEntity(unit, entity, entityTransitions);
  }
  await insertInBatches(unit.db, 'history', buildHistoryEntries(unit, transitions));
  await updateRollups(unit, transitions);
  await updateLoans(unit, transitions);
}

export function buildHistoryEntries(unit: UnitOfWork, transitions: Transition[]): HistoryEntry[] {
  return transitions.flatMap((transition) => {
    const action = getWriteAction(transition);
    if (!action) return [];
    const { entity, recordId, districtId, version } = transition.after;
    return {
      entity,
      recordId,
      districtId,
      version,
      action,
      earlierValues: getEarlierValues(transition, action),
      authorKind: unit.author.kind,
      userId: unit.author.userId ?? null,
      deviceId: unit.author.deviceId ?? null,
      changedAt: unit.now,
      recovery: transition.recovery,
    };
  });
}

function getEarlierValues({ before, after }: Transition, action: WriteAction): UntypedValues {
  if (!before) return {};
  if (action === 'delete') return before.values;
  return pickFields(before.values, listChangedFields(before.values, after.values));
}

function buildEvictions(unit: UnitOfWork, transitions: Transition[]): object[] {
  return transitions.flatMap(({ before, after }) => {
    if (!before) return [];
    const { entity, recordId, districtId } = before;
    return before.audience
      .filter((userId) => !after.audience.includes(userId))
      .map((userId) => ({ entity, recordId, districtId, userId, stamp: unit.reserveStamp() }));
  });
}

async function saveEntity(
  unit: UnitOfWork,
  entity: EntityName,
  transitions: Transition[],
): Promise<void> {
  const restoredIds = transitions
    .filter(({ before }) => before && isDeleted(before))
    .map(({ after }) => after.recordId);
  if (restoredIds.length > 0) {
    await unit.db
      .deleteFrom('tombstone')
      .where('entity', '=', entity)
      .where('recordId', '=', matchAny(restoredIds))
      .execute();
  }
  const lastStates = [...new Map(transitions.map(({ after }) => [after.recordId, after])).values()];
  const liveStates = lastStates.filter((state) => !isDeleted(state));
  await upsertRecords(unit, entity, liveStates);
  await replaceWithTombstones(unit, entity, lastStates.filter(isDeleted));
}

async function upsertRecords(
  unit: UnitOfWork,
  entity: EntityName,
  states: RecordState[],
): Promise<void> {
  if (states.length === 0) return;
  const rows = await mapInSlices(states, (state) => toTableRow(state, unit.reserveStamp()));
  const assignments = Object.keys(rows[0] ?? {}).map(
    (name) => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`,
  );
  const conflictClause = sql`
    on conflict (id) do update set ${sql.join(assignments)}
    where ${sql.table(entity)}."districtId" = excluded."districtId"`;
  const writtenCount = await insertInBatches(unit.db, entity, rows, conflictClause);
  if (writtenCount !== rows.length) {
    throw new Error(`Another district concurrently created a ${entity} with the same id`);
  }
}

async function replaceWithTombstones(
  unit: UnitOfWork,
  entity: EntityName,
  states: RecordState[],
): Promise<void> {
  if (states.length === 0) return;
  const ids = states.map(({ recordId }) => recordId);
  await unit.db.deleteFrom(entity).where('id', '=', matchAny(ids)).execute();
  const tombstones = states.map((state) => ({
    ...state,
    propertyId: getStatePropertyId(state),
    stamp: unit.reserveStamp(),
  }));
  await insertInBatches(unit.db, 'tombstone', tombstones);
}
