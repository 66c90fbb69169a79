import { combineTextScales } from './typography';

test.each([
  [1.2, 1, 1.2],
  [1.2, 1.1, 1.32],
  [1.5, 2, 1.5],
  [1, 0.8, 1],
])('display scale %d and system font scale %d give %d', (displayScale, systemScale, expected) => {
  expect(combineTextScales(displayScale, systemScale)).toBeCloseTo(expected);
});
