import type { PixelImage } from '../src/domain/analyzer/qrImage';

const { floor, max, min, round } = Math;

const CHANNEL_COUNT = 4;
const WHITE = 255;

/**
 * Scales `image` in grey so that its shorter side has `side` pixels, by averaging the area
 * under each new pixel. On a phone the system scales the image instead.
 */
export function scaleImage(image: PixelImage, side: number): PixelImage {
  const step = min(image.width, image.height) / side;
  const width = floor(image.width / step);
  const height = floor(image.height / step);
  const data = new Uint8Array(width * height * CHANNEL_COUNT).fill(WHITE);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const offset = (y * width + x) * CHANNEL_COUNT;
      data.fill(averageArea(image, x * step, y * step, step), offset, offset + 3);
    }
  }
  return { width, height, data };
}

function averageArea(image: PixelImage, left: number, top: number, size: number): number {
  let sum = 0;
  for (let y = floor(top); y < top + size; y += 1) {
    const rowWeight = min(y + 1, top + size) - max(y, top);
    for (let x = floor(left); x < left + size; x += 1) {
      const columnWeight = min(x + 1, left + size) - max(x, left);
      sum += getBrightness(image, x, y) * rowWeight * columnWeight;
    }
  }
  return round(sum / size ** 2);
}

/** The green channel, laid over white where the image is transparent. */
function getBrightness({ data, width }: PixelImage, x: number, y: number): number {
  const offset = (y * width + x) * CHANNEL_COUNT;
  const green = data[offset + 1] ?? WHITE;
  const opacity = (data[offset + 3] ?? WHITE) / WHITE;
  return WHITE - (WHITE - green) * opacity;
}
