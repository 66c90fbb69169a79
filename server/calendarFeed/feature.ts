import type { ServerFeature } from '../feature';
import { deleteFeedsOfInactiveUsers } from './calendarFeeds';
import { calendarFeedMigration } from './migration';
import { registerFeedRoute, registerFeedSettingsRoutes } from './routes';

export const calendarFeedFeature: ServerFeature = {
  migrations: { '0012-calendar-feed': calendarFeedMigration },
  onRecordsWritten: { user: deleteFeedsOfInactiveUsers },
  onDatabaseRestored: (db) => db.deleteFrom('calendarFeed').execute(),
  registerRoutes: registerFeedSettingsRoutes,
  registerPublicRoutes: registerFeedRoute,
};
