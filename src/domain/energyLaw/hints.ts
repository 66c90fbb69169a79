import { addToDate } from '../dates/calendarDate';
import type { EnergyLawItem, EnergyLawStatus } from '../entities/energyLawCheck';
import type { Fuel } from '../entities/installation';
import type { HeatSource } from '../entities/property';
import type { EntityValues } from '../entities/registry';
import { isPowerUnit } from '../installations/applianceTypes';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import { isOilOrGas } from '../measurement/combustion';

// Paragraphs are those of the Gebäudemodernisierungsgesetz (GModG).

/** § 69: the duty of an owner who lived in a small house on this date falls on the next owner. */
const OWNER_EXEMPTION = { keyDate: '2002-02-01', maxDwellings: 2, yearsAfterTransfer: 2 };
/** § 61 */
const CONTROLS_RETROFIT_DATE = '2021-09-30';
/** §§ 43, 96(5): applies to heating that was installed after this date. */
const FUEL_SHARE_KEY_DATE = '2026-07-29';
const FUEL_SHARES = [
  { year: 2029, percent: 10 },
  { year: 2030, percent: 15 },
  { year: 2035, percent: 30 },
  { year: 2040, percent: 60 },
] as const;
/** § 60b: heating from `keyDate` on is checked within a year of turning 15. */
const HEATING_CHECK = {
  minDwellings: 6,
  keyDate: '2009-10-01',
  deadlineBeforeKeyDate: '2027-09-30',
  maxAgeYears: 16,
};
/** Not statutory: how long the hints call a system new. */
const NEW_SYSTEM_MONTHS = 12;

const BIOMASS_FUELS: readonly (Fuel | null)[] = ['wood', 'woodChips', 'pellets'];
const CENTRAL_HEAT_SOURCES: readonly (HeatSource | null)[] = ['heatPump', 'district'];

type Installation = Pick<
  EntityValues<'installation'>,
  'kind' | 'fuel' | 'applianceType' | 'commissionedOn' | 'decommissionedOn'
>;

interface Building {
  property: Pick<
    EntityValues<'property'>,
    'dwellingCount' | 'ownerOccupiedIn2002' | 'ownershipTransferredOn' | 'mainHeatSource'
  >;
  units: readonly unknown[];
  installations: readonly Installation[];
}

export interface EnergyLawHint {
  code:
    | 'ownerExempt'
    | 'newOwner'
    | 'dwellingCountMissing'
    | 'controlsRequired'
    | 'noCentralHeating'
    | 'fuelShare'
    | 'applianceDataMissing'
    | 'noNewFossilHeating'
    | 'newSystem'
    | 'noBiomass';
  suggestedStatus?: EnergyLawStatus;
  /** The statutory deadline, where the data gives one. */
  deadline?: string;
  date?: string;
  year?: number;
  percent?: number;
}

function listFireplaces({ installations }: Building, today: string): Installation[] {
  return installations.filter((installation) => isFireplaceInUse(installation, today));
}

/** 0 if unknown. */
function countDwellings({ property, units }: Building): number {
  return property.dwellingCount ?? units.length;
}

function getPipeInsulationHint(building: Building): EnergyLawHint | null {
  const { ownerOccupiedIn2002, ownershipTransferredOn: date } = building.property;
  const dwellingCount = countDwellings(building);
  if (!ownerOccupiedIn2002 || dwellingCount > OWNER_EXEMPTION.maxDwellings) return null;
  if (dwellingCount === 0) return { code: 'dwellingCountMissing' };
  if (date === null || date <= OWNER_EXEMPTION.keyDate) {
    return { code: 'ownerExempt', suggestedStatus: 'exempt', date: OWNER_EXEMPTION.keyDate };
  }
  const deadline = addToDate(date, OWNER_EXEMPTION.yearsAfterTransfer, 'years');
  return { code: 'newOwner', date, deadline };
}

function getControlsHint(building: Building, fireplaces: Installation[]): EnergyLawHint | null {
  const applianceTypes = fireplaces.map(({ applianceType }) => applianceType);
  const { mainHeatSource } = building.property;
  if (applianceTypes.includes('boiler') || CENTRAL_HEAT_SOURCES.includes(mainHeatSource)) {
    return { code: 'controlsRequired', date: CONTROLS_RETROFIT_DATE };
  }
  const mayHeatCentrally = applianceTypes.some((type) => type === null || isPowerUnit(type));
  if (applianceTypes.length === 0 || mayHeatCentrally) return null;
  return { code: 'noCentralHeating', suggestedStatus: 'notApplicable' };
}

function getFuelShareHint(fireplaces: Installation[], today: string): EnergyLawHint | null {
  if (fireplaces.length === 0) return null;
  const candidates = fireplaces.filter(
    ({ fuel, commissionedOn }) =>
      (fuel === null || isOilOrGas(fuel)) &&
      (commissionedOn === null || commissionedOn > FUEL_SHARE_KEY_DATE),
  );
  const date = FUEL_SHARE_KEY_DATE;
  if (candidates.length === 0) {
    return { code: 'noNewFossilHeating', suggestedStatus: 'notApplicable', date };
  }
  if (candidates.every(({ fuel, commissionedOn }) => fuel === null || commissionedOn === null)) {
    return { code: 'applianceDataMissing' };
  }
  const share = FUEL_SHARES.findLast(({ year }) => `${year}-01-01` <= today) ?? FUEL_SHARES[0];
  return { code: 'fuelShare', date, ...share };
}

function getNewSystemHint(fireplaces: Installation[], today: string): EnergyLawHint | null {
  const earliestDate = addToDate(today, -NEW_SYSTEM_MONTHS, 'months');
  const date = fireplaces
    .flatMap(({ commissionedOn }) => commissionedOn ?? [])
    .find((commissionedOn) => commissionedOn >= earliestDate);
  return date ? { code: 'newSystem', date } : null;
}

function getBiomassHint(fireplaces: Installation[], today: string): EnergyLawHint | null {
  const biomassFireplaces = fireplaces.filter(({ fuel }) => BIOMASS_FUELS.includes(fuel));
  if (biomassFireplaces.length > 0) return getNewSystemHint(biomassFireplaces, today);
  if (fireplaces.length === 0 || fireplaces.some(({ fuel }) => fuel === null)) return null;
  return { code: 'noBiomass', suggestedStatus: 'notApplicable' };
}

/** What the recorded data says about each item. Missing data never suggests a status. */
export function getEnergyLawHints(
  building: Building,
  today: string,
): Record<EnergyLawItem, EnergyLawHint | null> {
  const fireplaces = listFireplaces(building, today);
  return {
    pipeInsulation: getPipeInsulationHint(building),
    controls: getControlsHint(building, fireplaces),
    supplierConfirmation: getFuelShareHint(fireplaces, today),
    noWorsening: getNewSystemHint(fireplaces, today),
    solidBiomass: getBiomassHint(fireplaces, today),
  };
}

/** Null if § 60b does not apply. `deadline` is null if no commissioning date is known. */
export function findHeatingCheck(
  building: Building,
  today: string,
): { deadline: string | null } | null {
  const boilers = listFireplaces(building, today).filter(
    ({ applianceType }) => applianceType === 'boiler',
  );
  const hasWaterHeating = boilers.length > 0 || building.property.mainHeatSource === 'district';
  if (!hasWaterHeating || countDwellings(building) < HEATING_CHECK.minDwellings) return null;
  const [oldestDate] = boilers.flatMap(({ commissionedOn }) => commissionedOn ?? []).sort();
  if (!oldestDate) return { deadline: null };
  if (oldestDate < HEATING_CHECK.keyDate) return { deadline: HEATING_CHECK.deadlineBeforeKeyDate };
  return { deadline: addToDate(oldestDate, HEATING_CHECK.maxAgeYears, 'years') };
}
