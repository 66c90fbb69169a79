import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { excludeDataFromBackups } from './backupExclusion';

test('the document directory is excluded from backups, where the platform needs that', async () => {
  await excludeDataFromBackups();
  expect(jest.mocked(BlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(
    Platform.select({ ios: [['/app/Documents']], android: [] }),
  );
});
