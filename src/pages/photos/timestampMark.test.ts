import { isTimestampMark } from './timestampMark';

const TAKEN_AT = new Date('2027-03-10T09:05').toISOString();
const MARK = { id: 'stamp', kind: 'text', color: 'white', size: 30, x: 0, y: 0 } as const;

test.each([
  ['10.03.2027, 09:05', true],
  ['10/03/2027, 09:05', true],
  ['11.03.2027, 09:05', false],
])('the text %j is the timestamp: %s', (text, expected) => {
  expect(isTimestampMark({ ...MARK, text }, TAKEN_AT)).toBe(expected);
});
