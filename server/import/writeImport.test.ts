import type { EntityName } from '../../src/domain/entities/registry';
import { createTestDistrict, type TestDistrict } from '../../test/support/testAccounts';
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

    const updated = { created: 0, updated: 1, unchanged: 0 };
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
    ['flats', ['EG', 'DG'].map((label) => ({ ...ROW, Wohnung: label }))],
  ])('changes nothing for the same list with %s', async (_description, rows) => {
    const entities = ['property', 'unit', 'contact', 'installation'] as const;
    await importRows(rows);
    const recordsBefore = await Promise.all(entities.map(listRecords));

    await importRows(rows);

    expect(await Promise.all(entities.map(listRecords))).toEqual(recordsBefore);
  });

  test.each([
    ['property', { Straße: 'Ufer 9' }, { street: 'Ufer', houseNo: '9' }],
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
    expect(counts.installation).toEqual({ created: 1, updated: 0, unchanged: 0 });
  });

  test("bills a new operator and gives them none of their predecessor's details", async () => {
    await importRows([ROW]);
    await importRows([{ ...ROW, Name: 'Jan Lang', Telefon: '' }]);
    expect(await listRecords('contact')).toContainEqual(
      expect.objectContaining({ name: 'Jan Lang', phone: null, isInvoiceRecipient: true }),
    );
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
    await importRows([{ ...ROW, Straße: 'Ufer 9' }]);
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
