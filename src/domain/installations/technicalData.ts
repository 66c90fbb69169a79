import * as yup from 'yup';
import { textSchema } from '../entities/schemas';

/** The solid fuels of 1. BImSchV § 3(1). */
export const SOLID_FUEL_NUMBERS = [
  '1',
  '2',
  '3',
  '3a',
  '4',
  '5',
  '5a',
  '6',
  '7',
  '8',
  '13',
] as const;
const FLUE_PROPERTIES = ['negativePressure', 'positivePressure', 'highPressure', 'welded'] as const;

const optionalText = textSchema.nullable().optional();
const optionalAmount = yup.number().min(0).max(100_000).nullable();

/** The data of an appliance that only its certificate needs. An unknown value is absent or null. */
export const technicalDataSchema = yup.object({
  minKw: optionalAmount,
  maxKw: optionalAmount,
  /** The output at which the appliance is measured. */
  testKw: optionalAmount,
  thermalKw: optionalAmount,
  systemType: yup
    .string()
    .oneOf(['centralHeating', 'heatingWithHotWater'] as const)
    .nullable(),
  /** The maker's certificate under 1. BImSchV § 6. */
  makerCertificate: yup
    .string()
    .oneOf(['present', 'absent'] as const)
    .nullable(),

  gasBurnerType: yup
    .string()
    .oneOf(['forcedDraught', 'atmospheric'] as const)
    .nullable(),
  burnerMaker: optionalText,
  burnerModel: optionalText,
  burnerSerialNo: optionalText,
  burnerYear: yup.number().integer().min(1900).max(2999).nullable(),
  burnerMinKw: optionalAmount,
  burnerMaxKw: optionalAmount,
  burnerTestKw: optionalAmount,

  design: optionalText,
  feeding: yup
    .string()
    .oneOf(['manual', 'automatic'] as const)
    .nullable(),
  /** Replaces the number that follows from `installation.fuel`. */
  fuelNumbers: yup
    .array(yup.string().oneOf(SOLID_FUEL_NUMBERS).defined())
    .max(SOLID_FUEL_NUMBERS.length),
  /** 0 if the appliance has no buffer tank. */
  buffer_l: optionalAmount,

  roomVolume_m3: optionalAmount,
  flueProperties: yup
    .array(yup.string().oneOf(FLUE_PROPERTIES).defined())
    .max(FLUE_PROPERTIES.length),
});

export type TechnicalData = yup.InferType<typeof technicalDataSchema>;
export type TechnicalField = keyof TechnicalData;

export function getTechnicalUnit(field: TechnicalField): string | undefined {
  if (field === 'buffer_l') return 'l';
  if (field === 'roomVolume_m3') return 'm³';
  return field.endsWith('Kw') ? 'kW' : undefined;
}
