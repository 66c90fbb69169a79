import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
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

export const fileSystem: FileSystem = {
  async writeFile(path, bytes) {
    const destination = getDocumentFile(path);
    createParentDirectory(destination);
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
    temporaryFile.write(bytes);
    await temporaryFile.move(destination, { overwrite: true });
  },
  readFile: async (path) => getDocumentFile(path).bytes(),
  hasFile: async (path) => getDocumentFile(path).exists,
  async deleteFile(path) {
    const file = getDocumentFile(path);
    if (file.exists) file.delete();
  },
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const entries = directory.exists ? directory.list() : [];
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
  async clearCache() {
    for (const name of [EXPORT_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
