import type { Page } from '@playwright/test';

// A tick mark with a long tail, as fractions of the pad's size on the screen.
const DEFAULT_STROKE: [left: number, top: number][] = [
  [0.15, 0.45],
  [0.25, 0.6],
  [0.4, 0.3],
  [0.55, 0.55],
  [0.85, 0.4],
];

export async function drawSignature(page: Page, stroke = DEFAULT_STROKE): Promise<void> {
  const pad = page.getByRole('img', { name: /Signature pad|Unterschriftsfeld/ });
  await pad.locator('svg').nth(1).waitFor();
  const { x, y, width, height } = (await pad.boundingBox())!;
  const [start, ...rest] = stroke.map(
    ([left, top]) => [x + left * width, y + top * height] as const,
  );
  await page.mouse.move(...start!);
  await page.mouse.down();
  for (const [left, top] of rest) await page.mouse.move(left, top, { steps: 4 });
  await page.mouse.up();
}
