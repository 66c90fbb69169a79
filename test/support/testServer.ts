import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ServerOptions } from '../../server/app';
import { startServer, type RunningServer } from '../../server/startServer';
import { createTestDatabase } from './testDatabase';

export interface TestServer extends RunningServer {
  /** `startServer(options)` starts another instance on the same database and files. */
  options: ServerOptions;
  /** Stops the server and starts it on the same port, with a new `app` and `context`. */
  restart(whileStopped?: () => Promise<void>): Promise<void>;
}

/** Starts the real server on `databaseUrl`, or on a temporary database that `stop` drops. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}): Promise<TestServer> {
  const database = overrides.databaseUrl ? undefined : await createTestDatabase();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'kehrtag-files-'));
  const options: ServerOptions = {
    databaseUrl: overrides.databaseUrl ?? database!.url,
    filesDirectory,
    mail: null,
    host: '127.0.0.1',
    port: 0,
    transport: { kind: 'plainHttp' },
    corsOrigins: true,
    passwordCost: { memoryCost: 1024, timeCost: 2, parallelism: 1 },
    logger: { level: 'error', serializers: {} },
    ...overrides,
  };

  async function deleteData(): Promise<void> {
    await database?.drop();
    await rm(filesDirectory, { recursive: true, force: true });
  }

  let instance = await startServer(options).catch(async (error: unknown) => {
    await deleteData();
    throw error;
  });
  const server: TestServer = {
    ...instance,
    options,
    async restart(whileStopped) {
      await instance.stop();
      await whileStopped?.();
      instance = await startServer({ ...options, port: Number(new URL(server.url).port) });
      server.app = instance.app;
      server.context = instance.context;
    },
    async stop() {
      await instance.stop();
      await deleteData();
    },
  };
  return server;
}
