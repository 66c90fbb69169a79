import type { ViewProps } from 'react-native';
import { clampNumber } from '../../domain/numbers/clampNumber';
import type { Tone } from '../../theme';

export interface ProgressProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
}

/** NaN, the progress of 0 out of 0, counts as 0. */
export function clampProgress(progress: number): number {
  return clampNumber(progress || 0, 0, 1);
}

export function getProgressAccessibility(progress: number, label: string): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
