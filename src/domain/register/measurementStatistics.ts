import { splitIntoChunks } from '../collections/splitIntoChunks';
import { FUELS, type Fuel } from '../entities/installation';
import { SERVICE_ADVICE_CO_PPM } from '../measurement/statutoryLimits';
import { listFieldValues } from '../sync/recordReader';
import { buildMeasurementFilter } from './houseRecords';
import { sortByDate } from './registerEntry';
import { assessMeasurement } from './sections/emissions';
import { HOUSES_PER_CHUNK, type ProgressListener, type RegisterSource } from './yearBook';

/** The quantities that the 1. BImSchV limits. Each counts the measurements that exceed it. */
const EMISSION_QUANTITIES = [
  'loss_pct',
  'co_mgkWh',
  'sootNumber',
  'oilDerivative',
  'dust_gm3',
  'co_gm3',
] as const;

export const EMISSION_COUNTS = ['measured', 'failed', ...EMISSION_QUANTITIES] as const;
/** Undiluted CO, which KÜO § 1(2) limits. */
export const CO_COUNTS = ['coMeasured', 'coRaised', 'coExceeded'] as const;
export type CountName = (typeof EMISSION_COUNTS)[number] | (typeof CO_COUNTS)[number];

const OCCASIONS = ['newInstallation', 'routine', 'repeat'] as const;

/** Each class with the highest nominal output in it. */
const OUTPUT_LIMITS_KW = { upTo25: 25, upTo50: 50, upTo100: 100, above100: Infinity };
type OutputClass = keyof typeof OUTPUT_LIMITS_KW;
const OUTPUT_CLASSES = Object.keys(OUTPUT_LIMITS_KW) as OutputClass[];

export interface StatisticsRow {
  fuel: Fuel;
  outputClass: OutputClass | 'unknown';
  /** `repeat` follows a failure of the same appliance in the same year. */
  occasion: (typeof OCCASIONS)[number];
  counts: Partial<Record<CountName, number>>;
}

/** The year's results for the guild (1. BImSchV § 16), judged by the statutory limits alone. */
export async function readMeasurementStatistics(
  { readRecords, propertyIds, year }: Omit<RegisterSource, 'snapshot'>,
  onProgress?: ProgressListener,
): Promise<StatisticsRow[]> {
  const rowsByKey = new Map<string, StatisticsRow>();
  const failedInstallationIds = new Set<string>();
  const chunks = splitIntoChunks(propertyIds, HOUSES_PER_CHUNK);

  for (const [index, ids] of chunks.entries()) {
    const measurements = await readRecords('measurement', buildMeasurementFilter(ids, year));
    const legacyMeasurements = measurements.filter(({ appliance }) => !appliance);
    const installations = await readRecords('installation', {
      id: listFieldValues(legacyMeasurements, 'installationId'),
    });
    for (const measurement of sortByDate(measurements, ({ takenAt }) => takenAt)) {
      const { installationId, type } = measurement;
      const result = assessMeasurement(measurement, installations);
      const countNames = listCountNames(result);
      if (countNames.length === 0) continue;

      const firstOccasion = type === 'newInstallation' ? type : 'routine';
      const { counts } = getRow(rowsByKey, {
        fuel: result.appliance.fuel ?? 'other',
        outputClass: getOutputClass(result.appliance.nominalKw),
        occasion: failedInstallationIds.has(installationId) ? 'repeat' : firstOccasion,
      });
      for (const name of countNames) counts[name] = (counts[name] ?? 0) + 1;
      if (result.assessment.verdict === 'fail') failedInstallationIds.add(installationId);
    }
    onProgress?.((index + 1) / chunks.length);
  }
  return [...rowsByKey.keys()].sort().flatMap((key) => rowsByKey.get(key) ?? []);
}

export function sumCounts(rows: readonly StatisticsRow[], name: CountName): number {
  return rows.reduce((sum, { counts }) => sum + (counts[name] ?? 0), 0);
}

/** Adds the row if it is missing. The keys sort like the rows. */
function getRow(
  rowsByKey: Map<string, StatisticsRow>,
  group: Omit<StatisticsRow, 'counts'>,
): StatisticsRow {
  const key = [
    FUELS.indexOf(group.fuel),
    [...OUTPUT_CLASSES, 'unknown'].indexOf(group.outputClass),
    OCCASIONS.indexOf(group.occasion),
  ].join();
  const row = rowsByKey.get(key) ?? { ...group, counts: {} };
  rowsByKey.set(key, row);
  return row;
}

function getOutputClass(nominalKw: number | null): StatisticsRow['outputClass'] {
  // Office systems export an unknown output as 0.
  if (!nominalKw) return 'unknown';
  return OUTPUT_CLASSES.find((name) => nominalKw <= OUTPUT_LIMITS_KW[name]) ?? 'unknown';
}

/** The counts to which one measurement adds. An incomplete part of it adds to none. */
function listCountNames(result: ReturnType<typeof assessMeasurement>): CountName[] {
  const { assessment, emissionVerdict, isCoExceeded } = result;
  const getStatus = (name: string): string | undefined =>
    assessment.results.find(({ quantity }) => quantity === name)?.status;
  const exceededQuantities = EMISSION_QUANTITIES.filter((name) => getStatus(name) === 'exceeded');
  const names: CountName[] = [...exceededQuantities];

  if (EMISSION_QUANTITIES.some(getStatus) && emissionVerdict !== 'incomplete') {
    names.push('measured');
    if (emissionVerdict === 'fail') names.push('failed');
  }
  if (isCoExceeded) {
    names.push('coMeasured', 'coExceeded');
  } else if (getStatus('coUndiluted_ppm') === 'met') {
    names.push('coMeasured');
    if ((assessment.coUndiluted_ppm ?? 0) >= SERVICE_ADVICE_CO_PPM) names.push('coRaised');
  }
  return names;
}
