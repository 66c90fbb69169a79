import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { ServerContext } from '../../server/context';

export interface ServerBackup {
  /** Each table's rows as a JSON array. */
  rowsByTable: Record<string, string>;
  filePaths: string[];
}

/** Copies every table, and notes which files exist. */
export async function createBackup({ pool, filesDirectory }: ServerContext): Promise<ServerBackup> {
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const columns = tables.rows.map(
    ({ tablename }) =>
      `(select coalesce(json_agg(tuple), '[]')::text from "${tablename}" as tuple) as "${tablename}"`,
  );
  const { rows } = await pool.query(`select ${columns.join()}`);
  return { rowsByTable: rows[0], filePaths: await readdir(filesDirectory, { recursive: true }) };
}

/** Returns the database and the files to the backup's state, without marking a new epoch. */
export async function restoreBackup(context: ServerContext, backup: ServerBackup): Promise<void> {
  await restoreTables(context, backup);
  for (const path of await readdir(context.filesDirectory, { recursive: true })) {
    if (backup.filePaths.includes(path)) continue;
    await rm(join(context.filesDirectory, path), { recursive: true, force: true });
  }
}

export async function restoreTables(
  { pool }: ServerContext,
  { rowsByTable }: ServerBackup,
): Promise<void> {
  // Foreign keys are checked at the end of a statement, so each step covers all tables at once.
  const buildStatement = (buildPart: (table: string, index: number) => string) => {
    const parts = Object.keys(rowsByTable).map(
      (table, index) => `part${index} as (${buildPart(`"${table}"`, index)})`,
    );
    return `with ${parts.join()} select`;
  };
  await pool.query(buildStatement((table) => `delete from ${table}`));
  await pool.query(
    buildStatement(
      (table, index) =>
        `insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, $${index + 1})`,
    ),
    Object.values(rowsByTable),
  );
}
