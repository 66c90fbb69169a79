import { createRecordReader } from '../../database/queries/recordReader';
import {
  listClosings,
  listRegisteredPropertyIds,
  type Closing,
} from '../../database/queries/register';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { AppError, hasErrorCode } from '../../domain/errors/appError';
import { countLaterChanges } from '../../domain/register/laterChanges';
import type { HouseBook } from '../../domain/register/registerEntry';
import { buildRegisterYear } from '../../domain/register/registerYear';
import { openSnapshot, type RegisterSnapshot } from '../../domain/register/snapshot';
import {
  readYearBook,
  type ProgressListener,
  type RegisterSource,
} from '../../domain/register/yearBook';
import type { Session } from '../session/session';

export type RegisterSession = Pick<Session, 'platform' | 'user' | 'store' | 'files'>;

/** Hands books to `visitBooks` until there are no more. */
export type BookReader = (visitBooks: (books: HouseBook[]) => unknown) => unknown;

export interface ChangedHouse extends Pick<HouseBook, 'propertyId' | 'address'> {
  changeCount: number;
}

export async function findClosing(
  { store }: RegisterSession,
  year: number,
): Promise<Closing | undefined> {
  return (await listClosings(store.db)).find((closing) => closing.year === year);
}

/** The year as the records state it today, whether or not it is closed. */
export async function openCurrentSource(
  { store: { db }, platform }: RegisterSession,
  year: number,
): Promise<RegisterSource> {
  return {
    readRecords: createRecordReader(db),
    propertyIds: await listRegisteredPropertyIds(db),
    year: buildRegisterYear(year, toLocalDate(platform.clock.getNow())),
    snapshot: null,
  };
}

export async function loadSnapshot(
  { files }: RegisterSession,
  { id, snapshotUri, createdAt }: Closing,
): Promise<RegisterSnapshot> {
  const file = { entity: 'registerClosing', recordId: id, fileKey: snapshotUri } as const;
  try {
    return openSnapshot(await files.readFile(file), createdAt);
  } catch (error) {
    if (!hasErrorCode(error, 'fileUnavailable')) throw error;
    throw new AppError('snapshotUnavailable', `registerClosing ${id}: ${error.message}`);
  }
}

/** Reads all of the year's books: as they were closed, with their later changes, if they were. */
export function createYearReader(
  session: RegisterSession,
  year: number,
  onProgress?: ProgressListener,
): BookReader {
  return async (visitBooks) => {
    const closing = await findClosing(session, year);
    const snapshot = closing ? await loadSnapshot(session, closing) : null;
    const source = await openCurrentSource(session, year);
    await readYearBook({ ...source, snapshot }, visitBooks, onProgress);
  };
}

export async function listChangedHouses(readBooks: BookReader): Promise<ChangedHouse[]> {
  const houses: ChangedHouse[] = [];
  await readBooks((books) => {
    for (const book of books) {
      const { propertyId, address } = book;
      const changeCount = countLaterChanges(book);
      if (changeCount > 0) houses.push({ propertyId, address, changeCount });
    }
  });
  return houses;
}
