import { setUpSyncFixture } from '../../../test/support/syncFixture';
import type { TestDevice } from '../../../test/support/testDevice';
import { buildTestPath } from '../../../test/support/testRecords';
import { computeSketchChanges, listMarks } from '../../domain/drawing/sketch';
import { listSketchPaths, saveSketchChanges } from './roofSketch';

const { fixture, openDevice } = setUpSyncFixture();

/** Saves as the editor does when it shows the marks with `ids`. */
async function saveMarks(device: TestDevice, ids: string[]): Promise<void> {
  const propertyId = fixture.house.property.id;
  const storedPaths = await listSketchPaths(device.store.db, propertyId);
  const marks = listMarks(ids.map(buildTestPath));
  await saveSketchChanges(device, propertyId, computeSketchChanges(storedPaths, marks));
}

async function syncInTurn(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync.syncNow();
}

async function listMarkIds({ store }: TestDevice): Promise<string[]> {
  return listMarks(await listSketchPaths(store.db, fixture.house.property.id)).map(({ id }) => id);
}

test('two devices that each begin the sketch keep both strokes', async () => {
  const [phone, tablet] = [await openDevice('employee'), await openDevice('master')];
  await saveMarks(phone, ['ridge']);
  await saveMarks(tablet, ['eaves']);
  await syncInTurn(phone, tablet, phone);

  expect(await listMarkIds(phone)).toEqual(['ridge', 'eaves']);
  expect(await listMarkIds(tablet)).toEqual(['ridge', 'eaves']);
});

test('an erased stroke does not return with the save of a device that still has it', async () => {
  const [phone, tablet] = [await openDevice('employee'), await openDevice('master')];
  await saveMarks(phone, ['ridge']);
  await syncInTurn(phone, tablet);
  await saveMarks(phone, []);
  await saveMarks(tablet, ['ridge', 'eaves']);
  await syncInTurn(phone, tablet, phone);

  expect(await listMarkIds(phone)).toEqual(['eaves']);
  expect(await listMarkIds(tablet)).toEqual(['eaves']);
});
