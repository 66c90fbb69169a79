import type { EntityInput } from '../../../src/domain/entities/registry';
import type { ListedInstallation } from '../../../src/domain/import/customerList';
import { isSolidFuel } from '../../../src/domain/measurement/statutoryLimits';
import { listChangedFields } from '../../../src/domain/sync/recordValues';
import { buildValueKey } from '../list/identityKeys';
import { INSTALLATION_RULES } from './childMatchRules';
import { matchRecords } from './matchRecords';
import { planRecord, type PlannedRecord } from './planRecord';
import type { StoredRecord } from './storedRecords';

type ListedDecree = Pick<ListedInstallation, 'decreeIssuedOn' | 'decreePeriods'>;
type Fireplace = EntityInput<'installation'> & Pick<ListedInstallation, 'chimneyNo'>;
type StoredInstallation = StoredRecord<'installation'>;

export type PlannedFireplace = PlannedRecord & ListedDecree;

/** Plans the listed fireplaces of one property, and the chimneys that the list describes anew. */
export function planInstallations(
  listedFireplaces: (Fireplace & ListedDecree)[],
  storedInstallations: StoredInstallation[],
): { chimneys: PlannedRecord[]; fireplaces: PlannedFireplace[] } {
  const rows = listedFireplaces.map(({ decreeIssuedOn, decreePeriods, ...listed }) => ({
    listed,
    decree: { decreeIssuedOn, decreePeriods },
  }));
  const matches = matchRecords<Fireplace, StoredInstallation>(
    rows.map(({ listed }) => listed),
    storedInstallations.filter(({ current }) => current.kind === 'fireplace'),
    INSTALLATION_RULES,
  );
  const findOwnChimney = (listed: Fireplace): StoredInstallation | undefined =>
    storedInstallations.find(
      ({ current, isDeleted }) =>
        !isDeleted && current.id === matches.get(listed)?.current.chimneyId,
    );
  const storedChimneysByFlue = new Map(
    [...matches.keys()]
      .filter(findOwnChimney)
      .map((listed) => [buildFlueKey(listed), findOwnChimney(listed)]),
  );
  const chimneysByKey = new Map<string, PlannedRecord>();

  /** The fireplace's own chimney, or else that of the others on its flue, or else a new one. */
  function planChimney(listed: Fireplace): PlannedRecord {
    const { propertyId, chimneyNo, length_m } = listed;
    const stored = findOwnChimney(listed) ?? storedChimneysByFlue.get(buildFlueKey(listed));
    const key = stored?.current.id ?? buildFlueKey(listed);
    const earlierPlan = chimneysByKey.get(key);
    if (earlierPlan && !length_m) return earlierPlan;
    const location = stored ? undefined : chimneyNo;
    const plan = planRecord(
      'installation',
      { propertyId, kind: 'chimney', location, length_m },
      stored,
    );
    const id = earlierPlan?.id ?? plan.id;
    const chimney = { ...plan, id, importedValues: undefined, isAuxiliary: true };
    chimneysByKey.set(key, chimney);
    return chimney;
  }

  const fireplaces = rows.map(({ listed, decree }) => ({
    ...planFireplace(listed, matches.get(listed), () => planChimney(listed)),
    ...decree,
  }));
  return { chimneys: [...chimneysByKey.values()], fireplaces };
}

/** Without a chimney's number, fireplaces share a flue if its length and their kind of fuel agree. */
function buildFlueKey({ chimneyNo, length_m, fuel = null }: Fireplace): string {
  if (chimneyNo) return buildValueKey(chimneyNo);
  return `${length_m}/${isSolidFuel(fuel) ? 'solid' : fuel}`;
}

function planFireplace(
  { length_m, chimneyNo, ...listed }: Fireplace,
  stored: StoredInstallation | undefined,
  planChimney: () => PlannedRecord,
): PlannedRecord {
  const fireplace = planRecord('installation', listed, stored);
  const flue = { ...(length_m && { length_m }), ...(chimneyNo && { chimneyNo }) };
  const isFlueChanged = listChangedFields(stored?.imported ?? {}, flue).length > 0;
  if (!isFlueChanged || stored?.isDeleted) return fireplace;

  const chimney = planChimney();
  const isConnected = stored?.current.chimneyId === chimney.id;
  if (!isConnected) fireplace.values.chimneyId = chimney.id;
  if (stored && !(isConnected && chimney.outcome === 'unchanged')) fireplace.outcome = 'updated';
  // The fireplace remembers its flue, so that a chimney which was deleted does not return.
  fireplace.importedValues = { ...stored?.imported, ...fireplace.importedValues, ...flue };
  return fireplace;
}
