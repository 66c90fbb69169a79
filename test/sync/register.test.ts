import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { requestArchiveLink } from '../../src/api/officeApi';
import { listClosings } from '../../src/database/queries/register';
import { getSyncCounts } from '../../src/database/sync/statusQueries';
import { buildRecipient } from '../../src/domain/documents/parties';
import type { EntityInput, EntityName, EntityRecord } from '../../src/domain/entities/registry';
import type { ArchiveRequest } from '../../src/domain/office/archiveLink';
import { createBookDescriber } from '../../src/domain/register/bookText';
import { readMeasurementStatistics } from '../../src/domain/register/measurementStatistics';
import {
  REGISTER_SECTIONS,
  type HouseBook,
  type RegisterSection,
} from '../../src/domain/register/registerEntry';
import { createVolumeWriter, type Volume } from '../../src/domain/register/volumes';
import { toRevision } from '../../src/domain/measurement/revisions';
import { voidDecree } from '../../src/services/decrees/decrees';
import { assessClosingRisks, closeYear } from '../../src/services/register/closeYear';
import { writeRegisterCsvs, writeRegisterPdfs } from '../../src/services/register/registerFiles';
import {
  createYearReader,
  listChangedHouses,
  openCurrentSource,
} from '../../src/services/register/registerSource';
import { takeBackEntry } from '../../src/services/work/workEntries';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildCreate } from '../support/syncRequests';
import { createTestDistrict, logInTestAccount } from '../support/testAccounts';
import { buildTestDecree, buildTestRow } from '../support/testDecrees';
import { syncDevices, type TestDevice } from '../support/testDevice';

const CLOCK_OFFSET_MS = Date.parse('2028-01-20T10:00:00Z') - Date.now();
const clock = { getNow: () => new Date(Date.now() + CLOCK_OFFSET_MS) };
const ADDRESS = { street: 'Eichenhof', houseNo: '3', postcode: '22359', city: 'Hamburg' };
const BOILER = {
  kind: 'fireplace',
  fuel: 'naturalGas',
  applianceType: 'boiler',
  nominalKw: 20,
} as const;
const READINGS = { co_ppm: 20, o2_pct: 5, flueTemp_C: 120, ambientTemp_C: 20 };

const { fixture, openDevice, pushAs } = setUpSyncFixture(clock);
let master: TestDevice;
let property: EntityRecord<'property'>;
let owner: EntityRecord<'contact'>;
let stove: EntityRecord<'installation'>;
let decree: EntityRecord<'decree'>;

/** Eichenhof 3 has a stove that is swept in spring and in autumn. */
beforeEach(async () => {
  master = await openDevice('master', { clock });
  property = await master.createRecord('property', { ...ADDRESS, assignedUserId: master.user.id });
  owner = await addRecord('contact', { role: 'owner', name: 'Greta Voß', phone: '040 4711' });
  stove = await addRecord('installation', {
    kind: 'fireplace',
    fuel: 'wood',
    applianceType: 'singleRoom',
    commissionedOn: '2015-06-01',
  });
  decree = await addDecree('2026-01-15');
});

function addRecord<Name extends EntityName>(entity: Name, values: Partial<EntityInput<Name>>) {
  return master.createRecord(entity, { propertyId: property.id, ...values } as EntityInput<Name>);
}

function addDecree(issuedOn: string, rowValues = {}) {
  const rows = [buildTestRow([stove.id], rowValues)];
  return master.createRecord('decree', buildTestDecree(property.id, rows, { issuedOn }));
}

function addSweep(date: string, values: Partial<EntityInput<'workEntry'>> = {}) {
  const work = { installationId: stove.id, task: 'sweep', source: 'visit' } as const;
  return addRecord('workEntry', { ...work, date, userId: master.user.id, ...values });
}

function addCheck(date: string, values: Partial<EntityInput<'statutoryCheck'>> = {}) {
  return addRecord('statutoryCheck', {
    kind: 'survey',
    date,
    userId: master.user.id,
    inspectorName: 'Martha Meister',
    inspectorPosition: 'master',
    createdAt: `${date}T10:00:00Z`,
    ...values,
  });
}

function addDefect(foundOn: string, values: Partial<EntityInput<'defect'>> = {}) {
  const defect = { area: 'chimney', severity: 'minor', text: 'Riss' } as const;
  return addRecord('defect', { ...defect, foundOn, deadline: foundOn, ...values });
}

function addMeasurement(installationId: string, date: string, values = READINGS) {
  const takenAt = `${date}T10:00:00Z`;
  return addRecord('measurement', { installationId, type: 'routine', takenAt, values });
}

async function addLetter(values: Partial<EntityInput<'document'>> & { title: string }) {
  const pdfUri = await master.files.saveFile(Buffer.from(`%PDF ${values.title}`), 'pdf');
  return addRecord('document', {
    kind: 'report',
    createdAt: '2027-03-10T10:00:00Z',
    pdfUri,
    ...values,
  });
}

async function readBooks(year = 2027, device = master): Promise<HouseBook[]> {
  const books: HouseBook[] = [];
  await createYearReader(device, year)((chunk) => books.push(...chunk));
  return books;
}

/** The lines of one section of Eichenhof 3, in English. */
async function readSection(section: RegisterSection, year = 2027, device = master) {
  const book = (await readBooks(year, device)).find(({ propertyId }) => propertyId === property.id);
  const { entries } = createBookDescriber('en')(book!)[REGISTER_SECTIONS.indexOf(section)];
  return entries.map(({ date, title, details, laterChange }) =>
    [date, title, details, laterChange].filter(Boolean).join(' | ').replaceAll('\u00a0', ' '),
  );
}

async function openSecondDevice() {
  return openDevice(await logInTestAccount(fixture.server, master.user.email), { clock });
}

async function downloadArchive(request: ArchiveRequest, device = master) {
  await master.sync.syncNow();
  const { path } = await requestArchiveLink(device.api, request);
  const response = await fetch(fixture.server.url + path);
  const entries = Object.entries(unzipSync(new Uint8Array(await response.arrayBuffer())));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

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
    await master.updateRecord('installation', stove.id, {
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
    await takeBackEntry(master, await addSweep('2027-03-12'));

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
    await master.updateRecord('measurement', measurement.id, {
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
    await master.updateRecord('property', property.id, { foreignDecree });
    expect((await readBooks()).map(({ propertyId }) => propertyId)).not.toContain(property.id);
  });
});

describe('the files', () => {
  const readFile = async ({ uri }: { uri: string }) =>
    strFromU8(await master.platform.fileSystem.readUri(uri));

  test('keep a name as text in the CSV', async () => {
    await master.updateRecord('contact', owner.id, { name: '=1+1' });
    const [file] = await writeRegisterCsvs(master, 2027, createYearReader(master, 2027));

    const { data } = Papa.parse(await readFile(file), { header: true });

    expect(data).toContainEqual(expect.objectContaining({ Rolle: 'Eigentümer', Name: "'=1+1" }));
  });

  test('keep a name as text in the PDF', async () => {
    await master.updateRecord('contact', owner.id, { name: '<b>Voß' });
    const [file] = await writeRegisterPdfs(master, 2027, createYearReader(master, 2027));
    expect(await readFile(file)).toContain('&#60;b&#62;Voß');
  });

  test('are split into numbered volumes', async () => {
    const volumes: Volume<string>[] = [];
    const format = { maxEntryCount: 1, renderBook: ({ propertyId }: HouseBook) => propertyId };
    const writer = createVolumeWriter(format, async (volume) => volumes.push(volume));

    await writer.addBooks(await readBooks());
    await writer.saveLastVolume();

    expect(volumes).toMatchObject([
      { number: 1, parts: [property.id] },
      { number: 2, parts: [fixture.house.property.id] },
    ]);
  });
});

test('the statistics count a failure and its repeat apart', async () => {
  const { id } = await addRecord('installation', BOILER);
  await addMeasurement(id, '2027-03-12', { ...READINGS, flueTemp_C: 320, co_ppm: 500 });
  await addMeasurement(id, '2027-04-12');
  await addMeasurement(id, '2028-01-12');

  const rows = await readMeasurementStatistics(await openCurrentSource(master, 2027));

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

describe('a closed year', () => {
  const listChanges = (device = master) => listChangedHouses(createYearReader(device, 2027));

  test('is not changed by what happens in the next', async () => {
    const defect = await addDefect('2027-11-01');
    await closeYear(master, 2027);

    await addSweep('2028-01-05');
    await addCheck('2028-01-06');
    await addDecree('2028-01-06', { firstYear: 2028 });
    await master.updateRecord('defect', defect.id, { closedOn: '2028-01-07' });
    await master.updateRecord('installation', stove.id, { decommissionedOn: '2028-01-08' });
    await master.createRecord('property', { ...ADDRESS, assignedUserId: master.user.id });

    expect(await listChanges()).toEqual([]);
  });

  test('keeps its owner beside the new one', async () => {
    await closeYear(master, 2027);
    await master.updateRecord('contact', owner.id, { name: 'Petra Neu' });

    expect((await readSection('parties'))[1]).toBe(
      'Owner | Greta Voß · Eichenhof 3, 22359 Hamburg | Changed after the closing (as of 20/01/2028) · Name: Petra Neu',
    );
  });

  test('keeps a missed period beside the proof that arrives later', async () => {
    await closeYear(master, 2027);
    await addSweep('2027-11-03', { source: 'proof', firmName: 'Huber', userId: null });

    expect((await readSection('work')).slice(-2)).toEqual([
      expect.stringMatching(
        /Missed .* Changed after the closing .* In time · Done on: 03\/11\/2027/,
      ),
      expect.stringMatching(/^03\/11\/2027 .* Huber \| Added after the closing/),
    ]);
  });

  test('keeps a decree that is taken back later', async () => {
    await closeYear(master, 2027);
    await voidDecree(master, decree);
    expect((await readSection('work'))[0]).toMatch(/Decree .* Taken back on: 20\/01\/2028$/);
  });

  test('keeps a house that is deleted', async () => {
    await addSweep('2027-03-12');
    const closedLines = await readSection('work');
    await closeYear(master, 2027);

    await master.deleteRecord('property', property.id);

    expect(await readSection('work')).toEqual(
      closedLines.map((line) => `${line} | Removed after the closing`),
    );
  });

  test('gains a house that arrives with work of that year', async () => {
    await closeYear(master, 2027);
    const { id: propertyId } = await master.createRecord('property', {
      ...ADDRESS,
      assignedUserId: master.user.id,
    });
    await addDefect('2027-12-20', { propertyId });

    expect(await listChanges()).toMatchObject([{ propertyId }]);
  });

  test('opens offline on another device that has synced', async () => {
    await closeYear(master, 2027);
    await master.deleteRecord('contact', owner.id);
    await master.sync.syncNow();
    const tablet = await openSecondDevice();
    tablet.platform.http.adapter = () => Promise.reject(new Error('The device is offline'));

    expect((await readSection('parties', 2027, tablet))[1]).toMatch(/Greta Voß .* Removed/);
  });

  test('is that of the first of two devices, and the second one’s work is a later change', async () => {
    await master.sync.syncNow();
    const tablet = await openSecondDevice();
    await addDefect('2027-12-20');
    await closeYear(master, 2027);
    await closeYear(tablet, 2027);

    await syncDevices(tablet, master, tablet);

    expect(await listClosings(master.store.db)).toEqual(await listClosings(tablet.store.db));
    expect(await listChanges()).toMatchObject([{ propertyId: property.id, changeCount: 1 }]);
    expect(await getSyncCounts(master.store.db)).toMatchObject({ unsentFiles: 0, errors: 0 });
  });
});

describe('closing', () => {
  test('is refused for the running year', async () => {
    await expect(closeYear(master, 2028)).rejects.toMatchObject({ code: 'yearNotEnded' });
  });

  test('is refused by the server if the device’s clock was ahead', async () => {
    const closing = {
      id: master.platform.cryptography.createUuid(),
      year: 2028,
      date: '2029-01-02',
      userId: master.user.id,
      houseCount: 0,
      snapshotUri: `${'0'.repeat(64)}.zip`,
      createdAt: '2029-01-02T10:00:00Z',
    };
    expect(await pushAs('master', buildCreate('registerClosing', closing))).toMatchObject({
      code: 'yearNotEnded',
    });
  });

  test('stores nothing if it is cancelled', async () => {
    const cancelJob = () => {
      throw new Error('Cancelled');
    };
    await expect(closeYear(master, 2027, cancelJob)).rejects.toThrow('Cancelled');
    expect(await listClosings(master.store.db)).toEqual([]);
  });

  test('warns offline of unsent and unpulled work', async () => {
    master.setOnline(false);
    expect(await assessClosingRisks(master, 2027)).toMatchObject({
      isPulled: false,
      unsentRecordCount: 4,
    });
  });

  test('warns of a colleague’s device that has not synced since the year ended', async () => {
    await fixture.server.context.db
      .updateTable('device')
      .set({ lastSyncedAt: new Date('2027-12-17T15:00:00Z') })
      .where('id', '=', fixture.employee.device.id)
      .execute();

    expect(await assessClosingRisks(master, 2027)).toEqual({
      isPulled: true,
      unsentRecordCount: 0,
      unsyncedUserNames: ['Emil Esser'],
    });
  });
});

describe('the hand-over package', () => {
  const FOLDER = 'Liegenschaften/Eichenhof 3, 22359 Hamburg/';
  const listHouseFiles = (entries: object) =>
    Object.keys(entries)
      .filter((path) => path.startsWith(FOLDER))
      .map((path) => path.slice(FOLDER.length))
      .sort();

  test('has each year’s register as the device shows it', async () => {
    await closeYear(master, 2027);
    await master.updateRecord('contact', owner.id, { name: 'Petra Neu' });

    const entries = await downloadArchive({ kind: 'handOver' });

    for (const year of [2026, 2027, 2028]) {
      const [file] = await writeRegisterCsvs(master, year, createYearReader(master, year));
      const deviceCsv = strFromU8(await master.platform.fileSystem.readUri(file.uri));
      expect(entries[`Kehrbuch/Kehrbuch ${year}.csv`]).toBe(deviceCsv);
    }
    expect(entries['Kehrbuch/Kehrbuch 2027.html']).toMatch(/Abgeschlossen.*Greta Voß.*Petra Neu/s);
  });

  test('has the last two decrees, as letters or transcripts', async () => {
    await addDecree('2026-09-01');
    const { id: sourceId } = await addDecree('2027-03-10');
    await addLetter({ title: 'Feuerstättenbescheid', reportType: 'decree', sourceId });

    expect(listHouseFiles(await downloadArchive({ kind: 'handOver' }))).toEqual([
      '2026-09-01 Feuerstättenbescheid (Abschrift).txt',
      '2027-03-10 Feuerstättenbescheid.pdf',
    ]);
  });

  test('has the official papers and the chosen attachments, under safe and distinct names', async () => {
    await voidDecree(master, decree);
    await addLetter({ title: 'Mängelmeldung', reportType: 'defectNotice' });
    await addLetter({ title: 'Mängelmeldung', reportType: 'defectNotice' });
    await addLetter({ title: 'Arbeitsnachweis', reportType: 'visitReport' });
    await addLetter({ title: 'Angebot', kind: 'other' });
    const { id } = await addLetter({ title: '../Formblatt: 1/2', kind: 'other' });

    expect(listHouseFiles(await downloadArchive({ kind: 'handOver', documentIds: [id] }))).toEqual([
      '2027-03-10 .. Formblatt 1 2.pdf',
      '2027-03-10 Mängelmeldung (2).pdf',
      '2027-03-10 Mängelmeldung.pdf',
    ]);
  });

  test('names a paper whose file has not arrived', async () => {
    await addLetter({ title: 'Mängelmeldung', reportType: 'defectNotice', pdfUri: null });
    const entries = await downloadArchive({ kind: 'handOver' });
    expect(entries['Fehlende Dateien.txt']).toContain(`${FOLDER}2027-03-10 Mängelmeldung`);
  });

  test('has the history of a deleted defect', async () => {
    const { id } = await addDefect('2027-11-01', { text: 'Dohlennest' });
    await master.sync.syncNow();
    await master.deleteRecord('defect', id);

    const entries = await downloadArchive({ kind: 'handOver' });

    expect(entries['Daten/Verlauf/Mängel.jsonl']).toContain('Dohlennest');
  });

  test('has nothing of the free work and the firm’s customer file, in the history neither', async () => {
    await master.updateRecord('district', fixture.districtId, { iban: 'DE02120300000000202051' });
    await master.updateRecord('property', property.id, { notes: 'Zahlt spät' });
    await addSweep('2027-05-01', { task: 'Dachrinne' });
    await master.sync.syncNow();
    await master.updateRecord('contact', owner.id, { phone: '040 4712' });

    const text = Object.values(await downloadArchive({ kind: 'handOver' })).join();

    expect(text).not.toMatch(/DE0212|Zahlt spät|Dachrinne|040 471|unitPrice|"token"/);
  });
});

describe('a person’s export', () => {
  const readExport = async ({ id }: { id: string }, device = master) =>
    Object.entries(await downloadArchive({ kind: 'person', contactIds: [id] }, device)).join();

  /** Every record of the flat names `name`. */
  async function addFlat(name: string) {
    const { id: unitId } = await addRecord('unit', { label: `Wohnung ${name}` });
    const contact = await addRecord('contact', { unitId, role: 'owner', name });
    const recipient = buildRecipient(contact, property);
    const boiler = await addRecord('installation', { ...BOILER, unitId, maker: `Kessel ${name}` });
    await addDefect('2027-03-01', { installationId: boiler.id, text: `Mangel ${name}` });
    await addLetter({ title: `Schreiben ${name}`, reportType: 'defectNotice', unitId, recipient });
    const invoice = {
      recipient,
      number: `R-${name}`,
      status: 'issued',
      taxRate: '0',
      total: '0',
    } as const;
    const { id: invoiceId } = await addRecord('invoice', invoice);
    await addRecord('payment', {
      invoiceId,
      invoiceNumber: invoice.number,
      amount: '12.50',
      date: '2027-03-20',
      method: 'transfer',
    });
    return contact;
  }

  test('has their flat, letters and money', async () => {
    const contact = await addFlat('Ems');
    await addFlat('Jade');

    const text = await readExport(contact);

    for (const part of [
      'Kessel Ems',
      'Mangel Ems',
      '%PDF Schreiben Ems',
      '"R-Ems";"20.03.2027";"12,50"',
    ]) {
      expect(text).toContain(part);
    }
  });

  test('has nothing of a neighbour', async () => {
    const contact = await addFlat('Ems');
    await addFlat('Jade');
    await master.updateRecord('property', property.id, { accessNotes: 'Schlüssel bei Jade' });

    expect(await readExport(contact)).not.toMatch(/Jade|Voß/);
  });

  test('has an earlier phone number', async () => {
    await master.sync.syncNow();
    await master.updateRecord('contact', owner.id, { phone: '040 4712' });
    expect(await readExport(owner)).toMatch(/040 4712.*040 4711/s);
  });

  test('has nothing of a former owner whose contact was typed over', async () => {
    await addLetter({ title: 'Schreiben Voß', recipient: buildRecipient(owner, property) });
    await master.sync.syncNow();
    await master.updateRecord('contact', owner.id, { name: 'Petra Neu', phone: null });

    expect(await readExport(owner)).not.toMatch(/Voß|4711/);
  });

  test('has nothing of another district', async () => {
    const foreignMaster = await openDevice((await createTestDistrict(fixture.server)).master, {
      clock,
    });
    expect(await readExport(owner, foreignMaster)).not.toContain('Voß');
  });
});
