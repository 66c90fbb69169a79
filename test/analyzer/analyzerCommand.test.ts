import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encode as encodeJpeg } from 'jpeg-js';
import { PNG } from 'pngjs';
import { readAnalyzerFile } from '../../scripts/analyzerFile';
import { renderQrPhoto } from '../support/qrPhoto';

const directory = mkdtempSync(join(tmpdir(), 'kehrtag-analyzer-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeInputFile(content) {
  const filePath = join(directory, 'input');
  writeFileSync(filePath, content);
  return filePath;
}

function runCommand(content) {
  const commandArguments = ['--import', 'tsx', 'scripts/analyzer.ts', writeInputFile(content)];
  return spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });
}

const photo = renderQrPhoto(Buffer.from('O2=4,0;CO=12'), { side: 300, rotationDegrees: 10 });
const pngBytes = PNG.sync.write({ ...photo, data: Buffer.from(photo.data) });

test('prints the readings as JSON', () => {
  expect(JSON.parse(runCommand('O2=4,0;CO=12').stdout)).toEqual([
    { name: '', values: { o2_pct: 4, co_ppm: 12 } },
  ]);
});

test("exits with 1 and the user's message", () => {
  expect(runCommand('{"errors":[{"errorcode":1}]}')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'The analyzer is not connected to the testo app.\n',
  });
});

test.each([
  ['PNG', pngBytes],
  ['JPEG', encodeJpeg(photo, 70).data],
])('reads the code in a %s picture', async (_format, bytes) => {
  const [reading] = await readAnalyzerFile(writeInputFile(bytes));
  expect(reading!.values).toEqual({ o2_pct: 4, co_ppm: 12 });
});

test('refuses a cut-off picture', async () => {
  const filePath = writeInputFile(pngBytes.subarray(0, 200));
  await expect(readAnalyzerFile(filePath)).rejects.toMatchObject({
    code: 'analyzerFileUnreadable',
  });
});

test('refuses a missing file', async () => {
  const filePath = join(directory, 'missing');
  await expect(readAnalyzerFile(filePath)).rejects.toMatchObject({
    code: 'analyzerFileUnreadable',
  });
});
