import type { Language } from '../../i18n/language';
import { joinDetails } from '../text/joinDetails';
import {
  createValueFormatter,
  formatInstallationNumbers,
  getBookTexts,
  numberInstallations,
  type InstallationNumbers,
} from './fieldText';
import {
  REGISTER_SECTIONS,
  type EntryKind,
  type HouseBook,
  type LaterChange,
  type RegisterEntry,
} from './registerEntry';
import {
  FIELD_FORMATS,
  REGISTER_FIELDS,
  type FieldFormat,
  type RegisterField,
  type RegisterValues,
} from './registerFields';

export interface EntryText {
  key: string;
  date: string;
  title: string;
  details: string;
  /** The entry has been taken back or corrected, and `details` say when. */
  isSuperseded: boolean;
  /** What has changed since the closing, or null. */
  laterChange: string | null;
}

export interface SectionText {
  /** Its number in SchfHwG § 19(1). */
  number: number;
  title: string;
  entries: EntryText[];
}

const TITLE_FIELDS = REGISTER_FIELDS.filter((field) => FIELD_FORMATS[field].placement === 'title');
const DETAIL_FIELDS = REGISTER_FIELDS.filter(
  (field) => field !== 'date' && !TITLE_FIELDS.includes(field),
);
/** Their title fields say what they are. */
const UNNAMED_KINDS: EntryKind[] = ['contact', 'installation', 'letter'];

/** Returns the function that puts a book into words, for the screen and the pages alike. */
export function createBookDescriber(language: Language): (book: HouseBook) => SectionText[] {
  const texts = getBookTexts(language);
  const formatValue = createValueFormatter(language);

  function formatWithUnit(
    field: RegisterField,
    values: RegisterValues,
    numbers: InstallationNumbers,
  ): string {
    const format: FieldFormat = FIELD_FORMATS[field];
    const text = formatValue(field, values[field], numbers);
    return text && format.type === 'number' && format.unit ? `${text}\u00a0${format.unit}` : text;
  }

  function describeDetail(
    field: RegisterField,
    values: RegisterValues,
    numbers: InstallationNumbers,
  ): string {
    const { type, placement } = FIELD_FORMATS[field];
    if (type === 'flag') return values[field] ? texts.fields[field] : '';
    const text = formatWithUnit(field, values, numbers);
    if (!text || placement !== 'labeled') return text;
    return [texts.fields[field], text].join(type === 'choice' || type === 'text' ? ': ' : ' ');
  }

  function buildTitle({ key, kind, values }: RegisterEntry, numbers: InstallationNumbers): string {
    const field = TITLE_FIELDS.find((name) => values[name]);
    if (!field) return texts.kinds[kind];
    const subject = formatValue(field, values[field], numbers);
    if (!UNNAMED_KINDS.includes(kind)) return `${texts.kinds[kind]}: ${subject}`;
    return `${formatInstallationNumbers([key], numbers)} ${subject}`.trim();
  }

  function describeChange(
    { kind, date, values }: LaterChange,
    numbers: InstallationNumbers,
  ): string {
    const dateText = date ? ` (${texts.asOf} ${formatValue('date', date, numbers)})` : '';
    const details = REGISTER_FIELDS.filter((field) => field in values).map(
      (field) => `${texts.fields[field]}: ${formatWithUnit(field, values, numbers) || texts.empty}`,
    );
    return joinDetails([texts.changes[kind] + dateText, ...details]);
  }

  function describeEntry(entry: RegisterEntry, numbers: InstallationNumbers): EntryText {
    const { key, kind, values, change } = entry;
    const detailFields = DETAIL_FIELDS.filter((field) => values[field] != null);
    return {
      key,
      // A row follows its decree, whose date it shares.
      date: kind === 'decreeRow' ? '' : formatValue('date', values.date, numbers),
      title: buildTitle(entry, numbers),
      details: joinDetails(detailFields.map((field) => describeDetail(field, values, numbers))),
      isSuperseded: Boolean(values.voidedOn ?? values.correctedOn),
      laterChange: change ? describeChange(change, numbers) : null,
    };
  }

  return (book) => {
    const numbers = numberInstallations(book);
    return REGISTER_SECTIONS.map((section, index) => ({
      number: index + 1,
      title: `${index + 1}. ${texts.sections[section]}`,
      entries: book.sections[section].map((entry) => describeEntry(entry, numbers)),
    }));
  };
}
