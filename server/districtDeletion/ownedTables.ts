import { sql } from 'kysely';
import type { ServerDatabase } from '../database/database';

/** The first of these columns that a table has ties each of its rows to a district. */
const OWNER_COLUMNS = ['districtId', 'userId', 'deviceId', 'propertyId', 'recordId'];

/** These hold no data of a district, only random ids and digests. */
const SHARED_TABLES = [
  'kysely_migration',
  'kysely_migration_lock',
  'syncEpoch',
  'rateLimit',
  'revocation',
  'deletedDistrict',
];

export interface OwnedTable {
  name: string;
  ownerColumn: string;
}

/** Read from PostgreSQL's catalogue, so that no new table is forgotten. It throws for an unclear one. */
export async function listOwnedTables(db: ServerDatabase): Promise<OwnedTable[]> {
  const { rows } = await sql<{ name: string; columns: string[] }>`
    select table_name as name, array_agg(column_name::text) as columns
    from information_schema.tables join information_schema.columns using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE'
    group by table_name`.execute(db);
  return rows
    .filter(({ name }) => !SHARED_TABLES.includes(name))
    .map(({ name, columns }) => {
      const ownerColumn = OWNER_COLUMNS.find((column) => columns.includes(column));
      if (ownerColumn) return { name, ownerColumn };
      throw new Error(`The table ${name} has none of the columns ${OWNER_COLUMNS.join(', ')}`);
    });
}
