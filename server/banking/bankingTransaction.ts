import type { EntityName, EntityRecord } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import type { RecordReader } from '../../src/domain/sync/recordReader';
import type { Principal } from '../auth/principal';
import type { ServerDatabase } from '../database/database';
import { writeToDistrict, type DistrictWriter } from '../sync/districtWriter';
import type { WriteContext } from '../sync/listeners';
import { createRecordReader } from '../sync/recordReader';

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

export async function getRecord<Name extends EntityName>(
  readRecords: RecordReader,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name>> {
  const [record] = await readRecords<EntityName>(entity, { id: [id] });
  if (!record) throw new AppError('notFound', `The district has no ${entity} ${id}`);
  return record as unknown as EntityRecord<Name>;
}
