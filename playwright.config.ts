import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getChromiumOptions } from './dev/services/chromium';

// The test process computes dates too, and must agree with the browser on what today is.
process.env.TZ = 'Europe/Berlin';

// Each worker has a server with its own pool, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 4;

// A page lives for seconds, too briefly to repay optimizing compilers and early garbage collection.
const V8_FLAGS = [
  '--liftoff-only',
  '--no-maglev',
  '--invocation-count-for-turbofan=30000',
  '--min-semi-space-size=32',
  '--initial-old-space-size=256',
].join(' ');

const chromiumOptions = getChromiumOptions();

export default defineConfig({
  globalSetup: './test/journeys/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    timezoneId: process.env.TZ,
    launchOptions: {
      ...chromiumOptions,
      args: [
        ...(chromiumOptions.args ?? []),
        '--use-fake-device-for-media-stream',
        `--js-flags=${V8_FLAGS}`,
      ],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'test/journeys' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
