// Import this before the app. It makes those native modules work whose jest-expo mocks do nothing.
import { Dimensions, Image } from 'react-native';
import './nativeNetworking';
import { nativeSqlite } from './nativeSqlite';
import { nativeTaskModules } from './nativeTasks';

export const WINDOW_SIZE = { width: 390, height: 844 };
const IMAGE_SIZE = { width: 640, height: 480 };
const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const secureValues = new Map<string, string>();

function createManipulatorContext(uri: string) {
  const image = { ...IMAGE_SIZE, saveAsync: async () => ({ ...IMAGE_SIZE, uri }), release() {} };
  return { renderAsync: async () => image, resize() {}, release() {} };
}

Object.assign(globalThis.expo.modules, {
  ...nativeTaskModules,
  ExpoSQLite: nativeSqlite,
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => secureValues.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void secureValues.set(key, value),
  },
  ExpoCamera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  ExpoImageManipulator: { manipulate: createManipulatorContext },
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoPrint: {
    async printToFileAsync({ html }: { html: string }) {
      const { File, Paths } = jest.requireActual('expo-file-system');
      const file = new File(Paths.cache, 'printed.pdf');
      file.write(`%PDF-1.7\n${html}`);
      return { uri: file.uri };
    },
  },
});

// jest-expo prefers the empty mock that expo-crypto ships to one in `expo.modules`.
jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID, subtle } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues,
    randomUUID,
    digest: subtle.digest.bind(subtle),
  };
});

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

// jest-expo's mock of the native image loader has an outdated signature.
Image.getSize = async (_uri, reportSize) => reportSize(IMAGE_SIZE.width, IMAGE_SIZE.height);

Dimensions.set({ window: { ...WINDOW_SIZE, scale: 3, fontScale: 1 } });
for (const name of INTL_APIS_MISSING_IN_HERMES) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(globalThis, 'crypto');
