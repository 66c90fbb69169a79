import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { startPrintService, type PrintService } from '../../../dev/services/printService';
import { startSmtpServer, type TestSmtpServer } from '../../support/smtpServer';
import { startTestServer, type TestServer } from '../../support/testServer';
import { getNow, resetClock } from './clock';
import { collectErrors, createDevice, submitSignIn, type DeviceOptions } from './device';
import { createJourneyDistrict, type JourneyDistrict, type Login, type UserKey } from './district';

interface WorkerFixtures {
  appUrl: string;
  smtp: TestSmtpServer;
  server: TestServer;
  printService: PrintService;
}

interface TestFixtures {
  startTime: undefined;
  /** The number of generated properties. */
  districtSize: number;
  district: JourneyDistrict;
  /** Console errors and uncaught exceptions of all devices. Any that remain fail the test. */
  browserErrors: string[];
  /** Starts the app on a new device. */
  openApp(options?: DeviceOptions): Promise<Page>;
  /** Signs in on a new device and waits for the calendar. */
  signIn(user: UserKey | Login, options?: DeviceOptions): Promise<Page>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  appUrl: [({}, use) => use(new URL(process.env.JOURNEY_APP_URL!).origin), { scope: 'worker' }],
  smtp: [
    async ({}, use) => {
      const smtp = await startSmtpServer();
      await use(smtp);
      await smtp.stop();
    },
    { scope: 'worker' },
  ],
  browserErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the browser console').toEqual([]);
  },
  server: [
    async ({ smtp }, use) => {
      const server = await startTestServer({ mail: smtp.config, getNow });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  printService: [
    async ({ browser, appUrl }, use) => {
      const getBrowser = async () => browser;
      const service = await startPrintService({ port: 0, appOrigins: [appUrl], getBrowser });
      await use(service);
      await service.close();
    },
    { scope: 'worker' },
  ],
  startTime: [
    async ({}, use) => {
      resetClock();
      await use(undefined);
    },
    { auto: true },
  ],
  districtSize: [9, { option: true }],
  district: async ({ server, districtSize }, use) => {
    await use(await createJourneyDistrict(server.context, districtSize));
  },
  openApp: async ({ browser, appUrl, server, printService, browserErrors }, use) => {
    const addresses = { serverUrl: server.url, printServiceUrl: printService.url };
    const devices: BrowserContext[] = [];
    await use(async (options = {}) => {
      const device = await createDevice(browser, appUrl, addresses, options);
      devices.push(device);
      collectErrors(device, server.url, browserErrors);
      const page = await device.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
  },
  signIn: async ({ openApp, district }, use) => {
    await use(async (user, options) => {
      const page = await openApp(options);
      await submitSignIn(page, typeof user === 'string' ? district[user] : user);
      return page;
    });
  },
});
