import { rm, writeFile } from 'node:fs/promises';
import { buildServer } from './buildServer';
import { HAS_HERMES_COMPILER, exportBundles } from './expoCli';

async function buildRelease(): Promise<void> {
  await rm('dist', { recursive: true, force: true });
  const metafile = await buildServer('dist/server');
  await writeFile('dist/server.meta.json', JSON.stringify(metafile));

  const args = ['-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', 'dist/app'];
  await exportBundles(HAS_HERMES_COMPILER ? args : [...args, '--no-bytecode'], {
    projectDirectory: '.',
  });
}

void buildRelease();
