import { toLocalDate } from '../dates/calendarDate';
import { isInPeriod } from '../dates/period';
import { listChangedFields, pickFields } from '../sync/recordValues';
import {
  listBookEntries,
  REGISTER_SECTIONS,
  type HouseBook,
  type LaterChange,
  type RegisterEntry,
} from './registerEntry';
import type { RegisterValues } from './registerFields';
import type { RegisterYear } from './registerYear';

interface BookStates {
  /** Undefined if the house was not on file at the closing. */
  closedBook: HouseBook | undefined;
  /** Undefined if the house has been deleted. */
  presentBook: HouseBook | undefined;
  closedAt: string;
}

/**
 * The book as it was closed, with each difference to the present records attached to its entry. A
 * house that was added later belongs to the year only if something is dated in it.
 */
export function attachLaterChanges(
  { closedBook, presentBook, closedAt }: BookStates,
  year: RegisterYear,
): HouseBook | undefined {
  const book = closedBook ?? presentBook;
  if (!book || (!closedBook && !hasEntryInYear(book, year))) return undefined;
  const sections = { ...book.sections };
  for (const section of REGISTER_SECTIONS) {
    sections[section] = compareEntries(
      closedBook?.sections[section] ?? [],
      presentBook?.sections[section] ?? [],
      closedAt,
    );
  }
  return { ...book, sections };
}

export function countLaterChanges(book: HouseBook): number {
  return listBookEntries(book).filter(({ change }) => change).length;
}

function hasEntryInYear(book: HouseBook, year: RegisterYear): boolean {
  return listBookEntries(book).some(({ values: { date } }) => date && isInPeriod(date, year));
}

function compareEntries(
  closedEntries: readonly RegisterEntry[],
  presentEntries: readonly RegisterEntry[],
  closedAt: string,
): RegisterEntry[] {
  const presentByKey = new Map(presentEntries.map((entry) => [entry.key, entry]));
  const closedKeys = new Set(closedEntries.map(({ key }) => key));
  const getChangeDate = ({ updatedAt }: RegisterEntry): string | null =>
    updatedAt && updatedAt >= closedAt ? toLocalDate(updatedAt) : null;

  function findChange(closed: RegisterEntry): LaterChange | undefined {
    const present = presentByKey.get(closed.key);
    if (!present) return { kind: 'removed', date: null, values: {} };
    // A field that only one side names is no change, so a release can add or drop fields.
    const values = pickFields(present.values, listChangedFields(present.values, closed.values));
    if (Object.keys(values).length === 0) return undefined;
    return { kind: 'changed', date: getChangeDate(present), values: values as RegisterValues };
  }

  const addedEntries = presentEntries
    .filter(({ key }) => !closedKeys.has(key))
    .map((entry): RegisterEntry => ({
      ...entry,
      change: { kind: 'added', date: getChangeDate(entry), values: {} },
    }));
  return [
    ...closedEntries.map((entry) => ({ ...entry, change: findChange(entry) })),
    ...addedEntries,
  ];
}
