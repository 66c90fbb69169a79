import { IMPORT_LIMITS } from '../../../src/domain/import/importLimits';
import { readCustomerList } from './readCustomerList';

function readLines(...lines: string[]) {
  return readCustomerList(Buffer.from(lines.join('\n')), { today: '2026-06-01' });
}

async function readInstallations(...lines: string[]) {
  const { properties } = await readLines(...lines);
  return properties.flatMap(({ installations }) => installations);
}

describe('joining rows', () => {
  const HEADER = 'Kundennummer;Straße;Name;Brennstoff';
  const JOINED = [
    { contacts: [{ name: 'Roth' }], installations: [{ fuel: 'oil' }, { fuel: 'wood' }] },
  ];

  test.each([
    ['repeats the customer', '7;Ringstraße 1 a;ROTH;Holz'],
    ['repeats only the number', '7;;;Holz'],
    ['lies below merged cells', ';;;Holz'],
  ])('joins a row that %s', async (_description, line) => {
    const { properties } = await readLines(HEADER, '7;Ringstr. 1a;Roth;Öl', line);
    expect(properties).toMatchObject(JOINED);
  });

  test('joins by address without customer numbers', async () => {
    const { properties } = await readLines(HEADER, ';Ring 1;Roth;Öl', ';Ring 1;Roth;Holz');
    expect(properties).toMatchObject(JOINED);
  });

  test('keeps two addresses of one customer apart', async () => {
    const { properties } = await readLines(HEADER, '7;Ring 1;Roth;Öl', '7;Ring 2;Roth;Öl');
    expect(properties.map(({ houseNo }) => houseNo)).toEqual(['1', '2']);
  });

  test('keeps two equal appliances', async () => {
    expect(await readInstallations(HEADER, '7;Ring 1;;Gas', '7;Ring 1;;Gas')).toHaveLength(2);
  });

  test('joins appliances with one serial number', async () => {
    expect(await readInstallations('Straße;Seriennr', 'Ring 1;X9', 'Ring 1;X9')).toHaveLength(1);
  });

  test('puts a resident into their flat and the owner into none', async () => {
    const { properties } = await readLines(
      'Straße;Wohnung;Mieter;Eigentümer',
      'Ring 1;EG;Roth;Lang',
    );
    expect(properties[0].contacts.map(({ name, unit }) => [name, unit])).toEqual([
      ['Lang', undefined],
      ['Roth', 'EG'],
    ]);
  });
});

describe('values', () => {
  test('splits a whole address in one cell', async () => {
    const { properties } = await readLines('Adresse;Name', 'Ring 1, 04105 Leipzig;Roth');
    expect(properties).toMatchObject([
      { street: 'Ring', houseNo: '1', postcode: '04105', city: 'Leipzig' },
    ]);
  });

  test('puts the contact into the flat that the address names', async () => {
    const { properties } = await readLines('Adresse;Name', 'Ring 1 Whg. 4;Roth');
    expect(properties).toMatchObject([{ houseNo: '1', contacts: [{ unit: 'Whg. 4' }] }]);
  });

  test("reads an accounting program's debtor list", async () => {
    const headings = [
      'Konto',
      'Name (Adressattyp Unternehmen)',
      'Name (Adressattyp natürl. Person)',
      'Vorname (Adressattyp natürl. Person)',
      'Titel/Akad. Grad',
      'Straße',
      'Kundennummer',
      ...Array.from({ length: 247 }, (_, index) => `Feld ${index}`),
    ];
    const { properties } = await readLines(
      'EXTF;700;16;Debitoren/Kreditoren',
      headings.join(';'),
      `12001;;Roth;Jan;Prof.;Ufer 9${';'.repeat(248)}`,
      `12002;Lang Bau;;;;Ufer 11${';'.repeat(248)}`,
    );
    expect(properties).toMatchObject([
      { customerNo: '12001', contacts: [{ name: 'Prof. Jan Roth' }] },
      { customerNo: '12002', contacts: [{ name: 'Lang Bau' }] },
    ]);
  });

  test.each([
    ['private', 'Roth;Markt 2;Gera;Ufer 9;Halle'],
    ['only', 'Roth;Ufer 9;Halle;;'],
  ])("takes an address book's %s address", async (_description, line) => {
    const { properties } = await readLines(
      'Nachname;Straße geschäftlich;Ort geschäftlich;Straße privat;Ort privat',
      line,
    );
    expect(properties).toMatchObject([
      { street: 'Ufer', city: 'Halle', contacts: [{ street: undefined }] },
    ]);
  });

  test('appends a house number suffix', async () => {
    const { properties } = await readLines('Straße;Nr.;Zusatz', 'Ring;1;b');
    expect(properties[0].houseNo).toBe('1b');
  });

  test("reads the operator's own address", async () => {
    const { properties } = await readLines(
      'Liegenschaft;Betreiber;Betreiber Straße;Betreiber PLZ;Betreiber Ort',
      'Ring 1;Roth;Ufer 9;6108;Halle',
    );
    expect(properties[0].contacts).toMatchObject([
      { street: 'Ufer', houseNo: '9', postcode: '06108', city: 'Halle' },
    ]);
  });

  test('adds no zero to a foreign postcode', async () => {
    const { properties } = await readLines(
      'Objekt;Name;Rechnungsadresse;Land',
      'Ring 1;Roth;Graben 2, 1010 Wien;Österreich',
    );
    expect(properties[0].contacts[0].postcode).toBe('1010');
  });

  test('reads the dates of the last work', async () => {
    const installations = await readInstallations(
      'Street;Last sweep;Last inspection;Last measurement;Last survey',
      'Ring 1;1.2.2026;2.2.2026;3.2.2025;4.2.2023',
    );
    expect(installations).toMatchObject([
      {
        sweepDoneOn: '2026-02-01',
        inspectionDoneOn: '2026-02-02',
        measurementDoneOn: '2025-02-03',
        surveyDoneOn: '2023-02-04',
      },
    ]);
  });

  test.each([
    ['25/12/2010', '2010-04-03'],
    ['12/25/2010', '2010-03-04'],
  ])('lets %s settle the order of its column', async (otherDate, expected) => {
    const [first] = await readInstallations(
      'Street;Installed',
      'A 1;03/04/2010',
      `A 2;${otherDate}`,
    );
    expect(first.commissionedOn).toBe(expected);
  });

  test.each([
    ['24,5', 1250],
    ['24.5', 1.25],
  ])('lets %s settle the decimal separator of its column', async (otherOutput, expected) => {
    const [first] = await readInstallations('Straße;kW', 'Ring 1;1.250', `Ring 2;${otherOutput}`);
    expect(first.nominalKw).toBe(expected);
  });

  test('reads a placeholder as an empty cell', async () => {
    const list = await readLines('Straße;E-Mail;Brennstoff;kW', 'Ring 1;keine;-;k. A.');
    expect(list).toMatchObject({ problems: [], properties: [{ installations: [] }] });
  });

  test('reads the first row as data if a mapped list has no header', async () => {
    const { properties } = await readCustomerList(Buffer.from('7;Ring 1\n8;Ring 2'), {
      today: '2026-06-01',
      mapping: ['property.customerNo', 'property.street'],
    });
    expect(properties.map(({ customerNo }) => customerNo)).toEqual(['7', '8']);
  });
});

describe('problems', () => {
  test.each([
    ['ambiguousDate', 'Baujahr', '03/04/2010'],
    ['ambiguousNumber', 'kW', '1.250'],
    ['unknownRole', 'Rolle', 'Nachbar'],
    ['damagedText', 'Ort', 'KÃ¶ln'],
  ])('reports %s with row, column and value', async (code, column, value) => {
    const { problems } = await readLines(
      'Liste',
      `Straße;Name;${column}`,
      '',
      `Ring 1;Roth;${value}`,
    );
    expect(problems).toEqual([{ row: 4, column, code, params: { value } }]);
  });

  test.each([
    ['missingStreet', '8;;Lang;'],
    ['extraCells', '8;Ring 2;Lang; Söhne;0341 2'],
    ['extraCells', '8;Ring 2;Lang; Söhne;'],
    ['textTooLong', `8;Ring 2;${'x'.repeat(501)};`],
  ])('reports %s', async (code, line) => {
    const { problems } = await readLines('Kd-Nr;Straße;Name;Telefon', '7;Ring 1;Roth;0341 1', line);
    expect(problems).toMatchObject([{ row: 3, code }]);
  });

  test('reports two postcodes for one property', async () => {
    const { problems } = await readLines('Kd-Nr;Straße;PLZ', '7;Ring 1;04105', '7;Ring 1;06108');
    expect(problems).toMatchObject([{ row: 3, code: 'conflictingValue' }]);
  });

  test('leaves a date ambiguous if its column has both orders', async () => {
    const { problems } = await readLines(
      'Street;Installed',
      'Ring 1;03/04/2010',
      'Ring 2;25/12/2010',
      'Ring 3;12/25/2010',
    );
    expect(problems).toMatchObject([{ row: 2, code: 'ambiguousDate' }]);
  });

  test('reports a list without a street column once', async () => {
    const { problems } = await readLines('Name;Ort', 'Roth;Halle', 'Lang;Halle');
    expect(problems).toMatchObject([{ row: 1, code: 'missingStreetColumn' }]);
  });

  test('reports a property with too many rows once', async () => {
    const lines = Array(IMPORT_LIMITS.rowsPerProperty + 5).fill('Ring 1;Gas');
    const { problems } = await readLines('Straße;Brennstoff', ...lines);
    expect(problems).toMatchObject([{ code: 'tooManyPropertyRows' }]);
  });
});

describe('remarks', () => {
  async function readCell(column: string, value: string) {
    const list = await readLines(`Straße;Name;Hersteller;${column}`, `Ring 1;Roth;Wolf;${value}`);
    const { problems, remarks, properties } = list;
    return { problems, remarks, property: properties[0] };
  }

  test.each([
    ['approximateDate', 'Baujahr', 'ca. 1985'],
    ['invalidDate', 'Baujahr', '30.02.2010'],
    ['futureDate', 'Baujahr', '2062'],
    ['futureDate', 'Letzte Kehrung', '02.06.2026'],
    ['invalidDate', 'Letzte Kehrung', 'vor 2020'],
    ['approximateValue', 'kW', '3-19'],
    ['invalidOutput', 'kW', 'groß'],
    ['severalFuels', 'Brennstoff', 'Kohle/Holz'],
    ['unknownFuel', 'Brennstoff', 'Strom'],
    ['invalidLength', 'Schornsteinlänge', 'hoch'],
    ['invalidSweepCount', 'Kehrungen pro Jahr', '5'],
    ['roundedNumber', 'Seriennummer', '7,2E+15'],
  ])("%s keeps %s %s in the fireplace's notes", async (code, column, value) => {
    expect(await readCell(column, value)).toMatchObject({
      problems: [],
      remarks: [{ row: 2, column, code, params: { value } }],
      property: { installations: [{ notes: `Import, ${column}: ${value}` }] },
    });
  });

  test.each([
    ['invalidPostcode', 'PLZ', '123'],
    ['invalidEmail', 'E-Mail', 'roth@example'],
    ['severalEmails', 'E-Mail', 'jan@example.org, eva@example.org'],
    ['missingName', 'Telefon Mieter', '0341 2'],
    ['unclearAddress', 'Hausnummer', '1 (Backstube)'],
  ])("%s keeps %s %s in the property's notes", async (code, column, value) => {
    expect(await readCell(column, value)).toMatchObject({
      problems: [],
      remarks: [{ row: 2, column, code, params: { value } }],
      property: { notes: `Import, ${column}: ${value}` },
    });
  });

  test('an unknown fuel alone makes no fireplace', async () => {
    const { properties } = await readLines('Straße;Brennstoff', 'Ring 1;Fernwärme');
    expect(properties).toMatchObject([
      { installations: [], notes: 'Import, Brennstoff: Fernwärme' },
    ]);
  });

  test("a contact's second phone number goes into the notes", async () => {
    const { properties } = await readLines(
      'Straße;Name;Tel',
      'Ring 1;Roth;0341 1',
      'Ring 1;Roth;0341 2',
    );
    expect(properties).toMatchObject([
      { contacts: [{ phone: '0341 1' }], notes: 'Import, Tel: 0341 2' },
    ]);
  });
});

describe('a decree', () => {
  const HEADER = 'Straße;Brennstoff;Bescheid vom;Zeiträume';

  async function readPeriodCell(text: string) {
    const [fireplace] = await readInstallations(HEADER, `Ring 1;Holz;5.2.2024;"${text}"`);
    return fireplace.decreePeriods?.fluePeriods;
  }

  test.each([
    ['01.03.-30.04., 01.10.-30.11.', '03-01 04-30 10-01 11-30'],
    ['vom 1.10. bis 30.11. und 1.3 – 30.4', '03-01 04-30 10-01 11-30'],
    ['01.03.2027 - 30.04.2027 / 01.10.27 - 30.11.27', '03-01 04-30 10-01 11-30'],
    ['1. März bis 30. April', '03-01 04-30'],
    ['JAN-Feb.; okt', '01-01 02-29 10-01 10-31'],
    ['15.11.-15.01.', '11-15 01-15'],
    ['KW 7-10, KW22-25', '02-12 03-11 05-28 06-24'],
  ])('has the periods "%s"', async (text, expectedDays) => {
    const listed = await readPeriodCell(text);
    expect(listed?.periods.flatMap(Object.values).join(' ')).toBe(expectedDays);
  });

  test('has the cycle and the year that its cell names', async () => {
    expect(await readPeriodCell('01.05.-30.06.2028 (alle 2 Jahre)')).toMatchObject({
      yearInterval: 2,
      year: 2028,
    });
  });

  test.each(['März/April', '30.04.', '01.03.-31.04.', '1.3.-30.6., 1.6.-30.9.', 'Frühjahr', '3-4'])(
    'keeps "%s" for review instead of guessing periods',
    async (text) => {
      const { properties, remarks } = await readLines(HEADER, `Ring 1;Holz;5.2.2024;${text}`);
      expect(properties[0].installations[0].notes).toContain(text);
      expect(remarks[0].code).toBe('invalidPeriods');
    },
  );

  test("takes its date from the property's earlier row", async () => {
    const fireplaces = await readInstallations(
      HEADER,
      'Ring 1;Holz;5.2.2024;Mai',
      'Ring 1;Öl;;Juni',
    );
    expect(fireplaces[1].decreeIssuedOn).toBe('2024-02-05');
  });

  test.each([
    ['date', 'Ring 1;Holz;;Mai', 'Import, Zeiträume: Mai'],
    ['periods', 'Ring 1;Holz;5.2.2024;', 'Import, Bescheid vom: 5.2.2024'],
  ])('without its %s stays in the notes', async (_missing, line, notes) => {
    const { properties } = await readLines(HEADER, line);
    expect(properties[0].notes).toBe(notes);
    expect(properties[0].installations[0].decreePeriods).toBeUndefined();
  });
});

test.each([
  ['Kaminkehrer Huber', 'Kaminkehrer Huber'],
  ['X', 'Fremdbetrieb'],
  ['nein', undefined],
])('reads the outside firm "%s" as %s', async (text, outsideFirm) => {
  const { properties } = await readLines('Straße;Fremdkehrer', `Ring 1;${text}`);
  expect(properties[0].outsideFirm).toBe(outsideFirm);
});

test('reads the business address of the one address-book row without a private one', async () => {
  const { properties, problems } = await readLines(
    'Nachname;Straße geschäftlich;Ort geschäftlich;Straße privat;Ort privat',
    'Roth;Werkhof 2;Halle;Ring 3;Leipzig',
    'Grün;Markt 9;Taucha;;Leipzig',
  );
  expect(problems).toEqual([]);
  expect(properties).toMatchObject([
    { street: 'Ring', city: 'Leipzig' },
    { street: 'Markt', city: 'Taucha' },
  ]);
});
