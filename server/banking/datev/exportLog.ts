import { sql, type RawBuilder } from 'kysely';
import type { Period } from '../../../src/domain/dates/period';
import type { ServerDatabase } from '../../database/database';

export interface ExportScope extends Period {
  districtId: string;
}

declare module '../../database/database' {
  interface ServerTables {
    /** What the latest export of each period contained. */
    datevExport: ExportScope & { postingKeys: string[] };
  }
}

/**
 * Whether the posting with this `date` and `key` belongs to the export: it is dated in the period,
 * or was added to an earlier period after that was exported.
 */
export function matchExportedPostings(
  { districtId, firstDate, lastDate }: ExportScope,
  date: RawBuilder<unknown>,
  key: RawBuilder<string>,
): RawBuilder<boolean> {
  // Without the period's own row, so that a repeated export has the same late postings.
  const otherExports = sql`"datevExport" as other where other."districtId" = ${districtId}
    and not ("firstDate" = ${firstDate} and "lastDate" = ${lastDate})`;
  const isLate = sql`${date} < ${firstDate}
    and ${key} not in (select unnest("postingKeys") from ${otherExports})
    and exists (select from ${otherExports} and ${date} between "firstDate" and "lastDate")`;
  return sql`(${date} between ${firstDate} and ${lastDate} or ${isLate})`;
}

export async function recordExport(
  db: ServerDatabase,
  { districtId, firstDate, lastDate }: ExportScope,
  postingKeys: string[],
): Promise<void> {
  await db
    .insertInto('datevExport')
    .values({ districtId, firstDate, lastDate, postingKeys })
    .onConflict((conflict) =>
      conflict
        .columns(['districtId', 'firstDate', 'lastDate'])
        .doUpdateSet(({ ref }) => ({ postingKeys: ref('excluded.postingKeys') })),
    )
    .execute();
}
