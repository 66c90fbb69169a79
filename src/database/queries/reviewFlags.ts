import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { findBackfill } from '../sync/backfill';

/** Newest first. Only a master's device holds any. Empty until the first sync has brought all. */
export async function listOpenReviewFlags(db: Database): Promise<EntityRecord<'reviewFlag'>[]> {
  if (await findBackfill(db)) return [];
  return db
    .selectFrom('reviewFlag')
    .selectAll()
    .where('reviewedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
}
