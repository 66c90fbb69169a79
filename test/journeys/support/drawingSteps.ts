import { type Page } from '@playwright/test';
import { getField, pressButton } from './controls';

/** `[x, y]` as fractions of an image's width and height. */
type Position = [number, number];

export async function selectTools(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

/** Where `position` is on the screen while the whole canvas shows. */
async function locateOnCanvas(page: Page, [left, top]: Position, aspectRatio = 1) {
  const surface = (await page
    .getByRole('img', { name: /Drawing area|Zeichenfläche/ })
    .boundingBox())!;
  const width = Math.min(surface.width, surface.height * aspectRatio);
  return {
    x: surface.x + surface.width / 2 + (left - 0.5) * width,
    y: surface.y + surface.height / 2 + ((top - 0.5) * width) / aspectRatio,
  };
}

/** Drags through `positions`, or taps if there is only one. */
export async function traceOnCanvas(
  page: Page,
  positions: Position[],
  aspectRatio = 1,
): Promise<void> {
  const [start, ...rest] = await Promise.all(
    positions.map((position) => locateOnCanvas(page, position, aspectRatio)),
  );
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y, { steps: 5 });
  await page.mouse.up();
}

export async function addText(
  page: Page,
  text: string,
  position: Position,
  aspectRatio = 1,
): Promise<void> {
  await selectTools(page, 'Text');
  await traceOnCanvas(page, [position], aspectRatio);
  await getField(page, 'Text').fill(text);
  await pressButton(page, 'Done');
}

export async function saveDrawing(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await page.getByRole('img', { name: 'Drawing area' }).waitFor({ state: 'detached' });
}

/** Spreads two fingers from the centre of the canvas. */
export async function zoomIn(page: Page): Promise<void> {
  const { x, y } = await locateOnCanvas(page, [0.5, 0.5]);
  const session = await page.context().newCDPSession(page);
  for (let distance = 30; distance <= 120; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x - distance, y },
        { x: x + distance, y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
