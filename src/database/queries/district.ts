import type { DocumentLanguage } from '../../domain/entities/district';
import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';

/** A device holds one district. */
export function getDistrict(db: Database): Promise<EntityRecord<'district'>> {
  return db.selectFrom('district').selectAll().executeTakeFirstOrThrow();
}

export async function getDocumentLanguage(db: Database): Promise<DocumentLanguage> {
  const { documentLanguage } = await db
    .selectFrom('district')
    .select('documentLanguage')
    .executeTakeFirstOrThrow();
  return documentLanguage;
}
