import type { Verdict } from '../../domain/measurement/assess';
import type { Tone } from '../../theme';

export const VERDICT_TONES: Record<Verdict, Tone> = {
  pass: 'good',
  fail: 'bad',
  incomplete: 'warning',
};
