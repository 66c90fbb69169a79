import type { ServerFeature } from '../feature';
import type { FileContext } from '../files/fileStorage';
import type { WriteContext } from './listeners';
import { registerSyncRoutes } from './routes';

export const syncFeature: ServerFeature<WriteContext & FileContext> = {
  errorStatuses: {
    notAssigned: 403,
    recordNotFound: 404,
    recordExists: 409,
    epochChanged: 409,
    appOutdated: 426,
  },
  registerRoutes: registerSyncRoutes,
};
