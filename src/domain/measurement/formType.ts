import { findPattern } from '../certificates/pattern';
import { getIntervalMonths } from '../dueWork/intervals';
import type { EntityValues } from '../entities/registry';
import type { AppliedLimits } from './appliedLimits';
import type { MeasurementType } from './checkItems';
import { listFieldGroups } from './formLayout';
import type { MeasurementEntry } from './measurementEntry';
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

/** The type that the sweep has chosen, or else the short form unless the appliance is measured. */
export function getRecurringType(
  installation: Installation | undefined,
  limits: AppliedLimits,
  entry: MeasurementEntry,
): MeasurementType {
  if (!installation || !canInspectOnly(installation)) return 'routine';
  if (entry.chosenType) return entry.chosenType;
  if (needsFullForm(installation, limits, entry)) return 'routine';
  const hasEmissionLimit = Object.keys(limits.quantities).some((name) => !isCoQuantity(name));
  const hasInterval = getIntervalMonths(installation, 'measurement') !== null;
  return hasEmissionLimit || hasInterval ? 'routine' : 'flueInspection';
}

/** Values can be typed before the appliance is chosen. The short form must not hide them. */
function needsFullForm(
  installation: Installation,
  limits: AppliedLimits,
  { texts, reading }: MeasurementEntry,
): boolean {
  const groups = listFieldGroups('flueInspection', limits, installation, texts);
  const shownNames: string[] = groups.flatMap(({ quantities }) => quantities);
  const importedNames = Object.keys(reading?.values ?? {});
  return Object.keys(texts).some(
    (name) => !shownNames.includes(name) && !importedNames.includes(name),
  );
}
