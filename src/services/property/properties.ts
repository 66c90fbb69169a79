import { listPropertyRecords, type PropertyChildName } from '../../database/queries/records';
import { buildDisplayName } from '../../domain/addresses/contactName';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import { checkDeletable } from '../../domain/sync/finality';
import { PROPERTY_CHILD_ENTITIES } from '../../domain/sync/references';
import { deleteLog } from '../detectors/detectors';
import type { RecordSession, Session } from '../session/session';

type Dependencies = Pick<Session, 'store'>;

/** Creates a property and, if `operator` has a name, its first contact. */
export function createProperty(
  { store }: Dependencies,
  input: EntityInput<'property'>,
  operator: Partial<EntityValues<'contact'>>,
): Promise<EntityRecord<'property'>> {
  return store.write(async (writer) => {
    const property = await writer.createRecord('property', input);
    const name = buildDisplayName(operator);
    if (name) {
      await writer.createRecord('contact', {
        ...operator,
        name,
        propertyId: property.id,
        role: 'operator',
        isInvoiceRecipient: true,
      });
    }
    return property;
  });
}

export async function updateProperty(
  { store }: Dependencies,
  propertyId: string,
  changes: Partial<EntityValues<'property'>>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('property', propertyId, changes));
}

/** Throws what the deletion would throw, so that the user is not asked to confirm it in vain. */
export async function checkPropertyDeletable(
  { store }: Dependencies,
  propertyId: string,
): Promise<void> {
  for (const entity of PROPERTY_CHILD_ENTITIES as PropertyChildName[]) {
    const records = await listPropertyRecords(store.db, entity, propertyId);
    for (const record of records) checkDeletable('property', entity, record);
  }
}

export type PropertyFileEntity =
  | 'property'
  | 'unit'
  | 'contact'
  | 'installation'
  | 'defect'
  | 'detector'
  | 'detectorLog'
  | 'energyLawCheck';

export function deleteFromPropertyFile(
  session: RecordSession,
  entity: PropertyFileEntity,
  id: string,
): Promise<void> {
  if (entity === 'detectorLog') return deleteLog(session, id);
  return session.store.write((writer) => writer.deleteRecord(entity, id));
}
