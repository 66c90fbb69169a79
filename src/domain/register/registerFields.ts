import type { EnumName } from '../../i18n/recordLabels';
import type { AnnualPeriod } from '../decrees/recurrence';

/** The value follows the entry's title, or stands among its details with or without its label. */
type Placement = 'title' | 'plain' | 'labeled';

export type FieldFormat = { placement: Placement } & (
  | { type: 'text' | 'date' | 'flag' | 'installations' | 'annualPeriods' | 'periodStatus' }
  | { type: 'number'; unit?: string }
  | { type: 'choice'; enumName: EnumName }
);

/**
 * All that an entry can state, in the order of its details and of the CSV's columns. Closed years
 * store these names, so a released field keeps its meaning.
 */
export const FIELD_FORMATS = {
  date: { type: 'date', placement: 'plain' },
  role: { type: 'choice', enumName: 'contactRole', placement: 'title' },
  name: { type: 'text', placement: 'plain' },
  address: { type: 'text', placement: 'plain' },
  customerNo: { type: 'text', placement: 'labeled' },

  applianceType: { type: 'choice', enumName: 'applianceType', placement: 'title' },
  installationKind: { type: 'choice', enumName: 'installationKind', placement: 'title' },
  product: { type: 'text', placement: 'plain' },
  fuel: { type: 'choice', enumName: 'fuel', placement: 'plain' },
  nominalKw: { type: 'number', unit: 'kW', placement: 'plain' },
  length_m: { type: 'number', unit: 'm', placement: 'plain' },
  commissionedOn: { type: 'date', placement: 'labeled' },
  ratingPlateOn: { type: 'date', placement: 'labeled' },
  lowTemperature: { type: 'flag', placement: 'labeled' },
  condensing: { type: 'flag', placement: 'labeled' },
  roomSealed: { type: 'flag', placement: 'labeled' },
  usageType: { type: 'choice', enumName: 'usageType', placement: 'plain' },
  usageIntensity: { type: 'choice', enumName: 'usageIntensity', placement: 'labeled' },
  readyButUnused: { type: 'flag', placement: 'labeled' },
  flat: { type: 'text', placement: 'plain' },
  location: { type: 'text', placement: 'plain' },
  flueIds: { type: 'installations', placement: 'labeled' },
  operatingGround: { type: 'choice', enumName: 'operatingGround', placement: 'labeled' },
  retrofitDueOn: { type: 'date', placement: 'labeled' },
  decommissionedOn: { type: 'date', placement: 'labeled' },
  ownerOccupiedIn2002: { type: 'flag', placement: 'labeled' },
  ownershipTransferredOn: { type: 'date', placement: 'labeled' },

  task: { type: 'choice', enumName: 'task', placement: 'title' },
  stage: { type: 'choice', enumName: 'enforcementStepStage', placement: 'title' },
  matterType: { type: 'choice', enumName: 'matterType', placement: 'plain' },
  energyLawItem: { type: 'choice', enumName: 'energyLawItem', placement: 'plain' },
  origin: { type: 'choice', enumName: 'decreeOrigin', placement: 'plain' },
  objectNo: { type: 'text', placement: 'labeled' },
  periodEnd: { type: 'date', placement: 'labeled' },
  periodStatus: { type: 'periodStatus', placement: 'plain' },
  doneOn: { type: 'date', placement: 'labeled' },
  rowNumber: { type: 'number', placement: 'labeled' },
  annualPeriods: { type: 'annualPeriods', placement: 'plain' },
  yearInterval: { type: 'number', placement: 'labeled' },
  legalBasis: { type: 'text', placement: 'plain' },

  result: { type: 'choice', enumName: 'statutoryCheckResult', placement: 'plain' },
  cause: { type: 'text', placement: 'labeled' },
  text: { type: 'text', placement: 'plain' },
  severity: { type: 'choice', enumName: 'defectSeverity', placement: 'plain' },
  deadline: { type: 'date', placement: 'labeled' },
  closedOn: { type: 'date', placement: 'labeled' },

  measurementType: { type: 'choice', enumName: 'measurementType', placement: 'title' },
  verdict: { type: 'choice', enumName: 'verdict', placement: 'plain' },
  loss_pct: { type: 'number', unit: '%', placement: 'labeled' },
  coUndiluted_ppm: { type: 'number', unit: 'ppm', placement: 'labeled' },
  coOverrange: { type: 'flag', placement: 'labeled' },
  co_mgkWh: { type: 'number', unit: 'mg/kWh', placement: 'labeled' },
  sootNumber: { type: 'number', placement: 'labeled' },
  hasOilDerivative: { type: 'flag', placement: 'labeled' },
  dust_gm3: { type: 'number', unit: 'g/m³', placement: 'labeled' },
  co_gm3: { type: 'number', unit: 'g/m³', placement: 'labeled' },

  installationIds: { type: 'installations', placement: 'labeled' },
  performer: { type: 'text', placement: 'plain' },
  position: { type: 'choice', enumName: 'inspectorPosition', placement: 'plain' },
  source: { type: 'choice', enumName: 'workEntrySource', placement: 'labeled' },
  receivedOn: { type: 'date', placement: 'labeled' },
  correctedOn: { type: 'date', placement: 'labeled' },
  voidedOn: { type: 'date', placement: 'labeled' },
} as const satisfies Record<string, FieldFormat>;

export type RegisterField = keyof typeof FIELD_FORMATS;
export const REGISTER_FIELDS = Object.keys(FIELD_FORMATS) as RegisterField[];

export type RegisterValue = string | number | boolean | null | string[] | AnnualPeriod[];

/** An entry names every field of its kind, also an empty one, so that a later value is a change. */
export type RegisterValues = Partial<Record<RegisterField, RegisterValue>> & {
  date?: string;
  voidedOn?: string | null;
};
