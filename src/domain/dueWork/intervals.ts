import { addToDate } from '../dates/calendarDate';
import { MONTHS_PER_YEAR } from '../dates/durations';
import type { ApplianceType, Fuel, USAGE_INTENSITIES, USAGE_TYPES } from '../entities/installation';
import { isGasFuel, isOilOrGas } from '../measurement/combustion';
import {
  isSolidFuel,
  REGULATED_FROM_KW,
  SINGLE_ROOM_EXEMPT_MAX_KW,
} from '../measurement/statutoryLimits';
import type { IntervalOverride, RecurringTask } from './dueWorkFields';

type UsageType = (typeof USAGE_TYPES)[number];
type UsageIntensity = (typeof USAGE_INTENSITIES)[number];

/** The fields of an installation on which its intervals depend. */
export interface IntervalFacts {
  fuel: Fuel | null;
  nominalKw: number | null;
  applianceType: ApplianceType | null;
  condensing: boolean;
  roomSealed: boolean;
  pressureFlue: boolean;
  selfCalibrating: boolean;
  lowSulphurOil: boolean;
  readyButUnused: boolean;
  usageType: UsageType | null;
  usageIntensity: UsageIntensity | null;
  commissionedOn: string | null;
  measurementDoneOn: string | null;
  intervalOverrides: IntervalOverride[];
}

// KÜO Anlage 1 nos. 1.1, 1.2, 1.6 and 1.7.
const SWEEPS_PER_YEAR: Record<UsageType, Record<UsageIntensity, number>> = {
  primary: { high: 4, normal: 3, low: 3 },
  secondary: { high: 3, normal: 2, low: 1 },
  occasional: { high: 2, normal: 1, low: 1 },
};
// KÜO Anlage 1 nos. 1.3 and 1.5, and nos. 2.1 to 2.3.
const MAX_SWEEPS_PER_YEAR = { pelletsOrMeasuredBoiler: 2, oilStove: 3 };
// KÜO Anlage 1 nos. 1.9, 2.5, 2.6 and 3.1, and nos. 2.8, 2.10, 3.2, 3.3 and 3.5.
const INSPECTION_YEARS = { standard: 1, sealed: 2, sealedAndSelfCalibrating: 3 };
// 1. BImSchV § 15.
const MEASUREMENT_YEARS = { withinAgeLimit: 3, aboveAgeLimit: 2, selfCalibrating: 5, solidFuel: 2 };
const AGE_LIMIT_YEARS = 12;
// SchfHwG § 14 allows three to five years.
const SURVEY_MONTHS = 42;

/** The binding interval in months: the master's, or else the suggested one. Null for never. */
export function getIntervalMonths(facts: IntervalFacts, task: RecurringTask): number | null {
  const override = facts.intervalOverrides.find((candidate) => candidate.task === task);
  return override ? override.months : suggestIntervalMonths(facts, task);
}

export function suggestIntervalMonths(facts: IntervalFacts, task: RecurringTask): number | null {
  if (task === 'survey') return SURVEY_MONTHS;
  if (facts.readyButUnused) {
    return task === 'inspection' ? INSPECTION_YEARS.standard * MONTHS_PER_YEAR : null;
  }
  switch (task) {
    case 'sweep':
      return isSwept(facts) ? MONTHS_PER_YEAR / getSweepsPerYear(facts) : null;
    case 'inspection':
      return isSwept(facts) ? null : getInspectionYears(facts) * MONTHS_PER_YEAR;
    case 'measurement':
      return isMeasured(facts) ? getMeasurementYears(facts) * MONTHS_PER_YEAR : null;
  }
}

function isSwept(facts: IntervalFacts): boolean {
  return isSolidFuel(facts.fuel) || (facts.fuel === 'oil' && !isMeasured(facts));
}

/** An unknown output counts as one that is measured. */
function isMeasured({ fuel, nominalKw, applianceType, condensing }: IntervalFacts): boolean {
  const outputKw = nominalKw ?? REGULATED_FROM_KW;
  if (outputKw < REGULATED_FROM_KW) return false;
  if (isSolidFuel(fuel)) return applianceType === 'boiler';
  if (isGasFuel(fuel)) return !condensing;
  const isOilStove = applianceType === 'singleRoom' && outputKw <= SINGLE_ROOM_EXEMPT_MAX_KW;
  return isOilOrGas(fuel) && !isOilStove;
}

/** Where several rows of the table fit, the lowest count applies. */
function getSweepsPerYear(facts: IntervalFacts): number {
  const usageType = facts.usageType ?? (facts.applianceType === 'boiler' ? 'primary' : 'secondary');
  const sweepCount = SWEEPS_PER_YEAR[usageType][facts.usageIntensity ?? 'normal'];
  if (facts.fuel === 'oil') return Math.min(sweepCount, MAX_SWEEPS_PER_YEAR.oilStove);
  return facts.fuel === 'pellets' || isMeasured(facts)
    ? Math.min(sweepCount, MAX_SWEEPS_PER_YEAR.pelletsOrMeasuredBoiler)
    : sweepCount;
}

function getInspectionYears(facts: IntervalFacts): number {
  const hasCleanFuel = isGasFuel(facts.fuel) || (facts.fuel === 'oil' && facts.lowSulphurOil);
  const isSealed = facts.roomSealed || (facts.condensing && facts.pressureFlue);
  if (!hasCleanFuel || !isSealed) return INSPECTION_YEARS.standard;
  return facts.selfCalibrating
    ? INSPECTION_YEARS.sealedAndSelfCalibrating
    : INSPECTION_YEARS.sealed;
}

/** The age is that at the last measurement. An unknown age gives the shorter interval. */
function getMeasurementYears(facts: IntervalFacts): number {
  const { commissionedOn, measurementDoneOn } = facts;
  if (isSolidFuel(facts.fuel)) return MEASUREMENT_YEARS.solidFuel;
  if (facts.selfCalibrating) return MEASUREMENT_YEARS.selfCalibrating;
  const isWithinAgeLimit =
    commissionedOn !== null &&
    (measurementDoneOn ?? commissionedOn) <= addToDate(commissionedOn, AGE_LIMIT_YEARS, 'years');
  return isWithinAgeLimit ? MEASUREMENT_YEARS.withinAgeLimit : MEASUREMENT_YEARS.aboveAgeLimit;
}
