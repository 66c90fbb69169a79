import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { SeededDistrict } from '../../../dev/demo/seedDistrict';
import type { EntityValues } from '../../../src/domain/entities/registry';

export type AppointmentUpdate = Partial<EntityValues<'appointment'>> & { id: string };

export interface DistrictServer extends SeededDistrict {
  url: string;
  /** Resolves once the server has committed the change. */
  updateAppointment(update: AppointmentUpdate): Promise<void>;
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
    async updateAppointment(update) {
      child.send(update);
      await once(child, 'message');
    },
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
