import { rm } from 'node:fs/promises';
import { DAY_MS } from '../../src/domain/dates/durations';
import { findFileStats, listTemporaryFiles } from '../files/fileStorage';

export const TEMPORARY_FILE_RETENTION_MS = 7 * DAY_MS;

/** Deletes what is left of abandoned uploads. A device that returns starts its upload again. */
export async function pruneTemporaryFiles(filesDirectory: string, now: Date): Promise<void> {
  const cutoffMs = now.getTime() - TEMPORARY_FILE_RETENTION_MS;
  for (const path of await listTemporaryFiles({ filesDirectory })) {
    const stats = await findFileStats(path);
    if (stats && stats.mtimeMs < cutoffMs) await rm(path, { force: true });
  }
}
