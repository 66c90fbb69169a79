import { listPropertyRecords } from '../../database/queries/records';
import type { EnergyLawItem } from '../../domain/entities/energyLawCheck';
import { deriveRecordId } from '../../domain/entities/recordId';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import type { RecordSession } from '../session/session';

export function getEnergyLawCheckId(propertyId: string, item: EnergyLawItem): string {
  return deriveRecordId(propertyId, item);
}

/** Creates the property's record of `check.item`, or applies `changes` to it. */
export function saveEnergyLawCheck(
  { store }: RecordSession,
  check: EntityInput<'energyLawCheck'>,
  changes: Partial<EntityInput<'energyLawCheck'>> = check,
): Promise<EntityRecord<'energyLawCheck'>> {
  return store.write(async (writer) => {
    const storedChecks = await listPropertyRecords(writer.db, 'energyLawCheck', check.propertyId);
    const storedCheck = storedChecks.find(({ item }) => item === check.item);
    if (storedCheck) return writer.updateRecord('energyLawCheck', storedCheck.id, changes);
    const id = getEnergyLawCheckId(check.propertyId, check.item);
    return writer.createRecord('energyLawCheck', { ...check, id });
  });
}
