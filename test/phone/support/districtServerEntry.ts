import { seedDistrict } from '../../../dev/demo/seedDistrict';
import { startTestServer } from '../../support/testServer';

// The smallest district that has a block of flats.
const PROPERTY_COUNT = 12;

void startTestServer().then(async (server) => {
  process.once('disconnect', server.stop);
  const district = await seedDistrict(server.context, { size: PROPERTY_COUNT });
  process.send!({ url: server.url, ...district });
});
