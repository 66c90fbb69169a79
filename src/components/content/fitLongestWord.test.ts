import { fitLongestWord } from './fitLongestWord';
import { estimateTextWidth } from './textWidth';

const LONG_WORD = 'Immissionsschutzmessung';

test('text that can wrap between its words keeps its size', () => {
  expect(fitLongestWord('Abnahme einer neuen Anlage', 'bodyStrong', 200, 1.5)).toBeUndefined();
});

test('a word that is wider than its box shrinks to fit', () => {
  const { fontSize } = fitLongestWord(LONG_WORD, 'bodyStrong', 260, 1.5)!;

  expect(estimateTextWidth(LONG_WORD, fontSize * 1.5)).toBeLessThanOrEqual(260);
});

test('no text shrinks below 12 points', () => {
  expect(fitLongestWord(LONG_WORD, 'bodyStrong', 50, 1.5)!.fontSize * 1.5).toBe(12);
});
