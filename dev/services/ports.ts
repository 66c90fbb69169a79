import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Environment } from '../../server/config';
import { AppError } from '../../src/domain/errors/appError';

export const LOOPBACK_HOST = '127.0.0.1';
const ANY_FREE_PORT = 0;

export type DevPorts = Record<'api' | 'app' | 'inbox' | 'smtp' | 'print', number>;

/** Throws an `AppError` that names the variable of a port that is invalid or in use. */
export async function resolvePorts(environment: Environment): Promise<DevPorts> {
  const chosenPorts = new Set<number>();

  async function resolvePort(variable: string, defaultPorts: number[]): Promise<number> {
    const setting = environment[variable]?.trim();
    for (const candidate of setting ? [Number(setting)] : defaultPorts) {
      const port = await probePort(candidate).catch((error: Error) => {
        throw new AppError('invalidConfig', `${variable}=${setting} is unusable: ${error.message}`);
      });
      if (port === null || chosenPorts.has(port)) continue;
      chosenPorts.add(port);
      return port;
    }
    throw new AppError(
      'invalidConfig',
      `Port ${setting || defaultPorts[0]} is already in use. Stop the program that uses it, or set ${variable}.`,
    );
  }

  return {
    api: await resolvePort('PORT', [4000]),
    app: await resolvePort('APP_PORT', [8081]),
    inbox: await resolvePort('INBOX_PORT', [1080, ANY_FREE_PORT]),
    smtp: await resolvePort('SMTP_PORT', [ANY_FREE_PORT]),
    print: await resolvePort('PRINT_PORT', [ANY_FREE_PORT]),
  };
}

/** Returns the port that a server bound to `port` gets, or null if it is in use. */
async function probePort(port: number): Promise<number | null> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return null;
    throw error;
  }
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function getAppOrigins(appPort: number): string[] {
  return ['localhost', LOOPBACK_HOST].map((host) => `http://${host}:${appPort}`);
}
