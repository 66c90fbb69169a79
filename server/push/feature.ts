import type { ServerFeature } from '../feature';
import { pushMigration } from './migration';
import { recordAppointmentEvents } from './recordAppointmentEvents';
import { registerPushRoutes } from './routes';

export const pushFeature: ServerFeature = {
  migrations: { '0003-push': pushMigration },
  onRecordsWritten: { appointment: recordAppointmentEvents },
  registerRoutes: registerPushRoutes,
};
