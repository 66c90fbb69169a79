import type { MailServerStatus } from '../../src/domain/mail/delivery';
import type { ServerFeature } from '../feature';
import type { MailContext } from './mailContext';
import { startMailWorker } from './mailQueue';

export const mailFeature: ServerFeature<MailContext> = {
  registerRoutes(app, { mailer }) {
    app.get('/mail/status', (): MailServerStatus => ({ smtpConfigured: mailer.isConfigured }));
  },
  startWorkers: startMailWorker,
};
