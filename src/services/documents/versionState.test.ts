import {
  addDetectorBlock,
  createDocumentFixture,
  SIGNATURE,
  type DocumentFixture,
} from '../../../test/support/documentFixture';
import {
  correctLeak,
  createCertificate,
  LEAK_RATES,
  measureLeak,
  toReference,
} from '../../../test/support/letterFixture';
import { getRecord } from '../../database/queries/records';
import { DAY_MS } from '../../domain/dates/durations';
import { closeDefect, updateDefect } from '../defects/defects';
import { updateFirm } from '../firm/firmSettings';
import { sendThroughMailApp } from '../mail/sendDocuments';
import { deleteMeasurement, recordProposedDefect } from '../measurement/measurements';
import { createReport, renewReport } from './storeReport';
import { findSourceReport, findVersionDetails, findVersionState } from './versionState';

const mailComposer = {
  isAvailable: async () => true,
  composeMail: async () => 'handedOver' as const,
};

let fixture: DocumentFixture;
let nowMs: number;
beforeEach(async () => {
  nowMs = Date.parse('2027-03-10T10:00:00Z');
  const clock = { getNow: () => new Date(nowMs++) };
  fixture = await createDocumentFixture({ clock, mailComposer });
});

const getState = ({ id }: { id: string }) => findVersionState(fixture.session.store.db, id);
const readPage = async ({ id }: { id: string }) =>
  String(await fixture.readPdfBytes('document', id));

async function addMeasurement(leakRate: string) {
  const boiler = await fixture.addRecord('installation', { kind: 'fireplace', fuel: 'naturalGas' });
  return (await measureLeak(fixture.session, boiler.id, leakRate)).id;
}

describe('a mailed pass that is corrected to a failure', () => {
  let sent, latest;
  beforeEach(async () => {
    const { session, propertyId } = fixture;
    const measurementId = await addMeasurement(LEAK_RATES.tight);
    sent = await createCertificate(session, measurementId);
    await sendThroughMailApp(session, {
      propertyId,
      toAddress: 'erika@example.com',
      documents: [toReference(sent)],
    });
    await correctLeak(session, measurementId, LEAK_RATES.reduced);
    latest = await findSourceReport(session.store.db, propertyId, measurementId);
  });

  test('keeps the sent PDF', async () => {
    expect(await getRecord(fixture.session.store.db, 'document', sent.id)).toMatchObject({
      pdfUri: sent.pdfUri,
      verdict: 'pass',
    });
  });

  test('is replaced by a version that shows the failure', async () => {
    expect(latest).toMatchObject({ verdict: 'fail', replacesDocumentId: sent.id });
    expect([await getState(sent), await getState(latest)]).toEqual(['replaced', 'current']);
  });

  test('is named by the new version', async () => {
    expect(await readPage(latest)).toMatch(/Berichtigt.*Fassung vom 10\.03\.2027/s);
  });

  test('reports who has not got the new version', async () => {
    expect(await findVersionDetails(fixture.session.store.db, latest.id)).toMatchObject({
      uninformedAddress: 'erika@example.com',
    });
  });
});

describe('a certificate', () => {
  let measurementId: string, certificate;
  beforeEach(async () => {
    measurementId = await addMeasurement(LEAK_RATES.tight);
    certificate = await createCertificate(fixture.session, measurementId);
  });

  test('is outdated by a correction that keeps the verdict', async () => {
    await correctLeak(fixture.session, measurementId, LEAK_RATES.usable);
    expect(await getState(certificate)).toBe('outdated');
  });

  test('stays current after a correction that changes nothing', async () => {
    await correctLeak(fixture.session, measurementId, LEAK_RATES.tight);
    expect(await getState(certificate)).toBe('current');
  });

  test('is outdated once its measurement is deleted', async () => {
    await deleteMeasurement(fixture.session, measurementId);
    expect(await getState(certificate)).toBe('outdated');
  });

  test('refuses another PDF', async () => {
    const write = fixture.session.store.write((writer) =>
      writer.updateRecord('document', certificate.id, { pdfUri: null }),
    );
    await expect(write).rejects.toMatchObject({ code: 'recordFinal' });
  });

  describe('from before the firm was renamed', () => {
    beforeEach(async () => {
      nowMs += DAY_MS;
      await updateFirm(fixture.session, { firmName: 'Renamed firm' });
    });

    test('is not replaced by opening it', async () => {
      expect((await createCertificate(fixture.session, measurementId)).id).toBe(certificate.id);
    });

    test('is replaced on request', async () => {
      expect(await readPage(await renewReport(fixture.session, certificate.id))).toContain(
        'Renamed firm',
      );
      expect(await getState(certificate)).toBe('replaced');
    });
  });
});

describe('a signed visit report whose measurement is corrected', () => {
  let report;
  beforeEach(async () => {
    const { session, addRecord } = fixture;
    const measurementId = await addMeasurement(LEAK_RATES.tight);
    const finishedAt = new Date(nowMs).toISOString();
    const { id: signatureId } = await addRecord('signature', {
      ...SIGNATURE,
      signedAt: finishedAt,
    });
    const visit = await addRecord('visit', {
      userId: 'U12',
      finishedAt,
      outcome: 'done',
      signatureId,
    });
    report = await createReport(session, { type: 'visitReport', visitId: visit.id });
    await correctLeak(session, measurementId, LEAK_RATES.reduced);
  });

  test('is outdated', async () => {
    expect(await getState(report)).toBe('outdated');
  });

  test("does not pass the customer's signature on to its next version", async () => {
    const next = await renewReport(fixture.session, report.id);
    expect(await readPage(next)).not.toContain(SIGNATURE.svgPath);
    expect(next.signatureId).toBeNull();
  });
});

describe('a defect notice', () => {
  let measurementId: string, defectId: string;
  beforeEach(async () => {
    measurementId = await addMeasurement(LEAK_RATES.reduced);
    defectId = (await recordProposedDefect(fixture.session, measurementId)).id;
  });

  const createNotice = () =>
    createReport(fixture.session, {
      type: 'defectNotice',
      propertyId: fixture.propertyId,
      defectIds: [defectId],
    });

  test('is outdated by a correction of the leak rate', async () => {
    const notice = await createNotice();
    await correctLeak(fixture.session, measurementId, LEAK_RATES.dangerous);
    expect(await getState(notice)).toBe('outdated');
  });

  test('states the corrected leak rate as a danger', async () => {
    await createNotice();
    await correctLeak(fixture.session, measurementId, LEAK_RATES.dangerous);
    const page = await readPage(await createNotice());
    expect(page).toMatch(/Unmittelbare Gefahr.*6,5.*Sofort/s);
    expect(page).not.toContain('2,5');
  });

  test('of a fixed defect demands nothing', async () => {
    await closeDefect(fixture.session, defectId);
    const page = await readPage(await createNotice());
    expect(page).toMatch(/sind behoben.*Behoben am.*10\.03\.2027/s);
    expect(page).not.toMatch(/beheben|Behörde/);
  });

  test('of an overdue defect demands no repair by a past date', async () => {
    await updateDefect(fixture.session, defectId, { deadline: '2027-03-11' });
    nowMs += 2 * DAY_MS;
    const page = await readPage(await createNotice());
    expect(page).toContain('Unverzüglich; die Frist endete am 11.03.2027');
    expect(page).not.toContain('fristgerecht beheben');
  });

  test('stays current beside the letter that confirms a later repair', async () => {
    const notice = await createNotice();
    nowMs += DAY_MS;
    await closeDefect(fixture.session, defectId);
    expect((await createNotice()).title).toBe('Bestätigung der Mängelbehebung');
    expect(await getState(notice)).toBe('current');
  });
});

test('a detector report is not reused once its inspections are overdue', async () => {
  await addDetectorBlock(fixture, 1);
  const request = { type: 'detectorReport', propertyId: fixture.propertyId } as const;
  const first = await createReport(fixture.session, request);
  nowMs += 400 * DAY_MS;
  expect(await readPage(await createReport(fixture.session, request))).toContain('0 von 3');
  expect(await getState(first)).toBe('current');
});
