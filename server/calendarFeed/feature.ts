import type { DatabaseContext } from '../database/database';
import type { ServerFeature } from '../feature';
import { registerFeedRoute, registerFeedSettingsRoutes } from './routes';

export const calendarFeedFeature: ServerFeature<DatabaseContext> = {
  onDatabaseRestored: (db) => db.deleteFrom('calendarFeed').execute(),
  registerRoutes: registerFeedSettingsRoutes,
  registerPublicRoutes: registerFeedRoute,
};
