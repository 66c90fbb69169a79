import type { DatabaseContext } from '../database/database';
import type { ServerFeature } from '../feature';
import { registerHistoryRoutes } from './routes';

export const historyFeature: ServerFeature<DatabaseContext> = {
  registerRoutes: registerHistoryRoutes,
};
