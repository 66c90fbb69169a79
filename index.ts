import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { excludeDataFromBackups } from './src/infrastructure/backupExclusion';
import { createPhonePlatform } from './src/infrastructure/phonePlatform';

const platform = createPhonePlatform({
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ?? '',
});

void excludeDataFromBackups();
registerRootComponent(createApp(platform));
