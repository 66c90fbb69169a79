import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { ServerOptions } from '../../server/app';

/** Starts a server in an operating system process of its own. Apart from `getNow`, `options` must be JSON. */
export async function startServerProcess(options: ServerOptions) {
  const child = fork(join(__dirname, 'serverProcessEntry.ts'), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const clockOffsetMs = options.getNow ? options.getNow().getTime() - Date.now() : 0;
  child.send({ ...options, clockOffsetMs });
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error(`The server process exited with code ${url}`);
  return {
    url,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
