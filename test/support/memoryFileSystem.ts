import { posix } from 'node:path';
import type { FileSystem } from '../../src/ports/storage';

const URI_PREFIX = 'memory:///';

export function createMemoryFileSystem(): FileSystem {
  const filesByPath = new Map<string, Uint8Array>();

  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = filesByPath.get(path);
    if (!bytes) throw new Error(`No file exists at path ${path}`);
    return bytes;
  }

  return {
    readFile,
    writeFile: async (path, bytes) => void filesByPath.set(path, bytes),
    async appendToFile(path, bytes) {
      filesByPath.set(path, new Uint8Array(Buffer.concat([await readFile(path), bytes])));
    },
    async moveFile(path, destinationPath) {
      filesByPath.set(destinationPath, await readFile(path));
      filesByPath.delete(path);
    },
    readRange: async (path, offset, maxBytes) =>
      (await readFile(path)).subarray(offset, offset + maxBytes),
    getFileSize: async (path) => filesByPath.get(path)?.length ?? null,
    hasFile: async (path) => filesByPath.has(path),
    deleteFile: async (path) => void filesByPath.delete(path),
    listFiles: async (directoryPath) =>
      [...filesByPath.keys()]
        .filter((path) => posix.dirname(path) === directoryPath)
        .map((path) => posix.basename(path)),
    resolveUri: async (path) => URI_PREFIX + path,
    readUri: (uri) => readFile(uri.slice(URI_PREFIX.length)),
    async writeCacheFile(fileName, bytes) {
      filesByPath.set(`cache/${fileName}`, bytes);
      return `${URI_PREFIX}cache/${fileName}`;
    },
    async clearCache(modifiedBefore) {
      // No file of a test grows old.
      if (modifiedBefore) return;
      for (const path of filesByPath.keys()) {
        if (path.startsWith('cache/')) filesByPath.delete(path);
      }
    },
  };
}
