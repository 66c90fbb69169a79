import { darkPalette, lightPalette, TONE_COLORS, type ColorName } from './palettes';

const SURFACES: ColorName[] = ['page', 'card', 'field', 'focusedField'];
const TEXT_COLORS: ColorName[] = [
  'text',
  'heading',
  'secondaryText',
  'accentText',
  'good',
  'warning',
  'bad',
];

const COLOR_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...Object.values(TONE_COLORS).flatMap(({ text, wash }): ColorName[][] => [
    [text, wash],
    ['secondaryText', wash],
    ['accentText', wash],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimaryMuted', 'tabBar'],
  ['onAccent', 'accent'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(hexColors: string[]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('text in the %s palette has a contrast of at least 4.5', (_name, palette) => {
  const failingPairs = COLOR_PAIRS.filter(
    (pair) => !(getContrast(pair.map((name) => palette[name])) >= 4.5),
  );
  expect(failingPairs).toEqual([]);
});
