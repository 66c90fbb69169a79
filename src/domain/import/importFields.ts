import type { ContactRole } from '../entities/contact';

export const ADDRESS_FIELDS = ['street', 'houseNo', 'houseNoSuffix', 'postcode', 'city'] as const;
export const NAME_FIELDS = ['name', 'givenName', 'familyName', 'organisation'] as const;
export const CHANNEL_FIELDS = ['phone', 'mobile', 'email'] as const;

const PROPERTY_FIELDS = [
  'customerNo',
  ...ADDRESS_FIELDS,
  'cityDistrict',
  'unit',
  'outsideFirm',
  'accessNotes',
  'notes',
] as const;

const CONTACT_FIELDS = [
  ...NAME_FIELDS,
  'salutation',
  'title',
  'role',
  ...CHANNEL_FIELDS,
  ...ADDRESS_FIELDS,
  'country',
] as const;

export const LAST_WORK_FIELDS = [
  'sweepDoneOn',
  'inspectionDoneOn',
  'measurementDoneOn',
  'surveyDoneOn',
] as const;

/** `fluePeriods` are those of the sweep or the inspection, whichever the fireplace needs. */
export const PERIOD_FIELDS = [
  'fluePeriods',
  'sweepPeriods',
  'inspectionPeriods',
  'measurementPeriods',
] as const;
export type PeriodField = (typeof PERIOD_FIELDS)[number];

const APPLIANCE_FIELDS = [
  'fuel',
  'nominalKw',
  'commissionedOn',
  'applianceType',
  'maker',
  'model',
  'serialNo',
  'location',
  'sweepsPerYear',
  'chimneyNo',
  'length_m',
  ...LAST_WORK_FIELDS,
  'decreeIssuedOn',
  ...PERIOD_FIELDS,
] as const;

export type PropertyField = (typeof PROPERTY_FIELDS)[number];
export type ContactField = (typeof CONTACT_FIELDS)[number];
export type ApplianceField = (typeof APPLIANCE_FIELDS)[number];
export type FieldName = PropertyField | ContactField | ApplianceField;

export const FIELD_GROUPS = [
  'property',
  'appliance',
  'operator',
  'owner',
  'tenant',
  'manager',
] as const;
export type FieldGroup = (typeof FIELD_GROUPS)[number];

/** What a column holds. A row can name one contact of each role. */
export type ImportField =
  `property.${PropertyField}` | `${ContactRole}.${ContactField}` | `appliance.${ApplianceField}`;

/** The field of each column, by index. A column with null is not imported. */
export type ColumnMapping = (ImportField | null)[];

export function listGroupFields(group: FieldGroup): ImportField[] {
  if (group === 'property') return PROPERTY_FIELDS.map((name) => `${group}.${name}` as const);
  if (group === 'appliance') return APPLIANCE_FIELDS.map((name) => `${group}.${name}` as const);
  return CONTACT_FIELDS.map((name) => `${group}.${name}` as const);
}

const IMPORT_FIELDS = new Set<string>(FIELD_GROUPS.flatMap(listGroupFields));

export function isImportField(text: string): text is ImportField {
  return IMPORT_FIELDS.has(text);
}

export function splitImportField(field: ImportField): [FieldGroup, FieldName] {
  return field.split('.') as [FieldGroup, FieldName];
}

/** Maps a column to `field` and unmaps the column that had it. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
}
