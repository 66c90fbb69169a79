import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { setUpOfficeFixture } from '../../test/support/officeFixture';
import { TEST_FILE_BYTES } from '../../test/support/testRecords';

const { fixture, officeKey, writeAsMaster, issueInvoice, uploadPdf } = setUpOfficeFixture();
let workingDirectory: string;

beforeEach(async () => {
  const page = await readFile(join(__dirname, '../../docs/office-api.md'), 'utf8');
  const codeBlocks = [...page.matchAll(/^```js\n(.*?)^```$/gms)].map(([, code]) => code);
  workingDirectory = await mkdtemp(join(tmpdir(), 'kehrtag-office-'));
  await writeFile(join(workingDirectory, 'office.mjs'), codeBlocks.join('\n'));

  await writeAsMaster((writer) =>
    writer.updateRecord('property', fixture.house.property.id, { customerNo: '10001' }),
  );
  await uploadPdf('invoice', (await issueInvoice()).id);
});
afterEach(() => rm(workingDirectory, { recursive: true }));

async function runExample(): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, ['office.mjs'], {
    cwd: workingDirectory,
    env: { KEHRTAG_URL: fixture.server.url, KEHRTAG_KEY: officeKey.secret },
  });
  return stdout;
}

test('the documented example plans, moves, cancels and reads back', async () => {
  expect((await runExample()).trim().split('\n')).toEqual([
    'Lindenstraße 2 is assigned to Emil Esser',
    'planned 2030-03-04T07:00:00.000Z',
    'planned 2030-03-05T09:00:00.000Z',
    'cancelled 2030-03-05T09:00:00.000Z',
    'Visit at 2026-03-02T08:00:00.000Z: done',
    'Invoice U2-1-00001: 11.90 EUR',
  ]);
  const pdf = await readFile(join(workingDirectory, 'U2-1-00001.pdf'));
  expect(pdf).toEqual(Buffer.from(TEST_FILE_BYTES));
});

test('its second run reads only the new work', async () => {
  await runExample();
  await issueInvoice({ number: 'U2-1-00002' });
  expect((await runExample()).match(/^(Visit|Invoice).*/gm)).toEqual([
    'Invoice U2-1-00002: 11.90 EUR',
  ]);
});
