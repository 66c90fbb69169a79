import { buildValues } from '../entities/validation';
import { assessOldAppliance, listSelectableGrounds } from './oldAppliances';

function buildStove(changes: object) {
  return buildValues('installation', {
    propertyId: '00000000-0000-4000-8000-000000000001',
    kind: 'fireplace',
    fuel: 'wood',
    applianceType: 'singleRoom',
    ...changes,
  });
}

test.each([
  ['1950-01-01', '2014-12-31'],
  ['1974-12-31', '2014-12-31'],
  ['1975-01-01', '2017-12-31'],
  ['1984-12-31', '2017-12-31'],
  ['1985-01-01', '2020-12-31'],
  ['1994-12-31', '2020-12-31'],
  ['1995-01-01', '2024-12-31'],
  ['2010-03-21', '2024-12-31'],
  ['2010-03-22', null],
])('a stove with a rating plate of %s is due on %s', (ratingPlateOn, expectedDate) => {
  expect(buildStove({ ratingPlateOn }).retrofitDueOn).toBe(expectedDate);
});

test.each([
  ['1994-12-31', '2015-01-01'],
  ['1995-01-01', '2019-01-01'],
  ['2004-12-31', '2019-01-01'],
  ['2005-01-01', '2025-01-01'],
  ['2010-03-22', null],
])('a boiler commissioned on %s is due on %s', (commissionedOn, expectedDate) => {
  expect(buildStove({ applianceType: 'boiler', commissionedOn }).retrofitDueOn).toBe(expectedDate);
});

test("a stove's rating plate takes precedence over its commissioning date", () => {
  expect(
    buildStove({ ratingPlateOn: '1984-06-01', commissionedOn: '1996-01-01' }).retrofitDueOn,
  ).toBe('2017-12-31');
});

test.each([
  [{ applianceType: 'openFireplace' }, 'openFireplace'],
  [{ applianceType: 'masonryHeater' }, 'masonryHeater'],
  [{ ratingPlateOn: '1949-12-31' }, 'historic'],
  [{ operatingGround: 'dustFilter' }, 'dustFilter'],
  [{ applianceType: 'cooker', nominalKw: 14.9, operatingGround: 'privateCooker' }, 'privateCooker'],
  [{ applianceType: 'cooker', nominalKw: 15, operatingGround: 'privateCooker' }, null],
  [{ applianceType: 'boiler', operatingGround: 'onlyHeating' }, null],
])('an appliance of 1988 with %j has the ground %s', (changes, expectedGround) => {
  expect(assessOldAppliance(buildStove({ ratingPlateOn: '1988-01-01', ...changes }))?.ground).toBe(
    expectedGround,
  );
});

test('a ground clears the due date', () => {
  expect(
    buildStove({ ratingPlateOn: '1988-01-01', operatingGround: 'makerTest' }).retrofitDueOn,
  ).toBeNull();
});

test('a stove of unknown age has no due date', () => {
  expect(buildStove({}).retrofitDueOn).toBeNull();
});

test('a gas appliance needs no ground', () => {
  expect(
    listSelectableGrounds(buildStove({ fuel: 'naturalGas', ratingPlateOn: '1988-01-01' })),
  ).toEqual([]);
});
