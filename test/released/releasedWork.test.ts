import { selectRecords } from '../../server/sync/recordQueries';
import { listEffectiveRecords } from '../../src/domain/entities/voids';
import { undoVisit } from '../../src/services/visits/visitActions';
import { logInTestAccount } from '../support/testAccounts';
import { RELEASED_DEVICE, RELEASED_SERVER, setUpReleasedPair } from './releasedFixtures';

const findVisit = (predicate: (visit) => boolean) => RELEASED_DEVICE.records.visit.find(predicate);
const PARTIAL_VISIT = findVisit(
  ({ outcome, unitIds }) => outcome === 'partial' && unitIds.length > 0,
);
const UNSENT_VISIT = findVisit(({ version, signatureId }) => version === 0 && signatureId);
const UNACKNOWLEDGED_VISIT = findVisit(({ version, signatureId }) => version === 0 && !signatureId);

const pair = setUpReleasedPair();

const listOnServer = (entity: string) =>
  selectRecords(pair.server.context.db, entity).orderBy('id').execute();
const listDeviceEntries = () =>
  pair.device.store.db.selectFrom('workEntry').selectAll().orderBy('id').execute();
const listIds = (records: { id: string }[]) => records.map(({ id }) => id);

async function listWorkOf(visit: { id: string }) {
  const entries = listEffectiveRecords(await listOnServer('workEntry'));
  return entries.filter(({ visitId }) => visitId === visit.id);
}

describe('before the device syncs', () => {
  test('each stored date has an entry', async () => {
    const storedWork = RELEASED_SERVER.records.installation.flatMap((installation) =>
      ['sweep', 'inspection', 'measurement', 'survey']
        .map((task) => ({
          installationId: installation.id,
          task,
          date: installation[`${task}DoneOn`],
        }))
        .filter(({ date }) => date),
    );

    expect(await listOnServer('workEntry')).toEqual(
      expect.arrayContaining(storedWork.map((work) => expect.objectContaining(work))),
    );
  });

  test('a partial visit has an entry for each flat that it names', async () => {
    const unitIds = (await listWorkOf(PARTIAL_VISIT)).map(({ unitId }) => unitId);

    expect(unitIds.sort()).toEqual([...PARTIAL_VISIT.unitIds].sort());
  });

  test('a partial visit that names no flat has only the three flats with a detector test', async () => {
    const visit = findVisit(
      ({ outcome, unitIds }) => outcome === 'partial' && unitIds.length === 0,
    );

    expect(await listWorkOf(visit)).toMatchObject(Array(3).fill({ source: 'detectorLog' }));
  });

  test("a replacement's log entry has the old device", async () => {
    const logs = await listOnServer('detectorLog');

    expect(logs.flatMap(({ replacedDevice }) => replacedDevice ?? [])).toEqual([
      { maker: 'Altgerät', serialNo: 'A-WE 3', expiresOn: null },
    ]);
  });

  test("the device's provisional entries are among the server's", async () => {
    const provisionalEntries = (await listDeviceEntries()).filter(({ version }) => version < 0);

    expect(provisionalEntries).not.toEqual([]);
    expect(listIds(await listOnServer('workEntry'))).toEqual(
      expect.arrayContaining(listIds(provisionalEntries)),
    );
  });

  test.each(['visit', 'installation'])("a 1.0 app's push of a queued %s fails", async (entity) => {
    const { headers } = await logInTestAccount(pair.server, 'martha@example.com');
    const ops = RELEASED_DEVICE.operations.filter((operation) => operation.entity === entity);

    const response = await pair.server.app.inject({
      method: 'POST',
      url: '/sync/push',
      headers,
      payload: { ops },
    });

    expect(response.json()).toMatchObject({ code: 'appOutdated' });
  });
});

describe('after the device has undone a 1.0 visit offline and synced', () => {
  beforeAll(async () => {
    await undoVisit(pair.device, PARTIAL_VISIT.id);
    await pair.device.sync.syncNow();
  });

  test("the undone visit's flats have their earlier date", async () => {
    const installations = await listOnServer('installation');

    expect(
      installations.filter(({ unitId }) => PARTIAL_VISIT.unitIds.includes(unitId)),
    ).toMatchObject(Array(2).fill({ inspectionDoneOn: '2025-11-10' }));
  });

  test('the visit whose response was lost counts once', async () => {
    expect(await listWorkOf(UNACKNOWLEDGED_VISIT)).toMatchObject([
      { task: 'sweep', date: '2027-01-08' },
    ]);
  });

  test('the unsent visit has an entry for each of its flats', async () => {
    const unitIds = (await listWorkOf(UNSENT_VISIT)).map(({ unitId }) => unitId);

    expect(unitIds.sort()).toEqual([...UNSENT_VISIT.unitIds].sort());
  });

  test("the device holds the server's entries and no provisional one", async () => {
    const serverEntries = (await listOnServer('workEntry')).map(({ id, version }) => ({
      id,
      version,
    }));

    expect(await listDeviceEntries()).toMatchObject(serverEntries);
  });
});
