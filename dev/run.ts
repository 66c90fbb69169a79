import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import { spawnExpo } from '../scripts/expoCli';
import { readServiceConfig } from '../server/config';
import { AppError } from '../src/domain/errors/appError';
import logins from './logins.json';
import { getChromiumOptions } from './services/chromium';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './services/localDatabase';
import { getAppOrigins, LOOPBACK_HOST, resolvePorts, type DevPorts } from './services/ports';
import { startPrintService } from './services/printService';
import { stopProcess, waitForResponse } from './services/processes';
import { seedEmptyDatabase } from './services/seedDatabase';

const shutdown = new AbortController();
const cleanups: (() => Promise<unknown>)[] = [];

function superviseProcess(name: string, child: ChildProcess): void {
  cleanups.push(() => stopProcess(child));
  child.on('exit', (exitCode) => {
    if (exitCode)
      reportFailure(new AppError('processExited', `${name} exited with code ${exitCode}`));
    shutdown.abort();
  });
}

function reportFailure(error: unknown): void {
  if (shutdown.signal.aborted) return;
  console.error(error instanceof AppError ? error.message : error);
  process.exitCode = 1;
}

async function startApi(ports: DevPorts, databaseUrl: string): Promise<void> {
  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: String(ports.api),
    APP_PORT: String(ports.app),
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: 'kehrtag@example.com',
  };
  await seedEmptyDatabase(readServiceConfig(environment));
  const entryPath = path.join(__dirname, 'services/apiServer.ts');
  const args = [require.resolve('tsx/cli'), 'watch', '--clear-screen=false', entryPath];
  superviseProcess(
    'The API',
    spawn(process.execPath, args, { env: environment, stdio: ['ignore', 'inherit', 'inherit'] }),
  );
  await waitForResponse(`http://${LOOPBACK_HOST}:${ports.api}/health`, shutdown.signal);
}

async function startMailCatcher(ports: DevPorts): Promise<void> {
  const { MailDev } = await import('maildev');
  const mailCatcher = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: ports.smtp,
    webIp: LOOPBACK_HOST,
    web: ports.inbox,
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  await mailCatcher.start();
  cleanups.push(() => mailCatcher.stop());
}

async function startPrinter(ports: DevPorts): Promise<void> {
  const launchOptions = { ...getChromiumOptions(), handleSIGINT: false };
  let browser: Promise<Browser> | undefined;
  const service = await startPrintService({
    port: ports.print,
    appOrigins: getAppOrigins(ports.app),
    getBrowser: () => (browser ??= chromium.launch(launchOptions)),
  });
  cleanups.push(service.close, async () => (await browser)?.close());
}

function startMetro(ports: DevPorts): void {
  const metro = spawnExpo(['start', '--localhost', '--port', String(ports.app)], {
    projectDirectory: __dirname,
    environment: {
      // Skips the download of React Native DevTools, which a browser does not use.
      EXPO_UNSTABLE_HEADLESS: '1',
      // The root tsconfig.json covers this workspace.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_SERVER_URL: `http://localhost:${ports.api}`,
      EXPO_PUBLIC_PRINT_SERVICE_URL: `http://localhost:${ports.print}`,
    },
  });
  superviseProcess('Metro', metro);
}

async function waitForBundle(ports: DevPorts): Promise<void> {
  const appUrl = `http://${LOOPBACK_HOST}:${ports.app}`;
  const html = await waitForResponse(appUrl, shutdown.signal);
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  await waitForResponse(appUrl + bundlePath, shutdown.signal);
}

function printSummary(ports: DevPorts): void {
  const loginLines = logins.map(
    ({ role, email, password }) => `  ${role.padEnd(10)}${email.padEnd(22)}${password}`,
  );
  console.log(`
Kehrtag is ready. Ctrl-C stops it.

  App       http://localhost:${ports.app}
  API       http://localhost:${ports.api}
  Inbox     http://localhost:${ports.inbox}

${loginLines.join('\n')}
`);
}

async function runServices(): Promise<void> {
  const ports = await resolvePorts(process.env);
  const databaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('kehrtag_dev');
  await createDatabaseIfMissing(databaseUrl);
  await startPrinter(ports);
  await startMailCatcher(ports);
  startMetro(ports);
  await startApi(ports, databaseUrl);
  await waitForBundle(ports);
  printSummary(ports);
  await once(shutdown.signal, 'abort');
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());

void runServices()
  .catch(reportFailure)
  .finally(async () => {
    shutdown.abort();
    await Promise.allSettled(cleanups.map((cleanup) => cleanup()));
    process.exit();
  });
