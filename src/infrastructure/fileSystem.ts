import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSystem } from '../ports/storage';

// Path separators, and characters that mail clients or Android's URI parser reject.
const UNSAFE_NAME_CHARACTERS = /[^\p{L}\p{N} ._()+,-]/gu;
const EXPORT_DIRECTORY_NAME = 'Exports';
// Where Expo's modules write their results, on both platforms.
const MODULE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

export const fileSystem: FileSystem = {
  async writeFile(path, bytes) {
    const destination = getDocumentFile(path);
    createParentDirectory(destination);
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
    temporaryFile.write(bytes);
    await temporaryFile.move(destination, { overwrite: true });
  },
  appendToFile: async (path, bytes) => getDocumentFile(path).write(bytes, { append: true }),
  moveFile: (path, destinationPath) =>
    getDocumentFile(path).move(getDocumentFile(destinationPath), { overwrite: true }),
  readFile: async (path) => getDocumentFile(path).bytes(),
  async readRange(path, offset, maxBytes) {
    const handle = getDocumentFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(maxBytes);
    } finally {
      handle.close();
    }
  },
  async getFileSize(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.size : null;
  },
  hasFile: async (path) => getDocumentFile(path).exists,
  async deleteFile(path) {
    const file = getDocumentFile(path);
    if (file.exists) file.delete();
  },
  async listFiles(directoryPath) {
    const entries = listEntries(new Directory(Paths.document, directoryPath));
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
  resolveUri: async (path) => getDocumentFile(path).uri,
  readUri: async (uri) => new File(uri).bytes(),
  async writeCacheFile(fileName, bytes) {
    // One directory per file: another app may still be reading an earlier file of the same name.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
    const file = new File(directory, fileName.replace(UNSAFE_NAME_CHARACTERS, '_'));
    createParentDirectory(file);
    file.write(bytes);
    return file.uri;
  },
  async clearCache(modifiedBefore) {
    const cutoffMs = modifiedBefore?.getTime() ?? Infinity;
    for (const name of [EXPORT_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
      for (const entry of listEntries(new Directory(Paths.cache, name))) {
        if ((entry.info().modificationTime ?? 0) < cutoffMs) entry.delete();
      }
    }
  },
};
