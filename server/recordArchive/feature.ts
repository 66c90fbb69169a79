import type { ServerFeature } from '../feature';
import type { WriteContext } from '../sync/listeners';
import { registerRecordArchiveRoutes } from './routes';

export const recordArchiveFeature: ServerFeature<WriteContext> = {
  registerRoutes: registerRecordArchiveRoutes,
};
