import type { AppliedLimits } from './appliedLimits';
import type { MeasurementType } from './checkItems';
import type { QuantityName } from './quantities';
import { isSolidFuel } from './statutoryLimits';

export interface FieldGroup {
  name: 'flueGas' | 'soot' | 'solidFuel' | 'calculated' | 'gas';
  quantities: QuantityName[];
}

/** The fields of a form, in the order in which the keypad visits them. */
export function listFieldGroups(type: MeasurementType, { fuel }: AppliedLimits): FieldGroup[] {
  if (type === 'gasInspection') {
    return [{ name: 'gas', quantities: ['leakRate_lh', 'meterReading_m3'] }];
  }

  const groups: FieldGroup[] = [
    {
      name: 'flueGas',
      quantities: ['o2_pct', 'co_ppm', 'flueTemp_C', 'ambientTemp_C', 'draught_Pa', 'boilerTemp_C'],
    },
  ];
  const calculated: QuantityName[] = ['coUndiluted_ppm', 'loss_pct', 'co2_pct'];
  if (fuel === 'oil') {
    groups.push({ name: 'soot', quantities: ['soot1', 'soot2', 'soot3', 'oilDerivative'] });
    calculated.push('co_mgkWh');
  }
  if (isSolidFuel(fuel)) groups.push({ name: 'solidFuel', quantities: ['dust_gm3', 'co_gm3'] });
  return [...groups, { name: 'calculated', quantities: calculated }];
}
