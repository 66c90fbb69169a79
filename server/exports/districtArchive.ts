import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { SECRET_FIELDS } from '../../src/domain/entities/notice';
import { ENTITY_NAMES } from '../../src/domain/entities/registry';
import { readBatches } from '../database/snapshot';
import { findStoredFile } from '../files/fileStorage';
import { selectRecords } from '../sync/recordQueries';
import {
  createArchiveStream,
  createJsonLinesStream,
  type ArchiveContext,
  type ArchiveJob,
} from './archiveJob';

const FORMAT_VERSION = 1;
const INTERNAL_FIELDS = ['audience', ...SECRET_FIELDS];

/** A ZIP of the district's records, history and files. It holds no secret. */
export function createDistrictArchive(context: ArchiveContext, districtId: string): Readable {
  return createArchiveStream(context, districtId, async (job) => {
    const exportedAt = context.getNow();
    await appendRecords(job);
    await appendHistory(job);
    const lostFileKeys = await appendFiles(job);
    const manifest = { formatVersion: FORMAT_VERSION, districtId, exportedAt, lostFileKeys };
    await job.appendEntry(
      { name: 'manifest.json' },
      Readable.from(JSON.stringify(manifest, null, 2)),
    );
  });
}

async function appendRecords({ snapshot, districtId, appendEntry }: ArchiveJob): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const query = selectRecords(snapshot, entity).where('districtId', '=', districtId);
    const lines = createJsonLinesStream(readBatches(snapshot, query), INTERNAL_FIELDS);
    await appendEntry({ name: `records/${entity}.jsonl` }, lines);
  }
}

function appendHistory({ snapshot, districtId, appendEntry }: ArchiveJob): Promise<void> {
  const query = snapshot
    .selectFrom('history')
    .select(['entity', 'recordId', 'version', 'action', 'earlierValues'])
    .select(['authorKind', 'userId', 'changedAt'])
    .where('districtId', '=', districtId);
  const lines = createJsonLinesStream(readBatches(snapshot, query), INTERNAL_FIELDS);
  return appendEntry({ name: 'history.jsonl' }, lines);
}

/** Returns the keys of uploaded files that are no longer on the disk. */
async function appendFiles(job: ArchiveJob): Promise<string[]> {
  // The history also covers deleted records.
  const query = job.snapshot
    .selectFrom('recordFile')
    .innerJoin('history', (join) =>
      join
        .onRef('history.entity', '=', 'recordFile.entity')
        .onRef('history.recordId', '=', 'recordFile.recordId'),
    )
    .select('fileKey')
    .distinct()
    .where('history.districtId', '=', job.districtId);

  const lostFileKeys: string[] = [];
  for await (const rows of readBatches(job.snapshot, query)) {
    for (const { fileKey } of rows) {
      const file = await findStoredFile(job.context, fileKey);
      // Photos and PDFs are compressed already.
      const entry = { name: `files/${fileKey}`, store: true };
      if (file) await job.appendEntry(entry, createReadStream(file.path));
      else lostFileKeys.push(fileKey);
    }
  }
  return lostFileKeys;
}
