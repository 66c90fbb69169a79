import { sql } from 'kysely';
import { access, constants, mkdir } from 'node:fs/promises';
import { AppError } from '../src/domain/errors/appError';
import { buildApp, type ServerApp, type ServerOptions } from './app';
import type { ServerContext } from './context';
import { FEATURES } from './features';

export interface RunningServer extends ServerApp {
  url: string;
  /** Lets running requests and jobs finish, then closes all connections. */
  stop(): Promise<void>;
}

/** Throws an `AppError` whose message tells the operator what to correct. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  // The date functions of src/domain work in local time, and every district is in Germany.
  process.env.TZ = 'Europe/Berlin';
  await prepareFilesDirectory(options.filesDirectory);
  const { app, context } = await buildApp(options);
  try {
    await startWorkers(context);
    const url = await app.listen({ host: options.host, port: options.port });
    return { app, context, url, stop: () => app.close() };
  } catch (error) {
    await app.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new AppError('invalidConfig', `PORT ${options.port} is already in use`);
  }
}

/** Under a lock, because pg-boss deadlocks if two processes create a queue at the same time. */
async function startWorkers(context: ServerContext): Promise<void> {
  await context.db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('startWorkers'))`.execute(transaction);
    for (const feature of FEATURES) await feature.startWorkers?.(context);
  });
}

async function prepareFilesDirectory(filesDirectory: string): Promise<void> {
  try {
    await mkdir(filesDirectory, { recursive: true, mode: 0o700 });
    await access(filesDirectory, constants.W_OK);
  } catch (error) {
    throw new AppError('invalidConfig', `FILES_DIR is not a writable directory: ${error}`);
  }
}
