import { selectSegmentLayout } from './segmentLayout';

const OPTIONS = [{ label: 'In Ordnung' }, { label: 'Ausgetauscht' }, { label: 'Defekt' }];

test.each([
  [780, 1.5, 'equal'],
  [290, 1, 'proportional'],
  [318, 1.5, 'condensed'],
  [286, 1.5, 'stacked'],
])('a width of %d at scale %d gives the layout %s', (width, scale, expected) => {
  expect(selectSegmentLayout(OPTIONS, width, scale)).toBe(expected);
});
