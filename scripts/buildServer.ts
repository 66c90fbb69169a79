import { build, type Metafile } from 'esbuild';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';

// argon2 loads a native addon from its own directory, so it is copied with what it requires.
const EXTERNAL_PACKAGES = ['argon2', '@phc/format', 'node-gyp-build'];

/** The server starts these worker threads from the directory of its bundle. */
export const THREAD_ENTRY_POINTS = [
  'server/import/worker/listWorker.ts',
  'server/banking/statements/statementWorker.ts',
];

/** Writes a directory that runs with Node alone. */
export async function buildServer(outputDirectory: string): Promise<Metafile> {
  const { metafile } = await build({
    entryPoints: ['server/main.ts', 'server/admin.ts', ...THREAD_ENTRY_POINTS],
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    metafile: true,
    logLevel: 'warning',
  });
  for (const name of EXTERNAL_PACKAGES) {
    const packagePath = path.join('node_modules', name);
    await cp(packagePath, path.join(outputDirectory, packagePath), { recursive: true });
  }
  await writeFile(path.join(outputDirectory, 'package.json'), '{ "type": "commonjs" }\n');
  return metafile;
}
