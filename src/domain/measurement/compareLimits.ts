import Decimal from 'decimal.js';
import type {
  ApplianceFact,
  AppliedLimits,
  LimitedQuantity,
  QuantityLimit,
  Threshold,
} from './appliedLimits';
import { calculateLowerBounds, selectHigher, type ExactValues } from './combustion';
import { ASSESSED_QUANTITIES, type AssessedQuantityName } from './quantities';

/** The comparison of one value with its limit. */
export interface LimitResult extends Threshold {
  quantity: LimitedQuantity;
  /** `undecided` if the value, or a fact in `missingFacts`, is missing. */
  status: 'met' | 'exceeded' | 'undecided';
  value: number | null;
  /** The readings are incomplete, and `value` is the least that they allow. */
  isLowerBound: boolean;
  /** Subtracted from the value before the comparison. */
  uncertainty: number;
  missingFacts: ApplianceFact[];
}

export function roundQuantity(name: AssessedQuantityName, value: Decimal.Value): number {
  const { decimals } = ASSESSED_QUANTITIES[name];
  const rounded = new Decimal(value).toDecimalPlaces(decimals, Decimal.ROUND_HALF_UP);
  return rounded.isZero() ? 0 : rounded.toNumber();
}

/** The amount that is subtracted from `value` before it is compared with its limit. */
export function getUncertainty(
  quantity: LimitedQuantity,
  value: Decimal | undefined,
  limits: AppliedLimits,
): number {
  if (quantity === 'loss_pct') return limits.lossUncertainty_pct;
  if (quantity !== 'dust_gm3' && quantity !== 'co_gm3') return 0;
  const percentage =
    quantity === 'dust_gm3' ? limits.dustUncertainty_pct : limits.coUncertainty_pct;
  return value && percentage ? roundQuantity(quantity, value.times(percentage).div(100)) : 0;
}

export function compareWithLimit(
  quantity: LimitedQuantity,
  { undetermined, ...strictest }: QuantityLimit,
  values: ExactValues,
  uncertainty: number,
): LimitResult {
  const exceedsLimit = (value: Decimal.Value, { limit }: Threshold): boolean =>
    quantity === 'leakRate_lh'
      ? new Decimal(value).greaterThanOrEqualTo(limit)
      : Decimal.sub(value, uncertainty).greaterThan(limit);

  // The reported value keeps more digits where rounding would move it across the limit.
  const reportValue = (value: Decimal, threshold: Threshold): number => {
    const rounded = roundQuantity(quantity, value);
    if (exceedsLimit(rounded, threshold) === exceedsLimit(value, threshold)) return rounded;
    const direction = exceedsLimit(value, threshold) ? Decimal.ROUND_UP : Decimal.ROUND_DOWN;
    return value.toDecimalPlaces(ASSESSED_QUANTITIES[quantity].decimals + 1, direction).toNumber();
  };

  const value = values[quantity];
  const result = { quantity, uncertainty, isLowerBound: false, missingFacts: [], ...strictest };

  const loosest = undetermined ? undetermined.loosest : strictest;
  const leastValue = selectHigher(value, calculateLowerBounds(values)[quantity]);
  if (loosest && leastValue && exceedsLimit(leastValue, loosest)) {
    return {
      ...result,
      ...loosest,
      status: 'exceeded',
      value: reportValue(leastValue, loosest),
      isLowerBound: !value?.equals(leastValue),
    };
  }

  if (!value) {
    // CO as measured is never above the undiluted value.
    const upperBound = quantity === 'co_ppm' ? values.coUndiluted_ppm : undefined;
    const isMet = upperBound !== undefined && !exceedsLimit(upperBound, strictest);
    return { ...result, status: isMet ? 'met' : 'undecided', value: null };
  }

  const reportedValue = reportValue(value, strictest);
  return undetermined && exceedsLimit(value, strictest)
    ? { ...result, status: 'undecided', value: reportedValue, missingFacts: undetermined.facts }
    : { ...result, status: 'met', value: reportedValue };
}
