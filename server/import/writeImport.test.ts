import type { EntityName } from '../../src/domain/entities/registry';
import { createTestDistrict, type TestDistrict } from '../../test/support/testAccounts';
import { buildTestDecree } from '../../test/support/testDecrees';
import { startTestServer, type TestServer } from '../../test/support/testServer';
import { writeToDistrict, type DistrictWriter } from '../sync/districtWriter';
import { selectRecords } from '../sync/recordQueries';
import { checkForProblems } from './describeProblem';
import { readCustomerList } from './list/readCustomerList';
import { writeImport, type ImportListener } from './writeImport';

const ROW = {
  Kundennummer: '0071',
  Straße: 'Ring 1',
  PLZ: '04105',
  Name: 'Anna Roth',
  Telefon: '0341 1',
  Brennstoff: 'Öl',
  kW: '18',
  Baujahr: '1999',
  'Letzte Kehrung': '01.03.2020',
};

let server: TestServer;
let district: TestDistrict;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  district = await createTestDistrict(server);
});
afterAll(() => server.stop());

async function importRows(rows: Record<string, string>[], listener?: ImportListener) {
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => cells.join(';'));
  const { properties, problems } = await readCustomerList(Buffer.from(lines.join('\n')), {
    today: '2027-01-08',
  });
  checkForProblems(problems);
  const target = { districtId: district.districtId, masterId: district.master.user.id };
  return writeImport(server.context, target, properties, listener);
}

function listRecords<Name extends EntityName>(entity: Name) {
  return selectRecords(server.context.db, entity)
    .where('districtId', '=', district.districtId)
    .execute();
}

function writeInApp<Result>(work: (writer: DistrictWriter) => Promise<Result>) {
  return writeToDistrict(server.context, district.districtId, { kind: 'server' }, work);
}

async function editInApp(entity: EntityName, changes: object) {
  const [{ id }] = await listRecords(entity);
  await writeInApp((writer) => writer.updateRecord(entity, id, changes));
}

async function deleteInApp(entity: EntityName) {
  const [{ id }] = await listRecords(entity);
  await writeInApp((writer) => writer.deleteRecord(entity, id));
}

describe('a first import', () => {
  test('assigns a new property to the master', async () => {
    await importRows([ROW]);
    expect(await listRecords('property')).toMatchObject([
      { customerNo: '0071', assignedUserId: district.master.user.id },
    ]);
  });

  test('links a contact and a fireplace to their flat', async () => {
    await importRows([{ ...ROW, Wohnung: 'EG links' }]);

    const [{ id: unitId }] = await listRecords('unit');
    expect(await listRecords('contact')).toMatchObject([{ name: 'Anna Roth', unitId }]);
    expect(await listRecords('installation')).toMatchObject([{ fuel: 'oil', unitId }]);
  });

  test("stores the flue's length on the fireplace's chimney", async () => {
    await importRows([{ ...ROW, Schornsteinlänge: '9,5 m' }]);

    const installations = await listRecords('installation');
    const { chimneyId } = installations.find(({ kind }) => kind === 'fireplace')!;
    expect(installations.find(({ id }) => id === chimneyId)).toMatchObject({ length_m: 9.5 });
  });

  test('writes nothing if it fails before the end', async () => {
    const onProgress = () => Promise.reject(new Error('Connection lost'));
    await expect(importRows([ROW], { onProgress })).rejects.toThrow('Connection lost');
    expect(await listRecords('property')).toEqual([]);
  });

  test('completes the records that a sweep created at the same address', async () => {
    await writeInApp(async (writer) => {
      const { id: propertyId } = await writer.createRecord('property', {
        street: 'Ring',
        houseNo: '1',
        postcode: '04105',
        city: 'Leipzig',
        assignedUserId: district.employee.user.id,
      });
      await writer.createRecord('contact', { propertyId, role: 'owner', name: 'Roth' });
      await writer.createRecord('installation', { propertyId, kind: 'fireplace', fuel: 'oil' });
    });

    const updated = { created: 0, updated: 1, unchanged: 0, skipped: 0 };
    expect(await importRows([ROW])).toEqual({
      property: updated,
      contact: updated,
      installation: updated,
    });
  });
});

describe('importing again', () => {
  test.each([
    ['equal appliances', [ROW, ROW]],
    ['equal appliances swept on different days', [ROW, { ...ROW, 'Letzte Kehrung': '2.3.2020' }]],
    ['no customer numbers', [{ ...ROW, Kundennummer: '' }]],
    ['two properties of one customer', [ROW, { ...ROW, Straße: 'Ring 2' }]],
    ['two customers at one address', [ROW, { ...ROW, Kundennummer: '71' }]],
    ['sweeps and a flue', [{ ...ROW, Kehrungen: '2', Schornsteinlänge: '9' }]],
    ['cells that are kept in the notes', [{ ...ROW, kW: '3-19', PLZ: '123' }]],
    ['flats', ['EG', 'DG'].map((label) => ({ ...ROW, Wohnung: label }))],
  ])('changes nothing for the same list with %s', async (_description, rows) => {
    const entities = ['property', 'unit', 'contact', 'installation'] as const;
    await importRows(rows);
    const recordsBefore = await Promise.all(entities.map(listRecords));

    await importRows(rows);

    expect(await Promise.all(entities.map(listRecords))).toEqual(recordsBefore);
  });

  test.each([
    ['property', { Straße: 'Rink 1' }, { street: 'Rink' }],
    ['property', { Kundennummer: '71' }, { customerNo: '0071' }],
    ['contact', { Telefon: '0341 2' }, { phone: '0341 2' }],
    ['contact', { Telefon: '' }, { phone: '0341 1' }],
    ['contact', { Name: 'Anna Lang' }, { name: 'Anna Lang', familyName: 'Lang' }],
    ['contact', { Name: 'Roth' }, { name: 'Anna Roth' }],
    ['installation', { kW: '21' }, { nominalKw: 21 }],
    ['installation', { kW: '', Baujahr: '' }, { nominalKw: 18, commissionedOn: '1999-01-01' }],
  ] as const)('leaves one %s after the change %j', async (entity, cells, expected) => {
    await importRows([ROW]);
    await importRows([{ ...ROW, ...cells }]);
    expect(await listRecords(entity)).toMatchObject([expected]);
  });

  test('matches appliances in any row order', async () => {
    const stove = { ...ROW, Brennstoff: 'Holz', kW: '6' };
    await importRows([ROW, stove]);
    expect((await importRows([stove, ROW])).installation.unchanged).toBe(2);
  });

  test('adds a replacement boiler beside the earlier one', async () => {
    await importRows([ROW]);
    const counts = await importRows([{ ...ROW, Brennstoff: 'Gas', Baujahr: '2019' }]);
    expect(counts.installation).toEqual({ created: 1, updated: 0, unchanged: 0, skipped: 0 });
  });

  test("bills a new operator and gives them none of their predecessor's details", async () => {
    await importRows([ROW]);
    await importRows([{ ...ROW, Name: 'Jan Lang', Telefon: '' }]);
    expect(await listRecords('contact')).toContainEqual(
      expect.objectContaining({ name: 'Jan Lang', phone: null, isInvoiceRecipient: true }),
    );
  });

  test.each([
    ['given name', { Name: 'Anna Lang', Telefon: '' }],
    ['family name and landline', { Name: 'Jan Roth' }],
    ['landline', { Name: 'Lang' }],
    ['family name and another salutation', { Name: 'Herr Roth' }],
  ])(
    "gives an occupant with the same %s no e-mail address of the last one's",
    async (_description, cells) => {
      await importRows([{ ...ROW, Name: 'Frau Anna Roth', 'E-Mail': 'anna@example.org' }]);
      await importRows([{ ...ROW, ...cells }]);

      const contacts = await listRecords('contact');
      expect(contacts.filter(({ name }) => name !== 'Anna Roth')).toMatchObject([{ email: null }]);
    },
  );

  test.each([{ Straße: 'Ufer 9' }, { Straße: 'Ring 1a' }, { PLZ: '06108' }])(
    "adds a customer's second house at %j",
    async (cells) => {
      await importRows([ROW]);
      const [firstHouse] = await listRecords('property');

      await importRows([{ ...ROW, ...cells }]);

      expect(await listRecords('property')).toHaveLength(2);
      expect(await listRecords('property')).toContainEqual(firstHouse);
    },
  );

  test('corrects an address that was stored with a wrong split', async () => {
    const address = { street: 'Ring 1 Whg.', houseNo: '3', postcode: '04105', city: '' };
    const assignedUserId = district.master.user.id;
    await writeInApp((writer) =>
      writer.createRecord('property', { ...address, customerNo: '0071', assignedUserId }),
    );

    await importRows([{ ...ROW, Straße: 'Ring 1 Whg. 3' }]);

    expect(await listRecords('property')).toMatchObject([{ street: 'Ring', houseNo: '1' }]);
  });

  test.each(['property', 'unit', 'contact', 'installation'] as const)(
    'does not bring a deleted %s back',
    async (entity) => {
      const row = { ...ROW, Wohnung: 'EG', 'Letzte Kehrung': '' };
      await importRows([row]);
      await deleteInApp(entity);

      await importRows([row]);

      expect(await listRecords(entity)).toEqual([]);
    },
  );

  test('adds the successor of a deleted boiler', async () => {
    await importRows([{ ...ROW, 'Letzte Kehrung': '' }]);
    await deleteInApp('installation');

    await importRows([{ ...ROW, Baujahr: '2019' }]);

    expect(await listRecords('installation')).toMatchObject([{ commissionedOn: '2019-01-01' }]);
  });

  test("sets the sweeps a year and keeps the master's other intervals", async () => {
    const surveyInterval = { task: 'survey', months: 36 };
    await importRows([ROW]);
    await editInApp('installation', { intervalOverrides: [surveyInterval] });

    await importRows([{ ...ROW, Kehrungen: '3' }]);

    expect(await listRecords('installation')).toMatchObject([
      { intervalOverrides: [surveyInterval, { task: 'sweep', months: 4 }] },
    ]);
  });

  test("adds a kept cell below an earlier list's note", async () => {
    await importRows([{ ...ROW, Bemerkung: 'Zahlt bar' }]);
    await importRows([{ ...ROW, Mail: 'roth@' }]);
    expect(await listRecords('property')).toMatchObject([
      { notes: 'Zahlt bar\nImport, Mail: roth@' },
    ]);
  });

  test('keeps a property that the list omits', async () => {
    await importRows([ROW]);
    await importRows([{ ...ROW, Kundennummer: '0072', Straße: 'Ring 2' }]);
    expect(await listRecords('property')).toHaveLength(2);
  });

  test('keeps the assignment', async () => {
    const assignedUserId = district.employee.user.id;
    await importRows([ROW]);
    await editInApp('property', { assignedUserId });
    await importRows([{ ...ROW, Bemerkung: 'Zahlt bar' }]);
    expect(await listRecords('property')).toMatchObject([{ assignedUserId }]);
  });

  test("keeps a sweep's corrections", async () => {
    const corrections = { fuel: 'lpg', nominalKw: 24, commissionedOn: '2003-05-06' };
    await importRows([ROW]);
    await editInApp('installation', corrections);
    await importRows([ROW]);
    expect(await listRecords('installation')).toMatchObject([corrections]);
  });

  test('recognises a flat that was renamed in the app', async () => {
    await importRows([{ ...ROW, Wohnung: 'W1' }]);
    await editInApp('unit', { label: 'EG links' });
    await importRows([{ ...ROW, Wohnung: 'W1' }]);
    expect(await listRecords('unit')).toMatchObject([{ label: 'EG links' }]);
  });

  test('keeps a later date of work that the app recorded', async () => {
    await importRows([ROW]);
    await editInApp('installation', { sweepDoneOn: '2022-03-01' });
    await importRows([{ ...ROW, 'Letzte Kehrung': '01.03.2021' }]);
    expect(await listRecords('installation')).toMatchObject([{ sweepDoneOn: '2022-03-01' }]);
  });

  test("adds its note below a sweep's note", async () => {
    await importRows([ROW]);
    await editInApp('property', { notes: 'Hund im Hof' });
    await importRows([{ ...ROW, Bemerkung: 'Zahlt bar' }]);
    expect(await listRecords('property')).toMatchObject([{ notes: 'Hund im Hof\nZahlt bar' }]);
  });
});

describe('chimneys', () => {
  const buildRow = (Brennstoff: string, Schornsteinlänge: string, number = '') => ({
    Straße: 'Ring 1',
    Brennstoff,
    Schornsteinlänge,
    'Schornstein-Nr.': number,
  });
  const listChimneyLengths = async () =>
    (await listRecords('installation'))
      .filter(({ kind }) => kind === 'chimney')
      .map(({ length_m }) => length_m)
      .sort();

  test.each([
    ['one length and solid fuels', [buildRow('Holz', '9'), buildRow('Kohle', '9')], [9]],
    ['two lengths', [buildRow('Holz', '7'), buildRow('Kohle', '9')], [7, 9]],
    ['two kinds of fuel', [buildRow('Holz', '9'), buildRow('Gas', '9')], [9, 9]],
    ['one chimney number', [buildRow('Holz', '', '1'), buildRow('Öl', '9', '1')], [9]],
    ['two chimney numbers', [buildRow('Holz', '9', '1'), buildRow('Kohle', '9', '2')], [9, 9]],
  ])('of two fireplaces with %s', async (_description, rows, lengths) => {
    await importRows(rows);
    expect(await listChimneyLengths()).toEqual(lengths);
  });

  test('take a fireplace that a later list adds to their flue', async () => {
    await importRows([buildRow('Holz', '9')]);
    await importRows([buildRow('Holz', '9'), buildRow('Kohle', '9')]);
    expect(await listChimneyLengths()).toEqual([9]);
  });
});

describe('a listed decree', () => {
  const STOVE = {
    Kundennummer: '0071',
    Straße: 'Ring 1',
    Brennstoff: 'Holz',
    'Letzte Kehrung': '12.10.2025',
    'Bescheid vom': '05.02.2024',
    Zeiträume: '01.03.-30.04., 01.10.-30.11.',
  };

  test('makes the work due in the period after its last date', async () => {
    await importRows([STOVE]);
    expect(await listRecords('installation')).toMatchObject([
      { sweepDueFrom: '2026-03-01', sweepDueOn: '2026-04-30' },
    ]);
  });

  test('counts a cycle of several years from the last work', async () => {
    await importRows([
      {
        ...ROW,
        'Letzte Messung': '3.5.2025',
        'Bescheid vom': '5.2.2024',
        Messzeitraum: 'Mai-Juni',
      },
    ]);
    expect(await listRecords('installation')).toMatchObject([{ measurementDueOn: '2027-06-30' }]);
  });

  test('is stored once for the same list', async () => {
    await importRows([STOVE]);
    await importRows([STOVE]);
    expect(await listRecords('decree')).toMatchObject([
      { origin: 'import', objectNo: '0071', issuedOn: '2024-02-05' },
    ]);
  });

  test('is replaced when the list corrects its periods', async () => {
    await importRows([STOVE]);
    await importRows([{ ...STOVE, Zeiträume: '01.02.-31.03., 01.10.-30.11.' }]);
    expect(await listRecords('installation')).toMatchObject([{ sweepDueOn: '2026-03-31' }]);
  });

  test('does not replace a later one', async () => {
    await importRows([STOVE]);
    const counts = await importRows([{ ...STOVE, 'Bescheid vom': '1.1.2020', Zeiträume: 'Mai' }]);
    expect(counts.decree).toMatchObject({ created: 0, unchanged: 1 });
  });

  test('is skipped once it was voided in the app', async () => {
    await importRows([STOVE]);
    const [{ id, propertyId }] = await listRecords('decree');
    await writeInApp((writer) =>
      writer.createRecord('decree', buildTestDecree(propertyId, [], { voidsId: id })),
    );
    expect((await importRows([STOVE])).decree).toMatchObject({ created: 0, skipped: 1 });
  });

  test('belongs to each flat if the flats have different dates', async () => {
    await importRows([
      { ...STOVE, Wohnung: 'EG' },
      { ...STOVE, 'Bescheid vom': '07.08.2025', Wohnung: 'DG' },
    ]);
    const unitIds = (await listRecords('unit')).map(({ id }) => id);
    const decrees = await listRecords('decree');
    expect(decrees.map(({ unitId }) => unitId).sort()).toEqual(unitIds.sort());
  });
});
