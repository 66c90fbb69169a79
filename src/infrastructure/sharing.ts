import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../ports/sharing';

export const sharing: Sharing = {
  shareFile: (file) => shareAsync(file.uri, { mimeType: file.mediaType, dialogTitle: file.title }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
