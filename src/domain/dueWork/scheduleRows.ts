import type { ApplianceType, Fuel, USAGE_INTENSITIES, USAGE_TYPES } from '../entities/installation';
import { isPowerUnit, isRoomHeater } from '../installations/applianceTypes';
import { isGasFuel } from '../measurement/combustion';
import {
  isSolidFuel,
  REGULATED_FROM_KW,
  SINGLE_ROOM_EXEMPT_MAX_KW,
} from '../measurement/statutoryLimits';

type UsageType = (typeof USAGE_TYPES)[number];
type UsageIntensity = (typeof USAGE_INTENSITIES)[number];

/** The fields of an installation that select its row of KÜO Anlage 1. */
export interface ScheduleFacts {
  fuel: Fuel | null;
  nominalKw: number | null;
  applianceType: ApplianceType | null;
  condensing: boolean;
  roomSealed: boolean;
  pressureFlue: boolean;
  selfCalibrating: boolean;
  lowSulphurOil: boolean;
  readyButUnused: boolean;
  usageType: UsageType | null;
  usageIntensity: UsageIntensity | null;
}

/** KÜO Anlage 1, by row number. */
export const SCHEDULE_ROWS = {
  '1.1': { task: 'sweep', months: 3 },
  '1.2': { task: 'sweep', months: 4 },
  '1.3': { task: 'sweep', months: 6 },
  '1.4': { task: 'sweep', months: 6 },
  '1.5': { task: 'sweep', months: 6 },
  '1.6': { task: 'sweep', months: 6 },
  '1.7': { task: 'sweep', months: 12 },
  '1.9': { task: 'inspection', months: 12 },
  '2.1': { task: 'sweep', months: 4 },
  '2.2': { task: 'sweep', months: 6 },
  '2.3': { task: 'sweep', months: 12 },
  '2.5': { task: 'inspection', months: 12 },
  '2.6': { task: 'inspection', months: 12 },
  '2.7': { task: 'inspection', months: 12 },
  '2.8': { task: 'inspection', months: 24 },
  '2.9': { task: 'inspection', months: 24 },
  '2.10': { task: 'inspection', months: 36 },
  '2.11': { task: 'inspection', months: 36 },
  '3.1': { task: 'inspection', months: 12 },
  '3.2': { task: 'inspection', months: 24 },
  '3.3': { task: 'inspection', months: 24 },
  '3.4': { task: 'inspection', months: 24 },
  '3.5': { task: 'inspection', months: 36 },
} as const;
export type ScheduleRowNumber = keyof typeof SCHEDULE_ROWS;

type UseLevel = 'allYear' | 'heatingSeason' | 'moreThanOccasional' | 'occasional';

const USE_LEVELS: Record<UsageType, Record<UsageIntensity, UseLevel>> = {
  primary: { high: 'allYear', normal: 'heatingSeason', low: 'heatingSeason' },
  secondary: { high: 'heatingSeason', normal: 'moreThanOccasional', low: 'occasional' },
  occasional: { high: 'moreThanOccasional', normal: 'occasional', low: 'occasional' },
};

const ROWS_BY_USE: Record<UseLevel, Record<'solid' | 'liquid', ScheduleRowNumber>> = {
  allYear: { solid: '1.1', liquid: '2.1' },
  heatingSeason: { solid: '1.2', liquid: '2.1' },
  moreThanOccasional: { solid: '1.6', liquid: '2.2' },
  occasional: { solid: '1.7', liquid: '2.3' },
};

/** Where several rows fit, the one with the least work applies. Null if none fits. */
export function findScheduleRowNumber(facts: ScheduleFacts): ScheduleRowNumber | null {
  if (isSolidFuel(facts.fuel)) return getSolidFuelRow(facts);
  if (facts.fuel === 'oil') return getLiquidFuelRow(facts);
  return isGasFuel(facts.fuel) && !facts.readyButUnused ? getGasRow(facts) : null;
}

/** Whether 1. BImSchV § 15 has the appliance measured. An unknown output does not exempt it. */
export function isMeasured({ fuel, nominalKw, applianceType, condensing }: ScheduleFacts): boolean {
  const outputKw = nominalKw ?? REGULATED_FROM_KW;
  if (outputKw < REGULATED_FROM_KW || isPowerUnit(applianceType)) return false;
  if (isSolidFuel(fuel)) return applianceType === 'boiler';
  if (isGasFuel(fuel)) return !condensing;
  const isSmallRoomHeater = isRoomHeater(applianceType) && outputKw <= SINGLE_ROOM_EXEMPT_MAX_KW;
  return fuel === 'oil' && !isSmallRoomHeater;
}

function getSolidFuelRow(facts: ScheduleFacts): ScheduleRowNumber {
  if (facts.readyButUnused) return '1.9';
  const useLevel = getUseLevel(facts);
  if (useLevel !== 'occasional') {
    if (isPowerUnit(facts.applianceType)) return '1.4';
    if (facts.fuel === 'pellets') return '1.3';
    if (isMeasured(facts)) return '1.5';
  }
  return ROWS_BY_USE[useLevel].solid;
}

function getLiquidFuelRow(facts: ScheduleFacts): ScheduleRowNumber {
  if (facts.readyButUnused) return '2.5';
  if (facts.applianceType === 'emergencyGenerator') return '2.11';
  if (isPowerUnit(facts.applianceType)) return facts.lowSulphurOil ? '2.9' : '2.7';
  if (!isMeasured(facts)) return ROWS_BY_USE[getUseLevel(facts)].liquid;
  if (!facts.lowSulphurOil || !isSealed(facts)) return '2.6';
  return facts.selfCalibrating ? '2.10' : '2.8';
}

function getGasRow(facts: ScheduleFacts): ScheduleRowNumber {
  if (isPowerUnit(facts.applianceType)) return '3.4';
  if (!isSealed(facts)) return '3.1';
  if (facts.selfCalibrating) return '3.5';
  return facts.roomSealed ? '3.2' : '3.3';
}

function isSealed({ roomSealed, condensing, pressureFlue }: ScheduleFacts): boolean {
  return roomSealed || (condensing && pressureFlue);
}

function getUseLevel({ applianceType, usageType, usageIntensity }: ScheduleFacts): UseLevel {
  return USE_LEVELS[usageType ?? getDefaultUsageType(applianceType)][usageIntensity ?? 'normal'];
}

function getDefaultUsageType(applianceType: ApplianceType | null): UsageType {
  if (applianceType === 'boiler') return 'primary';
  // 1. BImSchV § 4(4) allows an open fireplace no other use.
  return applianceType === 'openFireplace' ? 'occasional' : 'secondary';
}
