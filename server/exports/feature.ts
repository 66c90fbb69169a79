import type { DatabaseContext } from '../database/database';
import type { ServerFeature } from '../feature';
import type { FileContext } from '../files/fileStorage';
import { registerArchiveDownload } from './archiveDownload';
import { registerExportRoutes } from './routes';

export const exportsFeature: ServerFeature<DatabaseContext & FileContext> = {
  errorStatuses: { journalEmpty: 404, paymentJournalEmpty: 404 },
  onDatabaseRestored: (db) => db.deleteFrom('archiveLink').execute(),
  registerRoutes: registerExportRoutes,
  registerPublicRoutes: registerArchiveDownload,
};
