import type PgBoss from 'pg-boss';
import type { FileContext } from '../files/fileStorage';
import type { WriteContext } from '../sync/listeners';
import type { Mailer } from './mailer';

export interface MailContext extends WriteContext, FileContext {
  jobs: PgBoss;
  mailer: Mailer;
}
