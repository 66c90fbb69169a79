import type { ComponentType } from 'react';
import type { Point } from '../domain/drawing/geometry';

export interface SignaturePadProps {
  inkColor: string;
  strokeWidth: number;
  /** Reports all strokes since mounting, in the pad's own coordinates however it is turned. */
  onChange(strokes: Point[][]): void;
}

/** A transparent surface that fills its parent. Mounting it again clears its ink. */
export type SignaturePad = ComponentType<SignaturePadProps>;
