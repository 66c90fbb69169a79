import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { startServer } from '../../server/startServer';
import { writeToDistrict } from '../../server/sync/districtWriter';
import { appointment } from '../../src/domain/entities/appointment';
import { LIMITS } from '../../src/domain/limits';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildCreate, buildUpdate, pushOperations } from '../support/syncRequests';
import { openOtherDistrict, startWaitingPushes } from './otherDistrict';

const { fixture } = setUpSyncFixture();

afterEach(() => jest.restoreAllMocks());

test("pushes that wait for another server's write do not stop another district", async () => {
  const otherDistrict = await openOtherDistrict(fixture.server);
  const { context, stop } = await startServer(fixture.server.options);

  const pushes = await writeToDistrict(
    context,
    fixture.districtId,
    { kind: 'server' },
    async () => {
      const waitingPushes = await startWaitingPushes(fixture);
      expect(await otherDistrict.syncOneEdit()).toBe('applied');
      return waitingPushes;
    },
  ).finally(stop);

  expect(new Set(await Promise.all(pushes))).toEqual(new Set(['applied']));
});

test('a large push leaves the event loop to other requests between its operations', async () => {
  const unitIds = Array.from({ length: 2000 }, () => randomUUID());
  const operations = Array.from({ length: 20 }, () =>
    buildCreate('appointment', { ...fixture.house.appointment, id: randomUUID(), unitIds }),
  );
  // Each operation's list is validated once, so the calls show how far the push has come.
  const validateList = jest.spyOn(appointment.fields.unitIds.schema, 'validateSync');

  const push = pushOperations(fixture.server, fixture.employee, operations);
  while (validateList.mock.calls.length === 0) await setImmediate();

  expect(validateList.mock.calls.length).toBeLessThan(operations.length);
  expect(new Set((await push).map(({ status }) => status))).toEqual(new Set(['applied']));
});

test('keeps each version of a record whose history needs several statements', async () => {
  const { id } = fixture.house.property;
  const operations = Array.from({ length: 120 }, (_, index) =>
    buildUpdate('property', id, { notes: String(index).padEnd(LIMITS.longTextLength, 'x') }),
  );

  await pushOperations(fixture.server, fixture.employee, operations);

  const query = fixture.server.context.db.selectFrom('history').select('version');
  expect(await query.where('recordId', '=', id).execute()).toHaveLength(operations.length + 1);
});
