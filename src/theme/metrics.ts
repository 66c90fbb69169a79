import { Platform } from 'react-native';

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  gutter: Platform.OS === 'ios' ? 22 : 18,
};
export type SpacingName = keyof typeof spacing;

export const radii = { well: 12, card: 16, summary: 22, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  field: 52,
  button: 56,
  wideLayout: 768,
  minListWidth: 376,
  maxContentWidth: 900,
  maxSheetWidth: 560,
};

export const floatingShadow = '0 8px 20px rgba(29, 29, 27, 0.22)';
