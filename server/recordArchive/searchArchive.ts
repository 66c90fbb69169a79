import { sql } from 'kysely';
import {
  ARCHIVED_ENTITIES,
  MAX_ARCHIVE_ENTRIES,
  type ArchiveEntry,
  type ArchivePage,
} from '../../src/domain/recordArchive/recordArchive';
import { matchSearchTerm } from '../../src/domain/text/searchSql';
import { parseSearchQuery } from '../../src/domain/text/searchText';
import type { ServerDatabase } from '../database/database';

const SEARCH_COLUMN = { table: 'entry', positionFunction: 'strpos' } as const;

/** The archive is the tombstones that no cascade made. `search` matches their properties. */
export async function searchArchive(
  db: ServerDatabase,
  districtId: string,
  search: string,
): Promise<ArchivePage> {
  const conditions = parseSearchQuery(search).terms.map((term) =>
    matchSearchTerm(SEARCH_COLUMN, term, 'prefix'),
  );
  const { rows } = await sql<ArchiveEntry>`
    with entry as (
      select root.*,
        coalesce(property."searchText", archived."values" ->> 'searchText') as "searchText",
        archived."values" as "archivedProperty"
      from tombstone as root
      left join property on property.id = root."propertyId"
      left join tombstone as archived
        on archived.entity = 'property' and archived."recordId" = root."propertyId"::text
      where root."districtId" = ${districtId} and root."deletedWithId" = root."recordId"
        and root."propertyId" is not null and root.entity in (${sql.join(ARCHIVED_ENTITIES)})
    ), page as (
      select * from entry
      where ${sql.join([sql`true`, ...conditions], sql` and `)}
      order by "updatedAt" desc, stamp desc
      limit ${MAX_ARCHIVE_ENTRIES + 1}
    )
    select page.entity, page."recordId", page."values", "user".name as "userName",
      to_json(page."updatedAt") as "archivedAt",
      coalesce(property.street, "archivedProperty" ->> 'street') as street,
      coalesce(property."houseNo", "archivedProperty" ->> 'houseNo') as "houseNo",
      (select coalesce(json_object_agg(entity, count), '{}') from (
        select entity, count(*) from tombstone
        where "propertyId" = page."propertyId" and "deletedWithId" = page."recordId"
          and "recordId" != page."recordId"
        group by entity
      ) as counts) as "dependentCounts"
    from page
    left join history using (entity, "recordId", version)
    left join "user" on "user".id = history."userId"
    left join property on property.id = page."propertyId"
    order by page."updatedAt" desc, page.stamp desc`.execute(db);
  return {
    entries: rows.slice(0, MAX_ARCHIVE_ENTRIES),
    hasMoreEntries: rows.length > MAX_ARCHIVE_ENTRIES,
  };
}
