import { sql } from 'kysely';
import type { EntityName, EntityRecord } from '../../src/domain/entities/registry';
import type { FieldFilter, RecordReader } from '../../src/domain/sync/recordReader';
import type { ServerDatabase } from '../database/database';
import { matchAny, selectRecords } from './recordQueries';

export function createRecordReader(db: ServerDatabase, districtId: string): RecordReader {
  return async <Name extends EntityName>(entity: Name, filter: object) => {
    const conditions = Object.entries<FieldFilter>({ ...filter, districtId: [districtId] }).map(
      ([name, values]) => {
        const column = sql.ref(`${entity}.${name}`);
        return Array.isArray(values)
          ? sql`${column} = ${matchAny(values)}`
          : sql`${column} >= ${values.start} and ${column} < ${values.end}`;
      },
    );
    const records = await selectRecords<EntityName>(db, entity)
      .where(sql<boolean>`${sql.join(conditions, sql` and `)}`)
      .execute();
    return records as unknown as EntityRecord<Name>[];
  };
}
