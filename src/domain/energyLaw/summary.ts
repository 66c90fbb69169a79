import { ENERGY_LAW_ITEMS } from '../entities/energyLawCheck';
import type { EntityValues } from '../entities/registry';

type EnergyLawSummary = 'met' | 'notMet' | 'incomplete';

type Check = Pick<EntityValues<'energyLawCheck'>, 'item' | 'status'>;

export function countCheckedItems(checks: readonly Check[]): number {
  return new Set(checks.map(({ item }) => item)).size;
}

/** The value of `property.energyLawStatus`; null if nothing was checked. */
export function summarizeChecks(checks: readonly Check[]): EnergyLawSummary | null {
  if (checks.length === 0) return null;
  if (checks.some(({ status }) => status === 'notMet')) return 'notMet';
  return countCheckedItems(checks) === ENERGY_LAW_ITEMS.length ? 'met' : 'incomplete';
}
