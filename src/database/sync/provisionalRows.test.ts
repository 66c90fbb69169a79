import { randomUUID } from 'node:crypto';
import { setUpSyncFixture } from '../../../test/support/syncFixture';
import { buildValues } from '../../domain/entities/validation';
import { saveProvisionalRows } from './provisionalRows';
import { listRecordVersions } from './recoveryQueries';

const { fixture, openDevice, findOnServer } = setUpSyncFixture();

async function openDeviceWithProvisionalUnit(id: string = randomUUID()) {
  const device = await openDevice('employee');
  const values = buildValues('unit', { propertyId: fixture.house.property.id, label: 'DG' });
  await device.store.write(({ db }) =>
    saveProvisionalRows({ ...device.platform, db }, 'unit', [{ id, ...values }]),
  );
  return { device, id };
}

test('a provisional row is deleted by the next pull, and is never pushed', async () => {
  const { device, id } = await openDeviceWithProvisionalUnit();
  expect(await device.findRecord('unit', id)).toMatchObject({ label: 'DG' });

  await device.sync.syncNow();

  expect(await device.findRecord('unit', id)).toBeNull();
  expect(await findOnServer('unit', id)).toBeNull();
});

test('a provisional row is not offered to a restored server', async () => {
  const { device } = await openDeviceWithProvisionalUnit();

  const versions = await listRecordVersions(device.store.db, 'unit', '', 10);

  expect(versions).toEqual([[fixture.house.unit.id, 1]]);
});

test('a provisional row does not replace a stored record', async () => {
  const { device, id } = await openDeviceWithProvisionalUnit(fixture.house.unit.id);

  expect(await device.findRecord('unit', id)).toMatchObject({ label: 'EG links', version: 1 });
});
