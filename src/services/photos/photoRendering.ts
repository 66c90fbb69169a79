import { createSerialQueue } from '../../concurrency/serialQueue';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { findRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { renderUneditedJpeg, saveDerivedFiles, type PhotoSession } from './photoFiles';

// Only the device that took a photo renders it. Another one could overwrite its first edits.
const QUEUE_KEY = 'unrenderedPhotoIds';

const runSerially = createSerialQueue();

async function listQueuedIds(db: Database): Promise<string[]> {
  return (await findLocalValue<string[]>(db, QUEUE_KEY)) ?? [];
}

export async function enqueueRendering(db: Database, photoId: string): Promise<void> {
  await saveLocalValue(db, QUEUE_KEY, [...(await listQueuedIds(db)), photoId]);
}

async function dequeueRendering(db: Database, photoId: string): Promise<void> {
  const otherIds = (await listQueuedIds(db)).filter((id) => id !== photoId);
  await saveLocalValue(db, QUEUE_KEY, otherIds);
}

async function renderPhoto(session: PhotoSession, photoId: string): Promise<void> {
  const { store } = session;
  // First, so that an image that crashes the decoder cannot do so again at each launch.
  await store.write(({ db }) => dequeueRendering(db, photoId));
  const photo = await findRecord(store.db, 'photo', photoId);
  if (photo?.editedUri !== null) return;

  const fileKeys = await saveDerivedFiles(
    session,
    photoId,
    await renderUneditedJpeg(session, photo),
  );
  await store.write(async (writer) => {
    // The user may have edited or deleted the photo in the meantime.
    const currentPhoto = await findRecord(writer.db, 'photo', photoId);
    if (currentPhoto?.editedUri === null) await writer.updateRecord('photo', photoId, fileKeys);
  });
}

/** Gives each new photo its upright JPEG and thumbnail. Tries all, then throws the first failure. */
export function renderPendingPhotos(session: PhotoSession): Promise<void> {
  return runSerially(async () => {
    const errors: unknown[] = [];
    for (const photoId of await listQueuedIds(session.store.db)) {
      await renderPhoto(session, photoId).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  });
}
