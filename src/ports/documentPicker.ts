export interface PickedDocument {
  name: string;
  /** For `FileSystem.readUri`. */
  uri: string;
  /** Null if the file's provider reports no size. */
  sizeInBytes: number | null;
}

export interface DocumentPicker {
  /** Returns null if the user cancels. */
  pickDocument(mediaTypes: readonly string[]): Promise<PickedDocument | null>;
}
