import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as waitFor } from 'node:timers/promises';
import type { Pool } from 'pg';
import { AppError } from '../../src/domain/errors/appError';
import type { ServerFeature } from '../feature';

interface HealthContext {
  pool: Pool;
  filesDirectory: string;
}

const CHECK_TIMEOUT_MS = 3000;

export const healthFeature: ServerFeature<HealthContext> = {
  errorStatuses: { filesUnwritable: 503 },
  registerPublicRoutes(app, { pool, filesDirectory }) {
    app.get('/health', async () => {
      const [isDatabaseUp, isWritable] = await Promise.all([
        succeedsInTime(queryDatabase(pool)),
        succeedsInTime(writeProbeFile(filesDirectory)),
      ]);
      if (!isDatabaseUp) throw new AppError('databaseUnavailable', 'The database is unavailable');
      if (!isWritable) throw new AppError('filesUnwritable', 'FILES_DIR is not writable');
      return { status: 'ok' };
    });
  },
};

function succeedsInTime(check: Promise<unknown>): Promise<boolean> {
  const result = check.then(() => true).catch(() => false);
  return Promise.race([result, waitFor(CHECK_TIMEOUT_MS, false, { ref: false })]);
}

/** The query's own timeout makes the pool replace a silent connection. */
function queryDatabase(pool: Pool): Promise<unknown> {
  const query = { text: 'select 1', query_timeout: CHECK_TIMEOUT_MS };
  return pool.query(query);
}

/** The directory's permissions say nothing about a full disk. */
async function writeProbeFile(filesDirectory: string): Promise<void> {
  const path = join(filesDirectory, `health.${randomUUID()}.part`);
  await writeFile(path, 'ok', { mode: 0o600 }).finally(() => rm(path, { force: true }));
}
