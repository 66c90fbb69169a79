import {
  addDetectorBlock,
  createDocumentFixture,
  SIGNATURE,
  type DocumentFixture,
} from '../../../test/support/documentFixture';
import { saveSweepSignature } from '../../database/queries/sweepSignature';
import type { ReportRequest } from '../../documents/kinds';
import type { EntityInput } from '../../domain/entities/registry';
import { resolveLimits } from '../../domain/measurement/resolveLimits';
import { groupOpenDefectsByFlat } from '../defects/defectNotices';
import { updateFirm } from '../firm/firmSettings';
import { createReport, renewReport } from './storeReport';

const NOW = new Date().toISOString();

let fixture: DocumentFixture;
beforeEach(async () => {
  fixture = await createDocumentFixture();
});

const readPage = async (id: string) => String(await fixture.readPdfBytes('document', id));
const renderReport = async (request: ReportRequest) =>
  readPage((await createReport(fixture.session, request)).id);
const addBoiler = () =>
  fixture.addRecord('installation', {
    kind: 'fireplace',
    fuel: 'oil',
    nominalKw: 21,
    maker: 'Viessmann',
  });

async function requestCertificate(changes: Partial<EntityInput<'measurement'>> = {}) {
  const boiler = await addBoiler();
  const { id } = await fixture.addRecord('measurement', {
    installationId: boiler.id,
    userId: 'U12',
    type: 'routine',
    takenAt: NOW,
    analyzerId: 'testo 300',
    limits: resolveLimits(boiler),
    values: { o2_pct: 9.2, co_ppm: 856 },
    ...changes,
  });
  return { type: 'measurementCertificate', measurementId: id } as const;
}

describe('a certificate', () => {
  test('shows the appliance, the analyzer and the value beside its limit', async () => {
    const page = await renderReport(await requestCertificate());
    expect(page).toMatch(/Viessmann.*1523\sppm.*1000\sppm.*testo 300/s);
  });

  test('of a gas inspection is the gas inspection report', async () => {
    const request = await requestCertificate({ type: 'gasInspection', values: { leakRate_lh: 0 } });
    expect((await createReport(fixture.session, request)).reportType).toBe('gasInspectionReport');
  });

  test.each([
    ['U12', true],
    ['U13', false],
  ])("of a measurement by %s carries U12's signature: %s", async (userId, expected) => {
    await saveSweepSignature(fixture.session, SIGNATURE.svgPath);
    const page = await renderReport(await requestCertificate({ userId }));
    expect(page.includes(SIGNATURE.svgPath)).toBe(expected);
  });

  test('is stored once while nothing changes', async () => {
    const request = await requestCertificate();
    const first = await createReport(fixture.session, request);
    expect((await createReport(fixture.session, request)).id).toBe(first.id);
  });

  test('can be signed after it was stored', async () => {
    const request = await requestCertificate();
    const { id } = await createReport(fixture.session, request);
    await saveSweepSignature(fixture.session, SIGNATURE.svgPath);
    const signed = await renewReport(fixture.session, id);
    expect(await readPage(signed.id)).toContain(SIGNATURE.svgPath);
  });
});

describe('a detector report', () => {
  test('counts a defect against the total', async () => {
    await addDetectorBlock(fixture, 2);
    expect(
      await renderReport({ type: 'detectorReport', propertyId: fixture.propertyId }),
    ).toContain('Melder in Ordnung: 5 von 6');
  });

  test('lists flat 2 before flat 10', async () => {
    await addDetectorBlock(fixture, 10);
    expect(await renderReport({ type: 'detectorReport', propertyId: fixture.propertyId })).toMatch(
      /WE 2<.*WE 10</s,
    );
  });

  test("for one flat omits the neighbours'", async () => {
    const [, { id: unitId }] = await addDetectorBlock(fixture, 2);
    const page = await renderReport({
      type: 'detectorReport',
      propertyId: fixture.propertyId,
      unitId,
    });
    expect(new Set(page.match(/WE \d+/g))).toEqual(new Set(['WE 2']));
  });

  test('does not count a detector at the end of its life as in order', async () => {
    const { addRecord, propertyId, origin } = fixture;
    const { id } = await addRecord('detector', {
      type: 'smoke',
      room: 'Flur',
      installedOn: '2001-01-01',
    });
    await addRecord('detectorLog', { detectorId: id, date: origin.today, result: 'ok' });
    expect(await renderReport({ type: 'detectorReport', propertyId })).toMatch(
      /0 von 1.*Auszutauschen/s,
    );
  });

  test('needs a detector', async () => {
    await expect(
      renderReport({ type: 'detectorReport', propertyId: fixture.propertyId }),
    ).rejects.toMatchObject({ code: 'reportEmpty' });
  });
});

describe('a defect notice', () => {
  const DEFECT = {
    area: 'chimney',
    severity: 'major',
    text: 'Riss in der Wange',
    foundOn: '2026-03-02',
    deadline: '2026-04-13',
  } as const;

  async function renderNotice() {
    const { session, propertyId } = fixture;
    const [{ defectIds }] = await groupOpenDefectsByFlat(session.store.db, propertyId);
    return renderReport({ type: 'defectNotice', propertyId, defectIds });
  }

  test('lists the open defects only', async () => {
    await fixture.addRecord('defect', DEFECT);
    await fixture.addRecord('defect', { ...DEFECT, text: 'Tür klemmt', closedOn: '2026-03-09' });
    const page = await renderNotice();
    expect(page).toMatch(/Riss in der Wange.*13\.04\.2026/s);
    expect(page).not.toContain('Tür klemmt');
  });

  test('embeds the marked photo, not the original', async () => {
    const saveImage = (content: string) =>
      fixture.session.files.saveFile(Buffer.from(content), 'jpg');
    await fixture.addRecord('photo', {
      installationId: (await addBoiler()).id,
      defectId: (await fixture.addRecord('defect', DEFECT)).id,
      area: 'chimney',
      takenAt: NOW,
      originalUri: await saveImage('original'),
      editedUri: await saveImage('marked'),
    });
    const page = await renderNotice();
    expect(page.match(/data:image[^"]+/g)).toEqual([`data:image/jpeg;base64,${btoa('marked')}`]);
  });
});

test('a signed visit report is never made a second time', async () => {
  const signature = await fixture.addRecord('signature', { ...SIGNATURE, signedAt: NOW });
  const visit = await fixture.addRecord('visit', {
    userId: 'U12',
    finishedAt: NOW,
    outcome: 'done',
    signatureId: signature.id,
  });
  const request = { type: 'visitReport', visitId: visit.id } as const;
  const signedPage = await renderReport(request);
  await updateFirm(fixture.session, { firmName: 'Renamed firm' });
  expect(await renderReport(request)).toBe(signedPage);
});
