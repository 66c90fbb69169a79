import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import { readMeasurementStatistics } from '../../src/domain/register/measurementStatistics';
import type { HouseBook } from '../../src/domain/register/registerEntry';
import { createVolumeWriter, type Volume } from '../../src/domain/register/volumes';
import { toRevision } from '../../src/domain/measurement/revisions';
import { writeRegisterCsvs, writeRegisterPdfs } from '../../src/services/register/registerFiles';
import { createYearReader, openCurrentSource } from '../../src/services/register/registerSource';
import { takeBackEntry } from '../../src/services/work/workEntries';
import { BOILER, READINGS, setUpRegisterFixture } from '../support/registerFixture';

const {
  fixture,
  house,
  addRecord,
  addSweep,
  addCheck,
  addDefect,
  addMeasurement,
  readBooks,
  readSection,
} = setUpRegisterFixture();

describe("a house's register", () => {
  test('names each flat’s owner with the postal address', async () => {
    const { id: unitId } = await addRecord('unit', { label: 'WE 1' });
    const address = { street: 'Ring', houseNo: '1', postcode: '04105', city: 'Leipzig' };
    await addRecord('contact', { unitId, role: 'owner', name: 'Uwe Ems', ...address });

    expect((await readSection('parties')).slice(1)).toEqual([
      'Owner | Greta Voß · Eichenhof 3, 22359 Hamburg',
      'Owner | Uwe Ems · Ring 1, 04105 Leipzig · WE 1',
    ]);
  });

  test('gives an old stove its flue and its legal ground', async () => {
    const { id: chimneyId } = await addRecord('installation', { kind: 'chimney' });
    await house.master.updateRecord('installation', house.stove.id, {
      chimneyId,
      commissionedOn: '1990-05-01',
      operatingGround: 'onlyHeating',
    });

    expect((await readSection('installations'))[0]).toMatch(/Flue A2 .* § 26 Abs\. 3 Nr\. 4/);
  });

  test('omits an installation that was commissioned in a later year', async () => {
    await addRecord('installation', { ...BOILER, commissionedOn: '2028-01-10' });
    expect(await readSection('installations')).toHaveLength(1);
  });

  test('lists the decree, its periods and the work by date', async () => {
    await addSweep('2027-03-12');

    expect(await readSection('work')).toEqual([
      '15/01/2026 | Decree | From the register · Object no.: 10001',
      'Decreed: Sweep | Row 1 · 01/03 – 30/04, 01/10 – 30/11 · Anlage 1 Nr. 1.6 KÜO · Installation A1',
      '01/03/2027 | Due: Sweep | Period until 30/04/2027 · In time · Done on 12/03/2027 · Row 1 · Installation A1',
      '12/03/2027 | Done: Sweep | Installation A1 · Martha Meister',
      '01/10/2027 | Due: Sweep | Period until 30/11/2027 · Missed · Row 1 · Installation A1',
    ]);
  });

  test('carries a period over into the year in which its work was done', async () => {
    await addSweep('2028-01-05');

    expect(await readSection('work', 2028)).toContainEqual(
      expect.stringContaining('30/11/2027 · Late · Done on 05/01/2028'),
    );
  });

  test('keeps work that was taken back, with the date of that', async () => {
    await takeBackEntry(house.master, await addSweep('2027-03-12'));

    expect(await readSection('work')).toContain(
      '12/03/2027 | Done: Sweep | Installation A1 · Martha Meister · Taken back on 20/01/2028',
    );
  });

  test('has the last two surveys, each with its follow-ups', async () => {
    await addSweep('2016-02-01', { task: 'survey', source: 'import' });
    await addCheck('2021-05-03');
    const { id: continuesId } = await addCheck('2025-04-01');
    await addCheck('2025-06-02', { continuesId });
    await addCheck('2028-01-10');

    const dates = (await readSection('surveys')).map((line) => line.slice(0, 10));

    expect(dates).toEqual(['03/05/2021', '01/04/2025', '02/06/2025']);
  });

  test.each([
    ['acceptances', { kind: 'acceptance' }, /^01\/02\/2027 .* No defects · Martha Meister · \w/],
    ['causeChecks', { kind: 'causeCheck', cause: 'Rauch' }, /^01\/02\/2027 .* Cause: Rauch/],
  ] as const)('has the %s', async (section, values, line) => {
    await addCheck('2027-02-01', values);
    expect(await readSection(section)).toEqual([expect.stringMatching(line)]);
  });

  test('has the defects that were open in the year', async () => {
    await addDefect('2026-05-01', { closedOn: '2026-06-01' });
    await addDefect('2026-11-01', { closedOn: '2027-02-01' });

    expect(await readSection('defects')).toEqual([
      '01/11/2026 | Defect | Riss · Minor · Deadline 01/11/2026 · Remedied on 01/02/2027',
    ]);
  });

  test('keeps an energy-law complaint after it is remedied', async () => {
    const result = { item: 'controls', status: 'notMet', deadline: null } as const;
    await addCheck('2027-02-01', { energyLawResults: [result] });
    await addRecord('energyLawCheck', { item: 'controls', status: 'met', checkedOn: '2027-06-01' });

    expect(await readSection('defects')).toEqual([
      expect.stringMatching(/^01\/02\/2027 \| GModG complaint .* Remedied on 01\/06\/2027$/),
    ]);
  });

  test('shows a corrected measurement after its original', async () => {
    const boiler = await addRecord('installation', BOILER);
    const measurement = await addMeasurement(boiler.id, '2027-03-12');
    await house.master.updateRecord('measurement', measurement.id, {
      values: { ...READINGS, flueTemp_C: 320 },
      revisions: [toRevision(measurement, '2027-03-15T10:00:00Z')],
    });

    expect(await readSection('emissions')).toEqual([
      expect.stringMatching(/Passed .* Corrected on 15\/03\/2027$/),
      expect.stringMatching(/Failed .* Installation A\d$/),
    ]);
  });

  test('does not exist for a house in another district', async () => {
    const foreignDecree = {
      districtMaster: 'Ole Brand',
      issuedOn: '2026-01-15',
      objectNo: '7',
      decreeRows: [],
    };
    await house.master.updateRecord('property', house.property.id, { foreignDecree });
    expect((await readBooks()).map(({ propertyId }) => propertyId)).not.toContain(
      house.property.id,
    );
  });
});

describe('the files', () => {
  const readFile = async ({ uri }: { uri: string }) =>
    strFromU8(await house.master.platform.fileSystem.readUri(uri));

  test('keep a name as text in the CSV', async () => {
    await house.master.updateRecord('contact', house.owner.id, { name: '=1+1' });
    const [file] = await writeRegisterCsvs(
      house.master,
      2027,
      createYearReader(house.master, 2027),
    );

    const { data } = Papa.parse(await readFile(file), { header: true });

    expect(data).toContainEqual(expect.objectContaining({ Rolle: 'Eigentümer', Name: "'=1+1" }));
  });

  test('keep a name as text in the PDF', async () => {
    await house.master.updateRecord('contact', house.owner.id, { name: '<b>Voß' });
    const [file] = await writeRegisterPdfs(
      house.master,
      2027,
      createYearReader(house.master, 2027),
    );
    expect(await readFile(file)).toContain('&#60;b&#62;Voß');
  });

  test('are split into numbered volumes', async () => {
    const volumes: Volume<string>[] = [];
    const format = { maxEntryCount: 1, renderBook: ({ propertyId }: HouseBook) => propertyId };
    const writer = createVolumeWriter(format, async (volume) => volumes.push(volume));

    await writer.addBooks(await readBooks());
    await writer.saveLastVolume();

    expect(volumes).toMatchObject([
      { number: 1, parts: [house.property.id] },
      { number: 2, parts: [fixture.house.property.id] },
    ]);
  });
});

test('the statistics count a failure and its repeat apart', async () => {
  const { id } = await addRecord('installation', BOILER);
  await addMeasurement(id, '2027-03-12', { ...READINGS, flueTemp_C: 320, co_ppm: 500 });
  await addMeasurement(id, '2027-04-12');
  await addMeasurement(id, '2028-01-12');

  const rows = await readMeasurementStatistics(await openCurrentSource(house.master, 2027));

  const group = { fuel: 'naturalGas', outputClass: 'upTo25' };
  expect(rows).toEqual([
    {
      ...group,
      occasion: 'routine',
      counts: { measured: 1, failed: 1, loss_pct: 1, coMeasured: 1, coRaised: 1 },
    },
    { ...group, occasion: 'repeat', counts: { measured: 1, coMeasured: 1 } },
  ]);
});
