import { listConflicts } from '../../src/database/sync/statusQueries';
import { keepMyValues, takeTheirValues } from '../../src/services/sync/syncActions';
import { setUpSyncFixture } from '../support/syncFixture';
import { syncDevices, type TestDevice } from '../support/testDevice';

const { fixture, openDevice, findOnServer } = setUpSyncFixture();

let master: TestDevice;
let employee: TestDevice;

const setPhone = (device: TestDevice, phone: string) =>
  device.updateRecord('contact', fixture.house.contact.id, { phone });
const listCards = () => listConflicts(employee.store.db, 10);

beforeEach(async () => {
  [master, employee] = await Promise.all([openDevice('master'), openDevice('employee')]);
  await setPhone(master, 'their first');
  await setPhone(employee, 'my first');
});

describe('when the other side changes the field again', () => {
  beforeEach(async () => {
    await syncDevices(master, employee, master);
    await setPhone(master, 'their second');
    await syncDevices(master, employee);
  });

  test('the card shows all three values', async () => {
    expect(await listCards()).toMatchObject([
      {
        myValues: { phone: 'my first' },
        theirValues: { phone: 'their second' },
        supersededValues: { phone: 'their first' },
      },
    ]);
  });

  test.each([
    ['their second', takeTheirValues],
    ['my first', keepMyValues],
  ])('the user can settle on "%s"', async (phone, resolveConflict) => {
    const [{ id }] = await listCards();
    await resolveConflict(employee, id);
    await employee.sync.syncNow();
    expect(await findOnServer('contact', fixture.house.contact.id)).toMatchObject({ phone });
  });
});

describe('when the user changes the field again', () => {
  const EXPECTED_CARD = {
    myValues: { phone: 'my second' },
    theirValues: { phone: 'their first' },
    supersededValues: null,
  };

  test('the card shows the new value as mine while it is unsent', async () => {
    await syncDevices(master, employee);
    await setPhone(employee, 'my second');
    expect(await listCards()).toMatchObject([EXPECTED_CARD]);
  });

  test('the card shows it as mine if both edits were sent together', async () => {
    await setPhone(employee, 'my second');
    await syncDevices(master, employee);
    expect(await listCards()).toMatchObject([EXPECTED_CARD]);
  });

  test('entering their value resolves the conflict', async () => {
    await syncDevices(master, employee);
    await setPhone(employee, 'their first');
    await employee.sync.syncNow();
    expect(await listCards()).toEqual([]);
  });
});
