import { BYTE_ORDER_MARK, formatCsvLines } from '../../src/domain/text/germanCsv';
import type { ServerDatabase } from '../database/database';
import { readFromSnapshot } from '../database/snapshot';

/** The CSV text of the rows that `readRows` yields from one snapshot, or null if there are none. */
export function buildJournalCsv<Row>(
  db: ServerDatabase,
  headings: string[],
  readRows: (snapshot: ServerDatabase) => AsyncIterable<Row[]>,
  formatRow: (row: Row) => string[],
): Promise<string | null> {
  return readFromSnapshot(db, async (snapshot) => {
    let lines = '';
    for await (const rows of readRows(snapshot)) lines += formatCsvLines(rows.map(formatRow));
    return lines === '' ? null : BYTE_ORDER_MARK + formatCsvLines([headings]) + lines;
  });
}
