import { listPropertyRecords } from '../../src/database/queries/records';
import { renderPendingPdfs } from '../../src/services/documents/pdfRendering';
import { findVersionState } from '../../src/services/documents/versionState';
import { groupByAddressee } from '../../src/services/mail/emailRecipient';
import { correctMeasurement } from '../../src/services/measurement/corrections';
import { RELEASED_DEVICE, setUpReleasedPair } from './releasedFixtures';

const { document: documents, invoice: invoices } = RELEASED_DEVICE.records;
const certificate = documents.find(({ reportType }) => reportType === 'measurementCertificate');
const visitReport = documents.find(
  ({ reportType, createdAt }) =>
    reportType === 'visitReport' && createdAt === certificate.createdAt,
);

describe.each([
  ["the device's migration", false],
  ["the server's migration and a sync", true],
])('the documents of version 1.0, after %s', (_name, isSynced) => {
  const pair = setUpReleasedPair();

  beforeAll(async () => {
    await renderPendingPdfs(pair.device);
    if (isSynced) await pair.device.sync.syncNow();
  });

  const listStates = (records: { id: string }[]) =>
    Promise.all(records.map(({ id }) => findVersionState(pair.device.store.db, id)));

  test('are all current', async () => {
    expect(new Set(await listStates(documents))).toEqual(new Set(['current']));
  });

  test('can be renewed from their source, also those that were still queued', async () => {
    const reports = await pair.device.store.db
      .selectFrom('document')
      .selectAll()
      .where('sourceId', 'is not', null)
      .execute();
    expect(reports.map(({ reportRequest }) => Object.values(reportRequest!))).toEqual(
      reports.map(({ sourceId }) => expect.arrayContaining([sourceId])),
    );
  });

  test("find an invoice's contact by the printed name", async () => {
    const { id, propertyId, recipient } = invoices.find(({ status }) => status !== 'draft');
    const [{ addressee }] = await groupByAddressee(pair.device.store.db, propertyId, [
      { entity: 'invoice', recordId: id },
    ]);
    expect(addressee?.name).toBe(recipient.name);
  });

  test('are outdated by a later correction', async () => {
    await pair.device.store.write(async (writer) => {
      const measurements = await listPropertyRecords(
        writer.db,
        'measurement',
        certificate.propertyId,
      );
      const measurement = measurements.find(({ id }) => id === certificate.sourceId)!;
      const values = { ...measurement.values, co_ppm: 3000, coUndiluted_ppm: 4000 };
      await correctMeasurement(writer, measurement, { values }, '2027-01-08T10:00:00.000Z');
    });
    expect(await listStates([certificate, visitReport])).toEqual(['outdated', 'outdated']);
  });
});
