import { getAdapter } from 'axios';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { mergePdfs } from '../../src/domain/documents/mergePdfs';
import { clock } from '../../src/infrastructure/clock';
import type { Platform } from '../../src/ports/platform';
import type { SecureStorage } from '../../src/ports/storage';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createMigratedSqlite } from './nodeSqlite';

const doNothing = async () => {};
const renderNothing = () => null;
const ignoreSubscription = () => () => {};

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/**
 * An online phone in the foreground, for Node and jest-expo tests. Storage, SQLite and HTTP work.
 * The other ports do nothing: a test overrides those that it examines.
 */
export function createTestPlatform(overrides: Partial<Platform> = {}): Platform {
  return {
    analyzer: {} as Platform['analyzer'],
    appLifecycle: { isInForeground: () => true, subscribe: ignoreSubscription },
    backgroundTask: { setHandler: doNothing, scheduleTask: doNothing, cancelTask: doNothing },
    biometrics: { isAvailable: async () => false, authenticateUser: async () => false },
    camera: {} as Platform['camera'],
    clock,
    cryptography: {
      createUuid: () => randomUUID(),
      createRandomHex: (byteCount) => randomBytes(byteCount).toString('hex'),
      computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    },
    dateTimePicker: { presentation: 'inline', Picker: renderNothing },
    deviceInfo: {
      modelName: 'Test phone',
      appVersion: '1.0.0',
      getLanguageTags: () => ['en-GB'],
    },
    documentPicker: { pickDocument: async () => null },
    fileSystem: createMemoryFileSystem(),
    haptics: { playTap: doNothing, playSuccess: doNothing },
    http: {
      allowedProtocols: ['https:', 'http:'],
      defaultServerUrl: '',
      adapter: (config) => getAdapter('http')(config),
    },
    imageProcessor: {} as Platform['imageProcessor'],
    links: { openUrl: doNothing, openAppSettings: doNothing, subscribe: ignoreSubscription },
    mailComposer: { isAvailable: async () => false, composeMail: async () => 'cancelled' },
    network: {
      isOnline: async () => true,
      isOnWifi: async () => false,
      subscribe: ignoreSubscription,
    },
    notifications: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      showNotification: doNothing,
      subscribe: ignoreSubscription,
    },
    pdfMerger: {
      Host: renderNothing,
      mergePdfs: (pdfs) => mergePdfs(pdfs.length, async (index) => pdfs[index]!),
    },
    PdfViewer: renderNothing,
    photoLibrary: { pickPhotos: async () => [], takePendingPhotos: async () => [] },
    // The result holds the HTML, so that a test can read what was printed.
    printer: { renderPdf: async (html) => Buffer.from(`%PDF-1.7\n${html}`), printPdf: doNothing },
    privacyPolicyUrl: '',
    secureStorage: createMemoryStorage(),
    sharing: { shareFile: doNothing, shareText: doNothing },
    SignaturePad: renderNothing,
    splashScreen: { hideSplash: doNothing },
    sqlite: createMigratedSqlite(),
    ViewCapture: renderNothing,
    ...overrides,
  };
}
