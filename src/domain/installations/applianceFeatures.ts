import type { Fuel } from '../entities/installation';
import type { EntityValues } from '../entities/registry';

export const APPLIANCE_FEATURES = [
  'condensing',
  'lowTemperature',
  'roomSealed',
  'pressureFlue',
  'selfCalibrating',
  'lowSulphurOil',
  'readyButUnused',
] as const;
type ApplianceFeature = (typeof APPLIANCE_FEATURES)[number];

const FUELS_BY_FEATURE: Partial<Record<ApplianceFeature, (Fuel | null)[]>> = {
  lowTemperature: ['naturalGas', 'lpg', 'oil'],
  selfCalibrating: ['naturalGas', 'lpg', 'oil'],
  lowSulphurOil: ['oil'],
};

/** The features that an appliance for `fuel` can have. */
export function listPossibleFeatures(fuel: Fuel | null): ApplianceFeature[] {
  return APPLIANCE_FEATURES.filter((feature) => FUELS_BY_FEATURE[feature]?.includes(fuel) ?? true);
}

/** The changes that clear what an appliance for `fuel` cannot have. */
export function clearImpossibleFeatures(fuel: Fuel | null): Partial<EntityValues<'installation'>> {
  const changes: Partial<EntityValues<'installation'>> = fuel === 'oil' ? {} : { burnerType: null };
  for (const feature of APPLIANCE_FEATURES) {
    if (!listPossibleFeatures(fuel).includes(feature)) changes[feature] = false;
  }
  return changes;
}
