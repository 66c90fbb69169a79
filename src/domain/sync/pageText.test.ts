import { COLUMN_SEPARATOR, parsePage, toJsonRows, VALUE_SEPARATOR } from './pageText';

const NOTES = `\n[[a${VALUE_SEPARATOR}b${COLUMN_SEPARATOR}c]]\n`;
const FIELDS = ['id', 'notes', 'tasks'];
const COLUMNS = [
  ['a', 'b'],
  [NOTES, null],
  [[], ['sweep', 'survey']],
];
const ROWS = JSON.stringify([
  ['a', NOTES, []],
  ['b', null, ['sweep', 'survey']],
]);
const POSITION = { removed: { contact: ['c'] }, since: '2027-01-08T09:30:00.412Z', more: false };

function buildPageText(columns: unknown[][]): string {
  const columnsText = columns
    .map((column) => column.map((value) => JSON.stringify(value)).join(VALUE_SEPARATOR))
    .join(COLUMN_SEPARATOR);
  const page = { changes: { appointment: { fields: FIELDS, columns: 'COLUMNS' } }, ...POSITION };
  return JSON.stringify(page).replace('"COLUMNS"', `\n[[${columnsText}]]\n`);
}

const TEXT = buildPageText(COLUMNS);
const readRows = (text: string) => toJsonRows(parsePage(text)!.changes.appointment!);

test("reads a page's position and removals", () => {
  expect(parsePage(TEXT)).toMatchObject(POSITION);
});

test('turns columns that stand on a line of their own into rows', () => {
  expect(readRows(TEXT)).toEqual({ fields: FIELDS, rows: ROWS, sharedValues: new Map() });
});

test('their values keep the very text that was sent', () => {
  expect(readRows(TEXT.replace('"b"', '1.0')).rows).toContain('[1.0,null');
});

test('takes a value that all records share out of the rows, except the id', () => {
  expect(readRows(buildPageText([['a'], [null], [['sweep']]]))).toEqual({
    fields: ['id'],
    rows: '[["a"]]',
    sharedValues: new Map(Object.entries({ notes: 'null', tasks: '["sweep"]' })),
  });
});

test.each([
  [12, 1],
  [1, 12],
])('the values %i and %i are not shared, though one begins the other', (first, second) => {
  const columns = [
    ['a', 'b'],
    [first, second],
    [null, null],
  ];
  expect(readRows(buildPageText(columns)).rows).toBe(`[["a",${first}],["b",${second}]]`);
});

test.each([0, 2])('reads a page that is indented by %i spaces', (indentation) => {
  expect(readRows(JSON.stringify(JSON.parse(TEXT), null, indentation)).rows).toBe(ROWS);
});

test.each([
  ['HTML', '<html>Hotel</html>'],
  ['other JSON', '{}'],
  ['a truncated page', TEXT.slice(0, TEXT.lastIndexOf('\n'))],
])('%s is no page', (_description, text) => {
  expect(parsePage(text)).toBeNull();
});
