import { setUpSyncFixture } from '../../../test/support/syncFixture';
import { syncDevices, type TestDevice } from '../../../test/support/testDevice';
import { buildTestPath } from '../../../test/support/testRecords';
import type { Mark } from '../../domain/drawing/marks';
import { computeSketchChanges, listMarks } from '../../domain/drawing/sketch';
import { replaceMark } from '../../domain/drawing/tools';
import { listSketchPaths, saveSketchChanges } from './roofSketch';

const { fixture, openDevice } = setUpSyncFixture();

/** Saves as the editor does. */
async function editMarks(device: TestDevice, applyEdit: (marks: Mark[]) => Mark[]): Promise<void> {
  const propertyId = fixture.house.property.id;
  const storedPaths = await listSketchPaths(device.store.db, propertyId);
  const marks = applyEdit(listMarks(storedPaths));
  await saveSketchChanges(device, propertyId, computeSketchChanges(storedPaths, marks));
}

function saveMarks(device: TestDevice, ids: string[]): Promise<void> {
  return editMarks(device, () => listMarks(ids.map(buildTestPath)));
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

test.each(['erasure', 'move'])(
  'an erased text stays erased if another device moved it, and the %s syncs first',
  async (firstChange) => {
    const text = {
      id: 'label',
      kind: 'text',
      text: 'Kamin',
      color: 'black',
      size: 30,
      x: 9,
      y: 9,
    } as const;
    const [phone, tablet] = [await openDevice('employee'), await openDevice('master')];
    await editMarks(phone, () => [text]);
    await syncDevices(phone, tablet);
    await editMarks(phone, () => []);
    await editMarks(tablet, (marks) =>
      replaceMark(marks, text.id, { ...text, id: 'moved', x: 90 }),
    );
    await syncDevices(firstChange === 'erasure' ? phone : tablet, phone, tablet, phone);

    expect(await listMarkIds(phone)).toEqual([]);
    expect(await listMarkIds(tablet)).toEqual([]);
  },
);

describe('a mark that two devices moved', () => {
  let phone: TestDevice;
  let tablet: TestDevice;

  function moveHatch(device: TestDevice, id: string): Promise<void> {
    return editMarks(device, (marks) => replaceMark(marks, 'hatch', { ...marks[0], id }));
  }

  beforeEach(async () => {
    [phone, tablet] = [await openDevice('employee'), await openDevice('master')];
    await saveMarks(phone, ['hatch']);
    await syncDevices(phone, tablet);
    await moveHatch(phone, 'left');
    await moveHatch(tablet, 'right');
    await syncDevices(phone, tablet, phone);
  });

  test('appears once, where the later push put it', async () => {
    expect(await listMarkIds(phone)).toEqual(['right']);
    expect(await listMarkIds(tablet)).toEqual(['right']);
  });

  test('is gone after it was erased once', async () => {
    await saveMarks(phone, []);
    expect(await listMarkIds(phone)).toEqual([]);
  });
});
