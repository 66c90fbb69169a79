import { AppError } from '../errors/appError';
import type { MeasurementValues } from '../measurement/quantities';
import { parseDecimal } from '../text/parseDecimal';
import type { AnalyzerReading } from './analyzerReading';
import { convertValue, createLabelResolver, isMeanLabel } from './channels';

/** More characters than any QR code holds. */
const MAX_TEXT_CODE_LENGTH = 8000;
const MAX_QUOTED_LENGTH = 40;

// A comma separates entries only before a label; otherwise it is a decimal comma.
const ENTRY_SEPARATOR_PATTERN = /[;|&\t\r\n]|,(?= *\p{L})/u;
const ENTRY_PATTERN = /^([^=:]+)[=:](.*)$/;
const VALUE_PATTERN = /^\+?([-−]?[\d.,]{1,20})(.*)$/;
const NO_VALUE_PATTERN = /^-*$/;

/** Reads labelled values such as `O2=4,0;CO=12`. Unknown labels are skipped. */
export function readTextCode(text: string): AnalyzerReading {
  const entries = text.length > MAX_TEXT_CODE_LENGTH ? [] : splitEntries(text);
  const resolveLabel = createLabelResolver(entries.map(({ label }) => label));
  const momentaryValues: MeasurementValues = {};
  const meanValues: MeasurementValues = {};

  for (const { label, valueText } of entries) {
    const name = resolveLabel(label);
    if (!name || NO_VALUE_PATTERN.test(valueText)) continue;
    if (name === 'ambiguous') {
      throw new AppError('analyzerAmbiguousTemperature', 'label AT appears without VT or FT');
    }

    const [, numberText = '', unit = ''] = VALUE_PATTERN.exec(valueText) ?? [];
    const parsed = parseDecimal(numberText);
    if ('problem' in parsed && parsed.problem === 'ambiguousNumber') {
      throw createEntryError('analyzerAmbiguousNumber', label, valueText);
    }
    const converted = 'value' in parsed && convertValue(name, parsed.value, unit);
    if (!converted) throw createEntryError('analyzerInvalidValue', label, valueText);

    const values = isMeanLabel(label) ? meanValues : momentaryValues;
    if (!converted.value.equals(values[converted.name] ?? converted.value)) {
      throw createEntryError('analyzerConflictingValues', label, valueText);
    }
    values[converted.name] = converted.value.toNumber();
  }

  const values = { ...momentaryValues, ...meanValues };
  if (Object.keys(values).length === 0) {
    throw new AppError('analyzerUnknownFormat', 'text holds no value with a known label');
  }
  return { name: '', values, overrange: [], analyzerId: null, measuredAt: null };
}

function splitEntries(text: string): { label: string; valueText: string }[] {
  return text.split(ENTRY_SEPARATOR_PATTERN).flatMap((entry) => {
    const [, label, valueText = ''] = ENTRY_PATTERN.exec(entry) ?? [];
    return label ? { label: label.trim(), valueText: valueText.trim() } : [];
  });
}

function createEntryError(code: string, label: string, valueText: string): AppError {
  const value = valueText.slice(0, MAX_QUOTED_LENGTH);
  return new AppError(code, `cannot use value "${value}" of label ${label}`, { label, value });
}
