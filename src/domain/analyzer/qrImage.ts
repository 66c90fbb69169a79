import { decode as decodeJpegData } from 'jpeg-js';
import jsQR from 'jsqr';
import { runQrAttempts } from './qrAttempts';

/** RGBA pixels, row by row. */
export interface PixelImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/**
 * Returns the bytes of the QR code in an image. `loadImage` scales the image so that its
 * shorter side has `side` pixels.
 */
export function decodeQrImage(
  loadImage: (side: number) => Promise<PixelImage>,
): Promise<Uint8Array> {
  return runQrAttempts(async ({ side, contrast }) => findQrCode(await loadImage(side), contrast));
}

export function findQrCode(
  { width, height, data }: PixelImage,
  contrast: number,
): Uint8Array | null {
  const pixels = new Uint8ClampedArray(data.length);
  for (let index = 0; index < data.length; index += 1)
    pixels[index] = (data[index] ?? 0) * contrast;
  const code = jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' });
  return code?.binaryData.length ? Uint8Array.from(code.binaryData) : null;
}

export function decodeJpeg(bytes: Uint8Array): PixelImage {
  return decodeJpegData(bytes, { useTArray: true });
}
