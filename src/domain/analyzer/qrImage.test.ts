import { createRandom } from '../../../dev/demo/random';
import { scaleImage } from '../../../scripts/scaleImage';
import { renderQrPhoto } from '../../../test/support/qrPhoto';
import { decodeQrImage } from './qrImage';

// 121 × 121 modules, as dense as a testo 300's code with seven measurements.
const BYTES = new Uint8Array(createRandom('x').getBytes(1352));

test.each([
  ['turned and noisy', { rotationDegrees: 25, noise: 40 }],
  ['tilted and noisy', { rotationDegrees: -12, tilt: 0.1, noise: 40 }],
  ['sideways', { rotationDegrees: 93, tilt: 0.03, noise: 15 }],
])('decodes a dense binary code that is %s', async (_case, options) => {
  const photo = renderQrPhoto(BYTES, { side: 1600, ...options });
  expect(await decodeQrImage(async (side) => scaleImage(photo, side))).toEqual(BYTES);
});

test('a picture without a code gives a message', async () => {
  const blankImage = { width: 64, height: 64, data: new Uint8Array(64 * 64 * 4).fill(200) };
  await expect(decodeQrImage(async () => blankImage)).rejects.toMatchObject({
    code: 'qrCodeNotFound',
  });
});
