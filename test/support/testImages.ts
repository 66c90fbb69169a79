import { decode, encode } from 'jpeg-js';

export type Color = [red: number, green: number, blue: number];

interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

/** `[left, top, right, bottom]` as fractions of an image's size. */
export type Region = [number, number, number, number];

const QUADRANT_COLORS = {
  blue: [0, 60, 200],
  green: [0, 150, 0],
  grey: [120, 120, 120],
  purple: [110, 0, 130],
} satisfies Record<string, Color>;

const JPEG_TOLERANCE = 45;

export function decodeJpeg(bytes: Uint8Array): Bitmap {
  return decode(bytes);
}

/** Stored with blue and green above grey and purple. `exifOrientation` 6 turns it clockwise. */
export function buildQuadrantJpeg(width: number, height: number, exifOrientation = 1): Buffer {
  const colors = Object.values(QUADRANT_COLORS);
  const data = Buffer.alloc(width * height * 4);
  for (let halfRow = 0; halfRow < 2 * height; halfRow++) {
    const color = colors[(halfRow < height ? 0 : 2) + (halfRow % 2)];
    data.fill(Buffer.from([...color, 255]), halfRow * width * 2, (halfRow + 1) * width * 2);
  }
  const jpeg = encode({ width, height, data }, 80).data;
  // An APP1 segment with a big-endian TIFF header and the single tag 0x0112.
  const exif = `ffe10022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 000${exifOrientation}0000 00000000`;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(exif.replaceAll(' ', ''), 'hex'),
    jpeg.subarray(2),
  ]);
}

function getPixel({ width, data }: Bitmap, x: number, y: number): Color {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[offset], data[offset + 1], data[offset + 2]];
}

function isSimilarColor(first: Color, second: Color): boolean {
  return first.every((channel, index) => Math.abs(channel - second[index]) <= JPEG_TOLERANCE);
}

function countMatches(
  { width, height }: Bitmap,
  [left, top, right, bottom]: Region,
  isMatch: (x: number, y: number) => boolean,
): number {
  let count = 0;
  for (let y = Math.floor(top * height); y < bottom * height; y++) {
    for (let x = Math.floor(left * width); x < right * width; x++) if (isMatch(x, y)) count++;
  }
  return count;
}

export function countPixels(image: Bitmap, region: Region, color: Color): number {
  return countMatches(image, region, (x, y) => isSimilarColor(getPixel(image, x, y), color));
}

export function countDifferentPixels(first: Bitmap, second: Bitmap, region: Region): number {
  return countMatches(
    first,
    region,
    (x, y) => !isSimilarColor(getPixel(first, x, y), getPixel(second, x, y)),
  );
}

export function mirrorBitmap({ width, height, data }: Bitmap): Bitmap {
  const pixels = new Uint32Array(Uint8Array.from(data).buffer);
  for (let y = 0; y < height; y++) pixels.subarray(y * width, (y + 1) * width).reverse();
  return { width, height, data: new Uint8Array(pixels.buffer) };
}

/** The colour names of the four corners, row by row. */
export function listCornerColors(image: Bitmap): (string | undefined)[] {
  return [0.02, 0.98].flatMap((top) =>
    [0.02, 0.98].map((left) => {
      const pixel = getPixel(image, left * image.width, top * image.height);
      return Object.entries(QUADRANT_COLORS).find(([, color]) => isSimilarColor(pixel, color))?.[0];
    }),
  );
}
