import { expect, type Page } from '@playwright/test';
import type { SqlValue } from '../../../src/ports/storage';

export function goOffline(page: Page): Promise<void> {
  return page.getByRole('checkbox', { name: 'Airplane mode' }).check();
}

export function goOnline(page: Page): Promise<void> {
  return page.getByRole('checkbox', { name: 'Airplane mode' }).uncheck();
}

/** Sends the app to the background, or brings it back. */
export function setForeground(page: Page, isInForeground: boolean): Promise<void> {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isInForeground ? 'visible' : 'hidden',
  );
}

/** Reads the signed-in user's SQLite database. */
export async function queryDevice<Row = Record<string, unknown>>(
  page: Page,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  await page.waitForFunction(() => Boolean(window.deviceDatabase));
  return page.evaluate(
    (query) => window.deviceDatabase!.executeQuery<Row>(query.sql, query.parameters),
    { sql, parameters },
  );
}

/** Lets a first sync bring the day's stops and one small page, and drops its further requests. */
export async function interruptBackfill(page: Page): Promise<void> {
  await page.route(/removals=false/, (route) => {
    const url = new URL(route.request().url());
    if (Date.parse(url.searchParams.get('since')!) > 0) return route.abort();
    url.searchParams.set('limit', '30');
    return route.continue({ url: url.href });
  });
}

/** Waits until the first sync, which has opened the app, has brought every record. */
export async function waitForBackfill(page: Page, timeout: number): Promise<void> {
  const listBackfills = () => queryDevice(page, 'select cursor from backfill');
  await expect.poll(listBackfills, { timeout, intervals: [50] }).toEqual([]);
  await page
    .getByRole('progressbar', { name: /^(Loading your district|Kehrbezirk wird geladen)$/ })
    .waitFor({ state: 'hidden' });
}

/** Waits until the server has accepted all changes and files that the device has saved so far. */
export async function waitForSync(page: Page): Promise<void> {
  const sql = `
    select entity, state, errorMessage from syncOp
    union all select entity, state, errorMessage from fileUpload`;
  await expect.poll(() => queryDevice(page, sql), 'unsent changes').toEqual([]);
}

/** Starts a sync by returning to the foreground, and waits until its pull is stored. */
export async function syncNow(page: Page): Promise<void> {
  const readSyncTime = () => queryDevice(page, 'select lastSyncedAt from syncState');
  const previousSyncTime = await readSyncTime();
  await setForeground(page, false);
  const pullRequest = page.waitForRequest(/\/sync\/pull/);
  await setForeground(page, true);
  await (await pullRequest).response();
  await expect.poll(readSyncTime).not.toEqual(previousSyncTime);
}
