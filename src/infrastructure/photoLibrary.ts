import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import moment from 'moment';
import type { PhotoLibrary, PhotoSource } from '../ports/photos';

const MAX_SELECTION_COUNT = 20;

function toPhotoSource({ uri, exif }: ImagePickerAsset): PhotoSource {
  // EXIF has local time without a zone.
  const takenAt = moment(String(exif?.DateTimeOriginal), 'YYYY:MM:DD HH:mm:ss', true);
  return { uri, takenAt: takenAt.isValid() ? takenAt.toISOString() : null };
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: MAX_SELECTION_COUNT,
      exif: true,
      // With any other value of these two, the library encodes the image again.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(toPhotoSource);
  },
  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`${result.code}: ${result.message}`);
    return (result?.assets ?? []).map(toPhotoSource);
  },
};
