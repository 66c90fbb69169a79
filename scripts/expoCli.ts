import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface ExpoOptions {
  projectDirectory: string;
  environment?: Record<string, string>;
  stdout?: NodeJS.WriteStream;
}

/** Starts Expo's CLI without network access or prompts. */
export function spawnExpo(args: string[], options: ExpoOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: options.projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.environment },
    stdio: ['ignore', options.stdout ?? 'inherit', 'inherit'],
  });
}

export async function exportBundles(args: string[], options: ExpoOptions): Promise<void> {
  // By default Metro leaves half of the cores idle.
  const exportArgs = ['export', '--max-workers', String(availableParallelism()), ...args];
  const [exitCode] = await once(spawnExpo(exportArgs, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

/** The hermes-compiler package has no binary for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
