import type { ServerFeature } from '../feature';
import type { FileContext } from '../files/fileStorage';
import type { WriteContext } from '../sync/listeners';
import { registerOfficeApi } from './api/registerOfficeApi';
import { registerOfficeKeyRoutes } from './routes';

export const officeFeature: ServerFeature<WriteContext & FileContext> = {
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
