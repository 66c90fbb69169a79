import type { ApplianceType, BURNER_TYPES, Fuel } from '../entities/installation';
import { isPowerUnit, isRoomHeater } from '../installations/applianceTypes';
import type { LimitedQuantity, Threshold } from './appliedLimits';
import { isOilOrGas } from './combustion';

/** An appliance of which every fact that selects a limit is known. */
export interface KnownAppliance {
  fuel: Fuel | null;
  nominalKw: number;
  condensing: boolean;
  /** No exemption applies while this is null. */
  applianceType: ApplianceType | null;
  burnerType: (typeof BURNER_TYPES)[number];
  commissionedOn: string;
}

export type Thresholds = Partial<Record<LimitedQuantity, Threshold>>;

export const UNDILUTED_CO_THRESHOLD: Threshold = { limit: 1000, paragraph: '§ 1 Abs. 2 KÜO' };
export const CO_REPEAT_WEEKS = 6;
/** Trade practice, not a limit. */
export const SERVICE_ADVICE_CO_PPM = 500;

/** Unlike the other limits, a leak rate fails when it reaches this one. */
export const LEAK_THRESHOLD: Threshold = { limit: 1, paragraph: 'DVGW TRGI' };
export const LEAK_REPAIR_WEEKS = 4;
export const LEAK_SHUTDOWN_LH = 5;

/** 1. BImSchV §§ 5 and 10 apply from this output. */
export const REGULATED_FROM_KW = 4;
export const SINGLE_ROOM_EXEMPT_MAX_KW = 11;
export const SOLID_FUEL_TABLE_MAX_KW = 500;

// 1. BImSchV § 5, in g/m³: stage 1 up to and including `stage1Until`, stage 2 afterwards.
const SOLID_FUEL_STAGE_1: Partial<Record<Fuel, { dust: number; co: number; stage1Until: string }>> =
  {
    coal: { dust: 0.09, co: 1, stage1Until: '2014-12-31' },
    wood: { dust: 0.1, co: 1, stage1Until: '2016-12-31' },
    woodChips: { dust: 0.1, co: 1, stage1Until: '2014-12-31' },
    pellets: { dust: 0.06, co: 0.8, stage1Until: '2014-12-31' },
  };
const SOLID_FUEL_STAGE_2 = { dust: 0.02, co: 0.4 };

/** For each fact, values that between them reach the strictest and the loosest limit below. */
export const EXTREME_FACTS = {
  nominalKw: [1, REGULATED_FROM_KW, 100],
  burnerType: ['atomising', 'vaporising'],
  commissionedOn: ['1980-01-01', '2020-01-01'],
} as const;

export function isSolidFuel(fuel: Fuel | null): boolean {
  return fuel !== null && fuel in SOLID_FUEL_STAGE_1;
}

export function getStatutoryThresholds(appliance: KnownAppliance): Thresholds {
  if (isPowerUnit(appliance.applianceType)) {
    return isOilOrGas(appliance.fuel) ? { coUndiluted_ppm: UNDILUTED_CO_THRESHOLD } : {};
  }
  if (!isOilOrGas(appliance.fuel)) return getSolidFuelThresholds(appliance);
  return {
    coUndiluted_ppm: UNDILUTED_CO_THRESHOLD,
    loss_pct: getLossThreshold(appliance),
    ...(appliance.fuel === 'oil' && getOilThresholds(appliance)),
  };
}

function getLossThreshold(appliance: KnownAppliance): Threshold | undefined {
  const { nominalKw, condensing, applianceType } = appliance;
  // Condensing appliances are exempt under §§ 14 (3) and 15 (4).
  if (condensing || nominalKw < REGULATED_FROM_KW) return undefined;
  if (isRoomHeater(applianceType) && nominalKw <= SINGLE_ROOM_EXEMPT_MAX_KW) return undefined;
  if (applianceType === 'waterHeater' && nominalKw <= 28) return undefined;

  const paragraph = '§ 10 der 1. BImSchV';
  if (nominalKw <= 25) return { limit: 11, paragraph };
  if (nominalKw <= 50) return { limit: 10, paragraph };
  return { limit: 9, paragraph };
}

function getOilThresholds(appliance: KnownAppliance): Thresholds {
  const paragraph = '§§ 7, 8 der 1. BImSchV';
  return {
    co_mgkWh: { limit: 1300, paragraph },
    sootNumber: { limit: getSootLimit(appliance), paragraph },
    oilDerivative: { limit: 0, paragraph },
  };
}

function getSootLimit({ burnerType, nominalKw, commissionedOn }: KnownAppliance): number {
  if (burnerType === 'atomising') return commissionedOn <= '1988-10-01' ? 2 : 1;
  return nominalKw <= 11 && commissionedOn < '1996-11-01' ? 3 : 2;
}

function getSolidFuelThresholds(appliance: KnownAppliance): Thresholds {
  const { fuel, nominalKw, applianceType, commissionedOn } = appliance;
  const stage1 = fuel && SOLID_FUEL_STAGE_1[fuel];
  if (!stage1 || isRoomHeater(applianceType) || nominalKw < REGULATED_FROM_KW) return {};

  const { dust, co } = commissionedOn <= stage1.stage1Until ? stage1 : SOLID_FUEL_STAGE_2;
  const paragraph = '§ 5 der 1. BImSchV';
  return { dust_gm3: { limit: dust, paragraph }, co_gm3: { limit: co, paragraph } };
}
