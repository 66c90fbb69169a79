import type { AnalyzerPorts } from './analyzer';
import type {
  AppLifecycle,
  BackgroundTask,
  Biometrics,
  Clock,
  DateTimePicker,
  DeviceInfo,
  Haptics,
  SplashScreen,
} from './device';
import type { DocumentPicker, PdfMerger, PdfViewer, Printer } from './documents';
import type { SignaturePad, ViewCapture } from './drawing';
import type { HttpTransport, Network } from './network';
import type { Notifications } from './notifications';
import type { Camera, ImageProcessor, PhotoLibrary } from './photos';
import type { Links, MailComposer, Sharing } from './sharing';
import type { Cryptography, FileSystem, SecureStorage, Sqlite } from './storage';

/** Everything that the app needs from the device. An entry point builds it and hands it in. */
export interface Platform {
  analyzer: AnalyzerPorts;
  appLifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  biometrics: Biometrics;
  camera: Camera;
  clock: Clock;
  cryptography: Cryptography;
  dateTimePicker: DateTimePicker;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  http: HttpTransport;
  imageProcessor: ImageProcessor;
  links: Links;
  mailComposer: MailComposer;
  network: Network;
  notifications: Notifications;
  pdfMerger: PdfMerger;
  PdfViewer: PdfViewer;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  /** Empty if the build names none. */
  privacyPolicyUrl: string;
  secureStorage: SecureStorage;
  sharing: Sharing;
  SignaturePad: SignaturePad;
  splashScreen: SplashScreen;
  sqlite: Sqlite;
  ViewCapture: ViewCapture;
}
