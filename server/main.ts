import { once } from 'node:events';
import { AppError } from '../src/domain/errors/appError';
import { readServerConfig } from './config';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const server = await startServer(readServerConfig(process.env));
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  server.context.log.info('Shutting down');
  await server.stop();
}

runServer().catch((error: unknown) => {
  console.error(error instanceof AppError ? error.message : error);
  process.exit(1);
});
