import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { i18n } from '../../../src/i18n/i18n';
import { VIEWPORTS } from '../../journeys/support';
import { listAccessibilityFaults } from './accessibilityFaults';
import { listLayoutFaults } from './layoutFaults';
import type { Scene, Tour } from './scene';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const MAX_PAGE_HEIGHT = 2960;
const STABLE_FRAME_COUNT = 6;

/** Waits until nothing is loading and the document has stopped changing. */
async function waitForContent({ page, language }: Tour): Promise<void> {
  await page.evaluate(async (stableFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (frameCount++ < stableFrameCount) {
      // The answer follows those to the queries that the screen has started.
      await window.deviceDatabase?.executeQuery('select 1', []);
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
  const loadingLabel = i18n.t('loading', { lng: language });
  await expect(page.locator(`[aria-label="${loadingLabel}"]:visible`)).toHaveCount(0);
}

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

/** Faster than `page.screenshot`, which compresses harder. */
async function saveScreenshot(page: Page, filePath: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { data } = await session.send('Page.captureScreenshot', { optimizeForSpeed: true });
  await session.detach();
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data, 'base64');
}

/** Saves the open scene at each size, and returns its faults. */
export async function captureScene(tour: Tour, { name, isTabletOnly }: Scene): Promise<string[]> {
  const { page, language, isDark } = tour;
  const directory = path.join(OUTPUT_DIRECTORY, isDark ? `${language}-dark` : language);
  const faults: string[] = [];

  async function captureSize(sizeName: string, viewport: typeof VIEWPORTS.phone): Promise<void> {
    await page.setViewportSize(viewport);
    await waitForContent(tour);
    await saveScreenshot(page, path.join(directory, sizeName, `${name}.png`));
    for (const fault of await page.evaluate(listLayoutFaults)) faults.push(`${sizeName}, ${fault}`);
  }

  if (!isTabletOnly) {
    const { phone } = VIEWPORTS;
    await captureSize('phone', phone);
    faults.push(...(await listAccessibilityFaults(page)));
    // The dark palette changes no layout, so one size shows it.
    if (isDark) return faults;
    const height = Math.min(MAX_PAGE_HEIGHT, phone.height + (await measureHiddenHeight(page)));
    const hasDialog = (await page.locator('[aria-modal]').count()) > 0;
    if (height > phone.height && !hasDialog) await captureSize('phoneFull', { ...phone, height });
  }
  await captureSize('tablet', VIEWPORTS.tablet);
  await captureSize('tabletLandscape', VIEWPORTS.tabletLandscape);
  return faults;
}
