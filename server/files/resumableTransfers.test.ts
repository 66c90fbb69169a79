import { LIMITS } from '../../src/domain/limits';
import { setUpSyncFixture, type Role } from '../../test/support/syncFixture';

const { fixture } = setUpSyncFixture();

const CONTENT = 'file content';

const buildUrl = ({ id, originalUri } = fixture.house.photo) => `/files/photo/${id}/${originalUri}`;

async function sendChunk(offset: number, payload: string, role: Role = 'employee', size = 12) {
  const response = await fixture.server.app.inject({
    method: 'PATCH',
    url: `${buildUrl()}?offset=${offset}&size=${size}`,
    headers: { ...fixture[role].headers, 'content-type': 'application/octet-stream' },
    payload,
  });
  return response.json();
}

function requestFile(headers: Record<string, string> = {}, url = buildUrl()) {
  return fixture.server.app.inject({ url, headers: { ...fixture.employee.headers, ...headers } });
}

describe('an upload in chunks', () => {
  // Each test's file has the same key, but its device is new.
  beforeEach(() => sendChunk(0, 'file '));

  test('is stored with its last chunk', async () => {
    expect(await sendChunk(5, 'content')).toEqual({ isStored: true });
    expect((await requestFile()).body).toBe(CONTENT);
  });

  test('stays stored when its last chunk is repeated', async () => {
    await sendChunk(5, 'content');
    expect(await sendChunk(5, 'content')).toEqual({ isStored: true });
  });

  test('reports the offset at which it continues', async () => {
    const response = await requestFile({}, `${buildUrl()}/status`);
    expect(response.json()).toEqual({ isStored: false, receivedBytes: 5 });
  });

  test('cannot be downloaded before it is complete', async () => {
    expect((await requestFile()).statusCode).toBe(404);
  });

  test('is not changed by a repeated chunk', async () => {
    await sendChunk(5, 'con');
    expect(await sendChunk(0, 'file ')).toEqual({ isStored: false, receivedBytes: 8 });
  });

  test('ignores a chunk that would leave a gap', async () => {
    expect(await sendChunk(8, 'tent')).toEqual({ isStored: false, receivedBytes: 5 });
  });

  test('cannot be completed by another device', async () => {
    expect(await sendChunk(5, 'content', 'master')).toEqual({ isStored: false, receivedBytes: 0 });
  });

  test('is refused to a user without access to the record', async () => {
    expect(await sendChunk(0, CONTENT, 'colleague')).toMatchObject({ code: 'notAssigned' });
  });

  test('starts again after its hash did not match', async () => {
    expect(await sendChunk(5, 'CONTENT')).toMatchObject({ code: 'fileCorrupt' });
    expect(await sendChunk(5, 'content')).toEqual({ isStored: false, receivedBytes: 0 });
  });

  test('refuses bytes beyond the declared size', async () => {
    expect(await sendChunk(5, 'content!')).toMatchObject({ code: 'invalidRequest' });
  });

  test('refuses a size above the limit', async () => {
    expect(await sendChunk(5, 'content', 'employee', LIMITS.fileBytes + 1)).toMatchObject({
      code: 'fileTooLarge',
    });
  });
});

describe('a download', () => {
  beforeEach(() => sendChunk(0, CONTENT));

  test.each([
    ['bytes=5-7', 'con', 'bytes 5-7/12'],
    ['bytes=5-999', 'content', 'bytes 5-11/12'],
  ])('of %s returns that range', async (range, body, contentRange) => {
    expect(await requestFile({ range })).toMatchObject({
      statusCode: 206,
      body,
      headers: { 'content-range': contentRange },
    });
  });

  test.each(['bytes=12-20', 'bytes=0-1,5-6', 'lines=1-2', 'abc'])(
    'of %s returns the whole file',
    async (range) => {
      expect(await requestFile({ range })).toMatchObject({ statusCode: 200, body: CONTENT });
    },
  );
});
