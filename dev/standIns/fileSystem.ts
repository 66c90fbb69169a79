import { del, get, keys, set } from 'idb-keyval';
import type { FileSystem } from '../../src/ports/storage';

const urisByPath = new Map<string, string>();
const cacheFileNamesByUri = new Map<string, string>();

function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}

/** Returns the name that `writeCacheFile` was given for `uri`. */
export function getCacheFileName(uri: string): string | undefined {
  return cacheFileNamesByUri.get(uri);
}

/** Keeps files in IndexedDB under their path, and hands them out as blob URLs. */
export const fileSystem: FileSystem = {
  async writeFile(path, bytes) {
    await set(path, bytes);
    urisByPath.delete(path);
  },
  async readFile(path) {
    const bytes = await get<Uint8Array>(path);
    if (!bytes) throw new Error(`No file exists at path ${path}`);
    return bytes;
  },
  async appendToFile(path, bytes) {
    const blob = new Blob([createBlob(await fileSystem.readFile(path)), createBlob(bytes)]);
    await fileSystem.writeFile(path, new Uint8Array(await blob.arrayBuffer()));
  },
  async moveFile(path, destinationPath) {
    await fileSystem.writeFile(destinationPath, await fileSystem.readFile(path));
    await fileSystem.deleteFile(path);
  },
  readRange: async (path, offset, maxBytes) =>
    (await fileSystem.readFile(path)).subarray(offset, offset + maxBytes),
  getFileSize: async (path) => (await get<Uint8Array>(path))?.length ?? null,
  hasFile: async (path) => (await keys()).includes(path),
  async deleteFile(path) {
    await del(path);
    urisByPath.delete(path);
  },
  async listFiles(directoryPath) {
    const prefix = `${directoryPath}/`;
    return (await keys<string>())
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length))
      .filter((name) => !name.includes('/'));
  },
  async resolveUri(path) {
    const uri =
      urisByPath.get(path) ?? URL.createObjectURL(createBlob(await fileSystem.readFile(path)));
    urisByPath.set(path, uri);
    return uri;
  },
  async readUri(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  async writeCacheFile(fileName, bytes) {
    const uri = URL.createObjectURL(createBlob(bytes));
    cacheFileNamesByUri.set(uri, fileName);
    return uri;
  },
  async clearCache(modifiedBefore) {
    // A blob URL ends with its page, so none grows old.
    if (modifiedBefore) return;
    for (const uri of cacheFileNamesByUri.keys()) URL.revokeObjectURL(uri);
    cacheFileNamesByUri.clear();
  },
};
