import { listClosings } from '../../src/database/queries/register';
import { getSyncCounts } from '../../src/database/sync/statusQueries';
import { voidDecree } from '../../src/services/decrees/decrees';
import { assessClosingRisks, closeYear } from '../../src/services/register/closeYear';
import { createYearReader, listChangedHouses } from '../../src/services/register/registerSource';
import { ADDRESS, setUpRegisterFixture } from '../support/registerFixture';
import { buildCreate } from '../support/syncRequests';
import { syncDevices } from '../support/testDevice';

const {
  fixture,
  house,
  pushAs,
  addDecree,
  addSweep,
  addCheck,
  addDefect,
  readSection,
  openSecondDevice,
} = setUpRegisterFixture();

describe('a closed year', () => {
  const listChanges = (device = house.master) => listChangedHouses(createYearReader(device, 2027));

  test('is not changed by what happens in the next', async () => {
    const defect = await addDefect('2027-11-01');
    await closeYear(house.master, 2027);

    await addSweep('2028-01-05');
    await addCheck('2028-01-06');
    await addDecree('2028-01-06', { firstYear: 2028 });
    await house.master.updateRecord('defect', defect.id, { closedOn: '2028-01-07' });
    await house.master.updateRecord('installation', house.stove.id, {
      decommissionedOn: '2028-01-08',
    });
    await house.master.createRecord('property', {
      ...ADDRESS,
      assignedUserId: house.master.user.id,
    });

    expect(await listChanges()).toEqual([]);
  });

  test('keeps its owner beside the new one', async () => {
    await closeYear(house.master, 2027);
    await house.master.updateRecord('contact', house.owner.id, { name: 'Petra Neu' });

    expect((await readSection('parties'))[1]).toBe(
      'Owner | Greta Voß · Eichenhof 3, 22359 Hamburg | Changed after the closing (as of 20/01/2028) · Name: Petra Neu',
    );
  });

  test('keeps a missed period beside the proof that arrives later', async () => {
    await closeYear(house.master, 2027);
    await addSweep('2027-11-03', { source: 'proof', firmName: 'Huber', userId: null });

    expect((await readSection('work')).slice(-2)).toEqual([
      expect.stringMatching(
        /Missed .* Changed after the closing .* In time · Done on: 03\/11\/2027/,
      ),
      expect.stringMatching(/^03\/11\/2027 .* Huber \| Added after the closing/),
    ]);
  });

  test('keeps a decree that is taken back later', async () => {
    await closeYear(house.master, 2027);
    await voidDecree(house.master, house.decree);
    expect((await readSection('work'))[0]).toMatch(/Decree .* Taken back on: 20\/01\/2028$/);
  });

  test('keeps a house that is deleted', async () => {
    await addSweep('2027-03-12');
    const closedLines = await readSection('work');
    await closeYear(house.master, 2027);

    await house.master.deleteRecord('property', house.property.id);

    expect(await readSection('work')).toEqual(
      closedLines.map((line) => `${line} | Removed after the closing`),
    );
  });

  test('gains a house that arrives with work of that year', async () => {
    await closeYear(house.master, 2027);
    const { id: propertyId } = await house.master.createRecord('property', {
      ...ADDRESS,
      assignedUserId: house.master.user.id,
    });
    await addDefect('2027-12-20', { propertyId });

    expect(await listChanges()).toMatchObject([{ propertyId }]);
  });

  test('opens offline on another device that has synced', async () => {
    await closeYear(house.master, 2027);
    await house.master.deleteRecord('contact', house.owner.id);
    await house.master.sync.syncNow();
    const tablet = await openSecondDevice();
    tablet.platform.http.adapter = () => Promise.reject(new Error('The device is offline'));

    expect((await readSection('parties', 2027, tablet))[1]).toMatch(/Greta Voß .* Removed/);
  });

  test('is that of the first of two devices, and the second one’s work is a later change', async () => {
    await house.master.sync.syncNow();
    const tablet = await openSecondDevice();
    await addDefect('2027-12-20');
    await closeYear(house.master, 2027);
    await closeYear(tablet, 2027);

    await syncDevices(tablet, house.master, tablet);

    expect(await listClosings(house.master.store.db)).toEqual(await listClosings(tablet.store.db));
    expect(await listChanges()).toMatchObject([{ propertyId: house.property.id, changeCount: 1 }]);
    expect(await getSyncCounts(house.master.store.db)).toMatchObject({ unsentFiles: 0, errors: 0 });
  });
});

describe('closing', () => {
  test('is refused for the running year', async () => {
    await expect(closeYear(house.master, 2028)).rejects.toMatchObject({ code: 'yearNotEnded' });
  });

  test('is refused by the server if the device’s clock was ahead', async () => {
    const closing = {
      id: house.master.platform.cryptography.createUuid(),
      year: 2028,
      date: '2029-01-02',
      userId: house.master.user.id,
      houseCount: 0,
      snapshotUri: `${'0'.repeat(64)}.zip`,
      createdAt: '2029-01-02T10:00:00Z',
    };
    expect(await pushAs('master', buildCreate('registerClosing', closing))).toMatchObject({
      code: 'yearNotEnded',
    });
  });

  test('stores nothing if it is cancelled', async () => {
    const cancelJob = () => {
      throw new Error('Cancelled');
    };
    await expect(closeYear(house.master, 2027, cancelJob)).rejects.toThrow('Cancelled');
    expect(await listClosings(house.master.store.db)).toEqual([]);
  });

  test('warns offline of unsent and unpulled work', async () => {
    house.master.setOnline(false);
    expect(await assessClosingRisks(house.master, 2027)).toMatchObject({
      isPulled: false,
      unsentRecordCount: 4,
    });
  });

  test('warns of a colleague’s device that has not synced since the year ended', async () => {
    await fixture.server.context.db
      .updateTable('device')
      .set({ lastSyncedAt: new Date('2027-12-17T15:00:00Z') })
      .where('id', '=', fixture.employee.device.id)
      .execute();

    expect(await assessClosingRisks(house.master, 2027)).toEqual({
      isPulled: true,
      unsentRecordCount: 0,
      unsyncedUserNames: ['Emil Esser'],
    });
  });
});
