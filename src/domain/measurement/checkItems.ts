import * as yup from 'yup';
import { findPattern, type CertificatePattern, type PatternFacts } from '../certificates/pattern';

/** A `flueInspection` has no measurement under the 1. BImSchV. */
export const MEASUREMENT_TYPES = [
  'routine',
  'flueInspection',
  'newInstallation',
  'gasInspection',
] as const;
export type MeasurementType = (typeof MEASUREMENT_TYPES)[number];

// KÜO Anlage 2, in its order.
const PATTERN_ITEMS = {
  gas: [
    'combustionAir',
    'fixingAndClearances',
    'outerCondition',
    'burner',
    'flame',
    'dischargeAtDiverter',
    'dischargeAtBurner',
    'dischargeElsewhere',
    'damper',
    'connector',
    'flue',
  ],
  liquidFuel: [
    'combustionAir',
    'fixingAndClearances',
    'outerCondition',
    'burner',
    'dischargeAtBurner',
    'dischargeElsewhere',
    'connector',
    'flue',
  ],
  solidFuelBoiler: [
    'technicalCondition',
    'bufferVolume',
    'outletHeight',
    'openingDistance',
    'fuelSuitability',
  ],
  roomHeater: ['technicalCondition', 'fuelSuitability', 'outletHeight', 'openingDistance'],
  powerUnit: [
    'combustionAir',
    'stability',
    'outerCondition',
    'clearances',
    'silencer',
    'dischargeAtAppliance',
    'dischargeAtSpigot',
    'dischargeAtSilencer',
    'connector',
    'flue',
  ],
} as const satisfies Record<CertificatePattern, readonly string[]>;

// For an appliance without a pattern, and for the records of version 1.0.
const GENERAL_ITEMS = [
  'combustionAir',
  'fixingAndClearances',
  'outerCondition',
  'burner',
  'flueGasDischarge',
  'connector',
  'flue',
] as const;

// The trade's visual inspection after DVGW TRGI; not confirmed against a primary source.
const GAS_ITEMS = [
  'valvesReachable',
  'pipesSound',
  'casingsVentilated',
  'outletsPlugged',
  'hosesSound',
  'airOpeningsFree',
  'flameBlue',
  'noSootOrSmell',
] as const;

/** The topics of 1. BImSchV § 4(8). One that was covered is `ok`. No check list requires them. */
export const ADVICE_ITEMS = ['operationAdvice', 'storageAdvice', 'handlingAdvice'] as const;

export type CheckItem =
  | (typeof PATTERN_ITEMS)[CertificatePattern][number]
  | (typeof GENERAL_ITEMS | typeof GAS_ITEMS | typeof ADVICE_ITEMS)[number];

const INSPECTED_ITEMS: readonly CheckItem[] = [
  ...new Set([...Object.values(PATTERN_ITEMS).flat(), ...GENERAL_ITEMS, ...GAS_ITEMS]),
];
export const ALL_CHECK_ITEMS: readonly CheckItem[] = [...INSPECTED_ITEMS, ...ADVICE_ITEMS];

// Parts that a room-sealed appliance does not have.
const OPEN_FLUE_ITEMS: readonly CheckItem[] = ['dischargeAtDiverter', 'damper'];

export const CHECK_RESULTS = ['ok', 'defective', 'notApplicable'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

/** An item that was not checked is absent. */
export type CheckResults = Partial<Record<CheckItem, CheckResult>>;

type CheckedAppliance = PatternFacts & { roomSealed: boolean };

interface Checklist {
  type?: MeasurementType;
  appliance?: CheckedAppliance | null;
  checkResults?: CheckResults;
}

/** The items of the appliance's list, followed by any other that has a result. */
export function listCheckItems({ type, appliance, checkResults = {} }: Checklist): CheckItem[] {
  const pattern = findPattern(appliance);
  const applianceItems = pattern ? PATTERN_ITEMS[pattern] : GENERAL_ITEMS;
  const listedItems = type === 'gasInspection' ? GAS_ITEMS : applianceItems;
  return [...new Set([...listedItems, ...INSPECTED_ITEMS.filter((item) => checkResults[item])])];
}

export function isChecklistComplete(checklist: Checklist): boolean {
  return listCheckItems(checklist).every((item) => checklist.checkResults?.[item]);
}

/** Sets every item without a result to `ok`, or to `notApplicable` if the appliance lacks the part. */
export function markRemainingOk(
  type: MeasurementType,
  checkResults: CheckResults = {},
  appliance: CheckedAppliance | null = null,
  lastResults: CheckResults = {},
): CheckResults {
  const results = { ...checkResults };
  for (const item of listCheckItems({ type, appliance })) {
    const lacksPart = lastResults[item]
      ? lastResults[item] === 'notApplicable'
      : appliance?.roomSealed && OPEN_FLUE_ITEMS.includes(item);
    results[item] ??= lacksPart ? 'notApplicable' : 'ok';
  }
  return results;
}

/** Sets the result of `item`, or unsets it if it has that result already. */
export function toggleCheckResult(
  results: CheckResults,
  item: CheckItem,
  result: CheckResult,
): CheckResults {
  const { [item]: currentResult, ...otherResults } = results;
  return currentResult === result ? otherResults : { ...results, [item]: result };
}

export const checkResultsSchema = yup
  .object(
    Object.fromEntries(ALL_CHECK_ITEMS.map((item) => [item, yup.string().oneOf(CHECK_RESULTS)])),
  )
  .defined() as yup.Schema<CheckResults>;
