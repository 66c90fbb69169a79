import type { Fuel } from '../entities/installation';
import type { TechnicalField } from '../installations/technicalData';
import type { ApplianceSnapshot } from '../measurement/applianceSnapshot';
import { isSolidFuel } from '../measurement/statutoryLimits';
import { findPattern, type CertificatePattern } from './pattern';

const HEAT_EXCHANGER_FIELDS = [
  'systemType',
  'makerCertificate',
  'minKw',
  'maxKw',
  'testKw',
] as const;
const BURNER_FIELDS = [
  'burnerMaker',
  'burnerModel',
  'burnerSerialNo',
  'burnerYear',
  'burnerMinKw',
  'burnerMaxKw',
  'burnerTestKw',
] as const;

/** The technical data for which each certificate has a cell. */
export const TECHNICAL_FIELDS: Record<CertificatePattern, readonly TechnicalField[]> = {
  gas: [...HEAT_EXCHANGER_FIELDS, 'gasBurnerType', ...BURNER_FIELDS],
  liquidFuel: [...HEAT_EXCHANGER_FIELDS, ...BURNER_FIELDS],
  solidFuelBoiler: ['design', 'feeding', 'systemType', 'fuelNumbers', 'minKw', 'maxKw', 'buffer_l'],
  roomHeater: ['design', 'feeding', 'fuelNumbers', 'minKw', 'maxKw'],
  powerUnit: ['thermalKw', 'roomVolume_m3', 'flueProperties'],
};

type ApplianceField = keyof ApplianceSnapshot | TechnicalField;

// Of the minimum content in 1. BImSchV Anlage 2 nos. 4 and 5, what every appliance has.
const COMMON_REQUIRED_FIELDS = [
  'applianceType',
  'maker',
  'model',
  'commissionedOn',
  'nominalKw',
] as const;
const REQUIRED_FIELDS: Record<CertificatePattern, readonly ApplianceField[]> = {
  gas: [...COMMON_REQUIRED_FIELDS, 'gasBurnerType'],
  liquidFuel: [...COMMON_REQUIRED_FIELDS, 'burnerType'],
  solidFuelBoiler: [...COMMON_REQUIRED_FIELDS, 'feeding'],
  // A heater that was built on site has no maker, model or rated output.
  roomHeater: ['commissionedOn', 'feeding'],
  powerUnit: COMMON_REQUIRED_FIELDS,
};

// 1. BImSchV § 3(1). Coal is no. 1 or no. 2.
const FUEL_NUMBERS: Partial<Record<Fuel, string>> = {
  wood: '4',
  woodChips: '4',
  pellets: '5a',
  oil: '9',
  naturalGas: '10',
  lpg: '10',
};

export function listMissingApplianceFields(appliance: ApplianceSnapshot): ApplianceField[] {
  const pattern = findPattern(appliance);
  if (!pattern) return [];
  const values = { ...appliance, ...appliance.technicalData };
  const missingFields = REQUIRED_FIELDS[pattern].filter((name) => !values[name]);
  const lacksFuelNumber = pattern !== 'powerUnit' && listFuelNumbers(appliance).length === 0;
  return lacksFuelNumber ? [...missingFields, 'fuelNumbers'] : missingFields;
}

export function listFuelNumbers({ fuel, technicalData }: ApplianceSnapshot): string[] {
  if (isSolidFuel(fuel) && technicalData.fuelNumbers?.length) return technicalData.fuelNumbers;
  const fuelNumber = fuel && FUEL_NUMBERS[fuel];
  return fuelNumber ? [fuelNumber] : [];
}

/**
 * 1. BImSchV § 3(3): wood must be below this moisture, in percent. Null for automatically fed
 * wood chips, for which the appliance's maker may allow more, and for other fuels.
 */
export function getMoistureLimit({ fuel, technicalData }: ApplianceSnapshot): number | null {
  if (fuel === 'woodChips' && technicalData.feeding === 'automatic') return null;
  return fuel === 'wood' || fuel === 'woodChips' || fuel === 'pellets' ? 25 : null;
}
