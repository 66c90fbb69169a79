import type { ServerFeature } from '../feature';
import { registerTeamRoutes } from './routes';

export const teamFeature: ServerFeature = { registerRoutes: registerTeamRoutes };
