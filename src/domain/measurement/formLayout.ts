import { findPattern } from '../certificates/pattern';
import type { ApplianceSnapshot } from './applianceSnapshot';
import type { AppliedLimits } from './appliedLimits';
import type { MeasurementType } from './checkItems';
import type { QuantityTexts } from './measurementEntry';
import { ANNULUS_QUANTITIES, type QuantityName } from './quantities';
import { isSolidFuel } from './statutoryLimits';

export interface FieldGroup {
  name: 'flueGas' | 'soot' | 'solidFuel' | 'fuel' | 'annulus' | 'calculated' | 'gas';
  quantities: readonly QuantityName[];
}

const FUEL_GROUP: FieldGroup = { name: 'fuel', quantities: ['fuelMoisture_pct'] };

/** The fields of a form, in the order in which the keypad visits them. */
export function listFieldGroups(
  type: MeasurementType,
  { fuel }: AppliedLimits,
  appliance: ApplianceSnapshot | null,
  texts: QuantityTexts,
): FieldGroup[] {
  if (type === 'gasInspection') {
    return [{ name: 'gas', quantities: ['leakRate_lh', 'meterReading_m3'] }];
  }
  const pattern = findPattern(appliance);
  if (type === 'flueInspection' && pattern === 'roomHeater') return [FUEL_GROUP];

  const hasAnnulus = appliance?.roomSealed || ANNULUS_QUANTITIES.some((name) => texts[name]);
  const annulusGroups: FieldGroup[] = hasAnnulus
    ? [{ name: 'annulus', quantities: ANNULUS_QUANTITIES }]
    : [];
  if (type === 'flueInspection') {
    const quantities: QuantityName[] = ['o2_pct', 'co_ppm', 'coUndiluted_ppm'];
    if (pattern === 'powerUnit') quantities.push('flueTemp_C');
    return [{ name: 'flueGas', quantities }, ...annulusGroups];
  }

  const groups: FieldGroup[] = [
    {
      name: 'flueGas',
      quantities: ['o2_pct', 'co_ppm', 'flueTemp_C', 'ambientTemp_C', 'draught_Pa', 'boilerTemp_C'],
    },
    ...annulusGroups,
  ];
  const calculated: QuantityName[] = ['coUndiluted_ppm', 'loss_pct', 'co2_pct'];
  if (fuel === 'oil') {
    groups.push({ name: 'soot', quantities: ['soot1', 'soot2', 'soot3', 'oilDerivative'] });
    calculated.push('co_mgkWh');
  }
  if (isSolidFuel(fuel)) {
    groups.push({ name: 'solidFuel', quantities: ['dust_gm3', 'co_gm3', 'partLoad'] }, FUEL_GROUP);
  }
  return [...groups, { name: 'calculated', quantities: calculated }];
}
