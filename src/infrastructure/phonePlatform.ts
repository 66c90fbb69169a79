import type { AnalyzerPorts } from '../ports/analyzer';
import type { Platform } from '../ports/platform';
import { appLifecycle } from './appLifecycle';
import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { createBluetoothRadio } from './bluetoothRadio';
import { camera } from './camera';
import { clock } from './clock';
import { cryptography } from './cryptography';
import { dateTimePicker } from './dateTimePicker';
import { deviceInfo } from './deviceInfo';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { httpAdapter } from './httpAdapter';
import { imageProcessor } from './imageProcessor';
import { links } from './links';
import { mailComposer } from './mailComposer';
import { network } from './network';
import { createNotifications } from './notifications';
import { pdfMerger } from './pdfMerger';
import { PdfViewer } from './PdfViewer';
import { photoLibrary } from './photoLibrary';
import { printer } from './printer';
import { QrDecoder } from './QrDecoder';
import { QrViewfinder, requestCameraPermission } from './QrViewfinder';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { createSplashScreen } from './splashScreen';
import { sqlite } from './sqlite';
import { ViewCapture } from './ViewCapture';

interface BuildSettings {
  defaultServerUrl: string;
  privacyPolicyUrl: string;
}

export function createPhonePlatform({
  defaultServerUrl,
  privacyPolicyUrl,
}: BuildSettings): Platform {
  return {
    analyzer: createAnalyzerPorts(),
    appLifecycle,
    backgroundTask,
    biometrics,
    camera,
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
      adapter: httpAdapter,
    },
    imageProcessor,
    links,
    mailComposer,
    network,
    notifications: createNotifications(),
    pdfMerger,
    PdfViewer,
    photoLibrary,
    printer,
    privacyPolicyUrl,
    secureStorage,
    sharing,
    SignaturePad,
    splashScreen: createSplashScreen(),
    sqlite,
    ViewCapture,
  };
}

function createAnalyzerPorts(): AnalyzerPorts {
  return {
    bluetooth: createBluetoothRadio(),
    qrScanner: {
      requestPermission: requestCameraPermission,
      Viewfinder: QrViewfinder,
      Decoder: QrDecoder,
    },
  };
}
