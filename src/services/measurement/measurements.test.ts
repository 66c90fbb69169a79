import { randomUUID } from 'node:crypto';
import { createTestDistrict } from '../../../test/support/testAccounts';
import { createTestDevice } from '../../../test/support/testDevice';
import { startTestServer } from '../../../test/support/testServer';
import {
  applyReading,
  createCorrectionEntry,
  createEmptyEntry,
  enterText,
} from '../../domain/measurement/measurementEntry';
import { recordProposedDefect, saveMeasurement } from './measurements';

const PASSING_TEXTS = { o2_pct: '4,0', co_ppm: '12', flueTemp_C: '190', ambientTemp_C: '20' };
const NOW = '2027-01-07T10:00:00.000Z';

let server, master, device, propertyId;

beforeAll(async () => {
  server = await startTestServer();
  ({ master } = await createTestDistrict(server));
  device = await createTestDevice(server, master, { clock: { getNow: () => new Date(NOW) } });
  await device.sync.syncNow();
  const address = { street: 'Amselweg', houseNo: '3', postcode: '01067', city: 'Dresden' };
  const property = { ...address, customerNo: '1', assignedUserId: master.user.id };
  propertyId = (await device.createRecord('property', property)).id;
});

afterAll(async () => {
  await device.close();
  await server.stop();
});

async function createGasBoiler() {
  const boiler = { propertyId, kind: 'fireplace', fuel: 'naturalGas', nominalKw: 20 };
  return (await device.createRecord('installation', boiler)).id;
}

async function saveTexts(texts, type = 'routine') {
  const entry = { ...createEmptyEntry(await createGasBoiler()), texts };
  return saveMeasurement(device, { type, entry });
}

describe('saving', () => {
  test('stores the calculated values and the limits applied', async () => {
    expect(await saveTexts(PASSING_TEXTS)).toMatchObject({
      passed: true,
      values: { loss_pct: 8.1, coUndiluted_ppm: 15 },
      limits: { quantities: { loss_pct: { limit: 11 } } },
    });
  });

  test('stores a failure with its reason and repeat date', async () => {
    expect(await saveTexts({ o2_pct: '9,2', co_ppm: '856' })).toMatchObject({
      verdict: 'fail',
      repeatDueOn: '2027-02-18',
      defects: [expect.stringContaining('CO unverdünnt: 1523')],
    });
  });

  test('refuses a value out of range', async () => {
    await expect(saveTexts({ o2_pct: '25' })).rejects.toMatchObject({ code: 'invalidRecord' });
  });
});

describe('correcting', () => {
  let original, corrected;

  beforeAll(async () => {
    original = await saveTexts({ ...PASSING_TEXTS, co_ppm: '1200' });
    const entry = enterText(createCorrectionEntry(original), 'co_ppm', '120');
    corrected = await saveMeasurement(device, {
      type: 'routine',
      entry,
      measurementId: original.id,
    });
  });

  test('judges the measurement again', () => {
    expect(corrected).toMatchObject({
      id: original.id,
      passed: true,
      repeatDueOn: null,
      defects: [],
    });
  });

  test('keeps the original values', () => {
    expect(corrected.revisions).toMatchObject([{ values: original.values }]);
  });
});

test.each([
  ['routine', { co_ppm: '1200' }, { area: 'fireplace', severity: 'major', deadline: '2027-02-18' }],
  ['gasInspection', { leakRate_lh: '2' }, { area: 'gasInstallation', deadline: '2027-02-04' }],
  ['gasInspection', { leakRate_lh: '5' }, { severity: 'danger', deadline: '2027-01-07' }],
])('a failed %s with %j proposes the defect %j', async (type, texts, expectedDefect) => {
  const { id } = await saveTexts(texts, type);
  expect(await recordProposedDefect(device, id)).toMatchObject({
    measurementId: id,
    ...expectedDefect,
  });
});

describe("the server's verdict", () => {
  async function pushMeasurement(recordId, baseVersion, payload) {
    await device.sync.syncNow();
    const operation = { id: randomUUID(), entity: 'measurement', op: 'upsert', createdAt: NOW };
    await server.app.inject({
      method: 'POST',
      url: '/sync/push',
      headers: master.headers,
      payload: { ops: [{ ...operation, recordId, baseVersion, payload }] },
    });
    await device.sync.syncNow();
    return device.findRecord('measurement', recordId);
  }

  test.each([
    [{ o2_pct: 9.2, co_ppm: 856, loss_pct: 8 }, false],
    [{ o2_pct: 4, co_ppm: 12, loss_pct: 11.1 }, false],
    [{ o2_pct: 4, co_ppm: 12, loss_pct: 11 }, true],
  ])('for %j without limits is passed = %s, whatever was pushed', async (values, passed) => {
    const payload = {
      installationId: await createGasBoiler(),
      type: 'routine',
      takenAt: NOW,
      values,
      passed: !passed,
    };
    expect(await pushMeasurement(randomUUID(), 0, payload)).toMatchObject({ passed });
  });

  test('is not changed by a later push of passed alone', async () => {
    const { id } = await saveTexts({ co_ppm: '1200' });
    expect(await pushMeasurement(id, 1, { passed: true })).toMatchObject({ passed: false });
  });

  test('follows the stored limits after the appliance has changed', async () => {
    const { id, installationId } = await saveTexts({ ...PASSING_TEXTS, loss_pct: '10,5' });
    await device.updateRecord('installation', installationId, { nominalKw: 60 });
    expect(await pushMeasurement(id, 1, { notes: 'Filter' })).toMatchObject({
      notes: 'Filter',
      passed: true,
    });
  });
});

describe("CO above the analyzer's range", () => {
  async function saveOverrange() {
    const reading = { name: '', values: { o2_pct: 4 }, overrange: ['co_ppm'], analyzerId: null };
    const entry = applyReading(createEmptyEntry(await createGasBoiler()), reading, 'device');
    return saveMeasurement(device, { type: 'routine', entry });
  }

  async function saveCorrection(name, text) {
    const original = await saveOverrange();
    const entry = enterText(createCorrectionEntry(original), name, text);
    return saveMeasurement(device, { type: 'routine', entry, measurementId: original.id });
  }

  test('fails with its reason and repeat date, on the server too', async () => {
    const { id } = await saveOverrange();
    await device.sync.syncNow();
    expect(await device.findRecord('measurement', id)).toMatchObject({
      version: 1,
      verdict: 'fail',
      repeatDueOn: '2027-02-18',
      defects: [expect.stringContaining('Messbereich überschritten')],
    });
  });

  test('still fails after another value is corrected', async () => {
    expect(await saveCorrection('o2_pct', '5')).toMatchObject({ verdict: 'fail' });
  });

  test('is replaced by a typed CO value', async () => {
    expect(await saveCorrection('co_ppm', '12')).toMatchObject({
      coOverrange: false,
      source: 'manual',
      revisions: [{ coOverrange: true }],
    });
  });
});
