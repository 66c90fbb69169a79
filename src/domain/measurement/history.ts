import type { EntityRecord } from '../entities/registry';
import type { LimitedQuantity } from './appliedLimits';
import { assessRecord } from './assess';
import type { CheckResults } from './checkItems';
import type { MeasurementValues } from './quantities';

type Measurement = EntityRecord<'measurement'>;

export interface TrendPoint {
  takenAt: string;
  value: number;
  limit: number | undefined;
  isExceeded: boolean;
}

/** The latest value and check result of each kind, from measurements taken before `takenBefore`. */
export function getLastReadings(
  newestFirst: readonly Measurement[],
  installationId: string | null,
  takenBefore?: string,
): { values: MeasurementValues; checkResults: CheckResults } {
  const oldestFirst = newestFirst
    .filter((measurement) => measurement.installationId === installationId)
    .filter(({ takenAt }) => takenBefore === undefined || takenAt < takenBefore)
    .reverse();
  return {
    values: Object.assign({}, ...oldestFirst.map(({ values }) => values)),
    checkResults: Object.assign({}, ...oldestFirst.map(({ checkResults }) => checkResults)),
  };
}

/** The course of `quantity`, oldest first. */
export function getTrend(
  newestFirst: readonly Measurement[],
  quantity: LimitedQuantity,
): TrendPoint[] {
  const points = newestFirst.flatMap((measurement) => {
    const { values, results } = assessRecord(measurement);
    const value = values[quantity];
    if (value === undefined) return [];
    const result = results.find((candidate) => candidate.quantity === quantity);
    return {
      takenAt: measurement.takenAt,
      value,
      limit: result?.limit,
      isExceeded: result?.status === 'exceeded',
    };
  });
  return points.reverse();
}
