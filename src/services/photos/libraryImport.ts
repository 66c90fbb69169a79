import {
  deleteLocalValue,
  findLocalValue,
  saveLocalValue,
} from '../../database/queries/localValues';
import type { PhotoSource } from '../../ports/photos';
import { assertDecodable, type PhotoSession } from './photoFiles';
import { renderPendingPhotos } from './photoRendering';
import { storePhoto, type PhotoTarget } from './photos';

const TARGET_KEY = 'photoPickerTarget';

/** Unlike a camera's photo it is decoded first: if that fails, the library still has it. */
async function importPhoto(
  session: PhotoSession,
  target: PhotoTarget,
  source: PhotoSource,
): Promise<void> {
  await assertDecodable(session, source.uri);
  await storePhoto(session, target, source);
}

/** A file that is refused does not keep the others from being stored. */
async function importPhotos(
  session: PhotoSession,
  target: PhotoTarget,
  sources: PhotoSource[],
): Promise<number> {
  const errors: unknown[] = [];
  for (const source of sources) {
    await importPhoto(session, target, source).catch((error: unknown) => errors.push(error));
  }
  await deleteLocalValue(session.store.db, TARGET_KEY);
  await renderPendingPhotos(session);
  if (errors.length > 0) throw errors[0];
  return sources.length;
}

/** Returns the number of photos added. */
export async function addLibraryPhotos(
  session: PhotoSession,
  target: PhotoTarget,
): Promise<number> {
  // Android may end the app while the picker is open.
  await saveLocalValue(session.store.db, TARGET_KEY, target);
  return importPhotos(session, target, await session.platform.photoLibrary.pickPhotos());
}

/** Finishes what the app's termination interrupted. Returns the number of photos added. */
export async function recoverPhotos(session: PhotoSession): Promise<number> {
  const target = await findLocalValue<PhotoTarget>(session.store.db, TARGET_KEY);
  if (target) {
    const sources = await session.platform.photoLibrary.takePendingPhotos();
    return importPhotos(session, target, sources);
  }
  await renderPendingPhotos(session);
  return 0;
}
