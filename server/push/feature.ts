import type { ServerFeature } from '../feature';
import { pushMigration } from './migration';
import { registerPushRoutes } from './routes';

export const pushFeature: ServerFeature = {
  migrations: { '0003-push': pushMigration },
  registerRoutes: registerPushRoutes,
};
