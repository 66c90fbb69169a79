import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { IMPORT_LIMITS, MAX_IMPORT_FILE_BYTES } from '../../../src/domain/import/importLimits';
import { buildStyledWorkbook, buildWorkbook } from '../../../test/support/workbook';
import { readCustomerList } from '../list/readCustomerList';

const HEADER = ['Kunden-Nr.', 'Anschrift', 'PLZ', 'Ort', 'Name', 'Brennstoff', 'kW', 'Baujahr'];
const ROWS = [
  ['0071', 'Färberstraße 8', '04105', 'Leipzig', 'Krüger, Hélène', 'Heizöl', '19,5', '23.04.2012'],
  ['0072', 'Am Schloß 1', '04105', 'Leipzig', 'Roth; Partner GbR', 'Erdgas', '1.125,0', '2.1.1999'],
];
const TABLE = [HEADER, ...ROWS];

function formatCsv(table: string[][], config: Papa.UnparseConfig = {}): string {
  return Papa.unparse(table, { delimiter: ';', newline: '\n', ...config });
}

async function readResult(content: string | Buffer) {
  const { properties, problems } = await readCustomerList(Buffer.from(content), {
    today: '2027-01-08',
  });
  return { properties, problems };
}

const CLEAN_TEXT = formatCsv(TABLE);

test('reads a clean list', async () => {
  const { properties, problems } = await readResult(CLEAN_TEXT);

  expect(problems).toEqual([]);
  expect(properties).toHaveLength(2);
  expect(properties[0]).toEqual({
    customerNo: '0071',
    street: 'Färberstraße',
    houseNo: '8',
    postcode: '04105',
    city: 'Leipzig',
    contacts: [
      { role: 'operator', name: 'Hélène Krüger', givenName: 'Hélène', familyName: 'Krüger' },
    ],
    installations: [
      { kind: 'fireplace', fuel: 'oil', nominalKw: 19.5, commissionedOn: '2012-04-23' },
    ],
  });
});

test.each(
  Object.entries({
    commas: formatCsv(TABLE, { delimiter: ',' }),
    tabs: formatCsv(TABLE, { delimiter: '\t' }),
    pipes: formatCsv(TABLE, { delimiter: '|' }),
    'quotes around every cell': formatCsv(TABLE, { quotes: true }),
    CRLF: formatCsv(TABLE, { newline: '\r\n' }),
    CR: formatCsv(TABLE, { newline: '\r' }),
    'mixed line ends': CLEAN_TEXT.replace('\n', '\r\n'),
    'a byte-order mark': `\ufeff${CLEAN_TEXT}`,
    'decomposed accents': CLEAN_TEXT.normalize('NFD'),
    'Windows-1252': Buffer.from(CLEAN_TEXT, 'latin1'),
    'UTF-16': Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le'),
    'title rows': `Kehrbezirk 4, Kunden, alle\nStand: Mai, geprüft\n\n${CLEAN_TEXT}`,
    'a separator line': `sep=;\n${CLEAN_TEXT}`,
    'empty rows': `${CLEAN_TEXT.replaceAll('\n', '\n \n;;;\n')}\n\n`,
    'more empty rows than the limit': CLEAN_TEXT + '\n;;;'.repeat(IMPORT_LIMITS.rowCount),
    'many empty rows above the header': '\n'.repeat(100) + CLEAN_TEXT,
    'more empty columns than the limit': CLEAN_TEXT.replace(
      /$/gm,
      ';'.repeat(IMPORT_LIMITS.columnCount),
    ),
    'styled empty rows': buildStyledWorkbook(TABLE, 100),
    'a gap of more rows than the limit': buildWorkbook({
      Kunden: [HEADER, ROWS[0], ...Array(IMPORT_LIMITS.rowCount).fill([]), ROWS[1]],
    }),
    'a repeated header': formatCsv([HEADER, ROWS[0], HEADER, ROWS[1]]),
    'a row of units': formatCsv([HEADER, ['-', '', '', '', '', '', '[kW]', ''], ...ROWS]),
    'a total': `${CLEAN_TEXT}\nSumme;;;;;;1144,5;`,
    'capital headings': formatCsv([HEADER.map((heading) => heading.toUpperCase()), ...ROWS]),
    'reversed columns': formatCsv(TABLE.map((cells) => [...cells].reverse())),
    'trailing separators': formatCsv(TABLE.map((cells) => [...cells, ''])),
    'a space before a quoted cell': CLEAN_TEXT.replace('Krüger, Hélène', ' "$&"'),
    'guarded zeros': CLEAN_TEXT.replace('0071', '="0071"'),
    'text cells in a workbook': buildWorkbook({ Kunden: TABLE }),
    'a cover sheet': buildWorkbook({ Deckblatt: [['Kehrbezirk', 4]], Kunden: TABLE }),
    'number and date cells': buildWorkbook({
      Kunden: [
        HEADER,
        [...ROWS[0].slice(0, 2), 4105, ...ROWS[0].slice(3, 6), 19.5, new Date('2012-04-23')],
        ROWS[1],
      ],
    }),
  }),
)('gives the same result with %s', async (_description, content) => {
  expect(await readResult(content)).toEqual(await readResult(CLEAN_TEXT));
});

test.each([
  [417, '00000', '00417'],
  [1234567, '00000', '1234567'],
  [417, '#0000', '0417'],
  [417, '"KD-"00000', 'KD-00417'],
  [3417, '00\\-000', '03-417'],
  [417, '#,##0.00', '417'],
])('reads the customer number %i in the format %s as %s', async (number, format, expected) => {
  const rows = [HEADER, [{ formattedNumber: number }, ...ROWS[0].slice(1)]];
  const { properties } = await readResult(buildWorkbook({ Kunden: rows }, format));
  expect(properties).toMatchObject([{ customerNo: expected }]);
});

test('reads UTF-8 in which a single letter is not ASCII', async () => {
  const { properties } = await readResult(`Straße;Ort${'\nRing 1;Bingen'.repeat(100)}`);
  expect(properties).toMatchObject([{ street: 'Ring' }]);
});

test.each(['latin1', 'utf8'])(
  'reads %s whose first umlaut follows 1 MB of ASCII',
  async (encoding) => {
    const asciiRows = Array.from(
      { length: 1000 },
      (_, index) => `Ring ${index + 1};${'Bitte hinten an der Garage klingeln. '.repeat(28)}`,
    );
    const text = ['Strasse;Bemerkung', ...asciiRows, 'Mühlweg 1;'].join('\n');
    const { properties } = await readResult(Buffer.from(text, encoding));
    expect(properties.at(-1)).toMatchObject({ street: 'Mühlweg' });
  },
);

function buildSparseWorkbook(rowIndex: number, columnIndex: number): Buffer {
  const rows = [...TABLE];
  rows[rowIndex] = [];
  rows[rowIndex][columnIndex] = 'x';
  return buildWorkbook({ Kunden: rows });
}

/** Sets the unpacked size in the first entry of the archive's directory. */
function buildWorkbookOfSize(unpackedBytes: number): Buffer {
  const bytes = Buffer.from(zipSync({ 'sheet.xml': new Uint8Array(100) }, { level: 0 }));
  bytes.writeUInt32LE(unpackedBytes, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['an empty file', 'importEmptyList', ''],
  ['a header without rows', 'importEmptyList', formatCsv([HEADER])],
  ['an unclosed quote', 'importUnbalancedQuote', `${CLEAN_TEXT}\n0073;"Ring 1;04105`],
  ['an xls file', 'importUnreadableFile', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a truncated workbook', 'importUnreadableFile', buildWorkbook({ A: TABLE }).subarray(0, 500)],
  ['two sheets with lists', 'importSeveralSheets', buildWorkbook({ Nord: TABLE, Ost: TABLE })],
  ['too many bytes', 'importFileTooLarge', Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1)],
  ['too many rows', 'importTooManyRows', CLEAN_TEXT + '\n1;A'.repeat(IMPORT_LIMITS.rowCount)],
  ['too many columns', 'importTooManyColumns', CLEAN_TEXT + ';x'.repeat(IMPORT_LIMITS.columnCount)],
  ['a cell far below', 'importTooManyRows', buildSparseWorkbook(1_000_000, 0)],
  ['a cell far to the right', 'importTooManyColumns', buildSparseWorkbook(5, 16_000)],
  ['a workbook that unpacks to 2 GB', 'importWorkbookTooLarge', buildWorkbookOfSize(2e9)],
])('refuses %s with %s', async (_description, code, content) => {
  await expect(readResult(content)).rejects.toMatchObject({ code });
});
