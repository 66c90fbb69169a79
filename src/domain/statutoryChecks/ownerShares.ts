import { getDefectUnitId } from '../defects/defectInstallation';
import { findOwnedUnitId, type AddressBook } from '../documents/addressee';
import type { EntityRecord } from '../entities/registry';
import type { EnergyLawResult, InstallationResult } from '../entities/statutoryCheck';
import { getCheckResult } from './checkResult';
import { listAwaitedInstallations, type StatutoryCheck } from './surveyHistory';

/** What a check found about one owner's installations: SchfHwG § 19(1) no. 1, § 20(2). */
export interface OwnerShare {
  /** A flat that has its own owner, or null for the rest of the house. */
  unitId: string | null;
  /** The check's records that concern this owner, oldest first, without the others' findings. */
  parts: StatutoryCheck[];
  lastPart: StatutoryCheck;
  /** Those of the owner's installations that the survey has yet to see. */
  openInstallations: EntityRecord<'installation'>[];
}

interface SharedHouse extends AddressBook {
  installations: readonly EntityRecord<'installation'>[];
  defects: readonly EntityRecord<'defect'>[];
}

/** Splits the records of one check by owner: the house's share first, and then the flats'. */
export function listOwnerShares(
  parts: readonly StatutoryCheck[],
  house: SharedHouse,
  date: string,
): OwnerShare[] {
  // A flat that is entered only for the house's flues counts for the house, whoever owns it.
  const equippedUnitIds = new Set(listLatestResults(parts).map(({ unitId }) => unitId));
  const ownedUnitIds = new Set(house.units.map(({ id }) => findOwnedUnitId(house, id)));
  const getShareUnitId = (unitId: string | null): string | null =>
    ownedUnitIds.has(unitId) ? unitId : null;
  const defectUnitIds = new Map(
    house.defects.map((defect) => [defect.id, getDefectUnitId(defect, house.installations)]),
  );
  const openInstallations = listAwaitedInstallations(parts, house.installations, date);

  function narrowPart(part: StatutoryCheck, shareUnitId: string | null): StatutoryCheck {
    const isOwn = (unitId: string | null | undefined): boolean =>
      unitId !== undefined && getShareUnitId(unitId) === shareUnitId;
    const findings = {
      installationResults: part.installationResults.filter(({ unitId }) => isOwn(unitId)),
      unitIds: part.unitIds.filter((id) => isOwn(equippedUnitIds.has(id) ? id : null)),
      defectIds: part.defectIds.filter((id) => isOwn(defectUnitIds.get(id))),
      energyLawResults: shareUnitId === null ? part.energyLawResults : [],
    };
    const ownFraction =
      findings.installationResults.length / (part.installationResults.length || 1);
    const minutes = part.minutes && Math.floor(part.minutes * ownFraction);
    return { ...part, ...findings, minutes, result: getCheckResult(findings) };
  }

  return [...new Set([null, ...ownedUnitIds])].flatMap((unitId) => {
    const ownParts = parts.flatMap((part) => {
      const ownPart = narrowPart(part, unitId);
      const isConcerned = hasFindings(part) ? hasFindings(ownPart) : unitId === null;
      return isConcerned ? ownPart : [];
    });
    const lastPart = ownParts.at(-1);
    if (!lastPart) return [];
    return {
      unitId,
      parts: ownParts,
      lastPart,
      openInstallations: openInstallations.filter((open) => getShareUnitId(open.unitId) === unitId),
    };
  });
}

/** One result for each installation that `parts` have seen. */
export function listLatestResults(
  parts: readonly StatutoryCheck[],
): (InstallationResult & { date: string })[] {
  const results = parts.flatMap(({ installationResults, date }) =>
    installationResults.map((result) => ({ ...result, date })),
  );
  return [...new Map(results.map((result) => [result.installationId, result])).values()];
}

export function listLatestEnergyLawResults(parts: readonly StatutoryCheck[]): EnergyLawResult[] {
  const results = parts.flatMap(({ energyLawResults }) => energyLawResults);
  return [...new Map(results.map((result) => [result.item, result])).values()];
}

function hasFindings(part: StatutoryCheck): boolean {
  const lists = [part.installationResults, part.unitIds, part.defectIds, part.energyLawResults];
  return lists.some((list) => list.length > 0);
}
