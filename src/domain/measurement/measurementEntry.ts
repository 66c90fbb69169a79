import Decimal from 'decimal.js';
import type { AnalyzerReading } from '../analyzer/analyzerReading';
import { isFlueGasReading } from '../analyzer/analyzerReading';
import type { AnalyzerChoices } from '../analyzer/analyzerRegister';
import type { MeasurementSource } from '../entities/measurement';
import type { EntityValues } from '../entities/registry';
import type { CheckResults } from './checkItems';
import type { RecurringType } from './formType';
import type { MeasurementValues, QuantityName } from './quantities';
import { isCoQuantity, pickValues } from './quantities';
import { omitCalculatedValues } from './recordedValues';

export type QuantityTexts = Partial<Record<QuantityName, string>>;

/** What has been typed or imported into a measurement form. */
export interface MeasurementEntry {
  installationId: string | null;
  /** Null until the sweep switches between the short and the full form. */
  chosenType: RecurringType | null;
  texts: QuantityTexts;
  /** The import that `texts` came from. Its `values` are those that are still unchanged. */
  reading: AnalyzerReading | null;
  /** The values of `reading` that were imported as tests of their own, such as a soot test. */
  separateTestNames: QuantityName[];
  analyzerChoices: AnalyzerChoices;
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
  co_ppm: ['co_mgkWh', 'co_gm3'],
  coUndiluted_ppm: ['co_mgkWh', 'co_gm3'],
  flueTemp_C: ['loss_pct'],
  ambientTemp_C: ['loss_pct'],
};

export function createEmptyEntry(installationId: string | null): MeasurementEntry {
  return {
    installationId,
    chosenType: null,
    texts: {},
    reading: null,
    separateTestNames: [],
    analyzerChoices: {},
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
    ...createEmptyEntry(installationId),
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

/**
 * Flue-gas values replace those of an earlier import entirely, and a separate test joins them.
 * Typed values that `reading` does not cover stay.
 */
export function applyReading(
  entry: MeasurementEntry,
  reading: AnalyzerReading,
  source: MeasurementSource,
): MeasurementEntry {
  return isFlueGasReading(reading)
    ? replaceFlueGasReading(entry, reading, source)
    : joinSeparateTest(entry, reading, source);
}

function replaceFlueGasReading(
  entry: MeasurementEntry,
  reading: AnalyzerReading,
  source: MeasurementSource,
): MeasurementEntry {
  const earlierValues = entry.reading?.values ?? {};
  const values = { ...pickValues(earlierValues, entry.separateTestNames), ...reading.values };
  const newNames = [...(Object.keys(values) as QuantityName[]), ...reading.overrange];
  const keptTexts = omitNames(entry.texts, [
    ...Object.keys(earlierValues),
    ...newNames.flatMap((name) => [name, ...(REPLACED_QUANTITIES[name] ?? [])]),
  ]);
  return {
    ...entry,
    texts: { ...keptTexts, ...convertToTexts(values) },
    reading: { ...reading, values },
    separateTestNames: entry.separateTestNames.filter((name) => !(name in reading.values)),
    source,
  };
}

function joinSeparateTest(
  entry: MeasurementEntry,
  test: AnalyzerReading,
  source: MeasurementSource,
): MeasurementEntry {
  const earlier = entry.reading ?? test;
  const testNames = Object.keys(test.values) as QuantityName[];
  // The older time stands, so that the form warns if either part is stale.
  const [measuredAt = null] = [earlier.measuredAt, test.measuredAt].filter(Boolean).sort();
  return {
    ...entry,
    texts: { ...omitNames(entry.texts, test.overrange), ...convertToTexts(test.values) },
    reading: {
      name: earlier.name,
      values: { ...omitNames(earlier.values, test.overrange), ...test.values },
      overrange: [...new Set([...earlier.overrange, ...test.overrange])],
      analyzerId: earlier.analyzerId ?? test.analyzerId,
      measuredAt,
    },
    separateTestNames: [...new Set([...entry.separateTestNames, ...testNames])],
    source: entry.reading ? entry.source : source,
  };
}

/** Whether the analyzer reported CO above its range, and no typed value has replaced that. */
export function isCoOverrange({ reading, texts }: MeasurementEntry): boolean {
  if (!reading || texts.co_ppm) return false;
  if (texts.coUndiluted_ppm && reading.values.coUndiluted_ppm === undefined) return false;
  return reading.overrange.some(isCoQuantity);
}

/** The quantities that were above the analyzer's range and have not been given a value since. */
export function listOverrange(entry: MeasurementEntry): QuantityName[] {
  return (entry.reading?.overrange ?? []).filter((name) =>
    isCoQuantity(name) ? isCoOverrange(entry) : !entry.texts[name],
  );
}

function listDependents(name: QuantityName, texts: QuantityTexts): QuantityName[] {
  const dependents = DEPENDENT_QUANTITIES[name] ?? [];
  // Without CO as measured, undiluted CO is the only CO value and has to stay.
  return name === 'o2_pct' && texts.co_ppm
    ? [...dependents, 'coUndiluted_ppm', 'co_mgkWh', 'co_gm3']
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
