import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { listMarks } from '../../src/domain/drawing/sketch';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { countPixels } from '../support/testImages';
import {
  downloadFile,
  expect,
  goOffline,
  goOnline,
  syncNow,
  test,
  VIEWPORTS,
  waitForSync,
  type JourneyDistrict,
} from './support';
import { getButton, getField, pressButton } from './support/controls';
import { addText, saveDrawing, selectTools, traceOnCanvas, zoomIn } from './support/drawingSteps';
import { openProperty } from './support/propertySteps';

function getPreview(page: Page) {
  return page.getByRole('button', { name: 'Open roof sketch' });
}

async function startSketch(page: Page): Promise<void> {
  await openProperty(page, 'Amselweg 1', 'Installations');
  await page.getByRole('button', { name: 'Draw roof sketch' }).click();
}

async function readNewMarks(district: JourneyDistrict) {
  const sketches = await district.readRows<EntityRecord<'roofSketch'>>('roofSketch');
  return listMarks(sketches.find(({ id }) => id !== district.batch.roofSketch![0].id)!.paths);
}

/** Within 5 canvas units, which is about two pixels of a phone. */
function expectNear(coordinate: number) {
  return expect.closeTo(coordinate, -1);
}

test('a sketch begun offline on a phone and on a tablet keeps the work of both', async ({
  signIn,
  district,
}) => {
  const phone = await signIn('colleague');
  await goOffline(phone);
  await startSketch(phone);
  await addText(phone, 'Leiter', [0.3, 0.2]);
  await saveDrawing(phone);

  const tablet = await signIn('master', { viewport: VIEWPORTS.tabletLandscape });
  await startSketch(tablet);
  await addText(tablet, 'Laufrost', [0.3, 0.8]);
  await saveDrawing(tablet);
  await waitForSync(tablet);
  await goOnline(phone);
  await waitForSync(phone);
  await syncNow(tablet);

  for (const page of [phone, tablet]) await expect(getPreview(page)).toHaveText(/Laufrost.*Leiter/);
  expect(await readNewMarks(district)).toMatchObject([
    { x: expectNear(300), y: expectNear(800) },
    { x: expectNear(300), y: expectNear(200) },
  ]);
});

test('the tools draw, erase, undo and move', async ({ signIn, district }) => {
  const page = await signIn('colleague');
  await startSketch(page);
  await traceOnCanvas(page, [
    [0.1, 0.1],
    [0.4, 0.1],
  ]);
  await selectTools(page, 'Line', 'Red');
  await traceOnCanvas(page, [
    [0.1, 0.5],
    [0.9, 0.5],
  ]);
  await selectTools(page, 'Eraser');
  await traceOnCanvas(page, [[0.2, 0.1]]);
  await traceOnCanvas(page, [
    [0.5, 0.4],
    [0.5, 0.6],
  ]);
  await pressButton(page, 'Undo');
  await selectTools(page, 'Stamp', 'North arrow');
  await traceOnCanvas(page, [
    [0.7, 0.8],
    [0.9, 0.8],
  ]);
  await selectTools(page, 'Move');
  await traceOnCanvas(page, [
    [0.7, 0.8],
    [0.2, 0.8],
  ]);
  await saveDrawing(page);
  await waitForSync(page);

  expect(await readNewMarks(district)).toMatchObject([
    { kind: 'line', color: 'red', coordinates: [100, 500, 900, 500].map(expectNear) },
    { stamp: 'northArrow', angle: 90, x: expectNear(200), y: expectNear(800) },
  ]);
});

test('two fingers zoom without drawing, and a line then lands under the finger', async ({
  signIn,
}) => {
  const page = await signIn('colleague', { hasTouch: true });
  await startSketch(page);
  await selectTools(page, 'Line');
  await zoomIn(page);
  await expect(page.getByRole('button', { name: 'Show all' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();

  await traceOnCanvas(page, [
    [0.1, 0.3],
    [0.4, 0.3],
  ]);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  const line = page.getByRole('img', { name: 'Drawing area' }).locator('path').first();
  const { x, width } = (await line.boundingBox())!;
  expect(x + width / 2).toBeCloseTo(0.25 * VIEWPORTS.phone.width, 0);
});

test("a finger's tap with the Text tool opens its sheet", async ({ signIn }) => {
  const page = await signIn('colleague', { hasTouch: true });
  await startSketch(page);
  await selectTools(page, 'Text');

  await page.getByRole('img', { name: 'Drawing area' }).tap();
  await getField(page, 'Text').fill('Leiter');
  await getButton(page, 'Done').tap();

  await expect(page.getByRole('img', { name: 'Drawing area' })).toContainText('Leiter');
});

test('a sketch is deleted after a confirmation', async ({ signIn }) => {
  const page = await signIn('employee');
  await openProperty(page, 'Lindenstraße 1', 'Installations');

  await pressButton(page, 'Delete roof sketch');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Draw roof sketch')).toBeVisible();
});

test('a sketch is shared as an image', async ({ signIn }) => {
  const page = await signIn('employee');
  await openProperty(page, 'Lindenstraße 1', 'Installations');
  await pressButton(page, 'Share');

  const link = page.getByRole('link', { name: 'Roof sketch Lindenstraße 1.png' });
  const image = PNG.sync.read(Buffer.from(await downloadFile(link)));
  expect(image.width).toBe(1600);
  expect(countPixels(image, [0, 0, 1, 1], [225, 29, 46]), 'red label').toBeGreaterThan(1000);
});
