import { strFromU8, unzipSync } from 'fflate';
import { requestArchiveLink } from '../../src/api/officeApi';
import { buildRecipient } from '../../src/domain/documents/parties';
import type { ArchiveRequest } from '../../src/domain/office/archiveLink';
import { voidDecree } from '../../src/services/decrees/decrees';
import { closeYear } from '../../src/services/register/closeYear';
import { writeRegisterCsvs } from '../../src/services/register/registerFiles';
import { createYearReader } from '../../src/services/register/registerSource';
import { BOILER, clock, setUpRegisterFixture } from '../support/registerFixture';
import { createTestDistrict } from '../support/testAccounts';

const { fixture, house, openDevice, addRecord, addDecree, addSweep, addDefect, addLetter } =
  setUpRegisterFixture();

async function downloadArchive(request: ArchiveRequest, device = house.master) {
  await house.master.sync.syncNow();
  const { path } = await requestArchiveLink(device.api, request);
  const response = await fetch(fixture.server.url + path);
  const entries = Object.entries(unzipSync(new Uint8Array(await response.arrayBuffer())));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

describe('the hand-over package', () => {
  const FOLDER = 'Liegenschaften/Eichenhof 3, 22359 Hamburg/';
  const listHouseFiles = (entries: object) =>
    Object.keys(entries)
      .filter((path) => path.startsWith(FOLDER))
      .map((path) => path.slice(FOLDER.length))
      .sort();

  test('has each year’s register as the device shows it', async () => {
    await closeYear(house.master, 2027);
    await house.master.updateRecord('contact', house.owner.id, { name: 'Petra Neu' });

    const entries = await downloadArchive({ kind: 'handOver' });

    for (const year of [2026, 2027, 2028]) {
      const [file] = await writeRegisterCsvs(
        house.master,
        year,
        createYearReader(house.master, year),
      );
      const deviceCsv = strFromU8(await house.master.platform.fileSystem.readUri(file.uri));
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
    await voidDecree(house.master, house.decree);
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
    await house.master.sync.syncNow();
    await house.master.deleteRecord('defect', id);

    const entries = await downloadArchive({ kind: 'handOver' });

    expect(entries['Daten/Verlauf/Mängel.jsonl']).toContain('Dohlennest');
  });

  test('has nothing of the free work and the firm’s customer file, in the history neither', async () => {
    await house.master.updateRecord('district', fixture.districtId, {
      iban: 'DE02120300000000202051',
    });
    await house.master.updateRecord('property', house.property.id, { notes: 'Zahlt spät' });
    await addSweep('2027-05-01', { task: 'Dachrinne' });
    await house.master.sync.syncNow();
    await house.master.updateRecord('contact', house.owner.id, { phone: '040 4712' });

    const text = Object.values(await downloadArchive({ kind: 'handOver' })).join();

    expect(text).not.toMatch(/DE0212|Zahlt spät|Dachrinne|040 471|unitPrice|"token"/);
  });
});

describe('a person’s export', () => {
  const readExport = async ({ id }: { id: string }, device = house.master) =>
    Object.entries(await downloadArchive({ kind: 'person', contactIds: [id] }, device)).join();

  /** Every record of the flat names `name`. */
  async function addFlat(name: string) {
    const { id: unitId } = await addRecord('unit', { label: `Wohnung ${name}` });
    const contact = await addRecord('contact', { unitId, role: 'owner', name });
    const recipient = buildRecipient(contact, house.property);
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
    await house.master.updateRecord('property', house.property.id, {
      accessNotes: 'Schlüssel bei Jade',
    });

    expect(await readExport(contact)).not.toMatch(/Jade|Voß/);
  });

  test('has an earlier phone number', async () => {
    await house.master.sync.syncNow();
    await house.master.updateRecord('contact', house.owner.id, { phone: '040 4712' });
    expect(await readExport(house.owner)).toMatch(/040 4712.*040 4711/s);
  });

  test('has nothing of a former owner whose contact was typed over', async () => {
    await addLetter({
      title: 'Schreiben Voß',
      recipient: buildRecipient(house.owner, house.property),
    });
    await house.master.sync.syncNow();
    await house.master.updateRecord('contact', house.owner.id, { name: 'Petra Neu', phone: null });

    expect(await readExport(house.owner)).not.toMatch(/Voß|4711/);
  });

  test('has nothing of another district', async () => {
    const foreignMaster = await openDevice((await createTestDistrict(fixture.server)).master, {
      clock,
    });
    expect(await readExport(house.owner, foreignMaster)).not.toContain('Voß');
  });
});
