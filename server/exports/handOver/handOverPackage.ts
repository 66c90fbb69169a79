import type { Readable } from 'node:stream';
import { sql } from 'kysely';
import { createArchiveStream, type ArchiveContext, type ArchiveJob } from '../archiveJob';
import { NamedEntries } from '../namedEntries';
import { appendBooks } from './books';
import { appendHouseFiles } from './houseFiles';
import { appendOfficialData } from './officialData';

const README_TEXT = `Übergabe des Kehrbezirks nach § 19 Abs. 3 SchfHwG

Kehrbuch
  Die Kehrbücher des laufenden Jahres und der sieben Vorjahre, ab dem Jahr des ersten Eintrags.
  Die HTML-Dateien öffnet und druckt jeder Browser, die CSV-Dateien jede Tabellenkalkulation.
  Ein abgeschlossenes Jahr zeigt den Stand des Abschlusses und daneben jede spätere Änderung.

Liegenschaften
  Je Liegenschaft die letzten zwei Feuerstättenbescheide, auch für jedes Sondereigentum, und die
  Bescheinigungen, Formblätter, Mängelmeldungen und Meldungen an die Behörde. Für einen Bescheid,
  zu dem kein Schreiben gespeichert ist, liegt eine Abschrift bei.

Daten
  Die Datensätze für ein anderes Programm: UTF-8, je Zeile ein JSON-Objekt. Ein Satz mit
  "voidsId" nimmt den Satz mit dieser "id" zurück. Unter Verlauf steht zu jeder Änderung und
  Löschung der frühere Inhalt ("earlierValues").
`;

/** The district's official work for the successor. `documentIds` are the attachments to include. */
export function createHandOverPackage(
  context: ArchiveContext,
  districtId: string,
  documentIds: readonly string[],
): Readable {
  return createArchiveStream(context, districtId, async (job) => {
    const entries = new NamedEntries(job);
    const propertyIds = await listOwnPropertyIds(job);
    await entries.appendContent('Liesmich.txt', README_TEXT);
    await appendBooks(job, entries, propertyIds);
    await appendHouseFiles(job, entries, propertyIds, new Set(documentIds));
    await appendOfficialData(job, propertyIds);
    await entries.appendMissingList();
  });
}

async function listOwnPropertyIds({ snapshot, districtId }: ArchiveJob): Promise<string[]> {
  const rows = await snapshot
    .selectFrom('property')
    .select('id')
    .where('districtId', '=', districtId)
    .where('foreignDecree', 'is', null)
    .orderBy(sql`"sortKey" collate "C"`)
    .execute();
  return rows.map(({ id }) => id);
}
