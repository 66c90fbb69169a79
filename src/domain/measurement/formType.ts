import { findPattern } from '../certificates/pattern';
import { getIntervalMonths } from '../dueWork/intervals';
import type { EntityValues } from '../entities/registry';
import type { AppliedLimits } from './appliedLimits';
import type { MeasurementType } from './checkItems';
import { isCoQuantity } from './quantities';

/** The types between which the form of a recurring visit switches. */
export const RECURRING_TYPES = ['flueInspection', 'routine'] as const;
export type RecurringType = (typeof RECURRING_TYPES)[number];

type Installation = EntityValues<'installation'>;

/** No pattern certifies an inspection alone for a solid-fuel boiler or an unknown fuel. */
export function canInspectOnly(installation: Installation | undefined): boolean {
  const pattern = findPattern(installation);
  return pattern !== null && pattern !== 'solidFuelBoiler';
}

/** `chosenType` if the sweep has switched, or else the short form unless the appliance is measured. */
export function getRecurringType(
  installation: Installation | undefined,
  limits: AppliedLimits,
  chosenType: RecurringType | null,
): MeasurementType {
  if (!installation || !canInspectOnly(installation)) return 'routine';
  if (chosenType) return chosenType;
  const hasEmissionLimit = Object.keys(limits.quantities).some((name) => !isCoQuantity(name));
  const hasInterval = getIntervalMonths(installation, 'measurement') !== null;
  return hasEmissionLimit || hasInterval ? 'routine' : 'flueInspection';
}
