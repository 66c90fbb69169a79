import type { EntityRecord, EntityValues } from '../../../src/domain/entities/registry';
import { buildValues } from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import { listChangedFields } from '../../../src/domain/sync/recordValues';
import { writeToDistrict, type DistrictWriter } from '../../sync/districtWriter';
import { flagPlannedChecks } from './flagPlannedChecks';
import { createNotFoundError } from './officeRecords';
import type { OfficeScope } from './operation';

type Appointment = EntityRecord<'appointment'>;
type AppointmentValues = EntityValues<'appointment'>;

interface AppointmentWrite {
  id: string;
  values: Partial<AppointmentValues>;
  /** The version that the caller last saw, or 0 if it expects no appointment yet. */
  expectedVersion: number | undefined;
  canCreate: boolean;
}

/** Creates or updates an appointment. A write that changes nothing succeeds and has no effect. */
export function saveAppointment(
  { context, districtId }: OfficeScope,
  write: AppointmentWrite,
): Promise<{ appointment: Appointment; isCreated: boolean }> {
  return writeToDistrict(context, districtId, { kind: 'office' }, async (writer) => {
    const existing = await writer.findRecord('appointment', write.id);
    if (!existing) await checkNotDeleted(writer, districtId, write.id);
    const appointment = existing
      ? await updateAppointment(writer, existing, write)
      : await createAppointment(writer, write);
    if (appointment !== existing) await flagPlannedChecks(writer, appointment, context.getNow());
    return { appointment, isCreated: !existing };
  });
}

async function createAppointment(
  writer: DistrictWriter,
  { id, values, expectedVersion, canCreate }: AppointmentWrite,
): Promise<Appointment> {
  if (!canCreate) throw createNotFoundError('appointment', id);
  checkVersion(expectedVersion, 0);
  const property = await getReferencedRecord(writer, 'property', values.propertyId ?? '');
  const newValues = buildValues('appointment', {
    userId: property.assignedUserId,
    preferredWindow: property.preferredWindow,
    ...values,
  });
  await checkAssignee(writer, newValues);
  await checkUnits(writer, newValues);
  return writer.createRecord('appointment', { id, ...newValues });
}

async function updateAppointment(
  writer: DistrictWriter,
  existing: Appointment,
  { id, values, expectedVersion }: AppointmentWrite,
): Promise<Appointment> {
  const changedFields = listChangedFields(existing, values);
  if (changedFields.length === 0) return existing;
  if (existing.status === 'done') {
    throw new AppError('appointmentDone', `appointment ${id} is done and cannot be changed`);
  }
  checkVersion(expectedVersion, existing.version);
  const newValues = { ...existing, ...values };
  await getReferencedRecord(writer, 'property', newValues.propertyId);
  await checkAssignee(writer, newValues);
  if (changedFields.includes('unitIds') || changedFields.includes('propertyId')) {
    await checkUnits(writer, newValues);
  }
  return writer.updateRecord('appointment', id, values);
}

function checkVersion(expectedVersion: number | undefined, version: number): void {
  if (expectedVersion === undefined || expectedVersion === version) return;
  throw new AppError('versionConflict', `version is ${version}, not ${expectedVersion}`, {
    version,
  });
}

/** A repeated request must not restore an appointment that a sweep has deleted since. */
async function checkNotDeleted(
  writer: DistrictWriter,
  districtId: string,
  id: string,
): Promise<void> {
  const tombstone = await writer.db
    .selectFrom('tombstone')
    .select('recordId')
    .where('districtId', '=', districtId)
    .where('entity', '=', 'appointment')
    .where('recordId', '=', id)
    .executeTakeFirst();
  if (tombstone) throw new AppError('appointmentDeleted', `appointment ${id} was deleted`);
}

async function checkAssignee(
  writer: DistrictWriter,
  { userId, status }: AppointmentValues,
): Promise<void> {
  const user = await getReferencedRecord(writer, 'user', userId);
  if (status === 'planned' && !user.active) {
    throw new AppError('userDeactivated', `userId: user ${userId} is deactivated`);
  }
}

async function checkUnits(
  writer: DistrictWriter,
  { propertyId, unitIds }: AppointmentValues,
): Promise<void> {
  const units = await writer.db
    .selectFrom('unit')
    .select('id')
    .where('propertyId', '=', propertyId)
    .execute();
  const knownIds = new Set(units.map(({ id }) => id));
  const unknownId = unitIds.find((unitId) => !knownIds.has(unitId));
  if (unknownId) {
    throw new AppError('missingReference', `property ${propertyId} has no unit ${unknownId}`);
  }
}

/** A record of another district is answered like one that does not exist. */
async function getReferencedRecord<Name extends 'property' | 'user'>(
  writer: DistrictWriter,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name>> {
  const record = await writer.findRecord(entity, id);
  if (!record) throw new AppError('missingReference', `The district has no ${entity} ${id}`);
  return record;
}
