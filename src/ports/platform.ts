import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DateTimePicker } from './dateTimePicker';
import type { FileSystem } from './fileSystem';
import type { Haptics } from './haptics';
import type { HttpTransport, Network } from './network';
import type { SecureStorage } from './secureStorage';
import type { Sqlite } from './sqlite';

/** Everything that the app needs from the device. An entry point builds it and hands it in. */
export interface Platform {
  appLifecycle: AppLifecycle;
  clock: Clock;
  cryptography: Cryptography;
  dateTimePicker: DateTimePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  http: HttpTransport;
  network: Network;
  secureStorage: SecureStorage;
  sqlite: Sqlite;
}
