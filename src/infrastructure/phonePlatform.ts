import { getAdapter } from 'axios';
import type { Platform } from '../ports/platform';
import { createAnalyzerPorts } from './analyzerPorts';
import { appLifecycle } from './appLifecycle';
import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { clock } from './clock';
import { cryptography } from './cryptography';
import { dateTimePicker } from './dateTimePicker';
import { deviceInfo } from './deviceInfo';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { links } from './links';
import { mailComposer } from './mailComposer';
import { createMediaPorts } from './mediaPorts';
import { network } from './network';
import { createNotifications } from './notifications';
import { PdfViewer } from './PdfViewer';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSplashScreen } from './splashScreen';
import { sqlite } from './sqlite';

export function createPhonePlatform(defaultServerUrl: string): Platform {
  return {
    analyzer: createAnalyzerPorts(),
    appLifecycle,
    backgroundTask,
    biometrics,
    clock,
    cryptography,
    dateTimePicker,
    deviceInfo,
    documentPicker,
    fileSystem,
    haptics,
    http: {
      allowedProtocols: ['https:'],
      defaultServerUrl,
      adapter: (config) => getAdapter('xhr')(config),
    },
    links,
    mailComposer,
    media: createMediaPorts(),
    network,
    notifications: createNotifications(),
    PdfViewer,
    printer,
    secureStorage,
    sharing,
    splashScreen: createSplashScreen(),
    sqlite,
  };
}
