import type { InkColor, Stamp } from '../../domain/drawing/marks';

// Part of the image, and so the same in the light and the dark theme.
export const PAPER_COLOR = '#FFFFFF';
export const GRID_COLOR = '#E9E6E2';
export const ERASER_COLOR = 'rgba(140, 132, 124, 0.45)';

export const INK_VALUES: Record<InkColor, string> = {
  black: '#1C1917',
  white: '#FFFFFF',
  red: '#E11D2E',
  yellow: '#FFD60A',
  blue: '#1D4ED8',
  green: '#047857',
};

/** The outline that keeps a text in `color` readable on any photo. */
export function getContrastingInk(color: InkColor): string {
  return color === 'white' || color === 'yellow' ? INK_VALUES.black : INK_VALUES.white;
}

/** The side of the grid of `STAMP_PATHS`, which is also that of an icon. */
export const STAMP_GRID = 24;

export const STAMP_PATHS: Record<Stamp, string> = {
  chimney: 'M3 3h18v18H3ZM12 7a5 5 0 0 1 0 10 5 5 0 0 1 0-10ZM8.5 8.5l7 7M15.5 8.5l-7 7',
  roofWindow: 'M5 2h14v20H5ZM12 2v20M5 12h14',
  hatch: 'M3 3h18v18H3ZM3 3l9 18M21 3l-9 18',
  northArrow: 'M12 9l5 14-5-3.5L7 23ZM10 6.5v-5M10 1.5l4 5M14 6.5v-5',
};
