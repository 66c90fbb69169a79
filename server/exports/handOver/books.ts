import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { getYear, toLocalDate } from '../../../src/domain/dates/calendarDate';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { createCsvFormat, encodeCsvVolume } from '../../../src/domain/register/registerCsv';
import { createHtmlFormat, renderVolumePage } from '../../../src/domain/register/registerHtml';
import { buildRegisterYear, RETAINED_YEAR_COUNT } from '../../../src/domain/register/registerYear';
import { openSnapshot, type RegisterSnapshot } from '../../../src/domain/register/snapshot';
import {
  createVolumeWriter,
  formatVolumeTitle,
  type RegisterHeading,
  type Volume,
} from '../../../src/domain/register/volumes';
import { readYearBook, type RegisterSource } from '../../../src/domain/register/yearBook';
import { findRecordFile } from '../../files/fileStorage';
import { iterateInSlices } from '../../scheduling/timeSlices';
import { createRecordReader } from '../../sync/recordReader';
import type { ArchiveJob } from '../archiveJob';
import type { NamedEntries } from '../namedEntries';

const FOLDER = 'Kehrbuch';

/** The registers of this year and of the seven before it, from the year of the first entry. */
export async function appendBooks(
  job: ArchiveJob,
  entries: NamedEntries,
  propertyIds: string[],
): Promise<void> {
  const readRecords = createRecordReader(job.snapshot, job.districtId);
  const today = toLocalDate(job.context.getNow());
  const thisYear = getYear(today);
  const [district] = await readRecords('district', {});
  const users = await readRecords('user', {});
  const closings = await readRecords('registerClosing', {});
  const firstYear = Math.min(thisYear, (await findFirstYear(job)) ?? thisYear);

  for (let year = Math.max(firstYear, thisYear - RETAINED_YEAR_COUNT); year <= thisYear; year++) {
    const closing = closings.find((record) => record.year === year);
    const snapshot = closing ? await findSnapshot(job, closing) : null;
    if (closing && !snapshot) entries.addMissingPath(`${FOLDER}/Jahresabschluss ${year}`);
    const userName = users.find(({ id }) => id === closing?.userId)?.name ?? '';
    const heading: RegisterHeading = {
      language: 'de',
      districtName: district?.name ?? '',
      year,
      today,
      closing: closing && snapshot ? { date: closing.date, userName } : null,
    };
    const source = { readRecords, propertyIds, year: buildRegisterYear(year, today), snapshot };
    await appendYear(entries, source, heading);
  }
}

async function appendYear(
  entries: NamedEntries,
  source: RegisterSource,
  heading: RegisterHeading,
): Promise<void> {
  const buildPath = (volume: Volume<unknown>, extension: string): string =>
    entries.reservePath(FOLDER, formatVolumeTitle(heading, volume), extension);
  const writers = [
    createVolumeWriter(createHtmlFormat(heading.language), (volume) =>
      entries.appendContent(buildPath(volume, '.html'), renderVolumePage(heading, volume)),
    ),
    createVolumeWriter(createCsvFormat(heading.year), (volume) =>
      entries.appendContent(buildPath(volume, '.csv'), encodeCsvVolume(volume)),
    ),
  ];
  await readYearBook(source, async (books) => {
    for await (const book of iterateInSlices(books)) {
      for (const writer of writers) await writer.addBooks([book]);
    }
  });
  for (const writer of writers) await writer.saveLastVolume();
}

async function findFirstYear({ snapshot, districtId }: ArchiveJob): Promise<number | null> {
  const { rows } = await sql<{ year: number | null }>`
    select least(
      (select min(year) from "registerClosing" where "districtId" = ${districtId}),
      extract(year from least(
        (select min(date) from "workEntry" where "districtId" = ${districtId}),
        (select min(date) from "statutoryCheck" where "districtId" = ${districtId}),
        (select min("issuedOn") from decree where "districtId" = ${districtId}),
        (select min("foundOn") from defect where "districtId" = ${districtId})
      ))::integer
    ) as year`.execute(snapshot);
  return rows[0]?.year ?? null;
}

/** Null while the device that closed the year has not uploaded it. */
async function findSnapshot(
  { context, snapshot }: ArchiveJob,
  { id, snapshotUri, createdAt }: EntityRecord<'registerClosing'>,
): Promise<RegisterSnapshot | null> {
  const file = await findRecordFile(
    { db: snapshot, filesDirectory: context.filesDirectory },
    { entity: 'registerClosing', recordId: id, fileKey: snapshotUri },
  );
  return file && openSnapshot(await readFile(file.path), createdAt);
}
