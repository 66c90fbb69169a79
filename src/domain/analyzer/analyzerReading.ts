import type { MeasurementValues, QuantityName } from '../measurement/quantities';

/** Readings further apart than this may be from different houses. */
export const SAME_VISIT_MS = 30 * 60 * 1000;

/** One set of values from an analyzer. Its values have not been checked against their ranges. */
export interface AnalyzerReading {
  /** The analyzer's name for the kind of measurement; empty if it gives none. */
  name: string;
  values: MeasurementValues;
  /** The quantities that have no value because they were above the sensor's range. */
  overrange: QuantityName[];
  analyzerId: string | null;
  measuredAt: string | null;
}

/** False for a soot, draught or annular-gap test, which an analyzer stores apart. */
export function isFlueGasReading({ values, overrange }: AnalyzerReading): boolean {
  const names = ['o2_pct', 'co_ppm', 'coUndiluted_ppm', 'flueTemp_C'] as const;
  return names.some((name) => values[name] !== undefined || overrange.includes(name));
}
