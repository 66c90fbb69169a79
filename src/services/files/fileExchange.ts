import type { Platform } from '../../ports/platform';
import type { SharedFile } from '../../ports/sharing';

// File providers disagree on a CSV file's media type, and the server checks the content anyway.
const ALL_MEDIA_TYPES = ['*/*'];

export interface UploadFile {
  name: string;
  content: ArrayBuffer;
}

/** Returns null if the user cancels. `checkSize` throws for a file that is too large. */
export async function pickUploadFile(
  { documentPicker, fileSystem }: Pick<Platform, 'documentPicker' | 'fileSystem'>,
  checkSize: (sizeInBytes: number) => void,
): Promise<UploadFile | null> {
  const picked = await documentPicker.pickDocument(ALL_MEDIA_TYPES);
  if (!picked) return null;
  checkSize(picked.sizeInBytes ?? 0);
  const bytes = await fileSystem.readUri(picked.uri);
  checkSize(bytes.length);
  return { name: picked.name, content: new Uint8Array(bytes).buffer };
}

export async function shareBytes(
  { fileSystem, sharing }: Pick<Platform, 'fileSystem' | 'sharing'>,
  bytes: Uint8Array,
  { fileName, ...file }: Omit<SharedFile, 'uri'> & { fileName: string },
): Promise<void> {
  await sharing.shareFile({ uri: await fileSystem.writeCacheFile(fileName, bytes), ...file });
}
