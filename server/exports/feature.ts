import type { ServerFeature } from '../feature';
import { registerArchiveDownload } from './archiveDownload';
import { exportsMigration } from './migration';
import { registerExportRoutes } from './routes';

export const exportsFeature: ServerFeature = {
  migrations: { '0013-exports': exportsMigration },
  errorStatuses: { journalEmpty: 404 },
  registerRoutes: registerExportRoutes,
  registerPublicRoutes: registerArchiveDownload,
};
