import { appLifecycle } from '../src/infrastructure/appLifecycle';
import { clock } from '../src/infrastructure/clock';
import { cryptography } from '../src/infrastructure/cryptography';
import { deviceInfo } from '../src/infrastructure/deviceInfo';
import { documentPicker } from '../src/infrastructure/documentPicker';
import type { Platform } from '../src/ports/platform';
import { version } from '../package.json';
import { createPreviewAnalyzerPorts } from './standIns/analyzerPorts';
import { backgroundTask } from './standIns/backgroundTask';
import { biometrics } from './standIns/biometrics';
import { dateTimePicker } from './standIns/dateTimePicker';
import { fileSystem } from './standIns/fileSystem';
import { links } from './standIns/links';
import { mailComposer } from './standIns/mailComposer';
import { createPreviewMediaPorts } from './standIns/mediaPorts';
import { http, network } from './standIns/network';
import { notifications } from './standIns/notifications';
import { PdfViewer } from './standIns/PdfViewer';
import { printer } from './standIns/printer';
import { secureStorage } from './standIns/secureStorage';
import { sharing } from './standIns/sharing';
import { sqlite } from './standIns/sqlite';

export function createPreviewPlatform(): Platform {
  return {
    analyzer: createPreviewAnalyzerPorts(),
    appLifecycle,
    backgroundTask,
    biometrics,
    clock,
    cryptography,
    dateTimePicker,
    deviceInfo: { ...deviceInfo, modelName: 'Browser', appVersion: version },
    documentPicker,
    fileSystem,
    haptics: { playTap() {}, playSuccess() {} },
    http,
    links,
    mailComposer,
    media: createPreviewMediaPorts(),
    network,
    notifications,
    PdfViewer,
    printer,
    secureStorage,
    sharing,
    splashScreen: { hideSplash() {} },
    sqlite,
  };
}
