import { Readable } from 'node:stream';
import type { UntypedValues } from '../../src/domain/entities/validation';
import { omitFields } from '../../src/domain/sync/recordValues';
import type { DatabaseContext, ServerDatabase } from '../database/database';
import { readFromSnapshot } from '../database/snapshot';
import type { FileContext } from '../files/fileStorage';
import { createZipStream, type AppendEntry } from './zipStream';

export type ArchiveContext = DatabaseContext & FileContext;

export interface ArchiveJob {
  context: ArchiveContext;
  snapshot: ServerDatabase;
  districtId: string;
  appendEntry: AppendEntry;
}

/** Streams the ZIP that `writeEntries` makes from one snapshot of the database. */
export function createArchiveStream(
  context: ArchiveContext,
  districtId: string,
  writeEntries: (job: ArchiveJob) => Promise<void>,
): Readable {
  return createZipStream((appendEntry) =>
    readFromSnapshot(context.db, (snapshot) =>
      writeEntries({ context, snapshot, districtId, appendEntry }),
    ),
  );
}

/** A row of the history loses `omittedFields` in its `earlierValues` too. */
export function createJsonLinesStream(
  batches: AsyncIterable<UntypedValues[]>,
  omittedFields: readonly string[],
): Readable {
  function serializeRow(row: UntypedValues): string {
    const values = omitFields(row, omittedFields);
    values.earlierValues &&= omitFields(row.earlierValues as UntypedValues, omittedFields);
    return `${JSON.stringify(values)}\n`;
  }

  async function* serializeBatches(): AsyncGenerator<string> {
    for await (const rows of batches) yield rows.map(serializeRow).join('');
  }
  return Readable.from(serializeBatches(), { objectMode: false });
}
