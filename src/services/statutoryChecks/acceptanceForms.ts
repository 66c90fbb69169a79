import type { EntityInput, EntityValues } from '../../domain/entities/registry';
import type { Session } from '../session/session';

type Dependencies = Pick<Session, 'store'>;

export async function createAcceptanceForm(
  { store }: Dependencies,
  input: EntityInput<'acceptanceForm'>,
): Promise<void> {
  await store.write((writer) => writer.createRecord('acceptanceForm', input));
}

export async function updateAcceptanceForm(
  { store }: Dependencies,
  id: string,
  changes: Partial<EntityValues<'acceptanceForm'>>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('acceptanceForm', id, changes));
}

export function deleteAcceptanceForm({ store }: Dependencies, id: string): Promise<void> {
  return store.write((writer) => writer.deleteRecord('acceptanceForm', id));
}
