import { createRandom } from '../../dev/demo/random';
import { encodeQrCode } from '../../dev/standIns/analyzer/qrCode';
import type { PixelImage } from '../../src/domain/analyzer/qrImage';

interface PhotoOptions {
  side?: number;
  rotationDegrees?: number;
  /** How much nearer the image's top edge is than its centre, as a fraction of the distance. */
  tilt?: number;
  /** The largest random change of a pixel's brightness. */
  noise?: number;
}

/** The share of the image's width that the code covers. */
const CODE_WIDTH = 0.66;

/** Draws `bytes` as a QR code on grey paper under uneven light, as a camera would see it. */
export function renderQrPhoto(bytes: Uint8Array, options: PhotoOptions = {}): PixelImage {
  const { side = 900, rotationDegrees = 0, tilt = 0, noise = 0 } = options;
  const { floor } = Math;
  const code = encodeQrCode(bytes);
  const moduleCount = code.getModuleCount();
  const noiseBytes = createRandom('qrPhoto').getBytes(side * side);
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  const data = new Uint8ClampedArray(side * side * 4).fill(255);

  for (let index = 0; index < side * side; index += 1) {
    const x = (index % side) / side - 0.5;
    const y = floor(index / side) / side - 0.5;
    const scale = 1 / (CODE_WIDTH * (1 - 2 * tilt * y));
    const column = floor(((x * cosine + y * sine) * scale + 0.5) * moduleCount);
    const row = floor(((y * cosine - x * sine) * scale + 0.5) * moduleCount);
    const isInside = column >= 0 && row >= 0 && column < moduleCount && row < moduleCount;
    const reflectance = isInside && code.isDark(row, column) ? 50 : 200;
    const brightness = reflectance * (0.9 + 0.3 * x) + (noiseBytes[index]! / 127.5 - 1) * noise;
    data[index * 4] = data[index * 4 + 1] = data[index * 4 + 2] = brightness;
  }
  return { width: side, height: side, data: new Uint8Array(data.buffer) };
}
