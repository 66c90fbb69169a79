import type { EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { detectImageExtension } from '../../domain/photos/imageFormat';
import { hasEdits, type PhotoEdits } from '../../domain/photos/photoEdits';
import type { PhotoSource } from '../../ports/photos';
import { saveDerivedFiles, type PhotoSession } from './photoFiles';
import { enqueueRendering } from './photoRendering';

export type PhotoTarget = Pick<
  EntityRecord<'photo'>,
  'propertyId' | 'installationId' | 'area' | 'defectId'
>;

/**
 * Stores the original and its record without decoding the image, which could fail or exhaust
 * the memory. `renderPendingPhotos` adds the derived files afterwards.
 */
export async function storePhoto(
  { platform, store, files }: PhotoSession,
  target: PhotoTarget,
  source: PhotoSource,
): Promise<EntityRecord<'photo'>> {
  const bytes = await platform.fileSystem.readUri(source.uri);
  const extension = detectImageExtension(bytes);
  if (!extension) {
    throw new AppError('notAPhoto', 'The file header is not that of JPEG, PNG, HEIC or WebP');
  }
  const originalUri = await files.saveFile(bytes, extension);
  const takenAt = source.takenAt ?? platform.clock.getNow().toISOString();
  return store.write(async (writer) => {
    const photo = await writer.createRecord('photo', { ...target, originalUri, takenAt });
    await enqueueRendering(writer.db, photo.id);
    return photo;
  });
}

/** `editedJpeg` is the original with `edits` flattened into it. */
export async function savePhotoEdits(
  session: PhotoSession,
  photoId: string,
  edits: PhotoEdits,
  editedJpeg: Uint8Array,
): Promise<void> {
  const fileKeys = await saveDerivedFiles(session, photoId, editedJpeg);
  await session.store.write((writer) =>
    writer.updateRecord('photo', photoId, { ...fileKeys, edits: hasEdits(edits) ? edits : null }),
  );
}

export async function updatePhoto(
  { store }: Pick<PhotoSession, 'store'>,
  photoId: string,
  changes: Partial<Pick<PhotoTarget, 'area' | 'defectId'>>,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('photo', photoId, changes));
}

export function deletePhoto(
  { store }: Pick<PhotoSession, 'store'>,
  photoId: string,
): Promise<void> {
  return store.write((writer) => writer.deleteRecord('photo', photoId));
}
