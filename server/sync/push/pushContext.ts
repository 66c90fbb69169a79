import type { OperationResult, SyncOperation } from '../../../src/domain/sync/protocol';
import { listDependentFields } from '../../../src/domain/sync/references';
import type { Principal } from '../../auth/principal';
import { loadHistory, type HistoryByRecord } from '../history';
import { buildRecordKey, getStatePropertyId, type Transition } from '../write/recordState';
import { preloadRecords } from '../write/referenceChecks';
import { buildHistoryEntries, type HistoryEntry } from '../write/saveTransitions';
import type { UnitOfWork } from '../write/unitOfWork';

/** An operation whose payload has been validated. The device's clock decides nothing. */
export type Operation = Omit<SyncOperation, 'createdAt'> & {
  createdAt?: string;
  deletedIds?: unknown[];
  deletedVersions?: number[];
};

export type Outcome = Omit<OperationResult, 'id'>;

export interface PushContext {
  unit: UnitOfWork;
  principal: Principal;
  storedHistory: HistoryByRecord;
  /** Built once each, because every later edit of a record reads them again. */
  entriesByTransition: Map<Transition, HistoryEntry[]>;
  /** The deleted properties that this push has brought back. */
  restoredPropertyIds: Set<string>;
  operations: readonly Operation[];
}

/** Reads what the operations need, in a number of queries that does not grow with theirs. */
export async function createPushContext(
  unit: UnitOfWork,
  principal: Principal,
  operations: Operation[],
): Promise<PushContext> {
  await preloadRecords(
    unit,
    operations.map(({ entity, recordId, payload }) => ({ entity, recordId, values: payload })),
  );
  const historyRanges: Operation[] = [];
  const cascadePropertyIds: string[] = [];
  for (const operation of operations) {
    const state = await unit.cache.findState(operation.entity, operation.recordId);
    if (state?.districtId !== unit.districtId) continue;
    if (operation.op === 'recover') historyRanges.push({ ...operation, baseVersion: 0 });
    else if (state.version > operation.baseVersion) historyRanges.push(operation);
    const propertyId = getStatePropertyId(state);
    if (isCascadingDelete(operation) && propertyId) cascadePropertyIds.push(propertyId);
  }
  await unit.cache.loadPropertyRecords(cascadePropertyIds);
  const storedHistory = await loadHistory(unit.db, historyRanges);
  return {
    unit,
    principal,
    storedHistory,
    entriesByTransition: new Map(),
    restoredPropertyIds: new Set(),
    operations,
  };
}

function isCascadingDelete({ op, entity }: Operation): boolean {
  return op === 'delete' && listDependentFields(entity).length > 0;
}

/** The record's changes above the operation's base version, those of this push included. */
export function listLaterEntries(push: PushContext, operation: Operation): HistoryEntry[] {
  const transitions = push.unit.transitions.filter(
    ({ after }) => after.recordId === operation.recordId && after.entity === operation.entity,
  );
  return [
    ...(push.storedHistory.get(buildRecordKey(operation)) ?? []),
    ...transitions.flatMap((transition) => getUnsavedEntries(push, transition)),
  ].filter(({ version }) => version > operation.baseVersion);
}

function getUnsavedEntries(
  { unit, entriesByTransition }: PushContext,
  transition: Transition,
): HistoryEntry[] {
  const entries = entriesByTransition.get(transition) ?? buildHistoryEntries(unit, [transition]);
  entriesByTransition.set(transition, entries);
  return entries;
}
