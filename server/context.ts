import { Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import { AppError } from '../src/domain/errors/appError';
import type { AuthContext, PasswordCost } from './auth/authContext';
import type { ServiceConfig } from './config';
import { createPool, type ServerDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createWriteListeners, FEATURES } from './features';
import type { Logger } from './logging';
import { MAIL_CONCURRENCY } from './mail/mailContext';
import { createMailer } from './mail/mailer';
import { MIGRATIONS } from './migrations';
import type { SignalContext } from './push/userSignals';
import { createKeyedLimiter } from './scheduling/keyedLimiter';
import type { RestoreContext } from './sync/restore/markRestored';

export interface ContextOptions extends ServiceConfig {
  getNow?: () => Date;
  passwordCost?: PasswordCost;
}

/** All resources of the server. A feature names only those that it needs. */
export interface ServerContext extends AuthContext, SignalContext, RestoreContext {
  close(): Promise<void>;
}

// The second recommended option of RFC 9106, section 4.
const ARGON2_COST: PasswordCost = { memoryCost: 65_536, timeCost: 3, parallelism: 4 };
const JOB_SHUTDOWN_TIMEOUT_MS = 10_000;

/** Connects to PostgreSQL and migrates it. */
export async function openContext(options: ContextOptions, log: Logger): Promise<ServerContext> {
  const mailer = createMailer(options.mail);
  const pool = createPool(options.databaseUrl, log);
  const db: ServerDatabase = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const jobs = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
  });
  jobs.on('error', (error) => log.warn({ err: error }, 'Job queue failed'));
  try {
    await checkConnection(pool);
    await migrateDatabase(db, MIGRATIONS);
    await jobs.start();
  } catch (error) {
    await pool.end();
    throw error;
  }
  const mailPool = createPool(options.databaseUrl, log, MAIL_CONCURRENCY.total);
  const closeHandlers: (() => Promise<void>)[] = [];
  return {
    db,
    pool,
    mailDb: new Kysely({ dialect: new PostgresDialect({ pool: mailPool }) }),
    queueDistrictWrite: createKeyedLimiter({ perKey: 1 }),
    writeListeners: createWriteListeners(jobs),
    restoreListeners: FEATURES,
    jobs,
    mailer,
    log,
    filesDirectory: options.filesDirectory,
    passwordCost: options.passwordCost ?? ARGON2_COST,
    getNow: options.getNow ?? (() => new Date()),
    onClose: (handler) => closeHandlers.push(handler),
    async close() {
      await Promise.all(closeHandlers.map((handler) => handler()));
      await jobs.stop({ timeout: JOB_SHUTDOWN_TIMEOUT_MS });
      await Promise.all([pool.end(), mailPool.end()]);
    },
  };
}

async function checkConnection(pool: Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new AppError(
      'databaseUnavailable',
      `Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`,
    );
  }
}
