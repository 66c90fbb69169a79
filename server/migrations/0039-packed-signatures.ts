import { sql, type Migration } from 'kysely';
import { packPath } from '../../src/domain/drawing/packedPath';
import { fetchBatches } from '../database/snapshot';

const ROWS_PER_STATEMENT = 500;

export const packedSignaturesMigration: Migration = {
  async up(db) {
    await sql`alter table signature add "svgPathPacked" text`.execute(db);
    await sql`declare paths no scroll cursor for select id, "svgPath" from signature`.execute(db);
    const batches = fetchBatches<{ id: string; svgPath: string }>(db, 'paths', ROWS_PER_STATEMENT);
    for await (const rows of batches) {
      const ids = rows.map(({ id }) => id);
      const paths = rows.map(({ svgPath }) => packPath(svgPath));
      await sql`
        update signature set "svgPathPacked" = packed.path
        from unnest(${ids}::uuid[], ${paths}::text[]) as packed (id, path)
        where packed.id = signature.id`.execute(db);
    }
    await sql`close paths`.execute(db);
    await sql`alter table signature alter "svgPathPacked" set not null`.execute(db);
  },
};
