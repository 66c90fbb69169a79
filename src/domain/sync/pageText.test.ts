import { parsePage, serializeRows } from './pageText';
import type { PullResponse } from './protocol';

const PAGE: PullResponse = {
  changes: {
    unit: { fields: ['id', 'notes'], rows: [['a', 'First line\n[[second line]]\n']] },
    visit: { fields: ['id', 'tasks'], rows: [['b', ['sweep']]] },
  },
  removed: { contact: ['c'] },
  since: '2027-01-08T09:30:00.412Z',
  more: false,
  epoch: 'epoch',
};
const TEXT_PAGE = { ...PAGE, ...serializeRows(PAGE) };
const TEXT = JSON.stringify(PAGE).replace(/"rows":(.*?)}/g, '"rows":\n$1\n}');

test('reads rows that stand on a line of their own', () => {
  expect(parsePage(TEXT)).toEqual(TEXT_PAGE);
});

test('such rows keep the very text that was sent', () => {
  expect(parsePage(TEXT.replace('"b"', '1.0'))?.changes.visit?.rows).toBe('[[1.0,["sweep"]]]');
});

test.each([0, 2])('reads a page that is indented by %i spaces', (indentation) => {
  expect(parsePage(JSON.stringify(PAGE, null, indentation))).toEqual(TEXT_PAGE);
});

test.each([
  ['HTML', '<html>Hotel</html>'],
  ['other JSON', '{}'],
  ['a truncated page', TEXT.slice(0, TEXT.lastIndexOf('\n'))],
])('%s is no page', (_description, text) => {
  expect(parsePage(text)).toBeNull();
});
