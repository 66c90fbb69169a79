import { strToU8 } from 'fflate';
import { getRecord } from '../../database/queries/records';
import { buildFileName } from '../../documents/documentTitle';
import { renderLetter, type Letter } from '../../documents/frame/page';
import {
  buildMeasurementStatistics,
  formatStatisticsCsv,
} from '../../documents/measurementStatistics';
import { buildRegisterVolume } from '../../documents/register';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { AppError } from '../../domain/errors/appError';
import { MEDIA_TYPES } from '../../domain/files/fileKey';
import { readMeasurementStatistics } from '../../domain/register/measurementStatistics';
import { createCsvFormat, encodeCsvVolume } from '../../domain/register/registerCsv';
import { createHtmlFormat } from '../../domain/register/registerHtml';
import {
  createVolumeWriter,
  formatAddressRange,
  formatVolumeTitle,
  type RegisterHeading,
  type Volume,
  type VolumeFormat,
} from '../../domain/register/volumes';
import type { ProgressListener } from '../../domain/register/yearBook';
import type { SharedFile } from '../../ports/sharing';
import { loadLetterhead } from '../documents/letterhead';
import { renderPdf } from '../documents/pdfRendering';
import {
  findClosing,
  openCurrentSource,
  type BookReader,
  type RegisterSession,
} from './registerSource';

/** A file in the device's cache. */
export interface RegisterFile extends SharedFile {
  extension: 'pdf' | 'csv';
  addressRange?: string | null;
}

export async function writeRegisterPdfs(
  session: RegisterSession,
  year: number,
  readBooks: BookReader,
): Promise<RegisterFile[]> {
  const heading = await loadHeading(session, year);
  return writeVolumes(readBooks, createHtmlFormat(heading.language), (volume) =>
    writePdf(session, buildRegisterVolume(heading, volume)),
  );
}

export function writeRegisterCsvs(
  session: RegisterSession,
  year: number,
  readBooks: BookReader,
): Promise<RegisterFile[]> {
  return writeVolumes(readBooks, createCsvFormat(year), (volume) =>
    writeCsv(session, formatVolumeTitle({ language: 'de', year }, volume), encodeCsvVolume(volume)),
  );
}

/** The year's measurement statistics as a PDF and as a CSV file. */
export async function writeStatisticsFiles(
  session: RegisterSession,
  year: number,
  onProgress?: ProgressListener,
): Promise<RegisterFile[]> {
  const rows = await readMeasurementStatistics(await openCurrentSource(session, year), onProgress);
  const letter = buildMeasurementStatistics(await loadHeading(session, year), rows);
  return [
    await writePdf(session, letter),
    await writeCsv(session, letter.title, strToU8(formatStatisticsCsv(rows))),
  ];
}

async function loadHeading(session: RegisterSession, year: number): Promise<RegisterHeading> {
  const district = await getRecord(session.store.db, 'district', session.user.districtId);
  return {
    language: district.documentLanguage,
    districtName: district.name,
    year,
    today: toLocalDate(session.platform.clock.getNow()),
    closing: (await findClosing(session, year)) ?? null,
  };
}

async function writeVolumes<Part>(
  readBooks: BookReader,
  format: VolumeFormat<Part>,
  writeVolume: (volume: Volume<Part>) => Promise<RegisterFile>,
): Promise<RegisterFile[]> {
  const files: RegisterFile[] = [];
  const writer = createVolumeWriter(format, async (volume) =>
    files.push({ ...(await writeVolume(volume)), addressRange: formatAddressRange(volume) }),
  );
  await readBooks(writer.addBooks);
  await writer.saveLastVolume();
  if (files.length === 0) throw new AppError('registerEmpty', 'readBooks delivered no book');
  return files;
}

async function writePdf(session: RegisterSession, letter: Letter): Promise<RegisterFile> {
  const { printer, fileSystem } = session.platform;
  const { title } = letter;
  const bytes = await renderPdf(printer, renderLetter(await loadLetterhead(session), letter));
  const uri = await fileSystem.writeCacheFile(buildFileName(title, 'pdf'), bytes);
  return { uri, title, extension: 'pdf', mediaType: MEDIA_TYPES.pdf };
}

async function writeCsv(
  { platform }: RegisterSession,
  title: string,
  bytes: Uint8Array,
): Promise<RegisterFile> {
  const uri = await platform.fileSystem.writeCacheFile(buildFileName(title, 'csv'), bytes);
  return { uri, title, extension: 'csv', mediaType: 'text/csv' };
}
