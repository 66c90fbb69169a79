import type { ServerFeature } from '../feature';
import { registerArchiveDownload } from './archiveDownload';
import { exportsMigration } from './migration';
import { registerExportRoutes } from './routes';

export const exportsFeature: ServerFeature = {
  migrations: { '0013-exports': exportsMigration },
  errorStatuses: { journalEmpty: 404 },
  onDatabaseRestored: (db) => db.deleteFrom('archiveLink').execute(),
  registerRoutes: registerExportRoutes,
  registerPublicRoutes: registerArchiveDownload,
};
