import fc from 'fast-check';
import type { TextMark } from '../drawing/marks';
import {
  mirrorPhoto,
  NO_PHOTO_EDITS,
  rotatePhoto,
  type Orientation,
  type PhotoEdits,
} from './photoEdits';

const ORIGINAL_SIZE = { width: 4000, height: 3000 };
const MARK: TextMark = {
  id: 'a',
  kind: 'text',
  color: 'red',
  size: 40,
  text: 'Riss',
  x: 100,
  y: 200,
};

/** Where the pixel under `MARK` ends up, by the number of quarter turns. */
function locatePixel({ isMirrored, quarterTurns }: Orientation) {
  const x = isMirrored ? 900 : 100;
  return [
    { x, y: 200 },
    { x: 550, y: x },
    { x: 1000 - x, y: 550 },
    { x: 200, y: 1000 - x },
  ][quarterTurns];
}

test('a mark stays on its pixel through any sequence of turns and mirrors', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(rotatePhoto, mirrorPhoto)), (commands) => {
      let edits: PhotoEdits = { ...NO_PHOTO_EDITS, marks: [MARK] };
      for (const applyCommand of commands) edits = applyCommand(edits, ORIGINAL_SIZE);
      expect(edits.marks).toEqual([{ ...MARK, ...locatePixel(edits) }]);
    }),
    { seed: 1 },
  );
});

test('a turned photo is mirrored left to right as it is shown', () => {
  const turned = rotatePhoto({ ...NO_PHOTO_EDITS, marks: [MARK] }, ORIGINAL_SIZE);
  expect(mirrorPhoto(turned, ORIGINAL_SIZE).marks).toMatchObject([{ x: 750 - 550, y: 100 }]);
});
