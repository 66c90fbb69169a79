export interface PhotoSource {
  /** For `FileSystem.readUri`. */
  uri: string;
  /** Null if the file does not say when it was taken. */
  takenAt: string | null;
}

/** The system's photo picker, which needs no permission. */
export interface PhotoLibrary {
  /** Returns no photos if the user cancels. */
  pickPhotos(): Promise<PhotoSource[]>;
  /** Returns, once, what the user picked after Android had ended the app behind the picker. */
  takePendingPhotos(): Promise<PhotoSource[]>;
}
