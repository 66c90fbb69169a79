import { strToU8 } from 'fflate';
import { concatBytes } from '../collections/concatBytes';
import { BYTE_ORDER_MARK, formatCsvLines, formatDateCell, formatTextCell } from '../text/germanCsv';
import {
  createValueFormatter,
  formatInstallationNumbers,
  getBookTexts,
  numberInstallations,
  type InstallationNumbers,
} from './fieldText';
import { REGISTER_SECTIONS, type RegisterEntry } from './registerEntry';
import {
  FIELD_FORMATS,
  REGISTER_FIELDS,
  type FieldFormat,
  type RegisterField,
  type RegisterValues,
} from './registerFields';
import type { Volume, VolumeFormat } from './volumes';

/** About 30 MB. */
const ENTRIES_PER_FILE = 100_000;

const TEXTS = getBookTexts('de');
const HEADINGS = [
  'Jahr',
  'Liegenschaft',
  'Nr. in § 19 Abs. 1',
  'Eintrag',
  'Nach Abschluss',
  'Stand der Änderung',
  'Anlagen-Nr.',
  ...REGISTER_FIELDS.map(formatHeading),
];

interface EntryState {
  note: string;
  changedOn: string | null;
  values: RegisterValues;
}

/** One row for each entry, and a second one with the present values of a changed entry. */
export function createCsvFormat(year: number): VolumeFormat<Uint8Array> {
  const formatValue = createValueFormatter('de');

  function formatCells(values: RegisterValues, numbers: InstallationNumbers): string[] {
    return REGISTER_FIELDS.map((field) => {
      const text = formatValue(field, values[field], numbers);
      const { type } = FIELD_FORMATS[field];
      return type === 'text' || type === 'choice' ? formatTextCell(text) : text;
    });
  }

  return {
    maxEntryCount: ENTRIES_PER_FILE,
    renderBook(book) {
      const numbers = numberInstallations(book);
      const rows = REGISTER_SECTIONS.flatMap((section, index) =>
        book.sections[section].flatMap((entry) =>
          listEntryStates(entry).map(({ note, changedOn, values }) => [
            String(year),
            formatTextCell(book.address),
            String(index + 1),
            TEXTS.kinds[entry.kind],
            note,
            formatDateCell(changedOn),
            formatInstallationNumbers([entry.key], numbers),
            ...formatCells(values, numbers),
          ]),
        ),
      );
      return strToU8(formatCsvLines(rows));
    },
  };
}

export function encodeCsvVolume({ parts }: Volume<Uint8Array>): Uint8Array {
  return concatBytes([strToU8(BYTE_ORDER_MARK + formatCsvLines([HEADINGS])), ...parts]);
}

function formatHeading(field: RegisterField): string {
  const format: FieldFormat = FIELD_FORMATS[field];
  const label = TEXTS.fields[field];
  return format.type === 'number' && format.unit ? `${label} (${format.unit})` : label;
}

function listEntryStates({ values, change }: RegisterEntry): EntryState[] {
  if (!change) return [{ note: '', changedOn: null, values }];
  const { kind, date: changedOn } = change;
  if (kind === 'added') return [{ note: 'nachgetragen', changedOn, values }];
  if (kind === 'removed') return [{ note: 'entfernt', changedOn, values }];
  return [
    { note: 'ursprünglich', changedOn, values },
    { note: 'geändert', changedOn, values: { ...values, ...change.values } },
  ];
}
