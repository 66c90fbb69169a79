import { sql } from 'kysely';
import { ENTITY_NAMES } from '../../domain/entities/registry';
import { buildCacheSizeSql, CACHE_KILOBYTES, FIRST_SYNC_CACHE_KILOBYTES } from '../cacheSize';
import type { Database } from '../schema';

/**
 * Drops the record tables' indexes and keeps their definitions. Ids are random, so each page of a
 * first sync would otherwise rewrite most of every index. `db` must be a transaction.
 */
export async function deferIndexes(db: Database): Promise<void> {
  await sql.raw(buildCacheSizeSql(FIRST_SYNC_CACHE_KILOBYTES)).execute(db);
  const { rows } = await sql<{ name: string }>`
    insert into deferredIndex
    select name, sql from sqlite_schema
    where type = 'index' and sql like 'create index %' and tbl_name in (${sql.join(ENTITY_NAMES)})
    returning name`.execute(db);
  for (const { name } of rows) await db.schema.dropIndex(name).execute();
}

/** Creates the indexes that `deferIndexes` dropped. `db` must be a transaction. */
export async function buildDeferredIndexes(db: Database): Promise<void> {
  const rows = await db.deleteFrom('deferredIndex').returning('definition').execute();
  for (const { definition } of rows) await sql.raw(definition).execute(db);
  await sql.raw(buildCacheSizeSql(CACHE_KILOBYTES)).execute(db);
}
