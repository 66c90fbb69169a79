import type { ServerFeature } from '../feature';
import type { WriteContext } from '../sync/listeners';
import { registerImportRoutes } from './routes';

export const importFeature: ServerFeature<WriteContext> = {
  errorStatuses: { importHasProblems: 422, importRunning: 409, importServerBusy: 429 },
  registerRoutes: registerImportRoutes,
};
