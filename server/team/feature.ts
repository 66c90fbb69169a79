import type { AuthContext } from '../auth/authContext';
import type { ServerFeature } from '../feature';
import { registerTeamRoutes } from './routes';

export const teamFeature: ServerFeature<AuthContext> = { registerRoutes: registerTeamRoutes };
