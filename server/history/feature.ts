import type { ServerFeature } from '../feature';
import { registerHistoryRoutes } from './routes';

export const historyFeature: ServerFeature = { registerRoutes: registerHistoryRoutes };
