import type { DocumentLanguage } from '../../domain/entities/district';
import type { Database } from '../schema';

/** A device holds one district. */
export async function getDocumentLanguage(db: Database): Promise<DocumentLanguage> {
  const { documentLanguage } = await db
    .selectFrom('district')
    .select('documentLanguage')
    .executeTakeFirstOrThrow();
  return documentLanguage;
}
