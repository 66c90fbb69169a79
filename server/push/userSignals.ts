import { sql } from 'kysely';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { DatabaseContext, ServerDatabase } from '../database/database';
import type { Logger } from '../logging';

export interface SignalContext extends DatabaseContext {
  /** The connections behind `db`, for `LISTEN`. */
  pool: Pool;
  log: Logger;
}

const CHANNEL = 'user_signal';
const RECONNECT_DELAY_MS = 500;

/** Wakes the user's long polls in every server process, once the transaction of `db` commits. */
export async function signalUser(db: ServerDatabase, userId: string): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${userId})`.execute(db);
}

export interface UserSignals {
  /** `listener` is also called when a signal may have been missed, and on `close`. */
  subscribe(userId: string, listener: () => void): () => void;
  close(): Promise<void>;
}

/** Holds one LISTEN connection for the process, and replaces it whenever it is lost. */
export function listenForUserSignals({ pool, log }: SignalContext): UserSignals {
  const emitter = new EventEmitter().setMaxListeners(0);
  const shutdown = new AbortController();
  const { signal } = shutdown;

  function signalAllUsers(): void {
    for (const userId of emitter.eventNames()) emitter.emit(userId);
  }

  async function listenUntilDisconnected(): Promise<void> {
    const client = await pool.connect();
    try {
      client.on('notification', ({ payload }) => emitter.emit(payload ?? ''));
      await client.query(`listen ${CHANNEL}`);
      signalAllUsers();
      await once(client, 'end', { signal });
    } finally {
      client.release(true);
    }
  }

  async function listenUntilClosed(): Promise<void> {
    while (!signal.aborted) {
      try {
        await listenUntilDisconnected();
      } catch (error) {
        if (signal.aborted) return;
        log.warn({ err: error }, 'LISTEN connection failed; reconnecting');
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  const listening = listenUntilClosed();
  return {
    subscribe(userId, listener) {
      if (signal.aborted) listener();
      emitter.on(userId, listener);
      return () => emitter.off(userId, listener);
    },
    async close() {
      shutdown.abort();
      signalAllUsers();
      await listening;
    },
  };
}
