import type { ComponentType, Ref } from 'react';
import type { Size } from '../domain/drawing/geometry';
import type { Orientation } from '../domain/photos/photoEdits';

export interface CameraHandle {
  /** Returns the URI of a file in the cache. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** `takePhoto` fails until this has been called. */
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Never shows the system's prompt. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the rear camera's 4:3 image. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** The size is in pixels. */
export interface SizedImage extends Size {
  uri: string;
}

export interface ImageProcessor {
  /**
   * Writes a JPEG to the cache: the image at `uri`, upright whatever its EXIF data says, then
   * reduced to at most `maxSide` pixels, then put into `orientation`.
   */
  renderJpeg(uri: string, maxSide: number, orientation?: Orientation): Promise<SizedImage>;
}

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
