import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../ports/documents';

export const documentPicker: DocumentPicker = {
  async pickDocument(mediaTypes) {
    const { assets } = await getDocumentAsync({
      type: [...mediaTypes],
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    return asset ? { name: asset.name, uri: asset.uri, sizeInBytes: asset.size ?? null } : null;
  },
};
