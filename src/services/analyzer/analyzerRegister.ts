import type { EntityInput, EntityValues } from '../../domain/entities/registry';
import type { Session } from '../session/session';

type RegisterSession = Pick<Session, 'store'>;

export async function createAnalyzer(
  { store }: RegisterSession,
  input: EntityInput<'analyzer'>,
): Promise<void> {
  await store.write((writer) => writer.createRecord('analyzer', input));
}

export async function updateAnalyzer(
  { store }: RegisterSession,
  id: string,
  changes: Partial<EntityValues<'analyzer'>>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('analyzer', id, changes));
}

export function deleteAnalyzer({ store }: RegisterSession, id: string): Promise<void> {
  return store.write((writer) => writer.deleteRecord('analyzer', id));
}
