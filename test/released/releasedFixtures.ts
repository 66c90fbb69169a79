import { getAdapter } from 'axios';
import { strFromU8, unzipSync } from 'fflate';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createPool } from '../../server/database/database';
import type { Platform } from '../../src/ports/platform';
import { loadStoredSession } from '../../src/services/session/sessionStorage';
import { createNodeSqlite } from '../support/nodeSqlite';
import { createTestDatabase } from '../support/testDatabase';
import { createTestDevice } from '../support/testDevice';
import { createTestPlatform } from '../support/testPlatform';
import { startTestServer } from '../support/testServer';

/** Shortly after the last write of the fixtures, so that the device's tokens are valid. */
const getNow = () => new Date('2027-01-08T10:00:00.000Z');

function readArchive(name: string) {
  const entries = unzipSync(readFileSync(join(__dirname, name)));
  return {
    readText: (path: string) => strFromU8(entries[path]),
    listEntries: (directory: string) =>
      Object.entries(entries).filter(([path]) => path.startsWith(`${directory}/`)),
  };
}

const serverArchive = readArchive('1.0/server.zip');
const deviceArchive = readArchive('1.0/device.zip');

/** What version 1.0 itself read from the two databases. */
export const RELEASED_SERVER = JSON.parse(serverArchive.readText('expected.json'));
export const RELEASED_DEVICE = JSON.parse(deviceArchive.readText('expected.json'));

function extractEntries(entries: [string, Uint8Array][]): string {
  const directory = mkdtempSync(join(tmpdir(), 'kehrtag-released-'));
  for (const [path, bytes] of entries) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), bytes);
  }
  return directory;
}

/** Starts today's server on the database and files of version 1.0, after `laterSql` has run on it. */
export async function startReleasedServer(laterSql = '') {
  const database = await createTestDatabase();
  const pool = createPool(database.url, console);
  await pool.query(serverArchive.readText('database.sql') + laterSql).finally(() => pool.end());
  const directory = extractEntries(serverArchive.listEntries('files'));
  const server = await startTestServer({
    databaseUrl: database.url,
    filesDirectory: join(directory, 'files'),
    getNow,
  });
  return {
    ...server,
    async stop() {
      await server.stop();
      await database.drop();
      rmSync(directory, { recursive: true });
    },
  };
}

/** Opens today's app on the database, files and keychain of version 1.0. It does not sync. */
export async function openReleasedDevice(server: { url: string }) {
  const directory = extractEntries(deviceArchive.listEntries('sqlite'));
  const http: Platform['http'] = {
    allowedProtocols: ['https:'],
    defaultServerUrl: '',
    // The stored server address is part of the database's file name, so it must stay.
    adapter: (config) => getAdapter('http')({ ...config, baseURL: server.url }),
  };
  const platform = createTestPlatform({
    clock: { getNow },
    http,
    sqlite: createNodeSqlite(join(directory, 'sqlite')),
  });
  for (const [path, bytes] of deviceArchive.listEntries('files')) {
    await platform.fileSystem.writeFile(path, bytes);
  }
  const keychain: Record<string, string> = JSON.parse(deviceArchive.readText('keychain.json'));
  for (const [key, value] of Object.entries(keychain)) {
    await platform.secureStorage.setItem(key, value);
  }

  const { identity, tokens } = (await loadStoredSession(platform))!;
  const device = await createTestDevice(
    { url: identity.serverUrl },
    { ...identity, ...tokens! },
    platform,
  );
  return {
    ...device,
    async close() {
      await device.close();
      rmSync(directory, { recursive: true });
    },
  };
}

export interface ReleasedPair {
  server: Awaited<ReturnType<typeof startReleasedServer>>;
  device: Awaited<ReturnType<typeof openReleasedDevice>>;
}

/** Opens the server and the device once for the tests of the enclosing block. */
export function setUpReleasedPair(): ReleasedPair {
  const pair = {} as ReleasedPair;
  beforeAll(async () => {
    pair.server = await startReleasedServer();
    pair.device = await openReleasedDevice(pair.server);
  });
  afterAll(async () => {
    await pair.device.close();
    await pair.server.stop();
  });
  return pair;
}
