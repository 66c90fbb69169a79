import type { Readable } from 'node:stream';
import { toLocalDate } from '../../../src/domain/dates/calendarDate';
import { getCreatedAt } from '../../../src/domain/documents/versions';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import type { PersonalRecords } from '../../../src/domain/personExport/personRecords';
import {
  createRowFormatter,
  getTableName,
  listTableHeadings,
  type ExportedEntity,
} from '../../../src/domain/personExport/personTables';
import { BYTE_ORDER_MARK, formatCsvLines } from '../../../src/domain/text/germanCsv';
import { createRecordReader } from '../../sync/recordReader';
import { createArchiveStream, type ArchiveContext } from '../archiveJob';
import { NamedEntries, type NamedFile } from '../namedEntries';
import { readContactData } from './readContactData';

const README_TEXT = `Kopie Ihrer personenbezogenen Daten nach Art. 15 Abs. 3 DSGVO

Daten
  Je Art der Daten eine Tabelle, die jede Tabellenkalkulation öffnet. Steht ein Kontakt mehrfach
  in seiner Tabelle, folgen auf den heutigen Stand die früheren Fassungen.

Dokumente
  Die Rechnungen, Formulare und Schreiben, die an Sie gerichtet sind, und Fotos Ihrer Anlagen.
`;

/** What is stored about the one person whom `contactIds` stand for (GDPR Art. 15). */
export function createPersonExport(
  context: ArchiveContext,
  districtId: string,
  contactIds: string[],
): Readable {
  return createArchiveStream(context, districtId, async (job) => {
    const entries = new NamedEntries(job);
    const readRecords = createRecordReader(job.snapshot, districtId);
    // By record, because a person's two roles in one house share most of their data.
    const tables = new Map<ExportedEntity, Map<string, string[]>>();
    const files = new Map<string, NamedFile>();

    for (const contact of await readRecords('contact', { id: contactIds })) {
      const { property, house, records } = await readContactData(job, contact);
      const formatRow = createRowFormatter(property, house);
      for (const entity of Object.keys(records) as ExportedEntity[]) {
        for (const record of (records[entity] ?? []) as UntypedValues[]) {
          const rows = tables.get(entity) ?? new Map<string, string[]>();
          rows.set(`${record.id}/${record.version}`, formatRow(entity, record));
          tables.set(entity, rows);
        }
      }
      for (const file of listFiles(records)) files.set(file.recordId, file);
    }

    await entries.appendContent('Liesmich.txt', README_TEXT);
    for (const [entity, rows] of tables) {
      await entries.appendContent(
        entries.reservePath('Daten', getTableName(entity), '.csv'),
        BYTE_ORDER_MARK + formatCsvLines([listTableHeadings(entity), ...rows.values()]),
      );
    }
    for (const file of files.values()) await entries.appendFile('Dokumente', file);
    await entries.appendMissingList();
  });
}

function listFiles(records: Partial<PersonalRecords>): NamedFile[] {
  const { invoice = [], formDoc = [], document = [], photo = [] } = records;
  const isIssued = ({ status }: { status: string }): boolean => status !== 'draft';
  const toFile = (
    entity: ExportedEntity,
    { id }: { id: string },
    fileKey: string | null,
    nameParts: (string | null)[],
  ): NamedFile => ({ entity, recordId: id, fileKey, name: nameParts.join(' ') });
  return [
    ...invoice
      .filter(isIssued)
      .map((item) =>
        toFile('invoice', item, item.pdfUri, [item.issuedOn, 'Rechnung', item.number]),
      ),
    // A mandate that was signed on paper has no PDF.
    ...formDoc
      .filter(({ pdfUri }) => pdfUri !== null)
      .map((item) => toFile('formDoc', item, item.pdfUri, [item.issuedOn, 'Formular'])),
    ...document.map((item) =>
      toFile('document', item, item.pdfUri, [toLocalDate(getCreatedAt(item)), item.title]),
    ),
    ...photo.map((item) =>
      toFile('photo', item, item.editedUri ?? item.originalUri, [
        toLocalDate(item.takenAt),
        'Foto',
      ]),
    ),
  ];
}
