import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import staticFiles from '@fastify/static';
import { build } from 'esbuild';
import Fastify from 'fastify';
import { LOOPBACK_HOST } from '../../../dev/services/ports';
import { exportBundles } from '../../../scripts/expoCli';

/** Exports and serves the preview once, unless `JOURNEY_APP_URL` names a running one. */
export default async function serveApp(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.JOURNEY_APP_URL) return undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kehrtag-preview-'));
  await exportBundles(['--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    projectDirectory: path.resolve(__dirname, '../../../dev'),
  });
  // Every device loads the bundle anew. This shrinks it in a second, where Metro takes a minute.
  await build({
    entryPoints: [path.join(outputDirectory, '_expo/**/*.js')],
    outbase: outputDirectory,
    outdir: outputDirectory,
    allowOverwrite: true,
    minifyWhitespace: true,
  });
  const app = Fastify({ forceCloseConnections: true });
  await app.register(staticFiles, { root: outputDirectory });
  process.env.JOURNEY_APP_URL = await app.listen({ host: LOOPBACK_HOST, port: 0 });

  return async () => {
    await app.close();
    await rm(outputDirectory, { recursive: true });
  };
}
