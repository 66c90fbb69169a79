import { randomBytes } from 'node:crypto';
import type { TokenPair } from '../../src/domain/account/account';
import { startSmtpServer, type TestSmtpServer } from './smtpServer';
import { createTestDistrict, type TestDistrict } from './testAccounts';
import { startTestServer, type TestServer } from './testServer';

/**
 * One server for the test file, as if behind a TLS proxy, with a clock that tests can advance.
 * Each test gets a new district and a new client address, so that rate limits do not carry over.
 */
export function setUpAuthFixture() {
  let clockOffsetMs = 0;
  let clientAddress: string;

  async function postJson(url: string, payload: object, headers: Record<string, string> = {}) {
    const response = await fixture.server.app.inject({
      method: 'POST',
      url,
      payload,
      headers: { 'x-forwarded-for': clientAddress, ...headers },
    });
    const retryAfter = response.headers['retry-after'];
    return { status: response.statusCode, retryAfter, ...(response.body ? response.json() : {}) };
  }

  const fixture = {
    ...({} as TestDistrict & { server: TestServer; smtp: TestSmtpServer }),
    postJson,
    logIn: (email: string, password: string, claim = {}) =>
      postJson('/auth/login', { email, password, ...claim }),
    refreshTokens: ({ refreshToken }: TokenPair) => postJson('/auth/refresh', { refreshToken }),
    /** Returns `valid`, or the error code of a request with the access token. */
    async checkAccess({ accessToken }: Pick<TokenPair, 'accessToken'>): Promise<string> {
      const headers = { authorization: `Bearer ${accessToken}` };
      const response = await fixture.server.app.inject({ url: '/push/events', headers });
      return response.statusCode === 200 ? 'valid' : response.json().code;
    },
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
  };

  beforeAll(async () => {
    fixture.smtp = await startSmtpServer();
    fixture.server = await startTestServer({
      mail: fixture.smtp.config,
      transport: { kind: 'tlsProxy' },
      getNow: () => new Date(Date.now() + clockOffsetMs),
      logger: { level: 'silent' },
    });
  });
  beforeEach(async () => {
    clientAddress = `2001:db8::${randomBytes(2).toString('hex')}`;
    Object.assign(fixture, await createTestDistrict(fixture.server));
  });
  afterAll(async () => {
    await fixture.server.stop();
    await fixture.smtp.stop();
  });
  return fixture;
}
