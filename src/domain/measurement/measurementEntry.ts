import Decimal from 'decimal.js';
import type { AnalyzerReading } from '../analyzer/analyzerReading';
import type { MeasurementSource } from '../entities/measurement';
import type { EntityValues } from '../entities/registry';
import type { CheckResults } from './checkItems';
import type { MeasurementValues, QuantityName } from './quantities';
import { omitCalculatedValues } from './recordedValues';

export type QuantityTexts = Partial<Record<QuantityName, string>>;

/** What has been typed or imported into a measurement form. */
export interface MeasurementEntry {
  installationId: string | null;
  texts: QuantityTexts;
  /** The import that `texts` came from. Its `values` are those that are still unchanged. */
  reading: AnalyzerReading | null;
  source: MeasurementSource;
  checkResults: CheckResults;
  meterNo: string;
  notes: string;
}

/** Each CO field fills the other, so a new value for one replaces what the other held. */
const REPLACED_QUANTITIES: Partial<Record<QuantityName, QuantityName[]>> = {
  co_ppm: ['coUndiluted_ppm'],
  coUndiluted_ppm: ['co_ppm'],
};

/** What an analyzer calculated from each quantity, and is outdated when that one is changed. */
const DEPENDENT_QUANTITIES: Partial<Record<QuantityName, QuantityName[]>> = {
  o2_pct: ['co2_pct', 'loss_pct'],
  co_ppm: ['co_mgkWh'],
  coUndiluted_ppm: ['co_mgkWh'],
  flueTemp_C: ['loss_pct'],
  ambientTemp_C: ['loss_pct'],
};

export function createEmptyEntry(installationId: string | null): MeasurementEntry {
  return {
    installationId,
    texts: {},
    reading: null,
    source: 'manual',
    checkResults: {},
    meterNo: '',
    notes: '',
  };
}

export function createCorrectionEntry(record: EntityValues<'measurement'>): MeasurementEntry {
  const { installationId, source, analyzerId, checkResults } = record;
  const values = omitCalculatedValues(record.values, record.limits);
  const importedValues = source === 'manual' ? {} : values;
  const overrange: QuantityName[] = record.coOverrange ? ['co_ppm'] : [];
  return {
    installationId,
    texts: convertToTexts(values),
    reading: { name: '', values: importedValues, overrange, analyzerId, measuredAt: null },
    source,
    checkResults,
    meterNo: record.meterNo ?? '',
    notes: record.notes ?? '',
  };
}

/** Changing an imported value by hand makes the measurement a manual one. */
export function enterText(
  entry: MeasurementEntry,
  name: QuantityName,
  text: string,
): MeasurementEntry {
  const { reading } = entry;
  const isImported = (quantity: QuantityName): boolean =>
    reading !== null && (quantity in reading.values || reading.overrange.includes(quantity));
  const changedNames = [name, ...((text && REPLACED_QUANTITIES[name]) || [])];
  const changesImport = changedNames.some(isImported);
  if (changesImport) changedNames.push(...listDependents(name, entry.texts).filter(isImported));

  return {
    ...entry,
    texts: { ...omitNames(entry.texts, changedNames), ...(text && { [name]: text }) },
    reading: reading && { ...reading, values: omitNames(reading.values, changedNames) },
    source: changesImport ? 'manual' : entry.source,
  };
}

/** Replaces an earlier import entirely, and keeps typed values that `reading` does not cover. */
export function applyReading(
  entry: MeasurementEntry,
  reading: AnalyzerReading,
  source: MeasurementSource,
): MeasurementEntry {
  const newNames = [...(Object.keys(reading.values) as QuantityName[]), ...reading.overrange];
  const keptTexts = omitNames(entry.texts, [
    ...Object.keys(entry.reading?.values ?? {}),
    ...newNames.flatMap((name) => [name, ...(REPLACED_QUANTITIES[name] ?? [])]),
  ]);
  return { ...entry, texts: { ...keptTexts, ...convertToTexts(reading.values) }, reading, source };
}

/** Whether the analyzer reported CO above its range, and no typed value has replaced that. */
export function isCoOverrange({ reading, texts }: MeasurementEntry): boolean {
  if (!reading || texts.co_ppm) return false;
  if (texts.coUndiluted_ppm && reading.values.coUndiluted_ppm === undefined) return false;
  return reading.overrange.includes('co_ppm') || reading.overrange.includes('coUndiluted_ppm');
}

function listDependents(name: QuantityName, texts: QuantityTexts): QuantityName[] {
  const dependents = DEPENDENT_QUANTITIES[name] ?? [];
  // Without CO as measured, undiluted CO is the only CO value and has to stay.
  return name === 'o2_pct' && texts.co_ppm
    ? [...dependents, 'coUndiluted_ppm', 'co_mgkWh']
    : dependents;
}

function convertToTexts(values: MeasurementValues): QuantityTexts {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, new Decimal(value).toFixed()]),
  );
}

function omitNames<Values extends object>(values: Values, names: string[]): Partial<Values> {
  const keptEntries = Object.entries(values).filter(([name]) => !names.includes(name));
  return Object.fromEntries(keptEntries) as Partial<Values>;
}
