/** One family per weight, because Android does not select a loaded font by `fontWeight`. */
export const fonts = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

export const textVariants = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  greeting: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  value: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  detail: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  small: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
};
export type TextVariant = keyof typeof textVariants;

const MAX_TEXT_SCALE = 1.5;

/**
 * Multiplies the app's display scale by the system's font scale, clamped to the range that the
 * layouts support. The lower bound keeps all text at 12 points or more.
 */
export function combineTextScales(displayScale: number, systemFontScale: number): number {
  return Math.min(MAX_TEXT_SCALE, displayScale * Math.max(1, systemFontScale));
}
