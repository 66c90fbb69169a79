import { readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { LIMITS } from '../../src/domain/limits';
import { setUpSyncFixture } from '../../test/support/syncFixture';
import { buildUpdate, insertTestHouse } from '../../test/support/syncRequests';
import { createTestDistrict, type TestAccount } from '../../test/support/testAccounts';
import { TEST_FILE_BYTES } from '../../test/support/testRecords';

const { fixture, pushAs, findOnServer, assignProperty } = setUpSyncFixture();

const buildUrl = ({ id, originalUri } = fixture.house.photo) => `/files/photo/${id}/${originalUri}`;

function uploadFile(
  account: TestAccount,
  payload: Buffer | Readable = Buffer.from(TEST_FILE_BYTES),
  url = buildUrl(),
) {
  const headers = { ...account.headers, 'content-type': 'application/octet-stream' };
  return fixture.server.app.inject({ method: 'PUT', url, headers, payload });
}

function downloadFile({ headers }: TestAccount, url = buildUrl()) {
  return fixture.server.app.inject({ url, headers });
}

test('an uploaded file can be downloaded through its record', async () => {
  await uploadFile(fixture.employee);
  const response = await downloadFile(fixture.master);
  expect([response.headers['content-type'], response.body]).toEqual(['image/jpeg', 'file content']);
});

test('a photo counts as uploaded once its file has arrived', async () => {
  await uploadFile(fixture.employee);
  expect(await findOnServer('photo', fixture.house.photo.id)).toMatchObject({ uploaded: true });
});

test('a photo no longer counts as uploaded when it gets a new file', async () => {
  const { id } = fixture.house.photo;
  await uploadFile(fixture.employee);
  await pushAs('employee', buildUpdate('photo', id, { thumbnailUri: `${'a'.repeat(64)}.jpg` }));
  expect(await findOnServer('photo', id)).toMatchObject({ uploaded: false });
});

test('users without access to the record can neither download nor upload', async () => {
  await uploadFile(fixture.employee);
  const { master: foreignMaster } = await createTestDistrict(fixture.server);
  const responses = await Promise.all(
    [fixture.colleague, foreignMaster].flatMap((account) => [
      downloadFile(account),
      downloadFile(account, `${buildUrl()}/status`),
      uploadFile(account),
    ]),
  );
  expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([403]));
});

test("pointing one's own record at a known hash does not give the bytes", async () => {
  await uploadFile(fixture.employee);
  const { photo } = await insertTestHouse(fixture.server, fixture.colleague);
  expect(photo.originalUri).toBe(fixture.house.photo.originalUri);
  expect((await downloadFile(fixture.colleague, buildUrl(photo))).statusCode).toBe(404);
});

test('a former assignee can still upload, but not download', async () => {
  await assignProperty('colleague');
  expect((await uploadFile(fixture.employee)).statusCode).toBe(200);
  expect((await downloadFile(fixture.employee)).statusCode).toBe(403);
});

test('bytes with another hash are refused and leave nothing behind', async () => {
  const response = await uploadFile(fixture.employee, Buffer.from('other content'));
  expect(response.json().code).toBe('fileCorrupt');
  expect((await downloadFile(fixture.employee)).statusCode).toBe(404);
  const paths = await readdir(fixture.server.context.filesDirectory, { recursive: true });
  expect(paths.filter((path) => path.endsWith('.part'))).toEqual([]);
});

test('a file that the record never referred to is refused', async () => {
  const url = buildUrl().replace('.jpg', '.png');
  expect((await uploadFile(fixture.employee, undefined, url)).json().code).toBe(
    'fileNotReferenced',
  );
});

test.each([
  ['by its declared length', (bytes: Buffer) => bytes],
  ['without a declared length', (bytes: Buffer) => Readable.from([bytes])],
])('too large a file is refused %s', async (_, buildPayload) => {
  const response = await uploadFile(
    fixture.employee,
    buildPayload(Buffer.alloc(LIMITS.fileBytes + 1)),
  );
  expect([response.statusCode, response.json().code]).toEqual([413, 'fileTooLarge']);
});

test('a key cannot name a path', async () => {
  const url = `/files/photo/${fixture.house.photo.id}/..%2F..%2Fother.jpg`;
  expect((await downloadFile(fixture.employee, url)).statusCode).toBe(400);
});
