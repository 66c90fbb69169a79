import { toLocalDate } from '../../../../src/domain/dates/calendarDate';
import { DAY_MS } from '../../../../src/domain/dates/durations';
import { setUpSyncFixture } from '../../../../test/support/syncFixture';
import { getFlagId } from '../reviewFlags';

const { fixture, openDevice, findOnServer } = setUpSyncFixture();

async function pushInvoice(dayOffset: number, lastSyncDayOffset = 0) {
  const getTime = (days: number) => new Date(Date.now() + days * DAY_MS);
  const device = await openDevice('employee');
  await fixture.server.context.db
    .updateTable('device')
    .set({ lastSyncedAt: getTime(lastSyncDayOffset) })
    .where('id', '=', device.device.id)
    .execute();
  const { id } = await device.createRecord('invoice', {
    ...fixture.house.invoice,
    id: undefined,
    status: 'issued',
    number: `${device.user.id}-1-00001`,
    issuedOn: toLocalDate(getTime(dayOffset)),
    createdAt: getTime(dayOffset).toISOString(),
  });
  await device.sync.syncNow();
  const flagId = getFlagId({ entity: 'invoice', recordId: id }, 'impossibleDate');
  return {
    isStored: Boolean(await findOnServer('invoice', id)),
    isFlagged: Boolean(await findOnServer('reviewFlag', flagId)),
  };
}

test.each([365, -365])(
  'an invoice from a clock that is off by %d days is stored and flagged',
  async (days) => {
    expect(await pushInvoice(days)).toEqual({ isStored: true, isFlagged: true });
  },
);

test("today's invoice is not flagged", async () => {
  expect(await pushInvoice(0)).toEqual({ isStored: true, isFlagged: false });
});

test('an old invoice from a device that has been offline since is not flagged', async () => {
  expect(await pushInvoice(-60, -61)).toEqual({ isStored: true, isFlagged: false });
});

test('a visit from a clock that fell behind offline is flagged', async () => {
  const device = await openDevice('employee');
  const getNow = jest.spyOn(device.platform.clock, 'getNow');
  getNow.mockReturnValue(new Date(Date.now() - 365 * DAY_MS));
  const { id } = await device.createRecord('visit', { ...fixture.house.visit, id: undefined });
  getNow.mockRestore();

  await device.sync.syncNow();

  const flagId = getFlagId({ entity: 'visit', recordId: id }, 'impossibleDate');
  expect(await findOnServer('reviewFlag', flagId)).not.toBeNull();
});
