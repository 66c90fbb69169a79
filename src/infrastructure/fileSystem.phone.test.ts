import { File, Paths } from 'expo-file-system';
import { fileSystem } from './fileSystem';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const BYTES = Uint8Array.of(1, 2, 3);

test('writeFile creates missing directories', async () => {
  await fileSystem.writeFile('users/U1/files/photo.jpg', BYTES);
  expect(await fileSystem.readFile('users/U1/files/photo.jpg')).toEqual(BYTES);
});

test('writeFile replaces an existing file', async () => {
  await fileSystem.writeFile('replaced.pdf', BYTES);
  await fileSystem.writeFile('replaced.pdf', Uint8Array.of(9));
  expect(await fileSystem.readFile('replaced.pdf')).toEqual(Uint8Array.of(9));
});

test('listFiles omits subdirectories', async () => {
  await fileSystem.writeFile('listed/a.pdf', BYTES);
  await fileSystem.writeFile('listed/nested/b.pdf', BYTES);
  expect(await fileSystem.listFiles('listed')).toEqual(['a.pdf']);
});

test('listFiles returns no names for a missing directory', async () => {
  expect(await fileSystem.listFiles('missing')).toEqual([]);
});

test('deleteFile is idempotent', async () => {
  await fileSystem.writeFile('deleted.pdf', BYTES);
  await fileSystem.deleteFile('deleted.pdf');
  await fileSystem.deleteFile('deleted.pdf');
  expect(await fileSystem.hasFile('deleted.pdf')).toBe(false);
});

test('readUri reads the URI that resolveUri returns', async () => {
  await fileSystem.writeFile('resolved.pdf', BYTES);
  expect(await fileSystem.readUri(await fileSystem.resolveUri('resolved.pdf'))).toEqual(BYTES);
});

test('writeCacheFile keeps two files of the same name apart', async () => {
  const firstUri = await fileSystem.writeCacheFile('Rechnung.pdf', BYTES);
  await fileSystem.writeCacheFile('Rechnung.pdf', Uint8Array.of(9));
  expect(await fileSystem.readUri(firstUri)).toEqual(BYTES);
});

test('writeCacheFile replaces path separators in the file name', async () => {
  const uri = await fileSystem.writeCacheFile('../Mängel 3/4.pdf', BYTES);
  expect(decodeURIComponent(uri)).toMatch(/\/Exports\/[0-9a-f-]{36}\/\.\._Mängel 3_4\.pdf$/);
});

test('clearCache deletes exported files', async () => {
  const uri = await fileSystem.writeCacheFile('Rechnung.pdf', BYTES);
  await fileSystem.clearCache();
  expect(new File(uri).exists).toBe(false);
});

test("clearCache deletes the camera's copies", async () => {
  const photo = new File(Paths.cache, 'Camera', 'photo.jpg');
  photo.create({ intermediates: true });
  await fileSystem.clearCache();
  expect(photo.exists).toBe(false);
});

test('clearCache keeps the files that were modified at or after the cutoff', async () => {
  const photo = new File(Paths.cache, 'Camera', 'recent.jpg');
  photo.create({ intermediates: true });
  await fileSystem.clearCache(new Date(photo.lastModified!));
  expect(photo.exists).toBe(true);
});

test('appendToFile keeps the earlier bytes', async () => {
  await fileSystem.writeFile('appended.pdf', BYTES);
  await fileSystem.appendToFile('appended.pdf', Uint8Array.of(4));
  expect(await fileSystem.readFile('appended.pdf')).toEqual(Uint8Array.of(1, 2, 3, 4));
});

test('moveFile leaves no file at the old path', async () => {
  await fileSystem.writeFile('partial/moved.pdf', BYTES);
  await fileSystem.moveFile('partial/moved.pdf', 'moved.pdf');
  expect(await fileSystem.getFileSize('partial/moved.pdf')).toBeNull();
  expect(await fileSystem.getFileSize('moved.pdf')).toBe(BYTES.length);
});

test('readRange stops at the end of the file', async () => {
  await fileSystem.writeFile('ranged.pdf', BYTES);
  expect(await fileSystem.readRange('ranged.pdf', 1, 100)).toEqual(Uint8Array.of(2, 3));
});
