import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createTestPlatform } from '../../test/support/testPlatform';
import { requestLogin } from './accountApi';
import { createApiClient, type ApiClientOptions } from './createApiClient';

/** A status and a body, or undefined to leave the request unanswered. */
type StubResponse = [status: number, body: object | string] | undefined;

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const INVALID_TOKEN: StubResponse = [401, { code: 'invalidToken', message: 'Expired' }];
const { http } = createTestPlatform();

const requestedUrls: string[] = [];
let handleRequest: (request: IncomingMessage) => StubResponse;
let serverUrl: string;

const server = createServer((request, response) => {
  requestedUrls.push(request.url!);
  const stubResponse = handleRequest(request);
  if (!stubResponse) return;
  const [status, body] = stubResponse;
  response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});
beforeEach(() => void requestedUrls.splice(0));
afterAll(() => server.close().closeAllConnections());

function createClient(overrides: Partial<ApiClientOptions> = {}) {
  const callbacks = { saveTokens: jest.fn(async () => {}), onSessionEnded: jest.fn() };
  const tokens = { accessToken: 'old-access', refreshToken: 'old-refresh' };
  const api = createApiClient({ http, serverUrl, tokens, ...callbacks, ...overrides });
  const fetchData = (config = {}) => api.sendRequest({ url: '/data', ...config });
  return { api, fetchData, ...callbacks };
}

function expireAccessToken(refreshResponse: StubResponse) {
  handleRequest = ({ url, headers }) => {
    if (url === '/auth/refresh') return refreshResponse;
    return headers.authorization === 'Bearer new-access' ? [200, { value: 1 }] : INVALID_TOKEN;
  };
}

describe('after a 401', () => {
  test('parallel requests share one refresh and are repeated', async () => {
    expireAccessToken([200, NEW_TOKENS]);
    const { fetchData, saveTokens } = createClient();

    expect(await Promise.all([fetchData(), fetchData()])).toEqual([{ value: 1 }, { value: 1 }]);
    expect(saveTokens.mock.calls).toEqual([[NEW_TOKENS]]);
  });

  test('the session expires if the refresh is refused', async () => {
    expireAccessToken(INVALID_TOKEN);
    const { fetchData, onSessionEnded } = createClient();

    await expect(fetchData()).rejects.toMatchObject({ code: 'sessionExpired' });
    expect(onSessionEnded).toHaveBeenCalledWith('sessionExpired');
  });

  test('there is only one refresh', async () => {
    expireAccessToken([200, { ...NEW_TOKENS, accessToken: 'refused-too' }]);

    await expect(createClient().fetchData()).rejects.toMatchObject({ code: 'sessionExpired' });
    expect(requestedUrls).toEqual(['/data', '/auth/refresh', '/data']);
  });

  test('the session stays if the server fails during the refresh', async () => {
    expireAccessToken([503, { code: 'databaseUnavailable', message: 'Down' }]);
    const { fetchData, onSessionEnded } = createClient();

    await expect(fetchData()).rejects.toMatchObject({ code: 'databaseUnavailable' });
    expect(onSessionEnded).not.toHaveBeenCalled();
  });
});

test("reads the server's error from a binary response", async () => {
  handleRequest = () => [404, { code: 'fileMissing', message: 'Gone', params: { count: 1 } }];
  await expect(createClient().fetchData({ responseType: 'arraybuffer' })).rejects.toMatchObject({
    code: 'fileMissing',
    params: { count: 1, status: 404 },
  });
});

test.each([
  [502, '<h1>Bad Gateway</h1>', 'serverUnreachable'],
  [404, '<h1>Not Found</h1>', 'unexpectedResponse'],
  [500, '', 'unexpectedResponse'],
])('reports status %i with the body "%s" as %s', async (status, body, code) => {
  handleRequest = () => [status, body];
  await expect(createClient().fetchData()).rejects.toMatchObject({ code });
});

test('gives up after the timeout', async () => {
  handleRequest = () => undefined;
  await expect(createClient().fetchData({ timeout: 20 })).rejects.toMatchObject({
    code: 'serverUnreachable',
  });
});

test('aborts a running request when it is closed', async () => {
  const { api, fetchData } = createClient();
  handleRequest = () => void api.close();
  await expect(fetchData({ timeout: 0 })).rejects.toMatchObject({ code: 'serverUnreachable' });
});

test('sends nothing over a protocol that is not allowed', async () => {
  const { fetchData } = createClient({ http: { ...http, allowedProtocols: ['https:'] } });

  await expect(fetchData()).rejects.toMatchObject({ code: 'insecureServerAddress' });
  expect(requestedUrls).toEqual([]);
});

test('does not take a web page for a successful login', async () => {
  handleRequest = () => [200, '<h1>Welcome</h1>'];
  await expect(
    requestLogin(http, serverUrl, { email: 'anna@example.com', password: 'secret' }),
  ).rejects.toMatchObject({ code: 'unexpectedResponse' });
});
