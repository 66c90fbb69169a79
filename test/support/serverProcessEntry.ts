import type { ServerOptions } from '../../server/app';
import { startServer } from '../../server/startServer';

process.once('message', async (options: ServerOptions) => {
  const server = await startServer(options);
  process.once('disconnect', server.stop);
  process.send!(server.url);
});
