import fc from 'fast-check';
import { MAX_TEXT_LENGTH, type TextMark } from './marks';
import { layOutText } from './textLayout';

const MARK: TextMark = { id: 'a', kind: 'text', color: 'red', size: 62, text: '', x: 0, y: 0 };

test('a long text wraps between words at its full size', () => {
  const mark = { ...MARK, text: 'Reinigungsverschluss schließt nicht dicht' };
  expect(layOutText(mark, { width: 1000, height: 750 })).toMatchObject({
    lines: ['Reinigungsverschluss', 'schließt nicht dicht'],
    fontSize: 62,
  });
});

test('any text at any position stays on the canvas', () => {
  const side = fc.integer({ min: 1, max: 1000 });
  const anyText = fc.string({ minLength: 1, maxLength: MAX_TEXT_LENGTH, size: 'max' });
  fc.assert(
    fc.property(anyText, side, side, side, side, (text, x, y, width, height) => {
      const { box } = layOutText({ ...MARK, text, x, y }, { width, height });
      const margins = [box.x, box.y, width - box.x - box.width, height - box.y - box.height];
      expect(Math.min(...margins)).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});
