import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

const APPLICATION_ID = 'de.kehrtag.kehrtag';

const PERMISSION_TEXTS = {
  en: {
    NSBluetoothAlwaysUsageDescription: 'Kehrtag reads measurements from your flue-gas analyzer.',
    NSCameraUsageDescription: 'Kehrtag photographs installations and scans analyzer codes.',
    NSFaceIDUsageDescription: 'Kehrtag uses Face ID to unlock your customer data.',
    NSLocalNetworkUsageDescription: 'Kehrtag syncs with a server in your office network.',
    NSPhotoLibraryAddUsageDescription: 'Kehrtag saves a sketch that you share to your photos.',
    NSPhotoLibraryUsageDescription: 'Kehrtag adds the photos you choose to an installation.',
  },
  de: {
    NSBluetoothAlwaysUsageDescription: 'Kehrtag übernimmt Messwerte aus Ihrem Abgasmessgerät.',
    NSCameraUsageDescription: 'Kehrtag fotografiert Anlagen und scannt QR-Codes von Messgeräten.',
    NSFaceIDUsageDescription: 'Kehrtag entsperrt Ihre Kundendaten mit Face ID.',
    NSLocalNetworkUsageDescription: 'Kehrtag gleicht Daten mit einem Server in Ihrem Büronetz ab.',
    NSPhotoLibraryAddUsageDescription: 'Kehrtag sichert eine geteilte Skizze in Ihren Fotos.',
    NSPhotoLibraryUsageDescription: 'Kehrtag ordnet die gewählten Fotos einer Anlage zu.',
  },
};

// Expo's template or a library declares these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_APP_BADGE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

// The Gradle dependencies of expo-notifications and expo-application declare these for remote
// push, install tracking and the badges of various launchers.
const UNUSED_VENDOR_PERMISSIONS = [
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function checkUrlVariable(name: string): void {
  const url = process.env[name];
  if (url && !url.startsWith('https://')) {
    throw new Error(`${name} must start with https://, but is ${url}`);
  }
}

/** All notifications are local, but expo-notifications always adds Apple's push entitlement. */
function removePushEntitlement(appConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(appConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

const config: ExpoConfig = {
  name: 'Kehrtag',
  slug: 'kehrtag',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  // The analyzer apps answer to the application id, or to its last part.
  scheme: ['kehrtag', `testoapp+${APPLICATION_ID}`, 'testoapp+kehrtag'],
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      LSApplicationQueriesSchemes: ['tel'],
      // A development build loads its bundle from Metro in the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#4E3629' },
    allowBackup: false,
    blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...UNUSED_VENDOR_PERMISSIONS],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    // iOS 27 ends an app that was built with Xcode 27 and lacks the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#EA7600' }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#141210' },
      },
    ],
    'expo-sqlite',
    ['react-native-ble-plx', { neverForLocation: true }],
  ],
};

checkUrlVariable('EXPO_PUBLIC_SERVER_URL');
checkUrlVariable('EXPO_PUBLIC_PRIVACY_POLICY_URL');

export default removePushEntitlement(config);
