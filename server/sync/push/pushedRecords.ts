import type {
  OperationResult,
  RecordChanges,
  RecordReference,
} from '../../../src/domain/sync/protocol';
import { listColumnNames } from '../../../src/domain/sync/recordValues';
import { listDependentFields } from '../../../src/domain/sync/references';
import { canReadRecord, type Viewer } from '../access';
import { buildRecordKey, getStatePropertyId, isDeleted, toRecord } from '../write/recordState';
import type { UnitOfWork } from '../write/unitOfWork';
import { findRecordReference, type RawOperation } from './parseRequest';

/** The present state of the records that `ops` name, which replaces what the device assumed. */
export async function describePushedRecords(
  unit: UnitOfWork,
  viewer: Viewer,
  ops: RawOperation[],
  results: OperationResult[],
): Promise<RecordChanges> {
  const references = listReferences(ops);
  await unit.cache.loadRecords(references);
  const refusedDeletes = ops.filter(
    ({ op }, index) => op === 'delete' && results[index]?.status === 'refused',
  );
  const dependents = await listReadableDependents(unit, viewer, listReferences(refusedDeletes));
  const referencesByKey = new Map(
    [...references, ...dependents].map((reference) => [buildRecordKey(reference), reference]),
  );

  const records: RecordChanges = { changes: {}, removed: {} };
  for (const { entity, recordId } of referencesByKey.values()) {
    const state = await unit.cache.findState(entity, recordId);
    if (state && !isDeleted(state) && canReadRecord(viewer, state)) {
      const changes = (records.changes[entity] ??= { fields: listColumnNames(entity), rows: [] });
      const record = toRecord(state);
      changes.rows.push(changes.fields.map((name) => record[name]));
    } else {
      (records.removed[entity] ??= []).push(recordId);
    }
  }
  return records;
}

function listReferences(ops: RawOperation[]): RecordReference[] {
  return ops.flatMap((operation) => findRecordReference(operation) ?? []);
}

/** The device has already cascaded each deletion, so it needs the rest of the property again. */
async function listReadableDependents(
  unit: UnitOfWork,
  viewer: Viewer,
  references: RecordReference[],
): Promise<RecordReference[]> {
  const propertyIds = new Set<string>();
  for (const { entity, recordId } of references) {
    const state = await unit.cache.findState(entity, recordId);
    const propertyId = state?.districtId === viewer.districtId && getStatePropertyId(state);
    if (propertyId && listDependentFields(entity).length > 0) propertyIds.add(propertyId);
  }
  await unit.cache.loadPropertyRecords([...propertyIds]);
  const states = await Promise.all([...propertyIds].map((id) => unit.cache.listPropertyStates(id)));
  return states.flat().filter((state) => canReadRecord(viewer, state));
}
