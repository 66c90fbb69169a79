import * as yup from 'yup';

interface QuantityDefinition {
  unit: string;
  min: number;
  max: number;
  /** The resolution at which analyzers show the quantity. */
  decimals: number;
}

const TEMPERATURE = { unit: '°C', min: -20, max: 600, decimals: 1 };
const SOOT_NUMBER = { unit: '', min: 0, max: 9, decimals: 0 };

/** Everything that a measurement can hold. A value outside its range cannot be saved. */
export const QUANTITIES = {
  o2_pct: { unit: '%', min: 0, max: 21, decimals: 1 },
  co_ppm: { unit: 'ppm', min: 0, max: 10_000, decimals: 0 },
  coUndiluted_ppm: { unit: 'ppm', min: 0, max: 100_000, decimals: 0 },
  flueTemp_C: TEMPERATURE,
  ambientTemp_C: TEMPERATURE,
  draught_Pa: { unit: 'Pa', min: -100, max: 100, decimals: 1 },
  boilerTemp_C: TEMPERATURE,
  co2_pct: { unit: '%', min: 0, max: 21, decimals: 1 },
  loss_pct: { unit: '%', min: -20, max: 100, decimals: 1 },
  co_mgkWh: { unit: 'mg/kWh', min: 0, max: 110_000, decimals: 0 },
  soot1: SOOT_NUMBER,
  soot2: SOOT_NUMBER,
  soot3: SOOT_NUMBER,
  /** 1 if the filter paper shows an oil derivative, otherwise 0. */
  oilDerivative: { unit: '', min: 0, max: 1, decimals: 0 },
  /** Dust and CO of a solid-fuel boiler refer to 13 % O₂. */
  dust_gm3: { unit: 'g/m³', min: 0, max: 10, decimals: 3 },
  co_gm3: { unit: 'g/m³', min: 0, max: 100, decimals: 2 },
  /** 1 if a solid-fuel boiler was measured at part load, otherwise 0. */
  partLoad: { unit: '', min: 0, max: 1, decimals: 0 },
  fuelMoisture_pct: { unit: '%', min: 0, max: 150, decimals: 0 },
  annulusO2Diff_pct: { unit: '%', min: -1, max: 21, decimals: 1 },
  annulusTemp_C: TEMPERATURE,
  annulusPressure_Pa: { unit: 'Pa', min: -500, max: 500, decimals: 1 },
  leakRate_lh: { unit: 'l/h', min: 0, max: 1000, decimals: 1 },
  meterReading_m3: { unit: 'm³', min: 0, max: 9_999_999, decimals: 3 },
} as const satisfies Record<string, QuantityDefinition>;

export type QuantityName = keyof typeof QUANTITIES;
export const QUANTITY_NAMES = Object.keys(QUANTITIES) as QuantityName[];

/** Measured in the annular gap (Ringspalt), through which a room-sealed appliance draws its air. */
export const ANNULUS_QUANTITIES = [
  'annulusO2Diff_pct',
  'annulusTemp_C',
  'annulusPressure_Pa',
] as const;

const NON_FLUE_GAS_QUANTITIES: readonly string[] = [
  'leakRate_lh',
  'meterReading_m3',
  'fuelMoisture_pct',
];

/** A quantity that was not measured is absent, never 0. */
export type MeasurementValues = Partial<Record<QuantityName, number>>;

/** Adds the quantities that are always calculated and never stored. */
export const ASSESSED_QUANTITIES = {
  ...QUANTITIES,
  airRatio: { unit: '', decimals: 2 },
  sootNumber: SOOT_NUMBER,
} as const;

export type AssessedQuantityName = keyof typeof ASSESSED_QUANTITIES;
export type AssessedValues = Partial<Record<AssessedQuantityName, number>>;

export function isQuantityName(name: string): name is QuantityName {
  return Object.hasOwn(QUANTITIES, name);
}

/** A quantity that is 0 or 1, and is chosen instead of typed. */
export function isBinaryQuantity(name: string): name is 'oilDerivative' | 'partLoad' {
  return name === 'oilDerivative' || name === 'partLoad';
}

/** CO in ppm, which a flue-path inspection covers. */
export function isCoQuantity(name: string): boolean {
  return name === 'co_ppm' || name === 'coUndiluted_ppm';
}

export function hasFlueGasValue(values: MeasurementValues): boolean {
  return Object.keys(values).some((name) => !NON_FLUE_GAS_QUANTITIES.includes(name));
}

export function listOutOfRange(values: MeasurementValues): QuantityName[] {
  return QUANTITY_NAMES.filter((name) => {
    const value = values[name];
    return value !== undefined && (value < QUANTITIES[name].min || value > QUANTITIES[name].max);
  });
}

export function pickValues(
  values: Partial<Record<QuantityName, number | null>>,
  names: readonly QuantityName[],
): MeasurementValues {
  return Object.fromEntries(
    names.filter((name) => Number.isFinite(values[name])).map((name) => [name, values[name]]),
  );
}

function createQuantitySchema({ min, max }: QuantityDefinition): yup.NumberSchema {
  return yup
    .number()
    .transform((value: unknown, input: unknown) => (input === null ? undefined : value))
    .min(min)
    .max(max);
}

export const valuesSchema = yup
  .object(
    Object.fromEntries(
      QUANTITY_NAMES.map((name) => [name, createQuantitySchema(QUANTITIES[name])]),
    ),
  )
  .defined() as yup.Schema<MeasurementValues>;
