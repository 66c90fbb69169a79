import { deletePendingHtml } from '../../database/queries/pendingPdfs';
import type { SelfContainedEntity } from '../../documents/kinds';
import type { DocumentReference } from '../../domain/entities/email';
import type { Session } from '../session/session';
import { deleteDraftIfStored } from './letterRecords';

/** The store refuses to delete a signed or issued document. */
export function deleteDocument(
  { store }: Pick<Session, 'store'>,
  reference: DocumentReference,
): Promise<void> {
  return store.write(async (writer) => {
    await writer.deleteRecord(reference.entity, reference.recordId);
    await deletePendingHtml(writer.db, reference);
  });
}

export async function renameDocument(
  { store }: Pick<Session, 'store'>,
  documentId: string,
  title: string,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('document', documentId, { title }));
}

export function deleteDraft(
  { store }: Pick<Session, 'store'>,
  entity: SelfContainedEntity,
  draftId: string | undefined,
): Promise<void> {
  return store.write((writer) => deleteDraftIfStored(writer, entity, draftId));
}
