import { version } from '../package.json';
import { appLifecycle } from '../src/infrastructure/appLifecycle';
import { camera } from '../src/infrastructure/camera';
import { cryptography } from '../src/infrastructure/cryptography';
import { deviceInfo } from '../src/infrastructure/deviceInfo';
import { documentPicker } from '../src/infrastructure/documentPicker';
import { pdfMerger } from '../src/infrastructure/pdfMerger';
import { photoLibrary } from '../src/infrastructure/photoLibrary';
import { ViewCapture } from '../src/infrastructure/ViewCapture';
import type { Platform } from '../src/ports/platform';
import { createPreviewAnalyzerPorts } from './standIns/analyzerPorts';
import { backgroundTask } from './standIns/backgroundTask';
import { biometrics } from './standIns/biometrics';
import { clock } from './standIns/clock';
import { dateTimePicker } from './standIns/dateTimePicker';
import { fileSystem } from './standIns/fileSystem';
import { imageProcessor } from './standIns/imageProcessor';
import { links } from './standIns/links';
import { http, network } from './standIns/network';
import { notifications } from './standIns/notifications';
import { PdfViewer } from './standIns/PdfViewer';
import { printer } from './standIns/printer';
import { secureStorage } from './standIns/secureStorage';
import { mailComposer, sharing } from './standIns/sharing';
import { SignaturePad } from './standIns/SignaturePad';
import { sqlite } from './standIns/sqlite';

export function createPreviewPlatform(): Platform {
  return {
    analyzer: createPreviewAnalyzerPorts(),
    appLifecycle,
    backgroundTask,
    biometrics,
    camera,
    clock,
    cryptography,
    dateTimePicker,
    deviceInfo: { ...deviceInfo, modelName: 'Browser', appVersion: version },
    documentPicker,
    fileSystem,
    haptics: { playTap() {}, playSuccess() {} },
    http,
    imageProcessor,
    links,
    mailComposer,
    network,
    notifications,
    pdfMerger,
    PdfViewer,
    photoLibrary,
    printer,
    privacyPolicyUrl: 'https://kehrtag.example/privacy',
    secureStorage,
    sharing,
    SignaturePad,
    splashScreen: { hideSplash() {} },
    sqlite,
    ViewCapture,
  };
}
