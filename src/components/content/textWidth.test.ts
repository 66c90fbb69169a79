import { estimateTextWidth, getFittingFontSize } from './textWidth';

const LONG_WORD = 'Immissionsschutzmessung';

test('a word fits its box at the fitting font size', () => {
  expect(estimateTextWidth(LONG_WORD, getFittingFontSize(LONG_WORD, 260))).toBeLessThan(260);
});

test('only the longest word decides the fitting font size', () => {
  expect(getFittingFontSize(`${LONG_WORD} am Gas-Heizkessel`, 260)).toBe(
    getFittingFontSize(LONG_WORD, 260),
  );
});

test('the fitting font size is at least 12', () => {
  expect(getFittingFontSize(LONG_WORD, 50)).toBe(12);
});
