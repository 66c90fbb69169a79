import { groupItems } from '../collections/groupItems';
import { INSTALLATION_KINDS } from '../entities/installation';
import type { EntityRecord } from '../entities/registry';
import { isBlockOfFlats } from '../visits/visitHistory';
import { listInstallationsInUse, type CheckDraft, type CheckedHouse } from './checkFindings';
import { listLatestResults } from './ownerShares';
import type { StatutoryCheck } from './surveyHistory';

/** An installation, or a flat without any, which a survey enters for the flues that pass through. */
type CheckStop = { id: string; seenOn?: string } & (
  | { installation: EntityRecord<'installation'>; unit?: undefined }
  | { installation?: undefined; unit: EntityRecord<'unit'> }
);

/** The common parts and then each flat. What `earlierParts` of the survey have seen comes last. */
export function listCheckStops(
  { installations, units }: CheckedHouse,
  { kind, date }: Pick<CheckDraft, 'kind' | 'date'>,
  earlierParts: readonly StatutoryCheck[],
): CheckStop[] {
  const seenDates = new Map(
    listLatestResults(earlierParts).map((result) => [result.installationId, result.date]),
  );
  const enteredIds = new Set(earlierParts.flatMap(({ unitIds }) => unitIds));
  const byKind = groupItems(listInstallationsInUse(installations, date), (item) => item.kind);
  const byUnitId = groupItems(
    INSTALLATION_KINDS.flatMap((installationKind) => byKind.get(installationKind) ?? []),
    ({ unitId }) => unitId ?? '',
  );
  const listInstallationStops = (unitId: string): CheckStop[] =>
    (byUnitId.get(unitId) ?? []).map((installation) => ({
      id: installation.id,
      installation,
      seenOn: seenDates.get(installation.id),
    }));
  const entersAllFlats = kind === 'survey' && isBlockOfFlats(units) && byUnitId.size > 0;

  const stops = [
    ...listInstallationStops(''),
    ...units.flatMap((unit): CheckStop[] =>
      entersAllFlats && !byUnitId.has(unit.id) && !enteredIds.has(unit.id)
        ? [{ id: unit.id, unit }]
        : listInstallationStops(unit.id),
    ),
  ];
  return [...stops.filter(({ seenOn }) => !seenOn), ...stops.filter(({ seenOn }) => seenOn)];
}
