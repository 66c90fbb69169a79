import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { ENTITY_NAMES, getEntity } from '../../src/domain/entities/registry';
import { buildValues } from '../../src/domain/entities/validation';
import type { DistrictOptions } from './demoContext';
import { generateDistrict } from './generateDistrict';

const SUNDAY = '2027-03-28';
const OPTIONS: DistrictOptions = {
  size: 60,
  seed: 1,
  today: SUNDAY,
  districtId: '11111111-1111-4111-8111-111111111111',
  users: [
    { id: 'U1', name: 'Master', role: 'master' },
    { id: 'U2', name: 'First employee', role: 'employee' },
    { id: 'U3', name: 'Second employee', role: 'employee' },
  ],
};
const batch = generateDistrict(OPTIONS);
const records = ENTITY_NAMES.flatMap((entity) =>
  (batch[entity] ?? []).map(({ id, ...input }) => ({ entity, id, input })),
);

test.each([0, 1, 6, 12, 300])('generates exactly %i properties', (size) => {
  expect(generateDistrict({ ...OPTIONS, size }).property ?? []).toHaveLength(size);
});

test('generates only valid records', () => {
  for (const { entity, input } of records) expect(() => buildValues(entity, input)).not.toThrow();
});

test('refers only to records that exist', () => {
  const ids = new Set([...records, ...OPTIONS.users].map(({ id }) => id));
  const referencedIds = records.flatMap(({ entity, input }) =>
    Object.entries(input)
      .filter(([name, value]) => value && getEntity(entity).fields[name].reference)
      .map(([, value]) => value),
  );
  expect(referencedIds.filter((id) => !ids.has(id))).toEqual([]);
});

test('generates the same district from the same seed', () => {
  expect(generateDistrict(OPTIONS)).toEqual(batch);
});

test('shares no id between two districts with the same seed', () => {
  const districtId = '22222222-2222-4222-8222-222222222222';
  const otherRecords = Object.values(generateDistrict({ ...OPTIONS, districtId })).flat();
  const otherIds = new Set(otherRecords.map(({ id }) => id));
  expect(records.filter(({ id }) => otherIds.has(id))).toEqual([]);
});

test.each(OPTIONS.users)('starts the day of $name with a gas and an oil boiler', ({ id }) => {
  const boilers = batch.appointment
    .filter(({ userId, start }) => userId === id && toLocalDate(start) === SUNDAY)
    .map(({ propertyId }) =>
      batch.installation.find((item) => item.propertyId === propertyId && item.fuel),
    );
  expect(boilers.slice(0, 2).map(({ fuel }) => fuel)).toEqual(['naturalGas', 'oil']);
});

test('has a block with 40 flats and 120 detectors', () => {
  const block = batch.property.find(({ street }) => street === 'Am Stadtpark');
  expect(batch.unit.filter(({ propertyId }) => propertyId === block.id)).toHaveLength(40);
  expect(batch.detector.filter(({ propertyId }) => propertyId === block.id)).toHaveLength(120);
});
