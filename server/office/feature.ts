import type { ServerFeature } from '../feature';
import { registerOfficeApi } from './api/registerOfficeApi';
import { officeMigration } from './migration';
import { registerOfficeKeyRoutes } from './routes';

export const officeFeature: ServerFeature = {
  migrations: { '0011-office': officeMigration },
  errorStatuses: {
    tooManyOfficeKeys: 409,
    versionConflict: 409,
    appointmentDone: 409,
    appointmentDeleted: 410,
  },
  onDatabaseRestored: (db) => db.deleteFrom('officeKey').execute(),
  registerRoutes: registerOfficeKeyRoutes,
  registerPublicRoutes: registerOfficeApi,
};
