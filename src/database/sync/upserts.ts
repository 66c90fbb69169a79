import { toLocalDate } from '../../domain/dates/calendarDate';
import { getEntity, type EntityName } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import { checkRecordLimits } from '../../domain/sync/recordLimits';
import { listFileKeys, omitFields, pickFields } from '../../domain/sync/recordValues';
import { addLocalFiles } from './fileQueries';
import { enqueueOperations, type NewOperation } from './operationQueue';
import { getValues, saveRows, type UntypedRecord } from './recordRows';
import type { WriteContext } from './recordWriter';
import { refreshParentRollups } from './rollups';

export interface Upsert {
  record: UntypedRecord;
  /** Null for a new record. */
  storedValues: UntypedValues | null;
  payloadFields: string[];
  baseVersion: number;
}

export function describeCreation(record: UntypedRecord): Upsert {
  const payloadFields = Object.keys(getValues(record));
  return { record, storedValues: null, payloadFields, baseVersion: 0 };
}

/** Stores validated records, each with its operation and the uploads of its new files. */
export async function saveUpserts(
  context: WriteContext,
  entity: EntityName,
  upserts: Upsert[],
): Promise<void> {
  const operations = upserts.map((upsert) => buildOperation(entity, upsert));
  for (const { values } of operations) checkRecordLimits(entity, values);
  const records = upserts.map(({ record }) => record);
  const fileKeys = operations.flatMap((operation) => operation.fileKeys);
  await saveRows(context.db, entity, records);
  await addLocalFiles(
    context.db,
    fileKeys.map((fileKey) => ({
      fileKey,
      byteCount: null,
      usedOn: toLocalDate(context.clock.getNow()),
    })),
  );
  await enqueueOperations(context, operations);
  await refreshParentRollups(context.db, entity, records);
}

function buildOperation(
  entity: EntityName,
  { record, storedValues, payloadFields, baseVersion }: Upsert,
): NewOperation {
  const values = getValues(record);
  const { serverFields = [] } = getEntity(entity);
  const payload = omitFields(pickFields(values, payloadFields), serverFields);
  const storedFileKeys = listFileKeys(entity, storedValues ?? {});
  return {
    entity,
    recordId: record.id,
    op: 'upsert',
    isCreate: storedValues === null,
    baseVersion,
    payload,
    earlierValues: pickFields(storedValues ?? {}, Object.keys(payload)),
    values,
    fileKeys: listFileKeys(entity, values).filter((fileKey) => !storedFileKeys.includes(fileKey)),
  };
}
