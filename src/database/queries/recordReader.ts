import { sql } from 'kysely';
import type { RecordReader } from '../../domain/banking/recordReader';
import type { EntityName, EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { buildValueList } from '../sync/recordRows';

export function createRecordReader(db: Database): RecordReader {
  return async <Name extends EntityName>(entity: Name, filter: object) => {
    const conditions = Object.entries(filter).map(
      ([name, values]) => sql<boolean>`${sql.ref(name)} in ${buildValueList(values)}`,
    );
    const records = await db
      .selectFrom<EntityName>(entity)
      .selectAll()
      .where(({ and }) => and(conditions))
      .execute();
    return records as unknown as EntityRecord<Name>[];
  };
}
