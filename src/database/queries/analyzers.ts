import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';

export function listAnalyzers(db: Database): Promise<EntityRecord<'analyzer'>[]> {
  return db.selectFrom('analyzer').selectAll().orderBy('checkedOn').orderBy('id').execute();
}
