import { formatColumn, formatPageColumn, parsePage, VALUE_SEPARATOR } from './pageText';
import type { EntityColumns } from './protocol';

const FIELDS = ['id', 'notes', 'tasks'];
const COLUMNS = [
  ['a', 'b'],
  [`\r[a${VALUE_SEPARATOR}b]\r`, null],
  [[], ['sweep', 'survey']],
].map(formatColumn);
const POSITION = { removed: { contact: ['c'] }, since: '2027-01-08T09:30:00.412Z', more: false };

function buildPageText(columns: string[]): string {
  const page = { changes: { appointment: { fields: FIELDS, columns: 'COLUMNS' } }, ...POSITION };
  return JSON.stringify(page).replace('"COLUMNS"', `[${columns.map(formatPageColumn).join()}]`);
}

const TEXT = buildPageText(COLUMNS);
const readColumns = (text: string) =>
  (parsePage(text)!.changes.appointment as EntityColumns).columns;

test("reads a page's position and removals", () => {
  expect(parsePage(TEXT)).toMatchObject(POSITION);
});

test('reads the text of each column', () => {
  expect(parsePage(TEXT)?.changes).toEqual({ appointment: { fields: FIELDS, columns: COLUMNS } });
});

test('a value keeps the very text that was sent', () => {
  expect(readColumns(buildPageText(['[1.0]']))).toEqual(['[1.0]']);
});

test.each([null, 'a', ['sweep', 'survey']].map((value) => [value]))(
  'a page holds the value %j once if all records have it',
  (value) => {
    const text = buildPageText([formatColumn([value, value, value])]);
    expect(readColumns(text)).toEqual([formatColumn([value])]);
  },
);

test.each([
  [12, 1],
  [1, 12],
])('the values %i and %i are not shared, though one begins the other', (first, second) => {
  const column = formatColumn([first, second]);
  expect(readColumns(buildPageText([column]))).toEqual([column]);
});

test.each([0, 2])('reads a page that is indented by %i spaces', (indentation) => {
  expect(readColumns(JSON.stringify(JSON.parse(TEXT), null, indentation))).toEqual(COLUMNS);
});

test.each([
  ['HTML', '<html>Hotel</html>'],
  ['other JSON', '{}'],
  ['a truncated page', TEXT.slice(0, TEXT.lastIndexOf('\r'))],
])('%s is no page', (_description, text) => {
  expect(parsePage(text)).toBeNull();
});
