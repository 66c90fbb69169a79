import { setUpSyncFixture } from '../../../test/support/syncFixture';
import { syncDevices, type TestDevice } from '../../../test/support/testDevice';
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

async function listMarkIds({ store }: TestDevice): Promise<string[]> {
  return listMarks(await listSketchPaths(store.db, fixture.house.property.id)).map(({ id }) => id);
}

test('two devices that each begin the sketch keep both strokes', async () => {
  const [phone, tablet] = [await openDevice('employee'), await openDevice('master')];
  await saveMarks(phone, ['ridge']);
  await saveMarks(tablet, ['eaves']);
  await syncDevices(phone, tablet, phone);

  expect(await listMarkIds(phone)).toEqual(['ridge', 'eaves']);
  expect(await listMarkIds(tablet)).toEqual(['ridge', 'eaves']);
});

test('an erased stroke does not return with the save of a device that still has it', async () => {
  const [phone, tablet] = [await openDevice('employee'), await openDevice('master')];
  await saveMarks(phone, ['ridge']);
  await syncDevices(phone, tablet);
  await saveMarks(phone, []);
  await saveMarks(tablet, ['ridge', 'eaves']);
  await syncDevices(phone, tablet, phone);

  expect(await listMarkIds(phone)).toEqual(['eaves']);
  expect(await listMarkIds(tablet)).toEqual(['eaves']);
});
