import type { ApplianceType, Fuel } from '../entities/installation';
import { isPowerUnit, isRoomHeater } from '../installations/applianceTypes';
import { isGasFuel } from '../measurement/combustion';
import { isSolidFuel } from '../measurement/statutoryLimits';

/** The five certificates that KÜO Anlage 2 prescribes. */
export type CertificatePattern =
  'gas' | 'liquidFuel' | 'solidFuelBoiler' | 'roomHeater' | 'powerUnit';

export interface PatternFacts {
  fuel: Fuel | null;
  applianceType: ApplianceType | null;
}

/** Null if the appliance or its fuel is unknown. */
export function findPattern(appliance: PatternFacts | null | undefined): CertificatePattern | null {
  if (!appliance) return null;
  const { fuel, applianceType } = appliance;
  if (isPowerUnit(applianceType)) return 'powerUnit';
  if (isGasFuel(fuel)) return 'gas';
  if (fuel === 'oil') return 'liquidFuel';
  if (!isSolidFuel(fuel)) return null;
  return isRoomHeater(applianceType) ? 'roomHeater' : 'solidFuelBoiler';
}

/** These two certify under the 1. BImSchV alone, and cover advice and fuel moisture. */
export function isSolidFuelPattern(pattern: CertificatePattern | null): boolean {
  return pattern === 'solidFuelBoiler' || pattern === 'roomHeater';
}
