import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { Readable } from 'node:stream';
import type { RecordReference } from '../../src/domain/sync/protocol';
import { findRecordFile } from '../files/fileStorage';
import type { ArchiveJob } from './archiveJob';

// Two of them and a folder stay below the 260 characters of a path on Windows.
const MAX_NAME_LENGTH = 80;

/** A record's file, which is null until it has been rendered. */
export type NamedFile = RecordReference & { fileKey: string | null; name: string };

/** Appends entries under names that people read, and lists the files that the server lacks. */
export class NamedEntries {
  private readonly usedPaths = new Set<string>();
  private readonly missingPaths: string[] = [];

  constructor(private readonly job: ArchiveJob) {}

  /** A path in `folder` that no other entry has, and that every system can create. */
  reservePath(folder: string, name: string, extension = ''): string {
    const characters = [...name.replace(/[\\/:*?"<>|\s\p{Cc}]+/gu, ' ').replace(/\p{Cf}/gu, '')];
    const shortName = characters.slice(0, MAX_NAME_LENGTH).join('');
    const stem = `${folder}/${shortName.replace(/^[. ]+|[. ]+$/g, '') || 'Ohne Namen'}`;
    let path = stem + extension;
    for (let number = 2; this.usedPaths.has(path.toLowerCase()); number++) {
      path = `${stem} (${number})${extension}`;
    }
    this.usedPaths.add(path.toLowerCase());
    return path;
  }

  appendContent(path: string, content: string | Uint8Array): Promise<void> {
    return this.job.appendEntry({ name: path }, Readable.from([content], { objectMode: false }));
  }

  /** Returns false if the file has not reached the server. */
  async appendFile(folder: string, { name, fileKey, ...record }: NamedFile): Promise<boolean> {
    const { context, snapshot, appendEntry } = this.job;
    const path = this.reservePath(folder, name, extname(fileKey ?? ''));
    const storage = { db: snapshot, filesDirectory: context.filesDirectory };
    const file = fileKey && (await findRecordFile(storage, { ...record, fileKey }));
    // Photos and PDFs are compressed already.
    if (file) await appendEntry({ name: path, store: true }, createReadStream(file.path));
    else this.addMissingPath(path);
    return Boolean(file);
  }

  addMissingPath(path: string): void {
    this.missingPaths.push(path);
  }

  async appendMissingList(): Promise<void> {
    if (this.missingPaths.length === 0) return;
    const lines = ['Diese Dateien haben den Server nicht erreicht:', '', ...this.missingPaths];
    await this.appendContent('Fehlende Dateien.txt', `${lines.join('\n')}\n`);
  }
}
