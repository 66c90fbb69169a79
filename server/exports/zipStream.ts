import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import archiver, { type ZipEntryData } from 'archiver';

/** Resolves when the consumer has taken the entry, so only one source is open at a time. */
export type AppendEntry = (entry: ZipEntryData, source: Readable) => Promise<void>;

/**
 * Streams the entries that `writeEntries` appends. If it throws, the stream fails and the ZIP
 * stays unreadable. If the stream is destroyed, `appendEntry` throws.
 */
export function createZipStream(
  writeEntries: (appendEntry: AppendEntry) => Promise<void>,
): Readable {
  const archive = archiver('zip');
  const controller = new AbortController();
  const { signal } = controller;
  archive.once('close', () => controller.abort());

  async function appendEntry(entry: ZipEntryData, source: Readable): Promise<void> {
    // archiver neither destroys a source nor reports its errors.
    const sourceEnd = finished(source);
    const entryEnd = once(archive, 'entry', { signal });
    try {
      archive.append(source, entry);
      await Promise.all([sourceEnd, entryEnd]);
    } finally {
      // The source's running query must end before the caller releases its connection.
      source.destroy();
      await Promise.allSettled([sourceEnd]);
    }
  }

  writeEntries(appendEntry)
    .then(() => archive.finalize())
    .catch((error: Error) => archive.destroy(error));
  return archive;
}
