import axios from 'axios';
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { it } from 'node:test';
import { generate } from 'selfsigned';
import { LOOPBACK_HOST } from '../../dev/services/ports';
import { stopProcess } from '../../dev/services/processes';
import { createTestDatabase } from '../support/testDatabase';
import { listDevelopmentSources } from './developmentSources';

const MASTER = { email: 'owner@example.com', password: 'a password for the build' };
const DISTRICT_ARGUMENTS = ['--name=Nord', '--master-name=Eva Kamin', `--email=${MASTER.email}`];
const CUSTOMER_LIST = 'Straße;Ort\nRing 1;Halle';
const IP_ADDRESS_NAME_TYPE = 7;

function writeCertificate(directory: string): string {
  const altNames = [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }];
  const pems = generate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  writeFileSync(path.join(directory, 'cert.pem'), pems.cert);
  writeFileSync(path.join(directory, 'key.pem'), pems.private);
  return pems.cert;
}

async function readServerUrl(log: Readable): Promise<string> {
  for await (const line of createInterface(log)) {
    const url = /listening at (https:[^"]+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The server exited before it listened');
}

export function checkBuiltServer(): void {
  it('holds no development code', () => {
    const { inputs } = JSON.parse(readFileSync('dist/server.meta.json', 'utf8'));
    assert.ok('server/main.ts' in inputs);
    assert.deepEqual(listDevelopmentSources(Object.keys(inputs)), []);
  });

  it(
    'serves a new district over TLS from outside the checkout',
    { timeout: 120_000 },
    async (context) => {
      const directory = mkdtempSync(path.join(tmpdir(), 'kehrtag-server-'));
      const database = await createTestDatabase();
      cpSync('dist/server', directory, { recursive: true });
      const httpsAgent = new Agent({ ca: writeCertificate(directory) });
      const env = {
        ...process.env,
        DATABASE_URL: database.url,
        HOST: LOOPBACK_HOST,
        PORT: '0',
        TLS_CERT_FILE: 'cert.pem',
        TLS_KEY_FILE: 'key.pem',
      };
      const server = spawn(process.execPath, ['main.js'], {
        cwd: directory,
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      context.after(async () => {
        await stopProcess(server);
        await database.drop();
        rmSync(directory, { recursive: true });
      });
      const serverUrl = await readServerUrl(server.stdout);

      execFileSync(process.execPath, ['admin.js', 'create-district', ...DISTRICT_ARGUMENTS], {
        cwd: directory,
        env,
        input: MASTER.password,
      });
      const client = axios.create({ baseURL: serverUrl, httpsAgent, proxy: false });
      const { data: account } = await client.post('/auth/login', MASTER);
      const { data: preview } = await client.post('/imports/preview', Buffer.from(CUSTOMER_LIST), {
        headers: {
          authorization: `Bearer ${account.accessToken}`,
          'content-type': 'application/octet-stream',
        },
      });

      assert.equal(account.user.role, 'master');
      // A worker thread reads the list.
      assert.equal(preview.properties[0].street, 'Ring');
    },
  );
}
