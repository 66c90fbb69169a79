import type { ComponentType, ReactNode } from 'react';
import type { Point, Size } from '../domain/drawing/geometry';

export interface SignaturePadProps {
  inkColor: string;
  strokeWidth: number;
  /** Reports all strokes since mounting, in the pad's own coordinates however it is turned. */
  onChange(strokes: Point[][]): void;
}

/** A transparent surface that fills its parent. Mounting it again clears its ink. */
export type SignaturePad = ComponentType<SignaturePadProps>;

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
