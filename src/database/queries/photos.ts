import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { filterLocalFiles } from '../sync/fileQueries';
import { pickSyncState, listRecordSyncStates } from '../sync/statusQueries';
import { findRecord, listPropertyRecords } from './records';

export type UploadState = 'uploaded' | 'waiting' | 'failed';

export type ListedPhoto = EntityRecord<'photo'> & { uploadState: UploadState };

/** Newest first. */
export async function listPhotos(db: Database, propertyId: string): Promise<ListedPhoto[]> {
  const photos = await listPropertyRecords(db, 'photo', propertyId);
  const syncStates = await listRecordSyncStates(db);
  const localKeys = await filterLocalFiles(
    db,
    photos.map(({ originalUri }) => originalUri),
  );

  function getUploadState({ id, originalUri, uploaded }: EntityRecord<'photo'>): UploadState {
    const syncState = pickSyncState(syncStates, { entity: 'photo', recordId: id });
    if (syncState === 'failed') return 'failed';
    if (syncState === 'pending') return 'waiting';
    // After this device's own upload, `uploaded` only follows with the next pull.
    const isSentFromHere = syncState === 'synced' && localKeys.includes(originalUri);
    return uploaded || isSentFromHere ? 'uploaded' : 'waiting';
  }

  return photos
    .map((photo) => ({ ...photo, uploadState: getUploadState(photo) }))
    .sort((first, second) => second.takenAt.localeCompare(first.takenAt));
}

export async function findPhoto(db: Database, photoId: string): Promise<ListedPhoto | null> {
  const photo = await findRecord(db, 'photo', photoId);
  const propertyPhotos = photo ? await listPhotos(db, photo.propertyId) : [];
  return propertyPhotos.find(({ id }) => id === photoId) ?? null;
}
