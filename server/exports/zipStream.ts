import { once } from 'node:events';
import { PassThrough, type Readable, type Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import archiver, { type Archiver, type ZipEntryData } from 'archiver';

const CHUNKS_PER_WRITE = 4096;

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
  const output = archive.pipe(new PassThrough());
  const controller = new AbortController();
  const { signal } = controller;
  output.once('close', () => controller.abort());
  archive.on('error', (error) => output.destroy(error));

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
    .then(() => writeCentralDirectory(archive, output))
    .catch((error: Error) => output.destroy(error));
  return output;
}

/**
 * archiver writes the directory field by field and ignores backpressure. Queued singly, those
 * chunks would take 4 KB of memory per entry, so they are concatenated as they are written.
 */
async function writeCentralDirectory(archive: Archiver, output: Writable): Promise<void> {
  const chunks: Buffer[] = [];
  archive.unpipe(output);
  archive.on('data', (chunk: Buffer) => {
    chunks.push(chunk);
    if (chunks.length === CHUNKS_PER_WRITE) output.write(Buffer.concat(chunks.splice(0)));
  });
  archive.resume();
  // A chunk bypasses the streams' queues only after they have drained.
  await setImmediate();
  await Promise.all([finished(archive), archive.finalize()]);
  output.end(Buffer.concat(chunks));
}
