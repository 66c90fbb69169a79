import fc from 'fast-check';
import { applyKey } from './applyKey';
import { getKeypadLayout, KEYPAD_PADDING } from './keypadLayout';

test('the keypad and the inset below it cover less than 35 % of any window', () => {
  const sideArbitrary = fc.integer({ min: 280, max: 1400 });
  fc.assert(
    fc.property(sideArbitrary, sideArbitrary, fc.nat(48), (width, height, bottomInset) => {
      const { rows, keyHeight } = getKeypadLayout(width, height, bottomInset);
      return rows.length * keyHeight + 2 * KEYPAD_PADDING + bottomInset < 0.35 * height;
    }),
    { seed: 4 },
  );
});

test.each([
  [320, 568, 0],
  [360, 740, 48],
  [740, 360, 21],
  [1024, 768, 20],
])('the keys are at least 44 high at %s × %s with an inset of %s', (width, height, bottomInset) => {
  expect(getKeypadLayout(width, height, bottomInset).keyHeight).toBeGreaterThanOrEqual(44);
});

test.each([
  [['9', 'separator', '2'], '9.2'],
  [['separator', '5'], '0.5'],
  [['1', 'separator', 'separator', '5'], '1.5'],
  [['8', 'minus'], '-8'],
  [['minus', '8', 'minus'], '8'],
  [['1', '2', 'backspace'], '1'],
])('the keys %j type %s', (keys, expectedText) => {
  expect(keys.reduce(applyKey, '')).toBe(expectedText);
});
