import type { MailServerStatus } from '../../src/domain/mail/delivery';
import type { ServerFeature } from '../feature';
import { queueNewEmails, queueWaitingEmails, startMailWorker } from './mailQueue';
import { mailMigration } from './migration';

export const mailFeature: ServerFeature = {
  migrations: { '0004-mail': mailMigration },
  registerRoutes(app, { mailer }) {
    app.get('/mail/status', (): MailServerStatus => ({ smtpConfigured: mailer.isConfigured }));
  },
  startWorkers: startMailWorker,
  onRecordsWritten: { email: queueNewEmails },
  onFilesStored: queueWaitingEmails,
};
