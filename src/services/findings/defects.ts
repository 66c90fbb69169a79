import type { EntityInput, EntityRecord, EntityValues } from '../../domain/entities/registry';
import { getCurrentDate, type FindingsSession } from './findingsSession';

export function createDefect(
  { store, user }: FindingsSession,
  input: EntityInput<'defect'>,
): Promise<EntityRecord<'defect'>> {
  return store.write((writer) => writer.createRecord('defect', { ...input, userId: user.id }));
}

export function updateDefect(
  { store }: FindingsSession,
  defectId: string,
  changes: Partial<EntityValues<'defect'>>,
): Promise<EntityRecord<'defect'>> {
  return store.write((writer) => writer.updateRecord('defect', defectId, changes));
}

export function closeDefect(
  session: FindingsSession,
  defectId: string,
): Promise<EntityRecord<'defect'>> {
  return updateDefect(session, defectId, { closedOn: getCurrentDate(session) });
}
