import { sql } from 'kysely';
import type { WriteContext } from '../sync/recordWriter';

/** Creates the indexes that an unfinished first sync of version 1.0 had dropped. */
export async function buildDeferredIndexes({ db }: WriteContext): Promise<void> {
  const rows = await db.deleteFrom('deferredIndex').returning('definition').execute();
  for (const { definition } of rows) await sql.raw(definition).execute(db);
}
