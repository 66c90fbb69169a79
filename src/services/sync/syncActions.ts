import { deleteUpload, updateUpload } from '../../database/sync/fileQueries';
import { deleteOrphanedDraft } from '../../database/sync/orphanedDrafts';
import {
  discardRefusedOperation,
  findOperation,
  requeueOperation,
} from '../../database/sync/refusedOperations';
import { deleteConflict } from '../../database/sync/statusQueries';
import { getEntity, type EntityName, type EntityRecord } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import { AppError } from '../../domain/errors/appError';
import type { Session } from '../session/session';

// What the user can do about the changes that the sync screen lists.

type StoreSession = Pick<Session, 'store'>;

/** Sends a `failed` or `refused` operation again, with those that were refused because of it. */
export async function retryOperation(
  { store, platform, sync }: Pick<Session, 'store' | 'platform' | 'sync'>,
  operationId: string,
): Promise<void> {
  await store.write(async ({ db }) => {
    const operation = await findOperation(db, operationId);
    if (operation?.state === 'refused' && operation.op === 'upsert' && !operation.isCreate) {
      checkValuesEditable(operation.entity, operation.payload);
    }
    await requeueOperation(db, platform.cryptography, operationId);
  });
  await sync.syncRecords();
}

/** Discards a `refused` or `superseded` operation. A refused new record is deleted with it. */
export function discardOperation({ store }: StoreSession, operationId: string): Promise<void> {
  return store.write(({ db }) => discardRefusedOperation(db, operationId));
}

/** Makes a `superseded` change again, on the server's copy. */
export function applyOperationAgain({ store }: StoreSession, operationId: string): Promise<void> {
  return store.write(async (writer) => {
    const operation = await findOperation(writer.db, operationId);
    if (operation?.state !== 'superseded') return;
    await discardRefusedOperation(writer.db, operationId);
    if (operation.op === 'delete') await writer.deleteRecord(operation.entity, operation.recordId);
    else await writer.updateRecord(operation.entity, operation.recordId, operation.payload);
  });
}

export async function retryUpload(
  { store, sync }: Pick<Session, 'store' | 'sync'>,
  uploadId: number,
): Promise<void> {
  await updateUpload(store.db, uploadId, {
    state: 'waiting',
    attempts: 0,
    errorCode: null,
    errorMessage: null,
  });
  await sync.syncRecords();
}

export function discardUpload({ store }: StoreSession, uploadId: number): Promise<void> {
  return deleteUpload(store.db, uploadId);
}

/** Writes them again if another writer has replaced them since. */
export function keepMyValues({ store }: StoreSession, conflictId: number): Promise<void> {
  return store.write(async (writer) => {
    const conflict = await deleteConflict(writer.db, conflictId);
    if (!conflict?.supersededValues) return;
    checkValuesEditable(conflict.entity, conflict.myValues);
    await writer.updateRecord(conflict.entity, conflict.recordId, conflict.myValues);
  });
}

export function takeTheirValues({ store }: StoreSession, conflictId: number): Promise<void> {
  return store.write(async (writer) => {
    const conflict = await deleteConflict(writer.db, conflictId);
    if (!conflict) return;
    if (!conflict.supersededValues) checkValuesEditable(conflict.entity, conflict.theirValues);
    await writer.updateRecord(conflict.entity, conflict.recordId, conflict.theirValues);
  });
}

/** An edit that version 1.0 made to what is now a rollup, such as `paidOn`, would be ignored. */
function checkValuesEditable(entity: EntityName, values: UntypedValues): void {
  const name = getEntity(entity).serverFields?.find((field) => field in values);
  if (name) throw new AppError('valueNotEditable', `${entity}.${name} is set by the server`);
}

export function discardOrphanedDraft({ store }: StoreSession, draftId: string): Promise<void> {
  return store.write(({ db }) => deleteOrphanedDraft(db, draftId));
}

export async function markFlagReviewed(
  { store, platform }: Pick<Session, 'store' | 'platform'>,
  flagId: string,
): Promise<void> {
  const reviewedAt = platform.clock.getNow().toISOString();
  await store.write((writer) => writer.updateRecord('reviewFlag', flagId, { reviewedAt }));
}

/** Makes the refused edit that the flag holds, as the master's own, and closes the flag. */
export function applyFlaggedEdit(
  { store, platform }: Pick<Session, 'store' | 'platform'>,
  { id, entity, recordId, enteredValues }: EntityRecord<'reviewFlag'>,
): Promise<void> {
  const reviewedAt = platform.clock.getNow().toISOString();
  return store.write(async (writer) => {
    await writer.updateRecord(entity as EntityName, recordId, enteredValues ?? {});
    await writer.updateRecord('reviewFlag', id, { reviewedAt });
  });
}
