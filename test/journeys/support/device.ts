import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import type { PreviewAddresses } from '../../../dev/addresses';
import { ADDRESSES_KEY, CLOCK_OFFSET_KEY, SECURE_STORAGE_PREFIX } from '../../../dev/storageKeys';
import type { Settings } from '../../../src/domain/settings/settings';
import { getClockOffsetMs } from './clock';
import type { Login } from './district';
import { waitForBackfill } from './sync';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 360, height: 740 },
  phoneLandscape: { width: 740, height: 360 },
  tablet: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

export interface DeviceOptions extends BrowserContextOptions {
  /** The device's language. */
  language?: 'en' | 'de';
  /** The app's settings at launch, such as `{ scale: 1.5 }`. */
  settings?: Partial<Settings>;
}

const LAUNCH_TIMEOUT_MS = 60_000;
// Chromium logs every refused or failed request, although the app handles it.
const HANDLED_REQUEST_FAILURE = /^Failed to load resource: (net::|.* status of (4\d\d|503))/;

/** A browser context is a new phone: it has its own database, files and settings. */
export async function createDevice(
  browser: Browser,
  appUrl: string,
  addresses: PreviewAddresses,
  { language = 'en', settings = {}, ...contextOptions }: DeviceOptions,
): Promise<BrowserContext> {
  const device = await browser.newContext({
    baseURL: appUrl,
    viewport: VIEWPORTS.phone,
    locale: language === 'de' ? 'de-DE' : 'en-GB',
    permissions: ['camera'],
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  // The `storageState` option would start another renderer process to write these.
  await device.addInitScript(setStorageDefaults, {
    [ADDRESSES_KEY]: addresses,
    [CLOCK_OFFSET_KEY]: getClockOffsetMs(),
    [`${SECURE_STORAGE_PREFIX}settings`]: settings,
  });
  return device;
}

/** Runs in the browser, before the scripts of each page. */
function setStorageDefaults(valuesByKey: Record<string, unknown>): void {
  if (location.protocol === 'about:') return;
  for (const [key, value] of Object.entries(valuesByKey)) {
    if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
  }
}

export function collectErrors(device: BrowserContext, serverUrl: string, errors: string[]): void {
  device.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
  device.on('console', (message) => {
    const isHandled =
      message.location().url.startsWith(serverUrl) && HANDLED_REQUEST_FAILURE.test(message.text());
    if (message.type() === 'error' && !isHandled) errors.push(message.text());
  });
}

/** Signs in and waits for the whole first sync. */
export async function submitSignIn(page: Page, login: Login): Promise<void> {
  await signInUntilCalendar(page, login);
  await waitForBackfill(page, LAUNCH_TIMEOUT_MS);
}

/** Fills in the sign-in screen and waits for the day's stops to open the app. */
export async function signInUntilCalendar(page: Page, { email, password }: Login): Promise<void> {
  await page.getByRole('textbox', { name: /e-mail/i }).fill(email, { timeout: LAUNCH_TIMEOUT_MS });
  await page.getByLabel(/^passwor[dt]$/i).fill(password);
  await page.getByRole('button', { name: /^(sign in|anmelden)$/i }).click();
  await page
    .getByRole('tab', { name: /Calendar|Kalender/ })
    .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}
