import type { ServerFeature } from '../feature';
import { importMigration } from './migration';
import { registerImportRoutes } from './routes';

export const importFeature: ServerFeature = {
  migrations: { '0010-import': importMigration },
  errorStatuses: { importHasProblems: 422, importRunning: 409 },
  registerRoutes: registerImportRoutes,
};
