import { MINUTE_MS } from '../../src/domain/dates/durations';
import type { ServerFeature } from '../feature';
import { startPeriodicTask, type PeriodicTaskContext } from '../scheduling/periodicTask';
import { queueReminders } from './queueReminders';
import { registerReplyRoutes } from './routes';
import type { NoticeContext } from './serverEmails';

export const noticesFeature: ServerFeature<NoticeContext & PeriodicTaskContext> = {
  registerPublicRoutes: registerReplyRoutes,
  async startWorkers(context) {
    startPeriodicTask(context, {
      name: 'Queueing appointment reminders',
      firstDelayMs: MINUTE_MS,
      intervalMs: 15 * MINUTE_MS,
      runTask: () => queueReminders(context),
    });
  },
};
