/** Files of the app. A `path` is relative to its document directory, which iOS can move. */
export interface FileSystem {
  /** Creates missing directories, writes a temporary file and renames it to `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** The file must exist. */
  appendToFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces a file at `destinationPath`, whose directory must exist. */
  moveFile(path: string, destinationPath: string): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than `maxBytes` at the end of the file. */
  readRange(path: string, offset: number, maxBytes: number): Promise<Uint8Array>;
  /** Null if the file is missing. */
  getFileSize(path: string): Promise<number | null>;
  hasFile(path: string): Promise<boolean>;
  /** Does nothing if the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Returns the names of the files in a directory, or none if it is missing. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** A URI for image views and native modules. It is valid until the app restarts. */
  resolveUri(path: string): Promise<string>;
  /** Reads a file that a native module produced, such as a photo or a picked document. */
  readUri(uri: string): Promise<Uint8Array>;
  /** Writes a file to the cache under the name that a recipient sees, and returns its URI. */
  writeCacheFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Deletes those files, and the copies that the camera, the pickers and the printer leave. */
  clearCache(modifiedBefore?: Date): Promise<void>;
}

/** Small values in the device's keychain or keystore. Keys match `[A-Za-z0-9._-]+`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null | Uint8Array;

/** One connection. The caller manages transactions, and runs one statement at a time. */
export interface SqliteConnection {
  /** Runs one statement and returns its rows, if any. */
  executeQuery<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqliteConnection>;
}

export interface Cryptography {
  createUuid(): string;
  /** `byteCount` bytes from the system's secure generator, in lower-case hex. */
  createRandomHex(byteCount: number): string;
  /** Returns the digest in lower-case hex. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
