import { groupItems } from '../collections/groupItems';
import type { EnergyLawItem, EnergyLawStatus } from '../entities/energyLawCheck';
import type { EntityRecord } from '../entities/registry';
import { listLatestEnergyLawResults, listLatestResults } from '../statutoryChecks/ownerShares';
import { listSeenInstallationIds, type StatutoryCheck } from '../statutoryChecks/surveyHistory';
import { buildSearchText } from '../text/searchText';
import type { FeeQuantities } from './feeLines';
import type { StatutoryRowNo } from './feeTable';

type Installation = EntityRecord<'installation'>;

const MIN_BILLED_HORIZONTAL_METRES = 10;
const MAX_BILLED_EXTERIOR_METRES = 3;

// The controls have no entry, because their row depends on the kind of check.
const ENERGY_LAW_ROWS: Partial<
  Record<EnergyLawItem, Partial<Record<EnergyLawStatus, StatutoryRowNo>>>
> = {
  pipeInsulation: { exempt: '3.4.1', notMet: '3.4.2' },
  supplierConfirmation: { met: '3.5', notMet: '3.5' },
  noWorsening: { met: '3.6.1', notMet: '3.6.2' },
  solidBiomass: { met: '3.10.1', notMet: '3.10.1' },
};

export interface FeeBasis {
  installations: readonly Installation[];
  /** The property's checks before the one that is billed. */
  earlierChecks: readonly StatutoryCheck[];
}

/** The rows of KÜO Anlage 3 that one owner owes for `parts`, which are records of one check. */
export function countCheckFees(parts: readonly StatutoryCheck[], basis: FeeBasis): FeeQuantities {
  const [firstPart] = parts;
  switch (firstPart?.kind) {
    case 'survey':
      return { ...countSurveyFees(parts, basis), ...countEnergyLawFees(parts, basis) };
    case 'acceptance':
      return countEnergyLawFees(parts, basis);
    case 'causeCheck':
      // KÜO § 6(1): it costs nothing unless it finds defects.
      return { '3.14': firstPart.result === 'noDefects' ? 0 : (firstPart.minutes ?? 0) };
    case undefined:
      return {};
  }
}

/** The surveyed chimneys for which row 2.3.1 counts no metres, because their length is unknown. */
export function countUnmeasuredChimneys(
  parts: readonly StatutoryCheck[],
  { installations }: FeeBasis,
): number {
  const seenIds = listSeenInstallationIds(parts.filter(({ kind }) => kind === 'survey'));
  return installations.filter(
    ({ id, kind, length_m }) => seenIds.has(id) && kind === 'chimney' && length_m === null,
  ).length;
}

function countSurveyFees(parts: readonly StatutoryCheck[], basis: FeeBasis): FeeQuantities {
  const results = listLatestResults(parts);
  const seenIds = listSeenInstallationIds(parts);
  const installations = basis.installations.filter(({ id }) => seenIds.has(id));
  const unitCount = new Set(parts.flatMap(({ unitIds }) => unitIds)).size;
  const moistureResults = results.filter(({ moisture_pct }) => moisture_pct !== null);
  return {
    '2.1': 1,
    '2.2': Math.max(0, unitCount - 1),
    '2.3.1': countVerticalMetres(installations),
    '2.3.2': countHorizontalMetres(installations),
    '2.4': results.filter(({ kind }) => kind === 'fireplace').length,
    // The stoves of one dwelling share its wood.
    '3.1': new Set(moistureResults.map(({ unitId }) => unitId)).size,
    '3.2': results.filter(({ retrofitDueOn }) => retrofitDueOn !== null).length,
  };
}

/** Chimneys with the same location form a group of flues, of which the longest counts. */
function countVerticalMetres(installations: readonly Installation[]): number {
  const chimneys = installations.filter(({ kind }) => kind === 'chimney');
  const groups = groupItems(chimneys, ({ id, location }) => buildSearchText([location]) || id);
  return sumStartedMetres(
    [...groups.values()].map((group) => Math.max(...group.map(getBilledLength))),
  );
}

function getBilledLength({ length_m, isExterior }: Installation): number {
  return Math.min(length_m ?? 0, isExterior ? MAX_BILLED_EXTERIOR_METRES : Infinity);
}

function countHorizontalMetres(installations: readonly Installation[]): number {
  const lengths = installations
    .filter(({ kind }) => kind === 'connector')
    .map(({ length_m }) => length_m ?? 0);
  return sumStartedMetres(lengths.filter((length) => length >= MIN_BILLED_HORIZONTAL_METRES));
}

function sumStartedMetres(lengths: readonly number[]): number {
  return lengths.reduce((sum, length) => sum + Math.ceil(length), 0);
}

function countEnergyLawFees(parts: readonly StatutoryCheck[], basis: FeeBasis): FeeQuantities {
  const controlsRowNo = findControlsRowNo(parts, basis);
  const rows = { ...ENERGY_LAW_ROWS, controls: { met: controlsRowNo, notMet: controlsRowNo } };
  // A survey and an acceptance on one day both record that day's checks. The first bills them.
  const billedItems = basis.earlierChecks
    .filter(({ kind, date }) => kind !== 'causeCheck' && parts.some((part) => part.date === date))
    .flatMap(({ energyLawResults }) => energyLawResults.map(({ item }) => item));
  const rowNos = listLatestEnergyLawResults(parts).flatMap(({ item, status }) => {
    if (billedItems.includes(item)) return [];
    const rowsByStatus: Partial<Record<EnergyLawStatus, string>> = rows[item] ?? {};
    return rowsByStatus[status] ?? [];
  });
  return Object.fromEntries(rowNos.map((rowNo) => [rowNo, 1]));
}

/** Row 3.12 is not due again once the duty to retrofit was found to be met, or not to exist. */
function findControlsRowNo(
  parts: readonly StatutoryCheck[],
  { earlierChecks }: FeeBasis,
): StatutoryRowNo | undefined {
  if (parts[0]?.kind === 'acceptance') return '3.7';
  const isSettled = earlierChecks
    .flatMap(({ energyLawResults }) => energyLawResults)
    .some(({ item, status }) => item === 'controls' && status !== 'notMet');
  return isSettled ? undefined : '3.12';
}
