import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { SeededDistrict } from '../../../dev/demo/seedDistrict';

export interface DistrictServer extends SeededDistrict {
  url: string;
  stop(): Promise<void>;
}

/** Runs in its own process, because jest-expo resolves packages and globals for React Native. */
export async function startDistrictServer(): Promise<DistrictServer> {
  const child = fork(join(__dirname, 'districtServerEntry.ts'), {
    execArgv: ['--import', 'tsx'],
    env: process.env,
  });
  const exited = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exited]);
  if (!message?.url) throw new Error(`The server process exited with code ${message}`);
  return {
    ...message,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
