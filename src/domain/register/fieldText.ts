import { register as germanTexts } from '../../i18n/de/register';
import { register as englishTexts } from '../../i18n/en/register';
import { createFormat } from '../../i18n/format';
import type { Language } from '../../i18n/language';
import { createRecordLabels } from '../../i18n/recordLabels';
import { createDecreeText } from '../decrees/decreeText';
import type { AnnualPeriod } from '../decrees/recurrence';
import type { PeriodStatus } from '../decrees/decreedWork';
import type { HouseBook } from './registerEntry';
import {
  FIELD_FORMATS,
  type FieldFormat,
  type RegisterField,
  type RegisterValue,
} from './registerFields';

/** By installation id, from 1. */
export type InstallationNumbers = ReadonlyMap<string, number>;

/** Returns the value without label or unit, or an empty text if there is none. */
export type ValueFormatter = (
  field: RegisterField,
  value: RegisterValue | undefined,
  numbers: InstallationNumbers,
) => string;

/** Without i18next, whose lookups would take most of the time of a year's register. */
export function getBookTexts(language: Language): (typeof englishTexts)['book'] {
  return (language === 'de' ? germanTexts : englishTexts).book;
}

export function numberInstallations({ sections }: HouseBook): InstallationNumbers {
  const entries = sections.installations.filter(({ kind }) => kind === 'installation');
  return new Map(entries.map(({ key }, index) => [key, index + 1]));
}

export function createValueFormatter(language: Language): ValueFormatter {
  const texts = getBookTexts(language);
  const { formatDate, decimalSeparator } = createFormat(language);
  const { getValueLabel } = createRecordLabels(language);
  const { formatAnnualPeriods } = createDecreeText(language);
  // A register repeats a few thousand dates and periods a hundred thousand times.
  const dateTexts: Record<string, string> = {};
  const periodTexts: Record<string, string> = {};

  return (field, value, numbers) => {
    if (value == null) return '';
    const format: FieldFormat = FIELD_FORMATS[field];
    switch (format.type) {
      case 'text':
        return String(value);
      case 'date':
        return (dateTexts[String(value)] ??= formatDate(String(value)));
      case 'flag':
        return value ? texts.yes : texts.no;
      case 'number':
        return String(value).replace('.', decimalSeparator);
      case 'choice':
        return getValueLabel(format.enumName, value as never);
      case 'periodStatus':
        return texts.periodStatuses[value as PeriodStatus];
      case 'annualPeriods':
        return (periodTexts[JSON.stringify(value)] ??= formatAnnualPeriods(
          value as AnnualPeriod[],
        ));
      case 'installations':
        return formatInstallationNumbers(value as string[], numbers);
    }
  };
}

/** `A1, A3–A7`. An installation that the book does not list is left out. */
export function formatInstallationNumbers(
  ids: readonly string[],
  numbers: InstallationNumbers,
): string {
  const listed = new Set(ids.flatMap((id) => numbers.get(id) ?? []));
  const sorted = [...listed].sort((first, second) => first - second);
  const rangeEnds = sorted.filter((number) => !listed.has(number + 1));
  return sorted
    .filter((number) => !listed.has(number - 1))
    .map((start, index) =>
      rangeEnds[index] === start ? `A${start}` : `A${start}–A${rangeEnds[index]}`,
    )
    .join(', ');
}
