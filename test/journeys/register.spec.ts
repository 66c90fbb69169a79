import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { toTimestamp } from '../../src/domain/dates/calendarDate';
import {
  advanceClock,
  expect,
  getNow,
  goOffline,
  goOnline,
  readShownPdf,
  test,
  waitForSync,
  type JourneyDistrict,
} from './support';
import {
  fillFields,
  getButton,
  getRow,
  getVisibleText,
  pickDateOrTime,
  pressButton,
} from './support/controls';
import { openAudit, recordLetterAsPosted } from './support/enforcementSteps';
import { openProperty } from './support/propertySteps';
import { storeSweepSignature } from './support/settingsSteps';
import { openNextStop, slideToFinish } from './support/visitSteps';

const HOUSE = 'Eichenhof 3';
const OWNER_EMAIL = 'greta.voss@example.org';
const SWEEP_DATE = '2027-04-07';
const PAPERS_FOLDER = 'Liegenschaften/Eichenhof 3, 22359 Hamburg';

const ENTRIES_OF_BOTH_YEARS = [
  'Abgeschlossen am 08.01.2029 von Martin Rußmann',
  'Eigentümer Greta Voß · Eichenhof 3, 22359 Hamburg Nach Abschluss geändert (Stand 01.02.2029) · Name: Petra Neu',
  'A1 Einzelraumfeuerung Scheitholz · 7 kW · In Betrieb seit 01.06.2016 · Zusatzheizung · Abgasanlage A2',
  '10.03.2027 Bescheid Nach Feuerstättenschau',
  'Festgesetzt: Kehrung Position 1 · 01.03. – 30.04., 01.09. – 31.10. · Anlage 1 Nr. 1.6 KÜO',
  '10.03.2027 Feuerstättenschau Ohne Mängel · Anlage A1–A2 · Martin Rußmann',
  'Keine Einträge zu Nr. 5, 6, 7, 8',
];
const ENTRIES_OF_2027 = [
  '01.03.2027 Fällig: Kehrung Zeitraum bis 30.04.2027 · Fristgerecht · Ausgeführt am 07.04.2027',
  '07.04.2027 Ausgeführt: Kehrung Anlage A1 · Martin Rußmann',
  '01.09.2027 Fällig: Kehrung Zeitraum bis 31.10.2027 · Fristgerecht · Ausgeführt am 12.10.2027',
  '12.10.2027 Ausgeführt: Kehrung Anlage A1 · Kaminkehrer Huber · Formblatt eingegangen am 20.10.2027',
];
const ENTRIES_OF_2028 = [
  '01.03.2028 Fällig: Kehrung Zeitraum bis 30.04.2028 · Versäumt',
  '01.06.2028 Der Behörde gemeldet Fehlender Nachweis · Zeitraum bis 30.04.2028',
  '01.09.2028 Fällig: Kehrung Zeitraum bis 31.10.2028 · Versäumt',
  'Nach Abschluss geändert (Stand 01.02.2029) · Stand des Zeitraums: Fristgerecht · Ausgeführt am: 05.10.2028',
  'Kaminkehrer Huber · Formblatt eingegangen am 01.02.2029 Nach Abschluss nachgetragen',
];

/** A house with a stove that is swept twice a year, and the appointment for its first sweep. */
function addHouse({ master, write }: JourneyDistrict) {
  return write(async (writer) => {
    const address = { street: 'Eichenhof', houseNo: '3', postcode: '22359', city: 'Hamburg' };
    const { id: propertyId } = await writer.createRecord('property', {
      ...address,
      assignedUserId: master.id,
      customerNo: '4711',
    });
    const chimney = { propertyId, kind: 'chimney', length_m: 9 } as const;
    await writer.createRecord('installation', {
      propertyId,
      chimneyId: (await writer.createRecord('installation', chimney)).id,
      kind: 'fireplace',
      fuel: 'wood',
      applianceType: 'singleRoom',
      usageType: 'secondary',
      nominalKw: 7,
      commissionedOn: '2016-06-01',
    });
    await writer.createRecord('appointment', {
      propertyId,
      userId: master.id,
      start: toTimestamp(SWEEP_DATE, '10:00'),
      end: toTimestamp(SWEEP_DATE, '10:30'),
      tasks: ['sweep'],
    });
    const owner = { role: 'owner', name: 'Greta Voß', email: OWNER_EMAIL } as const;
    return writer.createRecord('contact', { ...owner, propertyId });
  });
}

async function surveyHouse(page: Page, district: JourneyDistrict): Promise<void> {
  await storeSweepSignature(page);
  await openProperty(page, HOUSE, 'House file');
  await pressButton(page, 'New check');
  await pressButton(page, 'Fireplace survey');
  await pressButton(page, 'All fine');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Issue and e-mail');
  await expect
    .poll(() => district.readRows('email', { toAddress: OWNER_EMAIL, status: 'sent' }), {
      timeout: 60_000,
    })
    .toHaveLength(1);
}

async function recordProof(page: Page, date: string): Promise<void> {
  await getRow(page, 'Record a Formblatt').click();
  await pickDateOrTime(page, 'Day of the work', date);
  await pressButton(page, 'Save');
  await getRow(page, 'Register').waitFor();
}

async function closePreviousYear(page: Page, year: number): Promise<void> {
  await pressButton(page, 'Decrease Year');
  await pressButton(page, `Close ${year}`);
  await getVisibleText(page, 'The server was not reached').waitFor();
  await pressButton(page, 'Close the year');
  await getVisibleText(page, `The register for ${year} is closed.`).waitFor();
  await pressButton(page, 'Done');
}

/** Steps back one year in the open register of a house, and returns the text of its PDF. */
async function printPreviousYear(page: Page): Promise<string> {
  await pressButton(page, 'Decrease Year');
  await pressButton(page, 'As PDF');
  await getButton(page, /^Print /).click();
  const printDialog = page.getByRole('dialog', { name: 'Print dialog' });
  const { text } = await readShownPdf(printDialog);
  await getButton(printDialog, 'Close').click();
  await pressButton(page, 'Done');
  return text;
}

async function downloadHandOver(page: Page): Promise<Record<string, Uint8Array>> {
  await getRow(page, 'District hand-over').click();
  await pressButton(page, 'Download as ZIP');
  const linkText = await page.getByRole('dialog', { name: 'Opened link' }).innerText();
  const response = await fetch(/http\S+\/[\w-]{43}/.exec(linkText)![0]);
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

async function openRegister(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Open work' }).click();
  await getRow(page, 'Register').click();
}

test('the register of a house is right after two years', async ({ signIn, district }) => {
  test.slow();
  const owner = await addHouse(district);
  let page = await signIn('master');

  /** A session does not last for months, so the master continues on a new device. */
  async function advanceToDate(date: string): Promise<void> {
    await waitForSync(page);
    await page.close();
    await advanceClock(Date.parse(toTimestamp(date, '09:00')) - getNow().getTime());
    page = await signIn('master');
  }

  await test.step('the survey and its decree', () => surveyHouse(page, district));

  await test.step('the own sweep', async () => {
    await advanceToDate(SWEEP_DATE);
    await openNextStop(page);
    await slideToFinish(page);
    await page.getByText(`${HOUSE}: Done`).waitFor();
  });

  await test.step('another firm’s proof', async () => {
    await advanceToDate('2027-10-20');
    await openProperty(page, HOUSE, 'House file');
    await getRow(page, 'Decree').click();
    await getRow(page, 'Work done by').click();
    await fillFields(page, { 'Name of the other firm': 'Kaminkehrer Huber' });
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
    await recordProof(page, '2027-10-12');
  });

  await test.step('a missed period and the letter to the authority', async () => {
    await advanceToDate('2028-06-01');
    await openAudit(page, 'Missing proofs');
    await getRow(page, HOUSE).click();
    await pressButton(page, 'Report to the authority');
    expect((await readShownPdf(page)).text).toMatch(/Greta Voß.*30\.04\.2028/);
    await recordLetterAsPosted(page);
  });

  await test.step('closing both years offline', async () => {
    await advanceToDate('2029-01-08');
    await openRegister(page);
    await goOffline(page);
    await closePreviousYear(page, 2028);
    await closePreviousYear(page, 2027);
    await goOnline(page);
  });

  await test.step('a sale and a late proof', async () => {
    await advanceToDate('2029-02-01');
    await district.write((writer) =>
      writer.updateRecord('contact', owner.id, { name: 'Petra Neu' }),
    );
    await openProperty(page, HOUSE, 'House file');
    await recordProof(page, '2028-10-05');
    await getRow(page, 'Register').click();
    await getVisibleText(page, 'Petra Neu').waitFor();
  });

  await test.step('the register of 2028', async () => {
    const text = await printPreviousYear(page);
    for (const entry of [...ENTRIES_OF_BOTH_YEARS, ...ENTRIES_OF_2028])
      expect(text).toContain(entry);
    for (const entry of ENTRIES_OF_2027) expect(text).not.toContain(entry);
  });

  await test.step('the register of 2027', async () => {
    const text = await printPreviousYear(page);
    for (const entry of [...ENTRIES_OF_BOTH_YEARS, ...ENTRIES_OF_2027])
      expect(text).toContain(entry);
    expect(text).not.toContain('2028');
  });

  await test.step('the hand-over package', async () => {
    await waitForSync(page);
    await page.reload();
    await openRegister(page);
    const files = await downloadHandOver(page);
    expect(strFromU8(files['Kehrbuch/Kehrbuch 2027.csv'])).toContain('Kaminkehrer Huber');
    const paperPaths = Object.keys(files).filter((path) => path.startsWith(PAPERS_FOLDER));
    expect(paperPaths.sort()).toEqual([
      expect.stringMatching(/2027-03-10 Bescheinigung.*\.pdf$/),
      expect.stringMatching(/2027-03-10 Feuerstättenbescheid.*\.pdf$/),
      expect.stringMatching(/2028-06-01 Meldung an die Behörde.*\.pdf$/),
    ]);
  });
});
