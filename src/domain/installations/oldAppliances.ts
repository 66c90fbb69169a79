import type { ApplianceType, Fuel } from '../entities/installation';
import { isSolidFuel, REGULATED_FROM_KW } from '../measurement/statutoryLimits';
import { isRoomHeater } from './applianceTypes';

/** The legal grounds on which a solid-fuel appliance may be operated. */
export const OPERATING_GROUNDS = [
  'makerTest',
  'sweepMeasurement',
  'dustFilter',
  'privateCooker',
  'openFireplace',
  'masonryHeater',
  'onlyHeating',
  'historic',
  'stage1Limits',
] as const;
export type OperatingGround = (typeof OPERATING_GROUNDS)[number];

/** The provision of the 1. BImSchV under which each ground lets an old appliance run. */
export const GROUND_PARAGRAPHS: Record<OperatingGround, string> = {
  makerTest: '§ 26 Abs. 1 Satz 2 Nr. 1',
  sweepMeasurement: '§ 26 Abs. 1 Satz 2 Nr. 2',
  dustFilter: '§ 26 Abs. 2, 4',
  privateCooker: '§ 26 Abs. 3 Nr. 1',
  openFireplace: '§ 26 Abs. 3 Nr. 2',
  masonryHeater: '§ 26 Abs. 3 Nr. 3',
  onlyHeating: '§ 26 Abs. 3 Nr. 4',
  historic: '§ 26 Abs. 3 Nr. 5',
  stage1Limits: '§ 25 Abs. 1',
};

export interface AgeFacts {
  fuel: Fuel | null;
  applianceType: ApplianceType | null;
  nominalKw: number | null;
  commissionedOn: string | null;
  ratingPlateOn: string | null;
  operatingGround: OperatingGround | null;
}

/** `boiler` is 1. BImSchV § 25, `roomHeater` § 26. */
type TransitionRule = 'boiler' | 'roomHeater';

export interface OldApplianceStatus {
  rule: TransitionRule;
  deadline: string;
  /** False if the record has neither date. `deadline` is then the earliest one. */
  isAgeKnown: boolean;
  /** Null while no valid ground is on file. */
  ground: OperatingGround | null;
  /** The ground follows from the appliance's type or age, so nobody has to choose it. */
  isGroundImplied: boolean;
}

const ORDINANCE_IN_FORCE_ON = '2010-03-22';
const HISTORIC_BEFORE = '1950-01-01';
const PRIVATE_COOKER_BELOW_KW = 15;
const EMISSION_PROOFS: readonly OperatingGround[] = ['makerTest', 'sweepMeasurement', 'dustFilter'];

/** Null unless the appliance burns solid fuel and may date from before 22 March 2010. */
export function assessOldAppliance(facts: AgeFacts): OldApplianceStatus | null {
  const rule = findTransitionRule(facts);
  if (!rule || !mayPredateOrdinance(facts)) return null;

  const { commissionedOn, ratingPlateOn, operatingGround } = facts;
  const impliedGround = rule === 'roomHeater' ? findImpliedGround(facts) : null;
  const chosenGround = listSelectableGrounds(facts).find((ground) => ground === operatingGround);
  return {
    rule,
    deadline:
      rule === 'boiler'
        ? getBoilerDeadline(commissionedOn ?? ratingPlateOn)
        : getRoomHeaterDeadline(ratingPlateOn ?? commissionedOn),
    isAgeKnown: commissionedOn !== null || ratingPlateOn !== null,
    ground: impliedGround ?? chosenGround ?? null,
    isGroundImplied: impliedGround !== null,
  };
}

/** The deadline of an appliance that is known to be old and has no ground on file. */
export function getRetrofitDueDate(facts: AgeFacts): string | null {
  const status = assessOldAppliance(facts);
  return status?.isAgeKnown && !status.ground ? status.deadline : null;
}

/** A newer room heater has only the emission proofs of 1. BImSchV § 4(3) and (5). */
export function listSelectableGrounds(facts: AgeFacts): readonly OperatingGround[] {
  const rule = findTransitionRule(facts);
  if (!rule) return [];
  if (!mayPredateOrdinance(facts)) return rule === 'roomHeater' ? EMISSION_PROOFS : [];
  if (rule === 'boiler') return ['stage1Limits'];

  const grounds: OperatingGround[] = [...EMISSION_PROOFS, 'onlyHeating', 'historic'];
  const isSmallCooker =
    facts.applianceType === 'cooker' && (facts.nominalKw ?? 0) < PRIVATE_COOKER_BELOW_KW;
  return isSmallCooker ? ['privateCooker', ...grounds] : grounds;
}

/** An appliance of unknown type counts as a room heater, as it does for its intervals. */
function findTransitionRule({ fuel, applianceType, nominalKw }: AgeFacts): TransitionRule | null {
  if (!isSolidFuel(fuel)) return null;
  if (applianceType === null || isRoomHeater(applianceType)) return 'roomHeater';
  // Office systems export an unknown output as 0.
  const isRegulated = !nominalKw || nominalKw >= REGULATED_FROM_KW;
  return applianceType === 'boiler' && isRegulated ? 'boiler' : null;
}

function mayPredateOrdinance({ commissionedOn, ratingPlateOn }: AgeFacts): boolean {
  const installedOn = commissionedOn ?? ratingPlateOn;
  return installedOn === null || installedOn < ORDINANCE_IN_FORCE_ON;
}

function findImpliedGround(facts: AgeFacts): OperatingGround | null {
  const { applianceType } = facts;
  if (applianceType === 'openFireplace' || applianceType === 'masonryHeater') return applianceType;
  const builtOn = facts.ratingPlateOn ?? facts.commissionedOn;
  return builtOn !== null && builtOn < HISTORIC_BEFORE ? 'historic' : null;
}

/** § 25(1): the date from which the limits of stage 1 apply. */
function getBoilerDeadline(installedOn: string | null): string {
  if (installedOn === null || installedOn <= '1994-12-31') return '2015-01-01';
  return installedOn <= '2004-12-31' ? '2019-01-01' : '2025-01-01';
}

/** § 26(2): the date by which a dust filter is fitted or the heater is shut down. */
function getRoomHeaterDeadline(ratingPlateOn: string | null): string {
  if (ratingPlateOn === null || ratingPlateOn <= '1974-12-31') return '2014-12-31';
  if (ratingPlateOn <= '1984-12-31') return '2017-12-31';
  return ratingPlateOn <= '1994-12-31' ? '2020-12-31' : '2024-12-31';
}
