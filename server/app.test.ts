import { LIMITS } from '../src/domain/limits';
import { createTestDistrict, type TestAccount } from '../test/support/testAccounts';
import { startTestServer, type TestServer } from '../test/support/testServer';

const logLines: string[] = [];
let server: TestServer;
let master: TestAccount;

beforeAll(async () => {
  const stream = { write: (line: string) => logLines.push(line) };
  server = await startTestServer({ logger: { stream }, corsOrigins: undefined });
  ({ master } = await createTestDistrict(server));
});
afterAll(() => server.stop());

function postJson(url: string, payload: string) {
  const headers = { ...master.headers, 'content-type': 'application/json' };
  return server.app.inject({ method: 'POST', url, payload, headers });
}

test('answers the health check', async () => {
  const response = await server.app.inject('/health');
  expect(response.json()).toEqual({ status: 'ok' });
});

test('forbids caching of its responses', async () => {
  const response = await server.app.inject('/health');
  expect(response.headers['cache-control']).toBe('no-store');
});

test('allows no browser origin unless one is handed in', async () => {
  const headers = { origin: 'https://example.com' };
  const response = await server.app.inject({ url: '/health', headers });
  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});

describe('bad input', () => {
  const paths = ['login', 'redeem-code', 'refresh', 'logout', 'forgot-password', 'change-password'];

  test.each([
    '',
    '{',
    'null',
    '[]',
    '"text"',
    '{}',
    '{"__proto__": {"role": "master"}}',
    '{"email": {"toString": 1}, "password": [], "refreshToken": {"toString": 1}}',
    '{"email": "a\\u0000@example.com", "password": "x"}',
  ])('answers the body %j with 400', async (payload) => {
    for (const path of paths) {
      const response = await postJson(`/auth/${path}`, payload);
      expect([path, response.statusCode, response.json().code]).toEqual([
        path,
        400,
        'invalidRequest',
      ]);
    }
  });

  test('answers a missing body with 400', async () => {
    const response = await server.app.inject({ method: 'POST', url: '/auth/login' });
    expect(response.statusCode).toBe(400);
  });

  test.each([
    ['/unknown', 404, 'notFound'],
    ['/%E0%A4%A', 400, 'invalidRequest'],
    ['/push/events?after=yesterday', 400, 'invalidRequest'],
  ])('answers GET %s with %i %s', async (url, status, code) => {
    const response = await server.app.inject({ url, headers: master.headers });
    expect([response.statusCode, response.json().code]).toEqual([status, code]);
  });

  test('refuses a body above the size limit', async () => {
    const response = await postJson('/sync/push', ' '.repeat(LIMITS.requestBodyBytes + 1));
    expect([response.statusCode, response.json().code]).toEqual([413, 'requestTooLarge']);
  });

  test('refuses JSON above the nesting limit', async () => {
    const response = await postJson('/sync/push', '['.repeat(100_000) + ']'.repeat(100_000));
    expect(response.json().message).toContain(`deeper than ${LIMITS.nestingDepth}`);
  });
});

describe('the log', () => {
  beforeEach(() => void logLines.splice(0));

  test('names the route of a login, but no address, password or token', async () => {
    const payload = { email: master.user.email, password: master.password };
    const remoteAddress = '192.0.2.7';
    const response = await server.app.inject({
      method: 'POST',
      url: '/auth/login',
      payload,
      remoteAddress,
    });

    expect(logLines.join()).toContain('"route":"/auth/login"');
    for (const secret of [...Object.values(payload), remoteAddress, response.json().accessToken]) {
      expect(logLines.join()).not.toContain(secret);
    }
  });

  test.each(['/feeds/secret-key', '/push/events?token=secret-key', '/secret-key%E0%A4%A'])(
    'omits the URL %s',
    async (url) => {
      await server.app.inject(url);
      expect(logLines.join()).not.toContain('secret-key');
    },
  );

  test('has the code of a database error, but not the value that it quotes', async () => {
    await server.context.pool
      .query('select $1::uuid', ['Erika Mustermann'])
      .catch((error: unknown) => server.context.log.error({ err: error }, 'Query failed'));

    expect(logLines.join()).toContain('22P02');
    expect(logLines.join()).not.toContain('Mustermann');
  });
});
