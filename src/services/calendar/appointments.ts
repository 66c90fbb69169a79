import { findRecord, getRecord, listRecords } from '../../database/queries/records';
import type { RecordWriter } from '../../database/store';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';

export async function createAppointments(
  writer: RecordWriter,
  inputs: EntityInput<'appointment'>[],
): Promise<EntityRecord<'appointment'>[]> {
  for (const userId of new Set(inputs.map((input) => input.userId))) {
    const userInputs = inputs.filter((input) => input.userId === userId);
    const propertyIds = userInputs.map(({ propertyId }) => propertyId);
    await assignRequiredProperties(writer, userId, propertyIds);
  }
  return writer.createRecords('appointment', inputs);
}

export async function updateAppointment(
  writer: RecordWriter,
  id: string,
  changes: Partial<EntityValues<'appointment'>>,
): Promise<EntityRecord<'appointment'>> {
  const stored = await getRecord(writer.db, 'appointment', id);
  const { status, userId, propertyId } = { ...stored, ...changes };
  if (status === 'planned') await assignRequiredProperties(writer, userId, [propertyId]);
  return writer.updateRecord('appointment', id, changes);
}

/** Whoever has an appointment must be able to open its property. A master can open all. */
export function requiresAssignment(
  property: EntityRecord<'property'>,
  user: EntityRecord<'user'>,
): boolean {
  return user.role === 'employee' && property.assignedUserId !== user.id;
}

async function assignRequiredProperties(
  writer: RecordWriter,
  userId: string,
  propertyIds: string[],
): Promise<void> {
  const properties = await listRecords(writer.db, 'property', propertyIds);
  const user = await findRecord(writer.db, 'user', userId);
  const requiredIds = properties
    .filter((property) => user && requiresAssignment(property, user))
    .map(({ id }) => id);
  if (requiredIds.length === 0) return;
  await writer.updateRecords('property', requiredIds, { assignedUserId: userId });
}
