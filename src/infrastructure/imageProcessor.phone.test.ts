import { ImageManipulator } from 'expo-image-manipulator';
import { imageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  FlipType: { Horizontal: 'horizontal' },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width: number, height: number) {
  const steps: unknown[] = [];
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn().mockResolvedValue({}) };
  ImageManipulator.manipulate.mockReturnValue({
    resize: (size) => steps.push({ resize: size }),
    flip: (direction) => steps.push({ flip: direction }),
    rotate: (degrees) => steps.push({ rotate: degrees }),
    renderAsync: async () => image,
    release() {},
  });
  return { steps, image };
}

test('a 48-megapixel photo is reduced, then mirrored, then turned', async () => {
  const { steps } = mockImage(6048, 8064);
  await imageProcessor.renderJpeg('file:///a.heic', 2048, { isMirrored: true, quarterTurns: 3 });
  expect(steps).toEqual([
    { resize: { width: 1536, height: 2048 } },
    { flip: 'horizontal' },
    { rotate: 270 },
  ]);
});

test('a small photo is not enlarged', async () => {
  const { steps } = mockImage(640, 480);
  await imageProcessor.renderJpeg('file:///a.png', 2048);
  expect(steps).toEqual([]);
});

test('a failure still releases the bitmaps', async () => {
  const { image } = mockImage(640, 480);
  image.saveAsync.mockRejectedValue(new Error('Corrupted image data'));
  await expect(imageProcessor.renderJpeg('file:///a.png', 2048)).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
  expect(image.release).toHaveBeenCalledTimes(2);
});
