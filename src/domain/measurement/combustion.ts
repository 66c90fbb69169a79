import Decimal from 'decimal.js';
import type { Fuel } from '../entities/installation';
import type { AppliedLimits } from './appliedLimits';
import type { AssessedQuantityName, MeasurementValues } from './quantities';

export const O2_OF_AIR_PCT = 21;

// Not confirmed against a primary source, so an analyzer's own mg/kWh value takes precedence.
const OIL_CO_MGKWH_PER_PPM = 1.1;
const SOOT_READING_COUNT = 3;
// The density of CO at 273 K and 1013 hPa is 1.25 kg/m³.
const CO_GM3_PER_PPM = 0.00125;
/** 1. BImSchV § 4(2). */
export const SOLID_FUEL_REFERENCE_O2_PCT = 13;

interface FuelConstants {
  lossFactorA: number;
  lossFactorB: number;
  co2Max_pct: number;
}

// A and B: 1. BImSchV Anlage 2 no. 3.4. The CO₂ maxima are the analyzer makers' values.
const FUEL_CONSTANTS: Partial<Record<Fuel, FuelConstants>> = {
  oil: { lossFactorA: 0.68, lossFactorB: 0.007, co2Max_pct: 15.4 },
  naturalGas: { lossFactorA: 0.66, lossFactorB: 0.009, co2Max_pct: 11.8 },
  lpg: { lossFactorA: 0.63, lossFactorB: 0.008, co2Max_pct: 13.8 },
};

export type ExactValues = Partial<Record<AssessedQuantityName, Decimal>>;

export function isGasFuel(fuel: Fuel | null): boolean {
  return fuel === 'naturalGas' || fuel === 'lpg';
}

export function isOilOrGas(fuel: Fuel | null): boolean {
  return fuel === 'oil' || isGasFuel(fuel);
}

/**
 * Adds to `values` all that follows from them. Where a given CO value or loss contradicts the
 * calculated one, the higher counts, so that neither can hide an exceeded limit.
 */
export function calculateValues(
  values: MeasurementValues,
  { fuel, quantities }: AppliedLimits,
): ExactValues {
  const given: ExactValues = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, new Decimal(value)]),
  );
  const result = { ...given };
  const constants = fuel ? FUEL_CONSTANTS[fuel] : undefined;

  if (given.o2_pct?.lessThan(O2_OF_AIR_PCT)) {
    const consumedO2 = Decimal.sub(O2_OF_AIR_PCT, given.o2_pct);
    result.airRatio = Decimal.div(O2_OF_AIR_PCT, consumedO2);
    Object.assign(result, calculateCo(given, consumedO2));
    if (constants) {
      result.co2_pct ??= consumedO2.times(constants.co2Max_pct).div(O2_OF_AIR_PCT);
      result.loss_pct = selectHigher(given.loss_pct, calculateLoss(given, consumedO2, constants));
    }
  }
  if (fuel === 'oil') result.co_mgkWh ??= result.coUndiluted_ppm?.times(OIL_CO_MGKWH_PER_PPM);
  if (quantities.co_gm3) {
    result.co_gm3 = selectHigher(given.co_gm3, convertCoToGm3(result.coUndiluted_ppm));
  }
  if (given.soot1 && given.soot2 && given.soot3) result.sootNumber = calculateSootNumber(given);
  return result;
}

/** The least that a quantity can be, whatever the values missing from `values` turn out to be. */
export function calculateLowerBounds(values: ExactValues): ExactValues {
  return {
    coUndiluted_ppm: values.co_ppm,
    co_gm3: convertCoToGm3(values.co_ppm),
    sootNumber: calculateSootNumber(values),
  };
}

export function selectHigher(first?: Decimal, second?: Decimal): Decimal | undefined {
  return first && second ? Decimal.max(first, second) : (first ?? second);
}

function calculateCo({ co_ppm, coUndiluted_ppm }: ExactValues, consumedO2: Decimal): ExactValues {
  const diluted = coUndiluted_ppm?.times(consumedO2).div(O2_OF_AIR_PCT).round();
  if (!co_ppm) return { co_ppm: diluted };
  // CO as measured is in whole ppm. An undiluted value that rounds to it is the more precise one.
  if (diluted?.equals(co_ppm)) return {};
  const undiluted = co_ppm.times(O2_OF_AIR_PCT).div(consumedO2);
  return { coUndiluted_ppm: selectHigher(coUndiluted_ppm, undiluted) };
}

/** 1. BImSchV Anlage 2 nos. 2.2 and 2.3. */
function convertCoToGm3(undilutedPpm: Decimal | undefined): Decimal | undefined {
  return undilutedPpm
    ?.times(CO_GM3_PER_PPM)
    .times(O2_OF_AIR_PCT - SOLID_FUEL_REFERENCE_O2_PCT)
    .div(O2_OF_AIR_PCT)
    .toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
}

function calculateLoss(
  { flueTemp_C, ambientTemp_C }: ExactValues,
  consumedO2: Decimal,
  { lossFactorA, lossFactorB }: FuelConstants,
): Decimal | undefined {
  if (!flueTemp_C || !ambientTemp_C) return undefined;
  const difference = flueTemp_C.minus(ambientTemp_C);
  // Dividing after multiplying keeps an exact half exact for the rounding.
  const loss = difference.times(lossFactorA).div(consumedO2).plus(difference.times(lossFactorB));
  return loss.toDecimalPlaces(1, Decimal.ROUND_HALF_UP);
}

function calculateSootNumber({ soot1, soot2, soot3 }: ExactValues): Decimal {
  return Decimal.sum(soot1 ?? 0, soot2 ?? 0, soot3 ?? 0)
    .div(SOOT_READING_COUNT)
    .toDecimalPlaces(0, Decimal.ROUND_HALF_UP);
}
