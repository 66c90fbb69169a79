import type { FileExtension } from '../files/fileKey';

/** The longest side of each image that the app derives, in pixels. */
export const IMAGE_SIDES = { thumbnail: 400, edited: 2048, viewedOriginal: 4096 } as const;

const HEADER_BYTES = 12;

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
