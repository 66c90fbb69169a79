import { toLocalDate } from '../dates/calendarDate';
import type { EntityValues } from '../entities/registry';
import type { UntypedValues } from '../entities/validation';
import { getClosingStatus } from '../entities/visit';

export type VisitedEntity = 'appointment' | 'installation';

interface VisitedRecords {
  /** Null if the record is missing, or must stay as it is. */
  findValues(entity: VisitedEntity, id: string): Promise<UntypedValues | null>;
  updateRecord(entity: VisitedEntity, id: string, changes: UntypedValues): Promise<unknown>;
}

/** Makes the edits that follow from a new visit, on the device and again on the server. */
export async function closeVisit(
  visit: EntityValues<'visit'>,
  records: VisitedRecords,
): Promise<void> {
  const { appointmentId, replacedDates } = visit;
  const date = toLocalDate(visit.finishedAt);
  for (const id of new Set(replacedDates.map(({ installationId }) => installationId))) {
    const installation = await records.findValues('installation', id);
    if (!installation) continue;
    const changes = replacedDates
      .filter(({ installationId }) => installationId === id)
      .map(({ task }) => `${task}DoneOn`)
      .filter((name) => String(installation[name] ?? '') < date)
      .map((name) => [name, date]);
    await records.updateRecord('installation', id, Object.fromEntries(changes));
  }
  if (appointmentId && (await records.findValues('appointment', appointmentId))) {
    await records.updateRecord('appointment', appointmentId, {
      status: getClosingStatus(visit.outcome),
    });
  }
}
