import type { EntityInput } from '../../../src/domain/entities/registry';
import { INSTALLATION_RULES } from './childMatchRules';
import { matchRecords } from './matchRecords';
import { planRecord, type PlannedRecord } from './planRecord';
import type { StoredRecord } from './storedRecords';

type Fireplace = EntityInput<'installation'>;
type StoredInstallation = StoredRecord<'installation'>;

/** Plans the listed fireplaces of one property, each after its chimney if that changes. */
export function planInstallations(
  fireplaces: Fireplace[],
  storedInstallations: StoredInstallation[],
): PlannedRecord[] {
  const storedFireplaces = storedInstallations.filter(
    ({ current }) => current.kind === 'fireplace',
  );
  const matches = matchRecords(fireplaces, storedFireplaces, INSTALLATION_RULES);
  return fireplaces.flatMap((listed) => {
    const stored = matches.get(listed);
    const storedChimney = storedInstallations.find(
      ({ current, isDeleted }) => !isDeleted && current.id === stored?.current.chimneyId,
    );
    return planFireplace(listed, stored, storedChimney);
  });
}

/** The flue's length goes to the fireplace's chimney, which is created if there is none. */
function planFireplace(
  { length_m, ...listed }: Fireplace,
  stored: StoredInstallation | undefined,
  storedChimney: StoredInstallation | undefined,
): PlannedRecord[] {
  const fireplace = planRecord('installation', listed, stored);
  if (!length_m || length_m === stored?.imported?.length_m || stored?.isDeleted) return [fireplace];

  const chimneyValues = { propertyId: listed.propertyId, kind: 'chimney', length_m };
  const chimney = planRecord('installation', chimneyValues, storedChimney);
  if (!storedChimney) fireplace.values.chimneyId = chimney.id;
  if (stored && chimney.outcome !== 'unchanged') fireplace.outcome = 'updated';
  // The fireplace remembers the length, so that a chimney which was deleted does not return.
  fireplace.importedValues = { ...stored?.imported, ...fireplace.importedValues, length_m };
  return [{ ...chimney, importedValues: undefined, isAuxiliary: true }, fireplace];
}
