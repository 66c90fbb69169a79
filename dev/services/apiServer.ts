import { once } from 'node:events';
import { readServiceConfig } from '../../server/config';
import { startServer } from '../../server/startServer';
import { getAppOrigins, LOOPBACK_HOST } from './ports';

/** The real server, on plain HTTP and open to the preview's origin. */
async function runApiServer(): Promise<void> {
  const server = await startServer({
    ...readServiceConfig(process.env),
    host: LOOPBACK_HOST,
    port: Number(process.env.PORT),
    transport: { kind: 'plainHttp' },
    corsOrigins: getAppOrigins(Number(process.env.APP_PORT)),
    logger: { level: 'warn', serializers: {} },
  });
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
}

void runApiServer();
