import type { DocumentReference } from '../../domain/entities/email';
import type { Database } from '../schema';
import { deleteLocalValue, findLocalValue, saveLocalValue } from './localValues';

const KEY_PREFIX = 'pendingPdf';

function buildKey({ entity, recordId }: DocumentReference): string {
  return [KEY_PREFIX, entity, recordId].join(':');
}

/** Keeps a document's final HTML until its PDF is stored. */
export function savePendingHtml(
  db: Database,
  reference: DocumentReference,
  html: string,
): Promise<void> {
  return saveLocalValue(db, buildKey(reference), html);
}

/** Queues the PDF of an invoice without its HTML, which is then built from the record. */
export function markPdfPending(db: Database, reference: DocumentReference): Promise<void> {
  return savePendingHtml(db, reference, '');
}

export function findPendingHtml(
  db: Database,
  reference: DocumentReference,
): Promise<string | null> {
  return findLocalValue<string>(db, buildKey(reference));
}

export function deletePendingHtml(db: Database, reference: DocumentReference): Promise<void> {
  return deleteLocalValue(db, buildKey(reference));
}

export async function listPendingPdfs(db: Database): Promise<DocumentReference[]> {
  const rows = await db
    .selectFrom('localValue')
    .select('key')
    .where('key', 'like', `${KEY_PREFIX}:%`)
    .execute();
  return rows.map(({ key }) => {
    const [, entity, recordId] = key.split(':');
    return { entity, recordId } as DocumentReference;
  });
}

export async function countPendingPdfs(db: Database): Promise<number> {
  const { count } = await db
    .selectFrom('localValue')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('key', 'like', `${KEY_PREFIX}:%`)
    .executeTakeFirstOrThrow();
  return count;
}
