import type { ComponentType } from 'react';
import type { Point } from '../domain/drawing/geometry';

export interface SignaturePadProps {
  inkColor: string;
  strokeWidth: number;
  /** Reports a finished stroke in the pad's own coordinates, whatever its parents' rotation. */
  onStroke(points: Point[]): void;
}

/** A transparent surface that fills its parent. Mounting it again clears its ink. */
export type SignaturePad = ComponentType<SignaturePadProps>;
