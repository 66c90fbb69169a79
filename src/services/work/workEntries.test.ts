import {
  createVisitFixture,
  FIRST_DAY,
  GAS_BOILER,
  LAST_YEAR,
  READINGS,
  type VisitFixture,
} from '../../../test/support/visitFixture';
import { addTypedEntry, takeBackEntry } from './workEntries';

let house: VisitFixture;
let boilerId: string;

beforeEach(async () => {
  house = await createVisitFixture();
  boilerId = await house.addFireplace(GAS_BOILER, ['inspection', 'measurement']);
});
afterEach(() => house.session.store.close());

const getBoiler = () => house.getInstallation(boilerId);

async function typeInspectionDate(date: string) {
  await addTypedEntry(house.session, await getBoiler(), 'inspection', date);
}

test.each(['2025-06-01', '2026-06-01'])(
  'the typed date %s replaces an imported one',
  async (date) => {
    await typeInspectionDate(date);

    expect(await getBoiler()).toMatchObject({ inspectionDoneOn: date });
  },
);

test("a typed date does not replace a visit's later work", async () => {
  await house.makeVisit(['inspection']);

  await typeInspectionDate('2026-06-01');

  expect(await getBoiler()).toMatchObject({ inspectionDoneOn: FIRST_DAY });
});

test('a typed date in the future is refused', async () => {
  await expect(typeInspectionDate('2027-01-09')).rejects.toMatchObject({
    code: 'workDateInFuture',
  });
});

test('taking an entry back restores the date before it', async () => {
  await house.makeVisit(['inspection']);

  await takeBackEntry(house.session, (await house.listEntries()).at(-1)!);

  expect(await getBoiler()).toMatchObject({ inspectionDoneOn: LAST_YEAR });
});

describe('a complete reading', () => {
  let measurementId: string;

  beforeEach(async () => {
    ({ id: measurementId } = await house.saveReading(boilerId, READINGS.pass));
  });

  test('counts without a visit', async () => {
    expect(await getBoiler()).toMatchObject({ measurementDoneOn: FIRST_DAY });
  });

  test('no longer counts once it is corrected to an incomplete one', async () => {
    await house.saveReading(boilerId, READINGS.incomplete, measurementId);

    expect(await getBoiler()).toMatchObject({ measurementDoneOn: LAST_YEAR });
  });

  test('counts for its own date when it is completed again days later', async () => {
    await house.saveReading(boilerId, READINGS.incomplete, measurementId);
    house.advanceDays(4);

    await house.saveReading(boilerId, READINGS.fail, measurementId);

    expect(await getBoiler()).toMatchObject({ measurementDoneOn: FIRST_DAY });
  });

  test('no longer counts once it is deleted', async () => {
    await house.session.store.write((writer) => writer.deleteRecord('measurement', measurementId));

    expect(await getBoiler()).toMatchObject({ measurementDoneOn: LAST_YEAR });
  });
});
