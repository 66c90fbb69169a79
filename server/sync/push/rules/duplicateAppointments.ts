import { sql } from 'kysely';
import { groupItems } from '../../../../src/domain/collections/groupItems';
import type { EntityValues } from '../../../../src/domain/entities/registry';
import { isDuplicateAppointment } from '../../../../src/domain/planning/duplicateAppointments';
import { matchAny } from '../../recordQueries';
import { getWriteAction, isDeleted } from '../../write/recordState';
import type { UnitOfWork } from '../../write/unitOfWork';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';

type Appointment = EntityValues<'appointment'> & { id: string };

/**
 * Flags each new appointment for work that was also planned elsewhere. Both stand, because either
 * may have been announced. It runs after all operations, since a later one may close either.
 */
export async function flagDuplicateAppointments(push: PushContext): Promise<void> {
  const createdIds = push.unit.transitions
    .filter(({ after, recovery }) => after.entity === 'appointment' && !recovery)
    .filter((transition) => getWriteAction(transition) === 'create')
    .map(({ after }) => after.recordId);
  if (createdIds.length === 0) return;

  const createdAppointments = await loadAppointments(push.unit, createdIds);
  const propertyIds = createdAppointments.map(({ propertyId }) => propertyId);
  const others = await loadAppointments(push.unit, await listForeignIds(push, propertyIds));
  const othersByPropertyId = groupItems(others, ({ propertyId }) => propertyId);
  for (const appointment of createdAppointments) {
    const { id: recordId, propertyId } = appointment;
    const isDuplicate = othersByPropertyId
      .get(propertyId)
      ?.some((other) => isDuplicateAppointment(appointment, other));
    if (isDuplicate) {
      await flagForReview(push, { entity: 'appointment', recordId }, propertyId, 'plannedTwice');
    }
  }
}

/** The planned appointments that another device or the office created. A device knows its own. */
async function listForeignIds(
  { unit, principal }: PushContext,
  propertyIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from appointment
    where "propertyId" = ${matchAny(propertyIds)} and status = 'planned' and not exists (
      select from history
      where entity = 'appointment' and "recordId" = appointment.id::text
        and action = 'create' and "deviceId" = ${principal.deviceId})`.execute(unit.db);
  return rows.map(({ id }) => id);
}

/** With the unit's unsaved changes, and without those that it has deleted. */
export async function loadAppointments(
  { cache }: UnitOfWork,
  ids: string[],
): Promise<Appointment[]> {
  await cache.loadRecords(ids.map((recordId) => ({ entity: 'appointment', recordId })));
  const states = await Promise.all(ids.map((id) => cache.getState('appointment', id)));
  return states
    .filter((state) => !isDeleted(state))
    .map(({ recordId, values }) => ({ ...(values as EntityValues<'appointment'>), id: recordId }));
}
