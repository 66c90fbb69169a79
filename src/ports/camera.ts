import type { ComponentType, Ref } from 'react';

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
