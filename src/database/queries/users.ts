import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';

export function listActiveUsers(db: Database): Promise<EntityRecord<'user'>[]> {
  return db.selectFrom('user').selectAll().where('active', '=', true).orderBy('name').execute();
}

/** By id, deactivated users included. */
export async function getUserNames(db: Database): Promise<Partial<Record<string, string>>> {
  const users = await db.selectFrom('user').select(['id', 'name']).execute();
  return Object.fromEntries(users.map(({ id, name }) => [id, name]));
}
