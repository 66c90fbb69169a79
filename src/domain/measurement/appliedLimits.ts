import * as yup from 'yup';
import { FUELS, type Fuel } from '../entities/installation';

export const LIMITED_QUANTITIES = [
  'co_ppm',
  'coUndiluted_ppm',
  'loss_pct',
  'co_mgkWh',
  'sootNumber',
  'oilDerivative',
  'dust_gm3',
  'co_gm3',
  'leakRate_lh',
] as const;
export type LimitedQuantity = (typeof LIMITED_QUANTITIES)[number];

export const APPLIANCE_FACTS = ['nominalKw', 'burnerType', 'commissionedOn'] as const;
export type ApplianceFact = (typeof APPLIANCE_FACTS)[number];

export interface Threshold {
  limit: number;
  /** The rule's citation; null for a limit that the district set. */
  paragraph: string | null;
}

/** The strictest threshold that can apply to the appliance. */
export interface QuantityLimit extends Threshold {
  /** Present if the threshold depends on facts that the appliance's record lacks. */
  undetermined?: { facts: ApplianceFact[]; loosest: Threshold | null };
}

/** All that a verdict needs besides the readings. It is stored with each measurement. */
export interface AppliedLimits {
  fuel: Fuel | null;
  lossUncertainty_pct: number;
  /** For a solid-fuel boiler, as percentages of the measured value. They default to 0. */
  dustUncertainty_pct?: number;
  coUncertainty_pct?: number;
  /** A solid-fuel boiler too large for the known table: it can fail, but never pass. */
  isAboveTable?: boolean;
  quantities: Partial<Record<LimitedQuantity, QuantityLimit>>;
}

const thresholdSchema = yup.object({
  limit: yup.number().min(0).max(10_000).defined(),
  paragraph: yup
    .string()
    .matches(/^[\p{L}\d §().,]{1,60}$/u)
    .nullable()
    .defined(),
});

const quantityLimitSchema = thresholdSchema
  .shape({
    undetermined: yup
      .object({
        facts: yup.array(yup.string().oneOf(APPLIANCE_FACTS).defined()).min(1).defined(),
        loosest: thresholdSchema.nullable().default(null),
      })
      .default(undefined),
  })
  .default(undefined);

export const appliedLimitsSchema = yup.object({
  fuel: yup.string().oneOf(FUELS).nullable().defined(),
  lossUncertainty_pct: yup.number().min(0).max(5).defined(),
  dustUncertainty_pct: yup.number().min(0).max(50),
  coUncertainty_pct: yup.number().min(0).max(50),
  isAboveTable: yup.boolean(),
  quantities: yup.object({
    ...Object.fromEntries(LIMITED_QUANTITIES.map((name) => [name, quantityLimitSchema])),
    co_ppm: quantityLimitSchema.defined(),
  }),
}) as yup.Schema<AppliedLimits>;
