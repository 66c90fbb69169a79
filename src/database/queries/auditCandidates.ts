import { sql } from 'kysely';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import type { Database, Sql } from '../schema';

// Bounds the records that are in memory, and the time for which a tap must wait.
const PROPERTIES_PER_CHUNK = 100;

/** For a check that SQL cannot decide: it only narrows the district down to `candidateIds`. */
export async function listCandidateFindings<Finding>(
  db: Database,
  candidateIds: Sql,
  listChunkFindings: (propertyIds: string[]) => Promise<Finding[]>,
): Promise<Finding[]> {
  const { rows } = await sql<{ id: string }>`select id from ${candidateIds}`.execute(db);
  const findings: Finding[] = [];
  for (const chunk of splitIntoChunks(rows, PROPERTIES_PER_CHUNK)) {
    findings.push(...(await listChunkFindings(chunk.map(({ id }) => id))));
  }
  return findings;
}

export function selectValues(rows: [propertyId: string, sourceId: string, date: string][]): Sql {
  return sql`
    select value ->> 0 as propertyId, value ->> 1 as sourceId, value ->> 2 as date
    from json_each(${JSON.stringify(rows)})`;
}
