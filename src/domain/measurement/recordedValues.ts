import type { AppliedLimits } from './appliedLimits';
import { assessRecord, type Assessment } from './assess';
import {
  listOutOfRange,
  pickValues,
  QUANTITY_NAMES,
  type MeasurementValues,
  type QuantityName,
} from './quantities';

// Undiluted CO precedes CO as measured: of the pair, the measured value is kept if both agree.
const CALCULABLE_QUANTITIES: readonly QuantityName[] = [
  'co_mgkWh',
  'co_gm3',
  'co2_pct',
  'loss_pct',
  'coUndiluted_ppm',
  'co_ppm',
];

/**
 * The values to store, calculated ones included. Close to 21 % O₂ a calculated value can leave
 * its range. It is then left out, and every assessment calculates it again.
 */
export function getRecordedValues({ values }: Assessment): MeasurementValues {
  const outOfRange = listOutOfRange(values);
  return pickValues(
    values,
    QUANTITY_NAMES.filter((name) => !outOfRange.includes(name)),
  );
}

/** Removes the values that follow from the others, so that they follow a correction too. */
export function omitCalculatedValues(
  recordedValues: MeasurementValues,
  limits: AppliedLimits | null,
): MeasurementValues {
  let values = recordedValues;
  for (const name of CALCULABLE_QUANTITIES) {
    const { [name]: recordedValue, ...otherValues } = values;
    if (assessRecord({ values: otherValues, limits }).values[name] === recordedValue) {
      values = otherValues;
    }
  }
  return values;
}
