import { listPropertyRecords } from '../../database/queries/records';
import { deriveRecordId } from '../../domain/entities/recordId';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import type { RecordSession } from '../session/session';

/** Creates or overwrites the property's record of `check.item`. */
export function saveEnergyLawCheck(
  { store }: RecordSession,
  check: EntityInput<'energyLawCheck'>,
): Promise<EntityRecord<'energyLawCheck'>> {
  return store.write(async (writer) => {
    const storedChecks = await listPropertyRecords(writer.db, 'energyLawCheck', check.propertyId);
    const storedCheck = storedChecks.find(({ item }) => item === check.item);
    if (storedCheck) return writer.updateRecord('energyLawCheck', storedCheck.id, check);
    const id = deriveRecordId(check.propertyId, check.item);
    return writer.createRecord('energyLawCheck', { ...check, id });
  });
}
