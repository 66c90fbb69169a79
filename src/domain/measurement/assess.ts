import { getMoistureLimit } from '../certificates/applianceData';
import { findPattern } from '../certificates/pattern';
import { addToDate, toLocalDate } from '../dates/calendarDate';
import type { ApplianceSnapshot } from './applianceSnapshot';
import { LIMITED_QUANTITIES, type AppliedLimits } from './appliedLimits';
import {
  ALL_CHECK_ITEMS,
  isChecklistComplete,
  type CheckItem,
  type CheckResults,
  type MeasurementType,
} from './checkItems';
import { calculateValues, isOilOrGas, type ExactValues } from './combustion';
import { compareWithLimit, getUncertainty, roundQuantity, type LimitResult } from './compareLimits';
import {
  listBlockingConditions,
  listMissingInputs,
  type BlockingCondition,
  type MissingInput,
} from './missingInputs';
import {
  hasFlueGasValue,
  isCoQuantity,
  listOutOfRange,
  pickValues,
  QUANTITY_NAMES,
  type AssessedQuantityName,
  type AssessedValues,
  type QuantityName,
} from './quantities';
import { resolveLimits } from './resolveLimits';
import {
  CO_REPEAT_WEEKS,
  LEAK_REPAIR_WEEKS,
  LEAK_SHUTDOWN_LH,
  LEAK_THRESHOLD,
  SERVICE_ADVICE_CO_PPM,
  UNDILUTED_CO_THRESHOLD,
} from './statutoryLimits';

export const VERDICTS = ['pass', 'fail', 'incomplete'] as const;
export type Verdict = (typeof VERDICTS)[number];

const STRICTNESS: Record<Verdict, number> = { pass: 0, incomplete: 1, fail: 2 };

export function isStricterVerdict(verdict: Verdict, otherVerdict: Verdict): boolean {
  return STRICTNESS[verdict] > STRICTNESS[otherVerdict];
}

export interface Readings {
  values: Partial<Record<QuantityName, number | null>>;
  /** CO was above the analyzer's range, which exceeds any limit. */
  coOverrange?: boolean;
  /** Defaults to `routine`. */
  type?: MeasurementType;
  checkResults?: CheckResults;
  appliance?: ApplianceSnapshot | null;
}

export interface Assessment {
  verdict: Verdict;
  passed: boolean;
  loss_pct: number | null;
  coUndiluted_ppm: number | null;
  /** The given values and all that follow from them. */
  values: AssessedValues;
  limits: AppliedLimits;
  results: LimitResult[];
  defectiveItems: CheckItem[];
  missingInputs: MissingInput[];
  outOfRange: QuantityName[];
  blockingConditions: BlockingCondition[];
  isServiceAdvised: boolean;
  mustDryFuel: boolean;
  mustShutDown: boolean;
  /** The time allowed until the repeat check, if a rule sets one. */
  repeatWeeks: number | null;
}

/** Assesses a measurement against its stored limits. Without any, its fuel counts as unknown. */
export function assessRecord(record: Readings & { limits: AppliedLimits | null }): Assessment {
  const { type = 'routine', checkResults = {}, appliance } = record;
  const limits = record.limits ?? resolveLimits({});
  const values = pickValues(record.values, QUANTITY_NAMES);
  const exactValues = calculateValues(values, limits);

  const { leakRate_lh, fuelMoisture_pct = 0 } = values;
  const coversFlueGas = requiresFlueGas(record) || hasFlueGasValue(values);
  const coversLeak = type === 'gasInspection' || leakRate_lh !== undefined;
  const quantityLimits = {
    ...(coversFlueGas && enforceCoLimit(limits)),
    ...(coversLeak && { leakRate_lh: LEAK_THRESHOLD }),
  };
  const results = LIMITED_QUANTITIES.flatMap<LimitResult>((quantity) => {
    const limit = quantityLimits[quantity];
    const isRequired = type !== 'flueInspection' || isCoQuantity(quantity);
    if (!limit || (!isRequired && !exactValues[quantity])) return [];
    const uncertainty = getUncertainty(quantity, exactValues[quantity], limits);
    const result = compareWithLimit(quantity, limit, exactValues, uncertainty);
    return quantity === 'co_ppm' && record.coOverrange
      ? { ...result, status: 'exceeded', value: null }
      : result;
  });

  const missingInputs = listMissingInputs(results, values, limits).filter(
    (name) => name !== 'co_ppm' || !record.coOverrange,
  );
  if (coversFlueGas && limits.fuel === null) missingInputs.unshift('fuel');
  // A routine measurement may be taken without an inspection; the other types include one.
  if (type !== 'routine' && !isChecklistComplete(record)) missingInputs.push('checkResults');

  const findings = {
    results,
    missingInputs,
    defectiveItems: ALL_CHECK_ITEMS.filter((item) => checkResults[item] === 'defective'),
    outOfRange: listOutOfRange(values),
    blockingConditions: coversFlueGas ? listBlockingConditions(values, limits) : [],
  };
  const verdict = decideVerdict(findings);
  const assessedValues = roundValues(exactValues, values, results);
  const mustShutDown = (leakRate_lh ?? 0) >= LEAK_SHUTDOWN_LH;
  const moistureLimit = appliance ? getMoistureLimit(appliance) : null;
  return {
    ...findings,
    verdict,
    passed: verdict === 'pass',
    loss_pct: assessedValues.loss_pct ?? null,
    coUndiluted_ppm: assessedValues.coUndiluted_ppm ?? null,
    values: assessedValues,
    limits: { ...limits, quantities: { ...limits.quantities, ...quantityLimits } },
    isServiceAdvised:
      isOilOrGas(limits.fuel) && (assessedValues.coUndiluted_ppm ?? 0) >= SERVICE_ADVICE_CO_PPM,
    mustDryFuel: moistureLimit !== null && fuelMoisture_pct >= moistureLimit,
    mustShutDown,
    repeatWeeks: mustShutDown ? null : getRepeatWeeks(results),
  };
}

export function getRepeatDate({ repeatWeeks }: Assessment, takenAt: string): string | null {
  return repeatWeeks === null ? null : addToDate(toLocalDate(takenAt), repeatWeeks, 'weeks');
}

/** A solid-fuel room heater is inspected and accepted without flue-gas values. */
function requiresFlueGas({ type = 'routine', appliance, coOverrange }: Readings): boolean {
  if (type === 'routine' || coOverrange) return true;
  return type !== 'gasInspection' && findPattern(appliance) !== 'roomHeater';
}

/** Stored limits come from a device. Whatever they say, the statutory CO limit holds. */
function enforceCoLimit({ fuel, quantities }: AppliedLimits): AppliedLimits['quantities'] {
  const storedLimit = quantities.coUndiluted_ppm?.limit ?? Infinity;
  return isOilOrGas(fuel) && storedLimit > UNDILUTED_CO_THRESHOLD.limit
    ? { ...quantities, coUndiluted_ppm: UNDILUTED_CO_THRESHOLD }
    : quantities;
}

function decideVerdict({
  results,
  defectiveItems,
  ...openPoints
}: Pick<
  Assessment,
  'results' | 'defectiveItems' | 'missingInputs' | 'outOfRange' | 'blockingConditions'
>): Verdict {
  if (defectiveItems.length > 0 || results.some(({ status }) => status === 'exceeded'))
    return 'fail';
  const hasOpenPoints = Object.values(openPoints).some((points) => points.length > 0);
  return hasOpenPoints || results.some(({ status }) => status !== 'met') ? 'incomplete' : 'pass';
}

/** Given values keep their digits. Calculated ones are rounded as their limit result reports. */
function roundValues(
  exactValues: ExactValues,
  givenValues: AssessedValues,
  results: LimitResult[],
): AssessedValues {
  const values = { ...givenValues };
  for (const name of Object.keys(exactValues) as AssessedQuantityName[]) {
    const exactValue = exactValues[name];
    if (!exactValue || exactValue.toNumber() === givenValues[name]) continue;
    const result = results.find(({ quantity }) => quantity === name);
    values[name] = result?.value ?? roundQuantity(name, exactValue);
  }
  return values;
}

function getRepeatWeeks(results: LimitResult[]): number | null {
  const exceeded = results
    .filter(({ status }) => status === 'exceeded')
    .map(({ quantity }) => quantity);
  if (exceeded.includes('leakRate_lh')) return LEAK_REPAIR_WEEKS;
  if (exceeded.includes('co_ppm') || exceeded.includes('coUndiluted_ppm')) return CO_REPEAT_WEEKS;
  return null;
}
