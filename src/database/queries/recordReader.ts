import { sql } from 'kysely';
import type { EntityName, EntityRecord } from '../../domain/entities/registry';
import type { FieldFilter, RecordReader } from '../../domain/sync/recordReader';
import type { Database } from '../schema';
import { buildValueList } from '../sync/recordRows';

export function createRecordReader(db: Database): RecordReader {
  return async <Name extends EntityName>(entity: Name, filter: object) => {
    const conditions = Object.entries<FieldFilter>({ ...filter }).map(([name, values]) => {
      const column = sql.ref(name);
      return Array.isArray(values)
        ? sql<boolean>`${column} in ${buildValueList(values)}`
        : sql<boolean>`${column} >= ${values.start} and ${column} < ${values.end}`;
    });
    const records = await db
      .selectFrom<EntityName>(entity)
      .selectAll()
      .where(({ and }) => and(conditions))
      .execute();
    return records as unknown as EntityRecord<Name>[];
  };
}
