import { createSerialQueue } from '../../concurrency/serialQueue';
import type { EntityRecord } from '../../domain/entities/registry';
import { AppError, hasErrorCode } from '../../domain/errors/appError';
import { buildDataUri } from '../../domain/files/dataUri';
import { MEDIA_TYPES } from '../../domain/files/fileKey';
import { IMAGE_SIDES, isTruncatedImage } from '../../domain/photos/imageFormat';
import type { Orientation } from '../../domain/photos/photoEdits';
import type { SizedImage } from '../../ports/photos';
import type { Session } from '../session/session';

export type PhotoSession = Pick<Session, 'platform' | 'store' | 'files'>;
type PhotoOriginal = Pick<EntityRecord<'photo'>, 'id' | 'originalUri'>;

// Keeps one full-size bitmap in memory at a time.
const decodeSerially = createSerialQueue();

export function resolvePhotoUri(
  { files }: PhotoSession,
  photoId: string,
  fileKey: string,
): Promise<string> {
  return files.resolveUri({ entity: 'photo', recordId: photoId, fileKey });
}

/** Throws `imageUnreadable` unless this device can decode the whole image at `uri`. */
export async function assertDecodable(
  { platform }: Pick<Session, 'platform'>,
  uri: string,
): Promise<void> {
  if (isTruncatedImage(await platform.fileSystem.readUri(uri))) {
    throw new AppError('imageUnreadable', 'The image has no end marker');
  }
  await decodeSerially(() => platform.imageProcessor.renderJpeg(uri, IMAGE_SIDES.thumbnail));
}

/** A temporary, upright copy of the original. */
export async function renderOriginal(
  session: PhotoSession,
  { id, originalUri }: PhotoOriginal,
  maxSide: number,
  orientation?: Orientation,
): Promise<SizedImage> {
  const uri = await resolvePhotoUri(session, id, originalUri);
  const { imageProcessor } = session.platform;
  return decodeSerially(() => imageProcessor.renderJpeg(uri, maxSide, orientation));
}

export async function renderUneditedJpeg(
  session: PhotoSession,
  photo: PhotoOriginal,
): Promise<Uint8Array> {
  const { uri } = await renderOriginal(session, photo, IMAGE_SIDES.edited);
  return session.platform.fileSystem.readUri(uri);
}

/** Stores `editedJpeg` and its thumbnail, and returns the photo's fields for them. */
export async function saveDerivedFiles(
  session: PhotoSession,
  photoId: string,
  editedJpeg: Uint8Array,
): Promise<{ editedUri: string; thumbnailUri: string }> {
  const { files, platform } = session;
  const editedUri = await files.saveFile(editedJpeg, 'jpg');
  const thumbnail = await platform.imageProcessor.renderJpeg(
    await resolvePhotoUri(session, photoId, editedUri),
    IMAGE_SIDES.thumbnail,
  );
  const thumbnailJpeg = await platform.fileSystem.readUri(thumbnail.uri);
  return { editedUri, thumbnailUri: await files.saveFile(thumbnailJpeg, 'jpg') };
}

/**
 * The photo for a document: an upright JPEG of limited size, whatever the original is. Null if the
 * original is damaged, which must not hold up a statutory notice.
 */
export async function readPhotoDataUri(
  session: PhotoSession,
  photo: EntityRecord<'photo'>,
): Promise<string | null> {
  const { id: recordId, editedUri } = photo;
  try {
    const jpeg = editedUri
      ? await session.files.readFile({ entity: 'photo', recordId, fileKey: editedUri })
      : await renderUneditedJpeg(session, photo);
    return buildDataUri(MEDIA_TYPES.jpg, jpeg);
  } catch (error) {
    if (hasErrorCode(error, 'imageUnreadable')) return null;
    throw error;
  }
}
