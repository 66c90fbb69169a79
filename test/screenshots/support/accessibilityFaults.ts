import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

export async function listAccessibilityFaults(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so it stays in the page until the next reload.
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });
  return page.evaluate(async () => {
    const { violations } = await window.axe.run(
      { exclude: '#preview-shell' },
      {
        resultTypes: ['violations'],
        selectors: false,
        // A phone's scroll view needs no tab stop.
        rules: { 'scrollable-region-focusable': { enabled: false } },
      },
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  });
}
