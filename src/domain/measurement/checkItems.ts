import * as yup from 'yup';

export const MEASUREMENT_TYPES = ['routine', 'newInstallation', 'gasInspection'] as const;
export type MeasurementType = (typeof MEASUREMENT_TYPES)[number];

// KÜO Anlage 2.
const APPLIANCE_ITEMS = [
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

export type CheckItem = (typeof APPLIANCE_ITEMS)[number] | (typeof GAS_ITEMS)[number];
export const ALL_CHECK_ITEMS: readonly CheckItem[] = [...APPLIANCE_ITEMS, ...GAS_ITEMS];

export const CHECK_ITEMS: Record<MeasurementType, readonly CheckItem[]> = {
  routine: APPLIANCE_ITEMS,
  newInstallation: APPLIANCE_ITEMS,
  gasInspection: GAS_ITEMS,
};

export const CHECK_RESULTS = ['ok', 'defective', 'notApplicable'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

/** An item that was not checked is absent. */
export type CheckResults = Partial<Record<CheckItem, CheckResult>>;

/** Sets every item that has no result yet to `ok`. */
export function markRemainingOk(type: MeasurementType, results: CheckResults = {}): CheckResults {
  return Object.fromEntries(CHECK_ITEMS[type].map((item) => [item, results[item] ?? 'ok']));
}

export const checkResultsSchema = yup
  .object(
    Object.fromEntries(ALL_CHECK_ITEMS.map((item) => [item, yup.string().oneOf(CHECK_RESULTS)])),
  )
  .defined() as yup.Schema<CheckResults>;
