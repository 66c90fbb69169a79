import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import type { CameraHandle } from '../ports/photos';
import { camera } from './camera';
import { photoLibrary } from './photoLibrary';

jest.mock('expo-image-picker');

describe('camera', () => {
  test('a photo is returned as its URI', async () => {
    const ref = createRef<CameraHandle>();
    render(<camera.Preview ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);
    const { instance } = screen.UNSAFE_getByType(CameraView);
    jest.spyOn(instance, 'takePictureAsync').mockResolvedValue({ uri: 'file:///photo.jpg' });
    expect(await ref.current!.takePhoto()).toBe('file:///photo.jpg');
  });

  test('checking the permission shows no prompt', async () => {
    const request = jest.spyOn(Camera, 'requestCameraPermissionsAsync');
    jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ granted: true });
    expect(await camera.hasPermission()).toBe(true);
    expect(request).not.toHaveBeenCalled();
  });
});

describe('photoLibrary', () => {
  beforeEach(() => launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null }));

  test('asks for the files as they are', async () => {
    await photoLibrary.pickPhotos();
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
    );
  });

  test('cancelling picks nothing', async () => {
    expect(await photoLibrary.pickPhotos()).toEqual([]);
  });

  test.each([
    [{ DateTimeOriginal: '2026:07:01 10:22:11' }, '2026-07-01T08:22:11.000Z'],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
    [null, null],
  ])('reads the EXIF data %j as the time %s', async (exif, takenAt) => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic', exif }] });
    expect(await photoLibrary.pickPhotos()).toEqual([{ uri: 'file:///a.heic', takenAt }]);
  });

  test.each([
    [null, []],
    [{ assets: [{ uri: 'file:///a.jpg' }] }, [{ uri: 'file:///a.jpg', takenAt: null }]],
  ])('converts the pending result %j', async (result, expectedPhotos) => {
    getPendingResultAsync.mockResolvedValue(result);
    expect(await photoLibrary.takePendingPhotos()).toEqual(expectedPhotos);
  });

  test('throws a pending error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'No such file' });
    await expect(photoLibrary.takePendingPhotos()).rejects.toThrow('ERR_READ');
  });
});
