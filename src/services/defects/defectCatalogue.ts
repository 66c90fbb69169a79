import type { EntityValues } from '../../domain/entities/registry';
import type { Session } from '../session/session';

type Dependencies = Pick<Session, 'store'>;
type EntryValues = EntityValues<'catalogueEntry'>;

export async function createCatalogueEntry(
  { store }: Dependencies,
  values: EntryValues,
): Promise<void> {
  await store.write((writer) => writer.createRecord('catalogueEntry', values));
}

export async function updateCatalogueEntry(
  { store }: Dependencies,
  id: string,
  changes: Partial<EntryValues>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('catalogueEntry', id, changes));
}

/** The defects that were taken from the entry keep their texts. */
export function deleteCatalogueEntry({ store }: Dependencies, id: string): Promise<void> {
  return store.write((writer) => writer.deleteRecord('catalogueEntry', id));
}
