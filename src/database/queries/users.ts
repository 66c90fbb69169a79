import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';

export function listActiveUsers(db: Database): Promise<EntityRecord<'user'>[]> {
  return db.selectFrom('user').selectAll().where('active', '=', true).orderBy('name').execute();
}
