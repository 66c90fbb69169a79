export interface SharedFile {
  /** From `FileSystem.writeCacheFile`, so that the recipient sees a readable file name. */
  uri: string;
  mediaType: string;
  title: string;
}

/** The system's share sheet. Cancelling it is not an error. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
