import type { AnalyzerPorts } from './analyzerPorts';
import type { AppLifecycle } from './appLifecycle';
import type { BackgroundTask } from './backgroundTask';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceInfo } from './deviceInfo';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { MailComposer } from './mailComposer';
import type { MediaPorts } from './mediaPorts';
import type { HttpTransport, Network } from './network';
import type { Notifications } from './notifications';
import type { PdfViewer } from './pdfViewer';
import type { Printer } from './printer';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { SplashScreen } from './splashScreen';
import type { Sqlite } from './sqlite';

/** Everything that the app needs from the device. An entry point builds it and hands it in. */
export interface Platform {
  analyzer: AnalyzerPorts;
  appLifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  biometrics: Biometrics;
  clock: Clock;
  cryptography: Cryptography;
  dateTimePicker: DateTimePicker;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  http: HttpTransport;
  links: Links;
  mailComposer: MailComposer;
  media: MediaPorts;
  network: Network;
  notifications: Notifications;
  PdfViewer: PdfViewer;
  printer: Printer;
  secureStorage: SecureStorage;
  sharing: Sharing;
  splashScreen: SplashScreen;
  sqlite: Sqlite;
}
