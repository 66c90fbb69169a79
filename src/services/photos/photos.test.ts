import { setUpSyncFixture } from '../../../test/support/syncFixture';
import type { TestDevice } from '../../../test/support/testDevice';
import { findPhoto, listPhotos } from '../../database/queries/photos';
import { defectNoticeKind } from '../../documents/kinds/defectNotice';
import { AppError } from '../../domain/errors/appError';
import { NO_PHOTO_EDITS } from '../../domain/photos/photoEdits';
import type { PhotoSource } from '../../ports/photos';
import { addLibraryPhotos, recoverPhotos } from './libraryImport';
import { readPhotoDataUri } from './photoFiles';
import { renderPendingPhotos } from './photoRendering';
import { savePhotoEdits, storePhoto, type PhotoTarget } from './photos';

const HEIC_CONTENT = '\0\0\0\x18ftypheic';
const DECODING_ERROR = new AppError('imageUnreadable', 'Decoding failed');

const { fixture, openDevice } = setUpSyncFixture();
const renderJpeg = jest.fn();
const photoLibrary = { pickPhotos: jest.fn(), takePendingPhotos: jest.fn() };
let device: TestDevice;
let target: PhotoTarget;

async function writeSource(content: string): Promise<PhotoSource> {
  const uri = await device.platform.fileSystem.writeCacheFile(
    content,
    Buffer.from(content, 'latin1'),
  );
  return { uri, takenAt: null };
}

async function storeHeic() {
  return storePhoto(device, target, await writeSource(HEIC_CONTENT));
}

async function readContent(recordId: string, field: 'originalUri' | 'editedUri' | 'thumbnailUri') {
  const fileKey = (await device.findRecord('photo', recordId))![field]!;
  return Buffer.from(await device.files.readFile({ entity: 'photo', recordId, fileKey })).toString(
    'latin1',
  );
}

async function listNewPhotos() {
  const photos = await listPhotos(device.store.db, target.propertyId);
  return photos.filter(({ id }) => id !== fixture.house.photo.id);
}

beforeEach(async () => {
  device = await openDevice('employee');
  Object.assign(device.platform, { imageProcessor: { renderJpeg }, photoLibrary });
  renderJpeg.mockReset().mockImplementation((_uri, maxSide) => writeSource(`JPEG ${maxSide}`));
  const { property, installation } = fixture.house;
  target = {
    propertyId: property.id,
    installationId: installation.id,
    area: 'connector',
    defectId: null,
  };
});

describe('a new photo', () => {
  test.each([
    ['jpg', '\xff\xd8\xff\xe1'],
    ['png', '\x89PNG\r\n'],
    ['webp', 'RIFF\n\0\0\0WEBP'],
    ['heic', HEIC_CONTENT],
  ])('is recognized as %s by its content', async (extension, content) => {
    const photo = await storePhoto(device, target, await writeSource(content));
    expect(photo.originalUri.split('.')[1]).toBe(extension);
  });

  test('keeps its original when the decoder fails', async () => {
    renderJpeg.mockRejectedValue(new Error('Out of memory'));
    const { id } = await storeHeic();
    await expect(renderPendingPhotos(device)).rejects.toThrow('Out of memory');
    expect(await readContent(id, 'originalUri')).toBe(HEIC_CONTENT);
  });

  test('gets its JPEG and thumbnail at the next launch if the app ended first', async () => {
    const { id } = await storeHeic();
    await recoverPhotos(device);
    expect(await readContent(id, 'editedUri')).toBe('JPEG 2048');
    expect(await readContent(id, 'thumbnailUri')).toBe('JPEG 400');
  });

  test('keeps edits that were saved while it was being rendered', async () => {
    const { id } = await storeHeic();
    renderJpeg.mockImplementationOnce(async () => {
      await savePhotoEdits(
        device,
        id,
        { ...NO_PHOTO_EDITS, isMirrored: true },
        Buffer.from('mirrored'),
      );
      return writeSource('unedited');
    });
    await renderPendingPhotos(device);
    expect(await readContent(id, 'editedUri')).toBe('mirrored');
  });

  test('goes into a document as a reduced JPEG even before it is rendered', async () => {
    expect(await readPhotoDataUri(device, await storeHeic())).toBe(
      `data:image/jpeg;base64,${btoa('JPEG 2048')}`,
    );
  });
});

test('a defect notice omits a damaged photo that is already stored', async () => {
  const { propertyId, id: defectId } = fixture.house.defect;
  target = { ...target, defectId };
  await storeHeic();
  await storeHeic();
  renderJpeg.mockRejectedValueOnce(DECODING_ERROR);

  const { entries } = await defectNoticeKind.loadContent(
    {
      db: device.store.db,
      user: device.user,
      today: '2027-03-10',
      readPhotoDataUri: (photo) => readPhotoDataUri(device, photo),
    },
    { propertyId, defectIds: [defectId] },
  );

  expect(entries[0].photoDataUris).toHaveLength(1);
});

describe('the library', () => {
  test('a file that is no photo is refused without losing the others', async () => {
    photoLibrary.pickPhotos.mockResolvedValue([
      await writeSource('%PDF-'),
      await writeSource(HEIC_CONTENT),
    ]);
    await expect(addLibraryPhotos(device, target)).rejects.toMatchObject({ code: 'notAPhoto' });
    expect(await listNewPhotos()).toHaveLength(1);
  });

  test('a damaged photo is not stored', async () => {
    renderJpeg.mockRejectedValue(DECODING_ERROR);
    photoLibrary.pickPhotos.mockResolvedValue([await writeSource(HEIC_CONTENT)]);
    await expect(addLibraryPhotos(device, target)).rejects.toBe(DECODING_ERROR);
    expect(await listNewPhotos()).toEqual([]);
  });

  test('a photo picked after Android ended the app reaches the chosen area', async () => {
    photoLibrary.pickPhotos.mockRejectedValue(new Error('The activity was destroyed'));
    await expect(addLibraryPhotos(device, target)).rejects.toThrow();
    photoLibrary.takePendingPhotos.mockResolvedValue([await writeSource(HEIC_CONTENT)]);

    await recoverPhotos(device);
    expect(await listNewPhotos()).toMatchObject([target]);
  });
});

describe('the upload state', () => {
  test('changes as soon as the files are sent', async () => {
    const { id } = await storeHeic();
    expect(await findPhoto(device.store.db, id)).toMatchObject({ uploadState: 'waiting' });
    await device.sync.syncNow();
    expect(await findPhoto(device.store.db, id)).toMatchObject({ uploadState: 'uploaded' });
  });

  test("is waiting while the server lacks another device's file", async () => {
    expect(await findPhoto(device.store.db, fixture.house.photo.id)).toMatchObject({
      uploadState: 'waiting',
    });
  });
});
