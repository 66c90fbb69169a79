import { randomUUID } from 'node:crypto';
import { seedDistrict } from '../../../dev/demo/seedDistrict';
import { writeToDistrict } from '../../../server/sync/districtWriter';
import { insertServerRecords } from '../../support/syncRequests';
import { startTestServer } from '../../support/testServer';
import type { AppointmentUpdate } from './districtServer';

// The smallest district that has a block of flats.
const PROPERTY_COUNT = 12;

void startTestServer().then(async (server) => {
  process.once('disconnect', server.stop);
  const district = await seedDistrict(server.context, { size: PROPERTY_COUNT });
  // A district of this size has no past appointment.
  const { id: propertyId, assignedUserId: userId } = district.batch.property!.at(-1)!;
  const finishedAt = '2026-03-02T08:00:00.000Z';
  district.batch.visit = [{ id: randomUUID(), propertyId, userId, finishedAt, outcome: 'done' }];
  await insertServerRecords(server, district.districtId, { visit: district.batch.visit });
  process.on('message', async (update: AppointmentUpdate) => {
    await writeToDistrict(server.context, district.districtId, { kind: 'server' }, (writer) =>
      writer.updateRecords('appointment', [update]),
    );
    process.send!('committed');
  });
  process.send!({ url: server.url, ...district });
});
