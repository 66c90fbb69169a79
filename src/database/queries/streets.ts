import { sql, type RawBuilder } from 'kysely';
import type { Street } from '../../domain/addresses/street';
import type { Database } from '../schema';

/** Sorts after the house number at the end of any `property.sortKey`. */
const LAST_CHARACTER = '\u{10ffff}';

/** Trims everything after the last tab of `property.sortKey`, which is the house number. */
export const STREET_KEY = sql<string>`rtrim(sortKey, replace(sortKey, char(9), ''))`;

/** A condition on `property`, answered by a range of its index on `sortKey`. */
export function matchStreet({ key }: { key: string | RawBuilder<string> }): RawBuilder<boolean> {
  return sql`property.sortKey between ${key} and ${key} || ${LAST_CHARACTER}`;
}

/** In alphabetical order. It seeks from street to street, so it reads one property of each. */
export async function listStreets(db: Database): Promise<Street[]> {
  const { rows } = await sql<Street>`
    with recursive districtStreet(key, name, city) as (
      select ${STREET_KEY}, street, city from ${sql.table('property')}
      where rowid = (select rowid from property order by sortKey limit 1)
      union all
      select ${STREET_KEY}, street, property.city from districtStreet, property
      where property.rowid = (
        select rowid from property
        where sortKey > key || ${LAST_CHARACTER} order by sortKey limit 1)
    )
    select * from districtStreet`.execute(db);
  return rows;
}
