import { createVisitFixture, type VisitFixture } from '../../../test/support/visitFixture';
import { listDetectors } from '../../database/queries/findings';
import { listAppointmentEntries } from '../../database/queries/workEntries';
import { sortLogs } from '../../domain/detectors/logSummary';
import type { EntityRecord } from '../../domain/entities/registry';
import { createDetectors, deleteLog, logDetectors, replaceDetector, updateLog } from './detectors';

const OK = { result: 'ok' } as const;
const OLD_DEVICE = { maker: 'Altgerät', serialNo: 'A-1', expiresOn: null };
const NEW_DEVICE = { maker: 'Neugerät', serialNo: 'N-2', expiresOn: '2037-01-01' };

let fixture: VisitFixture;

beforeEach(async () => {
  fixture = await createVisitFixture();
});
afterEach(() => fixture.session.store.close());

function addDetectors(unitIds: (string | null)[]) {
  const { session, propertyId } = fixture;
  const values = { ...OLD_DEVICE, propertyId, type: 'smoke', installedOn: '2024-01-01' } as const;
  return createDetectors(
    session,
    unitIds.flatMap((unitId) =>
      ['Flur', 'Kind', 'Schlafen'].map((room) => ({ ...values, unitId, room })),
    ),
  );
}

describe("40 flats, shortly before last year's inspection is due again", () => {
  let detectors: EntityRecord<'detector'>[];
  const readReport = () =>
    fixture.readReport({ type: 'detectorReport', propertyId: fixture.propertyId });

  beforeEach(async () => {
    detectors = await addDetectors(await fixture.addFlats(40));
    await logDetectors(fixture.session, detectors, { ...OK, date: '2026-01-20' });
    await logDetectors(fixture.session, detectors.slice(9), OK);
  });

  test('the report counts three flats that were not entered as not inspected', async () => {
    expect(await readReport()).toContain('in Ordnung: 111 von 120 Nicht geprüft: 9');
  });

  test('only those three flats are unchecked 95 days later', async () => {
    const listed = await listDetectors(fixture.session.store.db, fixture.propertyId, '2027-04-13');

    expect(listed.filter(({ isChecked }) => !isChecked)).toHaveLength(9);
  });

  test('a replacement after the last flat belongs to the same inspection', async () => {
    fixture.advanceDays(95);
    await logDetectors(fixture.session, detectors.slice(0, 9), OK);
    fixture.advanceDays(14);
    await replaceDetector(fixture.session, detectors[0], {}, NEW_DEVICE);

    expect(await readReport()).toContain('in Ordnung: 120 von 120');
  });
});

describe('a replaced detector', () => {
  let detector: EntityRecord<'detector'>;

  const getDetector = async () =>
    (await fixture.listRecords('detector')).find(({ id }) => id === detector.id);
  const listReplacements = async () =>
    sortLogs(await fixture.listRecords('detectorLog')).filter(
      ({ result }) => result === 'replaced',
    );

  beforeEach(async () => {
    [detector] = await addDetectors([null]);
    await replaceDetector(fixture.session, detector, {}, NEW_DEVICE);
  });

  test('is the new device, and its log keeps the old one', async () => {
    expect(await getDetector()).toMatchObject(NEW_DEVICE);
    expect(await listReplacements()).toMatchObject([{ replacedDevice: OLD_DEVICE }]);
  });

  test('is the old, untested device again once the entry is deleted', async () => {
    await deleteLog(fixture.session, (await listReplacements())[0].id);

    expect(await getDetector()).toMatchObject({ ...OLD_DEVICE, replacedOn: null, lastOkOn: null });
    expect(await fixture.listEntries()).toEqual([]);
  });

  test('is the old device again once the entry is corrected to a test', async () => {
    await updateLog(fixture.session, (await listReplacements())[0].id, OK);

    expect(await getDetector()).toMatchObject(OLD_DEVICE);
  });

  test('keeps a later replacement when the earlier entry is deleted', async () => {
    await replaceDetector(fixture.session, detector, {}, { ...NEW_DEVICE, serialNo: 'N-3' });

    await deleteLog(fixture.session, (await listReplacements())[0].id);

    expect(await getDetector()).toMatchObject({ serialNo: 'N-3' });
    expect(await listReplacements()).toMatchObject([{ replacedDevice: OLD_DEVICE }]);
  });
});

test('deleting one of three tests leaves the visit with two', async () => {
  const { session, propertyId } = fixture;
  const [log] = await logDetectors(session, await addDetectors([null]), OK);
  const { appointmentId } = await fixture.makeVisit(['detectors']);

  await deleteLog(session, log.id);

  expect(await listAppointmentEntries(session.store.db, propertyId, appointmentId)).toMatchObject([
    { quantity: 2 },
  ]);
});

test("correcting a test's date moves its work entry", async () => {
  const [detector] = await addDetectors([null]);
  const [log] = await logDetectors(fixture.session, [detector], OK);

  await updateLog(fixture.session, log.id, { date: '2027-01-05' });

  expect(await fixture.listEntries()).toMatchObject([{ date: '2027-01-05', quantity: 1 }]);
});
