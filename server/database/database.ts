import type { Kysely } from 'kysely';
import { userInfo } from 'node:os';
import pg from 'pg';
import type { AuthTables } from '../auth/tables';
import type { Logger } from '../logging';

/** Each feature adds its tables by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ServerTables extends AuthTables {}

export type ServerDatabase = Kysely<ServerTables>;

/** Enough to run queries. `db` may be a transaction. */
export interface DatabaseContext {
  db: ServerDatabase;
  getNow(): Date;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DEFAULT_POOL_SIZE = 10;

export function createPool(databaseUrl: string, log: Logger, size = DEFAULT_POOL_SIZE): pg.Pool {
  // For a URL without a user, pg reads only $USER, which containers often leave unset.
  if (!databaseUrl.includes('@')) pg.defaults.user ||= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: size,
    // A write on a dead connection must fail, because its district's next write waits for it.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An `error` event without a listener ends the process. The pool replaces lost connections,
  // and repeats the event of an idle client.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ err: error }, 'PostgreSQL connection lost'));
  });
  return pool;
}
