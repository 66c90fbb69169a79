import { splitIntoChunks } from '../collections/splitIntoChunks';
import type { RecordReader } from '../sync/recordReader';
import { buildHouseBook } from './houseBook';
import { readHouseRecords } from './houseRecords';
import { attachLaterChanges } from './laterChanges';
import type { HouseBook } from './registerEntry';
import type { RegisterYear } from './registerYear';
import type { RegisterSnapshot } from './snapshot';

export const HOUSES_PER_CHUNK = 25;

/** Receives the share of the houses that are done, from 0 to 1. By throwing, it cancels the work. */
export type ProgressListener = (progress: number) => void;

export interface RegisterSource {
  readRecords: RecordReader;
  /** The district's houses in the order of their addresses. */
  propertyIds: readonly string[];
  year: RegisterYear;
  /** Null unless the year is closed. */
  snapshot: RegisterSnapshot | null;
}

/** Hands a year's books to `visitBooks` chunk by chunk, and holds only one chunk at a time. */
export async function readYearBook(
  { readRecords, propertyIds, year, snapshot }: RegisterSource,
  visitBooks: (books: HouseBook[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  const closedChunks = snapshot?.partPropertyIds ?? [];
  const closedIds = new Set(closedChunks.flat());
  const otherIds = propertyIds.filter((id) => !closedIds.has(id));
  const chunks = [...closedChunks, ...splitIntoChunks(otherIds, HOUSES_PER_CHUNK)];

  for (const [index, ids] of chunks.entries()) {
    const houses = await readHouseRecords(readRecords, ids, year);
    const closedBooks = index < closedChunks.length ? snapshot?.readPart(index) : undefined;
    const books = ids.flatMap((id) => {
      const house = houses.get(id);
      const presentBook = house && buildHouseBook(house, year);
      if (!snapshot) return presentBook ?? [];
      const closedBook = closedBooks?.find(({ propertyId }) => propertyId === id);
      const { closedAt } = snapshot;
      return attachLaterChanges({ closedBook, presentBook, closedAt }, year) ?? [];
    });
    await visitBooks(books);
    onProgress?.((index + 1) / chunks.length);
  }
}
