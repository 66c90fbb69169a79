import { writeToDistrict } from '../../server/sync/districtWriter';
import {
  createDetectors,
  logDetectors,
  replaceDetector,
  updateLog,
} from '../../src/services/detectors/detectors';
import { saveEnergyLawCheck } from '../../src/services/energyLaw/energyLawChecks';
import { setUpSyncFixture } from '../support/syncFixture';

const { fixture, openDevice, findOnServer } = setUpSyncFixture();

async function setUpDetector() {
  const device = await openDevice('employee');
  const [detector] = await createDetectors(device, [
    {
      propertyId: fixture.house.property.id,
      type: 'smoke',
      room: 'Hall',
      installedOn: '2020-01-01',
    },
  ]);
  await logDetectors(device, [detector], { result: 'ok', date: '2024-02-29' });
  const [lastLog] = await logDetectors(device, [detector], { result: 'ok', date: '2025-03-01' });
  await device.sync.syncNow();
  const readNextDue = async (source = device) =>
    (await source.findRecord('detector', detector.id)).nextDue;
  return { device, detector, lastLog, readNextDue };
}

function writeAsOffice(work) {
  return writeToDistrict(
    fixture.server.context,
    fixture.master.user.districtId,
    { kind: 'office' },
    work,
  );
}

test('an edited log moves nextDue before any sync', async () => {
  const { device, lastLog, readNextDue } = await setUpDetector();
  await updateLog(device, lastLog.id, { date: '2025-01-31' });
  expect(await readNextDue()).toBe('2026-01-31');
});

test('a deleted log moves nextDue back on the device and the server', async () => {
  const { device, detector, lastLog, readNextDue } = await setUpDetector();
  await device.deleteRecord('detectorLog', lastLog.id);
  expect(await readNextDue()).toBe('2025-02-28');
  await device.sync.syncNow();
  expect((await findOnServer('detector', detector.id)).nextDue).toBe('2025-02-28');
});

test('an older log that syncs later does not move nextDue back', async () => {
  const { device, detector, readNextDue } = await setUpDetector();
  const masterDevice = await openDevice('master');
  await logDetectors(masterDevice, [detector], { result: 'ok', date: '2025-06-01' });
  await logDetectors(device, [detector], { result: 'ok', date: '2025-09-01' });
  for (const source of [device, masterDevice, device]) await source.sync.syncNow();
  expect([await readNextDue(device), await readNextDue(masterDevice)]).toEqual([
    '2026-09-01',
    '2026-09-01',
  ]);
});

test('a log from the office moves nextDue on the device', async () => {
  const { device, detector, readNextDue } = await setUpDetector();
  const { id: detectorId, propertyId } = detector;
  await writeAsOffice((writer) =>
    writer.createRecord('detectorLog', {
      propertyId,
      detectorId,
      date: '2025-10-31',
      result: 'ok',
    }),
  );
  await device.sync.syncNow();
  expect(await readNextDue()).toBe('2026-10-31');
});

test('a log leaves the version of its detector alone', async () => {
  const { detector } = await setUpDetector();
  expect(await findOnServer('detector', detector.id)).toMatchObject({
    version: 1,
    nextDue: '2026-03-01',
  });
});

test('a replacement clears the defect and restarts the life', async () => {
  const { device, detector } = await setUpDetector();
  await logDetectors(device, [detector], { result: 'defect', date: '2025-05-01' });
  await replaceDetector(device, detector, { date: '2025-05-02' }, { serialNo: 'B2' });
  expect(await device.findRecord('detector', detector.id)).toMatchObject({
    serialNo: 'B2',
    defectiveSince: null,
    replacedOn: '2025-05-02',
    nextDue: '2026-05-02',
  });
});

test('energyLawStatus summarises the checks of two devices', async () => {
  const [device, masterDevice] = [await openDevice('employee'), await openDevice('master')];
  const values = { propertyId: fixture.house.property.id, checkedOn: '2026-09-01' };
  await saveEnergyLawCheck(device, { ...values, item: 'pipeInsulation', status: 'notMet' });
  await saveEnergyLawCheck(masterDevice, { ...values, item: 'noWorsening', status: 'met' });
  await device.sync.syncNow();
  await masterDevice.sync.syncNow();
  expect((await masterDevice.findRecord('property', values.propertyId)).energyLawStatus).toBe(
    'notMet',
  );
});
