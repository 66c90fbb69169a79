import { nativeApplicationVersion } from 'expo-application';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { DeviceInfo } from '../ports/device';

export const deviceInfo: DeviceInfo = {
  modelName: modelName ?? Platform.OS,
  appVersion: nativeApplicationVersion ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};
