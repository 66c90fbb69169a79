import { toLocalDate } from '../dates/calendarDate';
import type { RegisterValues } from './registerFields';

/** SchfHwG § 19(1) nos. 1 to 8. */
export const REGISTER_SECTIONS = [
  'parties',
  'installations',
  'work',
  'surveys',
  'defects',
  'acceptances',
  'causeChecks',
  'emissions',
] as const;
export type RegisterSection = (typeof REGISTER_SECTIONS)[number];

export type EntryKind =
  | 'property'
  | 'contact'
  | 'installation'
  | 'exemption'
  | 'decree'
  | 'decreeRow'
  | 'period'
  | 'work'
  | 'letter'
  | 'survey'
  | 'defect'
  | 'breach'
  | 'acceptance'
  | 'causeCheck'
  | 'measurement';

/** How the records have come to differ from an entry of a closed year. */
export interface LaterChange {
  kind: 'added' | 'changed' | 'removed';
  /** The last write to the entry's records. Null if it is unknown, as after a deletion. */
  date: string | null;
  /** The present values of the fields that differ. */
  values: RegisterValues;
}

/** One line of the register. It holds no text of the app's, so it reads in any language. */
export interface RegisterEntry {
  /** Unique within its section. By it, a closed year finds the entry's present state. */
  key: string;
  kind: EntryKind;
  values: RegisterValues;
  /** The last write to its records. A snapshot omits it. */
  updatedAt?: string;
  change?: LaterChange;
}

/** One house's register for one year. */
export interface HouseBook {
  propertyId: string;
  address: string;
  sections: Record<RegisterSection, RegisterEntry[]>;
}

interface VoidableRecord {
  id: string;
  voidsId: string | null;
  createdAt: string | null;
  updatedAt: string;
}

export type WithVoidDate<Item> = Item & { voidedOn: string | null };

export function listBookEntries({ sections }: HouseBook): RegisterEntry[] {
  return REGISTER_SECTIONS.flatMap((section) => sections[section]);
}

/** The records that are no voids, each with the date of its void. */
export function attachVoidDates<Item extends VoidableRecord>(
  records: readonly Item[],
): WithVoidDate<Item>[] {
  const voidsByTargetId = new Map(records.map((record) => [record.voidsId, record]));
  return records
    .filter(({ voidsId }) => voidsId === null)
    .map((record) => {
      const voidRecord = voidsByTargetId.get(record.id);
      if (!voidRecord) return { ...record, voidedOn: null };
      const { createdAt, updatedAt } = voidRecord;
      return { ...record, updatedAt, voidedOn: toLocalDate(createdAt ?? updatedAt) };
    });
}

export function findLastUpdate(records: readonly { updatedAt: string }[]): string {
  return records.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), '');
}

/** Items of one date keep their order. */
export function sortByDate<Item>(items: readonly Item[], getDate: (item: Item) => string): Item[] {
  return [...items].sort(
    (first, second) => Date.parse(getDate(first)) - Date.parse(getDate(second)),
  );
}

export function sortEntries(entries: readonly RegisterEntry[]): RegisterEntry[] {
  return sortByDate(entries, ({ values }) => values.date ?? '');
}
