import type { Page } from '@playwright/test';

export async function openNextStop(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Next stop:/ }).click();
}

export async function slideToFinish(page: Page): Promise<void> {
  const slider = page.getByRole('button', { name: 'Finish as planned' });
  await slider.hover({ position: { x: 30, y: 30 } });
  const { x, y, width } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width - 5, y + 30, { steps: 8 });
  await page.mouse.up();
}
