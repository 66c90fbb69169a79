import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import type { RecordSession } from '../session/session';

export function createDefect(
  { store, user }: RecordSession,
  input: EntityInput<'defect'>,
): Promise<EntityRecord<'defect'>> {
  return store.write((writer) => writer.createRecord('defect', { ...input, userId: user.id }));
}

export function updateDefect(
  { store }: RecordSession,
  defectId: string,
  changes: Partial<EntityValues<'defect'>>,
): Promise<EntityRecord<'defect'>> {
  return store.write((writer) => writer.updateRecord('defect', defectId, changes));
}

export function closeDefect(
  session: RecordSession,
  defectId: string,
): Promise<EntityRecord<'defect'>> {
  return updateDefect(session, defectId, {
    closedOn: toLocalDate(session.platform.clock.getNow()),
  });
}
