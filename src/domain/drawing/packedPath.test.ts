import { generateSignatureStrokes } from '../../../dev/demo/handwriting';
import { createRandom } from '../../../dev/demo/random';
import { packPath, unpackPath } from './packedPath';
import { buildSignaturePath } from './signaturePath';
import { buildStrokePath } from './strokePath';

const random = createRandom('packedPath');
const DOT = [{ x: 7.25, y: -3.14 }];
const SIGNATURES = Array.from({ length: 50 }, () => [...generateSignatureStrokes(random), DOT]);

describe.each([
  ['in whole units', SIGNATURES.map(buildSignaturePath), 5],
  ['in tenths', SIGNATURES.map((strokes) => strokes.map(buildStrokePath).join('')), 3],
])('a signature %s', (_description, paths, minimumRatio) => {
  test('is restored character for character', () => {
    expect(paths.map(packPath).map(unpackPath)).toEqual(paths);
  });

  test(`shrinks by more than a factor of ${minimumRatio}`, () => {
    const ratios = paths.map((path) => path.length / packPath(path).length);
    expect(Math.min(...ratios)).toBeGreaterThan(minimumRatio);
  });
});

test.each([
  'M40 150C90 20 140 190 220 90S400 170 560 80',
  'M0 0L10 10',
  'M1.25 1L1.25 1',
  `M1 1L${'9'.repeat(400)} 1`,
  'M',
  'no path',
])('the path %j of another form stays as it is', (path) => {
  expect([packPath(path), unpackPath(path)]).toEqual([path, path]);
});
