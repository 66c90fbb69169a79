import { sql } from 'kysely';
import { groupItems } from '../../src/domain/collections/groupItems';
import { ENTITY_NAMES } from '../../src/domain/entities/registry';
import type { ListedProperty } from '../../src/domain/import/customerList';
import type { ImportCounts } from '../../src/domain/import/importProtocol';
import type { ServerDatabase } from '../database/database';
import { writeToDistrict, type DistrictWriter } from '../sync/districtWriter';
import type { WriteContext } from '../sync/listeners';
import { buildBulkInsert } from '../sync/recordQueries';
import { writeImportedWork } from './importedWork';
import type { PlannedRecord } from './plan/planRecord';
import { planImport, type ImportTarget } from './planImport';

export interface ImportListener {
  onProgress?(writtenPropertyCount: number): Promise<void>;
  /** What it writes to `transaction` commits with the import. */
  onFinish?(transaction: ServerDatabase, counts: ImportCounts): Promise<void>;
}

/** Writes all of `properties` in one transaction. */
export function writeImport(
  context: WriteContext,
  target: ImportTarget,
  properties: ListedProperty[],
  listener: ImportListener = {},
): Promise<ImportCounts> {
  const author = { kind: 'import', userId: target.masterId } as const;
  const origin = { userId: target.masterId, timestamp: context.getNow().toISOString() };
  return writeToDistrict(context, target.districtId, author, async (writer) => {
    const counts = await planImport(writer.db, target, properties, async (plans, count) => {
      const records = plans.flatMap((plan) => plan.records);
      await writeRecords(
        writer,
        records.map((record) => addOrigin(record, origin)),
      );
      await writeImportedWork(writer, records, origin);
      await saveImportedValues(writer.db, records);
      await listener.onProgress?.(count);
    });
    await listener.onFinish?.(writer.db, counts);
    return counts;
  });
}

/** A decree says who recorded it and when. */
function addOrigin(
  record: PlannedRecord,
  { userId, timestamp }: { userId: string; timestamp: string },
): PlannedRecord {
  if (record.entity !== 'decree') return record;
  return { ...record, values: { ...record.values, userId, createdAt: timestamp } };
}

async function writeRecords(writer: DistrictWriter, records: PlannedRecord[]): Promise<void> {
  const groups = groupItems(records, ({ outcome, entity }) => `${outcome} ${entity}`);
  const listInputs = (key: string): { id: string }[] =>
    (groups.get(key) ?? []).map(({ id, values }) => ({ ...values, id }));
  for (const entity of ENTITY_NAMES) {
    await writer.insertRecords({ [entity]: listInputs(`created ${entity}`) });
    await writer.updateRecords(entity, listInputs(`updated ${entity}`));
  }
}

async function saveImportedValues(db: ServerDatabase, records: PlannedRecord[]): Promise<void> {
  const rows = records
    .filter(({ importedValues }) => importedValues)
    .map(({ id, importedValues }) => ({ recordId: id, values: importedValues }));
  await sql`
    ${buildBulkInsert('importedRecord', rows)}
    on conflict ("recordId") do update set "values" = excluded."values"`.execute(db);
}
