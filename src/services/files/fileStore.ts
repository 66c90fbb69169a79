import type { EntityName } from '../../domain/entities/registry';
import type { FileExtension } from '../../domain/files/fileKey';

/** A file key with the record that grants access to it. */
export interface FileReference {
  entity: EntityName;
  recordId: string;
  fileKey: string;
}

/** One user's photos and PDFs. */
export interface FileStore {
  /** Stores `bytes` durably and returns their key. Writing it to a record queues the upload. */
  saveFile(bytes: Uint8Array, extension: FileExtension): Promise<string>;
  /** Downloads the file first if it is not on the device, or throws `fileUnavailable`. */
  readFile(reference: FileReference): Promise<Uint8Array>;
  /** Like `readFile`, but returns a URI for image views and native modules. */
  resolveUri(reference: FileReference): Promise<string>;
}
