import type { ComponentType, ReactNode } from 'react';
import type { Size } from '../domain/drawing/geometry';

export interface CaptureRequest {
  pixelSize: Size;
  format: 'jpg' | 'png';
  /** An image that fills the image behind `children`. */
  backgroundUri?: string;
  /** Must fill their parent, whose size in points depends on the screen's pixel ratio. */
  children: ReactNode;
}

export interface ViewCaptureProps extends CaptureRequest {
  onCapture(bytes: Uint8Array): void;
  onError(error: unknown): void;
}

/** Renders its content invisibly and, once the background has loaded, encodes it as a file. */
export type ViewCapture = ComponentType<ViewCaptureProps>;
