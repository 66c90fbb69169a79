import { buildValues } from '../entities/validation';
import { findScheduleRowNumber } from './scheduleRows';

test.each([
  ['1.1', { fuel: 'wood', usageType: 'primary', usageIntensity: 'high' }],
  ['1.2', { fuel: 'wood', usageType: 'primary' }],
  ['1.3', { fuel: 'pellets', usageType: 'primary' }],
  ['1.4', { fuel: 'woodChips', applianceType: 'chp' }],
  ['1.5', { fuel: 'wood', applianceType: 'boiler' }],
  ['1.6', { fuel: 'wood', applianceType: 'masonryHeater' }],
  ['1.7', { fuel: 'wood', applianceType: 'openFireplace' }],
  ['1.9', { fuel: 'coal', readyButUnused: true }],
  ['2.1', { fuel: 'oil', applianceType: 'cooker', nominalKw: 8, usageType: 'primary' }],
  ['2.6', { fuel: 'oil', applianceType: 'boiler', roomSealed: true }],
  ['2.7', { fuel: 'oil', applianceType: 'chp' }],
  ['2.8', { fuel: 'oil', applianceType: 'boiler', roomSealed: true, lowSulphurOil: true }],
  ['2.9', { fuel: 'oil', applianceType: 'engine', lowSulphurOil: true }],
  ['2.11', { fuel: 'oil', applianceType: 'emergencyGenerator' }],
  ['3.1', { fuel: 'naturalGas', condensing: true }],
  ['3.2', { fuel: 'lpg', roomSealed: true }],
  ['3.3', { fuel: 'naturalGas', condensing: true, pressureFlue: true }],
  ['3.4', { fuel: 'naturalGas', applianceType: 'fuelCell' }],
  ['3.5', { fuel: 'naturalGas', roomSealed: true, selfCalibrating: true }],
  [null, { fuel: 'other' }],
])('row %s of Anlage 1 applies to %j', (expectedNumber, values) => {
  const propertyId = '00000000-0000-4000-8000-000000000001';
  const fireplace = buildValues('installation', { propertyId, kind: 'fireplace', ...values });
  expect(findScheduleRowNumber(fireplace)).toBe(expectedNumber);
});
