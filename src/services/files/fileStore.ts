import type { FileChunk } from '../../api/fileApi';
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

export interface ChunkResult {
  byteCount: number;
  isComplete: boolean;
}

/** What the sync engine needs beyond that. */
export interface SyncedFileStore extends FileStore {
  /** Null if the file is not on the device. */
  readChunk(fileKey: string, offset: number, maxBytes: number): Promise<FileChunk | null>;
  /** Continues the download, unless the file is on the device. Throws the API client's errors. */
  downloadChunk(
    reference: FileReference,
    maxBytes: number,
    signal?: AbortSignal,
  ): Promise<ChunkResult>;
  /** Writes the sizes of new files, and today's date for those opened since the last call. */
  saveUsage(): Promise<void>;
  /** Deletes files that the server holds, unless they were opened since `saveUsage`. */
  evictFiles(fileKeys: string[]): Promise<void>;
  /** Deletes old cache files, and the partial downloads that none of `neededKeys` will continue. */
  deleteTemporaryFiles(neededKeys: string[]): Promise<void>;
  /** Deletes the files whose records have left the device or no longer refer to them. */
  deleteUnusedFiles(): Promise<void>;
  /** Deletes every file that does not wait for its upload. */
  deleteUploadedFiles(): Promise<void>;
}
