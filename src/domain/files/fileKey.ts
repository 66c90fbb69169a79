export const MEDIA_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  heic: 'image/heic',
  webp: 'image/webp',
  pdf: 'application/pdf',
  zip: 'application/zip',
} as const;

export type FileExtension = keyof typeof MEDIA_TYPES;

/** A file key is `<SHA-256 in hex>.<extension>`: the same on every device and on the server. */
export const FILE_KEY_PATTERN = new RegExp(
  `^[0-9a-f]{64}\\.(${Object.keys(MEDIA_TYPES).join('|')})$`,
);

export function buildFileKey(sha256: string, extension: FileExtension): string {
  return `${sha256}.${extension}`;
}

export function getFileHash(fileKey: string): string {
  return fileKey.slice(0, fileKey.indexOf('.'));
}

export function getMediaType(fileKey: string): string {
  return MEDIA_TYPES[fileKey.slice(fileKey.indexOf('.') + 1) as FileExtension];
}
