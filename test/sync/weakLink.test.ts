import { getSyncCounts } from '../../src/database/sync/statusQueries';
import { readRecordFile } from '../support/serverFiles';
import { startSmtpServer, type TestSmtpServer } from '../support/smtpServer';
import { findServerRecord } from '../support/syncRequests';
import { startTestServer, type TestServer } from '../support/testServer';
import { openWeakLinkDevice, PHOTO_BYTES, type WeakLinkDevice } from '../support/weakLinkDevice';

const MAX_OVERHEAD = 1.2;

let smtp: TestSmtpServer;
let server: TestServer;
let link: WeakLinkDevice;

beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ mail: smtp.config });
});
beforeEach(async () => {
  link = await openWeakLinkDevice(server, 1);
});
afterEach(() => link.close());
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const countAllBytes = () => link.proxy.traffic.sentBytes + link.proxy.traffic.receivedBytes;

/** The pushes and uploads in their order, with each run of one kind named once. */
function listSentKinds(): string[] {
  const kinds = link.proxy.requests.flatMap(
    (request) => /^(?:POST \/sync|PATCH \/files)\/(\w+)/.exec(request)?.[1] ?? [],
  );
  return kinds.filter((kind, index) => kind !== kinds[index - 1]);
}

describe('at 64 kbit/s', () => {
  test('70 visits arrive in one round, and little is sent twice', async () => {
    const queuedBytes = await link.queueVisits(70);
    link.proxy.setProfile({ kilobitsPerSecond: 64 });

    await link.device.sync.syncNow();

    expect(await getSyncCounts(link.device.store.db)).toMatchObject({ unsentRecords: 0 });
    expect(link.proxy.traffic.sentBytes).toBeLessThan(MAX_OVERHEAD * queuedBytes);
  });

  test('70 visits also arrive if no connection lasts for all of them', async () => {
    const queuedBytes = await link.queueVisits(70);
    link.proxy.setProfile({ kilobitsPerSecond: 64, getDropIntervalMs: () => 30_000 });

    await link.device.sync.syncNow();

    expect(link.proxy.traffic.dropCount).toBeGreaterThan(1);
    expect(await getSyncCounts(link.device.store.db)).toMatchObject({ unsentRecords: 0 });
    expect(link.proxy.traffic.sentBytes).toBeLessThan(MAX_OVERHEAD * queuedBytes);
  });
});

describe('at 200 kbit/s with a drop every 30 to 60 s', () => {
  test('the upload of a 4 MB photo resumes', async () => {
    const photo = await link.takePhoto(link.device);
    link.proxy.setProfile(link.droppingLink);

    await link.device.sync.syncNow();

    expect(link.proxy.traffic.dropCount).toBeGreaterThan(1);
    expect((await readRecordFile(server.context, photo))?.length).toBe(PHOTO_BYTES);
    expect(countAllBytes()).toBeLessThan(MAX_OVERHEAD * PHOTO_BYTES);
  });

  test('the download of a 4 MB photo resumes', async () => {
    const photo = await link.takePhoto(link.master);
    await link.master.sync.syncNow();
    link.proxy.setProfile(link.droppingLink);

    const bytes = await link.device.files.readFile(photo);

    expect(link.proxy.traffic.dropCount).toBeGreaterThan(1);
    expect(bytes.length).toBe(PHOTO_BYTES);
    expect(countAllBytes()).toBeLessThan(MAX_OVERHEAD * PHOTO_BYTES);
  });
});

describe('after the signal was lost for good', () => {
  function loseSignalAfter(byteCount: number): void {
    const dropIntervalsMs = [(8 * byteCount) / 200];
    const getDropIntervalMs = () => dropIntervalsMs.pop() ?? 0;
    link.proxy.setProfile({ kilobitsPerSecond: 200, getDropIntervalMs });
  }

  test('a later round sends only the rest of a photo', async () => {
    const photo = await link.takePhoto(link.device, 1_000_000);
    loseSignalAfter(800_000);
    await link.device.sync.syncNow();
    expect(link.device.sync.getStatus().errorCode).toBe('serverUnreachable');

    link.proxy.setProfile({ kilobitsPerSecond: 200 });
    await link.device.sync.syncNow();

    expect(await readRecordFile(server.context, photo)).not.toBeNull();
    expect(countAllBytes()).toBeLessThan(400_000);
  });

  test('opening a photo again fetches only its rest', async () => {
    const photo = await link.takePhoto(link.master, 1_000_000);
    await link.master.sync.syncNow();
    loseSignalAfter(800_000);
    await expect(link.device.files.readFile(photo)).rejects.toThrow('serverUnreachable');

    link.proxy.setProfile({ kilobitsPerSecond: 200 });
    await link.device.files.readFile(photo);

    expect(countAllBytes()).toBeLessThan(400_000);
  });
});

describe('an invoice behind four photos', () => {
  beforeEach(async () => {
    for (let index = 0; index < 4; index++) await link.takePhoto(link.device, 200_000);
    link.proxy.setProfile(link.droppingLink);
  });

  test('is mailed before any photo is sent', async () => {
    await link.mailInvoice('first@example.com');
    const delivery = smtp.takeMessage('first@example.com');
    link.proxy.beforeRequest = async (request) => request.includes('/photo/') && delivery;

    await link.device.sync.syncNow();

    expect((await delivery).attachments).toHaveLength(1);
    expect(listSentKinds()).toEqual(['push', 'invoice', 'photo']);
  });

  test('overtakes a photo that is partly sent', async () => {
    link.proxy.beforeRequest = async (request) => {
      if (!request.startsWith('PATCH')) return;
      link.proxy.beforeRequest = async () => {};
      await link.mailInvoice('second@example.com');
      link.proxy.requests = [];
      void link.device.sync.syncNow();
    };

    await link.device.sync.syncNow();

    expect(listSentKinds()).toEqual(['push', 'invoice', 'photo']);
  });
});

// No time passes on a silent link, so these rounds cannot end by a timeout.
test.each<[string, () => unknown]>([
  ['Sync now', () => link.device.sync.restartSync()],
  ['a reconnect', () => link.device.setOnline(true)],
])('after a connection went silent, %s starts afresh', async (_, restartSync) => {
  const { device, house, proxy } = link;
  device.sync.start();
  await device.sync.syncNow();
  const stall = proxy.silenceNextConnection();
  await device.updateRecord('property', house.property.id, { notes: 'Hund' });
  const stalledRound = device.sync.syncNow();
  await stall;

  restartSync();
  await stalledRound;

  expect(await findServerRecord(server, 'property', house.property.id)).toMatchObject({
    notes: 'Hund',
  });
});
