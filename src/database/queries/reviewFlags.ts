import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';

/** Newest first. Only a master's device holds any. */
export function listOpenReviewFlags(db: Database): Promise<EntityRecord<'reviewFlag'>[]> {
  return db
    .selectFrom('reviewFlag')
    .selectAll()
    .where('reviewedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
}
