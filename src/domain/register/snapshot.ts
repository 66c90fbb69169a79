import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import { concatBytes } from '../collections/concatBytes';
import { AppError } from '../errors/appError';
import { MEBIBYTE } from '../limits';
import { REGISTER_SECTIONS, type HouseBook } from './registerEntry';

// A closed year is one ZIP file. Its parts are inflated one at a time, so that no device has to
// hold the whole register.

const INDEX_NAME = 'index.json';
const FORMAT_VERSION = 1;
const MAX_PART_BYTES = 64 * MEBIBYTE;

interface SnapshotIndex {
  formatVersion: number;
  /** The ids of each part's houses, in the order of their addresses. */
  partPropertyIds: string[][];
}

export interface RegisterSnapshot extends Pick<SnapshotIndex, 'partPropertyIds'> {
  closedAt: string;
  readPart(index: number): HouseBook[];
}

interface SnapshotWriter {
  addPart(books: readonly HouseBook[]): void;
  finishFile(): Uint8Array;
}

export function createSnapshotWriter(): SnapshotWriter {
  const chunks: Uint8Array[] = [];
  const partPropertyIds: string[][] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  function addJsonFile(name: string, content: unknown): void {
    const file = new ZipDeflate(name);
    zip.add(file);
    file.push(strToU8(JSON.stringify(content)), true);
  }

  return {
    addPart(books) {
      addJsonFile(buildPartName(partPropertyIds.length), books.map(omitUpdateTimes));
      partPropertyIds.push(books.map(({ propertyId }) => propertyId));
    },
    finishFile() {
      const index: SnapshotIndex = { formatVersion: FORMAT_VERSION, partPropertyIds };
      addJsonFile(INDEX_NAME, index);
      zip.end();
      return concatBytes(chunks);
    },
  };
}

export function openSnapshot(bytes: Uint8Array, closedAt: string): RegisterSnapshot {
  return {
    closedAt,
    partPropertyIds: (readJsonFile(bytes, INDEX_NAME) as SnapshotIndex).partPropertyIds,
    readPart: (index) => readJsonFile(bytes, buildPartName(index)) as HouseBook[],
  };
}

export function findClosedBook(
  snapshot: RegisterSnapshot,
  propertyId: string,
): HouseBook | undefined {
  const index = snapshot.partPropertyIds.findIndex((ids) => ids.includes(propertyId));
  if (index < 0) return undefined;
  return snapshot.readPart(index).find((book) => book.propertyId === propertyId);
}

function buildPartName(index: number): string {
  return `houses-${index + 1}.json`;
}

function omitUpdateTimes(book: HouseBook): HouseBook {
  const sections = { ...book.sections };
  for (const section of REGISTER_SECTIONS) {
    sections[section] = sections[section].map(({ key, kind, values }) => ({ key, kind, values }));
  }
  return { ...book, sections };
}

function readJsonFile(zipBytes: Uint8Array, name: string): unknown {
  const { [name]: bytes } = unzipSync(zipBytes, {
    filter: (file) => file.name === name && file.originalSize <= MAX_PART_BYTES,
  });
  if (bytes) return JSON.parse(strFromU8(bytes));
  throw new AppError('fileCorrupt', `The snapshot has no ${name} of up to ${MAX_PART_BYTES} bytes`);
}
