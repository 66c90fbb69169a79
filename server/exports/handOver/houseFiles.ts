import { formatAddress } from '../../../src/domain/addresses/addressFormat';
import { groupItems } from '../../../src/domain/collections/groupItems';
import { splitIntoChunks } from '../../../src/domain/collections/splitIntoChunks';
import { toLocalDate } from '../../../src/domain/dates/calendarDate';
import { listEffectiveDecrees, type Decree } from '../../../src/domain/decrees/decreeHistory';
import { formatDecreeTranscript } from '../../../src/domain/decrees/decreeTranscript';
import {
  findLatestVersion,
  findSuccessor,
  getCreatedAt,
} from '../../../src/domain/documents/versions';
import type { ReportType } from '../../../src/domain/entities/document';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { HOUSES_PER_CHUNK } from '../../../src/domain/register/yearBook';
import { createRecordReader } from '../../sync/recordReader';
import type { ArchiveJob } from '../archiveJob';
import type { NamedEntries, NamedFile } from '../namedEntries';

type StoredDocument = EntityRecord<'document'>;

interface HouseFileSources {
  property: EntityRecord<'property'>;
  decrees: Decree[];
  documents: StoredDocument[];
  proofs: EntityRecord<'outsideProof'>[];
  checks: EntityRecord<'statutoryCheck'>[];
}

const DECREE_COUNT = 2;

/** Whether a report supports the register. Decrees are selected by their records. */
const IS_OFFICIAL_PAPER: Record<ReportType, boolean> = {
  surveyCertificate: true,
  acceptanceCertificate: true,
  causeCheckCertificate: true,
  measurementCertificate: true,
  inspectionCertificate: true,
  workProof: true,
  defectNotice: true,
  breachNotice: true,
  deadlineReminder: true,
  authorityReport: true,
  decree: false,
  detectorReport: false,
  gasInspectionReport: false,
  visitReport: false,
  paymentReminder: false,
  collectionRequest: false,
};

/** One folder for each house, with its last decrees and its other official files. */
export async function appendHouseFiles(
  { snapshot, districtId }: ArchiveJob,
  entries: NamedEntries,
  propertyIds: string[],
  attachmentIds: ReadonlySet<string>,
): Promise<void> {
  const readRecords = createRecordReader(snapshot, districtId);
  for (const ids of splitIntoChunks(propertyIds, HOUSES_PER_CHUNK)) {
    const decrees = await readRecords('decree', { propertyId: ids });
    const documents = await readRecords('document', { propertyId: ids });
    const proofs = await readRecords('outsideProof', { propertyId: ids });
    const checks = await readRecords('statutoryCheck', { propertyId: ids });
    for (const property of await readRecords('property', { id: ids })) {
      const isOfHouse = ({ propertyId }: { propertyId: string | null }): boolean =>
        propertyId === property.id;
      const house = {
        property,
        decrees: decrees.filter(isOfHouse),
        documents: documents.filter(isOfHouse),
        proofs: proofs.filter(isOfHouse),
        checks: checks.filter(isOfHouse),
      };
      const folder = entries.reservePath('Liegenschaften', formatAddress(property));
      await appendDecrees(entries, folder, house);
      for (const file of listOfficialFiles(house, attachmentIds))
        await entries.appendFile(folder, file);
    }
  }
}

/** The last ones of the house, and of each flat that has its own. */
async function appendDecrees(
  entries: NamedEntries,
  folder: string,
  { property, decrees, documents }: HouseFileSources,
): Promise<void> {
  const histories = groupItems(listEffectiveDecrees(decrees), ({ unitId }) => unitId ?? '');
  for (const decree of [...histories.values()].flatMap((history) => history.slice(-DECREE_COUNT))) {
    const letter = findLatestVersion(documents.filter(({ sourceId }) => sourceId === decree.id));
    const name = `${decree.issuedOn} ${letter?.title ?? 'Feuerstättenbescheid'}`;
    if (letter && (await entries.appendFile(folder, toNamedFile(letter, name)))) continue;
    await entries.appendContent(
      entries.reservePath(folder, `${name} (Abschrift)`, '.txt'),
      formatDecreeTranscript(decree, formatAddress(property)),
    );
  }
}

function listOfficialFiles(
  { documents, proofs, checks }: HouseFileSources,
  attachmentIds: ReadonlySet<string>,
): NamedFile[] {
  const voidedIds = new Set([...proofs, ...checks].flatMap(({ voidsId }) => voidsId ?? []));

  function formatName(date: string, title: string, sourceId: string | null): string {
    return `${date} ${sourceId && voidedIds.has(sourceId) ? '(zurückgenommen) ' : ''}${title}`;
  }

  const letters = documents
    .filter(({ id, kind, reportType }) =>
      kind === 'other' ? attachmentIds.has(id) : reportType && IS_OFFICIAL_PAPER[reportType],
    )
    .map((letter) => {
      const title = findSuccessor(letter, documents) ? `(ersetzt) ${letter.title}` : letter.title;
      const date = toLocalDate(getCreatedAt(letter));
      return toNamedFile(letter, formatName(date, title, letter.sourceId));
    });
  const photos = proofs
    .filter(({ photoUri }) => photoUri !== null)
    .map(({ id, date, firmName, photoUri }): NamedFile => ({
      entity: 'outsideProof',
      recordId: id,
      fileKey: photoUri,
      name: formatName(date, `Formblatt ${firmName}`, id),
    }));
  return [...letters, ...photos];
}

function toNamedFile({ id, pdfUri }: StoredDocument, name: string): NamedFile {
  return { entity: 'document', recordId: id, fileKey: pdfUri, name };
}
