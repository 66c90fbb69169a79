import { COLUMN_SEPARATOR, parsePage, VALUE_SEPARATOR } from './pageText';

const NOTES = `\n[[a${VALUE_SEPARATOR}b${COLUMN_SEPARATOR}c]]\n`;
const fields = ['id', 'notes', 'tasks'];
const columns = [
  ['a', 'b'],
  [NOTES, null],
  [[], ['sweep', 'survey']],
];
const rows = JSON.stringify([
  ['a', NOTES, []],
  ['b', null, ['sweep', 'survey']],
]);
const POSITION = {
  removed: { contact: ['c'] },
  since: '2027-01-08T09:30:00.412Z',
  more: false,
  epoch: 'epoch',
};
const SENT_PAGE = { changes: { appointment: { fields, columns } }, ...POSITION };
const PARSED_PAGE = { changes: { appointment: { fields, rows } }, ...POSITION };
const COLUMNS_TEXT = columns
  .map((column) => column.map((value) => JSON.stringify(value)).join(VALUE_SEPARATOR))
  .join(COLUMN_SEPARATOR);
const TEXT = JSON.stringify(SENT_PAGE).replace(JSON.stringify(columns), `\n[[${COLUMNS_TEXT}]]\n`);

test('turns columns that stand on a line of their own into rows', () => {
  expect(parsePage(TEXT)).toEqual(PARSED_PAGE);
});

test('their values keep the very text that was sent', () => {
  expect(parsePage(TEXT.replace('"b"', '1.0'))?.changes.appointment?.rows).toContain('[1.0,null');
});

test.each([0, 2])('reads a page that is indented by %i spaces', (indentation) => {
  expect(parsePage(JSON.stringify(SENT_PAGE, null, indentation))).toEqual(PARSED_PAGE);
});

test.each([
  ['HTML', '<html>Hotel</html>'],
  ['other JSON', '{}'],
  ['a truncated page', TEXT.slice(0, TEXT.lastIndexOf('\n'))],
])('%s is no page', (_description, text) => {
  expect(parsePage(text)).toBeNull();
});
