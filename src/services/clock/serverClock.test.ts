import { createTestPlatform } from '../../../test/support/testPlatform';
import { startTestServer, type TestServer } from '../../../test/support/testServer';
import { sendHttpRequest } from '../../api/httpClient';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates/durations';
import type { Platform } from '../../ports/platform';
import { createServerClock, type ServerClock } from './serverClock';

const YEAR_MS = 365 * DAY_MS;

let server: TestServer;
let platform: Platform;
let trueMs = Date.now();
let deviceErrorMs: number;

beforeAll(async () => {
  server = await startTestServer({ getNow: () => new Date(trueMs) });
});
beforeEach(() => {
  platform = createTestPlatform({ clock: { getNow: () => new Date(trueMs + deviceErrorMs) } });
});
afterAll(() => server.stop());

const sendRequest = ({ http }: ServerClock) =>
  sendHttpRequest(http, server.url, { url: '/health' });

async function connectWithError(errorMs: number) {
  deviceErrorMs = errorMs;
  const serverClock = createServerClock(platform);
  await sendRequest(serverClock);
  return serverClock;
}

describe.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('with a device clock that is a year %s', (_direction, errorMs) => {
  test("tells the server's time after one response", async () => {
    const { clock } = await connectWithError(errorMs);
    expect(clock.getNow()).toEqual(new Date(trueMs));
  });

  test('keeps the offset for an offline launch on the next day', async () => {
    await connectWithError(errorMs);
    trueMs += DAY_MS;

    const { clock, loadStoredOffset } = createServerClock(platform);
    await loadStoredOffset();

    expect(clock.getNow()).toEqual(new Date(trueMs));
  });

  test('drops the offset when the user corrects the clock offline', async () => {
    const { clock } = await connectWithError(errorMs);
    trueMs += HOUR_MS;
    deviceErrorMs = 0;
    expect(clock.getNow()).toEqual(new Date(trueMs));
  });

  test('notifies its listeners when the corrected clock is confirmed', async () => {
    const serverClock = await connectWithError(errorMs);
    const offsets: number[] = [];
    serverClock.offset.subscribe(() => offsets.push(serverClock.offset.getOffsetMs()));

    deviceErrorMs = 0;
    await sendRequest(serverClock);

    expect(offsets).toEqual([0]);
  });
});

test('ignores an error of a few minutes', async () => {
  const { offset } = await connectWithError(3 * MINUTE_MS);
  expect(offset.getOffsetMs()).toBe(0);
});

test('ignores a response that the suspended app reads an hour later', async () => {
  const { adapter } = platform.http;
  platform.http.adapter = (config) => adapter(config).finally(() => (trueMs += HOUR_MS));
  const { offset } = await connectWithError(0);
  expect(offset.getOffsetMs()).toBe(0);
});
