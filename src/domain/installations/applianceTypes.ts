import type { ApplianceType } from '../entities/installation';

// 1. BImSchV § 2 no. 3.
const ROOM_HEATER_TYPES: readonly (ApplianceType | null)[] = [
  'singleRoom',
  'openFireplace',
  'masonryHeater',
  'cooker',
  'insert',
];

const POWER_UNIT_TYPES: readonly (ApplianceType | null)[] = [
  'chp',
  'heatPump',
  'engine',
  'fuelCell',
  'emergencyGenerator',
];

export function isRoomHeater(applianceType: ApplianceType | null): boolean {
  return ROOM_HEATER_TYPES.includes(applianceType);
}

/** A CHP unit or a similar appliance, to which the KÜO applies and the 1. BImSchV does not. */
export function isPowerUnit(applianceType: ApplianceType | null): boolean {
  return POWER_UNIT_TYPES.includes(applianceType);
}
