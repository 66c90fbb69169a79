import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/**
 * Keeps the document directory, with the databases, photos and PDFs, out of iCloud and computer
 * backups. On Android, `allowBackup` in the app's config does that.
 */
export async function excludeDataFromBackups(): Promise<void> {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);
}
