import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { setUpOfficeFixture } from '../../test/support/officeFixture';
import { TEST_FILE_BYTES } from '../../test/support/testRecords';
import { waitUntil } from '../../test/support/waitUntil';
import { revokeDevice } from '../auth/devices';
import { hashSecret } from '../auth/secrets';
import { findStoredFile } from '../files/fileStorage';
import { startServer } from '../startServer';
import { MAX_CONCURRENT_DOWNLOADS } from './archiveDownload';
import { createDistrictArchive } from './districtArchive';

// More than the buffers of a loopback connection hold.
const LARGE_FILE_BYTE_COUNT = 24 * 1024 * 1024;

const { fixture, officeKey, writeAsMaster, issueInvoice, uploadPdf, createOtherDistrict } =
  setUpOfficeFixture();

function postAs(url: string, { headers } = fixture.master) {
  return fixture.server.app.inject({ method: 'POST', url, headers });
}

async function createLink(master = fixture.master): Promise<string> {
  return (await postAs('/exports/archive-links', master)).json().path;
}

async function getStatus(path: string) {
  const response = await fetch(fixture.server.url + path);
  await response.arrayBuffer();
  return response.status;
}

function readEntries(zip: Uint8Array): Record<string, string> {
  const entries = Object.entries(unzipSync(zip));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

async function downloadArchive(master = fixture.master) {
  const response = await fetch(fixture.server.url + (await createLink(master)));
  return readEntries(new Uint8Array(await response.arrayBuffer()));
}

async function deleteFromDisk(fileKey: string): Promise<string> {
  const { path } = (await findStoredFile(fixture.server.context, fileKey))!;
  await rm(path);
  return path;
}

async function countConnections(condition: string): Promise<number> {
  const { rows } = await fixture.server.context.pool.query(
    `select from pg_stat_activity where datname = current_database() and ${condition}`,
  );
  return rows.length;
}

describe('the archive', () => {
  test('holds every record', async () => {
    const entries = await downloadArchive();
    const { signature, ...storedRecords } = fixture.house;
    for (const [entity, { id }] of Object.entries(storedRecords)) {
      expect(JSON.parse(entries[`records/${entity}.jsonl`])).toMatchObject({ id });
    }
  });

  test('holds the history and the file of a deleted record', async () => {
    const { id } = fixture.house.document;
    const fileKey = await uploadPdf('document', id);
    await writeAsMaster((writer) => writer.deleteRecord('document', id));
    const entries = await downloadArchive();
    expect(entries['history.jsonl']).toMatch(/"action":"delete".*"title":"Plan"/);
    expect(entries[`files/${fileKey}`]).toBe(strFromU8(TEST_FILE_BYTES));
  });

  test('holds no credential', async () => {
    const text = Object.values(await downloadArchive()).join();
    const secrets = [officeKey.secret, fixture.master.accessToken, fixture.master.refreshToken];
    for (const credential of ['$argon2', ...secrets, ...secrets.map(hashSecret)]) {
      expect(text).not.toContain(credential);
    }
  });

  test('holds nothing of another district', async () => {
    const fileKey = await uploadPdf('document', fixture.house.document.id);
    const entries = await downloadArchive((await createOtherDistrict()).master);
    expect(Object.keys(entries)).not.toContain(`files/${fileKey}`);
    expect(Object.values(entries).join()).not.toContain(fixture.districtId);
  });

  test('omits what is committed while it is written', async () => {
    let zip: Promise<Buffer> | undefined;
    await writeAsMaster(async (writer) => {
      await sql`lock table visit`.execute(writer.db);
      zip = buffer(createDistrictArchive(fixture.server.context, fixture.districtId));
      await waitUntil(async () => (await countConnections("wait_event_type = 'Lock'")) > 0);
      await writer.updateRecord('visit', fixture.house.visit.id, { notes: 'Nachtrag' });
    });
    expect(Object.values(readEntries(await zip!)).join()).not.toContain('Nachtrag');
  });

  test('names a file that the disk has lost', async () => {
    const fileKey = await uploadPdf('invoice', (await issueInvoice()).id, randomBytes(8));
    await deleteFromDisk(fileKey);
    expect(JSON.parse((await downloadArchive())['manifest.json']).lostFileKeys).toEqual([fileKey]);
  });

  test('fails if a file cannot be read', async () => {
    const fileKey = await uploadPdf('invoice', (await issueInvoice()).id, randomBytes(8));
    await mkdir(await deleteFromDisk(fileKey));
    const archive = createDistrictArchive(fixture.server.context, fixture.districtId);
    await expect(buffer(archive)).rejects.toMatchObject({ code: 'EISDIR' });
  });
});

describe('the link', () => {
  test('is for masters only', async () => {
    expect((await postAs('/exports/archive-links', fixture.employee)).statusCode).toBe(403);
  });

  test('works once', async () => {
    const path = await createLink();
    expect([await getStatus(path), await getStatus(path)]).toEqual([200, 410]);
  });

  test('expires after five minutes', async () => {
    const path = await createLink();
    const clock = jest.spyOn(fixture.server.context, 'getNow');
    clock.mockReturnValue(new Date(Date.now() + 5 * 60_000));
    expect(await getStatus(path).finally(() => clock.mockRestore())).toBe(410);
  });

  test('ends when its device is revoked', async () => {
    const path = await createLink();
    await revokeDevice(fixture.server.context, fixture.districtId, fixture.master.device.id);
    expect(await getStatus(path)).toBe(410);
  });

  test('is not logged, and neither is the address of a calendar feed', async () => {
    const logLines: string[] = [];
    const stream = { write: (line: string) => logLines.push(line) };
    const server = await startServer({ ...fixture.server.options, logger: { stream } });
    const paths = [await createLink(), (await postAs('/calendar-feed')).json().path];
    for (const path of paths) {
      for (const suffix of ['', '/typo', '%'])
        await (await fetch(server.url + path + suffix)).arrayBuffer();
    }
    await server.stop();
    expect(logLines.join()).toMatch(/archives\/:secret.*calendars\/:secret/s);
    for (const path of paths) expect(logLines.join()).not.toContain(/[\w-]{43}/.exec(path)![0]);
  });
});

test('downloads are limited, and a cancelled one releases its connection', async () => {
  await uploadPdf('invoice', (await issueInvoice()).id, Buffer.alloc(LARGE_FILE_BYTE_COUNT));
  const controller = new AbortController();
  const responses = [];
  for (let index = 0; index <= MAX_CONCURRENT_DOWNLOADS; index++) {
    responses.push(await fetch(fixture.server.url + (await createLink()), controller));
  }
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 429]);

  controller.abort();
  await waitUntil(async () => (await countConnections("state = 'idle in transaction'")) === 0);
  const { master } = await createOtherDistrict();
  expect(await getStatus(await createLink(master))).toBe(200);
});
