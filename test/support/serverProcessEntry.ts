import type { ServerOptions } from '../../server/app';
import { startServer } from '../../server/startServer';

process.once('message', async (options: ServerOptions & { clockOffsetMs: number }) => {
  const getNow = () => new Date(Date.now() + options.clockOffsetMs);
  const server = await startServer({ ...options, getNow });
  process.once('disconnect', server.stop);
  process.send!(server.url);
});
