import { district as districtEntity } from '../entities/district';
import type { Fuel } from '../entities/installation';
import {
  APPLIANCE_FACTS,
  LIMITED_QUANTITIES,
  type ApplianceFact,
  type AppliedLimits,
  type QuantityLimit,
  type Threshold,
} from './appliedLimits';
import {
  EXTREME_FACTS,
  getStatutoryThresholds,
  SOLID_FUEL_TABLE_MAX_KW,
  type KnownAppliance,
  type Thresholds,
} from './statutoryLimits';

/** The fields of an installation that select its limits. */
export type Appliance = { [Name in keyof KnownAppliance]?: KnownAppliance[Name] | null };

/** The fields of the district that hold its own limits. */
export interface DistrictLimits {
  coLimit_ppm: number;
  lossUncertainty_pct: number;
  dustUncertainty_pct: number;
  coUncertainty_pct: number;
  lossLimits: readonly { fuel: Fuel; limit_pct: number }[];
}

const DEFAULT_DISTRICT_LIMITS: DistrictLimits = {
  coLimit_ppm: districtEntity.fields.coLimit_ppm.defaultValue,
  lossUncertainty_pct: districtEntity.fields.lossUncertainty_pct.defaultValue,
  dustUncertainty_pct: districtEntity.fields.dustUncertainty_pct.defaultValue,
  coUncertainty_pct: districtEntity.fields.coUncertainty_pct.defaultValue,
  lossLimits: districtEntity.fields.lossLimits.defaultValue,
};

interface Candidate {
  appliance: KnownAppliance;
  threshold: Threshold | undefined;
}

/** The limits for `installation`. A district's own limit can tighten the law, never loosen it. */
export function resolveLimits(
  installation: Appliance,
  district?: Partial<DistrictLimits> | null,
): AppliedLimits {
  const districtLimits = { ...DEFAULT_DISTRICT_LIMITS, ...district };
  const variants = listPossibleAppliances(installation).map((appliance) => ({
    appliance,
    thresholds: getThresholds(appliance, districtLimits),
  }));

  const quantities: AppliedLimits['quantities'] = {};
  for (const name of LIMITED_QUANTITIES) {
    const limit = combineCandidates(
      variants.map(({ appliance, thresholds }) => ({ appliance, threshold: thresholds[name] })),
    );
    if (limit) quantities[name] = limit;
  }

  const { lossUncertainty_pct, dustUncertainty_pct, coUncertainty_pct } = districtLimits;
  const isAboveTable =
    quantities.dust_gm3 !== undefined && (installation.nominalKw ?? 0) > SOLID_FUEL_TABLE_MAX_KW;
  return {
    fuel: installation.fuel ?? null,
    lossUncertainty_pct,
    ...(quantities.dust_gm3 && { dustUncertainty_pct, coUncertainty_pct }),
    ...(isAboveTable && { isAboveTable }),
    quantities,
  };
}

/** One appliance for each combination of the facts that `installation` leaves open. */
function listPossibleAppliances(installation: Appliance): KnownAppliance[] {
  const { nominalKw, burnerType, commissionedOn } = installation;
  // Office systems export an unknown output as 0, which must not earn the exemption below 4 kW.
  const outputs = nominalKw ? [nominalKw] : EXTREME_FACTS.nominalKw;
  const burnerTypes = burnerType ? [burnerType] : EXTREME_FACTS.burnerType;
  const dates = commissionedOn ? [commissionedOn] : EXTREME_FACTS.commissionedOn;
  return outputs.flatMap((output) =>
    burnerTypes.flatMap((burner) =>
      dates.map((date) => ({
        fuel: installation.fuel ?? null,
        condensing: installation.condensing ?? false,
        applianceType: installation.applianceType ?? null,
        nominalKw: output,
        burnerType: burner,
        commissionedOn: date,
      })),
    ),
  );
}

function getThresholds(appliance: KnownAppliance, district: DistrictLimits): Thresholds {
  const statutory = getStatutoryThresholds(appliance);
  const lossLimit = district.lossLimits.find(({ fuel }) => fuel === appliance.fuel);
  return {
    ...statutory,
    co_ppm: { limit: district.coLimit_ppm, paragraph: null },
    coUndiluted_ppm:
      statutory.coUndiluted_ppm &&
      tightenThreshold(statutory.coUndiluted_ppm, district.coLimit_ppm),
    loss_pct: tightenThreshold(statutory.loss_pct, lossLimit?.limit_pct),
  };
}

function tightenThreshold(statutory?: Threshold, districtLimit?: number): Threshold | undefined {
  if (districtLimit === undefined) return statutory;
  if (statutory && statutory.limit <= districtLimit) return statutory;
  return { limit: districtLimit, paragraph: null };
}

function combineCandidates(candidates: Candidate[]): QuantityLimit | undefined {
  const thresholds = candidates
    .flatMap(({ threshold }) => threshold ?? [])
    .sort((first, second) => first.limit - second.limit);
  const [strictest] = thresholds;
  const facts = APPLIANCE_FACTS.filter((fact) => isDecisiveFact(fact, candidates));
  if (!strictest || facts.length === 0) return strictest;

  const canBeExempt = thresholds.length < candidates.length;
  const loosest = canBeExempt ? null : (thresholds.at(-1) ?? null);
  return { ...strictest, undetermined: { facts, loosest } };
}

/** Whether two candidates that differ in `fact` alone have different limits. */
function isDecisiveFact(fact: ApplianceFact, candidates: Candidate[]): boolean {
  const otherFacts = APPLIANCE_FACTS.filter((other) => other !== fact);
  return candidates.some((first) =>
    candidates.some(
      (second) =>
        first.threshold?.limit !== second.threshold?.limit &&
        otherFacts.every((other) => first.appliance[other] === second.appliance[other]),
    ),
  );
}
