import { findRecord } from '../../database/queries/records';
import type { AppointmentStatus } from '../../domain/entities/appointment';
import type { EntityInput, EntityValues } from '../../domain/entities/registry';
import type { Session } from '../session/session';

type Dependencies = Pick<Session, 'store'>;

interface AppointmentEdit {
  /** Undefined for a new appointment. */
  id: string | undefined;
  input: EntityInput<'appointment'>;
  /** The fields of `input` that the user edited. */
  changes: Partial<EntityValues<'appointment'>>;
}

export function saveAppointment(
  { store }: Dependencies,
  { id, input, changes }: AppointmentEdit,
): Promise<void> {
  return store.write(async (writer) => {
    const { propertyId, preferredWindow } = input;
    const isPropertyNew = !id || 'propertyId' in changes;
    // A follow-up's flats belong to the property that it leaves.
    const flatChanges = isPropertyNew ? { unitIds: [] } : {};
    if (id) await writer.updateRecord('appointment', id, { ...changes, ...flatChanges });
    else await writer.createRecord('appointment', input);

    // The customer's preference, or that they have none, holds for their next appointment too.
    const isPreferenceStated = isPropertyNew || 'preferredWindow' in changes;
    if (isPreferenceStated && (await findRecord(writer.db, 'property', propertyId))) {
      await writer.updateRecord('property', propertyId, { preferredWindow });
    }
  });
}

export async function setAppointmentStatus(
  { store }: Dependencies,
  id: string,
  status: AppointmentStatus,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('appointment', id, { status }));
}

export function deleteAppointment({ store }: Dependencies, id: string): Promise<void> {
  return store.write((writer) => writer.deleteRecord('appointment', id));
}
