import { sql } from 'kysely';
import type { RecordReader } from '../../src/domain/banking/recordReader';
import type { EntityName, EntityRecord } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import type { Principal } from '../auth/principal';
import type { ServerDatabase } from '../database/database';
import { writeToDistrict, type DistrictWriter } from '../sync/districtWriter';
import type { WriteContext } from '../sync/listeners';
import { matchAny, selectRecords } from '../sync/recordQueries';

export type Master = Pick<Principal, 'districtId' | 'userId'>;

/** It holds the district's write lock, so nothing changes between what it reads and writes. */
export interface BankingTransaction extends Master {
  db: ServerDatabase;
  writer: DistrictWriter;
  readRecords: RecordReader;
  timestamp: string;
}

export function runBankingTransaction<Result>(
  context: WriteContext,
  { districtId, userId }: Master,
  work: (transaction: BankingTransaction) => Promise<Result>,
): Promise<Result> {
  return writeToDistrict(context, districtId, { kind: 'server', userId }, (writer) =>
    work({
      districtId,
      userId,
      db: writer.db,
      writer,
      readRecords: createRecordReader(writer.db, districtId),
      timestamp: context.getNow().toISOString(),
    }),
  );
}

export function createRecordReader(db: ServerDatabase, districtId: string): RecordReader {
  return async <Name extends EntityName>(entity: Name, filter: object) => {
    const conditions = Object.entries({ ...filter, districtId: [districtId] }).map(
      ([name, values]) => sql`${sql.ref(`${entity}.${name}`)} = ${matchAny(values)}`,
    );
    const records = await selectRecords<EntityName>(db, entity)
      .where(sql<boolean>`${sql.join(conditions, sql` and `)}`)
      .execute();
    return records as unknown as EntityRecord<Name>[];
  };
}

export async function getRecord<Name extends EntityName>(
  readRecords: RecordReader,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name>> {
  const [record] = await readRecords<EntityName>(entity, { id: [id] });
  if (!record) throw new AppError('notFound', `The district has no ${entity} ${id}`);
  return record as unknown as EntityRecord<Name>;
}
