import axios from 'axios';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate as generateCertificate } from 'selfsigned';
import { startDatabaseProxy } from '../test/support/databaseProxy';
import { createTestDatabase, type TestDatabase } from '../test/support/testDatabase';
import { startTestServer } from '../test/support/testServer';
import type { ServerOptions } from './app';
import { readServerConfig } from './config';

const cleanups: (() => Promise<void>)[] = [];
let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});
afterAll(() => database.drop());

async function startInstance(options: Partial<ServerOptions> = {}) {
  const server = await startTestServer({ databaseUrl: database.url, ...options });
  cleanups.push(server.stop);
  return server;
}

async function startBehindProxy() {
  const proxy = await startDatabaseProxy(database.url);
  cleanups.push(proxy.stop);
  const server = await startInstance({ databaseUrl: proxy.url, logger: { level: 'silent' } });
  return { proxy, server };
}

test('instances that start together on an empty database all come up', async () => {
  const emptyDatabase = await createTestDatabase();
  cleanups.push(emptyDatabase.drop);

  const starts = [1, 2, 3].map(() => startInstance({ databaseUrl: emptyDatabase.url }));

  await expect(Promise.all(starts)).resolves.toHaveLength(3);
});

test('serves HTTPS with the configured certificate', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'kehrtag-tls-'));
  cleanups.push(() => rm(directory, { recursive: true }));
  const pem = generateCertificate([{ name: 'commonName', value: 'Kehrtag test' }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const files = { TLS_CERT_FILE: join(directory, 'cert'), TLS_KEY_FILE: join(directory, 'key') };
  await writeFile(files.TLS_CERT_FILE, pem.cert);
  await writeFile(files.TLS_KEY_FILE, pem.private);
  const { transport } = readServerConfig({ DATABASE_URL: database.url, ...files });

  const { url } = await startInstance({ transport });
  const response = await axios.get(`${url}/health`, {
    httpsAgent: new Agent({ ca: pem.cert }),
    proxy: false,
  });

  expect([new URL(url).protocol, response.status]).toEqual(['https:', 200]);
});

test('says that the port is taken', async () => {
  const port = Number(new URL((await startInstance()).url).port);
  await expect(startInstance({ port })).rejects.toThrow(`PORT ${port} is already in use`);
});

test('says that FILES_DIR is not a directory', async () => {
  await expect(startInstance({ filesDirectory: __filename })).rejects.toThrow('FILES_DIR');
});

test('says that PostgreSQL cannot be reached', async () => {
  const proxy = await startDatabaseProxy(database.url);
  await proxy.stop();
  await expect(startInstance({ databaseUrl: proxy.url })).rejects.toThrow(
    'Cannot connect to PostgreSQL',
  );
});

test('answers 503 while PostgreSQL is down and recovers when it is back', async () => {
  const { proxy, server } = await startBehindProxy();

  await proxy.stop();
  const duringOutage = await server.app.inject('/health');
  await proxy.resume();
  const afterOutage = await server.app.inject('/health');

  expect([duringOutage.statusCode, afterOutage.statusCode]).toEqual([503, 200]);
});

test('answers the health check with 503 while PostgreSQL is silent', async () => {
  const { proxy, server } = await startBehindProxy();

  proxy.silence();
  const response = await server.app.inject('/health');
  await proxy.stop();
  await proxy.resume();

  expect([response.statusCode, response.json().code]).toEqual([503, 'databaseUnavailable']);
});

test('survives losing a connection inside a transaction', async () => {
  const { proxy, server } = await startBehindProxy();

  await expect(server.context.db.transaction().execute(proxy.stop)).rejects.toBeDefined();
  await proxy.resume();

  expect((await server.app.inject('/health')).statusCode).toBe(200);
});
