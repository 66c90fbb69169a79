import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { PNG } from 'pngjs';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { readRecordFile } from '../support/serverFiles';
import {
  buildQuadrantJpeg,
  countDifferentPixels,
  countPixels,
  decodeJpeg,
  listCornerColors,
  mirrorBitmap,
  type Color,
  type Region,
} from '../support/testImages';
import { test as base, expect, goOffline, goOnline, waitForSync } from './support';
import { getRow, pressButton } from './support/controls';
import { addText, saveDrawing, selectTools, traceOnCanvas } from './support/drawingSteps';
import {
  getPhotoGroup,
  getThumbnail,
  openFireplace,
  pickPhoto,
  takePhoto,
} from './support/photoSteps';

// A house without photos.
const ADDRESS = 'Kastanienallee 1';
const RED: Color = [225, 29, 46];
const WHITE: Color = [255, 255, 255];

interface ServerPhoto {
  original: Buffer;
  edited: Buffer;
}

const test = base.extend<{ readNewPhoto(page: Page): Promise<ServerPhoto> }>({
  readNewPhoto: async ({ district, server }, use) => {
    async function findNewPhoto() {
      const photos = await district.readRows<EntityRecord<'photo'>>('photo');
      return photos.find(({ id }) => !district.batch.photo!.some((seeded) => seeded.id === id));
    }

    await use(async (page) => {
      await expect.poll(async () => (await findNewPhoto())?.editedUri).toBeTruthy();
      await waitForSync(page);
      const photo = (await findNewPhoto())!;
      const readFile = async (fileKey: string) =>
        (await readRecordFile(server.context, { entity: 'photo', recordId: photo.id, fileKey }))!;
      return {
        original: await readFile(photo.originalUri),
        edited: await readFile(photo.editedUri!),
      };
    });
  },
});

function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

async function countShownRedPixels(page: Page): Promise<number> {
  const screenshot = await page.getByRole('img', { name: 'Photo', exact: true }).screenshot();
  return countPixels(PNG.sync.read(screenshot), [0, 0, 1, 1], RED);
}

/** Adds a 4:3 photo and draws a thick red stroke in its upper left quadrant. */
async function markUpNewPhoto(page: Page): Promise<void> {
  await openFireplace(page, ADDRESS);
  await pickPhoto(page, 'Chimney', buildQuadrantJpeg(1000, 750));
  await getThumbnail(page, 'Chimney').click();
  await pressButton(page, 'Mark up');
  await selectTools(page, 'Thick');
  await traceOnCanvas(
    page,
    [
      [0.15, 0.25],
      [0.35, 0.25],
    ],
    4 / 3,
  );
}

test('check 7: a mirrored chimney photo with text and a timestamp keeps its original', async ({
  signIn,
  readNewPhoto,
}) => {
  const page = await signIn('master');
  await openFireplace(page, ADDRESS);
  await takePhoto(page, 'Chimney');
  const taken = await readNewPhoto(page);
  // In the browser the camera delivers a PNG.
  const original = PNG.sync.read(taken.original);

  await pressButton(page, 'Mark up');
  await pressButton(page, 'Mirror');
  await addText(page, 'Riss im Kopf', [0.25, 0.85], original.width / original.height);
  await page.getByRole('checkbox', { name: 'Timestamp' }).click();
  await saveDrawing(page);

  await expect(getThumbnail(page, 'Chimney')).toHaveAccessibleName(/: Uploaded$/);
  const saved = await readNewPhoto(page);
  expect(computeSha256(saved.original)).toBe(computeSha256(taken.original));
  const edited = decodeJpeg(saved.edited);
  const unmarkedRegion: Region = [0, 0, 1, 0.75];
  expect([edited.width, edited.height]).toEqual([original.width, original.height]);
  expect(countDifferentPixels(edited, mirrorBitmap(original), unmarkedRegion)).toBeLessThan(
    countDifferentPixels(edited, original, unmarkedRegion) / 10,
  );
  expect(countPixels(edited, [0.1, 0.8, 0.4, 0.9], RED), 'text').toBeGreaterThan(50);
  expect(countPixels(edited, [0.65, 0.9, 1, 1], WHITE), 'timestamp').toBeGreaterThan(50);

  await getThumbnail(page, 'Chimney').click();
  await pressButton(page, 'Mark up');
  await expect(page.getByRole('img', { name: 'Drawing area' })).toContainText('Riss im Kopf');
});

test('a mark stays on its spot through a turn and a mirror, at the photo’s resolution', async ({
  signIn,
  readNewPhoto,
}) => {
  const page = await signIn('master', { deviceScaleFactor: 2 });
  await markUpNewPhoto(page);
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Mirror');
  await saveDrawing(page);

  const edited = decodeJpeg((await readNewPhoto(page)).edited);
  expect([edited.width, edited.height]).toEqual([750, 1000]);
  expect(listCornerColors(edited)).toEqual(['blue', 'grey', 'green', 'purple']);
  const redPixelCount = countPixels(edited, [0, 0, 1, 1], RED);
  expect(redPixelCount).toBeGreaterThan(2000);
  expect(countPixels(edited, [0.23, 0.13, 0.27, 0.37], RED)).toBe(redPixelCount);
});

test('unsaved marks survive a restart', async ({ signIn, readNewPhoto }) => {
  const page = await signIn('master');
  await markUpNewPhoto(page);
  await pressButton(page, 'Back');
  await expect(page.getByText('Unsaved changes')).toBeVisible();

  await page.reload();
  await openFireplace(page, ADDRESS);
  await getThumbnail(page, 'Chimney').click();
  await pressButton(page, 'Mark up');
  await saveDrawing(page);

  const edited = decodeJpeg((await readNewPhoto(page)).edited);
  expect(countPixels(edited, [0, 0, 1, 1], RED)).toBeGreaterThan(2000);
});

test('saved marks reach a second user, beside the original', async ({ signIn, district }) => {
  const page = await signIn('master');
  await markUpNewPhoto(page);
  await saveDrawing(page);
  await waitForSync(page);

  const { id } = district.batch.property!.find(
    ({ street, houseNo }) => `${street} ${houseNo}` === ADDRESS,
  )!;
  await district.write((writer) =>
    writer.updateRecord('property', id!, { assignedUserId: district.employee.id }),
  );
  const secondPage = await signIn('employee');
  await openFireplace(secondPage, ADDRESS);
  await getThumbnail(secondPage, 'Chimney').click();
  await expect.poll(() => countShownRedPixels(secondPage)).toBeGreaterThan(200);
  await selectTools(secondPage, 'Original');
  await expect.poll(() => countShownRedPixels(secondPage)).toBe(0);
});

test('a large, sideways library photo is kept offline, and uploaded with an upright copy', async ({
  signIn,
  readNewPhoto,
}) => {
  const jpeg = buildQuadrantJpeg(2400, 600, 6);
  const page = await signIn('master');
  await goOffline(page);
  await openFireplace(page, ADDRESS);
  await pickPhoto(page, 'Fireplace', jpeg);
  await expect(getThumbnail(page, 'Fireplace')).toHaveAccessibleName(/: Waiting for upload$/);
  await goOnline(page);

  const saved = await readNewPhoto(page);
  const edited = decodeJpeg(saved.edited);
  expect(computeSha256(saved.original)).toBe(computeSha256(jpeg));
  expect([edited.width, edited.height]).toEqual([512, 2048]);
  expect(listCornerColors(edited)).toEqual(['grey', 'blue', 'purple', 'green']);
});

test('a transparent PNG gets a white background', async ({ signIn, readNewPhoto }) => {
  const page = await signIn('master');
  await openFireplace(page, ADDRESS);

  await pickPhoto(page, 'Fireplace', PNG.sync.write(new PNG({ width: 40, height: 30 })));

  const { edited } = await readNewPhoto(page);
  expect(countPixels(decodeJpeg(edited), [0, 0, 1, 1], WHITE)).toBe(40 * 30);
});

test('the camera sits above the plus button', async ({ signIn }) => {
  const page = await signIn('master');
  await openFireplace(page, ADDRESS);
  const group = getPhotoGroup(page, 'Chimney');
  await group.getByRole('button', { name: 'Add photo' }).click();
  const cameraBox = (await group.getByRole('button', { name: 'Camera' }).boundingBox())!;
  const toggleBox = (await group.getByRole('button', { name: 'Cancel' }).boundingBox())!;
  expect(cameraBox.x).toBe(toggleBox.x);
  expect(cameraBox.y).toBeLessThan(toggleBox.y);
});

test('the camera explains a denied permission', async ({ signIn }) => {
  const page = await signIn('master', { permissions: [] });
  await openFireplace(page, ADDRESS);
  await getPhotoGroup(page, 'Chimney').getByRole('button', { name: 'Add photo' }).click();
  await pressButton(page, 'Camera');
  await expect(page.getByText('No access to the camera')).toBeVisible();
  await pressButton(page, 'Open settings');
  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('a photo that is tied to a defect shows there', async ({ signIn, district }) => {
  const photo = district.batch.photo!.find(({ area }) => area === 'chimney')!;
  const { propertyId, installationId, area } = photo;
  const dates = { foundOn: '2026-03-02', deadline: '2026-04-13' };
  await district.write((writer) =>
    writer.createRecord('defect', {
      propertyId,
      installationId,
      area,
      severity: 'major',
      text: 'Fugen offen',
      ...dates,
    }),
  );
  const page = await signIn('employee');
  await openFireplace(page, 'Lindenstraße 1');
  await getThumbnail(page, 'Chimney').click();
  await page.getByRole('button', { name: 'Defect:' }).click();
  await page.getByRole('radio', { name: /^Fugen offen/ }).click();
  await pressButton(page, 'Back');

  await getRow(page, 'Fugen offen').click();
  await expect(getThumbnail(page, 'Evidence')).toBeVisible();
});

test('a photo is deleted after a confirmation', async ({ signIn, district }) => {
  const photo = district.batch.photo!.find(({ area }) => area === 'chimney')!;
  const page = await signIn('employee');
  await openFireplace(page, 'Lindenstraße 1');
  await getThumbnail(page, 'Chimney').click();
  await page.getByRole('button', { name: 'Mark up' }).waitFor();
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete photo');

  await expect(getPhotoGroup(page, 'Chimney')).toContainText('No photos yet');
  await expect.poll(() => district.readRows('photo', { id: photo.id })).toEqual([]);
});
