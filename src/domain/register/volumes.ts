import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import { listBookEntries, type HouseBook } from './registerEntry';

/** How a year's books become files of limited size. */
export interface VolumeFormat<Part> {
  maxEntryCount: number;
  renderBook(book: HouseBook): Part;
}

export interface Volume<Part> {
  /** From 1. Null if it is the only one. */
  number: number | null;
  addresses: string[];
  /** One for each house. */
  parts: Part[];
}

/** What each volume says about itself. */
export interface RegisterHeading {
  language: Language;
  districtName: string;
  year: number;
  today: string;
  closing: { date: string; userName: string } | null;
}

export interface VolumeWriter {
  addBooks(books: readonly HouseBook[]): Promise<void>;
  saveLastVolume(): Promise<void>;
}

/** Saves each volume as soon as it is full. A house is never split. */
export function createVolumeWriter<Part>(
  { maxEntryCount, renderBook }: VolumeFormat<Part>,
  saveVolume: (volume: Volume<Part>) => Promise<unknown>,
): VolumeWriter {
  let volume: Volume<Part> = { number: null, addresses: [], parts: [] };
  let entryCount = 0;
  return {
    async addBooks(books) {
      for (const book of books) {
        if (entryCount >= maxEntryCount) {
          const number = volume.number ?? 1;
          await saveVolume({ ...volume, number });
          volume = { number: number + 1, addresses: [], parts: [] };
          entryCount = 0;
        }
        volume.addresses.push(book.address);
        volume.parts.push(renderBook(book));
        entryCount += listBookEntries(book).length;
      }
    },
    async saveLastVolume() {
      if (entryCount > 0) await saveVolume(volume);
    },
  };
}

/** `Kehrbuch 2027, Band 2`. A single house's register has its address instead. */
export function formatVolumeTitle(
  { language, year }: Pick<RegisterHeading, 'language' | 'year'>,
  { number, addresses }: Volume<unknown>,
): string {
  const t = i18n.getFixedT(language, 'register', 'book');
  if (number !== null) return t('volumeTitle', { year, number });
  return [t('title', { year }), ...(addresses.length === 1 ? addresses : [])].join(', ');
}

/** Null for a single house. */
export function formatAddressRange({ addresses }: Volume<unknown>): string | null {
  return addresses.length > 1 ? `${addresses[0]} – ${addresses.at(-1)}` : null;
}

export function listVolumeFacts(
  { language, districtName, today, closing }: RegisterHeading,
  volume: Volume<unknown>,
): [label: string, value: string | null][] {
  const t = i18n.getFixedT(language, 'register');
  const { formatDate } = createFormat(language);
  const status = closing
    ? t('status.closed', { date: formatDate(closing.date), name: closing.userName })
    : t('status.open');
  return [
    [t('book.district'), districtName],
    [t('book.houses'), formatAddressRange(volume)],
    [t('book.closing'), status],
    [t('book.printedOn'), formatDate(today)],
  ];
}
