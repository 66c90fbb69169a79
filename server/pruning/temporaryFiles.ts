import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '../../src/domain/dates/durations';
import { findFileStats, TEMPORARY_FILE_SUFFIX } from '../files/fileStorage';

export const TEMPORARY_FILE_RETENTION_MS = 7 * DAY_MS;

const STORAGE_DIRECTORY_PATTERN = /^[0-9a-f]{2}$/;

/** Deletes what is left of abandoned uploads. A device that returns starts its upload again. */
export async function pruneTemporaryFiles(filesDirectory: string, now: Date): Promise<void> {
  const cutoffMs = now.getTime() - TEMPORARY_FILE_RETENTION_MS;
  for (const directoryName of await readdir(filesDirectory)) {
    if (!STORAGE_DIRECTORY_PATTERN.test(directoryName)) continue;
    for (const fileName of await readdir(join(filesDirectory, directoryName))) {
      if (!fileName.endsWith(TEMPORARY_FILE_SUFFIX)) continue;
      const path = join(filesDirectory, directoryName, fileName);
      const stats = await findFileStats(path);
      if (stats && stats.mtimeMs < cutoffMs) await rm(path, { force: true });
    }
  }
}
