import { randomBytes } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import {
  buildReturn,
  CUSTOMER_IBAN,
  writeCamt,
  writeSparkasseCsv,
  writeVolksbankCsv,
  type BankEntry,
} from '../../../test/support/bankFiles';
import { pairLines } from './lineIdentity';
import { readStatement } from './readStatement';

const TRANSFER = {
  date: '2027-03-08',
  amount: '1059.50',
  name: 'Jörg Weiß & Söhne',
  iban: CUSTOMER_IBAN,
  text: 'Rechnung U12-2-00017; danke',
};
const DEBIT = {
  ...TRANSFER,
  amount: '50.00',
  endToEndId: 'LS-U12-2-00018',
  mandateReference: 'M-7',
};
const WRITERS = {
  'camt.053': (entries: BankEntry[]) => writeCamt(entries),
  'camt.052': (entries: BankEntry[]) => writeCamt(entries, '052'),
  'Sparkasse CSV': writeSparkasseCsv,
  'Volksbank CSV': writeVolksbankCsv,
};
const HEADER = 'Buchungstag;Name Zahlungsbeteiligter;Verwendungszweck;Betrag;Waehrung';

const read = (content: string | Uint8Array) => readStatement(Buffer.from(content), '2027-03-10');
const readRows = (...rows: string[]) => read([HEADER, ...rows].join('\n'));

describe.each(Object.entries(WRITERS))('%s', (_format, write) => {
  it('gives date, amount, payer and text of a transfer', async () => {
    const { lines } = await read(write([TRANSFER]));
    expect(lines).toMatchObject([{ ...TRANSFER, text: expect.stringContaining(TRANSFER.text) }]);
  });

  it('gives an outgoing transfer a negative amount and its payee', async () => {
    const { lines } = await read(write([{ ...TRANSFER, amount: '-7.00' }]));
    expect(lines).toMatchObject([{ amount: '-7.00', name: TRANSFER.name, isReturn: false }]);
  });

  it('gives a return its debtor and references', async () => {
    const { lines } = await read(write([buildReturn(DEBIT, '2027-03-09')]));
    const { name, endToEndId, mandateReference } = DEBIT;
    expect(lines).toMatchObject([
      { amount: '-53.00', isReturn: true, name, endToEndId, mandateReference },
    ]);
  });

  it('gives lines that pair with those of camt.053', async () => {
    const entries = [TRANSFER, TRANSFER, { ...TRANSFER, text: 'U12-2-00019', endToEndId: '4711' }];
    const [{ lines }, camt] = [await read(write(entries)), await read(writeCamt(entries))];
    expect((await pairLines(lines, camt.lines)).size).toBe(3);
  });
});

it.each([writeCamt, writeSparkasseCsv])(
  'counts a pending line and leaves it out (%#)',
  async (write) => {
    const statement = await read(write([{ ...TRANSFER, isPending: true }]));
    expect(statement).toEqual({ lines: [], pendingCount: 1, problems: [] });
  },
);

describe('camt', () => {
  const xml = writeCamt([TRANSFER]).toString();

  it("adds a return's reason to its text, and gives its amount without charges", async () => {
    const { lines } = await read(writeCamt([buildReturn(DEBIT, '2027-03-09')]));
    expect(lines).toMatchObject([
      { text: 'RUECKLASTSCHRIFT Sonstige Gruende (MS03)', originalAmount: '50.00' },
    ]);
  });

  it('splits a batch whose transactions add up', async () => {
    const { lines } = await read(
      writeCamt([{ date: DEBIT.date, amount: '100.00', parts: [DEBIT, DEBIT] }]),
    );
    expect(lines).toMatchObject([DEBIT, DEBIT]);
  });

  it('keeps a batch whole if its transactions do not add up', async () => {
    const { lines } = await read(
      writeCamt([{ date: DEBIT.date, amount: '150.00', parts: [DEBIT, DEBIT] }]),
    );
    expect(lines).toMatchObject([{ amount: '150.00', name: '' }]);
  });

  it.each([
    ['the elements of version 2', xml.replace('<Cd>BOOK</Cd>', 'BOOK').replace(/<\/?Pty>/g, '')],
    ['a namespace prefix', xml.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
    [
      'a booking time',
      xml.replace('<Dt>2027-03-08</Dt>', '<DtTm>2027-03-08T00:15:00+01:00</DtTm>'),
    ],
    ['character references', xml.replaceAll('ö', '&#246;').replace('ß', '&#xDF;')],
    ['a byte order mark', `\ufeff${xml}`],
  ])('reads the same with %s', async (_change, variant) => {
    expect((await read(variant)).lines).toMatchObject([TRANSFER]);
  });
});

describe('CSV', () => {
  it.each([
    ['1.234,50', '1234.50'],
    ['1234.5', '1234.50'],
    ['-12,50 €', '-12.50'],
    ['12,50-', '-12.50'],
    ['12,50 S', '-12.50'],
    ['(12,50)', '-12.50'],
    ['+1 234,50 EUR', '1234.50'],
  ])('reads the amount %s', async (text, amount) => {
    expect((await readRows(`08.03.27;Albers;x;${text};EUR`)).lines).toMatchObject([{ amount }]);
  });

  it('skips a title, a repeated header and a sum', async () => {
    const row = '08.03.2027;Albers;x;1,00;EUR';
    const statement = await read(
      ['Umsätze, März', '', HEADER, row, HEADER, row, 'Summe;;;2,00;'].join('\r\n'),
    );
    expect(statement).toMatchObject({
      lines: [{ amount: '1.00' }, { amount: '1.00' }],
      problems: [],
    });
  });

  it.each([
    ['03/04/2027;Albers;x;1,00;EUR', 'statementRowDate', '03/04/2027'],
    [';Albers;x;1,00;EUR', 'statementRowDate', ''],
    ['08.03.27;Albers;x;1.234;EUR', 'statementRowAmount', '1.234'],
    ['08.03.27;Albers;x', 'statementRowAmount', ''],
    ['08.03.27;Albers;x;1,00;CHF', 'statementRowCurrency', 'CHF'],
    ['08.03.27;Albers;x;17;1,00;EUR', 'statementRowCells', 'EUR'],
  ])('names the row and the value of %s', async (row, code, value) => {
    expect(await readRows(row)).toMatchObject({
      lines: [],
      problems: [{ code, params: { row: 2, value } }],
    });
  });
});

it('reads each transaction of overlapping files in a ZIP once', async () => {
  const archive = zipSync({
    '052.xml': writeCamt([TRANSFER], '052'),
    '053.XML': writeCamt([TRANSFER, TRANSFER, DEBIT]),
    'Auszug.pdf': strToU8('%PDF-1.7'),
    '__MACOSX/._053.XML': new Uint8Array(9),
  });
  expect((await read(archive)).lines).toMatchObject([TRANSFER, TRANSFER, DEBIT]);
});

it.each<[string, string, () => string | Uint8Array]>([
  ['an empty file', 'statementEmpty', () => ''],
  ['a PDF', 'statementNotText', () => '%PDF-1.7'],
  ['a customer list', 'statementColumnsMissing', () => 'Name;Straße\nAlbers;Lindenstraße 2'],
  ['MT940', 'statementMt940', () => ':20:STARTUMS\n:60F:C270308EUR82,68'],
  ['a direct-debit file', 'statementOtherXml', () => '<Document><CstmrDrctDbtInitn/></Document>'],
  ['XML with entities', 'statementOtherXml', () => '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>'],
  ['truncated XML', 'statementDamaged', () => writeCamt([TRANSFER, DEBIT]).subarray(0, -200)],
  ['deeply nested XML', 'statementDamaged', () => '<a>'.repeat(5000) + '</a>'.repeat(5000)],
  [
    'another currency',
    'statementCurrency',
    () => String(writeCamt([TRANSFER])).replace('EUR', 'CHF'),
  ],
  [
    'a truncated ZIP',
    'statementDamaged',
    () => zipSync({ 'a.xml': writeCamt([]) }).subarray(0, 60),
  ],
  ['a ZIP of PDFs', 'statementArchiveEmpty', () => zipSync({ 'a.pdf': strToU8('%PDF') })],
  ['a ZIP that expands too far', 'statementArchiveTooLarge', buildOversizedArchive],
  ['a file over 10 MB', 'statementTooLarge', () => new Uint8Array(10_000_001)],
  ['over 20,000 lines', 'statementTooManyLines', () => HEADER + '\n8.3.27;;;1'.repeat(20_001)],
])('refuses %s with %s', async (_file, code, buildContent) => {
  await expect(read(buildContent())).rejects.toMatchObject({ code });
});

/** Its directory states an unpacked size of 51 MB. */
function buildOversizedArchive(): Buffer {
  const archive = Buffer.from(zipSync({ 'a.xml': randomBytes(100_000) }));
  const unpackedSizeOffset = archive.indexOf('504b0102', 0, 'hex') + 24;
  archive.writeUInt32LE(51_000_000, unpackedSizeOffset);
  return archive;
}
