import { findRecord, getRecord } from '../../database/queries/records';
import type { RecordWriter } from '../../database/store';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';

type Assignment = Pick<EntityValues<'appointment'>, 'propertyId' | 'userId'>;

export async function createAppointments(
  writer: RecordWriter,
  inputs: EntityInput<'appointment'>[],
): Promise<EntityRecord<'appointment'>[]> {
  for (const input of inputs) await assignPropertyIfRequired(writer, input);
  return writer.createRecords('appointment', inputs);
}

export async function updateAppointment(
  writer: RecordWriter,
  id: string,
  changes: Partial<EntityValues<'appointment'>>,
): Promise<EntityRecord<'appointment'>> {
  const updated = { ...(await getRecord(writer.db, 'appointment', id)), ...changes };
  if (updated.status === 'planned') await assignPropertyIfRequired(writer, updated);
  return writer.updateRecord('appointment', id, changes);
}

/** Whoever has an appointment must be able to open its property. A master can open all. */
export function requiresAssignment(
  property: EntityRecord<'property'>,
  user: EntityRecord<'user'>,
): boolean {
  return user.role === 'employee' && property.assignedUserId !== user.id;
}

async function assignPropertyIfRequired(
  writer: RecordWriter,
  { propertyId, userId }: Assignment,
): Promise<void> {
  const property = await findRecord(writer.db, 'property', propertyId);
  const user = await findRecord(writer.db, 'user', userId);
  if (property && user && requiresAssignment(property, user)) {
    await writer.updateRecord('property', propertyId, { assignedUserId: userId });
  }
}
