import type { ApplianceFact, AppliedLimits, LimitedQuantity } from './appliedLimits';
import { isOilOrGas, O2_OF_AIR_PCT } from './combustion';
import type { LimitResult } from './compareLimits';
import type { MeasurementValues, QuantityName } from './quantities';

/** A value, or a fact about the appliance, whose absence leaves the verdict open. */
export type MissingInput = QuantityName | ApplianceFact | 'fuel' | 'checkResults';

/** A reason besides missing input why flue-gas readings cannot pass. */
export type BlockingCondition = 'o2OfAir' | 'flueColderThanAir' | 'aboveLimitTable';

export function listMissingInputs(
  results: LimitResult[],
  values: MeasurementValues,
  limits: AppliedLimits,
): MissingInput[] {
  const inputs = results
    .filter(({ status }) => status === 'undecided')
    .flatMap<MissingInput>(({ quantity, value, missingFacts }) =>
      value === null
        ? listInputs(quantity, values, limits).filter((name) => values[name] === undefined)
        : missingFacts,
    );
  return [...new Set(inputs)];
}

export function listBlockingConditions(
  values: MeasurementValues,
  limits: AppliedLimits,
): BlockingCondition[] {
  const { o2_pct = 0, flueTemp_C = Infinity, ambientTemp_C = -Infinity } = values;
  const blockingConditions: BlockingCondition[] = [];
  if (o2_pct === O2_OF_AIR_PCT) blockingConditions.push('o2OfAir');
  // Swapped temperatures give a negative loss, which would meet any limit.
  if (limits.quantities.loss_pct && flueTemp_C < ambientTemp_C)
    blockingConditions.push('flueColderThanAir');
  if (limits.isAboveTable) blockingConditions.push('aboveLimitTable');
  return blockingConditions;
}

function listInputs(
  quantity: LimitedQuantity,
  values: MeasurementValues,
  limits: AppliedLimits,
): QuantityName[] {
  const hasUndilutedCo = values.coUndiluted_ppm !== undefined;
  switch (quantity) {
    case 'co_ppm':
      return hasUndilutedCo ? ['o2_pct'] : ['co_ppm'];
    case 'coUndiluted_ppm':
    case 'co_mgkWh':
      return ['o2_pct', 'co_ppm'];
    case 'loss_pct':
      return isOilOrGas(limits.fuel) ? ['o2_pct', 'flueTemp_C', 'ambientTemp_C'] : ['loss_pct'];
    case 'sootNumber':
      return ['soot1', 'soot2', 'soot3'];
    default:
      return [quantity];
  }
}
