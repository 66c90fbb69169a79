import type { EntityRecord } from '../../domain/entities/registry';
import { sortNaturally } from '../../domain/text/naturalOrder';
import type { Database } from '../schema';

export async function listCatalogueEntries(
  db: Database,
): Promise<EntityRecord<'catalogueEntry'>[]> {
  const entries = await db.selectFrom('catalogueEntry').selectAll().orderBy('id').execute();
  return sortNaturally(entries, ({ text }) => text);
}
