import type { FileExtension } from '../../domain/files/fileKey';
import type { FileReference } from '../../domain/sync/protocol';

export type { FileReference };

/** One user's photos and PDFs. */
export interface FileStore {
  /** Stores `bytes` durably and returns their key. Writing it to a record queues the upload. */
  saveFile(bytes: Uint8Array, extension: FileExtension): Promise<string>;
  /**
   * Downloads the file first if it is not on the device, or throws `fileUnavailable`. A download
   * writes to the database, so it would deadlock inside `Store.write`.
   */
  readFile(reference: FileReference): Promise<Uint8Array>;
  /** Like `readFile`, but returns a URI for image views and native modules. */
  resolveUri(reference: FileReference): Promise<string>;
}

/** What the sync engine needs beyond that. */
export interface SyncedFileStore extends FileStore {
  /** Null if the file is not on the device. */
  readLocalFile(fileKey: string): Promise<Uint8Array | null>;
  /** Does nothing if the file is on the device. Throws the API client's errors. */
  downloadFile(reference: FileReference, signal?: AbortSignal): Promise<void>;
  /** Deletes the files whose records have left the device or no longer refer to them. */
  deleteUnusedFiles(): Promise<void>;
  /** Deletes every file that does not wait for its upload. */
  deleteUploadedFiles(): Promise<void>;
}
