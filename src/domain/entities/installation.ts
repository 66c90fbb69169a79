import { deriveDueDates } from '../dueWork/dueDates';
import { DONE_DATE_FIELDS, dueWorkFields } from '../dueWork/dueWorkFields';
import { getRetrofitDueDate, OPERATING_GROUNDS } from '../installations/oldAppliances';
import { technicalDataSchema } from '../installations/technicalData';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';

export const INSTALLATION_KINDS = ['fireplace', 'chimney', 'connector', 'combustionAir'] as const;
export type InstallationKind = (typeof INSTALLATION_KINDS)[number];

/** `wood` is logs. */
export const FUELS = [
  'naturalGas',
  'lpg',
  'oil',
  'wood',
  'woodChips',
  'pellets',
  'coal',
  'other',
] as const;
export type Fuel = (typeof FUELS)[number];

/** `singleRoom` is a room heater of no more specific type. `masonryHeater` is a Grundofen. */
export const APPLIANCE_TYPES = [
  'boiler',
  'waterHeater',
  'singleRoom',
  'openFireplace',
  'masonryHeater',
  'cooker',
  'insert',
  'chp',
  'heatPump',
  'engine',
  'fuelCell',
  'emergencyGenerator',
] as const;
export type ApplianceType = (typeof APPLIANCE_TYPES)[number];

export const BURNER_TYPES = ['atomising', 'vaporising'] as const;
export const USAGE_INTENSITIES = ['low', 'normal', 'high'] as const;
export const USAGE_TYPES = ['primary', 'secondary', 'occasional'] as const;

export const installation = describeEntity(
  {
    propertyId: field.propertyId(),
    unitId: optional(field.reference('unit', 'clear')),
    kind: field.choice(INSTALLATION_KINDS),
    /** For a fireplace: the chimney that it discharges into. */
    chimneyId: optional(field.reference('installation', 'clear')),
    /** For a connecting piece or an air supply: the fireplace that it serves. */
    fireplaceId: optional(field.reference('installation', 'clear')),
    location: optional(field.text()),
    maker: optional(field.text()),
    model: optional(field.text()),
    serialNo: optional(field.text()),
    /** The date that the statutes' "built" limits and ages refer to. */
    commissionedOn: optional(field.date()),
    ratingPlateOn: optional(field.date()),
    decommissionedOn: optional(field.date()),
    notes: optional(field.longText()),

    fuel: optional(field.choice(FUELS)),
    nominalKw: optional(field.real(0, 100_000)),
    /** Null if unknown. No exemption applies then. */
    applianceType: optional(field.choice(APPLIANCE_TYPES)),
    burnerType: optional(field.choice(BURNER_TYPES)),
    condensing: field.flag(),
    lowTemperature: field.flag(),
    roomSealed: field.flag(),
    pressureFlue: field.flag(),
    selfCalibrating: field.flag(),
    lowSulphurOil: field.flag(),
    readyButUnused: field.flag(),
    usageIntensity: optional(field.choice(USAGE_INTENSITIES)),
    usageType: optional(field.choice(USAGE_TYPES)),
    technicalData: withDefault(field.json(technicalDataSchema), {}),
    operatingGround: optional(field.choice(OPERATING_GROUNDS)),
    /** The deadline of an old solid-fuel appliance, while it has no ground to run on. */
    retrofitDueOn: optional(field.date()),

    material: optional(field.text()),
    crossSection: optional(field.text()),
    length_m: optional(field.real(0, 500)),
    /** For a chimney: it runs outside the building. */
    isExterior: field.flag(),

    ...dueWorkFields,
  },
  {
    scope: 'property',
    serverFields: [...DONE_DATE_FIELDS, 'decreeSchedules'],
    masterFields: ['intervalOverrides'],
    deriveFields: (values) => ({
      ...deriveDueDates(values),
      retrofitDueOn: getRetrofitDueDate(values),
    }),
  },
);
