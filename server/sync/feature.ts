import { sql, type Migration } from 'kysely';
import type { ServerFeature } from '../feature';
import { RECORD_TABLES_SQL } from '../migrations/0001-records';
import { SYNC_TABLES_SQL } from '../migrations/0003-sync';
import { LOST_DELETIONS_SQL } from '../migrations/0020-lost-deletions';
import { CERTIFICATE_VERDICT_SQL } from '../migrations/0021-certificate-verdict';
import { registerSyncRoutes } from './routes';

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

export const syncFeature: ServerFeature = {
  migrations: {
    '0001-records': createMigration(RECORD_TABLES_SQL),
    '0003-sync': createMigration(SYNC_TABLES_SQL),
    '0020-lost-deletions': createMigration(LOST_DELETIONS_SQL),
    '0021-certificate-verdict': createMigration(CERTIFICATE_VERDICT_SQL),
  },
  errorStatuses: { notAssigned: 403, recordNotFound: 404, recordExists: 409, epochChanged: 409 },
  registerRoutes: registerSyncRoutes,
};
