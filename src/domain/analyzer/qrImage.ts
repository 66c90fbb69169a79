import { decode as decodeJpegData } from 'jpeg-js';
import jsQR from 'jsqr';
import { AppError } from '../errors/appError';

/** RGBA pixels, row by row. */
export interface PixelImage {
  width: number;
  height: number;
  data: Uint8Array;
}

// jsQR can misjudge a dense code's module size at one scale and get it right at the next.
// Decoding time grows with the pixel count, so small sizes come first. Less contrast keeps
// sensor noise on blank paper below the level that jsQR takes for an edge.
const ATTEMPTS = [
  { side: 560, contrast: 0.4 },
  { side: 640, contrast: 0.4 },
  { side: 760, contrast: 1 },
  { side: 900, contrast: 0.3 },
];

/**
 * Returns the bytes of the QR code in an image. `loadImage` scales the image so that its
 * shorter side has `side` pixels.
 */
export async function decodeQrImage(
  loadImage: (side: number) => Promise<PixelImage>,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  for (const [index, { side, contrast }] of ATTEMPTS.entries()) {
    onProgress?.((index + 1) / (ATTEMPTS.length + 1));
    const bytes = findQrCode(await loadImage(side), contrast);
    if (bytes) return bytes;
  }
  throw new AppError('qrCodeNotFound', `no QR code found in ${ATTEMPTS.length} attempts`);
}

function findQrCode({ width, height, data }: PixelImage, contrast: number): Uint8Array | null {
  const pixels = new Uint8ClampedArray(data.length);
  for (let index = 0; index < data.length; index += 1)
    pixels[index] = (data[index] ?? 0) * contrast;
  const code = jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' });
  return code?.binaryData.length ? Uint8Array.from(code.binaryData) : null;
}

export function decodeJpeg(bytes: Uint8Array): PixelImage {
  return decodeJpegData(bytes, { useTArray: true });
}
