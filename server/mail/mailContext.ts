import type { ServerDatabase } from '../database/database';
import type { FileContext } from '../files/fileStorage';
import type { JobContext } from '../scheduling/jobWorker';
import type { WriteContext } from '../sync/listeners';
import type { Mailer } from './mailer';

/** How many e-mails a process sends at once. The key is the district. */
export const MAIL_CONCURRENCY = { perKey: 2, total: 8 };

export interface MailContext extends WriteContext, FileContext, JobContext {
  /** A pool of its own, because a sending holds a connection while it waits for the SMTP server. */
  mailDb: ServerDatabase;
  mailer: Mailer;
}
