import type { FileExtension } from '../files/fileKey';

/** The longest side of each image that the app derives, in pixels. */
export const IMAGE_SIDES = { thumbnail: 400, edited: 2048, viewedOriginal: 4096 } as const;

const HEADER_BYTES = 12;
const PNG_END_MARKER = Array.from('IEND', (letter) => letter.charCodeAt(0));
const JPEG_END_MARKER = [0xff, 0xd9];
const JPEG_SCAN_CODE = 0xda;

const HEADER_PATTERNS: [FileExtension, RegExp][] = [
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['heic', /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s],
];

/** Reads the content, because a picker's file name and media type can both be wrong. */
export function detectImageExtension(bytes: Uint8Array): FileExtension | null {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTES));
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

/** Whether a PNG or JPEG lacks its end. A decoder may accept it, and leave the rest blank. */
export function isTruncatedImage(bytes: Uint8Array): boolean {
  const extension = detectImageExtension(bytes);
  if (extension === 'png') return findLastMarker(bytes, PNG_END_MARKER) < 0;
  return extension === 'jpg' && findLastMarker(bytes, JPEG_END_MARKER) < findJpegScan(bytes);
}

function findLastMarker(bytes: Uint8Array, marker: readonly number[]): number {
  const isMarkerAt = (start: number): boolean =>
    marker.every((byte, index) => bytes[start + index] === byte);
  let offset = bytes.length - marker.length;
  while (offset >= 0 && !(bytes[offset] === marker[0] && isMarkerAt(offset))) offset -= 1;
  return offset;
}

/** Skips the segments before the image data, since an EXIF thumbnail has an end marker too. */
function findJpegScan(bytes: Uint8Array): number {
  let offset = 2;
  while (bytes[offset] === 0xff && bytes[offset + 1] !== JPEG_SCAN_CODE) {
    const [, code, lengthHigh = 0, lengthLow = 0] = bytes.subarray(offset, offset + 4);
    const isFillByte = code === 0xff;
    offset += isFillByte ? 1 : 2 + 256 * lengthHigh + lengthLow;
  }
  return offset;
}
